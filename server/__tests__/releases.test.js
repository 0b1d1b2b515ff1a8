import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { test } from "node:test";
import { DUMP_ADMIN } from "../../test/fixtures/database/admin.js";
import { createDatabase, runSql } from "../../test/support/database.js";
import { pull, signIn } from "../../test/support/requests.js";
import { TABLE_KEYS } from "../store/tables.js";
import { openAppOn } from "./openAppOn.js";

const FOLDER = new URL("../../test/fixtures/database/", import.meta.url);
const dumps = (await readdir(FOLDER)).filter((name) => name.endsWith(".sql"));
assert.ok(dumps.length > 0, "No release has left a dump");

async function assertEveryRowIsThere(db, dump) {
  for (const [, table] of dump.matchAll(/^CREATE TABLE public\.(?!migrations)(\w+)/gm)) {
    const name = Object.keys(TABLE_KEYS).find(
      (key) => key.toLowerCase() === table.replaceAll("_", ""),
    );
    const dumped = dump.split(`INSERT INTO public.${table} `).length - 1;
    assert.ok(dumped > 0, `The dump has no rows in ${table}`);
    assert.equal((await db[name].find({})).length, dumped, table);
  }
}

async function assertKitchenWorks(app) {
  const admin = await signIn(app, DUMP_ADMIN);
  const [alder] = (await admin.get("/locations")).items;
  const listed = async (path) => (await pull(admin, path, alder)).items;

  const [aioli, sandwich] = await listed("/recipes");
  assert.deepEqual([aioli.allergens, aioli.shelfLifeDays], [["egg"], 3]);
  assert.deepEqual([sandwich.linkedIds, sandwich.ingredients[0].qty], [[aioli.id], 0.005]);
  const [print] = await listed("/printlog");
  assert.deepEqual([print.chefName, print.allergens], ["Inés Muñoz", ["egg"]]);
  const day = await admin.get("/prep-days", { locationId: alder.id, date: print.prepDate });
  assert.equal(day.items[0].doneBy, print.chefId);
  const [update] = await listed("/updates");
  assert.equal(update.locations[0].acknowledged[0].userName, "Inés Muñoz");

  const url = `/recipes/${sandwich.id}`;
  await admin.put(url, { ...sandwich, media: [] });
  const restored = await admin.post(`${url}/restore`, { version: 2, restoreVersion: 1 });
  assert.equal(restored.media[0].fileId, sandwich.media[0].fileId);
}

for (const name of dumps) {
  test(`the database in ${name} opens whole`, async (t) => {
    const dump = await readFile(new URL(name, FOLDER), "utf8");
    const database = await createDatabase();
    t.after(database.drop);
    await runSql(database.url, dump);
    const { app, close } = await openAppOn({ databaseUrl: database.url, filesDir: tmpdir() });
    try {
      await assertEveryRowIsThere(app.store.db, dump);
      await assertKitchenWorks(app);
    } finally {
      await close();
    }
  });
}
