import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { addDays } from "../../src/domain/dates.js";
import { BLANK_RECIPE } from "../../src/domain/recipes.js";
import {
  addPrepItem,
  changePerson,
  idsOf,
  logPrint,
  namesOf,
  pull,
  sendNotice,
  today,
} from "../../test/support/requests.js";
import { testOnStores } from "../../test/support/storeTests.js";
import { saveRecipes } from "../recipes/save.js";

const test = testOnStores();

/** As an import does, this gives many rows one revision. */
function addManyRecipes(app, admin, count) {
  const draft = () => ({ ...BLANK_RECIPE, id: randomUUID(), name: "Stock", labelName: "Stock" });
  return app.write(admin, (change) => saveRecipes(change, Array.from({ length: count }, draft)));
}

test("a location's copy holds what its cooks may see, even for an admin", async ({
  admin,
  alder,
  birch,
  addRecipe,
}) => {
  await addRecipe("Shared");
  await addRecipe("Alder's", { locationId: alder.id });
  await addRecipe("Birch's", { locationId: birch.id });
  await addRecipe("Inactive", { active: false });
  const { items, cursor, ...rest } = await pull(admin, "/recipes", alder);
  assert.deepEqual(namesOf(items), ["Alder's", "Shared"]);
  assert.deepEqual(rest, { removed: [], more: false, reset: false });
  assert.deepEqual(await pull(admin, "/recipes", alder, cursor), { items: [], cursor, ...rest });
});

test("a recipe that is deactivated or moved away is removed, and can return", async ({
  admin,
  alder,
  birch,
  addRecipe,
  editRecipe,
}) => {
  const { id } = await addRecipe("Aioli");
  let page = await pull(admin, "/recipes", alder);
  for (const [edit, items, removed] of [
    [{ active: false }, [], [id]],
    [{ active: true }, [id], []],
    [{ locationId: birch.id }, [], [id]],
    [{ locationId: alder.id }, [id], []],
  ]) {
    await editRecipe({ id }, edit);
    page = await pull(admin, "/recipes", alder, page.cursor);
    assert.deepEqual([idsOf(page.items), page.removed], [items, removed]);
  }
});

test("pages lose nothing when the book changes between them", async ({
  app,
  admin,
  alder,
  editRecipe,
}) => {
  await addManyRecipes(app, admin, 520);
  const first = await pull(admin, "/recipes", alder);
  assert.deepEqual([first.items.length, first.more], [500, true]);
  assert.ok((await pull(admin, "/sync", alder, first.cursor)).changed.includes("recipes"));
  const [edited, withdrawn] = first.items;
  await editRecipe(edited, { name: "Broth" });
  await editRecipe(withdrawn, { active: false });

  const second = await pull(admin, "/recipes", alder, first.cursor);
  assert.equal(new Set(idsOf([...first.items, ...second.items])).size, 520);
  assert.deepEqual([second.items.length, second.items.at(-1).name], [21, "Broth"]);
  assert.deepEqual([second.removed, second.more, second.reset], [[withdrawn.id], false, false]);
});

test("a book that nobody has touched for months still pages to its end", async ({
  app,
  admin,
  alder,
}) => {
  await addManyRecipes(app, admin, 520);
  await app.store.db.revisions.remove({ orgId: admin.orgId });
  const first = await pull(admin, "/recipes", alder);
  const { items, more, reset } = await pull(admin, "/recipes", alder, first.cursor);
  assert.deepEqual([items.length, more, reset], [20, false, false]);
});

test("a cursor that the server cannot vouch for gets a reset", async ({
  admin,
  alder,
  birch,
  addRecipe,
}) => {
  await addRecipe("Aioli");
  const [revision, tag] = (await pull(admin, "/recipes", alder)).cursor.split("_");
  for (const cursor of [
    "1767225600000",
    (await pull(admin, "/recipes", birch)).cursor,
    // After a restore: first ahead of the server, then caught up with by another history.
    `${Number(revision) + 1}_${tag}_${alder.id}`,
    `${revision}_000000000000_${alder.id}`,
  ]) {
    const { reset, items } = await pull(admin, "/recipes", alder, cursor);
    assert.deepEqual([reset, namesOf(items)], [true, ["Aioli"]], cursor);
    assert.equal((await pull(admin, "/sync", alder, cursor)).changed.length, 7, cursor);
  }
});

test("a poll names only the lists that changed at its location", async ({
  admin,
  alder,
  birch,
  addPerson,
  addRecipe,
}) => {
  const recipe = await addRecipe("Aioli");
  for (const [write, changed] of [
    [() => addRecipe("Mayo", { notify: true }), ["recipes", "updates"]],
    [() => addPrepItem(admin, alder, recipe), ["prep"]],
    [() => addPrepItem(admin, birch, recipe), []],
    [() => logPrint(admin, alder), ["batches"]],
    [() => sendNotice(admin, [alder]), ["notices"]],
    [() => sendNotice(admin, [birch]), []],
    [() => addPerson("Cy"), ["staff"]],
    [() => admin.put(`/locations/${alder.id}`, { ...alder, color: "#000000" }), ["locations"]],
  ]) {
    const { cursor } = await pull(admin, "/sync", alder);
    await write();
    assert.deepEqual((await pull(admin, "/sync", alder, cursor)).changed, changed, String(write));
  }
});

test("the staff list gives names alone, and drops people who leave", async ({
  admin,
  alder,
  birch,
  addPerson,
}) => {
  const [moved, gone] = [await addPerson("Moved"), await addPerson("Gone")];
  const { items, cursor } = await pull(moved, "/staff", alder);
  assert.deepEqual(items.at(-1), { id: gone.id, displayName: "Gone", role: "cook" });
  await changePerson(admin, moved, { locationIds: [birch.id] });
  await changePerson(admin, gone, { active: false });
  assert.deepEqual((await pull(admin, "/staff", alder, cursor)).removed, [moved.id, gone.id]);
});

test("prep and batches sync only their own location's recent days", async ({
  admin,
  alder,
  birch,
  addRecipe,
}) => {
  const daysAgo = (days) => addDays(today(), -days);
  const recipe = await addRecipe("Aioli");
  const recent = await addPrepItem(admin, alder, recipe, { date: daysAgo(14) });
  await addPrepItem(admin, alder, recipe, { date: daysAgo(20) });
  await addPrepItem(admin, birch, recipe);
  const pastItsDate = await logPrint(admin, alder, { prepDate: daysAgo(3), days: 0 });
  await logPrint(admin, alder, { prepDate: daysAgo(6), days: 0 });
  await logPrint(admin, birch);

  assert.deepEqual(idsOf((await pull(admin, "/batches", alder)).items), [pastItsDate.id]);
  const { items, cursor } = await pull(admin, "/prep-items", alder);
  assert.deepEqual(items, [recent]);
  await admin.put(`/prep-items/${recent.id}`, { ...recent, date: daysAgo(20) });
  assert.deepEqual((await pull(admin, "/prep-items", alder, cursor)).removed, [recent.id]);
  const oldDay = await admin.get("/prep-days", { locationId: alder.id, date: daysAgo(20) });
  assert.equal(oldDay.items.length, 2);
});
