import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readIngredientLine, readIngredientLines } from "../amounts/ingredientLines.js";

const LINES = [
  ["1-3/4 cups flour", 1.75, "cup", "flour"],
  ["onions: 400g | 1lb", 400, "g", "onions", { note: "1lb" }],
  ["beef (chuck): 1kg", 1, "kg", "beef (chuck)"],
  ["Egg (3)", 3, "", "Egg"],
  ["milk 0.5 l", 0.5, "l", "milk"],
  ["milk 0,5 l", 0.5, "l", "milk"],
  ["¼ c olive oil", 0.25, "cup", "olive oil"],
  ["Juice of 3 limes", 3, "", "limes", { note: "Juice of" }],
  ["about 2 qt stock", 2, "qt", "stock", { note: "about" }],
  ["~5 bay leaves", 5, "", "bay leaves", { note: "approx." }],
  ["6 1/4-inch slices ham", 6, "slice", "ham", { note: "1/4-inch" }],
  ["Two 1/2-inch slices ham", 2, "slice", "ham", { note: "1/2-inch" }],
  ["2 1/2 cups onions, diced", 2.5, "cup", "onions", { note: "diced" }],
  ["• 2 to 3 T butter", 2, "tbsp", "butter", { qtyMax: 3 }],
  ["500 g - 600 g beef", 500, "g", "beef", { qtyMax: 600 }],
  ["1 lb 4 oz beef", 1.25, "lb", "beef"],
  ["2 tbsp plus 2 tsp syrup", 8, "tsp", "syrup"],
  ["1 gal 2 qt 1 cup stock", 6.25, "qt", "stock"],
  ["1 taza y media de leche", 1.5, "cup", "leche"],
  ["1 cucharada de té de sal", 1, "tsp", "sal"],
  ["6 16/20 shrimp", 6, "", "16/20 shrimp"],
  ["2 1/6 pans onions", 2, "", "1/6 pans onions"],
  ["Juice 1/2 lime", 0.5, "", "lime", { note: "Juice" }],
  ["Ginger (2 tsp grated)", 2, "tsp", "Ginger", { note: "grated" }],
  ["a 1/2 cup sugar", 0.5, "cup", "sugar"],
  ["5# onions", 5, "lb", "onions"],
  ["2 #10 cans tomatoes", 2, "#10 can", "tomatoes"],
  ["1 (14 oz) can beans", 1, "can", "beans", { note: "14 oz" }],
  ["2 x 400g tins beans", 2, "can", "beans", { note: "400g" }],
  ["3 ea lemons", 3, "ea", "lemons"],
  ["2 tazas de harina", 2, "cup", "harina"],
  ["media cda de sal", 0.5, "tbsp", "sal"],
  ["1,000 g flour", 1000, "g", "flour"],
  ["4 whole cloves", 4, "", "whole cloves"],
  ["2 T-bone steaks", 2, "", "T-bone steaks"],
  ["2 lb boneless, skinned thighs", 2, "lb", "boneless, skinned thighs"],
  ["Pinch of salt", 1, "pinch", "salt"],
  ["Eggs: 6", 6, "", "Eggs"],
  ["Pancake mix 2 cups", 2, "cup", "Pancake mix"],
];

for (const [line, qty, unit, item, extras] of LINES) {
  test(`reads "${line}"`, () =>
    assert.deepEqual(readIngredientLine(line), { qty, unit, item, ...extras }));
}

test("a line whose number is no amount, or is in doubt, stays whole", () => {
  const lines = [
    "2% milk",
    "00 flour",
    "16/20 shrimp",
    "10X sugar",
    "1/2 & 1/2",
    "Licor 43",
    "Half and half",
    "Five spice",
    "Head cheese",
    "salt, to taste",
    "oil for 2 pans",
    "1,250 kg flour",
    "11/2 tsp salt",
  ];
  for (const item of lines)
    assert.deepEqual(readIngredientLine(item), { qty: null, unit: "", item });
});

test("headings group the lines under them", () => {
  const ingredients = readIngredientLines(
    "oil\nBatter:\n2 eggs\n\nFor the glaze\n1 cup sugar\nFor garnish: sesame",
  );
  assert.deepEqual(
    ingredients.map(({ item, group }) => [item, group]),
    [
      ["oil", undefined],
      ["eggs", "Batter"],
      ["sugar", "For the glaze"],
      ["For garnish: sesame", "For the glaze"],
    ],
  );
});

test("no food is dropped, whatever surrounds it", () => {
  const pieces = fc.constantFrom(
    "2",
    "0",
    "1/2",
    "½",
    "1,5",
    "-",
    "(",
    ")",
    ",",
    "/",
    "x",
    "#",
    "cup",
    "oz",
    "can",
    "inch",
    "of",
    "to",
    "about",
    "large",
    "one",
    "flax",
    "flax",
  );
  const property = fc.property(fc.array(pieces), (words) => {
    const { qty, item, note = "" } = readIngredientLine(words.join(" "));
    assert.equal(
      `${item} ${note}`.split("flax").length - 1,
      words.filter((word) => word === "flax").length,
    );
    assert.ok(qty === null || qty > 0);
  });
  fc.assert(property, { seed: 9, numRuns: 5000 });
});
