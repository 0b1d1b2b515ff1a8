import assert from "node:assert/strict";
import { test } from "node:test";
import { changesWithin, describeChanges, isSafetyChange } from "../changes.js";
import { bookOf, recipeOf } from "./smallBook.js";

const between = (before, after) => describeChanges(recipeOf("A", before), recipeOf("A", after));
const grams = (qty, item) => ({ qty, unit: "g", item });

test("an ingredient that is listed twice is paired with its own line", () => {
  const before = [grams(5, "Salt"), grams(20, "Salt"), grams(9, "Sugar")];
  const after = [grams(15, "Salt"), grams(5, "Salt"), grams(9, "Honey")];
  assert.deepEqual(between({ ingredients: before }, { ingredients: after }), [
    { kind: "ingredient", from: before[1], to: after[0] },
    { kind: "ingredient", from: null, to: after[2] },
    { kind: "ingredient", from: before[2], to: null },
  ]);
});

test("a new step does not make the later ones differ, and a new order is named", () => {
  const before = { procedureEn: "Whisk.\nChill." };
  assert.deepEqual(between(before, { procedureEn: "Whisk.\nTaste.\nChill." }), [
    { kind: "step", number: 2, from: null, to: "Taste." },
  ]);
  assert.deepEqual(between(before, { procedureEn: "Chill.\nWhisk." }), [
    { kind: "other", field: "procedureEn" },
  ]);
});

test("allergens and shelf life are safety changes, except the first time", () => {
  const book = bookOf({ Aioli: { linkedIds: ["Mayo"] }, Mayo: { allergens: ["egg"] } });
  for (const [before, after, expected] of [
    [{}, { allergens: ["fish"] }, true],
    [{}, { linkedIds: ["Aioli"] }, true],
    [{ linkedIds: ["Aioli"] }, {}, true],
    [{ allergens: null }, { linkedIds: ["Aioli"] }, true],
    [{ shelfLifeDays: 0 }, { shelfLifeDays: 1 }, true],
    [{ allergens: ["egg"] }, { linkedIds: ["Aioli"] }, false],
    [{ allergens: null }, { allergens: ["fish"] }, false],
    [{ shelfLifeDays: null }, { shelfLifeDays: 1 }, false],
    [{}, { storage: "Walk-in" }, false],
  ]) {
    const changes = changesWithin(book, recipeOf("A", before), recipeOf("A", after));
    assert.equal(changes.some(isSafetyChange), expected, JSON.stringify([before, after]));
  }
});
