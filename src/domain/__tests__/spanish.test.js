import assert from "node:assert/strict";
import { test } from "node:test";
import { isSpanishBehind, recipeNameIn, withoutOutdatedSpanish } from "../spanish.js";
import { recipeOf } from "./smallBook.js";

test("a Spanish reader gets the English name where there is no other", () => {
  assert.equal(recipeNameIn("es", recipeOf("Stock")), "Stock");
  assert.equal(recipeNameIn("es", recipeOf("Stock", { nameEs: "Caldo" })), "Caldo");
  assert.equal(recipeNameIn("en", recipeOf("Stock", { nameEs: "Caldo" })), "Stock");
});

test("an ingredient keeps its Spanish when it moves, and loses it when its English changes", () => {
  const [oil, salt] = [
    { item: "oil", itemEs: "aceite" },
    { item: "salt", itemEs: "sal" },
  ];
  const before = recipeOf("A", { ingredients: [oil, salt] });
  const spanishOf = (...ingredients) =>
    withoutOutdatedSpanish(before, { ...before, ingredients }).ingredients.map(
      ({ itemEs }) => itemEs,
    );
  assert.deepEqual(spanishOf(salt, oil), ["sal", "aceite"]);
  assert.deepEqual(spanishOf(salt, { ...oil, item: "butter" }), ["sal", undefined]);
  assert.deepEqual(spanishOf({ item: "butter", itemEs: "mantequilla" }), ["mantequilla"]);
});

test("the Spanish procedure is behind from an English change until it is rewritten", () => {
  const recipe = recipeOf("A", { procedureEn: "Blend.", procedureEs: "Licuar." });
  const stale = { ...recipe, spanishStale: true };
  assert.equal(isSpanishBehind(recipe, recipe), false);
  assert.equal(isSpanishBehind(recipe, { ...recipe, procedureEn: "Whisk." }), true);
  assert.equal(isSpanishBehind(stale, recipe), true);
  assert.equal(isSpanishBehind(stale, { ...recipe, procedureEs: "Batir." }), false);
});
