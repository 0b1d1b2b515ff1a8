import { randomUUID } from "node:crypto";
import { indexById, pick } from "../../src/utils/collections.js";
import { foldText } from "../../src/utils/text.js";
import { addLocation } from "../accounts/locations.js";
import { invalid, Refusal } from "../errors.js";
import { editedContent } from "../recipes/edit.js";
import { saveRecipes } from "../recipes/save.js";
import { doubtingHiddenSubs } from "./hiddenSubs.js";
import { matchAgainstBook } from "./match.js";
import { givenFields, updatedContent } from "./merge.js";
import { parentsFinder } from "./undo.js";

/** Points an exported recipe's links at this book's ids. */
function relinked({ linkedIds = [], ingredients }, idsInBook) {
  const kept = linkedIds.flatMap((id) => idsInBook.get(id) ?? []);
  return {
    linkedIds: kept,
    ingredients: ingredients.map(({ recipeId, ...ingredient }) =>
      idsInBook.has(recipeId) ? { ...ingredient, recipeId: idsInBook.get(recipeId) } : ingredient,
    ),
    // A sub recipe that stays behind takes its allergens with it.
    ...(kept.length < linkedIds.length && { allergensStale: true }),
  };
}

function fieldsOf(recipe, choice, files, idsInBook) {
  return {
    ...givenFields({ ...recipe, ...files, ...relinked(recipe, idsInBook) }),
    ...givenFields(pick(choice, ["type", "category", "station", "shelfLifeDays"])),
  };
}

async function scopeOf(change, { locationName }, choice, locationIds) {
  if (choice.locationId !== undefined) return { locationId: choice.locationId };
  if (!locationName) return {};
  const key = foldText(locationName);
  if (!locationIds.has(key)) locationIds.set(key, (await addLocation(change, locationName)).id);
  return { locationId: locationIds.get(key) };
}

export function summaryOf({ id, status, fileNames, createdAt, items }) {
  const created = items.filter(({ isNew }) => isNew).length;
  return { id, status, fileNames, createdAt, created, updated: items.length - created };
}

export function assertChoicesFit(choices, incoming) {
  const indexes = new Set(choices.map(({ index }) => index).filter((index) => incoming[index]));
  if (indexes.size < choices.length)
    throw invalid("choices", "Must each name one previewed recipe");
}

/** Saves the chosen recipes, all or none. `filesByIndex` holds the media already stored for them. */
export async function commitImport(change, id, { incoming, choices, filesByIndex, changeNote }) {
  const { db, orgId } = change;
  const record = await db.imports.get(id);
  if (record.status !== "previewed") return summaryOf(record);

  const { book, locationIds, ids, matches } = await matchAgainstBook(db, orgId, incoming);
  const isOutdated = ({ action, index, version }) =>
    action === "update" && (!matches[index] || matches[index].version !== version);
  if (choices.some(isOutdated)) {
    throw new Refusal(409, "import_outdated", "The book has changed since this preview");
  }
  // A name that has arrived since the preview, as from the same import twice, is not made again.
  const wanted = choices.filter(({ action, index }) => action === "update" || !matches[index]);
  for (const { index } of wanted) ids[index] ??= randomUUID();
  const chosen = new Set(wanted.map(({ index }) => index));
  const idsInBook = new Map(
    incoming.flatMap((recipe, index) =>
      recipe.id && (matches[index] || chosen.has(index)) ? [[recipe.id, ids[index]]] : [],
    ),
  );

  const drafts = [];
  for (const choice of wanted) {
    const [recipe, match] = [incoming[choice.index], matches[choice.index]];
    const fields = {
      ...fieldsOf(recipe, choice, filesByIndex.get(choice.index), idsInBook),
      ...(await scopeOf(change, recipe, choice, locationIds)),
    };
    const content = match ? updatedContent(match, fields, book) : editedContent(null, fields);
    drafts.push({ ...content, id: ids[choice.index], wasExported: Boolean(recipe.id) });
  }

  const saved = await saveRecipes(change, doubtingHiddenSubs(drafts, book), { note: changeNote });
  const matched = indexById(matches.filter(Boolean));
  const parentsOf = parentsFinder(new Map([...book, ...indexById(saved)]));
  const items = saved.map(({ id: recipeId, version }) => ({
    recipeId,
    version,
    isNew: !matched.has(recipeId),
    parentIds: parentsOf(recipeId),
  }));
  await db.imports.update({ id }, { status: "done", items });
  return summaryOf({ ...record, status: "done", items });
}
