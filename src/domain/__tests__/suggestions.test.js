import assert from "node:assert/strict";
import { test } from "node:test";
import { linkSuggester, suggestAllergens } from "../suggestions.js";

const allergensOf = (item) => suggestAllergens([{ item }]).map(({ allergen }) => allergen);

test("hidden allergens are suggested, in English and Spanish", () => {
  const cases = {
    Mayonnaise: ["egg"],
    Anglerfish: ["fish"],
    Crayfish: ["shellfish"],
    "Worcestershire sauce": ["fish"],
    "Za'atar": ["sesame"],
    tahini: ["sesame"],
    orgeat: ["tree nut"],
    "soy sauce": ["wheat", "soy"],
    "peanut butter": ["peanut"],
    "almond flour": ["tree nut"],
    "half-and-half": ["milk"],
    "coconut milk or cream": ["milk"],
    "coconut/cream": ["milk"],
    "rice & flour": ["wheat"],
    AP: ["wheat"],
    kimchi: ["fish", "shellfish"],
    lager: ["wheat"],
    camarones: ["shellfish"],
    ajonjolí: ["sesame"],
    "harina de trigo": ["wheat"],
  };
  for (const [item, allergens] of Object.entries(cases))
    assert.deepEqual(allergensOf(item), allergens, item);
});

test("look-alikes are not", () => {
  const items = [
    "eggplant",
    "nutmeg",
    "ginger beer",
    "Swiss chard",
    "corn tortillas",
    "coconut milk",
    "buckwheat flour",
    "butternut squash",
    "cream of tartar",
    "oyster mushrooms",
    "nuez moscada",
    "harina de maíz",
    "oil for the pan",
  ];
  assert.deepEqual(suggestAllergens(items.map((item) => ({ item }))), []);
});

test("an allergen in an ingredient's note counts", () => {
  assert.deepEqual(suggestAllergens([{ item: "oil", note: "or butter" }]), [
    { allergen: "milk", item: "oil" },
  ]);
});

test("an unlinked ingredient that names a prep is offered as a link", () => {
  const preps = [
    { id: "a", name: "Jalapeño Aioli" },
    { id: "b", name: "Garlic Oil" },
    { id: "c", name: "Pickled Onion" },
  ];
  const ingredients = [
    { item: "house jalapeno aioli (see recipe)" },
    { item: "garlic" },
    { item: "Onions, pickled" },
    { item: "Garlic Oil", recipeId: "b" },
  ];
  assert.deepEqual(linkSuggester(preps)(ingredients), [
    { index: 0, recipeId: "a" },
    { index: 2, recipeId: "c" },
  ]);
});
