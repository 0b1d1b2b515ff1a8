import { foldText } from "../../../../src/utils/text.js";
import { addValue, splitIngredientList, startDraft, startsWithAmount } from "../draft.js";
import { checkRecipeCount } from "../guards.js";
import { isBlank, isYes } from "../values.js";
import { findHeader, mapColumns } from "./columns.js";
import { withoutListSyntax } from "./listCells.js";
import { INGREDIENT_FIELDS, ingredientCells, isCostingRow } from "./rowCells.js";

/** Where other amounts show that the comma is decimal, "1,250" and "1.250" are no longer in doubt. */
function settleDecimalCommas(rows, index) {
  const some = (pattern) => rows.some(({ cells }) => pattern.test(cells[index]));
  if (!some(/^(?:0,\d+|\d+,\d{1,2})(?!\d)/) || some(/^(?:0\.\d+|\d*\.\d{1,2})(?!\d)/)) return;
  for (const { cells } of rows) {
    cells[index] &&= cells[index]
      .replace(/(?<=\d)\.(?=\d{3}\b)/g, "")
      .replace(/(\d),(\d{3})\b/g, "$1,$20");
  }
}

/** "recipes" for a row each; otherwise a row an ingredient, named on the "first" or on "every" row. */
function detectLayout(rows, columns) {
  const indexOf = (field) => columns.find((column) => column.field === field)?.index;
  const textsOf = (index) => rows.map(({ cells }) => cells[index] ?? "");
  const [names, items] = [textsOf(indexOf("name")), textsOf(indexOf("ingredients"))];
  const blanks = names.filter((name) => !name).length;
  const adjacent = names.filter((name, index) => name && name === names[index - 1]).length;
  if (indexOf("qty") === undefined) {
    const isList = (text) =>
      text.includes("\n") ||
      splitIngredientList(text).filter((line) => startsWithAmount(line.trim())).length > 1;
    if (indexOf("line") !== undefined || blanks + adjacent === 0 || items.some(isList))
      return "recipes";
  }
  return blanks > adjacent ? "first" : "every";
}

/** "Notes" belongs to the ingredient when it changes from row to row within a recipe. */
function settleNotes(rows, columns, nameIndex) {
  for (const column of columns.filter(({ field }) => field === "notes")) {
    const changesWithinRecipe = rows.some(({ cells }, index) => {
      const above = rows[index - 1]?.cells;
      const continues = above && (!cells[nameIndex] || cells[nameIndex] === above[nameIndex]);
      return continues && cells[column.index] && cells[column.index] !== above[column.index];
    });
    if (changesWithinRecipe) column.field = "note";
  }
}

function markedAllergen(label, text) {
  if (isBlank(text) || /^(?:no?|none|0|false)$/i.test(text)) return "";
  return isYes(text) ? label : `${label} ${text}`;
}

function addRow({ draft, lastCells }, { cells, row }, columns, layout) {
  const slots = {};
  for (const { index, field, label, slot, part } of columns) {
    const text = cells[index];
    if (!text || INGREDIENT_FIELDS.includes(field)) continue;
    if (field === "line") slots[slot] = { ...slots[slot], [part]: text };
    else if (field === "allergenMark") addValue(draft, "allergens", markedAllergen(label, text));
    else if (text !== lastCells[index]) addValue(draft, field, text, label);
    lastCells[index] = text;
  }
  for (const { qty, measure, unit, ingredients } of Object.values(slots)) {
    draft.entries.push({ line: [qty, measure, unit, ingredients].join(" "), row });
  }
  const ingredient = ingredientCells(cells, columns);
  if (layout === "recipes" || (!ingredient.qty && /\n\d/.test(ingredient.item))) {
    const lines = splitIngredientList(ingredient.item ?? "").filter((line) => line.trim());
    lines.forEach((line) => draft.entries.push({ line, row }));
    [ingredient.itemEs, ingredient.note].forEach((text) => addValue(draft, "notes", text ?? ""));
  } else if (Object.values(ingredient).some(Boolean)) {
    draft.entries.push({ cells: ingredient, row });
  }
}

/** Drafts from a table with a row per recipe or per ingredient; null when `rows` are not one. */
export function readTable(allRows, context) {
  const start = findHeader(allRows);
  if (start < 0) return null;
  const header = allRows[start];
  const isHeaderAgain = (cells) => header.cells.every((cell, index) => cell === cells[index]);
  const rows = allRows
    .slice(start + 1)
    .filter(({ cells }) => !isHeaderAgain(cells) && !isCostingRow(cells))
    .map(({ row, cells }) => ({ row, cells: cells.map(withoutListSyntax) }));
  const columns = mapColumns(header, rows, context);
  const nameIndex = columns.find(({ field }) => field === "name")?.index;
  const layout = detectLayout(rows, columns);
  if (layout !== "recipes") settleNotes(rows, columns, nameIndex);
  columns
    .filter(({ field }) => field === "qty")
    .forEach(({ index }) => settleDecimalCommas(rows, index));

  const drafts = [];
  const byName = new Map();
  let current;
  for (const entry of rows) {
    const name = foldText(entry.cells[nameIndex] ?? "");
    if (name || layout === "recipes") current = layout === "every" ? byName.get(name) : undefined;
    if (!current) {
      current = { draft: startDraft(entry.row), lastCells: [] };
      byName.set(name, current);
      checkRecipeCount(drafts.push(current.draft));
    }
    addRow(current, entry, columns, layout);
  }
  return drafts;
}
