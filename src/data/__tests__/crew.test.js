import assert from "node:assert/strict";
import { test } from "node:test";
import { muteWarnings, serveRestaurants } from "../../../test/support/restaurant.js";
import { MINUTE } from "../../constants/time.js";
import { timeUntilLock } from "../crew/selectors.js";

const openRestaurant = await serveRestaurants("memory");
const peopleOn = (tablet) => tablet.crew.store.getState().people.map(({ id }) => id);
const isLocked = ({ crew, settings }) =>
  timeUntilLock(crew.store.getState(), settings.get(), Date.now()) === 0;

/** A cook with the PIN 1234 has handed the tablet to a manager. */
async function openShared(t) {
  const restaurant = await openRestaurant(t);
  const manager = await restaurant.addPerson("Max Manager", "manager");
  const tablet = await restaurant.openTablet();
  await tablet.crew.setPin("1234");
  await tablet.signIn(manager);
  return { ...restaurant, manager, tablet };
}

test("a PIN switches people offline after a restart, and each keeps their own prints", async (t) => {
  const { tablet, cook, manager, prints } = await openShared(t);
  tablet.line.cut();
  await tablet.print("Limes");
  await tablet.launch();
  assert.equal(await tablet.crew.switchWithPin(cook.id, "1234"), true);
  assert.equal(await tablet.crew.switchWithPin(manager.id, "1234"), false);
  await tablet.print("Lemons");
  tablet.line.mend();
  await tablet.synced();
  const authors = (await prints()).map(({ itemText, printedBy }) => [itemText, printedBy]);
  assert.deepEqual(Object.fromEntries(authors), { Limes: manager.id, Lemons: cook.id });
});

test("five wrong PINs, with a restart after each, need the password again", async (t) => {
  const { tablet, cook } = await openShared(t);
  for (const guess of ["0000", "1111", "2222", "3333", "4444"]) {
    assert.equal(await tablet.crew.switchWithPin(cook.id, guess), false);
    await tablet.launch();
  }
  assert.equal(await tablet.crew.switchWithPin(cook.id, "1234"), false);
  await tablet.signIn(cook);
  assert.equal(await tablet.crew.switchWithPin(cook.id, "1234"), true);
});

test("a deactivated person leaves at the next sync, with their token and PIN", async (t) => {
  const { tablet, admin, cook, manager } = await openShared(t);
  await admin.put(`/users/${cook.id}`, { ...cook, active: false });
  await tablet.synced();
  assert.deepEqual([peopleOn(tablet), tablet.keychain.size], [[manager.id], 1]);
  assert.equal(await tablet.crew.switchWithPin(cook.id, "1234"), false);
});

test("a person dropped while their PIN is being checked does not become current", async (t) => {
  const { tablet, cook, manager } = await openShared(t);
  const { secrets } = tablet.hardware;
  const read = secrets.get;
  secrets.get = async (key) => {
    const secret = await read(key);
    if (key.startsWith("pin")) await tablet.crew.onSessionEnded(await read(`token.${cook.id}`));
    return secret;
  };
  assert.equal(await tablet.crew.switchWithPin(cook.id, "1234"), false);
  assert.equal(tablet.personId(), manager.id);
});

test("a tablet that an admin signs out loses everyone and its copy", async (t) => {
  const { tablet, admin } = await openShared(t);
  await admin.post(`/devices/${tablet.settings.get().deviceId}/sign-out`);
  await tablet.synced();
  assert.deepEqual([peopleOn(tablet), tablet.disk.keysLike(/copy/)], [[], []]);
  assert.equal(tablet.crew.store.getState().wasEjected, true);
});

test("the end of an old session, heard during a new sign-in, does not undo it", async (t) => {
  muteWarnings(t);
  const { tablet, manager } = await openShared(t);
  const oldToken = tablet.crew.currentToken();
  const { secrets } = tablet.hardware;
  const write = secrets.set;
  secrets.set = (key, text) => {
    tablet.crew.onSessionEnded(oldToken);
    return write(key, text);
  };
  await tablet.signIn(manager);
  await tablet.launch();
  assert.equal(tablet.personId(), manager.id);
  assert.notEqual(tablet.crew.currentToken(), oldToken);
});

test("one person's sign-out ends their session, and leaves the others their files", async (t) => {
  const { tablet, cook, manager, locations } = await openShared(t);
  await tablet.files.imageUri("photo", "thumb", { mayFetch: true });
  await tablet.crew.switchWithPin(cook.id, "1234");
  await tablet.moveTo(locations[1]);
  const token = tablet.crew.currentToken();
  await tablet.crew.signOut();
  await tablet.synced();

  await assert.rejects(tablet.api.account(token), { status: 401 });
  const copies = new Set(tablet.disk.keysLike(/copy/).map((key) => key.split("/")[2]));
  assert.deepEqual([[...copies], tablet.downloads.size], [manager.locationIds, 1]);
});

test("somebody of another organization cannot join the crew", async (t) => {
  muteWarnings(t);
  const { tablet, cook, manager } = await openShared(t);
  const stranger = (await openRestaurant(t)).cook;
  await assert.rejects(tablet.signIn(stranger), { code: "other_organization" });
  assert.deepEqual(peopleOn(tablet), [cook.id, manager.id]);
});

test("five idle minutes lock, and no tap, restart or change of the clock unlocks", async (t) => {
  const { tablet, cook } = await openShared(t);
  tablet.line.cut();
  let now = Date.now();
  t.mock.method(Date, "now", () => now);
  const tapAfter = (minutes) => {
    now += minutes * MINUTE;
    tablet.crew.noteActivity();
    return isLocked(tablet);
  };
  assert.deepEqual([4, 4, 5, 0].map(tapAfter), [false, false, true, true]);

  tablet.events.emit("sleep");
  assert.equal(tapAfter(-4), true);
  await tablet.synced();
  await tablet.launch();
  assert.equal(isLocked(tablet), true);
  await tablet.crew.switchWithPin(cook.id, "1234");
  assert.equal(isLocked(tablet), false);
});

test("a phone with one user never locks", () => {
  const crew = { people: [{ id: "owner" }], provenAt: 0 };
  assert.equal(timeUntilLock(crew, { shared: false }, Date.now()), Infinity);
});
