import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { BLANK_RECIPE, hasSameItems, labelNameFrom } from "../recipes.js";
import { recipeContentSchema } from "../schemas/recipe.js";

test("every editable field counts as content", () => {
  assert.deepEqual(Object.keys(recipeContentSchema.shape).sort(), Object.keys(BLANK_RECIPE).sort());
});

test("equal content parses to one form, so that it does not move the version", () => {
  const parsed = recipeContentSchema.parse({
    name: " Aioli ",
    type: "prep",
    procedureEs: null,
    allergens: ["soy", "egg", "soy"],
    ingredients: [{ item: "salt", note: "", qtyMax: null }],
  });
  assert.deepEqual(parsed, {
    name: "Aioli",
    type: "prep",
    procedureEs: "",
    allergens: ["egg", "soy"],
    ingredients: [{ qty: null, unit: "", item: "salt" }],
  });
});

test("ingredients are the same foods whatever their order, case and accents", () => {
  const listing = (...items) => items.map((item) => ({ item }));
  assert.equal(hasSameItems(listing("Crème", "salt"), listing("Salt", "creme", "salt")), true);
  assert.equal(hasSameItems(listing("oil"), listing("sesame oil")), false);
});

test("any name gives a label name that can be saved", () => {
  const { name, labelName } = recipeContentSchema.shape;
  assert.equal(labelNameFrom("Charred Scallion Buttermilk Dressing"), "Charred Scallion…");
  const names = fc
    .string({ unit: "grapheme", maxLength: 40, size: "max" })
    .filter((text) => name.safeParse(text).success);
  fc.assert(
    fc.property(names, (text) => labelName.safeParse(labelNameFrom(text)).success),
    { seed: 9 },
  );
});
