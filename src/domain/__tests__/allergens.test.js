import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../constants/time.js";
import {
  allergenChange,
  hasRecentAllergenChange,
  isFreeOf,
  rollUpAllergens,
} from "../allergens.js";
import { bookOf } from "./smallBook.js";

function rollUpOfA(fieldsById) {
  const book = bookOf(fieldsById);
  return rollUpAllergens(book.get("A"), book);
}

test("a sub recipe that is reached twice gives its allergens once, by name", () => {
  const { allergens, sources, checked } = rollUpOfA({
    A: { allergens: ["soy"], linkedIds: ["B", "C"] },
    B: { allergens: ["soy"], linkedIds: ["D"] },
    C: { linkedIds: ["D"] },
    D: { allergens: ["egg"] },
  });
  assert.deepEqual([allergens, checked], [["egg", "soy"], true]);
  assert.deepEqual([sources.egg.map(({ name }) => name), sources.soy], [["D"], []]);
});

test("a recipe is never free of anything while a sub recipe is unchecked, stale or missing", () => {
  const above = { A: { linkedIds: ["B"] }, B: { linkedIds: ["C"] } };
  const lacksSesame = (below) => isFreeOf(rollUpOfA({ ...above, ...below }), ["sesame"]);
  assert.equal(lacksSesame({ C: { allergens: ["egg"] } }), true);
  assert.equal(lacksSesame({ C: { allergens: ["sesame"] } }), false);
  assert.equal(lacksSesame({ C: { allergens: null } }), false);
  assert.equal(lacksSesame({ C: { allergensStale: true } }), false);
  assert.equal(lacksSesame({}), false);
});

test("an unchecked recipe still shows what is known, even through a loop", () => {
  const { allergens, checked } = rollUpOfA({
    A: { allergens: null, linkedIds: ["B"] },
    B: { allergens: ["fish"], linkedIds: ["A"] },
  });
  assert.deepEqual([allergens, checked], [["fish"], false]);
});

test("only a checked recipe is said to have lost an allergen", () => {
  for (const checked of [true, false]) {
    const losingEgg = (after) =>
      allergenChange({ allergens: ["egg"], checked }, { allergens: [], ...after });
    assert.deepEqual(losingEgg({ checked: true }), {
      added: [],
      removed: ["egg"],
      unchecked: false,
    });
    assert.deepEqual(losingEgg({ checked: false }), { added: [], removed: [], unchecked: true });
  }
});

test("confirming the same allergens is no change", () => {
  const allergens = ["egg"];
  assert.equal(allergenChange({ allergens, checked: false }, { allergens, checked: true }), null);
});

test("a change is flagged for seven days", () => {
  assert.equal(hasRecentAllergenChange({ allergensChangedAt: DAY }, 8 * DAY - 1), true);
  assert.equal(hasRecentAllergenChange({ allergensChangedAt: DAY }, 8 * DAY), false);
  assert.equal(hasRecentAllergenChange({ allergensChangedAt: null }, DAY), false);
});
