import assert from "node:assert/strict";
import { test } from "node:test";
import { choicesOf, onBothStores, sheetOf } from "./importing.js";
import { codesOf } from "./readersFixtures.js";

const AIOLI = { Name: "Aioli", Ingredients: "6 yolks; 1 qt oil", Method: "Blend." };
const BRINE = { Name: "Brine", Ingredients: "1 gal water; 1 cup salt", Method: "Boil." };

onBothStores("Importing", (newGroup) => {
  test("a file's allergens are doubted when an ingredient names a prep that has others", async () => {
    const group = await newGroup();
    const preview = await group.preview(
      sheetOf(
        { ...AIOLI, Allergens: "egg" },
        { ...AIOLI, Name: "Fry Sauce", Ingredients: "1 qt Aioli", Allergens: "none" },
        { ...AIOLI, Name: "Burger", Ingredients: "1 oz fry sauce; 1 bun", Allergens: "wheat" },
        { ...AIOLI, Name: "Slaw", Ingredients: "1 cup Aioli; 1 cabbage", Allergens: "egg" },
      ),
    );
    assert.deepEqual(
      preview.recipes.map(({ allergensChecked }) => allergensChecked),
      [true, false, false, true],
    );
    await group.commit(preview, choicesOf(preview));
    const doubted = (await group.book()).filter(({ allergensStale }) => allergensStale);
    assert.deepEqual(
      doubted.map(({ name }) => name),
      ["Burger", "Fry Sauce"],
    );
  });

  test("namesakes with the same foods each keep their own content on a repeat", async () => {
    const group = await newGroup();
    const sheet = sheetOf(...[1, 2, 3, 4, 5].map((days) => ({ ...BRINE, "Shelf life": days })));
    const first = await group.preview(sheet);
    await group.commit(first, choicesOf(first));
    const again = await group.preview(sheet);
    const updates = again.recipes.map(({ index, match }) => ({
      index,
      action: "update",
      version: match.version,
    }));
    assert.equal((await group.commit(again, updates)).updated, 0);
  });

  test("a preview tells new from matching, places each problem and saves nothing", async () => {
    const group = await newGroup();
    const stored = await group.addRecipe("AÏOLI");
    const long = { ...BRINE, Name: "Brine for pork chops and chicken", "Shelf life": "a while" };
    const preview = await group.preview({
      ...sheetOf(AIOLI, long, AIOLI, { ...long, Method: "Stir.", "Shelf life": "" }),
      "rota.txt": "Monday: Ana",
    });
    assert.deepEqual(
      preview.recipes.map(({ action, match, labelName }) => [action, match?.id, labelName]),
      [
        ["skip", stored.id, "AÏOLI"],
        ["create", undefined, "Brine for pork chops…"],
        ["create", undefined, "Brine for pork chops…"],
      ],
    );
    assert.deepEqual(
      preview.problems.map(({ file, row, code }) => `${file} ${row} ${code}`),
      [
        "book.csv 3 unreadShelfLife",
        "rota.txt null noRecipes",
        "book.csv 4 repeated",
        "book.csv 5 sameName",
      ],
    );
    assert.deepEqual(await group.book(), [stored]);

    await group.commit(preview, [{ index: 1, action: "create" }]);
    const [skipped, created, ...others] = await group.book();
    assert.deepEqual([skipped, others], [stored, []]);
    assert.deepEqual(
      [created.allergens, created.shelfLifeDays, created.labelName],
      [null, null, "Brine for pork chops…"],
    );
  });

  test("an answer about a column, and values set for many, are what is saved", async () => {
    const group = await newGroup();
    const first = await group.preview(sheetOf({ ...AIOLI, Watch: "egg" }, BRINE));
    const [{ id, column, samples }] = first.questions;
    assert.deepEqual([column, samples, codesOf(first)], ["Watch", ["egg"], ["unansweredColumn"]]);

    const answer = () =>
      group.admin.post(`/imports/${first.id}/answers`, { answers: { [id]: "allergens" } });
    const second = await answer();
    assert.deepEqual([second.questions, second.problems], [[], []]);
    const locationId = group.locations[1].id;
    const set = {
      type: "plated",
      category: "Sauces",
      station: "Grill",
      shelfLifeDays: 0,
      locationId,
    };
    await group.commit(second, choicesOf(second, set));
    const [aioli, brine] = await group.book();
    assert.deepEqual(aioli, { ...aioli, ...set, allergens: ["egg"] });
    assert.deepEqual(brine, { ...brine, ...set, allergens: null });
    await assert.rejects(answer, { code: "import_closed" });
  });

  test("one refused recipe keeps all the others out", async () => {
    const group = await newGroup();
    const aioli = await group.addRecipe("Aioli");
    await group.addRecipe("Burger", { type: "plated", linkedIds: [aioli.id] });
    const before = await group.book();
    const preview = await group.preview(sheetOf({ ...BRINE, "Only at location": "Cedar" }, AIOLI));
    const [brine] = choicesOf(preview);
    const refusals = [
      [choicesOf(preview, { type: "plated" }), "used_as_prep"],
      [choicesOf(preview, { version: 7 }), "import_outdated"],
      [[brine, brine], "invalid"],
      [[brine, { index: 2, action: "create" }], "invalid"],
    ];
    for (const [choices, code] of refusals)
      await assert.rejects(group.commit(preview, choices), { code });
    assert.deepEqual(await group.book(), before);
    assert.equal((await group.allLocations()).length, 2);
    assert.deepEqual((await group.admin.get("/imports")).items, []);

    const summary = await group.commit(preview);
    assert.deepEqual([summary.created, summary.updated], [1, 1]);
    assert.deepEqual((await group.admin.get("/imports")).items, [summary]);
  });

  test("repeated and racing imports make each recipe once", async () => {
    const group = await newGroup();
    const files = sheetOf(AIOLI, BRINE);
    const previews = await Promise.all([group.preview(files), group.preview(files)]);
    const [a, b, ...repeats] = await Promise.all(
      [...previews, ...previews].map((each) => group.commit(each)),
    );
    assert.deepEqual([a.created + b.created, repeats], [2, [a, b]]);
    assert.deepEqual(await group.commit(previews[0]), a);

    const again = await group.importAll(files);
    assert.deepEqual([again.created, again.updated], [0, 0]);
    assert.deepEqual(
      (await group.book()).map(({ version }) => version),
      [1, 1],
    );
  });

  test("only an organization's own admins reach its imports and exports", async () => {
    const [group, other] = [await newGroup(), await newGroup()];
    const manager = await group.addPerson("Max", "manager");
    const preview = await group.preview(sheetOf(AIOLI));
    await assert.rejects(other.commit(preview), { status: 404 });
    await assert.rejects(other.undo(await group.commit(preview)), { status: 404 });
    for (const path of ["/imports", "/export/book.zip", "/export/book.xlsx"])
      await assert.rejects(manager.get(path), { status: 403 });
  });
});
