import assert from "node:assert/strict";
import { test } from "node:test";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { TWO_RECIPES, codesOf, read, withoutSources, workbookOf } from "./readersFixtures.js";

const STEPS = "1. Blend the yolks.\n2. Stream in the oil.";
const BRINE = "Slice and cover with brine.";
const AIOLI_CARD = [
  ["Recipe card"],
  ["Name:", "Jalapeño Aioli", "", "Yield:", 2, "qt"],
  ["Shelf life", "3 days", "", "Allergens: Egg"],
  ["Ingredient", "Qty", "Unit", "Unit cost", "Total cost"],
  ["egg yolks", 6, "", 0.2, 1.2],
  ["olive oil", 1.5, "qt", 8, 12],
  ["Salt"],
  ["Total", "", "", "", 13.2],
  ["Method"],
  [1, "Blend the yolks."],
  [2, "Stream in the oil."],
];
const ONION_CARD = [
  ["Recipe card"],
  ["Name:", "Pickled Onion", "", "Yield:", "1 qt"],
  ["Shelf life", "", "", "Allergens"],
  ["Qty", "Unit", "Item", "Cost"],
  ["2-3", "", "red onions", 1],
  ["1/2", "cup", "sugar", 0.3],
  ["Method:", BRINE],
];
const LAYOUTS = {
  "a row per recipe, under a title": [
    ["Cold station, winter menu"],
    [],
    ["RECIPE", "Ingredients", "Method", "Yield", "Allergens", "Shelf Life", "Cost"],
    [
      "Jalapeño Aioli",
      "6 egg yolks\n1 1/2 qt olive oil\nSalt",
      STEPS,
      "2 qt",
      "Eggs",
      "72 hours",
      9,
    ],
    [],
    ["Pickled Onion", "2-3 red onions, 1/2 cup sugar", BRINE, "1 qt"],
  ],
  "a row per ingredient, named once": [
    [
      "Receta",
      "Cantidad",
      "Unidad",
      "Ingrediente",
      "Preparación",
      "Rendimiento",
      "Alérgenos",
      "Vida útil",
    ],
    ["Jalapeño Aioli", 6, "", "egg yolks", STEPS, "2 qt", "huevo", "3 días"],
    ["", "1,5", "qt", "olive oil"],
    ["", "", "", "Salt"],
    ["Pickled Onion", "2-3", "", "red onions", BRINE, "1 qt"],
    ["", "1/2", "cup", "sugar"],
  ],
  "a row per ingredient, named each time and out of order": [
    ["Item", "Amount", "Dish", "Steps", "Yield", "Allergens", "Shelf life (days)"],
    ["egg yolks", "6", "Jalapeño Aioli", STEPS, "2 qt", "egg", 3],
    ["olive oil", "1.5 qt", "Jalapeño Aioli", STEPS, "2 qt", "none", 3],
    ["red onions", "2-3", "Pickled Onion", BRINE, "1 qt"],
    ["Salt", "", "Jalapeño Aioli", STEPS, "2 qt", "", 3],
    ["sugar", "½ cup", "Pickled Onion", BRINE, "1 qt"],
  ],
  "stacked cards": [...AIOLI_CARD, [], ...ONION_CARD],
};

for (const [layout, rows] of Object.entries(LAYOUTS)) {
  test(`${layout} reads the same however it is saved`, async () => {
    const files = [
      ["book.csv", Papa.unparse(rows)],
      ["windows.csv", iconv.encode(Papa.unparse(rows, { delimiter: ";" }), "windows-1252")],
      ["unicode.txt", iconv.encode(Papa.unparse(rows, { delimiter: "\t" }), "utf-16")],
      ["pasted.txt", Papa.unparse(rows, { delimiter: "\t" })],
      ["book.xlsx", await workbookOf({ Sheet1: rows })],
    ];
    for (const [name, content] of files) {
      const result = await read(name, content);
      assert.deepEqual([name, withoutSources(result), result.problems], [name, TWO_RECIPES, []]);
    }
  });
}

