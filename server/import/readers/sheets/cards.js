import { takeAmount } from "../../../../src/domain/amounts/phrase.js";
import { readLabelled } from "../documents/tokens.js";
import { oneLine, startsWithAmount } from "../draft.js";
import { fieldOfLabel } from "../labels.js";
import { isYes, readAllergens } from "../values.js";
import { readListHeader } from "./cardColumns.js";
import { ingredientCells, isCostingRow } from "./rowCells.js";

// A wider row is a record of some other table, and its first number is no amount.
const MOST_CELLS_IN_A_LINE = 6;

/** "Prep", "Cocktail" and "Garnish" are labels too, but are more often a type or a category. */
const isSurelyLabel = (cell) =>
  ![undefined, "preparation", "name", "extra", "ignore"].includes(fieldOfLabel(cell));

const endsInColon = (cell) => /^[^:\n]{1,40}:$/.test(cell);

/** Reads "Name: | Aioli | Yield: | 4 qt". Gives nothing for a row without labels. */
function readLabelRow(cells, isInList) {
  const filled = cells.filter(Boolean);
  const isForm =
    filled.filter(endsInColon).length > 1 || fieldOfLabel(filled[0] ?? "") === "ignore";
  const found = [];
  for (const [index, cell] of filled.entries()) {
    const last = found.at(-1);
    const isMarked = endsInColon(cell);
    const awaitsValue = last && !last.value && !isMarked && !isSurelyLabel(cell.split(":")[0]);
    const mayBeLabel = !awaitsValue && (index === 0 || last || cell.includes(":"));
    const labelled = mayBeLabel ? readLabelled(cell) : undefined;
    // In the list, "Ice | 2 cups" and "Cocktail | 1 cup" are ingredients.
    const namesFood =
      labelled?.field === "extra" ||
      (labelled?.field === "name" && startsWithAmount(filled[1] ?? ""));
    if (labelled && !(isInList && namesFood && !cell.includes(":"))) found.push(labelled);
    else if ((last || isForm) && isMarked)
      found.push({
        field: fieldOfLabel(cell) === "ignore" ? "ignore" : "extra",
        label: cell.slice(0, -1),
        value: "",
      });
    // In "Portions: e.g. 12 | 10" the label carries a hint, and the cell beside it the value.
    else if (last && /^\d+$/.test(cell) && /:.*\d$/.test(filled[index - 1])) last.value = cell;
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
  const isListRow =
    left.some(Boolean) && !left.some(endsInColon) && (isInList || readListHeader(left));
  return isListRow
    ? [left, readLabelRow(cells.slice(start)).filter(({ value }) => value)]
    : [cells, []];
}

/** Allergen names in one row, ticked in the next. */
function readTickedAllergens(cells, below = []) {
  const isAllergen = (cell = "") => readAllergens(cell).allergens?.length > 0;
  const isMark = (cell) => isYes(cell) || /^(?:no?|-|)$/i.test(cell);
  const ticked = cells.filter((cell, index) => isYes(below[index] ?? ""));
  if (!ticked.some(isAllergen) || !below.slice(1).every(isMark)) return undefined;
  return [{ field: "allergens", value: ticked.join(", ") }];
}

const cellOf = (cells, columns, wanted) =>
  cells[columns.find(({ field }) => field === wanted)?.index];

/** The lines of cells that stand side by side. A cell of amounts pairs up with its cell of foods. */
function linesAcross(cells) {
  const columns = cells.map((cell) => cell.split("\n"));
  if (columns.filter(({ length }) => length > 1).length < 2) return cells.join(" ").split("\n");
  const isBareAmount = (line) => takeAmount(oneLine(line))?.rest === "";
  const pairsUp =
    columns.every(({ length }) => length === columns[0].length) &&
    columns.some((lines) => lines.some(isBareAmount));
  return pairsUp
    ? columns[0].map((_, at) => columns.map((lines) => lines[at]).join(" "))
    : columns.flat();
}

/** Tokens for a row with no label, under the `lists` that a header opened. */
function tokensOfPlainRow(cells, lists, base) {
  const filled = cells.filter(Boolean);
  const ingredients = lists.map((list) => ingredientCells(cells, list)).filter(({ item }) => item);
  const step = cellOf(cells, lists.flat(), "procedureEn");
  const allergens = lists.map((list) => cellOf(cells, list, "allergens")).filter(Boolean);
  const tokens = step ? [{ ...base, step }] : [];
  if (allergens.length > 0 && ingredients.length > 0)
    tokens.push({ ...base, field: "allergens", value: allergens.join(", ") });

  // A lone cell may be a heading, a step or the next card's title, so it goes on as a line.
  const isOneLine = ({ qty, item }) => !(qty ?? item).includes("\n");
  if (filled.length > 1 && ingredients.length > 0 && ingredients.every(isOneLine))
    return [...tokens, ...ingredients.map((ingredient) => ({ ...base, cells: ingredient }))];
  if (!/\p{L}/u.test(base.text)) return tokens;

  if (lists.length === 0 && filled.length > MOST_CELLS_IN_A_LINE)
    return [...tokens, { ...base, field: "notes", value: base.text }];

  const lines = linesAcross(filled.filter((cell) => cell !== step))
    .map(oneLine)
    .filter(Boolean);
  const isNumbered = filled.length === 2 && /^\d{1,2}$/.test(filled[0]) && lines.length === 1;
  const line = { row: base.row, stepText: isNumbered ? filled[1] : undefined };
  return [
    ...tokens,
    ...lines.map((each, at) => ({ ...line, text: each, afterGap: base.afterGap && at === 0 })),
  ];
}

/** Tokens for the rows of recipe cards, from a sheet or a table in a document. */
export function tokensOfRows(rows) {
  const tokens = [];
  let lists = [];
  for (let index = 0; index < rows.length; index++) {
    const { row } = rows[index];
    const [cells, aside] = splitAside(rows[index].cells, lists.length > 0);
    aside.forEach((each) => tokens.push({ ...each, text: each.value, row }));
    if (isCostingRow(cells)) continue;
    const below = rows[index + 1]?.cells;
    const base = {
      text: oneLine(cells.join(" ")),
      row,
      afterGap: index === 0 || row > rows[index - 1].row + 1,
    };

    const header = readListHeader(cells, below);
    if (header) {
      if (header.servings) tokens.push({ ...base, field: "servings", value: header.servings });
      tokens.push({ ...base, field: "ingredients", value: "" });
      lists = header.lists;
      index += header.height - 1;
      continue;
    }
    const stacked = readTickedAllergens(cells, below) ?? readStackedLabels(cells, below);
    const labelled = stacked ?? readLabelRow(cells, lists.length > 0);
    if (labelled.length === 0) {
      tokensOfPlainRow(cells, lists, base).forEach((token) => tokens.push(token));
      continue;
    }
    // A label left blank beside others is an empty field, and opens no section.
    const given = labelled.filter(
      ({ field, value }) => field !== "ignore" && (value || labelled.length === 1),
    );
    given.forEach((each) => tokens.push({ ...base, ...each }));
    if (labelled[0].field !== "extra") lists = [];
    if (stacked) index++;
  }
  return tokens;
}
