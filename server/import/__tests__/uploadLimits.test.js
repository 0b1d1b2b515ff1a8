import assert from "node:assert/strict";
import { test } from "node:test";
import JSZip from "jszip";
import { LIMITS } from "../../../src/constants/limits.js";
import { onBothStores } from "./importing.js";
import { codesOf } from "./readersFixtures.js";

const DECLARED_SIZE_OFFSET = 24;

async function zipOf(name, content, declaredSize) {
  const zip = await new JSZip()
    .file(name, content)
    .generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
  if (declaredSize)
    zip.writeUInt32LE(declaredSize, zip.lastIndexOf("PK\x01\x02") + DECLARED_SIZE_OFFSET);
  return zip;
}

const rowsOf = (length) =>
  ["Name,Ingredients", ...Array.from({ length }, (_, at) => `R${at},salt`)].join("\n");

onBothStores("Import limits", (newGroup) => {
  test("too large, too many or no files are refused whole", async () => {
    const group = await newGroup();
    const many = Array.from({ length: LIMITS.importFiles + 1 }, (_, at) => [`${at}.txt`, "a"]);
    const large = { "a.csv": Buffer.alloc(LIMITS.importFileBytes + 1) };
    await assert.rejects(group.preview(large), { status: 413, code: "too_large" });
    await assert.rejects(group.preview(Object.fromEntries(many)), { status: 413 });
    await assert.rejects(group.preview({}), { status: 400 });
  });

  test("a ZIP that is a bomb, damaged or no book is named, and the other files are read", async () => {
    const group = await newGroup();
    const spaces = " ".repeat(100_000);
    const preview = await group.preview({
      "bomb.zip": await zipOf("files/a.mp4", spaces, 2 * LIMITS.importUnpackedBytes),
      "large.zip": await zipOf("book.json", spaces, LIMITS.importFileBytes + 1),
      "understated.zip": await zipOf("book.json", spaces, 10),
      "damaged.zip": "PK",
      "photos.zip": await zipOf("a.jpg", "a"),
      "good.csv": rowsOf(1),
    });
    assert.deepEqual(codesOf(preview), [
      "unpackedTooLarge",
      "unpackedTooLarge",
      "damagedFile",
      "damagedFile",
      "unsupportedFile",
    ]);
    assert.equal(preview.recipes.length, 1);
  });

  test("the limit on recipes counts all the files together", async () => {
    const group = await newGroup();
    const preview = await group.preview({
      "a.csv": rowsOf(1),
      "b.csv": rowsOf(LIMITS.importRecipes),
    });
    assert.deepEqual([preview.recipes, codesOf(preview)], [[], ["tooManyRecipes"]]);
  });
});
