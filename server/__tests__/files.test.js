import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { apiClient, formOf } from "../../dev/apiClient.js";
import { LIMITS } from "../../src/constants/limits.js";
import { HOUR } from "../../src/constants/time.js";
import { PDF, photo, picture, pixelBomb, video } from "../../test/support/sampleFiles.js";
import { holdClock, testOnStores } from "../../test/support/storeTests.js";

const test = testOnStores();

const statusOf = async (client, url) => (await client.send("GET", url)).statusCode;

test("a photo with EXIF orientation 6 is upright at every size, without its place", async ({
  admin,
}) => {
  const leftHalf = { input: await picture(600, 600, "black").png().toBuffer(), left: 0, top: 0 };
  const sideways = await picture(1200, 600)
    .composite([leftHalf])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
  const { id } = await admin.upload("photo", sideways);

  for (const [size, edges] of Object.entries({ full: [600, 1200], thumb: [240, 480] })) {
    const served = sharp((await admin.send("GET", `/files/${id}?size=${size}`)).rawPayload);
    const { width, height, exif, xmp } = await served.metadata();
    assert.deepEqual([width, height, exif, xmp], [...edges, undefined, undefined]);
    const pixels = await served.raw().toBuffer();
    assert.ok(pixels[0] < 20 && pixels.at(-1) > 235, "The dark half is on top");
  }
});

test("a video is served by exact byte ranges", async ({ admin }) => {
  const bytes = video(5000);
  const { id } = await admin.upload("video", bytes);
  const ask = (range) =>
    admin.send("GET", `/files/${id}`, undefined, { range, "accept-encoding": "gzip" });
  for (const [range, first, last] of [
    ["0-1", 0, 1],
    ["1000-", 1000, 4999],
    ["-10", 4990, 4999],
  ]) {
    const { statusCode, headers, rawPayload } = await ask(`bytes=${range}`);
    assert.deepEqual(
      [statusCode, headers["content-range"], headers["content-type"]],
      [206, `bytes ${first}-${last}/5000`, "video/mp4"],
    );
    assert.deepEqual(rawPayload, bytes.subarray(first, last + 1));
  }
  const beyond = await ask("bytes=5000-");
  assert.deepEqual([beyond.statusCode, beyond.headers["content-range"]], [416, "bytes */5000"]);
});

test("a file's given name reaches no header", async ({ admin }) => {
  const { id } = await admin.post("/files?kind=pdf", formOf({ "../<script>.html": PDF }));
  const { headers } = await admin.send("GET", `/files/${id}`);
  assert.equal(headers["content-disposition"], `inline; filename="${id}.pdf"`);
  assert.equal(headers["content-type"], "application/pdf");
  assert.equal(headers["x-content-type-options"], "nosniff");
});

test("a wrong, damaged or oversized file is refused and leaves nothing", async ({
  app,
  admin,
  orgId,
  filesDir,
}) => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>';
  for (const [kind, bytes, code] of [
    ["logo", svg, "wrong_file_type"],
    ["pdf", "<html></html>", "wrong_file_type"],
    ["pdf", "", "wrong_file_type"],
    ["video", PDF, "wrong_file_type"],
    ["photo", (await photo()).subarray(0, 100), "damaged_file"],
    ["photo", await pixelBomb(30_000), "too_many_pixels"],
    ["pdf", Buffer.concat([PDF], LIMITS.pdfBytes + 1), "too_large"],
  ]) {
    await assert.rejects(admin.upload(kind, bytes), { code });
  }
  assert.deepEqual(await app.store.db.files.find({ orgId }), []);
  assert.deepEqual(await readdir(join(filesDir, "scratch")), []);
});

test("an upload of too many files names the limit", async ({ admin }) => {
  const uploading = admin.post("/files?kind=pdf", formOf({ "a.pdf": PDF, "b.pdf": PDF }));
  await assert.rejects(uploading, { code: "too_many_files", limit: 1 });
});

test("a group whose storage is full can add no file", async ({ app, admin }) => {
  const { id } = await admin.upload("pdf", PDF);
  await app.store.db.files.update({ id }, { size: LIMITS.organizationFileBytes });
  await assert.rejects(admin.upload("pdf", PDF), { code: "storage_full" });
});

test("a cook gets a file only while something that they can see uses it", async ({
  admin,
  alder,
  birch,
  addPerson,
  addRecipe,
  editRecipe,
}) => {
  const cook = await addPerson("Cy");
  const { id } = await admin.upload("pdf", PDF);
  assert.equal(await statusOf(cook, `/files/${id}`), 404);
  const recipe = await addRecipe("Aioli", { pdfFileId: id });
  assert.equal(await statusOf(cook, `/files/${id}`), 200);
  await editRecipe(recipe, { active: false });
  assert.equal(await statusOf(cook, `/files/${id}`), 404);

  const logoUrl = `/files/${(await admin.upload("logo", await photo())).id}`;
  await admin.put(`/locations/${birch.id}`, { ...birch, logoUrl });
  assert.equal(await statusOf(cook, logoUrl), 404);
  await admin.put(`/locations/${alder.id}`, { ...alder, logoUrl });
  assert.equal(await statusOf(cook, logoUrl), 200);
});

test("a signed link opens one file, for an hour, and nothing else", async ({ app, admin }, t) => {
  const wait = holdClock(t);
  const [file, other] = [await admin.upload("video", video()), await admin.upload("pdf", PDF)];
  const { path, expiresAt } = await admin.post(`/files/${file.id}/link`);
  const player = apiClient(app);
  assert.ok(!path.includes(admin.token));
  assert.equal(await statusOf(player, path), 200);
  assert.equal(await statusOf(player, path.replace(file.id, other.id)), 401);
  assert.equal(await statusOf(player, path.replace(expiresAt, expiresAt + 1)), 401);
  await assert.rejects(player.post(path.replace("?", "/link?")), { status: 401 });
  wait(HOUR + 1);
  assert.equal(await statusOf(player, path), 401);
});
