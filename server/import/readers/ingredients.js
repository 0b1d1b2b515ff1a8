import {
  readIngredientHeading,
  readIngredientLine,
} from "../../../src/domain/amounts/ingredientLines.js";
import { parseQuantityOf, takeAmount } from "../../../src/domain/amounts/phrase.js";
import { holdsWrittenAmount } from "../../../src/domain/amounts/scale.js";
import { findUnit } from "../../../src/domain/amounts/units.js";
import { oneLine, startsWithAmount } from "./draft.js";
import { isBlank } from "./values.js";

const HAS_NUMBER = /[\d¼-¾⅐-⅞]/;
const UNREAD_AMOUNT = /^[\d¼-¾⅐-⅞][\d.,/]*[.,/]\d+(?![\d%]|-\p{L})/u;
// What Excel makes of "1/2" and "2-3". Which of them was typed cannot be told.
const MONTH = /^(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|ene|abr|ago|dic)\.?$/i;

/** Spreadsheets keep a third as 0.333333333. */
function restoreThirds(value) {
  const third = Math.round(value * 3) / 3;
  return third > 0 && Math.abs(third - value) < 1e-6 ? third : value;
}

function readAmountCells(qtyText, unit) {
  const quantity = parseQuantityOf(qtyText, findUnit(unit));
  if (quantity) return { ...quantity, unit };
  const amount = takeAmount(qtyText);
  if (!amount || (unit && amount.unit !== findUnit(unit))) return null;
  if (amount.unit) return amount.rest ? null : { ...amount, unit: amount.unit.id };
  const ownUnit = /^ (\p{L}+)$/u.exec(amount.rest)?.[1];
  return ownUnit && !unit && !MONTH.test(ownUnit) ? { ...amount, unit: ownUnit } : null;
}

function readCells(cells, report) {
  const text = (key) => (isBlank(cells[key] ?? "") ? "" : oneLine(cells[key]));
  // Databases write 0 for "no upper end".
  const qtyText = [text("qty"), text("qtyMax").replace(/^[0.]+$/, "")].filter(Boolean).join(" to ");
  const written = oneLine(`${qtyText} ${text("unit")}`);
  const item = text("item") || text("itemEs");
  if (!item) {
    if (/[1-9]/.test(qtyText)) report("unusedValue", { text: written });
    return null;
  }
  const isAllInUnit = !qtyText && startsWithAmount(written);
  const amount = isAllInUnit
    ? readAmountCells(written, "")
    : readAmountCells(qtyText, text("unit"));
  if (!amount && (HAS_NUMBER.test(qtyText) || /^[#=]/.test(qtyText))) {
    report("unreadAmount", { text: `${written} ${item}` });
  }
  const note = [amount ? "" : written, text("note")].filter(Boolean).join(", ");
  return {
    qty: amount?.qty ? restoreThirds(amount.qty) : null,
    ...(amount?.qtyMax && { qty: amount.qty, qtyMax: amount.qtyMax }),
    unit: amount?.unit ?? "",
    item,
    ...(text("itemEs") && { itemEs: text("itemEs") }),
    ...(note && { note }),
    ...(text("group") && { group: text("group") }),
  };
}

function headingOf({ heading, line, cells }) {
  if (!cells) return heading ?? readIngredientHeading(line);
  if (cells.qty || cells.unit) return undefined;
  if (cells.group === undefined) return readIngredientHeading(cells.item ?? "");
  return cells.item ? undefined : cells.group;
}

function readEntry({ heading, line, cells }, report) {
  if (cells?.qty !== undefined || cells?.unit) return readCells(cells, report);
  const text = cells ? (cells.item ?? "") : (line ?? heading);
  if (!/[\p{L}\p{N}]/u.test(text) || isBlank(text.trim())) return null;
  const ingredient = readIngredientLine(text);
  const isUnread = ({ item }) =>
    UNREAD_AMOUNT.test(item) || takeAmount(item)?.rest === "" || holdsWrittenAmount({ item });
  if (ingredient.qty === null && isUnread(ingredient)) {
    report("unreadAmount", { text: ingredient.item });
  }
  const beside = cells && readCells(cells, report);
  const note = [ingredient.note, beside?.note].filter(Boolean).join(", ");
  return { ...beside, ...ingredient, ...(note && { note }) };
}

/** A draft's entries as ingredients, each under the heading that came before it. */
export function readIngredients(entries, report) {
  const headings = entries.map(headingOf);
  const ingredients = [];
  let group;
  entries.forEach((entry, index) => {
    // A heading with nothing under it would vanish, so it stays as a line.
    if (headings[index] && index + 1 < entries.length && !headings[index + 1]) {
      group = oneLine(headings[index]).replace(/:$/, "");
      return;
    }
    const ingredient = readEntry(entry, (code, params) => report(code, params, entry.row));
    if (ingredient)
      ingredients.push(group ? { ...ingredient, group: ingredient.group ?? group } : ingredient);
  });
  return ingredients;
}
