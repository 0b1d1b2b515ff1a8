import { QUANTITY_PATTERN, parseQuantity } from "./quantity.js";
import { findUnit, takeUnit } from "./units.js";

const LEADING_QUANTITY = new RegExp(`^(${QUANTITY_PATTERN})[ -]?`, "i");
const JOINING_WORD = /^,? ?(?:(?:plus|and|y|m[aá]s) |\+ ?)?/i;
const AND_A_HALF = /^ (?:y medi[ao]|and a half)\b/i;
const THOUSANDS_COMMA = /\b([1-9]\d{0,2}),(\d{3})\b/g;

/** Like `parseQuantity`, with the unit to settle "1,250": nobody measures 1.25 g to the milligram. */
export function parseQuantityOf(text, unit) {
  if (unit?.id !== "g" && unit?.id !== "ml") return parseQuantity(text);
  // By the same token "1.500 g" is probably 1500 written in Spanish, but not surely.
  if (/\b[1-9]\d{0,2}\.\d\d0(?![\d,])/.test(text)) return null;
  return parseQuantity(text) ?? parseQuantity(text.replace(THOUSANDS_COMMA, "$1$2"));
}

function takeSimpleAmount(text) {
  const match = LEADING_QUANTITY.exec(text);
  if (!match) return null;
  const taken = takeUnit(text.slice(match[0].length));
  const quantity = parseQuantityOf(match[1], taken?.unit);
  return quantity && { ...quantity, rest: text.slice(match[1].length), ...taken };
}

function smallerAmountAfter({ unit, rest }) {
  const next = takeSimpleAmount(rest.replace(JOINING_WORD, ""));
  const { kind, system, size } = next?.unit ?? {};
  const isSmaller = kind === unit.kind && system === unit.system && size < unit.size;
  return isSmaller && !next.qtyMax ? next : null;
}

function withRemainder(first) {
  if (!first?.unit?.size || first.qtyMax) return first;
  const half = AND_A_HALF.exec(first.rest);
  if (half)
    return { ...first, qty: first.qty + 0.5, rest: first.rest.slice(half[0].length), isSum: true };
  const second = withRemainder(smallerAmountAfter(first));
  if (!second) return first;
  const [major, minor] = [first.unit, second.unit];
  const ratio = Math.round(major.size / minor.size);
  // "1/2 lb 8 oz" says the same thing twice.
  if (second.qty >= ratio || second.qty >= first.qty * ratio) return first;

  const inMinor = first.qty * ratio + second.qty;
  const sum = Number.isInteger((inMinor / ratio) * 4)
    ? { qty: inMinor / ratio, unit: major }
    : { qty: inMinor, unit: minor.id === "oz" ? findUnit("oz wt") : minor };
  return { ...sum, rest: second.rest, isSum: true };
}

/**
 * The amount that `text` starts with, as `{qty, qtyMax?, unit?, written?, rest}`, or null.
 * "1 lb 4 oz", "1 cup plus 2 tbsp" and "1 taza y media" are added up, and marked `isSum`.
 */
export function takeAmount(text) {
  return withRemainder(takeSimpleAmount(text));
}
