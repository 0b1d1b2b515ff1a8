import assert from "node:assert/strict";
import { test } from "node:test";
import { muteWarnings, serveRestaurants } from "../../../test/support/restaurant.js";

const openRestaurant = await serveRestaurants("memory");

async function openTabs(t) {
  const restaurant = await openRestaurant(t);
  const first = await restaurant.openTablet();
  const second = restaurant.newTablet(first);
  await second.launch();
  return { ...restaurant, first, second };
}

test("two tabs do not write over each other's timers and settings", async (t) => {
  const { first, second } = await openTabs(t);
  await first.timers.start({ name: "Stock", durationSec: 600 });
  await first.settings.set({ deviceName: "Grill" });
  await second.synced();
  await second.timers.start({ name: "Eggs", durationSec: 600 });
  await second.settings.set({ language: "es" });

  await first.launch();
  const { timers } = first.timers.store.getState();
  const { deviceName, language } = first.settings.get();
  assert.deepEqual(
    timers.map(({ name }) => name),
    ["Stock", "Eggs"],
  );
  assert.deepEqual([deviceName, language], ["Grill", "es"]);
});

test("a write queued in a tab that is then closed is sent by the other", async (t) => {
  const { first, second, prints } = await openTabs(t);
  first.line.cut();
  await first.print("Lemons");
  first.kill();
  await second.synced();
  assert.deepEqual([(await prints()).length, second.disk.keysLike(/outbox/)], [1, []]);
});

test("signing out offline in one tab signs the other out too", async (t) => {
  muteWarnings(t);
  const { first, second } = await openTabs(t);
  first.line.cut();
  await first.crew.signOut();
  await second.synced();
  assert.deepEqual([second.personId(), second.disk.keysLike(/copy/)], [null, []]);
});

test("signing in again in one tab hands the other the new session", async (t) => {
  const { first, second, cook } = await openTabs(t);
  await first.signIn(cook);
  await second.synced();
  assert.equal(second.crew.currentToken(), first.crew.currentToken());
  await first.launch();
  assert.equal(first.personId(), cook.id);
});
