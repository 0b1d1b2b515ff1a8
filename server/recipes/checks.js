import { findLinkConflict, usesFinder } from "../../src/domain/links.js";
import { fileIdsOf } from "../../src/domain/recipes.js";
import { indexById, pick, unique } from "../../src/utils/collections.js";
import { invalid, Refusal } from "../errors.js";

const CONFLICTS = {
  link_loop: ["linkedIds", "A recipe cannot contain itself. It would, through"],
  link_not_prep: ["linkedIds", "Only prep recipes can be linked. These are not"],
  link_hidden: ["linkedIds", "Sub recipes must be active and visible wherever this one is. Not so"],
  used_as_prep: ["type", "It must stay a prep recipe while it is linked from"],
  used_elsewhere: ["locationId", "It is used at other locations by"],
  used_by_active: ["active", "It is used by active recipes"],
};

/** `recipes` holds the drafts and their family, as the book would be after the save. */
export function assertLinksHold(drafts, recipes) {
  if (drafts.some(({ linkedIds }) => linkedIds.some((id) => !recipes.has(id)))) {
    throw invalid("linkedIds", "Names a recipe that does not exist");
  }
  const usesOf = usesFinder(recipes);
  for (const draft of drafts) {
    const conflict = findLinkConflict(draft, recipes, usesOf);
    if (!conflict) continue;
    const [field, reason] = CONFLICTS[conflict.code];
    const message = `${reason}: ${conflict.recipes.map(({ name }) => name).join(", ")}`;
    throw new Refusal(422, conflict.code, `${draft.name}: ${message}`, {
      fields: { [field]: message },
      recipeName: draft.name,
      recipes: conflict.recipes.map((recipe) => pick(recipe, ["id", "name"])),
    });
  }
}

export async function assertFilesExist({ db, orgId }, drafts) {
  const ids = drafts.flatMap(fileIdsOf);
  if (ids.length === 0) return;
  const files = indexById(await db.files.find({ orgId, id: { in: ids } }));
  for (const { media, pdfFileId } of drafts) {
    if (media.some(({ kind, fileId }) => files.get(fileId)?.kind !== kind)) {
      throw invalid("media", "Names a file that was not uploaded", "file_missing");
    }
    if (unique(media.map(({ fileId }) => fileId)).length < media.length) {
      throw invalid("media", "Names a file twice");
    }
    if (pdfFileId && files.get(pdfFileId)?.kind !== "pdf") {
      throw invalid("pdfFileId", "Is not an uploaded PDF", "file_missing");
    }
  }
}
