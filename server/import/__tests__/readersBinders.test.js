import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import { codesOf, documentOf, read, word, workbookOf } from "./readersFixtures.js";

const linesOf = ({ ingredients }) =>
  ingredients.map(({ group, qty, unit, item, note }) =>
    [group && `${group}:`, qty, unit, item, note && `(${note})`].filter(Boolean).join(" "),
  );
const outlineOf = ({ recipes }) =>
  recipes.map((recipe) => [recipe.name, linesOf(recipe), recipe.procedureEn]);

const ALFREDO = ["Alfredo", ["1.5 qt cream", "12 oz parmesan"], "Reduce."];
const CARDS = {
  "what was bought beside what is used":
    "Item,Pack size,Purchase unit,Recipe qty,Recipe unit\ncream,12,qt,1.5,qt\nparmesan,5,lb,12,oz",
  "banners over repeated headers":
    ",Purchase,,Recipe\nItem,Qty,Unit,Qty,Unit\ncream,12,qt,1.5,qt\nparmesan,5,lb,12,oz",
  "a second unit for the price":
    "Item,Qty,Unit,Price,Unit\ncream,1.5,qt,48,case\nparmesan,12,oz,8,lb",
  "two yields":
    "Item,50 servings,,100 servings\n,Weight,Measure,Weight,Measure\ncream,,1.5 qt,,3 qt\nparmesan,12 oz,,24 oz",
  "several batch sizes": "Item,Half batch,1x,2x,Unit\ncream,.75,1.5,3,qt\nparmesan,6,12,24,oz",
  "two lists side by side": "Qty,Unit,Item,Qty,Unit,Item\n1.5,qt,cream,12,oz,parmesan",
  "units in the wrong columns": "Item,Weight,Volume,Unit\ncream,1.5,qt\nparmesan,,,12 oz",
  "prices and signatures under the list":
    "Ingrediants,Amounts\ncream,1.5 qt\nparmesan,12 oz\nSelling price,9\nFactor,3,I.V.A.,16%\nDate modified:,2027-01-04",
  "a cell of amounts beside a cell of foods": 'Qty,Item\n"1.5 qt\n12 oz","cream\nparmesan"',
};

for (const [title, list] of Object.entries(CARDS)) {
  test(`a card with ${title} gives one batch's amounts`, async () => {
    const result = await read("a.csv", `Name:,Alfredo\n${list}\nMethod of preperation\nReduce.`);
    assert.deepEqual([outlineOf(result), result.problems], [[ALFREDO], []]);
  });
}

test("two amounts under one header are reported, and neither is chosen", async () => {
  const result = await read("a.csv", "Name:,Alfredo\nItem,Qty,Unit,Qty,Unit\ncream,3,gal,2,qt");
  assert.deepEqual(
    [linesOf(result.recipes[0]), codesOf(result)],
    [["cream (3, 2 gal, qt)"], ["unreadAmount"]],
  );
});

test("a blank field takes nothing from the row under it", async () => {
  const card = "Name:,Brine\nChef:,,Category:\nConcept:,,Region:\nItem,Qty\nsalt,1 cup";
  const [{ category, procedureEn }] = (await read("a.csv", card)).recipes;
  assert.deepEqual([category, procedureEn], ["", ""]);
});

test("of the allergens printed on a form, only the ticked ones count", async () => {
  for (const ticks of ["Allergens:,Milk,Egg,Soy\n,X,,X", "Allergens:,☒ Milk ☐ Egg ☒ Soy"]) {
    const { recipes } = await read("a.csv", `\ufeffName:,Dip\n${ticks}\nItem,Qty\nmiso,1 cup`);
    assert.deepEqual(recipes[0].allergens, ["milk", "soy"]);
  }
});

test("cells that a program wrote as lists give a line for each entry", async () => {
  for (const cells of [
    ['["1\\u00bd qt cream", "12 oz parmesan"]', '["Reduce."]'],
    ["['1.5 qt cream', \"12 oz parmesan\"]", "['Reduce.']"],
    ['c("1.5 qt cream", "12 oz parmesan")', 'c("Reduce.")'],
  ]) {
    const sheet = Papa.unparse([
      ["title", "ingredients", "steps"],
      ["Alfredo", ...cells],
    ]);
    assert.deepEqual(outlineOf(await read("a.csv", sheet)), [ALFREDO]);
  }
});

const part = (title, line) => `## ${title}\n### Ingredients\n- ${line}\n### Method\nMix.\n`;

