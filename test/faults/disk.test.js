import assert from "node:assert/strict";
import { readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { formOf } from "../../dev/apiClient.js";
import { logPrint } from "../support/requests.js";
import { PDF, photo, recipeSheet, video } from "../support/sampleFiles.js";
import { until } from "../support/waiting.js";
import { deploy } from "./deployment.js";
import { beginUpload, untilReceiving } from "./slowUpload.js";

const UNAVAILABLE = { status: 503, code: "unavailable" };

// A plain file in a folder's place fails for every user, where permissions would not stop root.
const obstruct = (path) => writeFile(path, "");

test("while FILES_DIR fails only files do, and they recover with it", async (t) => {
  const { admin, alder, filesDir, addRecipe, start } = await deploy(t);
  const { id } = await admin.upload("pdf", PDF);
  await rename(filesDir, `${filesDir}.away`);
  await obstruct(filesDir);

  await assert.rejects(admin.upload("video", video(3_000_000)), UNAVAILABLE);
  await assert.rejects(admin.post("/imports", formOf({ "a.csv": recipeSheet(1) })), UNAVAILABLE);
  await assert.rejects(admin.get(`/files/${id}`), UNAVAILABLE);
  await assert.rejects(start(), /FILES_DIR must be a folder/);
  await logPrint(admin, alder, { recipeId: (await addRecipe("Aioli", { pdfFileId: id })).id });

  await rm(filesDir);
  await rename(`${filesDir}.away`, filesDir);
  assert.deepEqual((await admin.send("GET", `/files/${id}`)).rawPayload, PDF);
  assert.equal((await admin.upload("photo", await photo())).kind, "photo");
});

test("a file that cannot be moved into place is not acknowledged", async (t) => {
  const { admin, orgId, filesDir } = await deploy(t);
  await obstruct(join(filesDir, orgId));
  await assert.rejects(admin.upload("photo", await photo()), UNAVAILABLE);
  assert.deepEqual(await readdir(join(filesDir, "scratch")), []);
});

test("an upload that is cancelled leaves nothing", async (t) => {
  const { server, admin, filesDir, count } = await deploy(t);
  const { body, reply } = beginUpload(admin, "video", video(500_000));
  await untilReceiving(filesDir);
  body.destroy(new Error("Cancelled"));
  await assert.rejects(reply);
  await until(async () => (await readdir(join(filesDir, "scratch"))).length === 0);
  assert.deepEqual([await count("files"), await server.health()], [0, 200]);
});
