import { groupBy, unique } from "../utils/collections.js";

// `recipes` is always a Map from id to recipe.

function reachableFrom(startIds, nextOf) {
  const seen = new Set(startIds);
  // A Set's iterator also visits what is added on the way, and never twice.
  for (const id of seen) nextOf(id).forEach((next) => seen.add(next));
  return [...seen];
}

/** The ids of a recipe's sub recipes at every depth, nearest first. */
export function subRecipeIds(recipe, recipes) {
  return reachableFrom(recipe.linkedIds, (id) => recipes.get(id)?.linkedIds ?? []);
}

/** Gives a function that lists the recipes which use one, at every depth. */
export function usesFinder(recipes) {
  const links = [...recipes.values()].flatMap(({ id, linkedIds }) =>
    linkedIds.map((subId) => ({ id, subId })),
  );
  const bySub = groupBy(links, (link) => link.subId);
  const parentsOf = (subId) => bySub.get(subId)?.map((link) => link.id) ?? [];
  return (id) => reachableFrom(parentsOf(id), parentsOf).map((useId) => recipes.get(useId));
}

function isHiddenFrom(parent, sub) {
  const covers = sub.locationId === null || sub.locationId === parent.locationId;
  return parent.active && !(sub.active && covers);
}

/** Why `parent` may not link `sub`, or null when it may. */
export function linkFault(parent, sub, recipes) {
  if (sub.id === parent.id || subRecipeIds(sub, recipes).includes(parent.id)) return "link_loop";
  if (sub.type !== "prep") return "link_not_prep";
  return isHiddenFrom(parent, sub) ? "link_hidden" : null;
}

/**
 * The first link rule that a recipe breaks, from either end, as `{code, recipes}` with the
 * recipes in the way. `recipes` holds the book as it would be after the save.
 */
export function findLinkConflict(recipe, recipes, usesOf) {
  const subs = recipe.linkedIds.map((id) => recipes.get(id));
  const faults = groupBy(subs, (sub) => linkFault(recipe, sub, recipes));
  const [code, inTheWay] = [...faults].find(([fault]) => fault) ?? [];
  if (code) return { code, recipes: inTheWay };

  const uses = usesOf(recipe.id);
  const parents = uses.filter((use) => use.linkedIds.includes(recipe.id));
  if (parents.length > 0 && recipe.type !== "prep")
    return { code: "used_as_prep", recipes: parents };

  const stranded = parents.filter((parent) => isHiddenFrom(parent, recipe));
  if (stranded.length === 0) return null;
  return recipe.active
    ? { code: "used_elsewhere", recipes: stranded }
    : { code: "used_by_active", recipes: uses.filter((use) => use.active) };
}

/** A recipe's ingredients and links, once each `{index, sub}` names that ingredient's sub recipe. */
export function withLinks({ ingredients, linkedIds }, links) {
  const subIds = new Map(links.map(({ index, sub }) => [index, sub.id]));
  return {
    linkedIds: unique([...linkedIds, ...subIds.values()]),
    ingredients: ingredients.map((ingredient, index) =>
      subIds.has(index) ? { ...ingredient, recipeId: subIds.get(index) } : ingredient,
    ),
  };
}
