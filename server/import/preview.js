import { isChecked } from "../../src/domain/allergens.js";
import { pick } from "../../src/utils/collections.js";
import { foldText } from "../../src/utils/text.js";
import { editedContent } from "../recipes/edit.js";
import { doubtingHiddenSubs } from "./hiddenSubs.js";
import { matchAgainstBook } from "./match.js";
import { givenFields, updatedContent } from "./merge.js";

const SHOWN_FIELDS = [
  "name",
  "type",
  "category",
  "station",
  "yieldText",
  "shelfLifeDays",
  "ingredients",
  "procedureEn",
  "locationName",
  "source",
];

/** What each file gave, with the label name and allergens that saving it would leave. */
export async function previewImport(db, { id, orgId }, { recipes, problems, questions }) {
  const { book, matches, locationIds } = await matchAgainstBook(db, orgId, recipes);
  const drafts = recipes.map((recipe, index) => {
    const [match, fields] = [matches[index], givenFields(recipe)];
    const content = match ? updatedContent(match, fields, book) : editedContent(null, fields);
    return { ...content, id: match?.id ?? `new ${index}`, wasExported: Boolean(recipe.id) };
  });
  const rows = doubtingHiddenSubs(drafts, book).map((saved, index) => {
    const [recipe, match] = [recipes[index], matches[index]];
    return {
      ...pick(recipe, SHOWN_FIELDS),
      ...pick(saved, ["labelName", "allergens"]),
      index,
      allergensChecked: isChecked(saved),
      addsLocation: Boolean(recipe.locationName) && !locationIds.has(foldText(recipe.locationName)),
      match: match && pick(match, ["id", "version", "active", "locationId"]),
      action: match ? "skip" : "create",
    };
  });
  return { id, recipes: rows, problems, questions };
}
