import { findUnit } from "../../../../src/domain/amounts/units.js";
import { fieldOfLabel } from "../labels.js";

// The header of a card's ingredient list. A costing card shows what was bought beside what is used,
// and a production card several batch sizes, so most of the work is choosing the one right amount.

const ITEM_FIELDS = ["ingredients", "item", "name", "description"];
const NOTE_FIELDS = [...ITEM_FIELDS, "preparation", "notes"];
const ONE_BATCH = /^(?:1 ?x|x ?1|(?:1|full|single) batch)$/i;
const OTHER_BATCH = /^(?:[\d./½]+ ?x|x ?[\d./½]+|(?:half|double|triple|[\d/½]+) batch(?:es)?)$/i;
const BEFORE_TRIMMING = /\b(?:ap|gross|brut[ao])\b/i;
const PURCHASING = /purchas|invoice|compra|^cost/i;
const BANNER =
  /^(?:(?:as )?purchas\w+|invoice|recipe|cost\w*|total|compra|receta)(?: \w+)?(?: \(\w+\))?$/i;
const SERVINGS = /^\d+ (?:servings|portions|porciones|raciones)$/i;

/** "Grams" and "1x" head a column of amounts too. */
function namedBy(label) {
  if (findUnit(label)?.size || ONE_BATCH.test(label) || /^count$/i.test(label)) return "qty";
  return OTHER_BATCH.test(label) ? "ignore" : fieldOfLabel(label);
}

const isNumber = (cell) => /^[\d.,]+$/.test(cell);
const isAmount = (named) => named === "qty" || named === "measure";

/** "Purchase" over "Qty | Unit", or "50 servings" over "Weight | Measure". */
function spansTwoRows(upper, lower) {
  const named = lower.filter(Boolean).map(namedBy);
  if (named.length < 2 || !named.some(isAmount) || lower.some(isNumber)) return false;
  if (upper.every((cell) => !cell || BANNER.test(cell))) return true;
  const itemAt = upper.findIndex((cell) => ITEM_FIELDS.includes(namedBy(cell)));
  return itemAt >= 0 && !lower[itemAt] && named.every(Boolean);
}

function headedColumns(upper, lower) {
  let spread = "";
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    spread = upper[index] || spread;
    const [label, banner] = lower[index] ? [lower[index], spread] : [upper[index] ?? "", ""];
    return { index, label, banner, named: PURCHASING.test(banner) ? "ignore" : namedBy(label) };
  });
}

function fieldOfAmount(column, main) {
  if (column === main) return "qty";
  if (column.banner !== main.banner || BEFORE_TRIMMING.test(column.label)) return "ignore";
  // Joined, "Lb" and "Oz" add up, and two columns under one name are reported as unclear.
  const isRemainder = findUnit(main.label)?.id === "lb" && findUnit(column.label)?.id === "oz";
  return isRemainder || column.label === main.label ? "qty" : "otherQty";
}

function withFields(columns, itemField) {
  const units = columns.filter(({ named }) => named === "unit");
  const amounts = columns.filter(({ named }) => isAmount(named));
  const main = amounts.find(({ label }) => !BEFORE_TRIMMING.test(label)) ?? amounts[0];
  const isTwin = (other) =>
    other !== main && other.label === main.label && other.banner === main.banner;
  // A second "Unit" belongs to the price, unless there is a second "Qty" too.
  const ownUnit = units.find(({ index }) => Math.abs(index - main?.index) === 1) ?? units[0];

  function fieldOf(column) {
    if (column.named === itemField) return "ingredients";
    if (amounts.includes(column)) return fieldOfAmount(column, main);
    if (units.includes(column))
      return column === ownUnit || amounts.some(isTwin) ? "unit" : "ignore";
    return NOTE_FIELDS.includes(column.named) ? "note" : (column.named ?? "unknown");
  }

  return columns.map((column) => {
    const { index, label } = column;
    const namesItsUnit = amounts.includes(column) && findUnit(label);
    return { index, label: namesItsUnit ? `(${label})` : label, field: fieldOf(column) };
  });
}

/** A long list is often set in two halves, side by side. */
function splitLists(columns, itemField) {
  const [first, ...others] = columns.filter(({ named }) => named === itemField);
  const lead = first.index - columns.findIndex(({ label }) => label);
  const repeats = others.filter(({ label }) => label === first.label);
  const starts = [0, ...repeats.map(({ index }) => index - lead)];
  return starts.map((start, at) => columns.slice(start, starts[at + 1]));
}

/** `{lists, height, servings?}` if a list's header opens at `cells`. A list is its columns. */
export function readListHeader(cells, below = []) {
  if (cells.some(isNumber)) return undefined;
  const lower = spansTwoRows(cells, below) ? below : [];
  const columns = headedColumns(cells, lower);
  const has = (...fields) => columns.some(({ named }) => fields.includes(named));
  const itemField = ITEM_FIELDS.find((field) => has(field));
  const hasCompany =
    has("qty", "measure", "unit") ||
    (has("ingredients") && has("procedureEn", "ignore", "notes", "preparation"));
  if (!itemField || !hasCompany) return undefined;
  return {
    lists: splitLists(columns, itemField).map((list) => withFields(list, itemField)),
    height: lower.length > 0 ? 2 : 1,
    servings: SERVINGS.exec(columns.find(({ named }) => isAmount(named))?.banner)?.[0],
  };
}
