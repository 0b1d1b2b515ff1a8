import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { Worker } from "node:worker_threads";
import pLimit from "p-limit";
import { MINUTE } from "../../src/constants/time.js";
import { Refusal } from "../errors.js";

const READING_DEADLINE = 2 * MINUTE;
const READING_HEAP_MB = 1024;
const reading = pLimit(2);

const tooComplex = () =>
  new Refusal(413, "import_too_complex", "These files are too much to read at once. Split them up");

/** A thread with its own heap and deadline, so that no file can stall or sink the server. */
async function readInThread(workerData) {
  const worker = new Worker(new URL("worker.js", import.meta.url), {
    workerData,
    resourceLimits: { maxOldGenerationSizeMb: READING_HEAP_MB },
  });
  const deadline = setTimeout(() => worker.terminate(), READING_DEADLINE);
  try {
    const [exitCode] = await once(worker, "exit");
    if (exitCode !== 0) throw tooComplex();
  } catch (error) {
    throw error.code === "ERR_WORKER_OUT_OF_MEMORY" ? tooComplex() : error;
  } finally {
    clearTimeout(deadline);
  }
}

/** An import's uploads and their reading wait in FILES_DIR, where any process can go on with them. */
export function workspaceOf(disk, importId) {
  const folder = disk.scratchPath(importId);
  const readingPath = join(folder, "reading.json");
  const uploadPath = (index) => join(folder, String(index));

  return {
    uploadPath,
    create: () => disk.makeScratch(importId),
    discard: () => disk.discard(folder),
    load: async () => JSON.parse(await readFile(readingPath, "utf8")),

    read(fileNames, answers) {
      const files = fileNames.map((name, index) => ({ name, path: uploadPath(index) }));
      return reading(() => readInThread({ files, answers, readingPath }));
    },
  };
}