test("a card on each sheet, with merged cells and formulas", async () => {
  const sheets = { Aioli: AIOLI_CARD, Onion: ONION_CARD, Prices: [["Oil", 8]] };
  const bytes = await workbookOf(sheets, (sheet) => {
    sheet.mergeCells("B2:C2");
    sheet.getCell("B5").value = { formula: "2*3", result: 6 };
  });
  const result = await read("cards.xlsx", bytes);
  assert.deepEqual(withoutSources(result), TWO_RECIPES);
  assert.deepEqual(codesOf(result), ["skippedSheet"]);
});

test("an amount that Excel turned into a date is reported, never guessed", async () => {
  const rows = [
    ["Name", "Qty", "Unit", "Ingredient"],
    ["Brine", new Date("2027-01-02"), "cup", "salt"],
    ["", "2-Jan", "", "limes"],
  ];
  const result = await read("book.xlsx", await workbookOf({ Sheet1: rows }));
  assert.deepEqual(
    result.recipes[0].ingredients.map(({ qty }) => qty),
    [null, null],
  );
  assert.deepEqual(
    result.problems.map(({ code, row }) => [code, row]),
    [
      ["unreadAmount", 2],
      ["unreadAmount", 3],
    ],
  );
});

test("French Toast and Protein French Toast are two recipes", async () => {
  const { recipes } = await read(
    "a.csv",
    "Name,Qty,Ingredient\nFrench Toast,2,eggs\nProtein French Toast,4,eggs",
  );
  assert.deepEqual(
    recipes.map(({ name }) => name),
    ["French Toast", "Protein French Toast"],
  );
});

test("a recipe without ingredients gets a note, and none are invented", async () => {
  const result = await read("a.csv", "Name,Ingredients,Method\nToast,,Toast 2 slices of bread.");
  assert.deepEqual(result.recipes[0].ingredients, []);
  assert.deepEqual(codesOf(result), ["noIngredients"]);
});

test("an ambiguous column is asked about, and the answer settles it", async () => {
  const csv = "Name,Ingredients,Description\nBrine,1 cup salt,Boil it";
  const asked = await read("a.csv", csv);
  const [{ id, ...question }] = asked.questions;
  assert.deepEqual(question, {
    file: "a.csv",
    column: "Description",
    samples: ["Boil it"],
    options: ["procedureEn", "notes"],
  });
  assert.deepEqual(codesOf(asked), ["unansweredColumn"]);
  for (const [answer, procedure] of [
    ["procedureEn", "Boil it"],
    ["ignore", ""],
  ]) {
    const { recipes, problems, questions } = await read("a.csv", csv, {
      answers: { [id]: answer },
    });
    assert.deepEqual([recipes[0].procedureEn, problems, questions], [procedure, [], []]);
  }
});

test("a list of foods is refused as holding no recipes", async () => {
  const result = await read(
    "foods.csv",
    "Category,Name,Shelf life\n7,Butter,2 months\n7,Buttermilk,2 weeks",
  );
  assert.deepEqual(codesOf(result), ["noRecipes"]);
});

test("the exported spreadsheet reads back whole", async () => {
  const csv = `Name,Spanish name,Label name,Type,Category,Station,Yield,Shelf life (days),Storage,Spanish storage,Allergens,Procedure,Spanish procedure,Heading,Quantity,Unit,Ingredient,Spanish ingredient,Ingredient note
Pesto,Pesto verde,PESTO,prep,Sauces,Pantry,1 qt,0,Walk-in,Cámara,"milk, tree nut","Toast.\nBlend.","Tostar.\nLicuar.",Base,1/3,cup,pine nuts,piñones,toasted
,,,,,,,,,,,,,,0.005,kg,2% milk,,
Pesto,,,plated,,,,,,,none,Spoon.,,,,,Juice of 3 limes,,`;
  const result = await read("book.csv", csv);
  const [first, second] = withoutSources(result);
  assert.deepEqual(first, {
    name: "Pesto",
    nameEs: "Pesto verde",
    labelName: "PESTO",
    type: "prep",
    category: "Sauces",
    station: "Pantry",
    yieldText: "1 qt",
    shelfLifeDays: 0,
    storage: "Walk-in",
    storageEs: "Cámara",
    allergens: ["milk", "tree nut"],
    procedureEn: "Toast.\nBlend.",
    procedureEs: "Tostar.\nLicuar.",
    ingredients: [
      {
        qty: 1 / 3,
        unit: "cup",
        item: "pine nuts",
        itemEs: "piñones",
        note: "toasted",
        group: "Base",
      },
      { qty: 0.005, unit: "kg", item: "2% milk" },
    ],
  });
  assert.deepEqual(
    [second.allergens, second.ingredients],
    [[], [{ qty: null, unit: "", item: "Juice of 3 limes" }]],
  );
  assert.deepEqual(result.problems, []);
});

