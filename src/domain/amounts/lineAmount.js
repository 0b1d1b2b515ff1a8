import { parseIngredient, unitsOfMeasure } from "parse-ingredient";
import { takeAmount } from "./phrase.js";
import { NUMBER_PATTERN, QUANTITY_PATTERN, parseQuantity } from "./quantity.js";
import { KITCHEN_UNITS, findUnit, takeUnit } from "./units.js";

// Each reader takes a line and gives `{qty, qtyMax?, unit?, rest, notes}`, or null.

const PARSER_OPTIONS = {
  round: false,
  additionalUOMs: Object.fromEntries(
    KITCHEN_UNITS.map(({ id, names }) => [
      id,
      { short: id, plural: names.en[1], alternates: [...names.en, ...names.es] },
    ]),
  ),
  // "Large" and "inch" describe the item; multiplying them would change it.
  ignoreUOMs: Object.entries(unitsOfMeasure)
    .filter(([, { type }]) => type === "other" || type === "length")
    .flatMap(([id, { short, plural, alternates }]) => [id, short, plural, ...alternates]),
  allowLeadingOf: true,
};

const LENGTH = `(?:inch(?:es)?\\b|in\\b\\.?|cm\\b|mm\\b|pulgadas?\\b|["”]|'')`;
const PACK_MEASURE = `(?:(?:fl\\.? )?(?:ounces?|oz|pounds?|lbs?|grams?|gr?|kg|ml|l|liters?|quarts?|qt|pints?|gallons?|gal|cups?)\\b\\.?)`;
const DIMENSIONS = `${QUANTITY_PATTERN}(?:[ -]?(?:x|by)[ -]?${NUMBER_PATTERN}){0,2}`;
const SIZE = `${DIMENSIONS}[ -]{0,2}(?:${LENGTH}|${PACK_MEASURE})(?:[ -](?:thick|long|wide|diameter))?`;
const LEADING_SIZE = new RegExp(`^(${SIZE})[ -]?(.*)$`, "i");
const LEADING_LENGTH = new RegExp(`^${DIMENSIONS}[ -]{0,2}${LENGTH}`, "i");
const COUNT_AND_SIZE = new RegExp(
  `^(\\d{1,4}(?:(?:-| to | or )\\d{1,4})?|\\d/\\d|[¼-¾])(?: ?[x×] ?| )(${SIZE})[ -]?(.*)$`,
  "i",
);
const LEADING_BRACKETS = /^ ?[([]([^()[\]]*)[)\]]/;
const LEADING_ADJECTIVE =
  /^(?:(?:very|extra)[ -])?(?:small|medium|large|big|lg|med|sm|thin|thick|heaping|heaped|level|scant|generous|rounded|packed|good|whole|fat|plump|tiny|long|fresh|full)(?:[ -]sized?)? /i;
const SECOND_MEASURE = new RegExp(
  `^ ?(?:/ ?|(?=or ))((?:or |~)?${QUANTITY_PATTERN} ?(?:${PACK_MEASURE}|(?:tsp|tbsp|millilit\\w+)\\b))`,
  "i",
);
// "5/6 mint leaves" means five or six.
const SLASHED_RANGE = /^(?:4\/5|5\/6|6\/7|6\/8|8\/10|10\/12) /;
// Products whose names open with a number.
const NUMBERED_NAME =
  /^(?:00 |[\d./-]+ ?(?:%|°|percent\b|proof\b)|5[ -]spice|7[ -]?up\b|1000 island|10x (?:powdered )?sugar|1\/2 ?(?:&|and|n) ?1\/2|\d+(?:st|nd|rd|th)\b|\d+[ -](?:year|day|grain)\b)/i;

// Shellfish and bacon are graded by the count in a pound: "6 16/20 shrimp" is six, and not 6.8.
const GRADED =
  /^(?:(\d{1,4}) )?((?:8\/12|10\/20|13[/-]15|14\/18|16\/20|18\/22|20\/30|21[/-]25|26[/-]30|31[/-](?:35|40)|41[/-]50|51[/-]60)\b.*(?:shrimp|prawn|scallop|bacon|camar[oó]n).*)$/i;
