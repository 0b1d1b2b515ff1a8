import { LIMITS } from "../../constants/limits.js";
import { findUnit } from "./units.js";

const GLYPH = "[¼-¾⅐-⅞]";
const FRACTION = "\\d{1,3} ?[/⁄] ?\\d{1,3}";

/** Patterns for finding amounts in text with single spaces. Bounded, so searches stay linear. */
export const NUMBER_PATTERN = `(?:(?:\\d{1,7}[ -])?${FRACTION}|(?:\\d{1,7}[ -]?)?${GLYPH}|\\d{1,9}(?:[.,]\\d{1,20}){0,3}|\\.\\d{1,20})(?!\\d)`;
export const RANGE_WORD_PATTERN = "(?: ?[-–—] ?|-? (?:to|or|a|o) |-to-)";
export const QUANTITY_PATTERN = `${NUMBER_PATTERN}(?:${RANGE_WORD_PATTERN}${NUMBER_PATTERN})?`;

const RANGE_WORDS = new RegExp(RANGE_WORD_PATTERN, "gi");
const GLYPHS = new RegExp(GLYPH, "g");
const KITCHEN_DENOMINATORS = [1, 2, 3, 4, 6, 8, 16, 32];
const LONGEST_QUANTITY = 700;

function readNumber(text) {
  const fraction = /^(?:([1-9]\d*)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/.exec(text);
  if (fraction) {
    const [whole, top, bottom] = fraction.slice(1).map((digits) => Number(digits ?? 0));
    // "11/2" is nearly always "1 1/2" with its space lost, so only proper fractions are read.
    return top < bottom ? (whole * bottom + top) / bottom : NaN;
  }
  if (/^(?:\d+(?:\.\d*)?|\.\d+)$/.test(text)) return Number(text);
  // "1,250" is 1250 in Chicago and 1.25 in Bogotá.
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) return NaN;
  if (/^\d*,\d+$/.test(text)) return Number(text.replace(",", "."));
  if (/^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/.test(text)) return Number(text.replaceAll(",", ""));
  if (/^[1-9]\d{0,2}(?:\.\d{3})+,\d+$/.test(text)) return readNumber(text.replaceAll(".", ""));
  return NaN;
}

/** `{qty, qtyMax?}`; `{qty: null}` for empty text; null when unreadable or ambiguous. */
export function parseQuantity(text) {
  const plain = text
    .replace(GLYPHS, (glyph) => ` ${glyph.normalize("NFKD")}`)
    .replaceAll("⁄", "/")
    .replace(/\s+/g, " ")
    .trim();
  if (!plain) return { qty: null };
  if (plain.length > LONGEST_QUANTITY) return null;

  const single = readNumber(plain);
  if (single <= LIMITS.quantity) return { qty: single };
  for (const word of plain.matchAll(RANGE_WORDS)) {
    const qty = readNumber(plain.slice(0, word.index));
    const qtyMax = readNumber(plain.slice(word.index + word[0].length));
    if (qty <= qtyMax && qtyMax <= LIMITS.quantity) return qty < qtyMax ? { qty, qtyMax } : { qty };
  }
  return null;
}

/** "1 1/2" when the value is exactly a kitchen fraction, otherwise undefined. */
function fractionText(value) {
  const bottom = KITCHEN_DENOMINATORS.find((each) => Math.round(value * each) / each === value);
  if (!bottom) return undefined;
  const whole = Math.floor(value);
  const top = Math.round(value * bottom) - whole * bottom;
  if (top === 0) return String(whole);
  return whole ? `${whole} ${top}/${bottom}` : `${top}/${bottom}`;
}

function decimalText(value) {
  const [digits, exponent] = String(value).split("e-");
  return exponent ? `0.${"0".repeat(exponent - 1)}${digits.replace(".", "")}` : digits;
}

/** Writes a number without rounding it. Thirds stay fractions even where decimals are preferred. */
export function exactNumberText(value, { decimal = false } = {}) {
  if (decimal && Number.isInteger(value * 32)) return decimalText(value);
  return fractionText(value) ?? decimalText(value);
}

/** Editor text that `parseQuantity` reads back to the same numbers. */
export function quantityText({ qty, qtyMax, unit }) {
  if (qty == null) return "";
  const decimal = findUnit(unit)?.system === "metric";
  const ends = qtyMax > qty ? [qty, qtyMax] : [qty];
  return ends.map((value) => exactNumberText(value, { decimal })).join("-");
}
