import { invalid, Refusal } from "../errors.js";
import { storeFile } from "../files/upload.js";
import { openArchive } from "./archive.js";

/** Stores the photos, videos and PDFs of the chosen recipes, and gives their fields by index. */
export async function storeArchivedFiles(app, orgId, workspace, incoming, choices) {
  const archives = new Map();
  const fileIds = new Map();

  async function store(upload, kind, path) {
    const key = `${upload} ${kind} ${path}`;
    if (!archives.has(upload))
      archives.set(upload, await openArchive(workspace.uploadPath(upload)));
    if (!fileIds.has(key)) {
      const file = await storeFile(app, orgId, kind, await archives.get(upload).open(path));
      fileIds.set(key, file.id);
    }
    return fileIds.get(key);
  }

  const filesByIndex = new Map();
  try {
    for (const { index } of choices) {
      const { upload, pdf, media: archived } = incoming[index];
      const media = [];
      for (const { kind, path } of archived)
        media.push({ kind, fileId: await store(upload, kind, path) });
      filesByIndex.set(index, { media, pdfFileId: pdf && (await store(upload, "pdf", pdf)) });
    }
    return filesByIndex;
  } catch (error) {
    const isDamage = !(error instanceof Refusal) && /^(Z_|$)/.test(error.code ?? "");
    throw isDamage ? invalid("file", "Is a damaged archive", "damaged_file") : error;
  } finally {
    archives.forEach((archive) => archive.close());
  }
}