// "2 1/6 pans" counts sixth pans.
const PANS = /^(\d{1,2}) (1\/[369][ -](?:hotel )?pans\b.*)$/i;

/** Reads "(14 oz) can", "small bunch" or "cups" after a count. */
function takeDescribedUnit(text) {
  const brackets = LEADING_BRACKETS.exec(text);
  const notes = brackets ? [brackets[1]] : [];
  const rest = text.slice(brackets?.[0].length ?? 0).trim();
  const adjective = LEADING_ADJECTIVE.exec(rest)?.[0] ?? "";
  const taken = takeUnit(rest.slice(adjective.length));
  // With nothing after it, as in "4 whole cloves", the word is the item itself.
  if (!taken || (!taken.unit.size && !/^ [^,]/.test(taken.rest))) return { rest, notes };
  return { unit: taken.unit, rest: taken.rest, notes: [...notes, adjective] };
}

function sizedThing(quantity, size, text) {
  const { unit, rest, notes } = takeDescribedUnit(text);
  if (!unit) return { ...quantity, rest: `${size} ${text}`, notes: [] };
  return { ...quantity, unit, rest, notes: [size, ...notes] };
}

/** "2 14-ounce cans" and "6 1/4-inch slices", but not the mixed number in "2 1/2 cups". */
function readCountOfSized(line) {
  const [, count, size, rest] = COUNT_AND_SIZE.exec(line) ?? [];
  const quantity = count && parseQuantity(count);
  if (!quantity || /^0\d/.test(size)) return null;
  if (/^\d+ (?:\d+ ?[/⁄]|[¼-¾⅐-⅞])/.test(line.slice(count.search(/\d+$/)))) {
    const describes = LEADING_LENGTH.test(size) || /-\p{L}/u.test(size);
    const isPlural = /^(?:[\p{L}-]+ ){0,2}\p{L}+[^s\P{L}]s\b/u.test(rest);
    if (!describes || !isPlural || quantity.qty === 1) return null;
  }
  return sizedThing(quantity, size, rest);
}

/** "14-ounce can" and "2-inch piece" are one thing of that size. */
function readSingleSized(line) {
  const [, size, rest] = LEADING_SIZE.exec(line) ?? [];
  const isOneThing =
    /^(?:can|tin|jar|bottle|package|pkg|box|bag|container|carton|envelope|packet|piece)\b/i.test(
      rest ?? "",
    );
  return isOneThing ? sizedThing({ qty: 1 }, size, rest) : null;
}

/** "1 lb 4 oz", and a range that repeats its unit: "500 g - 600 g". */
function readTwoPartAmount(line) {
  const amount = takeAmount(line);
  if (amount?.isSum) return { ...amount, notes: [] };
  const rangeWord = amount?.unit && !amount.qtyMax && /^ ?(?:[-–] ?|to |a )/.exec(amount.rest);
  const upper = rangeWord && takeAmount(amount.rest.slice(rangeWord[0].length));
  if (!upper || upper.unit !== amount.unit || upper.qty <= amount.qty) return null;
  return { ...upper, qty: amount.qty, qtyMax: upper.qtyMax ?? upper.qty, notes: [] };
}

