import { GLYPHS, UNITS_PER_EM } from "./glyphs.js";

// Every line keeps this much room, so that text does not jump when a tall letter is typed.
const USUAL_ASCENT = 0.76 * UNITS_PER_EM;
const USUAL_DESCENT = 0.22 * UNITS_PER_EM;
const NARROWEST = 0.8;
// Another line is taken only when it makes the text this much larger.
const WRAP_GAIN = 1.05;
// Snapping a glyph and its edges to whole dots can move ink sideways by this much.
const SNAP_DOTS = 2;

/** The text as it will print: one line, with "?" for a character that the font cannot draw. */
export function printableText(text) {
  const isDrawable = (character) => Object.hasOwn(GLYPHS.bold, character);
  const nearest = (character) => {
    const plain = character.normalize("NFKD").replace(/[\p{M}\p{Cf}]/gu, "");
    return [...plain].every(isDrawable) ? plain : "?";
  };
  // "1⅓" is spelled out as "1⁄3", which needs a space before it or it would read as eleven thirds.
  return [
    ...text
      .normalize("NFC")
      .replace(/(\d)([⅐-⅞])/g, "$1 $2")
      .replace(/\s/g, " "),
  ]
    .map((character) => (isDrawable(character) ? character : nearest(character)))
    .join("")
    .replace(/ +/g, " ")
    .trim();
}

function measureLine(text, { weight, capitalsOnly }) {
  const line = { glyphs: [], left: 0, right: 0, ascent: USUAL_ASCENT };
  line.descent = capitalsOnly ? 0 : USUAL_DESCENT;
  let pen = 0;
  for (const character of text) {
    const glyph = GLYPHS[weight][character];
    line.glyphs.push({ glyph, pen });
    line.left = Math.min(line.left, pen + glyph.left);
    line.right = Math.max(line.right, pen + glyph.right);
    line.ascent = Math.max(line.ascent, glyph.ascent);
    line.descent = Math.max(line.descent, glyph.descent);
    pen += glyph.advance;
  }
  return line;
}

/** Lines of about equal length, broken at a space unless none is near. */
function breakLines(text, count) {
  if (count === 1) return [text];
  const ideal = Math.ceil(text.length / count);
  const [cut = ideal] = [text.lastIndexOf(" ", ideal), text.indexOf(" ", ideal)]
    .filter((space) => space > 0 && Math.abs(space - ideal) <= ideal * 0.7)
    .sort((a, b) => Math.abs(a - ideal) - Math.abs(b - ideal));
  return [text.slice(0, cut), ...breakLines(text.slice(cut).trim(), count - 1)].filter(Boolean);
}

function fitLines(text, count, field) {
  const texts = breakLines(text, count);
  const lines = texts.map((line) => measureLine(line, field));
  const width = Math.max(1, ...lines.map((line) => line.right - line.left));
  const height = lines.reduce((sum, line) => sum + line.ascent + line.descent, 0);
  const widthScale = (field.box.width - 2 * SNAP_DOTS) / width;
  // Each baseline is moved down to a whole dot, which can cost one row in all.
  const heightScale = (field.box.height - 1) / height;
  const scaleY = Math.min(field.largest / UNITS_PER_EM, heightScale, widthScale / NARROWEST);
  const breaksWord = texts.join(" ") !== text;
  const score = scaleY / WRAP_GAIN ** count / (breaksWord ? 1.5 : 1);
  return { lines, height, scaleY, scaleX: Math.min(scaleY, widthScale), score };
}

/**
 * Sets a field's text as large as fits its box, by narrowing, wrapping and then shrinking it.
 * Nothing is ever cut off. Returns each glyph with the dot of its origin.
 */
export function typeset(field) {
  const { box, align = "left", maxLines = 1 } = field;
  const text = printableText(field.text);
  const { lines, height, scaleX, scaleY } = Array.from(
    { length: text ? maxLines : 1 },
    (_, index) => fitLines(text, index + 1, field),
  ).reduce((best, fit) => (fit.score > best.score ? fit : best));

  let top = box.y + (box.height - 1 - height * scaleY) / 2;
  const placed = lines.flatMap((line) => {
    const slack = box.width - 2 * SNAP_DOTS - (line.right - line.left) * scaleX;
    const start = box.x + SNAP_DOTS + slack * { left: 0, center: 0.5, right: 1 }[align];
    const y = Math.ceil(top + line.ascent * scaleY);
    top += (line.ascent + line.descent) * scaleY;
    return line.glyphs.map(({ glyph, pen }) => ({
      glyph,
      x: Math.round(start + (pen - line.left) * scaleX),
      y,
    }));
  });
  return { placed, scaleX, scaleY };
}
