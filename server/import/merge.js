import { ALLERGENS } from "../../src/constants/recipes.js";
import { rollUpAllergens } from "../../src/domain/allergens.js";
import { hasSameItems } from "../../src/domain/recipes.js";
import { pick } from "../../src/utils/collections.js";
import { foldText } from "../../src/utils/text.js";

const isGiven = (value) => value !== null && value !== undefined && value.length !== 0;

/** What a file leaves blank is not an answer, and erases nothing. */
export function givenFields(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => isGiven(value)));
}

function keepingLinksAndSpanish(ingredients, stored) {
  return ingredients.map((ingredient) => {
    const old = stored.find(({ item }) => foldText(item) === foldText(ingredient.item)) ?? {};
    return { ...givenFields(pick(old, ["recipeId", "itemEs"])), ...ingredient };
  });
}

function updatedAllergens(stored, fields, book) {
  if (!fields.allergens || stored.allergens === null) return {};
  // Our spreadsheet lists inherited allergens too. They stay inherited.
  const { sources } = rollUpAllergens(stored, book);
  const own = fields.allergens.filter((allergen) => !sources[allergen]?.length);
  // A sheet's allergen column is easily left as it was while its ingredients change.
  const isVouched = !fields.allergensStale && hasSameItems(stored.ingredients, fields.ingredients);
  if (isVouched) return { allergens: own };
  const isEither = (allergen) => own.includes(allergen) || stored.allergens.includes(allergen);
  return { allergens: ALLERGENS.filter(isEither), allergensStale: true };
}

/** The edit that a file's fields make to a stored recipe. */
export function fieldsForUpdate(stored, fields, book) {
  const ingredients = keepingLinksAndSpanish(
    fields.ingredients ?? stored.ingredients,
    stored.ingredients,
  );
  const edit = { active: true, ...fields, ingredients };
  return { ...edit, ...updatedAllergens(stored, edit, book) };
}
