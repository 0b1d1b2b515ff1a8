import { ALLERGENS } from "../../src/constants/recipes.js";
import { rollUpAllergens } from "../../src/domain/allergens.js";
import { splitSteps } from "../../src/domain/steps.js";
import { pick, unique } from "../../src/utils/collections.js";
import { foldText } from "../../src/utils/text.js";
import { editedContent } from "../recipes/edit.js";
import { foodsKey } from "./match.js";
import { cleanText, oneLine } from "./readers/draft.js";

/** What a file leaves blank is not an answer, and erases nothing. "No allergens" is an answer. */
export function givenFields(fields) {
  const isGiven = ([field, value]) =>
    value != null && (value.length !== 0 || field === "allergens");
  return Object.fromEntries(Object.entries(fields).filter(isGiven));
}

function keepingLinksAndSpanish(ingredients, stored) {
  const byItem = new Map(stored.map((old) => [foldText(old.item), old]));
  return ingredients.map((ingredient) => {
    const old = byItem.get(foldText(ingredient.item)) ?? {};
    return { ...givenFields(pick(old, ["recipeId", "itemEs"])), ...ingredient };
  });
}

function updatedAllergens(stored, edit, book) {
  if (stored.allergens === null) return {};
  // Our spreadsheet lists inherited allergens too. They stay inherited.
  const { sources } = rollUpAllergens(stored, book);
  const own = edit.allergens?.filter((allergen) => !sources[allergen]?.length) ?? stored.allergens;
  // A sheet's allergen column is easily left as it was while its ingredients change. Only a person
  // can settle that doubt: the same sheet imported again cannot.
  const isInDoubt =
    stored.allergensStale || edit.allergensStale || foodsKey(stored) !== foodsKey(edit);
  if (!isInDoubt) return { allergens: own };
  const isEither = (allergen) => own.includes(allergen) || stored.allergens.includes(allergen);
  return { allergens: ALLERGENS.filter(isEither), allergensStale: true };
}

const stepsKey = (procedure) => splitSteps(cleanText(procedure)).map(oneLine).join("\n");

function updatedProcedures(stored, fields) {
  // Reading drops step numbers, and that must not pass for a fresh translation.
  const latest = (field) =>
    fields[field] && stepsKey(fields[field]) !== stepsKey(stored[field])
      ? fields[field]
      : stored[field];
  // Steps given only in Spanish fill both procedures, but never replace real English.
  const keepsEnglish =
    fields.procedureEn === fields.procedureEs &&
    !["", stored.procedureEs].includes(stored.procedureEn);
  return {
    procedureEn: keepsEnglish ? stored.procedureEn : latest("procedureEn"),
    procedureEs: latest("procedureEs"),
  };
}

/** A stored recipe's content once a file's given fields have updated it. */
export function updatedContent(stored, fields, book) {
  const edit = {
    active: true,
    ...fields,
    ...updatedProcedures(stored, fields),
    ingredients: fields.ingredients
      ? keepingLinksAndSpanish(fields.ingredients, stored.ingredients)
      : stored.ingredients,
    // Unlinking loses inherited allergens, so it is left to the editor, which asks first.
    linkedIds: unique([...(fields.linkedIds ?? []), ...stored.linkedIds]),
  };
  const content = editedContent(stored, { ...edit, ...updatedAllergens(stored, edit, book) });
  return { ...content, spanishStale: content.spanishStale || Boolean(fields.spanishStale) };
}
