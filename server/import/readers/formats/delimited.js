import Papa from "papaparse";
import { LIMITS } from "../../../../src/constants/limits.js";
import { readBlocks } from "../blocks.js";
import { checkColumnCount, checkRowCount } from "../guards.js";
import { fieldOfLabel } from "../labels.js";
import { Unreadable } from "../problems.js";
import { findHeader } from "../sheets/columns.js";

const SAMPLE_LENGTH = 20_000;

// Exports put an apostrophe before a cell that Excel would take for a formula.
const cellText = (cell) =>
  cell
    .trim()
    .replace(/^'(?=[=+@-])/, "")
    .replace(/^="(.*)"$/, "$1");

/**
 * The first rows, split by the delimiter that uncovers the most labels. Counting fields, as
 * Papa Parse does, is misled by title rows, cards and decimal commas.
 */
function sampleRows(text) {
  const samples = ["\t", ";", ",", "|"].map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: "greedy",
    });
    const cells = data
      .slice(0, 60)
      .filter((row) => row.length > 1)
      .flat();
    const labels = cells.map(fieldOfLabel).filter((field) => field && field !== "ignore");
    return { delimiter, data, labels: labels.length };
  });
  return samples.reduce((best, next) => (next.labels > best.labels ? next : best));
}

/** Whether text of no stated kind is cells, copied or saved from a spreadsheet. */
export function looksLikeSheet(text) {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split("\n")
    .filter((line) => line.trim());
  if (lines.length > 1 && lines.slice(0, -1).every((line) => line.includes("\t"))) return true;
  const { delimiter, data } = sampleRows(text);
  return delimiter !== "|" && findHeader(data.map((cells) => ({ cells }))) >= 0;
}

export function readDelimited(text, context) {
  const { delimiter } = sampleRows(text);
  const parse = (options) =>
    Papa.parse(text.trimEnd(), {
      delimiter,
      newline: "\n",
      preview: LIMITS.importRows + 1,
      ...options,
    });
  const quoted = parse();
  // Copied cells are not escaped, so one may simply open with a quote: "00" flour.
  const { data, errors } =
    quoted.errors.length > 0 && delimiter === "\t" ? parse({ fastMode: true }) : quoted;
  checkRowCount(data.length);
  // After a stray quote, rows run into one another and amounts land on the wrong recipe.
  if (errors.length > 0) throw new Unreadable("brokenRow", {}, errors[0].row + 1);

  const rows = data.map((cells, index) => {
    const width = cells.findLastIndex((cell) => cell.trim()) + 1;
    checkColumnCount(width);
    return { row: index + 1, cells: cells.slice(0, width).map(cellText) };
  });
  return readBlocks([{ rows }], context);
}
