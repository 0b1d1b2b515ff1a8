import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { Readable } from "node:stream";
import { LIMITS } from "../../src/constants/limits.js";
import { createGroup } from "../../test/support/group.js";
import { changePerson, namesOf, pull, signIn } from "../../test/support/requests.js";
import { holdClock, testOnStores } from "../../test/support/storeTests.js";
import { addLocation } from "../accounts/locations.js";

const test = testOnStores();

const newLocation = (admin, fields) =>
  admin.put(`/locations/${randomUUID()}`, { name: "Cedar", color: "#112233", ...fields });

test("the last admin who can sign in cannot be removed", async ({ admin, alder, addPerson }) => {
  const demoted = { role: "cook", locationIds: [alder.id] };
  const id = randomUUID();
  await changePerson(admin, { ...admin, id, email: `${id}@example.test` });
  await assert.rejects(changePerson(admin, admin, { active: false }), { code: "last_admin" });
  await assert.rejects(changePerson(admin, admin, demoted), { code: "last_admin" });

  await addPerson("Second", "admin");
  await changePerson(admin, admin, demoted);
  await assert.rejects(admin.get("/users"), { status: 403 });
});

test("an email belongs to one account, and a cook to some location", async ({
  app,
  admin,
  addPerson,
}) => {
  const cook = await addPerson("Cy");
  const email = (await createGroup(app)).admin.email.toUpperCase();
  await assert.rejects(changePerson(admin, cook, { email }), { code: "email_taken" });
  await assert.rejects(changePerson(admin, cook, { locationIds: [] }), /locationIds/);
});

test("someone who is taken back signs in afresh", async ({ app, admin, addPerson }) => {
  const cook = await addPerson("Cy");
  await changePerson(admin, cook, { active: false });
  await changePerson(admin, cook, { active: true });
  await assert.rejects(cook.get("/auth/me"), { status: 401 });
  assert.equal((await (await signIn(app, cook)).get("/auth/me")).user.active, true);
});

test("a request held open does not outlast its author's rights", async ({ admin, addPerson }) => {
  for (const [loss, status] of [
    [{ active: false }, 401],
    [{ role: "cook" }, 403],
  ]) {
    const leaver = await addPerson("Leaver", "admin");
    const body = new Readable({ read: () => body.emit("wanted") });
    const admitted = once(body, "wanted");
    const headers = { "content-type": "application/json", "transfer-encoding": "chunked" };
    const saving = Promise.resolve(leaver.send("PUT", `/users/${leaver.id}`, body, headers));
    await admitted;
    await changePerson(admin, leaver, loss);
    body.push(JSON.stringify(leaver));
    body.push(null);
    assert.equal((await saving).statusCode, status);
  }
});

test("a new location is every admin's at once, and nobody else's", async ({ admin, addPerson }) => {
  const cook = await addPerson("Cy");
  const logoUrl = "https://example.test/logo.png";
  assert.equal((await newLocation(admin, { logoUrl })).logoUrl, logoUrl);
  assert.deepEqual(namesOf((await admin.get("/locations")).items), ["Alder", "Birch", "Cedar"]);
  assert.deepEqual(namesOf((await cook.get("/locations")).items), ["Alder"]);
});

test("a location needs its own name, a colour and a safe logo address", async ({ admin }) => {
  await assert.rejects(newLocation(admin, { name: "álder" }), { code: "name_taken" });
  await assert.rejects(newLocation(admin, { color: "red" }), /color/);
  await assert.rejects(newLocation(admin, { logoUrl: "javascript:alert(1)" }), /logoUrl/);
});

test("one write, such as an import, can add locations up to the limit", async ({ app, admin }) => {
  await app.write(admin, async (change) => {
    for (let count = 2; count < LIMITS.locations; count += 1)
      await addLocation(change, `No. ${count}`);
  });
  await assert.rejects(newLocation(admin), /at most 500 locations/);
});

test("an admin sees each tablet's location, people and last sync", async ({
  app,
  admin,
  alder,
  addPerson,
}, t) => {
  const wait = holdClock(t);
  const firstSeenAt = Date.now();
  const tablet = await signIn(app, await addPerson("Cy"), "t1");
  await tablet.put("/devices/this", { name: "Grill" });
  wait(5000);
  await pull(tablet, "/sync", alder);
  const seen = { locationId: alder.id, firstSeenAt, lastSyncAt: firstSeenAt + 5000 };
  assert.deepEqual((await admin.get("/devices")).items, [
    { id: "t1", name: "Grill", people: ["Cy"], ...seen },
  ]);
});

test("signing a tablet out leaves another group's of the same id alone", async ({ app, admin }) => {
  await signIn(app, admin, "t1");
  const theirs = await signIn(app, (await createGroup(app)).admin, "t1");
  await admin.post("/devices/t1/sign-out");
  assert.deepEqual((await admin.get("/devices")).items, []);
  assert.equal((await theirs.get("/devices")).items.length, 1);
});
