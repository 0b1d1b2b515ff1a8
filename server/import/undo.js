import { findLinkConflict, usesFinder } from "../../src/domain/links.js";
import { groupBy, indexById } from "../../src/utils/collections.js";
import { Refusal } from "../errors.js";
import { earlierDraft } from "../recipes/edit.js";
import { findRecipes } from "../recipes/records.js";
import { saveRecipes } from "../recipes/save.js";

/** Gives a function that lists the ids of the recipes which link one directly. */
export function parentsFinder(book) {
  const links = [...book.values()].flatMap(({ id, linkedIds }) => linkedIds.map((to) => [to, id]));
  const byTarget = groupBy(links, ([to]) => to);
  return (id) => byTarget.get(id)?.map(([, from]) => from) ?? [];
}

/** Holding one recipe back can hold back its sub recipes too, so this repeats until all fit. */
function withoutLinkConflicts(drafts, book) {
  const after = new Map([...book, ...indexById(drafts)]);
  const usesOf = usesFinder(after);
  const fitting = drafts.filter((draft) => !findLinkConflict(draft, after, usesOf));
  return fitting.length === drafts.length ? drafts : withoutLinkConflicts(fitting, book);
}

/** Deactivates what an import created and restores what it updated, but for later work. */
export async function undoImport(change, id, changeNote) {
  const { db, orgId } = change;
  const { status, items } = await db.imports.get(id);
  if (status !== "done") throw new Refusal(409, "import_closed", "This import cannot be undone");

  const book = indexById(await findRecipes(db, { orgId }));
  const isUntouched = ({ recipeId, version }) => book.get(recipeId).version === version;
  const parentsOf = parentsFinder(book);
  const hasNoNewLink = ({ recipeId, parentIds }) =>
    parentsOf(recipeId).every((parentId) => parentIds.includes(parentId));
  const wanted = [];
  for (const { recipeId, version, isNew } of items.filter(isUntouched).filter(hasNoNewLink)) {
    const deactivated = { ...book.get(recipeId), active: false };
    wanted.push(isNew ? deactivated : await earlierDraft(db, recipeId, version - 1));
  }
  const drafts = withoutLinkConflicts(wanted, book);
  await saveRecipes(change, drafts, { note: changeNote });
  await db.imports.update({ id }, { status: "undone" });

  const undone = indexById(drafts);
  const skipped = items
    .filter(({ recipeId }) => !undone.has(recipeId))
    .map((item) => ({
      id: item.recipeId,
      name: book.get(item.recipeId).name,
      reason: isUntouched(item) ? "linked" : "edited",
    }));
  return { undone: drafts.length, skipped };
}
