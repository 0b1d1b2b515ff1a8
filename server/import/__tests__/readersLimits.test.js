import assert from "node:assert/strict";
import { test } from "node:test";
import { deflateRawSync } from "node:zlib";
import fc from "fast-check";
import JSZip from "jszip";
import Papa from "papaparse";
import { LIMITS } from "../../../src/constants/limits.js";
import { checkExportedRecipe } from "../readers/formats/book.js";
import { codesOf, documentOf, read, word, workbookOf } from "./readersFixtures.js";

/** Stores deflated bytes, then marks the entry as deflated, so its declared size is a lie. */
async function zipBomb() {
  const packed = deflateRawSync(Buffer.alloc(LIMITS.importUnpackedBytes + 1), { level: 1 });
  const zip = await new JSZip().file("sheet.xml", packed).generateAsync({ type: "nodebuffer" });
  zip.writeUInt16LE(8, 8);
  zip.writeUInt16LE(8, zip.lastIndexOf("PK\x01\x02") + 10);
  return zip;
}

test("a file past a limit, or of the wrong kind, is refused with the cause", async () => {
  const bomb = await zipBomb();
  const header = "Name,Ingredients,Method\n";
  const cases = [
    ["a.pdf", "%PDF", "unsupportedFile"],
    ["a.xlsx", "not a workbook", "damagedFile"],
    ["a.json", '{"name": ', "damagedFile"],
    ["a.txt", "", "noRecipes"],
    ["a.csv", Buffer.alloc(LIMITS.importFileBytes + 1), "fileTooLarge"],
    ["a.xlsx", bomb, "unpackedTooLarge"],
    ["a.docx", bomb, "unpackedTooLarge"],
    ["a.csv", header + "a\n".repeat(LIMITS.importRows), "tooManyRows"],
    ["a.csv", header + "a,".repeat(300), "tooManyColumns"],
    ["a.csv", header + "a,1 b;2 c,d\n".repeat(LIMITS.importRecipes + 1), "tooManyRecipes"],
    ["a.json", "[".repeat(100_000), "nestedTooDeep"],
    ["a.csv", `${header}a,"1 egg,b\nc,2 eggs,d`, "brokenRow"],
    ["a.csv", `${header}a,${"1 egg;".repeat(LIMITS.ingredients + 1)},b`, "tooManyIngredients"],
    ["a.csv", `${header}a,1 egg,${"b".repeat(LIMITS.procedure + 1)}`, "textTooLong"],
  ];
  for (const [name, content, code] of cases) {
    const result = await read(name, content);
    assert.deepEqual([result.recipes, codesOf(result)], [[], [code]]);
  }
});

test("a long label name is shortened visibly", async () => {
  const result = await read(
    "a.csv",
    "Name,Label name,Ingredients\nA,Roasted red pepper and walnut dip,1 egg",
  );
  assert.equal(result.recipes[0].labelName, "Roasted red pepper and…");
  assert.deepEqual(codesOf(result), ["shortened"]);
});

// prettier-ignore
const PIECES = [
  "Name", "Name: Aioli", "Item", "Ingredients", "Ingredient", "Qty", "Unit", "Method", "Notes", "Allergens",
  "Allergens:", "Shelf life", "Yield", "Garnish:", "Heading", "Weight", "# Aioli", "## Ingredients", "### Sauce",
  "- 2 cups oil", "2 cups oil", "3 eggs", "1. Mix.", "1/0", "1,250", "2-3", "1e99", "egg", "none", "", "", "---",
  "| a | b |", "a\tb", "**", "\0", "\ud83d", "__proto__", "constructor", "<b>", "x".repeat(600),
];
const piece = fc.oneof({ arbitrary: fc.constantFrom(...PIECES), weight: 6 }, fc.string());
const rows = fc.array(fc.array(piece, { maxLength: 6 }), { maxLength: 14, size: "max" });
const value = fc.oneof(piece, fc.array(piece), fc.jsonValue({ maxDepth: 3 }));
const record = fc.dictionary(
  fc.constantFrom("name", "ingredients", "steps", "allergens", "yield", "markdown", "@type"),
  value,
  { minKeys: 3 },
);
const TEXTS = {
  "a.csv": rows.map((each) => Papa.unparse(each)),
  "table.csv": rows.map((each) =>
    Papa.unparse([["Name", "Qty", "Unit", "Ingredient", "Allergens", "Shelf life"], ...each]),
  ),
  "a.txt": rows.map((each) => each.flat().join("\n")),
  "a.json": fc.array(record).map((each) => JSON.stringify(each)),
};

function assertSound({ recipes, problems }) {
  assert.ok(recipes.length + problems.length > 0);
  for (const recipe of recipes) {
    const { file, row } = recipe.source;
    assert.deepEqual(checkExportedRecipe({ exported: recipe, row }, { file }), recipe);
    assert.doesNotMatch(JSON.stringify(recipe), /(?<!\\)\\u(?:0000|d[89a-f])/);
  }
}

for (const [name, texts] of Object.entries(TEXTS)) {
  test(`any ${name} gives recipes within the limits, or a reason`, async () => {
    const property = fc.asyncProperty(texts, async (text) => {
      const result = await read(name, `\ufeff${text}`);
      assertSound(result);
      // These files are well formed, so "damaged" would be a crash in a reader.
      assert.ok(!codesOf(result).includes("damagedFile"));
    });
    await fc.assert(property, { seed: 9, numRuns: 300 });
  });
}

test("a workbook or document with a corrupt byte is read or refused", async () => {
  const cells = [
    ["Name", "Ingredients"],
    ["Brine", "1 cup salt"],
  ];
  const files = {
    "a.xlsx": await workbookOf({ Sheet1: cells }),
    "a.docx": await documentOf([word.table(cells)]),
  };
  const property = fc.asyncProperty(
    fc.constantFrom(...Object.keys(files)),
    fc.nat(),
    async (name, position) => {
      const bytes = Buffer.from(files[name]);
      bytes[position % bytes.length] ^= 0x55;
      assertSound(await read(name, bytes));
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 100 });
});

test("a named range over the whole sheet is not expanded", async () => {
  const zip = await JSZip.loadAsync(
    await workbookOf({
      S: [
        ["Name", "Ingredients"],
        ["Brine", "salt"],
      ],
    }),
  );
  const names =
    '<definedNames><definedName name="All">S!$A$1:$XFD$1048576</definedName></definedNames>';
  const xml = await zip.file("xl/workbook.xml").async("string");
  zip.file("xl/workbook.xml", xml.split("</sheets>").join(`</sheets>${names}`));
  const { recipes } = await read("a.xlsx", await zip.generateAsync({ type: "nodebuffer" }));
  assert.equal(recipes[0].name, "Brine");
});
