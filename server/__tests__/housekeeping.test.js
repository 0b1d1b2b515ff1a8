import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { formOf } from "../../dev/apiClient.js";
import { DAY } from "../../src/constants/time.js";
import { pull, signIn } from "../../test/support/requests.js";
import { PDF, photo, recipeSheet } from "../../test/support/sampleFiles.js";
import { testOnStores } from "../../test/support/storeTests.js";
import { keepHouse } from "../housekeeping.js";

const test = testOnStores();

const keepHouseAfter = (app, days) => keepHouse(app, Date.now() + days * DAY);

test("a file goes 30 days after its last use, and a used one stays", async ({
  app,
  admin,
  alder,
  orgId,
  filesDir,
  addRecipe,
  editRecipe,
}) => {
  const upload = async (kind) =>
    (await admin.upload(kind, kind === "pdf" ? PDF : await photo())).id;
  const [shown, logo, pdf, replaced] = await Promise.all(
    ["photo", "logo", "pdf", "pdf", "photo"].map(upload),
  );
  const recipe = await addRecipe("Aioli", {
    media: [{ kind: "photo", fileId: shown }],
    pdfFileId: replaced,
  });
  await editRecipe(recipe, { pdfFileId: pdf, active: false });
  await admin.put(`/locations/${alder.id}`, { ...alder, logoUrl: `/files/${logo}` });
  const onDisk = async () => (await readdir(join(filesDir, orgId))).sort();

  await keepHouseAfter(app, 29);
  assert.equal((await onDisk()).length, 8);
  await keepHouseAfter(app, 31);
  assert.deepEqual(await onDisk(), [shown, `${shown}.thumb`, logo, `${logo}.thumb`, pdf].sort());
  const restored = await admin.post(`/recipes/${recipe.id}/restore`, {
    version: 2,
    restoreVersion: 1,
  });
  assert.deepEqual([restored.pdfFileId, restored.media.length], [null, 1]);
});

test("expired sessions, codes, counts and cursors are cleared", async ({
  app,
  admin,
  alder,
  orgId,
  addPerson,
}) => {
  const { db } = app.store;
  const cook = await addPerson("Cy");
  const { cursor } = await pull(admin, "/recipes", alder);
  await admin.post(`/users/${cook.id}/code`);
  const left = async () =>
    [
      await db.sessions.first({ orgId }),
      (await db.users.get(cook.id)).codeHash,
      await db.tallies.first({}),
    ].map(Boolean);

  await keepHouse(app);
  assert.deepEqual(await left(), [true, true, true]);
  await keepHouseAfter(app, 91);
  assert.deepEqual(await left(), [false, false, false]);
  assert.equal((await pull(await signIn(app, admin), "/recipes", alder, cursor)).reset, true);
});

test("an abandoned import goes after a day", async ({ app, admin }) => {
  const { id } = await admin.post("/imports", formOf({ "stocks.csv": recipeSheet(1) }));
  await keepHouse(app);
  assert.ok(existsSync(app.disk.scratchPath(id)));
  await keepHouseAfter(app, 2);
  assert.ok(!existsSync(app.disk.scratchPath(id)));
  await assert.rejects(admin.post(`/imports/${id}/commit`, { choices: [] }), { status: 404 });
});

test("work that finishes during a round does not stop it", async ({ app, filesDir }) => {
  const folders = await Promise.all(Array.from({ length: 40 }, () => app.disk.makeScratch()));
  const round = app.disk.clearScratch(Date.now() + DAY);
  await Promise.all([round, ...folders.slice(20).map(app.disk.discard)]);
  assert.deepEqual(await readdir(join(filesDir, "scratch")), []);
});
