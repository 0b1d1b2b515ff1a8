import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { namesOf } from "../../test/support/requests.js";
import { PDF, photo } from "../../test/support/sampleFiles.js";
import { testOnStores } from "../../test/support/storeTests.js";

const test = testOnStores();

async function assertInTheWay(saving, code, names) {
  const refusal = await saving.catch((error) => error);
  assert.deepEqual([refusal.status, refusal.code], [422, code]);
  assert.deepEqual(namesOf(refusal.recipes), names);
}

test("amounts and text come back as they were saved", async ({ admin, addRecipe }) => {
  const ingredients = [
    { qty: 0.005, unit: "kg", item: "saffron" },
    { qty: 2, qtyMax: 3, unit: "", item: "jalapeños", note: "seeded", group: "Garnish" },
    { qty: null, unit: "", item: "salt, to taste" },
  ];
  const name = "<b>Crème</b>'); DROP TABLE recipes;--";
  const { id } = await addRecipe(name, { ingredients, shelfLifeDays: 0 });
  const reopened = await admin.get(`/recipes/${id}`);
  assert.deepEqual(reopened.ingredients, ingredients);
  assert.deepEqual([reopened.name, reopened.shelfLifeDays], [name, 0]);
});

test("allergens that nobody gave are unchecked, not none", async ({ addRecipe }) => {
  assert.equal((await addRecipe("Stock", { allergens: undefined })).allergens, null);
  assert.deepEqual((await addRecipe("Brine")).allergens, []);
});

test("the version moves only when content does", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const recipe = await addRecipe("Aioli");
  assert.deepEqual(await editRecipe(recipe, { changeNote: "Nothing" }), recipe);
  const edits = [
    { storage: "Walk-in" },
    { locationId: alder.id },
    { linkedIds: [(await addRecipe("Mayo")).id] },
    { pdfFileId: (await admin.upload("pdf", PDF)).id },
    { active: false },
  ];
  for (const [index, edit] of edits.entries()) {
    assert.equal((await editRecipe(recipe, edit)).version, index + 2);
  }
});

test("a stale save is refused, with the recipe as it stands", async ({ admin, addRecipe }) => {
  const recipe = await addRecipe("Aioli");
  const url = `/recipes/${recipe.id}`;
  const current = await admin.put(url, { ...recipe, allergens: ["egg"] });
  const stale = { status: 409, code: "stale", current };
  await assert.rejects(admin.put(url, { ...recipe, storage: "Lowboy" }), stale);
  await assert.rejects(admin.put(url, { ...recipe, version: 0 }), stale);
  await assert.rejects(admin.post(`${url}/restore`, { version: 1, restoreVersion: 1 }), stale);
  await assert.rejects(admin.put(`/recipes/${randomUUID()}`, recipe), { status: 404 });
  assert.deepEqual(await admin.get(url), current);
});

test("every version is kept with its author and note, and can be restored", async ({
  admin,
  addRecipe,
  editRecipe,
}) => {
  const { id } = await addRecipe("Aioli", { storage: "Walk-in" });
  await editRecipe({ id }, { storage: "Lowboy", changeNote: "Moved" });
  const restored = await admin.post(`/recipes/${id}/restore`, { version: 2, restoreVersion: 1 });
  assert.deepEqual([restored.version, restored.storage], [3, "Walk-in"]);

  const { items } = await admin.get(`/recipes/${id}/versions`, { before: 3 });
  assert.deepEqual(
    items.map(({ version, note, authorName, content }) => [
      version,
      note,
      authorName,
      content.storage,
    ]),
    [
      [2, "Moved", "Ada Admin", "Lowboy"],
      [1, "", "Ada Admin", "Walk-in"],
    ],
  );
});

test("only an admin sees an inactive recipe", async ({ admin, addPerson, addRecipe }) => {
  const { id } = await addRecipe("Winter Soup", { active: false });
  const manager = await addPerson("Mo", "manager");
  await assert.rejects(manager.get(`/recipes/${id}`), { status: 404 });
  assert.deepEqual(namesOf((await admin.get("/catalog")).items), ["Winter Soup"]);
});

test("replacing the PDF moves pdfVersion, and other edits do not", async ({
  admin,
  addRecipe,
  editRecipe,
}) => {
  const newPdf = async () => ({ pdfFileId: (await admin.upload("pdf", PDF)).id });
  const recipe = await addRecipe("Aioli", await newPdf());
  assert.equal((await editRecipe(recipe, { storage: "Cold" })).pdfVersion, 1);
  assert.equal((await editRecipe(recipe, await newPdf())).pdfVersion, 2);
  const { id } = await admin.upload("photo", await photo());
  await assert.rejects(editRecipe(recipe, { pdfFileId: id }), { code: "file_missing" });
});

