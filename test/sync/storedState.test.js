import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { MINUTE } from "../../src/constants/time.js";
import { openBook } from "../../src/domain/book.js";
import { secondsLeft } from "../../src/domain/timers.js";
import { createTablet } from "../support/tablet.js";

// Tablets in kitchens hold this state. A new format gets a migration and a fixture beside this one.
const FIXTURE = JSON.parse(readFileSync(new URL("../fixtures/tablet-1.0.json", import.meta.url)));

async function launchOffline(t) {
  t.mock.method(Date, "now", () => FIXTURE.takenAt + 10 * MINUTE);
  const tablet = createTablet(undefined, { keychain: new Map(Object.entries(FIXTURE.secrets)) });
  tablet.disk.rows = new Map(Object.entries(FIXTURE.storage));
  t.after(tablet.kill);
  await tablet.launch();
  return tablet;
}

test("the copy that release 1.0 stored opens whole", async (t) => {
  const { lists, syncedAt } = (await launchOffline(t)).localCopy.store.getState();
  for (const [name, { items, cursor }] of Object.entries(lists)) {
    assert.ok(items.size > 0 && cursor !== null, name);
  }
  const book = openBook(lists.recipes.items, "en");
  const [roll] = book.search({ query: "shrimp" }).found;
  assert.deepEqual(book.allergensOf(roll).allergens, ["egg", "shellfish"]);
  assert.ok(syncedAt > 0);
});

test("each kind of write that release 1.0 queued still shows, and is sent", async (t) => {
  const { shown, line, outbox } = await launchOffline(t);
  const batches = shown("batches").map(({ itemText, status }) => `${itemText} ${status}`);
  assert.deepEqual(batches, ["Limes used", "Lemons open"]);
  assert.deepEqual([shown("prep")[0].status, shown("updates")], ["done", []]);

  Object.assign(line, { paths: [], meddle: async () => ({}) });
  await outbox.send();
  const routes = line.paths.map((path) => path.split("/").at(-1));
  assert.deepEqual(routes, ["ticks", "marks", "printlog", "acknowledgements"]);
});

test("the timers, settings, crew and PINs of release 1.0 are kept", async (t) => {
  const { timers, settings, crew } = await launchOffline(t);
  const left = timers.store
    .getState()
    .timers.map((timer) => `${timer.name} ${timer.state} ${secondsLeft(timer, Date.now())}`);
  assert.deepEqual(left, ["Stock running 3000", "Eggs paused 480"]);
  const { deviceName, printer, shared } = settings.get();
  assert.deepEqual([deviceName, printer.host, shared], ["Grill", "192.0.2.50", true]);

  const {
    people: [cook, manager],
    currentId,
  } = crew.store.getState();
  assert.deepEqual([cook.role, manager.role, currentId], ["cook", "manager", manager.id]);
  assert.equal(await crew.switchWithPin(cook.id, "1234"), true);
});
