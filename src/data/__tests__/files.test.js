import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { noAnswer } from "../../../test/support/line.js";
import { createTablet } from "../../../test/support/tablet.js";
import { indexById } from "../../utils/collections.js";
import { createFiles } from "../files.js";

const FIRST = { id: "aioli", pdfVersion: 1, pdfFileId: "old" };
const REPLACED = { id: "aioli", pdfVersion: 2, pdfFileId: "new" };

function openFiles() {
  const { hardware, downloads } = createTablet();
  const api = { downloadSource: (url) => ({ url }) };
  return { files: createFiles({ api }, hardware), fileCache: hardware.fileCache, downloads };
}

test("a replaced PDF loads, and takes the old one's place", async () => {
  const { files, downloads } = openFiles();
  await files.pdfOf(FIRST);
  assert.deepEqual(await files.pdfOf(REPLACED), { base64: "/files/new", isOutdated: false });
  assert.deepEqual([...downloads.values()], ["/files/new"]);
});

test("offline, a PDF never opened is there, and is marked once it has been replaced", async () => {
  const { files, fileCache } = openFiles();
  const book = indexById([FIRST]);
  files.prefetchPdfs(() => book);
  await setImmediate();
  fileCache.download = noAnswer;
  assert.deepEqual(await files.pdfOf(FIRST), { base64: "/files/old", isOutdated: false });
  assert.deepEqual(await files.pdfOf(REPLACED), { base64: "/files/old", isOutdated: true });
});

test("a photo that arrives after the wipe is not kept", async () => {
  const { files, fileCache, downloads } = openFiles();
  const { download } = fileCache;
  fileCache.download = (...args) => files.wipe().then(() => download(...args));
  assert.equal(await files.imageUri("photo", "thumb", { mayFetch: true }), null);
  assert.equal(downloads.size, 0);
});