test("a dish in parts is one recipe, and one part's facts are not the dish's", async () => {
  const slaw = `${part("Lime slaw", "1 cup mayo")}Allergens: egg\nShelf life: 5 days\n`;
  const result = await read(
    "a.md",
    `# Fish Tacos\n${part("Batter", "2 cups flour")}${slaw}## Assembly\nBuild.`,
  );
  assert.deepEqual(outlineOf(result), [
    [
      "Fish Tacos",
      ["Batter: 2 cup flour", "Lime slaw: 1 cup mayo"],
      "Batter:\nMix.\nLime slaw:\nMix.\nAssembly:\nBuild.\nNotes:\nLime slaw, Shelf life: 5 days",
    ],
  ]);
  const [{ allergens, allergensStale, shelfLifeDays }] = result.recipes;
  assert.deepEqual([allergens, allergensStale, shelfLifeDays], [["egg"], true, null]);
});

test("a chapter of plainly named recipes stays a chapter", async () => {
  const { recipes } = await read(
    "a.md",
    `# Grill station\n${part("Brine", "1 cup salt")}${part("Rub", "1 cup cumin")}`,
  );
  assert.deepEqual(
    recipes.map(({ name }) => name),
    ["Brine", "Rub"],
  );
});

test("a binder may mix labelled recipes, bare ones and prose, which is reported", async () => {
  const brine = ["Brine", ["1 cup salt"], "Mix."];
  const bare = "1.5 qt cream\n12 oz parmesan\n\nReduce.\n";
  const text = await read(
    "a.txt",
    `Brine\nIngredients\n1 cup salt\nMethod\nMix.\n\nAlfredo\n${bare}`,
  );
  assert.deepEqual(outlineOf(text), [brine, ALFREDO]);

  const others =
    "## Greens\n- kale\n- oil\n\n1. Toss the kale well.\n## Toast\nGrill it, then butter it.";
  const markdown = await read("a.md", `${part("Brine", "1 cup salt")}## Alfredo\n${bare}${others}`);
  assert.deepEqual(outlineOf(markdown), [
    brine,
    ALFREDO,
    ["Greens", ["kale", "oil"], "Toss the kale well."],
  ]);
  assert.deepEqual(codesOf(markdown), ["skippedSection"]);
});

test("a jotted card keeps its fields apart, and a time is no ingredient", async () => {
  const text = "Patty\nYield 20    Shelf life 2 days\n.5 lb beef\n.25 oz salt\n2 minutes a side.";
  const result = await read("a.txt", text);
  assert.deepEqual(outlineOf(result), [
    ["Patty", ["0.5 lb beef", "0.25 oz salt"], "2 minutes a side."],
  ]);
  assert.deepEqual([result.recipes[0].yieldText, result.recipes[0].shelfLifeDays], ["20", 2]);
});

test("a Word table that only frames its recipes is read as the text in it", async () => {
  const card = (name) => [`${name}\nIngredients\n1.5 qt cream\n12 oz parmesan`, "Steps\nReduce."];
  const result = await read(
    "a.docx",
    await documentOf([word.table([card("Alfredo"), card("Mornay")])]),
  );
  assert.deepEqual(outlineOf(result), [ALFREDO, ALFREDO.with(0, "Mornay")]);
});

test("a step in a heading's style is kept", async () => {
  const step = "Reduce the cream by half, then whisk.";
  const { recipes } = await read(
    "a.md",
    `# Alfredo\n## Ingredients\n1 qt cream\n## Method\n# ${step}`,
  );
  assert.equal(recipes[0].procedureEn, step);
});

test("a recipe with no title takes its file's name, but pasted text and an order guide don't", async () => {
  const text = "1.5 qt cream\n12 oz parmesan\n\nReduce.";
  assert.deepEqual(outlineOf(await read("Alfredo.txt", text)), [ALFREDO]);
  assert.deepEqual(codesOf(await read("pasted.txt", text)), ["noRecipes"]);
  assert.deepEqual(codesOf(await read("Dairy.csv", "Item,Qty,Unit\ncream,4,case")), ["noRecipes"]);
});

test("a wide sheet of numbered records is no recipe, whatever the sheet is called", async () => {
  const rows = [1, 2, 3].map((id) => [id, "Can", "Beans", 2, 5, "Years", "Pantry"]);
  assert.deepEqual(codesOf(await read("a.xlsx", await workbookOf({ Products: rows }))), [
    "noRecipes",
  ]);
});
