import assert from "node:assert/strict";
import { isAscii } from "node:buffer";
import { test } from "node:test";
import ExcelJS from "exceljs";
import JSZip from "jszip";
import sharp from "sharp";
import { textPdf } from "../../../dev/textPdf.js";
import { contentOf, fileIdsOf } from "../../../src/domain/recipes.js";
import { indexById } from "../../../src/utils/collections.js";
import { choicesOf, onBothStores } from "../../import/__tests__/importing.js";
import { codesOf } from "../../import/__tests__/readersFixtures.js";

const VIDEO = Buffer.from("\0\0\0\x18ftypmp42\0\0\0\0mp42isom\0\0\0\x0cmdatfilm");
const FORMULA = '=HYPERLINK("a","b")';

async function attachments({ admin }) {
  const create = { width: 60, height: 40, channels: 3, background: "red" };
  const photo = await admin.upload("photo", await sharp({ create }).jpeg().toBuffer());
  const video = await admin.upload("video", VIDEO);
  const pdf = await admin.upload("pdf", await textPdf("Aioli"));
  return { media: [video, photo].map(({ id, kind }) => ({ kind, fileId: id })), pdfFileId: pdf.id };
}

async function fillBook(group) {
  const aioli = await group.addRecipe("Aioli", {
    nameEs: "Alioli de jalapeño",
    category: "Sauces",
    station: "Pantry",
    yieldText: "2 qt",
    ingredients: [
      { qty: 1 / 3, unit: "cup", item: "yolks", itemEs: "yemas", note: "cold", group: "Base" },
      { qty: 0.005, unit: "kg", item: "salt" },
      { qty: 2, qtyMax: 3, unit: "Ladle", item: "@oil" },
      { qty: null, unit: "", item: "2% milk" },
    ],
    procedureEn: "Blend.\n-18°C is too cold.",
    procedureEs: "Licuar.",
    allergens: ["milk", "egg"],
    storage: FORMULA,
    storageEs: "En frío",
    ...(await attachments(group)),
  });
  for (const { id, name } of group.locations) {
    await group.addRecipe("Burger", {
      labelName: `${name} burger`,
      type: "plated",
      locationId: id,
      shelfLifeDays: 0,
      allergens: ["wheat"],
      ingredients: [{ qty: 1, unit: "oz", item: "Aioli", recipeId: aioli.id }],
    });
  }
  await group.addRecipe("Old punch", {
    type: "cocktail",
    active: false,
    allergens: null,
    shelfLifeDays: null,
  });
  await group.addRecipe("Slaw", {
    ingredients: [{ qty: 1, unit: "head", item: "cabbage" }],
    procedureEn: "Shred.",
    procedureEs: "Picar.",
    spanishStale: true,
    allergens: ["soy"],
    allergensStale: true,
  });
}

/** A book with each id replaced by what it stands for. A photo is drawn anew, so its size stands in. */
async function withoutIds(group) {
  const book = await group.book();
  const named = indexById([...book, ...(await group.allLocations())]);
  const nameOf = (id) => named.get(id)?.name;
  async function fileOf(id) {
    const { headers, rawPayload } = await group.admin.send("GET", `/files/${id}`);
    if (headers["content-type"] !== "image/jpeg") return rawPayload;
    const { width, height } = await sharp(rawPayload).metadata();
    return [width, height];
  }
  const plain = async ({ locationId, linkedIds, ingredients, media, pdfFileId, ...content }) => ({
    ...content,
    location: nameOf(locationId),
    ingredients: ingredients.map(({ recipeId, ...ingredient }) => ingredient),
    links: [...linkedIds, ...ingredients.flatMap(({ recipeId }) => recipeId ?? [])].map(nameOf),
    files: await Promise.all(fileIdsOf({ media, pdfFileId }).map(fileOf)),
  });
  return Promise.all(book.map(contentOf).map(plain));
}

const openWorkbook = (bytes) => new ExcelJS.Workbook().xlsx.load(bytes);

