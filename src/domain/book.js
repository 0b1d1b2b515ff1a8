import { compareKeys, foldText, orderByText } from "../utils/text.js";
import { isFreeOf, rollUpAllergens } from "./allergens.js";
import { usesFinder } from "./links.js";

// Kept by recipe object, so a sync that changes one recipe folds only that one again.
const entryCache = new WeakMap();

function entryOf(recipe) {
  if (!entryCache.has(recipe)) {
    const en = foldText(recipe.name);
    const es = recipe.nameEs ? foldText(recipe.nameEs) : en;
    entryCache.set(recipe, { recipe, en, es, items: null });
  }
  return entryCache.get(recipe);
}

function itemsOf(entry) {
  // No key press makes a NUL, so a match never spans two ingredients.
  entry.items ??= foldText(
    entry.recipe.ingredients.map(({ item, itemEs = "" }) => `${item}\0${itemEs}`).join("\0"),
  );
  return entry.items;
}

function wordsOf(query) {
  return foldText(query).split(" ").filter(Boolean);
}

const holdsAll = (key, words) => words.every((word) => key.includes(word));

/** A test for any list or picker: every word of the query, ignoring case and accents. */
export function matcherFor(query) {
  const words = wordsOf(query);
  return (...texts) =>
    words.length === 0 || texts.some((text) => text && holdsAll(foldText(text), words));
}

function rankByQuery(entries, query, searchesIngredients) {
  const words = wordsOf(query);
  if (words.length === 0) return { named: entries, containing: [] };
  const [leading, named, containing] = [[], [], []];
  for (const entry of entries) {
    if (holdsAll(entry.en, words) || holdsAll(entry.es, words)) {
      const leads = entry.en.startsWith(words[0]) || entry.es.startsWith(words[0]);
      (leads ? leading : named).push(entry);
    } else if (searchesIngredients && holdsAll(itemsOf(entry), words)) {
      containing.push(entry);
    }
  }
  return { named: leading.concat(named), containing };
}

/** A Map of recipes, ordered for a reader's language and ready to search on every key. */
export function openBook(recipes, language) {
  const entries = Array.from(recipes.values(), entryOf);
  entries.sort((a, b) => compareKeys(a[language], b[language]));
  const rollUps = new Map();
  let findUses = null;

  function allergensOf(recipe) {
    if (!rollUps.has(recipe)) rollUps.set(recipe, rollUpAllergens(recipe, recipes));
    return rollUps.get(recipe);
  }

  return {
    recipes,
    allergensOf,

    usesOf(id) {
      findUses ??= usesFinder(recipes);
      return findUses(id);
    },

    /** The categories or stations in use. */
    valuesOf(field) {
      const values = new Set(entries.map(({ recipe }) => recipe[field]));
      return orderByText([...values].filter(Boolean), (value) => value);
    },

    /** Name matches come first, and `namedCount` says where ingredient matches begin. */
    search({ query = "", where, avoided = [], ingredients = false }) {
      const { named, containing } = rankByQuery(entries, query, ingredients);
      const isWanted = (recipe) =>
        (!where || where(recipe)) &&
        (avoided.length === 0 || isFreeOf(allergensOf(recipe), avoided));
      const [first, rest] = [named, containing].map((group) =>
        group.map((entry) => entry.recipe).filter(isWanted),
      );
      return { found: first.concat(rest), namedCount: first.length };
    },
  };
}
