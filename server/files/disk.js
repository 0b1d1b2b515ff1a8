import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { tooLarge } from "../errors.js";

/** Writes a stream to a path under flat memory, and gives its size. */
export async function receive(stream, path, { what, maxBytes }) {
  let size = 0;
  async function* capped(chunks) {
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > maxBytes) throw tooLarge(what, maxBytes);
      yield chunk;
    }
  }
  await pipeline(stream, capped, createWriteStream(path));
  return size;
}

async function flush(path) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

function nullIfMissing(error) {
  if (error.code !== "ENOENT") throw error;
  return null;
}

/** FILES_DIR holds a folder for each organization, and `scratch` for work under way. */
export function createDisk(root) {
  const scratchRoot = join(root, "scratch");
  const nameOf = ({ orgId, id }, size) => `${orgId}/${id}${size === "thumb" ? ".thumb" : ""}`;
  const pathOf = (file, size) => join(root, nameOf(file, size));
  const scratchPath = (id) => join(scratchRoot, id);
  const discard = (path) => rm(path, { recursive: true, force: true });

  return {
    root,
    nameOf,
    pathOf,
    scratchPath,
    discard,

    async makeScratch(id = randomUUID()) {
      await mkdir(scratchPath(id), { recursive: true });
      return scratchPath(id);
    },

    /** A file appears whole or not at all, and is on the disk before anyone is told so. */
    async keep(source, file, size) {
      const target = pathOf(file, size);
      await mkdir(dirname(target), { recursive: true });
      await flush(source);
      await rename(source, target);
      await flush(dirname(target));
    },

    remove: (file) => Promise.all([discard(pathOf(file)), discard(pathOf(file, "thumb"))]),

    async clearScratch(olderThan) {
      await mkdir(scratchRoot, { recursive: true });
      for (const id of await readdir(scratchRoot)) {
        // An upload that finishes, or another process, may have removed it since the listing.
        const entry = await stat(scratchPath(id)).catch(nullIfMissing);
        if (entry && entry.mtimeMs < olderThan) await discard(scratchPath(id));
      }
    },
  };
}
