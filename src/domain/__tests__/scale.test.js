import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ROUNDING_TOLERANCE } from "../amounts/measures.js";
import { parseQuantity, quantityText } from "../amounts/quantity.js";
import {
  amountText,
  factorForIngredient,
  factorForTarget,
  presentAmount,
  scaleYield,
} from "../amounts/scale.js";
import { COMMON_UNITS, KITCHEN_UNITS, findUnit, unitLabel } from "../amounts/units.js";

const SEEDED = { seed: 9, numRuns: 3000 };

test("amounts read as a cook would write them", () => {
  const cases = [
    [1 / 8, "tsp", { factor: 0.5 }, "1/16 tsp"],
    [0.2, "kg", { factor: 3 }, "0.6 kg"],
    [1.5, "oz", { factor: 2 }, "3 oz"],
    [24, "tsp", { factor: 2 }, "1 cup"],
    [10, "oz", { factor: 2 }, "1 lb 4 oz"],
    [50, "oz wt", {}, "3 lb 2 oz wt"],
    [1 / 3, "cup", { factor: 0.5 }, "2 tbsp 2 tsp"],
    [4, "qt", { factor: 3 }, "12 qt"],
    [500, "g", { factor: 2.5 }, "1.25 kg"],
    [0.005, "kg", {}, "0.005 kg"],
    [48, "tsp", {}, "48 tsp"],
    [1, "cup", { factor: 2, language: "es" }, "2 tazas"],
    [1, "cup", { system: "metric" }, "237 ml"],
    [8, "oz", { system: "metric" }, "8 oz"],
    [2, "oz", { system: "metric", liquidOunces: true }, "59 ml"],
    [45, "ml", { system: "us", liquidOunces: true }, "1½ oz"],
    [2, "oz", { factor: 10, liquidOunces: true }, "20 oz"],
    [3, "ladle", { factor: 0.5, system: "metric" }, "1½ ladle"],
    [null, "", { factor: 2 }, ""],
  ];
  for (const [qty, unit, options, text] of cases) {
    assert.equal(amountText({ qty, unit, item: "flour" }, options), text);
  }
  assert.equal(amountText({ qty: 2, qtyMax: 3, unit: "tsp" }, { factor: 3 }), "2–3 tbsp");
});

test("ounces of a liquid never become pounds, and its weight says so", () => {
  assert.equal(amountText({ qty: 10, unit: "oz", item: "Whole milk" }, { factor: 2 }), "20 oz");
  assert.equal(amountText({ qty: 1, unit: "lb", item: "honey" }, { factor: 0.5 }), "8 oz wt");
});

test("what is shown stays within the tolerance, and keeps weight and volume apart", () => {
  const amounts = fc.record({
    qty: fc.oneof(
      fc.integer({ min: 1, max: 960 }).map((n) => n / 24),
      fc.double({ min: 0.001, max: 1e6, noNaN: true }),
    ),
    spread: fc.constantFrom(1, 1, 1.5),
    unit: fc.constantFrom("", "cl", "mg", "oz wt", ...COMMON_UNITS),
    factor: fc.integer({ min: 1, max: 2400 }).map((n) => n / 60),
    system: fc.constantFrom(null, "us", "metric"),
    language: fc.constantFrom("en", "es"),
  });
  const property = fc.property(amounts, ({ qty, spread, unit, ...options }) => {
    const parts = presentAmount({ qty, qtyMax: qty * spread, unit }, options);
    const sizeOf = (text) => findUnit(text)?.size ?? 1;
    for (const [end, times] of [
      [0, 1],
      [-1, spread],
    ]) {
      const numberOf = (text) =>
        Number(text) ||
        text
          .normalize("NFKD")
          .replace(/(\d)⁄/, " $1/")
          .trim()
          .split(" ")
          .reduce((sum, each) => sum + (Number(each) || parseQuantity(each).qty), 0);
      const shown = parts.reduce(
        (sum, part) => sum + numberOf(part.number.split("–").at(end)) * sizeOf(part.unit),
        0,
      );
      const exact = qty * times * options.factor * sizeOf(unit);
      assert.ok(Math.abs(shown / exact - 1) <= ROUNDING_TOLERANCE + 1e-9, JSON.stringify(parts));
    }
    for (const part of parts) {
      assert.equal(findUnit(part.unit)?.kind, findUnit(unit)?.kind);
      if (options.factor !== 1) assert.doesNotMatch(part.number, /\.0*[1-9]\d{4}/);
    }
  });
  fc.assert(property, SEEDED);
});

