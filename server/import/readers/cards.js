import { findUnit } from "../../../src/domain/amounts/units.js";
import { oneLine, startsWithAmount } from "./draft.js";
import { fieldOfLabel } from "./labels.js";
import { ingredientCells, isTotalRow } from "./table.js";
import { readLabelled } from "./tokens.js";

const LIST_COLUMNS = {
  item: "ingredients",
  name: "ingredients",
  preparation: "note",
  notes: "note",
  measure: "qty",
};

/** "Grams" and "1x" head a column of amounts. */
const isAmountLabel = (label) =>
  Boolean(findUnit(label)?.size) || /^(?:1 ?x|x ?1|(?:1|full|single) batch)$/i.test(label);

/** The columns of a card's ingredient list, if `cells` is its header. */
function readListHeader(cells, below = []) {
  if (cells.some((cell) => /^[\d.,]+$/.test(cell))) return undefined;
  const columns = cells.map((label, index) => ({
    label,
    index,
    named: isAmountLabel(label) ? "qty" : fieldOfLabel(label),
  }));
  const has = (...fields) => columns.some(({ named }) => fields.includes(named));
  const hasCompany =
    has("qty", "measure", "unit") ||
    (has("ingredients") && has("procedureEn", "ignore", "notes", "preparation"));
  if (!has("ingredients", "item", "name", "description") || !hasCompany) return undefined;

  const itemColumn = ["ingredients", "item", "name", "description"].find((field) => has(field));
  let hasQty = false;
  return columns.map(({ label, index, named }) => {
    let field = named === itemColumn ? "ingredients" : (LIST_COLUMNS[named] ?? named);
    if (named !== itemColumn && ["ingredients", "description"].includes(field)) field = "note";
    if (named === "measure" && has("qty") && !has("unit") && !/\d/.test(below[index]))
      field = "unit";
    if (field === "qty" && hasQty) field = "otherQty";
    hasQty ||= field === "qty";
    return {
      label: findUnit(label) && field !== "unit" ? `(${label})` : label,
      index,
      field: field ?? "note",
    };
  });
}

/** "Prep", "Cocktail" and "Garnish" are labels too, but are more often a type or a category. */
const isSurelyLabel = (cell) =>
  ![undefined, "preparation", "name", "extra", "ignore"].includes(fieldOfLabel(cell));

/** Reads "Name: | Aioli | Yield: | 4 qt". Gives nothing for a row without labels. */
function readLabelRow(cells, isInList) {
  const filled = cells.filter(Boolean);
  const found = [];
  for (const [index, cell] of filled.entries()) {
    const last = found.at(-1);
    const isMarked = /^[^:\n]{1,40}:$/.test(cell);
    const awaitsValue = last && !last.value && !isMarked && !isSurelyLabel(cell.split(":")[0]);
    const mayBeLabel = !awaitsValue && (index === 0 || last || cell.includes(":"));
    const labelled = mayBeLabel ? readLabelled(cell) : undefined;
    // In the list, "Ice | 2 cups" and "Cocktail | 1 cup" are ingredients.
    const namesFood =
      labelled?.field === "extra" ||
      (labelled?.field === "name" && startsWithAmount(filled[1] ?? ""));
    if (labelled && !(isInList && namesFood && !cell.includes(":"))) found.push(labelled);
    else if (last && isMarked)
      found.push({
        field: fieldOfLabel(cell) === "ignore" ? "ignore" : "extra",
        label: cell.slice(0, -1),
        value: "",
      });
    else if (last?.value && !["name", "category", "station", "type"].includes(last.field))
      last.value += ` ${cell}`;
    else if (last) last.value ||= cell;
  }
  return found;
}

/** Labels in one row with their values in the next. */
function readStackedLabels(cells, below) {
  const labels = cells.map((cell) => cell && readLabelled(cell));
  const filled = cells.filter(Boolean);
  const areAllLabels =
    filled.length > 1 && cells.every((cell, index) => !cell || labels[index]?.value === "");
  if (!below || !areAllLabels || !filled.slice(1).some(isSurelyLabel)) return undefined;
  if (below.some((cell) => isSurelyLabel(cell.split(":")[0]))) return undefined;
  return labels.flatMap((each, index) =>
    each && below[index] ? [{ ...each, value: below[index] }] : [],
  );
}

/** Parts the row of an ingredient list from any "Label: value" cells that stand to its right. */
function splitAside(cells, isInList) {
  const start = cells.findIndex((cell) => cell.includes(":") && readLabelled(cell));
  const left = cells.slice(0, Math.max(start, 0));
  const isListRow = left.some(Boolean) && (isInList || readListHeader(left));
  return isListRow
    ? [left, readLabelRow(cells.slice(start)).filter(({ value }) => value)]
    : [cells, []];
}

/** Tokens for the rows of recipe cards, from a sheet or a table in a document. */
export function tokensOfRows(rows) {
  const tokens = [];
  let columns;
  for (let index = 0; index < rows.length; index++) {
    const { row } = rows[index];
    const [cells, aside] = splitAside(rows[index].cells, columns);
    aside.forEach((each) => tokens.push({ ...each, text: each.value, row }));
    const below = rows[index + 1]?.cells;
    const filled = cells.filter(Boolean);
    const base = {
      text: oneLine(filled.join(" ")),
      row,
      afterGap: index === 0 || row > rows[index - 1].row + 1,
    };
    if (isTotalRow(cells)) continue;

    const header = readListHeader(cells, below);
    const stacked = !header && readStackedLabels(cells, below);
    const labelled = header
      ? [{ field: "ingredients", value: "" }]
      : (stacked ?? readLabelRow(cells, columns));
    if (labelled.length > 0) {
      // A label left blank beside others is an empty field, and opens no section.
      const given = labelled.filter(({ value }) => value || labelled.length === 1);
      given.forEach((each) => tokens.push({ ...base, ...each }));
      if (header || labelled[0].field !== "extra") columns = header;
      if (stacked) index++;
      continue;
    }

    const ingredient = columns && ingredientCells(cells, columns);
    const step = cells[columns?.find(({ field }) => field === "procedureEn")?.index];
    if (step) tokens.push({ ...base, step });
    const allergens = cells[columns?.find(({ field }) => field === "allergens")?.index];
    if (allergens && ingredient.item)
      tokens.push({ ...base, field: "allergens", value: allergens });
    // A lone cell may be a heading, a step or the next card's title, so it goes on as a line.
    if (ingredient?.item && filled.length > 1 && !/\n/.test(ingredient.qty ?? ingredient.item)) {
      tokens.push({ ...base, cells: ingredient });
    } else if (/\p{L}/u.test(base.text)) {
      const text = filled.filter((cell) => cell !== step).join(" ");
      const lines = text.split("\n").map(oneLine).filter(Boolean);
      const stepText =
        filled.length === 2 && /^\d{1,2}$/.test(filled[0]) && lines.length === 1
          ? filled[1]
          : undefined;
      lines.forEach((each, at) =>
        tokens.push({ text: each, row, stepText, afterGap: base.afterGap && at === 0 }),
      );
    }
  }
  return tokens;
}
