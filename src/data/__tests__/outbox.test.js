import assert from "node:assert/strict";
import { test } from "node:test";
import { noAnswer, serverError } from "../../../test/support/line.js";
import { serveRestaurants } from "../../../test/support/restaurant.js";
import { HOUR, MINUTE } from "../../constants/time.js";

const openRestaurant = await serveRestaurants("memory");

async function openOffline(t) {
  const restaurant = await openRestaurant(t);
  const recipe = await restaurant.addRecipe("Aioli");
  const item = await restaurant.addPrepItem(recipe);
  const tablet = await restaurant.openTablet();
  tablet.line.cut();
  return { ...restaurant, recipe, item, tablet };
}

function reconnect(tablet) {
  tablet.line.mend();
  return tablet.synced();
}

test("an item ticked offline stays done through a restart and the reconnection", async (t) => {
  const { tablet, item, cook, assertEqualsFreshPull } = await openOffline(t);
  await tablet.actions.tick(item, true);
  await tablet.launch();

  const seen = new Set();
  for (const { store } of [tablet.outbox, tablet.localCopy]) {
    store.subscribe(() => seen.add(tablet.find("prep", item).status));
  }
  await reconnect(tablet);
  assert.deepEqual([...seen], ["done"]);
  assert.equal(tablet.find("prep", item).doneBy, cook.id);
  assert.deepEqual([tablet.entries(), tablet.disk.keysLike(/outbox/)], [[], []]);
  await assertEqualsFreshPull(tablet);
});

test("a print whose reply is lost is sent again and logged once", async (t) => {
  const { tablet, prints } = await openOffline(t);
  tablet.line.meddle = ({ method }, send) => (method === "POST" ? send().then(noAnswer) : null);
  await tablet.print("Lemons");
  await tablet.synced();
  assert.deepEqual([tablet.entries().length, tablet.shown("batches").length], [1, 1]);
  await reconnect(tablet);
  assert.deepEqual([tablet.entries(), (await prints()).length], [[], 1]);
});

test("a reprint made offline puts no second batch on the shelf", async (t) => {
  const { tablet, prints } = await openOffline(t);
  await tablet.print("Lemons");
  await tablet.print("Lemons", { reprintOf: tablet.shown("batches")[0].id });
  assert.equal(tablet.shown("batches").length, 1);
  await reconnect(tablet);
  assert.deepEqual([tablet.shown("batches").length, (await prints()).length], [1, 2]);
});

test("a refused write is set aside, also after a restart, and the rest go through", async (t) => {
  const { tablet, item, admin, prints } = await openOffline(t);
  await tablet.actions.tick(item, true);
  await tablet.print("Lemons");
  await admin.delete(`/prep-items/${item.id}`);
  await reconnect(tablet);
  await tablet.launch();
  assert.deepEqual(
    tablet.entries().map(({ refusal }) => refusal),
    ["item_removed"],
  );
  assert.deepEqual([(await prints()).length, tablet.isOffline()], [1, false]);
});

test("a write that the server fails on holds back only those that depend on it", async (t) => {
  const { tablet, item } = await openOffline(t);
  await tablet.print("Lemons");
  await tablet.actions.markBatch(tablet.shown("batches")[0], "used");
  await tablet.actions.tick(item, true);
  tablet.line.meddle = ({ path }) => (path === "/printlog" ? serverError() : null);
  await tablet.synced();
  assert.deepEqual(
    tablet.entries().map(({ kind }) => kind),
    ["print", "mark"],
  );
  await reconnect(tablet);
  assert.deepEqual([tablet.entries(), tablet.shown("batches")], [[], []]);
});

test("a list that cannot be pulled does not block the outbox", async (t) => {
  const { tablet, addRecipe, prints } = await openOffline(t);
  await addRecipe("Brine");
  for (const fail of [noAnswer, serverError]) {
    tablet.line.meddle = ({ path }) => (path === "/recipes" ? fail() : null);
    await tablet.print("Lemons");
    await tablet.synced();
    assert.deepEqual([tablet.entries(), tablet.isOffline()], [[], true]);
  }
  assert.equal((await prints()).length, 2);
});

test("a deactivated cook's write waits, and a colleague uploads it in their name", async (t) => {
  const { tablet, admin, cook, addPerson, prints } = await openOffline(t);
  await tablet.print("Lemons");
  await admin.put(`/users/${cook.id}`, { ...cook, active: false });
  await reconnect(tablet);
  assert.deepEqual([tablet.personId(), tablet.entries().length], [null, 1]);

  const colleague = await addPerson("Bo");
  await tablet.signIn(colleague);
  const [{ printedBy, uploadedBy }] = await prints();
  assert.deepEqual([printedBy, uploadedBy], [cook.id, colleague.id]);
});

test("an acknowledgement covers only the updates that were shown", async (t) => {
  const { tablet, recipe, editRecipe } = await openOffline(t);
  await editRecipe(recipe, { allergens: ["egg"] });
  await reconnect(tablet);
  tablet.line.cut();
  const unseen = await editRecipe(recipe, { allergens: ["egg", "soy"] });
  await tablet.actions.acknowledge(tablet.locationId(), tablet.shown("updates"));
  assert.deepEqual(tablet.shown("updates"), []);
  await reconnect(tablet);
  assert.deepEqual(
    tablet.shown("updates").map(({ version }) => version),
    [unseen.version],
  );
});

for (const wrongBy of [3 * HOUR, -3 * HOUR]) {
  test(`a tick made after the clock went wrong by ${wrongBy / HOUR} h gets its true time`, async (t) => {
    const { tablet, item } = await openOffline(t);
    const clock = { start: Date.now(), elapsed: MINUTE };
    t.mock.method(Date, "now", () => clock.start + clock.elapsed);
    t.mock.method(performance, "now", () => clock.elapsed);
    // What the tablet last measured no longer holds.
    tablet.settings.set({ clockOffset: wrongBy });
    await tablet.actions.tick(item, true);
    await tablet.synced();

    clock.elapsed += 10 * MINUTE;
    await reconnect(tablet);
    assert.deepEqual(tablet.entries(), []);
    assert.equal(tablet.find("prep", item).doneAt, clock.start + MINUTE);
  });
}