test("Spanish is cleared or marked when its English changes", async ({ addRecipe, editRecipe }) => {
  const recipe = await addRecipe("Pesto", {
    ingredients: [{ item: "pine nuts", itemEs: "piñones" }],
    storage: "Walk-in",
    storageEs: "Cuarto frío",
    procedureEn: "Blend.",
    procedureEs: "Licuar.",
  });
  const edited = await editRecipe(recipe, {
    ingredients: [{ item: "peanuts", itemEs: "piñones" }],
    storage: "Freezer",
    procedureEn: "Toast, then blend.",
  });
  assert.deepEqual([edited.ingredients[0].itemEs, edited.storageEs], [undefined, ""]);
  assert.equal((await editRecipe(recipe, { spanishStale: false })).spanishStale, true);
  assert.equal((await editRecipe(recipe, { spanishConfirmed: true })).spanishStale, false);
});

test("links may meet again but never loop", async ({ addRecipe, editRecipe }) => {
  const d = await addRecipe("D");
  const [b, c] = [
    await addRecipe("B", { linkedIds: [d.id] }),
    await addRecipe("C", { linkedIds: [d.id] }),
  ];
  const a = await addRecipe("A", {
    linkedIds: [c.id],
    ingredients: [{ item: "b", recipeId: b.id }],
  });
  assert.deepEqual(a.linkedIds, [c.id, b.id]);
  await assertInTheWay(editRecipe(a, { linkedIds: [a.id] }), "link_loop", ["A"]);
  await assertInTheWay(editRecipe(b, { linkedIds: [a.id] }), "link_loop", ["A"]);
  await assertInTheWay(editRecipe(d, { linkedIds: [a.id] }), "link_loop", ["A"]);
});

test("a recipe links only preps that are visible wherever it is", async ({
  alder,
  birch,
  addRecipe,
}) => {
  const linking = async (sub, fields) =>
    addRecipe("Dish", { linkedIds: [(await addRecipe("Sub", sub)).id], ...fields });
  const [atAlder, atBirch] = [{ locationId: alder.id }, { locationId: birch.id }];
  await assertInTheWay(linking({ type: "plated" }), "link_not_prep", ["Sub"]);
  await assertInTheWay(linking({ active: false }), "link_hidden", ["Sub"]);
  await assertInTheWay(linking(atAlder), "link_hidden", ["Sub"]);
  await assertInTheWay(linking(atAlder, atBirch), "link_hidden", ["Sub"]);
  assert.equal((await linking(atAlder, { ...atAlder, type: "cocktail" })).version, 1);
});

test("a sub recipe cannot be taken from under its dishes", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const mayo = await addRecipe("Mayo");
  const aioli = await addRecipe("Aioli", { linkedIds: [mayo.id] });
  const fries = await addRecipe("Fries", { type: "plated", linkedIds: [aioli.id] });
  await assertInTheWay(editRecipe(mayo, { type: "plated" }), "used_as_prep", ["Aioli"]);
  await assertInTheWay(editRecipe(mayo, { locationId: alder.id }), "used_elsewhere", ["Aioli"]);
  await assertInTheWay(editRecipe(mayo, { active: false }), "used_by_active", ["Aioli", "Fries"]);

  const deactivate = (alsoDeactivate) => editRecipe(mayo, { active: false, alsoDeactivate });
  const activeCount = async () =>
    (await admin.get("/catalog")).items.filter(({ active }) => active).length;
  await assertInTheWay(deactivate([aioli.id]), "used_by_active", ["Fries"]);
  assert.equal(await activeCount(), 3);
  await deactivate([aioli.id, fries.id]);
  assert.equal(await activeCount(), 0);
});

test("a restored version is held to the rules on links", async ({
  admin,
  addRecipe,
  editRecipe,
}) => {
  const mayo = await addRecipe("Mayo");
  const slaw = await addRecipe("Slaw", { linkedIds: [mayo.id] });
  await editRecipe(slaw, { linkedIds: [] });
  await editRecipe(mayo, { active: false });
  const restoring = admin.post(`/recipes/${slaw.id}/restore`, { version: 2, restoreVersion: 1 });
  await assertInTheWay(restoring, "link_hidden", ["Mayo"]);
});
