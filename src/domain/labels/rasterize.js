// The preview redraws on every key, mostly with the same glyphs at the same scales.
const SCALES_KEPT_PER_GLYPH = 12;
const drawn = new Map();

/** For each row of dots, where the outline crosses the row's centre line and in which direction. */
function crossingsByRow(glyph, scaleX, scaleY) {
  const rows = new Map();

  function addEdge(x0, y0, x1, y1) {
    const end = Math.round(Math.max(y0, y1) * scaleY);
    for (let row = Math.round(Math.min(y0, y1) * scaleY); row < end; row++) {
      const x = x0 + (((row + 0.5) / scaleY - y0) * (x1 - x0)) / (y1 - y0);
      if (!rows.has(row)) rows.set(row, []);
      rows.get(row).push({ x: x * scaleX, direction: y1 > y0 ? 1 : -1 });
    }
  }

  for (const polygon of glyph.polygons) {
    const steps = polygon.split(" ").map(Number);
    let [x, y] = steps;
    for (let index = 2; index < steps.length; index += 2) {
      addEdge(x, y, x + steps[index], y + steps[index + 1]);
      x += steps[index];
      y += steps[index + 1];
    }
    addEdge(x, y, steps[0], steps[1]);
  }
  return rows;
}

function fillOutline(glyph, scaleX, scaleY) {
  const runs = [];
  crossingsByRow(glyph, scaleX, scaleY).forEach((crossings, row) => {
    let winding = 0;
    let entry = 0;
    for (const { x, direction } of crossings.sort((a, b) => a.x - b.x)) {
      if (winding === 0) entry = x;
      winding += direction;
      if (winding !== 0) continue;
      // A stroke thinner than a dot keeps the dot under its middle, so no letter loses a stem.
      const middle = Math.floor((entry + x) / 2);
      runs.push(row, Math.min(Math.round(entry), middle), Math.max(Math.round(x), middle + 1));
    }
  });
  return runs;
}

/** A glyph's dots around its origin, as runs for `fillRuns`. Scales are in dots per font unit. */
export function glyphRuns(glyph, scaleX, scaleY) {
  if (!drawn.has(glyph)) drawn.set(glyph, []);
  const kept = drawn.get(glyph);
  const found = kept.find((entry) => entry.scaleX === scaleX && entry.scaleY === scaleY);
  if (found) return found.runs;

  const runs = fillOutline(glyph, scaleX, scaleY);
  if (kept.push({ scaleX, scaleY, runs }) > SCALES_KEPT_PER_GLYPH) kept.shift();
  return runs;
}
