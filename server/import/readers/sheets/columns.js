import { foldText } from "../../../../src/utils/text.js";
import { oneLine } from "../draft.js";
import { fieldOfLabel } from "../labels.js";
import { shorten } from "../recipe.js";
import { isBlank, readAllergens } from "../values.js";

// prettier-ignore
const ANSWER_FIELDS = [
  "name", "nameEs", "labelName", "type", "category", "station", "yieldText", "shelfLifeDays",
  "storage", "storageEs", "allergens", "procedureEn", "procedureEs", "notes",
  "ingredients", "group", "qty", "unit", "itemEs", "note",
];
// What a vague header can mean, once the fields that other columns have taken are ruled out.
const MEANINGS = {
  name: ["name", "ingredients"],
  item: ["name", "ingredients"],
  measure: ["qty", "unit"],
  preparation: ["procedureEn", "note"],
  description: ["ingredients", "procedureEn", "notes"],
  section: ["category", "group"],
};
const REPEATABLE = new Set([
  "notes",
  "extra",
  "allergens",
  "allergenMark",
  "procedureEn",
  "line",
  "ignore",
]);
const TITLE_ROWS = 40;

const isNameLabel = (cell) => cell.includes(":") && fieldOfLabel(cell.split(":")[0]) === "name";

/**
 * A column's `named` field. "Qty 2" and "Ingredient 2" are parts of the "line" in `slot` 2.
 * "Milk" and "May contain" are an "allergenMark": their cells mean nothing without the header.
 */
function readHeader(label) {
  const [, stem, slot] = /^(\D{1,20}?)[ _#]*(\d+)$/.exec(label) ?? [];
  const part = stem && (/^(?:step|paso)$/i.test(stem) ? "procedureEn" : fieldOfLabel(stem));
  if (["qty", "measure", "unit", "ingredients"].includes(part))
    return { named: "line", part, slot };
  if (REPEATABLE.has(part)) return { named: part };
  const named = fieldOfLabel(label);
  if (named || label.length > 60 || /\b(?:free|sin|libre)\b/i.test(label)) return { named };
  const { allergens, unread } = readAllergens(label);
  const isMark =
    (allergens?.length > 0 && unread.length === 0) ||
    /al+erg|may contain|puede contener/.test(foldText(label));
  return { named: isMark ? "allergenMark" : undefined };
}

/** The index of the header row of a table of recipes, or -1. A card's ingredient list is not one. */
export function findHeader(rows) {
  for (const [index, { cells }] of rows.slice(0, TITLE_ROWS).entries()) {
    const fields = cells.map((cell) => readHeader(cell).named);
    const count = (...wanted) => fields.filter((field) => wanted.includes(field)).length;
    const names = count("name", "item");
    const hasContent = count("qty", "measure")
      ? names + count("ingredients") > 1 || (count("name") && count("description"))
      : names > 1 || count("ingredients", "line", "procedureEn", "procedureEs", "preparation");
    if (names && hasContent) return index;
    if (cells.some(isNameLabel)) break;
  }
  return -1;
}

function samplesOf(rows, index) {
  const samples = new Set();
  for (const { cells } of rows) {
    if (!isBlank(cells[index] ?? "")) samples.add(oneLine(shorten(cells[index])));
    if (samples.size === 3) break;
  }
  return [...samples];
}

function settleVagueHeaders(columns) {
  const isFree = (field) => field === "notes" || !columns.some((column) => column.field === field);
  for (const [vague, meanings] of Object.entries(MEANINGS)) {
    // "Recipe" beats a bare "Name", which may be the ingredient's.
    const isBare = ({ label }) => Number(/^(?:name|nombre)$/i.test(label));
    const waiting = columns.filter(({ named, field }) => named === vague && !field);
    for (const column of waiting.sort((a, b) => isBare(a) - isBare(b))) {
      const options = meanings.filter(
        (field) => isFree(field) && (field !== "note" || !isFree("qty")),
      );
      const hasNumbers = column.samples.some((sample) => /\d/.test(sample));
      const isOrdered = ["name", "item"].includes(vague) || (vague === "measure" && hasNumbers);
      if (vague === "measure" && hasNumbers && !isFree("qty")) column.field = "otherQty";
      else if (options.length === 1 || isOrdered) [column.field] = options;
      else if (vague === "preparation" && column.samples.some((text) => /[.…]$/.test(text)))
        [column.field] = options;
      else if (options.length > 0) column.options = options;
    }
  }
}

/** `[{index, label, field}]` for the columns to read. Asks about the rest through `context`. */
export function mapColumns(header, rows, context) {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), header.cells.length);
  const columns = Array.from({ length: width }, (_, index) => {
    const label = oneLine(header.cells[index] ?? "").replace(/:$/, "");
    const id = [context.file, context.sheet ?? "", index + 1].join(":");
    const answer = [...ANSWER_FIELDS, "ignore"].find((field) => field === context.answers[id]);
    return {
      index,
      id,
      label,
      ...readHeader(label),
      field: answer,
      samples: samplesOf(rows, index),
    };
  });

  for (const column of columns.filter(({ named, field }) => named && !field && !MEANINGS[named])) {
    const isRival = (other) =>
      other !== column && other.samples.length > 0 && (other.field ?? other.named) === column.named;
    if (REPEATABLE.has(column.named) || !columns.some(isRival)) column.field = column.named;
  }
  settleVagueHeaders(columns);

  for (const { id, index, label, field, samples, options = ANSWER_FIELDS } of columns) {
    const isRowNumber =
      /^(?:|#|no\.?|index)$/i.test(label) && /^[01](?:,[12](?:,[23])?)?$/.test(samples.join());
    if (field || samples.length === 0 || isRowNumber) continue;
    const column = shorten(label) || `#${index + 1}`;
    context.ask({ id, file: context.file, column, samples, options });
    context.report("unansweredColumn", { column }, header.row);
  }
  return columns.filter(({ field }) => field && field !== "ignore");
}
