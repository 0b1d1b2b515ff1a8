import assert from "node:assert/strict";
import { test } from "node:test";
import { indexById } from "../../utils/collections.js";
import { applyMark, batchFromPrint, predatesAllergenChange, shelfOn } from "../batches.js";
import { openBook } from "../book.js";

const endingOn = (day) =>
  batchFromPrint({ id: day, itemText: "Aioli", expiresOn: `2027-01-${day}` });

test("the shelf sorts open batches by their end, and lets old ones lapse", () => {
  const used = applyMark(endingOn("08"), { status: "used", at: 1 });
  const shelf = shelfOn("2027-01-08", [
    ...["10", "07", "04", "09", "05", "08"].map(endingOn),
    used,
  ]);
  const days = Object.entries(shelf).map(([name, held]) => [name, held.map(({ id }) => id)]);
  assert.deepEqual(Object.fromEntries(days), {
    past: ["05", "07"],
    today: ["08"],
    tomorrow: ["09"],
    later: ["10"],
  });
});

test("an earlier mark that arrives late changes nothing", () => {
  const discarded = applyMark(endingOn("08"), { status: "discarded", at: 9 });
  assert.equal(applyMark(discarded, { status: "open", at: 8 }).status, "discarded");
});

test("a batch is flagged when a sub recipe has gained an allergen since", () => {
  const roll = {
    id: "roll",
    name: "Roll",
    allergens: [],
    linkedIds: ["aioli"],
    allergensChangedAt: 1,
  };
  const aioli = { id: "aioli", name: "Aioli", allergens: ["egg"], linkedIds: [] };
  const book = openBook(indexById([roll, aioli]), "en");
  const isFlagged = (allergens) =>
    predatesAllergenChange({ recipeId: "roll", allergens, allergensChecked: true }, book);
  assert.deepEqual([[], ["egg"]].map(isFlagged), [true, false]);
  assert.equal(predatesAllergenChange({ recipeId: null }, book), false);
});
