import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { DAY } from "../../src/constants/time.js";
import {
  addPrepItem,
  addTemplate,
  changePerson,
  pull,
  today,
} from "../../test/support/requests.js";
import { testOnStores } from "../../test/support/storeTests.js";

// West of Greenwich, a date that passes through a time of day comes back a day early.
process.env.TZ = "America/Chicago";

const test = testOnStores();

const tick = (client, item, fields) =>
  client.post(`/prep-items/${item.id}/ticks`, { id: randomUUID(), done: true, ...fields });

const dayAt = async (client, location, date) =>
  (await client.get("/prep-days", { locationId: location.id, date })).items;

const fill = (client, location, date, source) =>
  client.post("/prep-days", { locationId: location.id, date, source });

test("an item saved three times in Chicago keeps its date", async ({ admin, alder, addRecipe }) => {
  await addPrepItem(admin, alder, await addRecipe("Aioli"), { date: "2027-01-08" });
  for (const targetQty of ["1 qt", "2 qt", "3 qt"]) {
    const [item] = await dayAt(admin, alder, "2027-01-08");
    await admin.put(`/prep-items/${item.id}`, { ...item, targetQty });
  }
  const [{ date, targetQty }] = await dayAt(admin, alder, "2027-01-08");
  assert.deepEqual([date, targetQty], ["2027-01-08", "3 qt"]);
});

test("at 17:00 in Los Angeles, a day later in UTC, the list is the tablet's day's", async ({
  admin,
  alder,
  addRecipe,
}, t) => {
  const recipe = await addRecipe("Aioli");
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2021-01-08T17:00-08:00") });
  const item = await addPrepItem(admin, alder, recipe, { date: "2021-01-08" });
  assert.deepEqual((await pull(admin, "/prep-items", alder)).items, [item]);
  assert.deepEqual(await dayAt(admin, alder, "2021-01-08"), [item]);
  assert.deepEqual(await dayAt(admin, alder, "2021-01-09"), []);
});

test("a tick credits its author, whoever uploads it, and is stored once", async ({
  app,
  admin,
  alder,
  addPerson,
  addRecipe,
}) => {
  const [author, uploader] = [await addPerson("Cy"), await addPerson("Di")];
  const item = await addPrepItem(admin, alder, await addRecipe("Aioli"));
  await changePerson(admin, author, { active: false });
  const queued = { id: randomUUID(), authorId: author.id, at: 5000 };
  const done = await tick(uploader, item, queued);
  assert.deepEqual([done.status, done.doneBy, done.doneAt], ["done", author.id, 5000]);
  assert.deepEqual(await tick(admin, item, queued), done);
  const stored = await app.store.db.prepTicks.find({ prepItemId: item.id });
  assert.deepEqual(
    stored.map((row) => [row.authorId, row.uploadedBy]),
    [[author.id, uploader.id]],
  );
});

test("the last action wins in any order of upload", async ({ admin, alder, addRecipe }) => {
  const recipe = await addRecipe("Aioli");
  const [done, undone] = [
    { done: true, at: 1000 },
    { done: false, at: 2000 },
  ];
  for (const uploads of [
    [done, undone],
    [undone, done],
  ]) {
    const item = await addPrepItem(admin, alder, recipe);
    for (const upload of uploads) await tick(admin, item, upload);
  }
  const items = await dayAt(admin, alder, today());
  assert.deepEqual(
    items.map(({ status }) => status),
    ["open", "open"],
  );
});

test("a tick from a clock that runs ahead does not win for ever", async ({
  admin,
  alder,
  addRecipe,
}) => {
  const item = await addPrepItem(admin, alder, await addRecipe("Aioli"));
  await tick(admin, item, { at: Date.now() + DAY });
  assert.equal((await tick(admin, item, { done: false })).status, "open");
});

