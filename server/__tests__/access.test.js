import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import JSZip from "jszip";
import { apiClient } from "../../dev/apiClient.js";
import { furnish } from "../../test/support/furnishedGroup.js";
import { createGroup } from "../../test/support/group.js";
import {
  addPrepItem,
  addTemplate,
  changePerson,
  logPrint,
  signIn,
  today,
} from "../../test/support/requests.js";
import { PDF, photo } from "../../test/support/sampleFiles.js";
import { testOnStores } from "../../test/support/storeTests.js";
import { operationsOf, routeTable, sendTo } from "./routeTable.js";

const test = testOnStores();
const RANKS = { cook: 1, manager: 2, admin: 3 };

async function everyKindOfCaller({ app, admin, addPerson, birch }) {
  const rival = await createGroup(app);
  const people = [
    ["another group", await rival.addPerson("Cook")],
    ["another group", await rival.addPerson("Manager", "manager")],
    ["another group", rival.admin],
    ["another location", await addPerson("Cook", "cook", [birch])],
    ["another location", await addPerson("Manager", "manager", [birch])],
    ["here", await addPerson("Cook")],
    ["here", await addPerson("Manager", "manager")],
    ["here", admin],
  ];
  const callers = [{ role: "nobody", client: apiClient(app) }];
  for (const [from, person] of people) {
    callers.push({ from, role: person.role, client: await signIn(app, person, randomUUID()) });
  }
  return callers;
}

function statusesFor({ from, role }, [least, names, { status = 200, spent } = {}]) {
  if (least === "public") return [status];
  if (role === "nobody") return [401];
  if (RANKS[role] < RANKS[least]) return [403];
  if (from !== "here" && names !== "own") return [403, 404];
  // The manager before them has deleted it.
  return [spent && role === "admin" ? 404 : status];
}

test("every route answers each role, location and group as its row says", async (group) => {
  const things = await furnish(group);
  const table = routeTable(things);
  assert.deepEqual(Object.keys(table).sort(), Object.keys(operationsOf(group.app)).sort());

  const callers = await everyKindOfCaller(group);
  const privateIds = Object.values(things).map((thing) => thing.id ?? thing);
  for (const [route, row] of Object.entries(table)) {
    for (const caller of callers) {
      // Nine wrong codes in a row would be throttled.
      if (row[0] === "public") await group.app.store.db.tallies.remove({});
      const withFreshIds = routeTable(things)[route][2];
      const { statusCode, body } = await sendTo(caller.client, route, withFreshIds);
      const attempt = `${route} as ${caller.role} from ${caller.from}: ${statusCode} ${body}`;
      assert.ok(statusesFor(caller, row).includes(statusCode), attempt);
      assert.doesNotMatch(body, /passwordHash|codeHash|tokenHash/, attempt);
      if (caller.from !== "here" && row[0] !== "public") {
        assert.ok(!privateIds.some((id) => body.includes(id)), attempt);
      }
    }
  }
});

test("no field of a body can point into another group", async ({
  app,
  admin,
  alder,
  addRecipe,
  addPerson,
}) => {
  const rival = await createGroup(app);
  const [theirPlace] = rival.locations;
  const theirs = await rival.addRecipe("Secret Sauce");
  const pdf = await rival.admin.upload("pdf", PDF);
  const logo = await rival.admin.upload("logo", await photo());
  const print = await logPrint(rival.admin, theirPlace);
  const template = await addTemplate(rival.admin, theirPlace, [{ recipeId: theirs.id }]);
  const own = await addRecipe("Aioli");
  const item = await addPrepItem(admin, alder, own);
  const cook = await addPerson("Cook");
  const stranger = rival.admin.id;
  const source = { kind: "template", templateId: template.id };
  const tick = { id: randomUUID(), done: true, authorId: stranger };

  for (const attempt of [
    () => addRecipe("Dish", { linkedIds: [theirs.id] }),
    () => addRecipe("Dish", { ingredients: [{ item: "sauce", recipeId: theirs.id }] }),
    () => addRecipe("Dish", { pdfFileId: pdf.id }),
    () => addRecipe("Dish", { locationId: theirPlace.id }),
    () => admin.put(`/locations/${alder.id}`, { ...alder, logoUrl: `/files/${logo.id}` }),
    () => changePerson(admin, cook, { locationIds: [theirPlace.id] }),
    () => addPrepItem(admin, alder, theirs),
    () => addPrepItem(admin, alder, own, { assigneeId: stranger }),
    () => admin.post("/prep-days", { locationId: alder.id, date: today(), source }),
    () => admin.post(`/prep-items/${item.id}/ticks`, tick),
    () => logPrint(admin, alder, { id: print.id }),
    () => logPrint(admin, alder, { recipeId: theirs.id }),
    () => logPrint(admin, alder, { reprintOf: print.id }),
    () => logPrint(admin, alder, { chefId: stranger }),
    () => logPrint(admin, alder, { printedBy: stranger }),
  ]) {
    await assert.rejects(attempt, ({ status }) => [400, 403].includes(status), String(attempt));
  }
  await addRecipe("Dish", { alsoDeactivate: [theirs.id] });
  assert.deepEqual(await rival.admin.get(`/recipes/${theirs.id}`), theirs);
});

test("a row cannot be taken over by saving one's own under its id", async (group) => {
  const { app, admin, alder, birch, addRecipe, addPerson } = group;
  const recipe = await addRecipe("Aioli");
  const item = await addPrepItem(admin, alder, recipe);
  const template = await addTemplate(admin, alder, [{ recipeId: recipe.id }]);
  const neighbor = await addPerson("Manager", "manager", [birch]);
  const { admin: rival } = await createGroup(app);

  for (const attempt of [
    () => neighbor.put(`/prep-items/${item.id}`, { ...item, locationId: birch.id }),
    () => neighbor.put(`/prep-templates/${template.id}`, { ...template, locationId: birch.id }),
    () => rival.put(`/recipes/${recipe.id}`, { name: "Mine", type: "prep", version: 0 }),
    () => changePerson(rival, admin, { email: "mine@example.test", locationIds: [] }),
  ]) {
    await assert.rejects(attempt, { status: 404 }, String(attempt));
  }
});

test("exports and the list of imports hold one's own group alone", async (group) => {
  const { admin, app } = group;
  const { recipe, preview } = await furnish(group);
  await admin.post(`/imports/${preview.id}/commit`, { choices: [] });
  const { admin: rival } = await createGroup(app);

  async function sightOf(client) {
    const exports = ["book.zip", "book.xlsx"].map(async (name) => {
      const archive = await JSZip.loadAsync(
        (await client.send("GET", `/export/${name}`)).rawPayload,
      );
      const texts = await Promise.all(archive.file(/./).map((entry) => entry.async("string")));
      return texts.some((text) => text.includes(recipe.name));
    });
    return [...(await Promise.all(exports)), (await client.get("/imports")).items.length > 0];
  }
  assert.deepEqual(await sightOf(admin), [true, true, true]);
  assert.deepEqual(await sightOf(rival), [false, false, false]);
});
