import ExcelJS from "exceljs";
import JSZip from "jszip";
import { findUnit } from "../../../../src/domain/amounts/units.js";
import { readBlocks } from "../blocks.js";
import { addValue, cleanText } from "../draft.js";
import { checkColumnCount, checkRowCount, checkUnpackedSize } from "../guards.js";

// ExcelJS expands these ranges cell by cell. Unmerged, a merged value also shows only once.
const UNREAD_PARTS = [
  "mergeCells",
  "dataValidations",
  "conditionalFormatting",
  "cols",
  "drawing",
  "picture",
];
const WORKBOOK_PART = "xl/workbook.xml";
const EXCEL_ROWS = 2 ** 20;
const DEFAULT_SHEET_NAME = /^(?:sheet|hoja) ?\d*$/i;

function numberText(value, format = "") {
  if (format.includes("%")) return `${Number((value * 100).toPrecision(12))}%`;
  const short = Number(value.toPrecision(10));
  const number = Math.abs(short - value) <= Math.abs(value) * 1e-14 ? short : value;
  // A format such as 0.0 "kg" is the only place where the cell's unit is written.
  const suffix = /"\s?([^"]+)"/.exec(format)?.[1];
  return findUnit(suffix) || /^\p{L}{3,}$/u.test(suffix ?? "")
    ? `${number} ${suffix}`
    : String(number);
}

function cellText(value, format) {
  if (value == null) return "";
  if (typeof value === "number") return numberText(value, format);
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "#VALUE!";
  if (typeof value !== "object") return String(value);
  if (value.richText)
    return value.richText.map(({ text, font }) => (font?.strike ? "" : text)).join("");
  return cellText(value.result ?? value.text ?? value.error, format);
}

function rowsOf(sheet) {
  if (sheet.rowCount > EXCEL_ROWS) checkRowCount(sheet.rowCount);
  const rows = [];
  sheet.eachRow((sheetRow, row) => {
    const cells = [];
    sheetRow.eachCell((cell, column) => {
      checkColumnCount(column);
      cells[column - 1] = cleanText(cellText(cell.result ?? cell.value, cell.numFmt)).trim();
    });
    rows.push({ row, cells: Array.from(cells, (cell) => cell ?? "") });
  });
  return rows;
}

/** ExcelJS expands named ranges too, and one that spans whole columns exhausts memory. */
async function withoutNamedRanges(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  const xml = await zip.file(WORKBOOK_PART).async("string");
  const [start, end] = [xml.indexOf("<definedName "), xml.lastIndexOf("</definedNames")];
  if (start < 0 || end < start) return bytes;
  zip.file(WORKBOOK_PART, xml.slice(0, start) + xml.slice(end));
  return zip.generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
}

export async function readWorkbook(bytes, context) {
  await checkUnpackedSize(bytes);
  const workbook = await new ExcelJS.Workbook().xlsx.load(await withoutNamedRanges(bytes), {
    ignoreNodes: UNREAD_PARTS,
  });
  const skipped = [];
  let rowCount = 0;
  const drafts = workbook.worksheets.flatMap((sheet) => {
    const rows = rowsOf(sheet);
    checkRowCount((rowCount += rows.length));
    const found = readBlocks([{ rows }], { ...context, sheet: sheet.name });
    if (found.length === 0 && rows.length > 0) skipped.push(sheet.name);
    if (found.length === 1 && !DEFAULT_SHEET_NAME.test(sheet.name))
      addValue(found[0], "name", sheet.name);
    return found;
  });
  if (drafts.length > 0) skipped.forEach((sheet) => context.report("skippedSheet", { sheet }));
  return drafts;
}
