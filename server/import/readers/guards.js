import { on } from "node:events";
import { promisify } from "node:util";
import yauzl from "yauzl";
import { LIMITS } from "../../../src/constants/limits.js";
import { Unreadable } from "./problems.js";

const MB = 1024 * 1024;
const MAX_COLUMNS = 256;
const MAX_JSON_DEPTH = 64;
// Each entry counts for at least this much, so a flood of empty ones is refused too.
const SMALLEST_ENTRY_BYTES = 8192;

export function checkFileSize(bytes) {
  if (bytes.length > LIMITS.importFileBytes) {
    throw new Unreadable("fileTooLarge", { limit: LIMITS.importFileBytes / MB });
  }
}

export function checkRowCount(count) {
  if (count > LIMITS.importRows) throw new Unreadable("tooManyRows", { limit: LIMITS.importRows });
}

export function checkColumnCount(count) {
  if (count > MAX_COLUMNS) throw new Unreadable("tooManyColumns", { limit: MAX_COLUMNS });
}

export function checkRecipeCount(count) {
  if (count > LIMITS.importRecipes)
    throw new Unreadable("tooManyRecipes", { limit: LIMITS.importRecipes });
}

/** Runs on the text, because parsing megabytes of "[" would itself take a gigabyte. */
export function checkJsonDepth(text) {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === "\\") index++;
    else if (character === '"') inString = !inString;
    else if (!inString && (character === "]" || character === "}")) depth--;
    else if (!inString && (character === "[" || character === "{") && ++depth > MAX_JSON_DEPTH) {
      throw new Unreadable("nestedTooDeep", { limit: MAX_JSON_DEPTH });
    }
  }
}

/** Inflates every entry and throws it away: the sizes that a ZIP declares can be lies. */
export async function checkUnpackedSize(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, {
    lazyEntries: true,
    validateEntrySizes: false,
  });
  const openEntry = promisify(zip.openReadStream.bind(zip));
  let total = 0;
  const count = (size) => {
    total += size;
    if (total > LIMITS.importUnpackedBytes) {
      throw new Unreadable("unpackedTooLarge", { limit: LIMITS.importUnpackedBytes / MB });
    }
  };
  count(zip.entryCount * SMALLEST_ENTRY_BYTES);
  const entries = on(zip, "entry", { close: ["end"] });
  zip.readEntry();
  for await (const [entry] of entries) {
    for await (const chunk of await openEntry(entry)) count(chunk.length);
    zip.readEntry();
  }
}
