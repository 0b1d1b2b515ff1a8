import assert from "node:assert/strict";
import { DAY } from "../../src/constants/time.js";
import { pull, signIn, waitingUpdates } from "../../test/support/requests.js";
import { holdClock, testOnStores } from "../../test/support/storeTests.js";

const test = testOnStores();

const allergenNews = (fields) => ({
  kind: "allergens",
  added: [],
  removed: [],
  unchecked: false,
  ...fields,
});
const shelfLifeNews = (from, to) => ({ kind: "shelfLife", field: "shelfLifeDays", from, to });

async function newsAt(client, location) {
  const updates = await waitingUpdates(client, location);
  return updates.map(({ recipeName, changes }) => [recipeName, ...changes]);
}

test("an ordinary change notifies only when asked, and only where the recipe is", async ({
  admin,
  alder,
  birch,
  addRecipe,
  editRecipe,
}) => {
  const salt = (qty) => ({ qty, unit: "g", item: "Salt" });
  const recipe = await addRecipe("Brine", { locationId: alder.id, ingredients: [salt(25)] });
  await editRecipe(recipe, { ingredients: [salt(20)] });
  await editRecipe(recipe, { ingredients: [salt(15)], notify: true, changeNote: "Less salt" });
  assert.deepEqual(await newsAt(admin, alder), [
    ["Brine", { kind: "ingredient", from: salt(20), to: salt(15) }],
  ]);
  assert.equal((await waitingUpdates(admin, alder))[0].note, "Less salt");
  assert.deepEqual(await newsAt(admin, birch), []);
});

test("allergens and shelf life notify even when told not to", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const recipe = await addRecipe("Aioli", { allergens: ["egg"], shelfLifeDays: 0 });
  await editRecipe(recipe, { allergens: ["fish"], notify: false });
  await editRecipe(recipe, { shelfLifeDays: 2, notify: false });
  assert.deepEqual(await newsAt(admin, alder), [
    ["Aioli", allergenNews({ added: ["fish"], removed: ["egg"] })],
    ["Aioli", shelfLifeNews(0, 2)],
  ]);
});

test("setting them for the first time notifies and flags nothing", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const mayo = await addRecipe("Mayo", { allergens: null, shelfLifeDays: null });
  const slaw = await addRecipe("Slaw", { linkedIds: [mayo.id] });
  await editRecipe(mayo, { storage: "Walk-in" });
  await editRecipe(mayo, { allergens: ["egg"], shelfLifeDays: 5 });
  assert.deepEqual(await newsAt(admin, alder), []);
  assert.equal((await admin.get(`/recipes/${slaw.id}`)).allergensChangedAt, null);
});

test("clearing them and setting others is no first time", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const recipe = await addRecipe("Aioli", { allergens: ["egg"] });
  await editRecipe(recipe, { allergens: null, shelfLifeDays: null });
  await editRecipe(recipe, { allergens: ["egg", "fish"], shelfLifeDays: 10 });
  assert.deepEqual(await newsAt(admin, alder), [
    ["Aioli", allergenNews({ unchecked: true }), shelfLifeNews(3, null)],
    ["Aioli", allergenNews({ added: ["fish"] }), shelfLifeNews(3, 10)],
  ]);
});

test("a sub recipe's allergen flags each dish that gains it, at any depth", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const mayo = await addRecipe("Mayo");
  const aioli = await addRecipe("Aioli", { linkedIds: [mayo.id] });
  await addRecipe("Fries", { linkedIds: [aioli.id] });
  await addRecipe("Cod", { allergens: ["fish"], linkedIds: [aioli.id] });
  const { cursor } = await pull(admin, "/recipes", alder);

  const { updatedAt } = await editRecipe(mayo, { allergens: ["fish"] });
  const { items } = await pull(admin, "/recipes", alder, cursor);
  assert.deepEqual(items.map((item) => [item.name, item.version, item.allergensChangedAt]).sort(), [
    ["Aioli", 1, updatedAt],
    ["Fries", 1, updatedAt],
    ["Mayo", 2, updatedAt],
  ]);
  assert.deepEqual(await newsAt(admin, alder), [["Mayo", allergenNews({ added: ["fish"] })]]);
});

