import { PassThrough } from "node:stream";
import { setImmediate as otherRequests } from "node:timers/promises";
import ExcelJS from "exceljs";
import { rollUpAllergens } from "../../src/domain/allergens.js";
import { quantityText } from "../../src/domain/amounts/quantity.js";
import { indexById } from "../../src/utils/collections.js";
import { allergenCell } from "./allergenCell.js";

const COLUMNS = [
  ["name", "Name", 28],
  ["nameEs", "Spanish name", 22],
  ["labelName", "Label name", 22],
  ["type", "Type", 10],
  ["category", "Category", 14],
  ["station", "Station", 12],
  ["yieldText", "Yield", 12],
  ["shelfLifeDays", "Shelf life (days)", 16],
  ["storage", "Storage", 22],
  ["storageEs", "Spanish storage", 22],
  ["allergens", "Allergens", 22],
  ["procedureEn", "Procedure", 50],
  ["procedureEs", "Spanish procedure", 50],
  ["group", "Heading", 14],
  ["quantity", "Quantity", 10],
  ["unit", "Unit", 8],
  ["item", "Ingredient", 28],
  ["itemEs", "Spanish ingredient", 24],
  ["note", "Ingredient note", 24],
  ["locationName", "Only at location", 18],
  ["deactivated", "Deactivated", 12],
];

// Text cells: a formula stays as typed, and Excel does not turn 1/2 into a date.
const AS_TEXT = { numFmt: "@", alignment: { vertical: "top" } };

function rowsOf(recipe, book, locations) {
  const { allergens, checked } = rollUpAllergens(recipe, book);
  const [first, ...rest] = recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    quantity: quantityText(ingredient),
  }));
  const cells = {
    ...recipe,
    allergens: allergenCell(allergens, checked),
    // A cell cannot say that its translation is out of date.
    procedureEs: recipe.spanishStale ? "" : recipe.procedureEs,
    locationName: locations.get(recipe.locationId)?.name,
    deactivated: recipe.active ? "" : "yes",
  };
  return [{ ...cells, ...first }, ...rest];
}

async function writeWorkbook(stream, recipes, locations) {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  const sheet = workbook.addWorksheet("Recipes", { views: [{ state: "frozen", ySplit: 1 }] });
  sheet.columns = COLUMNS.map(([key, header, width]) => ({ key, header, width, style: AS_TEXT }));
  sheet.getRow(1).font = { bold: true };

  const book = indexById(recipes);
  for (const recipe of recipes) {
    rowsOf(recipe, book, locations).forEach((row) => sheet.addRow(row).commit());
    await otherRequests();
  }
  await workbook.commit();
}

/** A spreadsheet with a row per ingredient, as a stream. With no recipes it is the template. */
export function bookWorkbook({ recipes, locations }) {
  const stream = new PassThrough();
  writeWorkbook(stream, recipes, locations).catch((error) => stream.destroy(error));
  return stream;
}
