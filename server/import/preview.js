import { isChecked } from "../../src/domain/allergens.js";
import { hasSameItems } from "../../src/domain/recipes.js";
import { groupBy, pick } from "../../src/utils/collections.js";
import { foldText } from "../../src/utils/text.js";
import { findRecipes } from "../recipes/records.js";

const SHOWN_FIELDS = [
  "name",
  "labelName",
  "type",
  "category",
  "station",
  "yieldText",
  "shelfLifeDays",
  "allergens",
  "ingredients",
  "procedureEn",
  "locationName",
  "source",
];

/** The book, and for each incoming recipe the stored one of its name. None is matched twice. */
export async function matchAgainstBook(db, orgId, incoming) {
  const book = await findRecipes(db, { orgId }, { orderBy: ["active", "id"], descending: true });
  const locations = await db.locations.find({ orgId });
  const locationIds = new Map(locations.map(({ name, id }) => [foldText(name), id]));
  const unclaimed = groupBy(book, ({ name }) => foldText(name));

  const sameScope = (stored, { locationName }) =>
    stored.locationId === (locationName ? locationIds.get(foldText(locationName)) : null);
  const sameItems = (stored, recipe) => hasSameItems(stored.ingredients, recipe.ingredients);
  const closestFirst = [
    (stored, recipe) => sameScope(stored, recipe) && sameItems(stored, recipe),
    sameScope,
    (stored, recipe) => !recipe.id && sameItems(stored, recipe),
    // An exported recipe has an id, and is never mistaken for another restaurant's own version.
    (stored, recipe) => !recipe.id || sameItems(stored, recipe),
  ];

  const matches = incoming.map(() => null);
  for (const fits of closestFirst) {
    incoming.forEach((recipe, index) => {
      const namesakes = matches[index] ? [] : (unclaimed.get(foldText(recipe.name)) ?? []);
      const at = namesakes.findIndex((stored) => fits(stored, recipe));
      if (at >= 0) [matches[index]] = namesakes.splice(at, 1);
    });
  }
  return { book, locationIds, matches };
}

export async function previewImport(db, { id, orgId }, { recipes, problems, questions }) {
  const { matches, locationIds } = await matchAgainstBook(db, orgId, recipes);
  const undone = await db.imports.find({ orgId, status: "undone" });
  const undoneIds = new Set(undone.flatMap(({ items }) => items.map(({ recipeId }) => recipeId)));

  function suggestedAction(match) {
    if (!match) return "create";
    return !match.active && undoneIds.has(match.id) ? "update" : "skip";
  }

  const rows = recipes.map((recipe, index) => ({
    ...pick(recipe, SHOWN_FIELDS),
    index,
    allergensChecked: isChecked(recipe),
    addsLocation: Boolean(recipe.locationName) && !locationIds.has(foldText(recipe.locationName)),
    match: matches[index] && pick(matches[index], ["id", "version", "active", "locationId"]),
    action: suggestedAction(matches[index]),
  }));
  return { id, recipes: rows, problems, questions };
}
