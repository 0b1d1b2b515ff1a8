import { ALLERGENS } from "../constants/recipes.js";
import { DAY } from "../constants/time.js";
import { subRecipeIds } from "./links.js";

const FLAG_DAYS = 7;

export function isChecked(recipe) {
  return recipe.allergens !== null && !recipe.allergensStale;
}

/**
 * A recipe's own allergens and those of its sub recipes at every depth.
 * `sources` names the sub recipes that bring each one, and is empty for the recipe's own.
 * `checked` is false when any of them is unchecked or missing from `recipes`.
 */
export function rollUpAllergens(recipe, recipes) {
  const subs = subRecipeIds(recipe, recipes).map((id) => recipes.get(id));
  const sources = {};
  for (const sub of subs) {
    for (const allergen of sub?.allergens ?? []) (sources[allergen] ??= []).push(sub);
  }
  for (const allergen of recipe.allergens ?? []) sources[allergen] = [];
  return {
    allergens: ALLERGENS.filter((allergen) => sources[allergen]),
    sources,
    checked: isChecked(recipe) && subs.every((sub) => sub !== undefined && isChecked(sub)),
  };
}

export function isFreeOf(rollUp, avoided) {
  return rollUp.checked && !avoided.some((allergen) => rollUp.allergens.includes(allergen));
}

/** What differs between two `{allergens, checked}`, or null when a cook need not be told. */
export function allergenChange(before, after) {
  const added = after.allergens.filter((allergen) => !before.allergens.includes(allergen));
  const unlisted = before.allergens.filter((allergen) => !after.allergens.includes(allergen));
  // "No longer contains egg" is a promise, which only a checked recipe can make.
  const removed = after.checked ? unlisted : [];
  const unchecked = !after.checked && (before.checked || unlisted.length > 0);
  return added.length > 0 || removed.length > 0 || unchecked ? { added, removed, unchecked } : null;
}

/** An acknowledgement reaches one shift; the flag stays for the others. */
export function hasRecentAllergenChange(recipe, now) {
  return recipe.allergensChangedAt !== null && now - recipe.allergensChangedAt < FLAG_DAYS * DAY;
}