/** The ordinary line. parse-ingredient gets the number as a decimal: "1-3/4" and "0,5" trip it. */
function readOrdinaryAmount(line) {
  const amount = takeAmount(line);
  if (!amount) return null;
  const afterNumber = (amount.written ?? "") + amount.rest;
  // A number run into something else ("3/x", "2 3") was not understood.
  if (/^(?:[^ (#×\p{L}]| ?[-–/] ?\d| \d+(?:$| ))/u.test(afterNumber)) return null;
  const words = afterNumber.replace(/^ ?[x×] /, "").trim();
  const number = amount.qtyMax ? `${amount.qty} to ${amount.qtyMax}` : amount.qty;
  const [parsed] = /^\p{L}/u.test(words)
    ? parseIngredient(`${number} ${words}`, PARSER_OPTIONS)
    : [];
  const unit = findUnit(parsed?.unitOfMeasure);
  if (!unit?.size || (amount.unit && amount.unit !== unit))
    return { qty: amount.qty, qtyMax: amount.qtyMax, ...takeDescribedUnit(words) };
  return {
    qty: parsed.quantity,
    qtyMax: parsed.quantity2,
    unit,
    rest: parsed.description,
    notes: [],
  };
}

export function readLeadingAmount(line) {
  if (NUMBERED_NAME.test(line) || SLASHED_RANGE.test(line)) return null;
  const [, count, named] = GRADED.exec(line) ?? PANS.exec(line) ?? [];
  if (named) return count ? { qty: Number(count), rest: named, notes: [] } : null;
  const sized = readCountOfSized(line) ?? readSingleSized(line);
  if (sized || LEADING_LENGTH.test(line)) return sized;
  const amount = readTwoPartAmount(line) ?? readOrdinaryAmount(line);
  // "4 cups (1 L) stock" and "100 g/4 oz flour" say the amount again.
  const aside =
    amount?.unit && (LEADING_BRACKETS.exec(amount.rest) ?? SECOND_MEASURE.exec(amount.rest));
  if (!aside) return amount;
  return {
    ...amount,
    rest: amount.rest.slice(aside[0].length),
    notes: [...amount.notes, aside[1]],
  };
}

/** "Pinch of salt" is one pinch; "Head cheese" is no head. */
export function readImpliedOne(line) {
  const amount = takeDescribedUnit(line);
  if (!amount.unit || /s$/i.test(line.slice(0, line.length - amount.rest.length))) return null;
  const standsAlone = ["bunch", "pinch", "dash", "splash", "handful", "#10 can"].includes(
    amount.unit.id,
  );
  const isMeasure = standsAlone || (amount.unit.id !== "leaf" && /^ of /i.test(amount.rest));
  return isMeasure ? { qty: 1, ...amount } : null;
}

const NAME_COLON_AMOUNT = /^([^\d¼-¾⅐-⅞]+:) ?(\.?[\d¼-¾⅐-⅞].*)$/;
const NAME_THEN_AMOUNT = /^([^\d¼-¾⅐-⅞(,]*[^\d¼-¾⅐-⅞(, ]),? \(?(\.?[\d¼-¾⅐-⅞].*)$/;
// A number after these words is a remark or a name: "oil for 2 pans", "Pimm's No. 1".
const LEADS_INTO_REMARK =
  /(?:\b(?:for|to|into|in|at|of|or|and|plus|with|from|about|than|least|per|no|type|size|tipo|para|en|de|con|por|y|o)\.?|#)$/i;

/** The item first: "milk 0,5 l", "Butter, 2 tbsp, melted", "Eggs: 6". */
export function readTrailingAmount(line) {
  const [, name, tail] = NAME_THEN_AMOUNT.exec(line) ?? NAME_COLON_AMOUNT.exec(line) ?? [];
  if (!name || LEADS_INTO_REMARK.test(name)) return null;
  const amount = takeAmount(tail);
  // "Lemon zest (1 tsp grated)", but not "Steaks (8 oz each)".
  const isBracketed = amount?.unit && /^ \p{L}+ed\)$/u.test(amount.rest);
  if (!amount || !(isBracketed || /^\)?(?:$|[,;.]| [(|])/.test(amount.rest))) return null;
  // A bare number needs punctuation or a plural before it, or "Licor 43" would be 43 of something.
  if (!amount.unit && amount.rest !== ")" && !/(?:[s:–-]| x)$/i.test(name)) return null;

  const rest = name.replace(/(?: ?[:–-]| x)$/i, "");
  return {
    ...amount,
    rest,
    notes: [amount.rest.replace(isBracketed ? ")" : /^\)?(?:[,;.]| \|)?/, "")],
  };
}
