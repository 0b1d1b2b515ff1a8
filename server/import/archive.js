import { on } from "node:events";
import { promisify } from "node:util";
import yauzl from "yauzl";
import { LIMITS } from "../../src/constants/limits.js";

const MAX_ENTRIES = 65_535;

export const isArchiveName = (name) => /\.zip$/i.test(name);

/** Opens an exported book on the disk. yauzl fails an entry that unpacks to more than it declares. */
export async function openArchive(path) {
  const zip = await promisify(yauzl.open)(path, { lazyEntries: true, autoClose: false });
  const entries = new Map();
  let unpackedBytes = 0;
  const isOversized = () =>
    zip.entryCount > MAX_ENTRIES || unpackedBytes > zip.fileSize + LIMITS.importUnpackedBytes;

  const found = on(zip, "entry", { close: ["end"] });
  zip.readEntry();
  for await (const [entry] of found) {
    entries.set(entry.fileName, entry);
    unpackedBytes += entry.uncompressedSize;
    if (isOversized()) break;
    zip.readEntry();
  }
  return {
    entries,
    isOversized: isOversized(),
    open: (name) => promisify(zip.openReadStream.bind(zip))(entries.get(name)),
    close: () => zip.close(),
  };
}
