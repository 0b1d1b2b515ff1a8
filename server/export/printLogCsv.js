import Papa from "papaparse";
import { readPrintLog } from "../kitchen/prints.js";
import { allergenCell } from "./allergenCell.js";

const ROWS_PER_READ = 1000;
// Papa's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r]/;

function columnsIn(timeZone) {
  // Swedish dates are the ISO form, which every spreadsheet reads.
  const time = new Intl.DateTimeFormat("sv", { timeZone, dateStyle: "short", timeStyle: "short" });
  return {
    "Printed at": (print) => time.format(print.printedAt),
    Item: (print) => print.itemText,
    "Prep chef": (print) => print.chefName,
    Quantity: (print) => print.qty,
    "Prep date": (print) => print.prepDate,
    Expiration: (print) => print.expiresOn,
    "Kill day": (print) => print.killDay,
    "Printed by": (print) => print.printedByName,
    "Recipe version": (print) => print.recipeVersion,
    Allergens: (print) => allergenCell(print.allergens, print.allergensChecked),
    "Confirmed by": (print) => print.confirmedBy,
    Reprint: (print) => (print.reprintOf ? "yes" : "no"),
  };
}

const linesOf = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

export async function* printLogCsv(db, orgId, { timeZone, ...filter }) {
  const columns = columnsIn(timeZone);
  const cellsOf = (print) => Object.values(columns).map((cell) => cell(print));
  // Without the byte order mark, Excel garbles accents.
  yield Papa.BYTE_ORDER_MARK + linesOf([Object.keys(columns)]);
  for (let page = { more: true }; page.more;) {
    page = await readPrintLog(db, orgId, { ...filter, before: page.cursor, limit: ROWS_PER_READ });
    if (page.items.length > 0) yield linesOf(page.items.map(cellsOf));
  }
}
