import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LIMITS } from "../../constants/limits.js";
import { addDays } from "../dates.js";
import { createBitmap } from "../labels/bitmap.js";
import { bitmapPath, drawLabel } from "../labels/drawLabel.js";
import { GLYPHS } from "../labels/glyphs.js";
import { layoutLabel, MARGIN_MM } from "../labels/layout.js";
import { glyphRuns } from "../labels/rasterize.js";
import { DEFAULT_PRINTER } from "../labels/stock.js";
import { printableText, typeset } from "../labels/typeset.js";
import { AIOLI, differingDots, EVERY_STOCK } from "./labelDots.js";

/** The rectangle around a field's ink, found before a bitmap could clip any of it. */
function inkOf(field) {
  const { placed, scaleX, scaleY } = typeset(field);
  const ink = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { glyph, x, y } of placed) {
    const runs = glyphRuns(glyph, scaleX, scaleY);
    for (let index = 0; index < runs.length; index += 3) {
      ink.top = Math.min(ink.top, y + runs[index]);
      ink.bottom = Math.max(ink.bottom, y + runs[index] + 1);
      ink.left = Math.min(ink.left, x + runs[index + 1]);
      ink.right = Math.max(ink.right, x + runs[index + 2]);
    }
  }
  return ink;
}

function assertFits(label, stock) {
  const { width, height, fields } = layoutLabel(label, stock);
  const margin = Math.floor((MARGIN_MM * stock.dpi) / 25.4);
  const earlier = [];
  for (const [name, field] of Object.entries(fields)) {
    const ink = inkOf(field);
    const nearestEdge = Math.min(ink.left, ink.top, width - ink.right, height - ink.bottom);
    assert.ok(nearestEdge >= margin, `${name} is in the margin`);
    for (const other of earlier) {
      const gap = Math.max(
        ink.left - other.right,
        other.left - ink.right,
        ink.top - other.bottom,
        other.top - ink.bottom,
      );
      assert.ok(gap >= 0, `${name} overlaps ${other.name}`);
    }
    earlier.push({ name, ...ink });

    const inked = typeset(field).placed.filter(({ glyph }) => glyph !== GLYPHS[field.weight][" "]);
    assert.equal(
      inked.length,
      printableText(field.text).replaceAll(" ", "").length,
      `${name} is cut`,
    );
  }
}

test("no dot falls outside the margins, no fields overlap and nothing is cut off", () => {
  const units = [
    fc.constantFrom(...Object.keys(GLYPHS.bold)),
    fc.constantFrom(..."WM@ÅẪjgy_ ‱⅓"),
    "grapheme-ascii",
    "binary",
  ];
  const text = (maxLength) =>
    fc.oneof(...units.map((unit) => fc.string({ unit, maxLength, size: "max" })));
  const date = fc.nat(4000).map((days) => addDays("2027-01-01", days));
  const label = fc.record({
    item: text(LIMITS.labelItem),
    chef: text(LIMITS.personName),
    location: text(LIMITS.locationName),
    prepDate: date,
    expiresOn: date,
  });
  fc.assert(fc.property(label, fc.constantFrom(...EVERY_STOCK), assertFits), {
    seed: 9,
    numRuns: 400,
  });
});

for (const stock of EVERY_STOCK) {
  test(`${stock.size} at ${stock.dpi} dpi: the widest text fits, and WEDNESDAY stays 5 mm tall`, () => {
    const widest = {
      ...AIOLI,
      item: "W".repeat(40),
      chef: "W".repeat(60),
      location: "W".repeat(60),
    };
    assertFits(widest, stock);
    const { top, bottom } = inkOf(layoutLabel(widest, stock).fields.killDay);
    assert.ok(((bottom - top) * 25.4) / stock.dpi >= 5);
  });

  test(`${stock.size} at ${stock.dpi} dpi: the preview's path is exactly the printed dots`, async () => {
    const bitmap = drawLabel(AIOLI, stock);
    const svg = `<svg width="${bitmap.width}" height="${bitmap.height}"><path d="${bitmapPath(bitmap)}"/></svg>`;
    assert.ok(bitmap.data.some(Boolean));
    assert.equal(await differingDots(Buffer.from(svg), bitmap), 0);
  });
}

test("a label holds the item, the chef in bold, both dates, the kill day and the location", () => {
  const { width, height, fields } = layoutLabel(AIOLI, DEFAULT_PRINTER);
  assert.deepEqual([width, height], [406, 203]);
  assert.deepEqual(
    Object.values(fields).map(({ text }) => text),
    ["Aioli", "Marisol Peña", "Prep 01/10/27", "Exp 01/13/27", "WEDNESDAY", "Harbor Street"],
  );
  assert.equal(fields.chef.weight, "bold");
});

test("González prints with its accent, however it was typed", () => {
  const dots = (chef) => drawLabel({ ...AIOLI, chef }, DEFAULT_PRINTER).data;
  assert.notDeepEqual(dots("González"), dots("Gonzalez"));
  assert.notDeepEqual(dots("González"), dots("Gonz?lez"));
  assert.deepEqual(dots("González"), dots("González".normalize("NFD")));
});

test("text prints as typed, or as near as the font allows", () => {
  for (const typed of ["a\\b ^XZ ~HS", "Crème ½ 40°", "Nguyễn"])
    assert.equal(printableText(typed), typed);
  assert.equal(printableText(" two\n\tlines\u200b "), "two lines");
  assert.equal(printableText("1⅓ pan"), "1 1⁄3 pan");
  assert.equal(printableText("Rice 寿 🍣"), "Rice ? ?");
});

test("a path ends a run that touches the right edge", () => {
  const bitmap = createBitmap(16, 1);
  bitmap.data.set([0x01, 0xff]);
  assert.equal(bitmapPath(bitmap), "M7 0H16v1H7z");
});
