import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { createHttp } from "../../../platform/http.js";
import { serverError } from "../../../test/support/line.js";
import { listenOnLoopback } from "../../../test/support/loopback.js";
import { muteWarnings, serveRestaurants } from "../../../test/support/restaurant.js";
import { clockOffsetFrom } from "../clock.js";

const openRestaurant = await serveRestaurants("memory");
const recipeNames = (tablet) =>
  tablet
    .shown("recipes")
    .map(({ name }) => name)
    .sort();

async function openWithAioli(t) {
  const restaurant = await openRestaurant(t);
  const aioli = await restaurant.addRecipe("Aioli");
  return { ...restaurant, aioli, tablet: await restaurant.openTablet() };
}

test("an idle poll is one request, and changes nothing that a screen draws", async (t) => {
  const { tablet } = await openWithAioli(t);
  const { items } = tablet.localCopy.store.getState().lists.recipes;
  tablet.line.paths.length = 0;
  await tablet.synced();
  assert.deepEqual(tablet.line.paths, ["/sync"]);
  assert.equal(tablet.localCopy.store.getState().lists.recipes.items, items);
});

test("a push, waking, a network change and the minute each bring a change in", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const { tablet, aioli, editRecipe } = await openWithAioli(t);
  const prompts = {
    egg: () => tablet.events.emit("notice", ["recipes"]),
    soy: () => tablet.events.emit("wake"),
    fish: () => tablet.events.emit("network"),
    milk: () => t.mock.timers.tick(60_000),
  };
  for (const [allergen, prompt] of Object.entries(prompts)) {
    await editRecipe(aioli, { allergens: [allergen] });
    prompt();
    await tablet.synced([]);
    assert.deepEqual(tablet.find("recipes", aioli).allergens, [allergen]);
  }
});

test("when every request times out, the cached book shows, marked offline", async (t) => {
  const { tablet } = await openWithAioli(t);
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const silent = await listenOnLoopback(t, () => t.mock.timers.tick(15_000));
  tablet.line.meddle = createHttp(silent.url).request;
  await tablet.launch();
  assert.deepEqual([recipeNames(tablet), tablet.isOffline()], [["Aioli"], true]);
  assert.ok(tablet.localCopy.store.getState().syncedAt > 0);
});

test("a caller waits for its own round, not for those asked for later", async (t) => {
  const { tablet } = await openWithAioli(t);
  const firstHeld = tablet.line.holdReply("/sync");
  const first = tablet.sync.run().then(() => "first");
  const releaseFirst = await firstHeld;
  const secondHeld = tablet.line.holdReply("/sync");
  tablet.sync.run();
  releaseFirst();
  await secondHeld;
  assert.equal(await Promise.race([first, setImmediate("still waiting")]), "first");
});

test("a failing check of the accounts does not keep a changed allergen out", async (t) => {
  const { tablet, aioli, editRecipe } = await openWithAioli(t);
  await editRecipe(aioli, { allergens: ["egg"] });
  tablet.line.meddle = ({ path }) => (path === "/auth/me" ? serverError() : null);
  await tablet.launch();
  assert.deepEqual(tablet.find("recipes", aioli).allergens, ["egg"]);
});

test("a reply for the location just left reaches neither the screen nor the disk", async (t) => {
  const { tablet, addRecipe, locations } = await openWithAioli(t);
  await addRecipe("Brine", { locationId: locations[0].id });
  const held = tablet.line.holdReply("/recipes");
  tablet.sync.run();
  const release = await held;
  const moved = tablet.moveTo(locations[1]);
  release();
  await moved;
  assert.deepEqual(recipeNames(tablet), ["Aioli"]);
  tablet.line.cut();
  await tablet.launch();
  assert.deepEqual(recipeNames(tablet), ["Aioli"]);
});

test("the last sign-out, in mid pull, keeps only the outbox, timers and settings", async (t) => {
  muteWarnings(t);
  const { tablet, cook, addRecipe } = await openWithAioli(t);
  await tablet.crew.setPin("1234");
  await tablet.files.imageUri("photo", "thumb", { mayFetch: true });
  await tablet.drafts.keep(cook.id, "new", { name: "Secret sauce" });
  await tablet.timers.start({ name: "Stock", durationSec: 3600 });
  await addRecipe("Brine");
  const held = tablet.line.holdReply("/recipes");
  tablet.sync.run();
  const release = await held;
  await tablet.print("Lemons");
  await tablet.crew.signOut();
  release();
  await tablet.synced();

  const kept = [...tablet.disk.rows.keys()].map((key) => key.split("/")[1]);
  assert.deepEqual(kept.sort(), ["crew", "outbox", "settings", "timers"]);
  assert.deepEqual([recipeNames(tablet), tablet.downloads.size, tablet.keychain.size], [[], 0, 0]);
});

test("losing a location drops its copy and keeps its writes for somebody else", async (t) => {
  const { tablet, admin, cook, locations, assertEqualsFreshPull } = await openWithAioli(t);
  const [lost, kept] = locations.map(({ id }) => id);
  await admin.put(`/users/${cook.id}`, { ...cook, locationIds: [kept] });
  await tablet.print("Lemons");
  await tablet.synced();
  await tablet.synced([]);
  assert.deepEqual([tablet.locationId(), tablet.disk.keysLike(new RegExp(lost))], [kept, []]);
  assert.deepEqual(
    tablet.entries().map(({ refusal }) => refusal),
    [undefined],
  );
  await assertEqualsFreshPull(tablet);
});

test("the clock's offset moves only when a reply contradicts it", (t) => {
  t.mock.method(Date, "now", () => 100_000);
  assert.equal(clockOffsetFrom(151_000, 10_000, 60_000), 60_000);
  assert.equal(clockOffsetFrom(91_000, 10_000, 60_000), 0);
  assert.equal(clockOffsetFrom(159_900, 200, 0), 60_000);
});
