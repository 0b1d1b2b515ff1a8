import assert from "node:assert/strict";
import { readdir, utimes } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { formOf } from "../../dev/apiClient.js";
import { idsOf, printOf, waitingUpdates } from "../support/requests.js";
import { recipeSheet, video } from "../support/sampleFiles.js";
import { until, untilBlocked } from "../support/waiting.js";
import { deploy } from "./deployment.js";
import { beginUpload, untilReceiving } from "./slowUpload.js";

/** Kills the server once a request has written all that comes before a table. */
function killBefore(table, { server, databaseUrl, whileLocked }, request) {
  return whileLocked(table, async () => {
    const failing = assert.rejects(request(), /fetch failed/);
    await untilBlocked(databaseUrl);
    await server.stop("SIGKILL");
    await failing;
  });
}

test("kills under a stream of prints lose none that was answered, and repeat none", async (t) => {
  const deployment = await deploy(t);
  const { admin, alder, start, count } = deployment;
  let { server } = deployment;
  const [answered, unanswered] = [[], []];

  async function printUntilCut(client) {
    for (;;) {
      const print = printOf(admin, alder);
      const reply = await client.send("POST", "/printlog", print).catch(() => null);
      if (!reply) return unanswered.push(print);
      assert.equal(reply.statusCode, 200);
      answered.push(print);
    }
  }
  for (const target of [20, 60, 100]) {
    const tablets = Array.from({ length: 6 }, () => printUntilCut(server.as(admin)));
    await until(() => answered.length >= target);
    await server.stop("SIGKILL");
    await Promise.all(tablets);
    server = await start();
  }

  const { items } = await server.as(admin).get("/printlog", { locationId: alder.id, limit: 1000 });
  assert.deepEqual(
    idsOf(answered).filter((id) => !idsOf(items).includes(id)),
    [],
  );
  for (const print of unanswered) await server.as(admin).post("/printlog", print);
  const total = answered.length + unanswered.length;
  assert.deepEqual([await count("prints"), await count("batches")], [total, total]);
});

test("a kill in mid-save never leaves new allergens without their update", async (t) => {
  const deployment = await deploy(t);
  const { admin, alder, addRecipe, start } = deployment;
  const recipe = await addRecipe("Aioli");
  const save = (client) => client.put(`/recipes/${recipe.id}`, { ...recipe, allergens: ["fish"] });
  await killBefore("recipe_updates", deployment, () => save(admin));

  const again = (await start()).as(admin);
  assert.deepEqual(await again.get(`/recipes/${recipe.id}`), recipe);
  assert.equal((await save(again)).version, 2);
  assert.equal((await waitingUpdates(again, alder)).length, 1);
});

test("a kill in mid-upload keeps earlier files, and its remains are cleared", async (t) => {
  const { server, admin, orgId, filesDir, start, count } = await deploy(t);
  const bytes = video(2_000_000);
  const { id } = await admin.upload("video", bytes);
  const failing = assert.rejects(beginUpload(admin, "video", bytes).reply);
  await untilReceiving(filesDir);
  await server.stop("SIGKILL");
  await failing;

  const scratch = join(filesDir, "scratch");
  const [remains] = await readdir(scratch);
  await utimes(join(scratch, remains), 0, 0);
  const again = (await start()).as(admin);
  assert.ok(bytes.equals((await again.send("GET", `/files/${id}`)).rawPayload));
  assert.deepEqual([await count("files"), await readdir(join(filesDir, orgId))], [1, [id]]);
  await until(async () => (await readdir(scratch)).length === 0);
});

test("a kill in mid-import saves no recipe, and the same import then finishes", async (t) => {
  const deployment = await deploy(t);
  const { admin, start, count } = deployment;
  const { id, recipes } = await admin.post("/imports", formOf({ "stocks.csv": recipeSheet(600) }));
  const choices = recipes.map(({ index }) => ({ index, action: "create" }));
  const commit = (client) => client.post(`/imports/${id}/commit`, { choices });
  await killBefore("imports", deployment, () => commit(admin));

  const again = (await start()).as(admin);
  assert.equal(await count("recipes"), 0);
  assert.equal((await commit(again)).created, 600);
  await commit(again);
  assert.deepEqual([await count("recipes"), await count("recipe_versions")], [600, 600]);
});
