import { foldText } from "../../utils/text.js";
import { EITHER_OUNCE, measuredUnit } from "./ounces.js";
import { takeAmount } from "./phrase.js";
import { amountText, numberLabel } from "./present.js";
import { findUnit } from "./units.js";

export { amountText, presentAmount } from "./present.js";

const NUMBER_START = /\.?\d|[¼-¾⅐-⅞]/;
// What follows a number that is a size and no amount: 9-inch, 9x13, 2%.
const SIZE_SUFFIX = /^(?:[ -]?(?:inch|in\b|cm\b|mm\b|pulgada|["”%°])|x\d+ (?:pan|dish|in))/i;
const PAN_SIZE = /^(?:[12]\/[23469]|[½⅓¼⅙⅑])[ -](?:hotel |sheet |size )?(?:pan|sheet|tray)/i;
const SIZE_OF_EACH =
  /^ ?[x×@]|\b(?:each|ea|per|of|de|cada|inch|cm)\b|c\/u|\d-\p{L}|^ \(?[\d.]+ ?\p{L}+\.?\)? \p{L}/iu;
// A double batch of "8 oz portions" is no "16 oz portions".
const PORTION_SIZE =
  /^ (?:each|per|por|(?:portion|serving|patt(?:y|ie)|ball|bag|jar|bottle|deli|loaf|loave|(?:porci|raci)[oó]ne?)s?)\b/i;
const TIMES_SIGN = /^ ?(?:[x×]|times|veces|vez)$/i;

/** The first amount in a phrase such as "Makes about 4 qt", with the text `before` it. */
function findAmount(phrase) {
  const text = (phrase ?? "").replace(/\s+/g, " ").trim();
  const start = text.search(NUMBER_START);
  if (start < 0 || /^-$|#$/.test(text.slice(0, start)) || PAN_SIZE.test(text.slice(start)))
    return null;
  const amount = takeAmount(text.slice(start));
  if (!amount?.qty || (!amount.unit && SIZE_SUFFIX.test(amount.rest))) return null;
  if (!amount.unit && /^\d+ \d\/\d[ -](?:hotel )?pans\b/i.test(text.slice(start))) {
    // "2 1/6 pans" counts sixth pans.
    const [count] = text.slice(start).split(" ");
    return {
      qty: Number(count),
      before: text.slice(0, start),
      rest: text.slice(start + count.length),
    };
  }
  return { ...amount, before: text.slice(0, start) };
}

function yieldAmountText({ qty, qtyMax, unit, written }, options) {
  if (unit?.size && (unit.id !== "oz" || options.liquidOunces)) {
    return amountText({ qty, qtyMax, unit: unit.id }, options);
  }
  // A yield does not say what it is made of, so its ounces only multiply.
  const number = amountText({ qty, qtyMax, unit: "" }, options);
  if (!unit) return number;
  const highest = qtyMax ?? qty;
  const keepsItsWord = highest > 1 === highest * (options.factor ?? 1) > 1;
  if (unit.id === "oz" || keepsItsWord) return `${number} ${written}`;
  return amountText({ qty, qtyMax, unit: unit.id }, options);
}

const times = (factor, text) => `${numberLabel(Number(factor.toPrecision(3)))} × (${text.trim()})`;

/** The yield of a scaled recipe, or null when the text holds no amount. */
export function scaleYield(yieldText, options = {}) {
  const amount = findAmount(yieldText);
  if (!amount) return null;
  const { factor = 1 } = options;
  const head = amount.before + yieldAmountText(amount, options);
  if (factor !== 1 && amount.unit?.size && PORTION_SIZE.test(amount.rest))
    return times(factor, yieldText);
  const isCountOfSized = !amount.unit?.size && SIZE_OF_EACH.test(amount.rest);
  if (factor === 1 || isCountOfSized || !NUMBER_START.test(amount.rest)) return head + amount.rest;

  // "4 qt (16 portions)" gives the yield twice, so both scale.
  const second = findAmount(amount.rest);
  if (amount.unit?.size && second?.unit?.id === "portion" && !NUMBER_START.test(second.rest)) {
    const gap = amount.rest.startsWith(" ") ? " " : "";
    return head + gap + second.before + yieldAmountText(second, options) + second.rest;
  }
  // Any other number could be a total or a size. Multiplying the whole is right either way.
  return times(factor, yieldText);
}

/** What is being counted: "cookies" and "Cookie" give the same key, "ea" and nothing give "". */
function countedThing({ unit, rest, before = "" }) {
  if (unit && unit.id !== "ea" && unit.id !== "dozen") return unit.id;
  if (/serves|porciones|servings/i.test(before)) return "portion";
  return /^\p{L}*/u.exec(foldText(rest))[0].replace(/e?s$|e$/, "");
}

function ratioOf(wanted, base) {
  // A range has no single answer.
  if (wanted.qtyMax) return null;
  if (wanted.unit?.size || base.unit?.size) {
    if (wanted.unit?.kind !== base.unit?.kind) return null;
    return (wanted.qty * wanted.unit.size) / (base.qty * base.unit.size);
  }
  const things = [countedThing(wanted), countedThing(base)];
  // "48" can count a yield's cookies, but "2 pans" cannot be set against a yield of "24".
  const isPlainCount = things[0]
    ? !things[1] && /^(?:portion|piece)$/.test(things[0])
    : things[1] !== "oz";
  if (things[0] !== things[1] && !isPlainCount) return null;
  const pieces = ({ qty, unit }) => (unit?.id === "dozen" ? qty * 12 : qty);
  return pieces(wanted) / pieces(base);
}

const asFactor = (ratio) => (ratio > 0 && ratio < Infinity ? Number(ratio.toPrecision(14)) : null);

/**
 * The multiplier that makes `targetText`, or null when the units don't allow it. A bare "2" against
 * "4 qt" could be quarts or batches, so it is null too. A yield range counts as its lower end.
 */
export function factorForTarget(yieldText, targetText, { liquidOunces = false } = {}) {
  const target = findAmount(targetText);
  if (!target || NUMBER_START.test(target.rest)) return null;
  const base = findAmount(yieldText);
  const isMultiplier = target.unit
    ? target.unit.id === "batch" && base?.unit?.id !== "batch"
    : TIMES_SIGN.test(target.before.trim() + target.rest);
  if (isMultiplier) return target.qtyMax ? null : target.qty;
  if (!base) return null;

  const settleOunces = (amount, isWeighed) => {
    if (amount.unit?.id !== "oz" || isWeighed) return amount;
    return { ...amount, unit: liquidOunces ? findUnit("fl oz") : EITHER_OUNCE };
  };
  const made = settleOunces(base, false);
  return asFactor(ratioOf(settleOunces(target, made.unit?.kind === "weight"), made));
}

/**
 * The multiplier that uses up `haveText` of an ingredient, or null when the units don't allow it.
 * A bare number is in the ingredient's written unit. A range counts as its lower end.
 */
export function factorForIngredient(ingredient, haveText, { liquidOunces = false } = {}) {
  const have = findAmount(haveText);
  if (!have || have.qtyMax || !ingredient.qty || NUMBER_START.test(have.rest)) return null;
  if (!have.unit && !have.rest) return asFactor(have.qty / ingredient.qty);
  const unit = measuredUnit(ingredient, liquidOunces);
  const haveUnit = measuredUnit({ unit: have.unit?.id, item: ingredient.item }, liquidOunces);
  if (unit?.id === "oz" && unit.kind === "weight" && haveUnit?.system === "metric") return null;
  // "6 eggs" names the item, where "2 ladles" names a unit of the kitchen's own.
  const namesItem = foldText(ingredient.item ?? "").includes(countedThing({ rest: have.rest }));
  const wanted = { qty: have.qty, unit: haveUnit, rest: namesItem ? "" : have.rest };
  const base = { qty: ingredient.qty, unit, rest: unit ? "" : ingredient.unit };
  if (!unit?.size && countedThing(wanted) !== countedThing(base)) return null;
  return asFactor(ratioOf(wanted, base));
}

/** Whether an ingredient's words hold an amount: any number if it has no other, or a second measure. */
export function holdsWrittenAmount({ qty, item, note = "" }) {
  const text = `${item}, ${note}`;
  const starts = [...text.matchAll(/[\d¼-¾⅐-⅞]+/g)].map(({ index }) => index);
  return starts.some((start) => qty === null || Boolean(takeAmount(text.slice(start))?.unit?.size));
}
