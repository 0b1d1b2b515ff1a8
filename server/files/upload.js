import { randomUUID } from "node:crypto";
import { stat } from "node:fs/promises";
import { join } from "node:path";
import { fileTypeFromFile } from "file-type";
import { LIMITS } from "../../src/constants/limits.js";
import { Refusal } from "../errors.js";
import { receive } from "./disk.js";
import { redrawImage } from "./images.js";
import { UNUSED_FILE_LIFETIME } from "./records.js";

const PICTURE = {
  what: "A picture",
  maxBytes: LIMITS.photoBytes,
  types: ["image/jpeg", "image/png", "image/webp"],
  accepted: "JPEG, PNG, WebP",
};

export const FILE_KINDS = {
  photo: PICTURE,
  logo: PICTURE,
  video: {
    what: "A video",
    maxBytes: LIMITS.videoBytes,
    types: ["video/mp4", "video/quicktime"],
    accepted: "MP4, MOV",
  },
  pdf: { what: "A PDF", maxBytes: LIMITS.pdfBytes, types: ["application/pdf"], accepted: "PDF" },
};

const EXTENSIONS = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "video/mp4": "mp4",
  "video/quicktime": "mov",
  "application/pdf": "pdf",
};

/** Made from the id alone, so that nothing a user typed reaches a header or an archive. */
export const fileNameOf = (file) => `${file.id}.${EXTENSIONS[file.mimeType]}`;

async function prepare(stream, kind, folder) {
  const rules = FILE_KINDS[kind];
  const source = join(folder, "source");
  await receive(stream, source, rules);
  const mimeType = (await fileTypeFromFile(source))?.mime;
  if (!rules.types.includes(mimeType)) {
    const message = `${rules.what} must be one of: ${rules.accepted}`;
    const details = { accepted: rules.accepted, fields: { file: message } };
    throw new Refusal(415, "wrong_file_type", message, details);
  }
  return rules === PICTURE
    ? redrawImage(source, kind, folder)
    : { paths: { full: source }, mimeType };
}

/** Takes in a stream as a file of an organization, judging it by its content alone. */
export async function storeFile({ store, disk }, orgId, kind, stream) {
  const { db } = store;
  if ((await db.files.sum("size", { orgId })) >= LIMITS.organizationFileBytes) {
    throw new Refusal(413, "storage_full", "This organization's file storage is full");
  }
  const folder = await disk.makeScratch();
  try {
    const { paths, mimeType } = await prepare(stream, kind, folder);
    const { size } = await stat(paths.full);
    const file = { id: randomUUID(), kind, mimeType, size };
    const now = Date.now();
    // The row goes first: housekeeping finds a row without bytes, but not bytes without a row.
    await db.files.insert([
      { ...file, orgId, createdAt: now, reviewAt: now + UNUSED_FILE_LIFETIME },
    ]);
    for (const [name, path] of Object.entries(paths))
      await disk.keep(path, { ...file, orgId }, name);
    return file;
  } finally {
    await disk.discard(folder);
  }
}
