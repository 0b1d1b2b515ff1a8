import { rename, writeFile } from "node:fs/promises";
import { threadId, workerData } from "node:worker_threads";
import { readUploads } from "./readUploads.js";

const { files, answers, readingPath } = workerData;
const partPath = `${readingPath}.${process.pid}.${threadId}`;
await writeFile(partPath, JSON.stringify(await readUploads(files, answers)));
await rename(partPath, readingPath);
