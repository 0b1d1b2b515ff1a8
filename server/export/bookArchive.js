import { createReadStream } from "node:fs";
import { Readable } from "node:stream";
import JSZip from "jszip";
import { LIMITS } from "../../src/constants/limits.js";
import { contentOf, fileIdsOf } from "../../src/domain/recipes.js";
import { indexById } from "../../src/utils/collections.js";
import { tooLarge } from "../errors.js";
import { fileNameOf } from "../files/upload.js";

// Keeps each part far below the largest file that an import reads.
const RECIPES_PER_PART = 1000;

// Opened only when its turn comes, or a large book would run out of file handles.
async function* readLater(path) {
  yield* createReadStream(path);
}

// Plain ASCII reads the same in every encoding, so no guess at one can change a letter.
function asciiJson(value) {
  const escaped = (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, "0")}`;
  return JSON.stringify(value, null, 1).replace(/[^\n -~]/g, escaped);
}

/** The whole book as a ZIP stream: book.json, any further parts, and every photo, video and PDF. */
export async function bookArchive({ store, disk }, orgId, { recipes, locations }) {
  const { db } = store;
  const used = { orgId, id: { in: recipes.flatMap(fileIdsOf) } };
  if ((await db.files.sum("size", used)) > LIMITS.importArchiveBytes - LIMITS.importFileBytes) {
    throw tooLarge("An exported book", LIMITS.importArchiveBytes);
  }
  const files = indexById(await db.files.find(used));
  const pathOf = (fileId) => `files/${fileNameOf(files.get(fileId))}`;

  function exported(recipe) {
    const { locationId, media, pdfFileId, ...content } = contentOf(recipe);
    return {
      id: recipe.id,
      ...content,
      locationName: locations.get(locationId)?.name ?? null,
      media: media.map(({ kind, fileId }) => ({ kind, path: pathOf(fileId) })),
      pdf: pdfFileId && pathOf(pdfFileId),
    };
  }

  const zip = new JSZip();
  for (let part = 0; part === 0 || part * RECIPES_PER_PART < recipes.length; part += 1) {
    const slice = recipes.slice(part * RECIPES_PER_PART, (part + 1) * RECIPES_PER_PART);
    const book = { format: "ninthpan-book", version: 1, recipes: slice.map(exported) };
    const name = part === 0 ? "book.json" : `book-${part + 1}.json`;
    zip.file(name, Buffer.from(asciiJson(book)), { compression: "DEFLATE" });
  }
  for (const file of files.values()) {
    zip.file(pathOf(file.id), Readable.from(readLater(disk.pathOf(file)), { objectMode: false }));
  }
  return new Readable().wrap(zip.generateNodeStream({ streamFiles: true }));
}
