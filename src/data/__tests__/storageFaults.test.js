import assert from "node:assert/strict";
import { test } from "node:test";
import { muteWarnings, serveRestaurants } from "../../../test/support/restaurant.js";

const openRestaurant = await serveRestaurants("memory");
const timerNames = (tablet) => tablet.timers.store.getState().timers.map(({ name }) => name);
const subjects = (tablet) => tablet.entries().map(({ subject }) => subject);

async function openOffline(t) {
  muteWarnings(t);
  const restaurant = await openRestaurant(t);
  await restaurant.addRecipe("Aioli", { procedureEn: "Whisk. ".repeat(1000) });
  const tablet = await restaurant.openTablet();
  tablet.line.cut();
  return { ...restaurant, tablet, disk: tablet.disk };
}

test("a damaged copy rebuilds itself, and costs neither the outbox nor the timers", async (t) => {
  const { tablet, disk, assertEqualsFreshPull } = await openOffline(t);
  await tablet.timers.start({ name: "Stock", durationSec: 3600 });

  for (const place of [/recipes\/index/, /recipes\/\d/]) {
    for (const rubbish of ['{"cur', "7", '{"parts":{"9":1},"cursor":"x","items":[null]}']) {
      await tablet.print("Lemons");
      disk.keysLike(place).forEach((key) => disk.rows.set(key, rubbish));
      await tablet.launch();
      assert.deepEqual([subjects(tablet), timerNames(tablet)], [["Lemons"], ["Stock"]]);

      tablet.line.mend();
      await tablet.synced();
      tablet.line.cut();
      await tablet.launch();
      await assertEqualsFreshPull(tablet);
    }
  }
});

test("on a full disk the copy makes room for a print and a timer", async (t) => {
  const { tablet, disk, assertEqualsFreshPull } = await openOffline(t);
  disk.capacity = disk.usedBytes();
  await tablet.print("Lemons");
  await tablet.timers.start({ name: "Stock", durationSec: 3600 });
  assert.equal(tablet.shown("recipes").length, 1);

  await tablet.launch();
  assert.deepEqual([subjects(tablet), timerNames(tablet)], [["Lemons"], ["Stock"]]);
  tablet.line.mend();
  await tablet.synced();
  await assertEqualsFreshPull(tablet);
});

test("one failed write does not cost the offline book", async (t) => {
  const { tablet, disk } = await openOffline(t);
  disk.beforeWrite = () => {
    disk.beforeWrite = null;
    throw new Error("database is locked");
  };
  await tablet.print("Lemons");
  await tablet.launch();
  assert.deepEqual([subjects(tablet), tablet.shown("recipes").length], [["Lemons"], 1]);
});

test("a write that cannot be stored is flagged, and stored once there is room", async (t) => {
  const { tablet, disk } = await openOffline(t);
  disk.capacity = 0;
  await tablet.print("Lemons");
  assert.equal(tablet.records.store.getState().hasUnsaved, true);

  disk.capacity = Infinity;
  await tablet.synced();
  assert.equal(tablet.records.store.getState().hasUnsaved, false);
  await tablet.launch();
  assert.deepEqual(subjects(tablet), ["Lemons"]);
});

test("a write that can never be stored still reaches the server", async (t) => {
  const { tablet, disk, prints } = await openOffline(t);
  disk.capacity = 0;
  await tablet.print("Lemons");
  tablet.line.mend();
  await tablet.synced();
  assert.deepEqual([(await prints()).length, tablet.entries()], [1, []]);
});

test("damaged outbox entries hold nothing up", async (t) => {
  const { tablet, disk, prints } = await openOffline(t);
  const damaged = ['{"id', "7", '{"id":"a","kind":"toast"}', '{"id":"b","kind":"mark"}'];
  damaged.forEach((text, at) => disk.rows.set(`v1/outbox/${at}`, text));
  await tablet.print("Lemons");
  await tablet.launch();
  assert.equal(tablet.shown("batches").length, 1);
  tablet.line.mend();
  await tablet.synced();
  assert.deepEqual([(await prints()).length, tablet.entries()], [1, []]);
});

test("a launch that cannot read its settings fails without writing over them", async (t) => {
  const { tablet, disk } = await openOffline(t);
  const settings = tablet.settings.get();
  disk.beforeRead = (key) => assert.notEqual(key, "v1/settings");
  await assert.rejects(tablet.launch(), /stored settings/);
  disk.beforeRead = null;
  await tablet.launch();
  assert.deepEqual(tablet.settings.get(), settings);
});

test("stored timers of the wrong shape do not stop the app from starting", async (t) => {
  const { tablet, disk } = await openOffline(t);
  disk.rows.set("v1/timers", '{"state":{"timers":null}}');
  await tablet.launch();
  assert.deepEqual([timerNames(tablet), tablet.shown("recipes").length], [[], 1]);
});