async function readCell(header, text) {
  const result = await read(
    "a.csv",
    Papa.unparse([
      ["Name", "Ingredients", header],
      ["Brine", "1 cup salt", text],
    ]),
  );
  return { ...result.recipes[0], codes: codesOf(result) };
}

test("allergens count as checked only when every word was understood", async () => {
  const cases = [
    ["", null, false],
    ["N/A", null, false],
    ["None", [], false],
    ["Not checked", null, false],
    ["Contains dairy & tree-nuts (almonds)", ["milk", "tree nut"], false],
    ["Shell fish; ajonjolí y maní", ["shellfish", "peanut", "sesame"], false],
    ["egg, mustard", ["egg"], true],
    ["egg, not checked", ["egg"], true],
    ["nuts", ["tree nut"], true],
    ["gluten-free", null, true],
    ["sesme", null, true],
    ["may contain soy", ["soy"], true],
    ["none?", null, true],
  ];
  for (const [text, allergens, isStale] of cases) {
    const recipe = await readCell("Allergens", text);
    assert.deepEqual(
      [text, recipe.allergens, recipe.allergensStale ?? false, recipe.codes],
      [text, allergens, isStale, isStale ? ["unreadAllergens"] : []],
    );
  }
});

test("a shelf life rounds to the safe side", async () => {
  const cases = {
    5: 5,
    "3-5 days": 3,
    "36 hours": 1,
    "4 hrs": 0,
    "2 semanas": 14,
    "one week": 7,
    "2 years": 365,
    "3 months frozen, 4 days thawed": 4,
    "same day": 0,
    "-3": null,
    "until used": null,
    "2027-03-05": null,
    "a few hours, or 3 days chilled": null,
    46086: null,
  };
  for (const [text, days] of Object.entries(cases)) {
    assert.equal((await readCell("Shelf life", text)).shelfLifeDays, days, text);
  }
  assert.equal((await readCell("Shelf life (hours)", "48")).shelfLifeDays, 2);
});

test("allergen tick columns are read, and a doubtful one leaves them unchecked", async () => {
  const { recipes } = await read(
    "a.csv",
    "Name,Method,Milk,Egg,May contain\nA,Mix,x,no,\nB,Mix,,yes,peanut\nC,Mix",
  );
  assert.deepEqual(
    recipes.map(({ allergens, allergensStale }) => [allergens, allergensStale]),
    [
      [["milk"], undefined],
      [["egg", "peanut"], true],
      [null, undefined],
    ],
  );
});

test("numbered columns, and a list with labels beside it, keep every ingredient", async () => {
  const sheets = [
    "Name,Ingredient 1,Qty 1,Ingredient 2,Qty 2,Allergens\nSour,Gin,2 oz,Lime,1 oz,egg",
    "Name:,Sour\nIngredient,Qty,,Allergens:,Egg\nGin,2 oz,,Station:,Bar\nLime,1 oz",
  ];
  for (const csv of sheets) {
    const [{ ingredients, allergens }] = (await read("a.csv", csv)).recipes;
    assert.deepEqual(ingredients, [
      { qty: 2, unit: "oz", item: "Gin" },
      { qty: 1, unit: "oz", item: "Lime" },
    ]);
    assert.deepEqual(allergens, ["egg"]);
  }
});