test("a yield scales, and no other number in it is left to mislead", () => {
  const doubled = {
    "4.5 qt": "9 qt",
    "Serves 4-6": "Serves 8–12",
    "32 oz": "64 oz",
    "8 oz portions": "2 × (8 oz portions)",
    "4 qt (16 portions)": "8 qt (32 portions)",
    "12 x 4 oz portions": "24 x 4 oz portions",
    "2 pans (6 qt)": "2 × (2 pans (6 qt))",
    "9-inch pie": null,
    "1/6 pan": null,
    "": null,
  };
  for (const [text, scaled] of Object.entries(doubled))
    assert.equal(scaleYield(text, { factor: 2 }), scaled);
});

test("a target gives a factor only when the units allow", () => {
  const cases = [
    ["4 qt", "12 qt", 3],
    ["2 qt", "1 gal", 2],
    ["", "2 batches", 2],
    ["4 qt", "2x", 2],
    ["4 qt", "2 tandas", 2],
    ["Serves 4", "12 portions", 3],
    ["2 dozen cookies", "48", 2],
    ["1 lb 4 oz", "5 lb", 4],
    ["4 qt", "2 lb", null],
    ["4 qt", "2", null],
    ["32 oz", "4 lb", null],
    ["4 qt", "0 qt", null],
    ["4 qt", "-4 qt", null],
    ["24 portions", "2 pans", null],
    ["24 ea", "2 pans", null],
    ["24", "2 cases", null],
    ["4 qt", "2 x 6 qt", null],
  ];
  for (const [made, target, factor] of cases)
    assert.equal(factorForTarget(made, target), factor, `${target} from ${made}`);
});

test("what is on hand gives a factor only when the units allow", () => {
  const eggs = { qty: 3, unit: "", item: "eggs" };
  assert.equal(factorForIngredient(eggs, "6 eggs"), 2);
  assert.equal(factorForIngredient(eggs, "1 dozen"), 4);
  assert.equal(factorForIngredient(eggs, "2 cases"), null);
  assert.equal(factorForIngredient({ qty: 8, unit: "oz", item: "butter" }, "2 lb"), 4);
  assert.equal(factorForIngredient({ qty: 8, unit: "oz", item: "milk" }, "2 lb"), null);
  assert.equal(factorForIngredient({ qty: 2, unit: "cup", item: "flour" }, "1 kg"), null);
  assert.equal(factorForIngredient({ qty: 2, unit: "cup", item: "flour" }, "5"), 2.5);
});

test("quantities are read as typed, or refused when in doubt", () => {
  const numbers = {
    "1 1/2": 1.5,
    "1½": 1.5,
    "1-3/4": 1.75,
    "0,5": 0.5,
    0.005: 0.005,
    "1,000.5": 1000.5,
    " ": null,
  };
  for (const [text, qty] of Object.entries(numbers)) assert.deepEqual(parseQuantity(text), { qty });
  assert.deepEqual(parseQuantity("2-3"), { qty: 2, qtyMax: 3 });
  for (const text of ["1,000", "11/2", "3-2", "1/0", "-1", "1e3", "some", "2 3", "9999999"])
    assert.equal(parseQuantity(text), null, text);
});

test("editor text reads back to exactly the same numbers", () => {
  assert.deepEqual(
    [0.005, 1 / 3].map((qty) => quantityText({ qty })),
    ["0.005", "1/3"],
  );
  const number = fc.oneof(
    fc.nat(4800).map((n) => n / 48),
    fc.double({ min: 0, max: 1e6, noNaN: true }),
  );
  const property = fc.property(number, number, (qty, qtyMax) => {
    const quantity = qtyMax > qty ? { qty, qtyMax } : { qty };
    assert.deepEqual(parseQuantity(quantityText(quantity)), quantity);
  });
  fc.assert(property, SEEDED);
});

test("any yield and target give a usable factor or none", () => {
  const pieces = fc.constantFrom(
    "0",
    "2",
    "1/2",
    "½",
    "-",
    ".",
    ",",
    " ",
    "x",
    "qt",
    "oz",
    "lb",
    "(",
    "batch",
    "#",
  );
  const text = fc.array(pieces).map((each) => each.join(""));
  const property = fc.property(text, text, (made, target) => {
    for (const factor of [
      factorForTarget(made, target),
      factorForIngredient({ qty: 2, unit: made, item: "" }, target),
    ]) {
      assert.ok(factor === null || (factor > 0 && factor < Infinity));
    }
    assert.doesNotMatch(scaleYield(made, { factor: 3 }) ?? "", /NaN|undefined/);
  });
  fc.assert(property, SEEDED);
});

test("every spelling names one unit, and an unknown unit stays as typed", () => {
  for (const unit of KITCHEN_UNITS) {
    for (const spelling of [...unit.names.en, ...unit.names.es])
      assert.equal(findUnit(spelling.toUpperCase()), unit, spelling);
  }
  assert.deepEqual(
    ["T", "t", "Fl. Oz."].map((text) => findUnit(text).id),
    ["tbsp", "tsp", "fl oz"],
  );
  assert.equal(unitLabel("Ladle", { language: "es", plural: true }), "Ladle");
});
