import assert from "node:assert/strict";
import { test } from "node:test";
import { contentOf } from "../../../src/domain/recipes.js";
import { choicesOf, onBothStores, sheetOf } from "./importing.js";

const YOLKS = { qty: 6, unit: "", item: "yolks", itemEs: "yemas" };
const STORED = {
  ingredients: [YOLKS, { qty: 1, unit: "qt", item: "oil", itemEs: "aceite" }],
  allergens: ["egg"],
  procedureEn: "1. Blend.\n2. Chill.",
  procedureEs: "1. Licuar.\n2. Enfriar.",
};
const SAME = "6 yolks; 1 qt oil";
const CHANGED = "6 yolks; 1 qt sesame oil";

async function addAll(group, names) {
  const added = [];
  for (const name of names) added.push(await group.addRecipe(name, STORED));
  return added;
}

onBothStores("Updating and undoing", (newGroup) => {
  test("changed ingredients keep the old badges and add not checked, however often imported", async () => {
    const group = await newGroup();
    const cases = [
      [{ Name: "A", Ingredients: CHANGED }, ["egg"], false],
      [{ Name: "B", Ingredients: CHANGED, Allergens: "none" }, ["egg"], false],
      [{ Name: "C", Ingredients: CHANGED, Allergens: "sesame" }, ["egg", "sesame"], false],
      [{ Name: "D", Ingredients: `${SAME}, or peanut oil` }, ["egg"], false],
      [{ Name: "E", Ingredients: "2 qt oil; 12 yolks" }, ["egg"], true],
      [{ Name: "F", Ingredients: SAME, Allergens: "egg, soy" }, ["egg", "soy"], true],
    ];
    await addAll(group, "ABCDEF");
    const expected = cases.map(([, ...outcome]) => outcome);
    for (const round of ["first", "again"]) {
      const preview = await group.preview(sheetOf(...cases.map(([row]) => row)));
      await group.commit(preview);
      const shown = preview.recipes.map((each) => [each.allergens, each.allergensChecked]);
      const saved = (await group.book()).map((each) => [each.allergens, !each.allergensStale]);
      assert.deepEqual([shown, saved], [expected, expected], round);
    }
    const device = { locationId: group.locations[0].id, deviceId: "line" };
    const { items } = await group.admin.get("/updates/unacknowledged", device);
    assert.deepEqual(items.map(({ recipeName }) => recipeName).sort(), [..."ABCDF"]);
  });

  test("Spanish falls behind with its English, and blanks erase nothing", async () => {
    const group = await newGroup();
    await addAll(group, "ABCDE");
    await group.importAll(
      sheetOf(
        { Name: "A", Method: "Whisk." },
        { Name: "B", Method: "Whisk.", "Spanish procedure": STORED.procedureEs },
        { Name: "C", Method: "Whisk.", "Spanish procedure": "Batir." },
        { Name: "D", "Spanish procedure": "Batir." },
        { Name: "E", Ingredients: CHANGED, Method: "Blend.\nChill." },
      ),
    );
    const book = await group.book();
    assert.deepEqual(
      book.map((each) => [each.procedureEn, each.procedureEs, each.spanishStale]),
      [
        ["Whisk.", STORED.procedureEs, true],
        ["Whisk.", STORED.procedureEs, true],
        ["Whisk.", "Batir.", false],
        [STORED.procedureEn, "Batir.", false],
        [STORED.procedureEn, STORED.procedureEs, false],
      ],
    );
    assert.deepEqual([book[0].ingredients, book[0].shelfLifeDays], [STORED.ingredients, 3]);
    assert.deepEqual(book[4].ingredients, [YOLKS, { qty: 1, unit: "qt", item: "sesame oil" }]);
  });

  test("undo deactivates and restores, and names what was since edited or linked", async () => {
    const group = await newGroup();
    const [original] = await addAll(group, "ABC");
    const summary = await group.importAll(
      sheetOf(...[..."ABCDEF"].map((Name) => ({ Name, Ingredients: CHANGED }))),
    );
    const [, b, c, , e, f] = await group.book();
    for (const recipe of [b, e]) await group.editRecipe(recipe, { station: "Grill" });
    await group.addRecipe("G", { linkedIds: [c.id, f.id] });
    const before = await group.book();

    const { undone, skipped } = await group.undo(summary);
    assert.deepEqual(
      [undone, skipped.map(({ name, reason }) => `${name} ${reason}`)],
      [2, ["B edited", "C linked", "E edited", "F linked"]],
    );
    const expected = before.with(0, original).with(3, { ...before[3], active: false });
    assert.deepEqual((await group.book()).map(contentOf), expected.map(contentOf));
    await assert.rejects(group.undo(summary), { code: "import_closed" });
  });

  test("an import after an undo keeps none of the undone values and makes no duplicate", async () => {
    const group = await newGroup();
    const wrong = await group.preview(sheetOf({ Name: "A", Ingredients: SAME, Allergens: "none" }));
    await group.undo(await group.commit(wrong, choicesOf(wrong, { shelfLifeDays: 30 })));

    const right = await group.preview(sheetOf({ Name: "A", Ingredients: SAME }));
    assert.deepEqual([right.recipes[0].action, right.recipes[0].match], ["create", null]);
    const summary = await group.commit(right);
    const states = async () =>
      (await group.book()).map((each) => [each.active, each.allergens, each.shelfLifeDays]);
    assert.deepEqual([summary.created, await states()], [1, [[true, null, null]]]);
    await group.undo(summary);
    assert.deepEqual(await states(), [[false, null, null]]);
  });
});
