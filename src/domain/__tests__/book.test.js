import assert from "node:assert/strict";
import { test } from "node:test";
import { indexById } from "../../utils/collections.js";
import { matcherFor, openBook } from "../book.js";

const BLANK = { nameEs: "", category: "", ingredients: [], allergens: [], linkedIds: [] };
const RECIPES = indexById(
  [
    { name: "Jalapeño Relish", category: "Sauces" },
    { name: "Crème Fraîche", allergens: ["milk"], category: "Dairy" },
    { name: "Aioli", allergens: ["egg"], category: "Sauces" },
    {
      name: "Shrimp Roll",
      nameEs: "Bollo de camarón",
      ingredients: [{ item: "Aioli" }],
      linkedIds: ["Aioli"],
    },
    { name: "Relish Tray", allergens: null },
  ].map((recipe) => ({ ...BLANK, id: recipe.name, ...recipe })),
);
const book = openBook(RECIPES, "en");
const names = (request, from = book) => from.search(request).found.map(({ name }) => name);

const QUERIES = {
  jalapeno: "Jalapeño Relish",
  CREME: "Crème Fraîche",
  " aio ": "Aioli",
  "fraiche  cr": "Crème Fraîche",
};
for (const [query, name] of Object.entries(QUERIES)) {
  test(`"${query}" finds ${name} in the book and in a picker`, () => {
    assert.deepEqual(names({ query }), [name]);
    assert.deepEqual(
      [...RECIPES.keys()].filter((text) => matcherFor(query)(null, text)),
      [name],
    );
  });
}

test("names that start with the query come first, and ingredients last", () => {
  assert.deepEqual(names({ query: "relish" }), ["Relish Tray", "Jalapeño Relish"]);
  const request = { query: "aioli", ingredients: true };
  assert.deepEqual(
    [names(request), book.search(request).namedCount],
    [["Aioli", "Shrimp Roll"], 1],
  );
});

test("either language finds a recipe, and the reader's orders the book", () => {
  assert.deepEqual(names({ query: "camaron" }), ["Shrimp Roll"]);
  assert.deepEqual(names({}, openBook(RECIPES, "es")).slice(0, 2), ["Aioli", "Shrimp Roll"]);
});

test("avoiding an allergen also leaves out what inherits it and what nobody checked", () => {
  assert.deepEqual(names({ avoided: ["egg"] }), ["Crème Fraîche", "Jalapeño Relish"]);
});

test("each category in use is listed once", () => {
  assert.deepEqual(book.valuesOf("category"), ["Dairy", "Sauces"]);
});
