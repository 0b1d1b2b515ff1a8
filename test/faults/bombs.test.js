import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";
import { test } from "node:test";
import JSZip from "jszip";
import { formOf } from "../../dev/apiClient.js";
import { LIMITS } from "../../src/constants/limits.js";
import { outcomesOf } from "../support/requests.js";
import { picture, pixelBomb, video } from "../support/sampleFiles.js";
import { deploy } from "./deployment.js";
import { beginUpload } from "./slowUpload.js";

const MB = 2 ** 20;
const HEAP_CAP = { NODE_OPTIONS: "--max-old-space-size=192" };
// Pictures and buffers live outside the heap, so the whole process is measured too.
const PROCESS_CAP_MB = 640;
const skip = process.platform !== "linux" && "Peak memory is read from /proc";

async function assertUnharmed(t, { pid, health }) {
  const [, kilobytes] = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${pid}/status`, "utf8"));
  const peak = Math.round(kilobytes / 1024);
  t.diagnostic(`Peak memory: ${peak} MB`);
  assert.ok(peak < PROCESS_CAP_MB, `The server reached ${peak} MB`);
  assert.equal(await health(), 200);
}

const interlaced = (edge) =>
  picture(edge, edge).ensureAlpha().toColourspace("rgb16").png({ progressive: true });

const fourAtOnce = (request) => outcomesOf(Array.from({ length: 4 }, request));

test("pictures that unfold to gigabytes are refused", { skip }, async (t) => {
  const { server, admin } = await deploy(t, HEAP_CAP);
  const edge = Math.sqrt(LIMITS.photoPixels);
  // All but the first are within the limit on pixels, but cannot be read a strip at a time.
  for (const bomb of [
    await pixelBomb(50_000),
    await interlaced(edge).toBuffer(),
    await picture(edge, edge).jpeg({ progressive: true, chromaSubsampling: "4:4:4" }).toBuffer(),
  ]) {
    const outcomes = await fourAtOnce(() => admin.upload("photo", bomb));
    await assertUnharmed(t, server);
    assert.deepEqual(outcomes, Array(4).fill("too_many_pixels"));
  }
});

test("the largest pictures allowed fit in memory", { skip }, async (t) => {
  const { server, admin } = await deploy(t, HEAP_CAP);
  const edge = Math.sqrt(LIMITS.photoPixels);
  const sideways = () => picture(edge, edge).withMetadata({ orientation: 6 });
  for (const image of [sideways().jpeg(), sideways().png(), sideways().webp(), interlaced(5000)]) {
    const bytes = await image.toBuffer();
    assert.deepEqual(await fourAtOnce(() => admin.upload("photo", bytes)), Array(4).fill("ok"));
    await assertUnharmed(t, server);
  }
});

test("a ZIP bomb is refused under any name", { skip }, async (t) => {
  const { server, admin } = await deploy(t, HEAP_CAP);
  const bomb = await new JSZip()
    .file("xl/sharedStrings.xml", Buffer.alloc(520 * MB, " "))
    .generateAsync({
      type: "nodebuffer",
      compression: "DEFLATE",
      compressionOptions: { level: 1 },
    });
  const modest = Buffer.from(bomb);
  modest.writeUInt32LE(1000, modest.lastIndexOf("PK\x01\x02") + 24);

  for (const bytes of [bomb, modest]) {
    const files = { "a.xlsx": bytes, "a.docx": bytes, "a.zip": bytes };
    const { recipes, problems } = await admin.post("/imports", formOf(files));
    assert.deepEqual([recipes.length, problems.length], [0, 3]);
  }
  await assertUnharmed(t, server);
});

test("an endless upload and dense JSON are refused", { skip }, async (t) => {
  const { server, admin } = await deploy(t, HEAP_CAP);
  const { body, reply } = beginUpload(admin, "video", video());
  const zeros = new Readable({ read: () => setImmediate(() => zeros.push(Buffer.alloc(MB))) });
  zeros.pipe(body);
  const refusal = await reply.finally(() => zeros.destroy());
  assert.equal(refusal.json().code, "too_large");

  const dense = { ingredients: Array(60).fill(Array(10_000).fill({})) };
  const outcomes = await fourAtOnce(() => admin.put(`/recipes/${admin.id}`, dense));
  assert.deepEqual(outcomes, Array(4).fill("invalid"));
  await assertUnharmed(t, server);
});
