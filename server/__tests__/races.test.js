import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { apiClient } from "../../dev/apiClient.js";
import { createGroup } from "../../test/support/group.js";
import {
  addPrepItem,
  changePerson,
  logPrint,
  namesOf,
  outcomesOf,
  pull,
  waitingUpdates,
} from "../../test/support/requests.js";
import { testOnStores } from "../../test/support/storeTests.js";
import { untilBlocked } from "../../test/support/waiting.js";
import { editRecipe as editWithin } from "../recipes/edit.js";
import { openAppOn } from "./openAppOn.js";

const test = testOnStores({ kinds: ["postgres"] });

/** One app queues a group's writes itself, so a race needs a second on the same database. */
async function secondApp(t, group) {
  const { app, close } = await openAppOn(group);
  t.after(close);
  return app;
}

/** Starts `second` while `first` has written but not committed, and gives its reply. */
async function overlap({ app, admin, databaseUrl }, first, second, meanwhile) {
  const steps = new EventEmitter();
  const written = once(steps, "written");
  const holding = app.write(admin, async (change) => {
    await first(change);
    steps.emit("written");
    await untilBlocked(databaseUrl);
    await meanwhile?.();
  });
  const [, reply] = await Promise.all([holding, written.then(second)]);
  return reply;
}

const editing = (recipe, fields) => (change) =>
  editWithin(change, recipe.id, { ...recipe, ...fields });

test("a save that races another is judged on the other's result", async (group, t) => {
  const { admin, alder, addRecipe } = group;
  const other = apiClient(await secondApp(t, group), admin.token);
  const saving = (recipe, fields) => () =>
    other.put(`/recipes/${recipe.id}`, { ...recipe, ...fields });
  const pair = async () => [await addRecipe("A"), await addRecipe("B")];

  let [a, b] = await pair();
  const twoEdits = overlap(group, editing(a, { storage: "Cold" }), saving(a, { storage: "Dry" }));
  await assert.rejects(twoEdits, { code: "stale" });

  [a, b] = await pair();
  const loop = overlap(group, editing(a, { linkedIds: [b.id] }), saving(b, { linkedIds: [a.id] }));
  await assert.rejects(loop, { code: "link_loop" });

  [a, b] = await pair();
  const stranded = overlap(group, editing(a, { linkedIds: [b.id] }), saving(b, { active: false }));
  await assert.rejects(stranded, { code: "used_by_active" });

  [a, b] = await pair();
  await overlap(group, editing(b, { allergens: ["fish"] }), saving(a, { linkedIds: [b.id] }));
  const update = (await waitingUpdates(admin, alder)).find(({ recipeId }) => recipeId === a.id);
  assert.deepEqual(update.changes[0].added, ["fish"]);
});

test("a pull during a slow write does not skip its rows", async (group, t) => {
  const { admin, alder, addRecipe } = group;
  const other = apiClient(await secondApp(t, group), admin.token);
  const [slow, quick] = [await addRecipe("A"), await addRecipe("B")];
  let cursor;
  await overlap(
    group,
    editing(slow, { name: "Slow" }),
    () => other.put(`/recipes/${quick.id}`, { ...quick, name: "Quick" }),
    async () => ({ cursor } = await pull(other, "/recipes", alder)),
  );
  assert.deepEqual(namesOf((await pull(admin, "/recipes", alder, cursor)).items), [
    "Quick",
    "Slow",
  ]);
});

test("repeats that arrive together take effect once", async (group, t) => {
  const { admin, alder, addPerson, addRecipe } = group;
  const both = [admin, apiClient(await secondApp(t, group), admin.token)];
  const together = (request) => outcomesOf(both.map(request));

  const id = randomUUID();
  assert.deepEqual(await together((client) => logPrint({ ...admin, ...client }, alder, { id })), [
    "ok",
    "ok",
  ]);
  assert.equal((await admin.get("/printlog", { locationId: alder.id })).items.length, 1);

  const { date } = await addPrepItem(admin, alder, await addRecipe("Aioli"));
  const day = { locationId: alder.id, date: "2020-01-01" };
  await together((client) => client.post("/prep-days", { ...day, source: { kind: "day", date } }));
  assert.equal((await admin.get("/prep-days", day)).items.length, 1);

  const { id: cookId, email, password } = await addPerson("Cy");
  const { code } = await admin.post(`/users/${cookId}/code`);
  const redeemed = await together((client) =>
    client.post("/auth/redeem", { email, password, code }),
  );
  assert.deepEqual(redeemed, ["ok", "wrong_code"]);
});

test("two admins who leave together leave one", async (group, t) => {
  const { admin, addPerson } = group;
  const second = await addPerson("Second", "admin");
  const elsewhere = apiClient(await secondApp(t, group), second.token);
  const leaving = [
    changePerson(admin, admin, { active: false }),
    changePerson(elsewhere, second, { active: false }),
  ];
  assert.deepEqual(await outcomesOf(leaving), ["last_admin", "ok"]);
});

test("of two groups that claim an email together, the second is told so", async (group) => {
  const { admin: rival } = await createGroup(group.app);
  const email = "wanted@example.test";
  const claim = ({ db, userId }) => db.users.update({ id: userId }, { email });
  const racing = overlap(group, claim, () => changePerson(rival, rival, { email }));
  await assert.rejects(racing, { code: "email_taken" });
});