test("linking, unlinking and restoring notify of inherited allergens", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const tahini = await addRecipe("Tahini", { allergens: ["sesame"] });
  const hummus = await addRecipe("Hummus", { linkedIds: [tahini.id] });
  const spice = await addRecipe("Spice Mix", { allergens: null });
  const bowl = await addRecipe("Bowl");
  await editRecipe(bowl, { linkedIds: [hummus.id] });
  await admin.post(`/recipes/${bowl.id}/restore`, { version: 2, restoreVersion: 1 });
  await editRecipe(bowl, { linkedIds: [spice.id] });
  const links = { kind: "other", field: "linkedIds" };
  assert.deepEqual(await newsAt(admin, alder), [
    ["Bowl", allergenNews({ added: ["sesame"] }), links],
    ["Bowl", allergenNews({ removed: ["sesame"] }), links],
    ["Bowl", allergenNews({ unchecked: true }), links],
  ]);
});

test("a new ingredient without allergens leaves them in doubt until confirmed", async ({
  admin,
  alder,
  addRecipe,
}) => {
  const { id } = await addRecipe("Pesto", { ingredients: [{ item: "basil" }] });
  const save = (version, fields) =>
    admin.put(`/recipes/${id}`, { name: "Pesto", type: "prep", version, ...fields });
  assert.equal((await save(1, { ingredients: [{ qty: 2, item: "Basil" }] })).allergensStale, false);
  assert.equal((await save(2, { ingredients: [{ item: "walnuts" }] })).allergensStale, true);
  assert.deepEqual((await newsAt(admin, alder))[0][1], allergenNews({ unchecked: true }));
  assert.equal((await save(3, { storage: "Cold", allergensStale: false })).allergensStale, true);
  assert.equal((await save(4, { allergens: ["tree nut"] })).allergensStale, false);
  assert.deepEqual((await newsAt(admin, alder))[1][1], allergenNews({ added: ["tree nut"] }));
});

test("cooks hear that a recipe is withdrawn, and nothing of an inactive one", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const draft = await addRecipe("Next Season", { active: false, notify: true });
  await editRecipe(draft, { locationId: alder.id, allergens: ["soy"] });
  await editRecipe(await addRecipe("Gazpacho"), { active: false, notify: true });
  assert.deepEqual(await newsAt(admin, alder), [
    ["Gazpacho", { kind: "active", field: "active", from: true, to: false }],
  ]);
});

for (const [absence, away] of [
  ["inactive", () => ({ active: false })],
  ["at another location", (birch) => ({ locationId: birch.id })],
]) {
  test(`a recipe that gained an allergen while ${absence} says so on its return`, async ({
    app,
    admin,
    alder,
    birch,
    addRecipe,
    editRecipe,
  }, t) => {
    const wait = holdClock(t);
    const tablet = await signIn(app, admin, "grill");
    const soup = await addRecipe("Soup");
    await editRecipe(soup, away(birch));
    await editRecipe(soup, { allergens: ["milk"] });
    wait(60 * DAY);
    const { cursor } = await pull(tablet, "/sync", alder);
    assert.deepEqual(await newsAt(tablet, alder), []);

    const returned = await editRecipe(soup, { active: true, locationId: null });
    assert.equal(returned.allergensChangedAt, Date.now());
    assert.deepEqual((await pull(tablet, "/sync", alder, cursor)).changed, ["recipes", "updates"]);
    assert.deepEqual(await newsAt(tablet, alder), [["Soup", allergenNews({ added: ["milk"] })]]);
  });
}

test("a recipe that returns as the kitchen knew it is not flagged again", async ({
  addRecipe,
  editRecipe,
}, t) => {
  const wait = holdClock(t);
  const soup = await editRecipe(await addRecipe("Soup"), { allergens: ["milk"] });
  wait(10 * DAY);
  await editRecipe(soup, { active: false });
  const returned = await editRecipe(soup, { active: true });
  assert.equal(returned.allergensChangedAt, soup.allergensChangedAt);
});

test("an allergen warning still shows once its recipe is pulled", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const aioli = await addRecipe("Aioli", { notify: true });
  await editRecipe(aioli, { allergens: ["fish"] });
  await editRecipe(aioli, { active: false, name: "Aioli (rework)" });
  assert.deepEqual(await newsAt(admin, alder), [["Aioli", allergenNews({ added: ["fish"] })]]);
});
