import assert from "node:assert/strict";
import { test } from "node:test";
import { TWO_RECIPES, codesOf, documentOf, read, withoutSources, word } from "./readersFixtures.js";

const { line, bold, heading, bullet, step, table, corrected } = word;
const AIOLI = ["6 egg yolks", "1½ qt olive oil", "Salt"];
const AIOLI_STEPS = ["Blend the yolks.", "Stream in the oil."];
const ONION = ["2-3 red onions", "1/2 cup sugar"];
const BRINE = "Slice and cover with brine.";
const PLAIN = `Jalapeño Aioli\nYield: 2 qt | Shelf life: 3 days\nINGREDIENTS\n${AIOLI.join("\n")}\nMETHOD\n${AIOLI_STEPS.join("\n")}\nAllergens: egg\n\nPickled Onion\nMakes 1 qt\nIngredients:\n${ONION.join("\n")}\nMethod: ${BRINE}`;

const FILES = {
  "labelled.txt": PLAIN,
  "without-gaps.txt": PLAIN.replace("\n\n", "\n"),
  "unlabelled.txt": `Jalapeño Aioli\nYield: 2 qt\n\n${AIOLI.join("\n")}\n\n${AIOLI_STEPS.join("\n")}\nShelf life: 3 days\nContains: egg\n\nPickled Onion\nYield: 1 qt\n${ONION.join("\n")}\n1. ${BRINE}`,
  "chapters.md": `# Sauces\n\n## Jalapeño Aioli\n- **Yield:** 2 qt\n### Ingredients\n- 6 egg yolks\n- 1½ qt [olive oil](/oil)\n- Salt\n### Directions\n1. Blend the\n   yolks.\n2. Stream in the *oil*.\n### Allergens\n- Egg\n### Shelf life\n3 days\n### Sources\nA book\n\n# Pickles\n\n## Pickled Onion\nYield: 1 qt\n\n| Qty | Unit | Ingredient |\n|---|---|---|\n| 2-3 | | red onions |\n| 1/2 | cup | sugar |\n\n### Directions\n${BRINE}`,
  "plain.docx": documentOf(PLAIN.split("\n").map(line)),
  "headings.docx": documentOf([
    heading(1, "Jalapeño Aioli"),
    line("Yield: 2 qt\tShelf life: 3 days"),
    line("Allergens: Egg"),
    bold("Ingredients"),
    ...AIOLI.map(bullet),
    bold("Method"),
    ...AIOLI_STEPS.map(step),
    heading(1, "Pickled Onion"),
    line("Yield: 1 qt"),
    bold("Ingredients"),
    bullet(ONION[0]),
    corrected("1 ", ONION[1]),
    bold("Method"),
    step(BRINE),
  ]),
  "bold-titles.docx": documentOf([
    bold("Jalapeño Aioli"),
    table([
      ["Yield", "Shelf life", "Allergens"],
      ["2 qt", "3 days", "Egg"],
    ]),
    table([
      ["Ingredients", "Method"],
      [AIOLI.join("\n"), AIOLI_STEPS.join("\n")],
    ]),
    bold("Pickled Onion"),
    table([
      ["Yield", "1 qt"],
      ["Ingredients", ONION.join("\n")],
      ["Method", BRINE],
    ]),
  ]),
  "schema.json": JSON.stringify({
    "@graph": [
      { "@type": "WebPage", name: "Sauces" },
      {
        "@type": ["Recipe"],
        name: "Jalape&ntilde;o Aioli",
        recipeYield: ["2", "2 qt"],
        recipeIngredient: AIOLI,
        recipeInstructions: AIOLI_STEPS.map((text) => ({ "@type": "HowToStep", text })),
        allergens: ["egg"],
        shelf_life_days: 3,
      },
      {
        title: "Pickled Onion",
        yield: "1 qt",
        steps: `<p>${BRINE}</p>`,
        ingredients: [
          { name: "red onions", amount: 2, amount_max: 3 },
          { name: "sugar", amount: 0.5, amount_max: 0, units: "cup" },
        ],
      },
    ],
  }),
};

for (const [name, content] of Object.entries(FILES)) {
  test(`${name} gives both recipes`, async () => {
    const result = await read(name, await content);
    assert.deepEqual([withoutSources(result), result.problems], [TWO_RECIPES, []]);
  });
}

test("a Spanish recipe with front matter fills both procedures", async () => {
  const markdown =
    "---\ntitle: Ají\nporciones: 6\n---\n# Ají casero\n## 📝 Ingredientes\n### Base\n- 2 tazas de cilantro\n## Preparación\n1. Pica el cilantro con la cebolla.";
  const result = await read("a.jsonl", `${JSON.stringify({ markdown })}\n{broken`);
  const [recipe] = result.recipes;
  assert.deepEqual([recipe.name, recipe.yieldText], ["Ají", "6 porciones"]);
  assert.deepEqual(recipe.ingredients, [{ qty: 2, unit: "cup", item: "cilantro", group: "Base" }]);
  assert.equal(recipe.procedureEn, "Pica el cilantro con la cebolla.");
  assert.equal(recipe.procedureEs, recipe.procedureEn);
  assert.deepEqual(
    result.problems.map(({ code, row }) => [code, row]),
    [["brokenRow", 2]],
  );
});

test("sections keep their names, and garnish and glass end the procedure", async () => {
  const recipeInstructions = [
    { "@type": "HowToSection", name: "Build", itemListElement: [{ text: "Stir." }] },
  ];
  const { recipes } = await read(
    "a.json",
    JSON.stringify({
      "@type": "Recipe",
      name: "Negroni",
      garnish: "Orange",
      glass: "Rocks",
      recipeInstructions,
    }),
  );
  assert.equal(recipes[0].procedureEn, "Build:\nStir.\nNotes:\nGarnish: Orange\nGlass: Rocks");
});

test("an allergen list that runs over several lines is read to its end", async () => {
  const { recipes } = await read(
    "a.txt",
    "Satay\nAllergens: soy\npeanut\nIngredients\n1 cup peanuts\nMethod\nBlend.",
  );
  assert.deepEqual(recipes[0].allergens, ["peanut", "soy"]);
});

test("our own export passes through untouched", async () => {
  const recipe = {
    ...TWO_RECIPES[0],
    procedureEn: "1. Blend.\n\n2. Chill.",
    ingredients: [{ qty: 1, unit: "Ladle", item: "Stock:", recipeId: "b" }],
    id: "a",
    linkedIds: ["b"],
    active: false,
    locationName: null,
    allergensStale: true,
    spanishStale: false,
    media: [{ kind: "photo", path: "files/1.jpg" }],
    pdf: null,
  };
  const recipes = [recipe, { ...recipe, allergens: ["mustard"] }];
  const result = await read(
    "book.json",
    JSON.stringify({ format: "ninthpan-book", version: 1, recipes }),
  );
  assert.deepEqual([withoutSources(result), codesOf(result)], [[recipe], ["brokenRow"]]);
});

test("a recipe jotted without labels or full stops still parts into list and steps", async () => {
  for (const text of [
    "Aioli\nSalt\n4 yolks\n2 cups oil\nWhisk until thick\nChill",
    "Aioli\n\nSalt\n4 yolks\n2 cups oil\n\nWhisk until thick\nChill",
  ]) {
    const [{ name, ingredients, procedureEn }] = (await read("pasted.txt", text)).recipes;
    assert.deepEqual(
      [name, ingredients.map(({ item }) => item), procedureEn],
      ["Aioli", ["Salt", "yolks", "oil"], "Whisk until thick\nChill"],
    );
  }
});
