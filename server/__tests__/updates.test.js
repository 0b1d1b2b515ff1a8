import assert from "node:assert/strict";
import { DAY } from "../../src/constants/time.js";
import { idsOf, pull, sendNotice, signIn, waitingUpdates } from "../../test/support/requests.js";
import { holdClock, testOnStores } from "../../test/support/storeTests.js";

const test = testOnStores();

function acknowledge(client, location, updates, fields) {
  const tap = { locationId: location.id, deviceId: "grill", updateIds: idsOf(updates) };
  return client.post("/acknowledgements", { ...tap, ...fields });
}

test("a tap covers the updates displayed, on that device alone", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const recipe = await addRecipe("Aioli", { notify: true });
  const displayed = await waitingUpdates(admin, alder);
  await editRecipe(recipe, { allergens: ["egg"] });
  await acknowledge(admin, alder, displayed);
  const versionsOn = async (device) =>
    (await waitingUpdates(admin, alder, device)).map(({ version }) => version);
  assert.deepEqual(await versionsOn("grill"), [2]);
  assert.deepEqual(await versionsOn("pantry"), [1, 2]);
});

test("a new device gets the 14 days before it first signed in, for good", async ({
  app,
  admin,
  alder,
  addRecipe,
}, t) => {
  const wait = holdClock(t);
  await addRecipe("Fifteen Days Before", { notify: true });
  wait(2 * DAY);
  await addRecipe("Thirteen Days Before", { notify: true });
  wait(13 * DAY);
  await signIn(app, admin, "grill");
  wait(30 * DAY);
  const waiting = await waitingUpdates(await signIn(app, admin, "grill"), alder);
  assert.deepEqual(
    waiting.map(({ recipeName }) => recipeName),
    ["Thirteen Days Before"],
  );
});

test("a manager sees who tapped and which tablets have not, at their own locations", async ({
  app,
  admin,
  alder,
  birch,
  addPerson,
  addRecipe,
}) => {
  const [cook, manager] = [await addPerson("Cy"), await addPerson("Mo", "manager")];
  for (const [id, location] of Object.entries({ grill: alder, pantry: alder, bar: birch })) {
    const tablet = await signIn(app, admin, id);
    await tablet.put("/devices/this", { name: id.toUpperCase() });
    await pull(tablet, "/sync", location);
  }
  await addRecipe("Aioli", { notify: true });
  const updates = await waitingUpdates(cook, alder);
  await acknowledge(manager, alder, updates, { authorId: cook.id, at: 5000 });
  await acknowledge(manager, alder, updates);

  assert.deepEqual((await manager.get("/updates")).items[0].locations, [
    {
      locationId: alder.id,
      acknowledged: [
        { deviceId: "grill", deviceName: "GRILL", userId: cook.id, userName: "Cy", ackAt: 5000 },
      ],
      waiting: [{ deviceId: "pantry", deviceName: "PANTRY", people: ["Ada Admin"] }],
    },
  ]);
  assert.equal((await admin.get("/updates")).items[0].locations.length, 2);
});

test("a notice reaches the chosen locations once, and lapses after 30 days", async ({
  admin,
  alder,
  birch,
  addPerson,
}, t) => {
  const wait = holdClock(t);
  const manager = await addPerson("Mo", "manager");
  await assert.rejects(sendNotice(manager, [alder, birch]), { status: 403 });
  const notice = await sendNotice(manager, [alder]);
  await sendNotice(manager, [alder], { id: notice.id });
  assert.deepEqual((await pull(admin, "/notices", alder)).items, [notice]);
  assert.deepEqual((await pull(admin, "/notices", birch)).items, []);
  wait(31 * DAY);
  assert.deepEqual((await pull(admin, "/notices", alder)).items, []);
});
