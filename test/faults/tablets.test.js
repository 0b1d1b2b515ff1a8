import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { DAY } from "../../src/constants/time.js";
import { runSql } from "../support/database.js";
import { noAnswer } from "../support/line.js";
import { serveRestaurants } from "../support/restaurant.js";

const run = promisify(execFile);
const openRestaurant = await serveRestaurants("postgres");

/** Gives the function that restores it. */
async function takeBackup(t, { databaseUrl }) {
  const folder = await mkdtemp(join(tmpdir(), "ninthpan-backup-"));
  t.after(() => rm(folder, { recursive: true }));
  const file = join(folder, "dump");
  await run("pg_dump", ["--format=custom", `--file=${file}`, databaseUrl]);
  return () =>
    run("pg_restore", ["--clean", "--single-transaction", `--dbname=${databaseUrl}`, file]);
}

async function counterOf({ databaseUrl, orgId }) {
  const query = "SELECT revision FROM organizations WHERE id = $1";
  return Number((await runSql(databaseUrl, query, [orgId]))[0].revision);
}

for (const catchesUp of [false, true]) {
  const counter = catchesUp ? "has caught up again" : "is behind them";
  test(`tablets converge on a restored backup whose counter ${counter}`, async (t) => {
    const restaurant = await openRestaurant(t);
    const { addRecipe, editRecipe, addPrepItem, openTablet } = restaurant;
    const aioli = await addRecipe("Aioli", { allergens: ["egg"] });
    const item = await addPrepItem(aioli);
    const [polled, pushedTo] = [await openTablet(), await openTablet()];
    await pushedTo.synced();
    const restore = await takeBackup(t, restaurant);

    await editRecipe(aioli, { allergens: [] });
    const lostItem = await addPrepItem(await addRecipe("Brine"));
    await polled.synced();
    // This one's last poll is still one that the backup knows.
    await pushedTo.synced(["recipes", "prep", "updates"]);
    for (const tablet of [polled, pushedTo]) {
      assert.deepEqual(tablet.find("recipes", aioli).allergens, []);
      tablet.line.cut();
    }
    await polled.print("Lemons");
    await polled.actions.tick(lostItem, true);
    await polled.actions.tick(item, true);

    const reached = await counterOf(restaurant);
    await restore();
    assert.ok((await counterOf(restaurant)) < reached);
    while (catchesUp && (await counterOf(restaurant)) < reached) await addPrepItem(aioli);

    for (const tablet of [polled, pushedTo]) {
      tablet.line.mend();
      await tablet.synced();
      await restaurant.assertEqualsFreshPull(tablet);
      assert.deepEqual(tablet.find("recipes", aioli).allergens, ["egg"]);
      assert.equal(tablet.find("prep", item).status, "done");
    }
    assert.equal((await restaurant.prints()).length, 1);
    const setAside = polled.entries().map(({ subject, refusal }) => [subject, refusal]);
    assert.deepEqual(setAside, [["Brine", "not_found"]]);
  });
}

test("a tablet back after a month stores each of its 1,000 writes once", async (t) => {
  const realNow = Date.now;
  let behind = 30 * DAY;
  t.after(() => (Date.now = realNow));
  Date.now = () => realNow() - behind;

  const restaurant = await openRestaurant(t);
  const { addRecipe, editRecipe, cook, databaseUrl } = restaurant;
  const aioli = await addRecipe("Aioli");
  const item = await restaurant.addPrepItem(aioli);
  const tablet = await restaurant.openTablet();
  tablet.line.cut();
  const labels = Array.from({ length: 500 }, (_, number) => `Pan ${number}`);
  for (const [number, label] of labels.entries()) {
    behind -= (30 * DAY) / labels.length;
    await tablet.print(label);
    await tablet.actions.tick(item, number % 2 === 1);
  }
  await editRecipe(aioli, { allergens: ["egg"] });
  await tablet.launch();
  assert.equal(tablet.entries().length, 1000);

  const allergensAtUpload = [];
  tablet.line.meddle = async ({ method }, send) => {
    if (method === "GET") return send();
    const count = allergensAtUpload.push(tablet.find("recipes", aioli).allergens);
    if (count === 10) await editRecipe(aioli, { allergens: ["soy"] });
    return count === 650 ? send().then(noAnswer) : send();
  };
  await tablet.synced();
  assert.ok(tablet.isOffline() && tablet.entries().length > 0);
  await tablet.launch();

  // The book came first, and stayed current during the upload.
  assert.deepEqual([allergensAtUpload[0], allergensAtUpload[300]], [["egg"], ["soy"]]);
  assert.deepEqual([tablet.entries(), tablet.disk.keysLike(/outbox/)], [[], []]);
  const prints = await restaurant.prints();
  assert.deepEqual(prints.map(({ itemText }) => itemText).sort(), labels.sort());
  assert.ok(prints.every(({ printedBy }) => printedBy === cook.id));
  const ticks = await runSql(databaseUrl, "SELECT FROM prep_ticks WHERE prep_item_id = $1", [
    item.id,
  ]);
  const day = await cook.get("/prep-days", { locationId: item.locationId, date: item.date });
  assert.deepEqual([ticks.length, day.items[0].status], [500, "done"]);
  await restaurant.assertEqualsFreshPull(tablet);
});

test("the pull of a large book goes on from the page where the line dropped", async (t) => {
  const { addRecipe, openTablet, assertEqualsFreshPull } = await openRestaurant(t);
  const tablet = await openTablet();
  for (let number = 0; number < 520; number++) await addRecipe(`Dish ${number}`);

  let pages = 0;
  tablet.line.meddle = ({ path }) => (path === "/recipes" && ++pages === 2 ? noAnswer() : null);
  await tablet.synced();
  assert.deepEqual([tablet.isOffline(), tablet.shown("recipes")], [true, []]);
  await tablet.synced();
  assert.equal(pages, 3);
  await assertEqualsFreshPull(tablet);
});