test("an edit keeps the tick, unless it names another recipe", async ({
  admin,
  alder,
  addRecipe,
}) => {
  const item = await addPrepItem(admin, alder, await addRecipe("Aioli"));
  const edit = (fields) => admin.put(`/prep-items/${item.id}`, { ...item, ...fields });
  await tick(admin, item);
  assert.equal((await edit({ assigneeId: admin.id })).status, "done");
  assert.equal((await edit({ recipeId: (await addRecipe("Mayo")).id })).status, "open");
  assert.equal((await tick(admin, item, { at: 1000 })).status, "open");
});

test("a removed item leaves the tablets and takes no more ticks", async ({
  admin,
  alder,
  addRecipe,
}) => {
  const item = await addPrepItem(admin, alder, await addRecipe("Aioli"));
  const { cursor } = await pull(admin, "/prep-items", alder);
  await admin.delete(`/prep-items/${item.id}`);
  assert.deepEqual((await pull(admin, "/prep-items", alder, cursor)).removed, [item.id]);
  await assert.rejects(tick(admin, item), { code: "item_removed" });
  await assert.rejects(admin.put(`/prep-items/${item.id}`, item), { code: "item_removed" });
});

test("an item names only the location's own recipes and people", async ({
  admin,
  alder,
  birch,
  addPerson,
  addRecipe,
}) => {
  const recipe = await addRecipe("Aioli", { locationId: birch.id });
  const assigneeId = (await addPerson("Cy")).id;
  await assert.rejects(addPrepItem(admin, alder, recipe), /recipeId/);
  await assert.rejects(addPrepItem(admin, birch, recipe, { assigneeId }), /assigneeId/);
});

test("a template fills a day once, without recipes and people that have left", async ({
  admin,
  alder,
  addPerson,
  addRecipe,
  editRecipe,
}) => {
  const [aioli, soup, cook] = [
    await addRecipe("Aioli"),
    await addRecipe("Soup"),
    await addPerson("Cy"),
  ];
  const template = await addTemplate(admin, alder, [
    { recipeId: aioli.id, targetQty: "12 qt", assigneeId: cook.id },
    { recipeId: soup.id },
  ]);
  await editRecipe(soup, { active: false });
  await changePerson(admin, cook, { active: false });

  const source = { kind: "template", templateId: template.id };
  for (const added of [1, 0]) {
    assert.deepEqual(await fill(admin, alder, "2027-01-08", source), {
      added,
      unavailable: ["Soup"],
    });
  }
  const items = await dayAt(admin, alder, "2027-01-08");
  assert.deepEqual(
    items.map((item) => [item.recipeName, item.targetQty, item.assigneeId]),
    [["Aioli", "12 qt", null]],
  );
  await admin.delete(`/prep-templates/${template.id}`);
  assert.deepEqual((await admin.get("/prep-templates", { locationId: alder.id })).items, []);
});

test("carrying over takes what is unfinished, and copying adds the rest, open", async ({
  admin,
  alder,
  addRecipe,
}) => {
  const [date, next] = ["2027-01-08", "2027-01-09"];
  await tick(admin, await addPrepItem(admin, alder, await addRecipe("Aioli"), { date }));
  await addPrepItem(admin, alder, await addRecipe("Soup"), { date });
  const nextDay = async () =>
    (await dayAt(admin, alder, next)).map((item) => `${item.recipeName} ${item.status}`).sort();

  await fill(admin, alder, next, { kind: "unfinished", date });
  assert.deepEqual(await nextDay(), ["Soup open"]);
  await fill(admin, alder, next, { kind: "day", date });
  assert.deepEqual(await nextDay(), ["Aioli open", "Soup open"]);
});

test("a finished item reopens when its quantity changes, and not when it is reassigned", async ({
  admin,
  alder,
  addRecipe,
}) => {
  const path = `/prep-items/${randomUUID()}`;
  const recipeId = (await addRecipe("Aioli")).id;
  const item = await admin.put(path, {
    locationId: alder.id,
    date: "2027-01-08",
    recipeId,
    targetQty: "12 qt",
  });
  await admin.post(`${path}/ticks`, { id: randomUUID(), done: true });
  assert.equal((await admin.put(path, { ...item, assigneeId: admin.id })).status, "done");
  assert.equal((await admin.put(path, { ...item, targetQty: "20 qt" })).status, "open");
});
