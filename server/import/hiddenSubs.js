import { allergenChange, isChecked, rollUpAllergens } from "../../src/domain/allergens.js";
import { linkSuggester } from "../../src/domain/suggestions.js";
import { indexById } from "../../src/utils/collections.js";

/**
 * A file has no links, so a sauce made with "1 qt Aioli" can claim to have no allergens. Drafts
 * whose ingredients name a prep that would add any are left for a person to check.
 */
export function doubtingHiddenSubs(drafts, book) {
  const recipes = new Map([...book, ...indexById(drafts)]);
  const preps = [...recipes.values()].filter(({ type, active }) => type === "prep" && active);
  const suggestLinks = linkSuggester(preps);
  const asIfLinked = indexById(
    [...recipes.values()].map((recipe) => {
      const named = suggestLinks(recipe.ingredients).map(({ recipeId }) => recipeId);
      return { ...recipe, linkedIds: [...recipe.linkedIds, ...named] };
    }),
  );
  const wouldChange = (draft) =>
    allergenChange(
      rollUpAllergens(draft, recipes),
      rollUpAllergens(asIfLinked.get(draft.id), asIfLinked),
    );
  // A person has already vouched for an exported or a stored recipe that is still checked.
  const isVouched = ({ id, wasExported }) =>
    wasExported || (book.get(id)?.active && isChecked(book.get(id)));

  return drafts.map((draft) =>
    isChecked(draft) && !isVouched(draft) && wouldChange(draft)
      ? { ...draft, allergensStale: true }
      : draft,
  );
}
