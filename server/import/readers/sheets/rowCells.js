import { findUnit } from "../../../../src/domain/amounts/units.js";
import { unitOfLabel } from "../labels.js";

// What one row says, whether it stands in a table or on a card.

// prettier-ignore
export const INGREDIENT_FIELDS = [
  "ingredients", "group", "qty", "otherQty", "qtyMax", "unit", "itemEs", "note", "unknown",
];

const TOTAL =
  /^(?:(?:grand |sub ?)?totale?s?|(?:total|recipe|food|portion|batch)(?: \w+)? cost\b.*|cost per .*|cost[eo]? (?:total|por) ?.*):?$/i;
const COSTING =
  /^(?:(?:% de|total|menu|selling|suggested|projected|ideal|gross|q) ){0,3}(?:cost[eo]?|price|precio|profit|margin|factor|fc|imprevistos|i\.?v\.?a|pvp)\b.{0,40}$|^#[A-Z/0]+!$/i;

export function isCostingRow(cells) {
  const worded = cells.filter((cell) => /\p{L}/u.test(cell));
  return (
    TOTAL.test(cells.find(Boolean)) ||
    (worded.length > 0 && worded.every((cell) => COSTING.test(cell)))
  );
}

function textOfCell(text, { field, label }) {
  if (field === "unknown") {
    if (/[$€£]/.test(text)) return "";
    // Without its header, a number could be taken for an amount.
    return /^[\d.,%]+$/.test(text) ? `${label} ${text}`.trim() : text;
  }
  const isBareAmount = /qty$/i.test(field) && text && !/\p{L}/u.test(text);
  const unit = isBareAmount && findUnit(unitOfLabel(label));
  return unit ? `${text} ${unit.id}` : text;
}

const couldBeUnit = (text, { field }) =>
  field === "otherQty" ? /^[\p{L} .#]+$/u.test(text) : field === "unknown" && findUnit(text);

const joined = (texts) => texts.filter(Boolean).join(", ");

/** The ingredient cells of a row, by field. A field without a column is undefined. */
export function ingredientCells(cells, columns) {
  const hasUnit = columns.some(({ field, index }) => field === "unit" && cells[index]);
  const texts = {};
  let followsNumber = false;
  for (const column of columns.filter(({ field }) => INGREDIENT_FIELDS.includes(field))) {
    const text = textOfCell(cells[column.index] ?? "", column);
    // Cooks type the unit beside the number, whatever that column was meant for.
    const isStrayUnit = followsNumber && !hasUnit && couldBeUnit(text, column);
    (texts[isStrayUnit ? "unit" : column.field] ??= []).push(text);
    if (text) followsNumber = /qty$/i.test(column.field) && !/[\p{L}#]/u.test(text);
  }

  const { ingredients, otherQty = [], unknown = [], note = [], ...rest } = texts;
  const found = Object.fromEntries(Object.entries(rest).map(([key, all]) => [key, joined(all)]));
  // With "Weight" beside "Volume", a row fills in whichever suits it, or both.
  const [qty = found.qty, ...again] = [found.qty, ...otherQty].filter(Boolean);
  return {
    ...found,
    qty,
    item: ingredients && joined(ingredients),
    note: joined([...again, ...note, ...unknown]),
  };
}
