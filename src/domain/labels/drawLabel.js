import { createBitmap, fillRuns } from "./bitmap.js";
import { layoutLabel } from "./layout.js";
import { glyphRuns } from "./rasterize.js";
import { typeset } from "./typeset.js";

export { bitmapPath } from "./bitmap.js";

function drawField(bitmap, field) {
  const { placed, scaleX, scaleY } = typeset(field);
  for (const { glyph, x, y } of placed) fillRuns(bitmap, glyphRuns(glyph, scaleX, scaleY), x, y);
}

/** The one bitmap that is both previewed and sent, in whichever printer language. */
export function drawLabel(label, settings) {
  const { width, height, fields } = layoutLabel(label, settings);
  const bitmap = createBitmap(width, height);
  for (const field of Object.values(fields)) drawField(bitmap, field);
  return bitmap;
}