onBothStores("Exporting", (newGroup) => {
  async function exported(name) {
    const [home, away] = [await newGroup(), await newGroup({ locationNames: ["Alder"] })];
    await fillBook(home);
    return { home, away, bytes: await home.download(name) };
  }

  test("the ZIP reaches another organization with nothing lost, under new ids", async () => {
    const { home, away } = await exported("book.zip");
    await home.addRecipe("Tea", { procedureEn: "1. Steep\u00a0🍵.\n\n```\n2. Cafe\u0301." });
    const bytes = await home.download("book.zip");
    assert.ok(isAscii(await (await JSZip.loadAsync(bytes)).file("book.json").async("nodebuffer")));

    const preview = await away.preview({ "book.zip": bytes });
    const adding = preview.recipes.filter(({ addsLocation }) => addsLocation);
    assert.deepEqual([preview.problems, adding.map((each) => each.locationName)], [[], ["Birch"]]);
    await Promise.all([away.commit(preview), away.commit(preview)]);
    assert.deepEqual(await withoutIds(away), await withoutIds(home));
    assert.equal(indexById([...(await home.book()), ...(await away.book())]).size, 12);

    const again = await away.preview({ "book.zip": bytes });
    assert.deepEqual(
      again.recipes.map(({ action }) => action),
      Array(6).fill("skip"),
    );
  });

  test("a dish whose sub recipe stays behind is not checked, and lost files are reported", async () => {
    const { away, bytes } = await exported("book.zip");
    const json = await (await JSZip.loadAsync(bytes)).file("book.json").async("nodebuffer");
    const preview = await away.preview({ "book.json": json });
    assert.deepEqual(codesOf(preview), ["missingFiles"]);
    await away.commit(preview, [choicesOf(preview)[1]]);
    const [{ name, linkedIds, allergensStale }] = await away.book();
    assert.deepEqual([name, linkedIds, allergensStale], ["Burger", [], true]);
  });

  test("a ZIP with a bad photo imports nothing", async () => {
    const { away, bytes } = await exported("book.zip");
    const zip = await JSZip.loadAsync(bytes);
    zip.file(zip.file(/\.jpg$/)[0].name, "<html>");
    const files = { "book.zip": await zip.generateAsync({ type: "nodebuffer" }) };
    await assert.rejects(away.importAll(files), { code: "wrong_file_type" });
    assert.deepEqual(await away.book(), []);
  });

  test("the spreadsheet keeps a formula as text, changes nothing at home, and reads back elsewhere", async () => {
    const { home, away, bytes } = await exported("book.xlsx");
    const cells = (await openWorkbook(bytes)).worksheets[0].getSheetValues().flat();
    assert.ok(cells.includes(FORMULA));

    const { created, updated } = await home.importAll({ "book.xlsx": bytes });
    assert.deepEqual([created, updated], [0, 0]);

    await away.importAll({ "book.xlsx": bytes });
    const expected = (await withoutIds(home)).map((recipe) => ({
      ...recipe,
      links: [],
      files: [],
      ...(recipe.name === "Burger" && { allergens: ["milk", "egg", "wheat"] }),
      ...(recipe.spanishStale && { procedureEs: "", spanishStale: false }),
    }));
    assert.deepEqual(await withoutIds(away), expected);
  });

  test("the template is read without a question once filled in", async () => {
    const group = await newGroup();
    const empty = await group.download("template.xlsx");
    const workbook = await openWorkbook(empty);
    const [sheet] = workbook.worksheets;
    const typed = { Name: "Brine", Quantity: "1/2", Unit: "cup", Ingredient: "salt" };
    sheet.addRow(sheet.getRow(1).values.map((header) => typed[header]));
    const preview = await group.preview({
      "empty.xlsx": empty,
      "filled.xlsx": await workbook.xlsx.writeBuffer(),
    });
    assert.deepEqual([codesOf(preview), preview.questions], [["noRecipes"], []]);
    assert.deepEqual(preview.recipes[0].ingredients, [{ qty: 0.5, unit: "cup", item: "salt" }]);
  });
});
