import {
  BLANK_RECIPE,
  contentOf,
  fileIdsOf,
  hasSameItems,
  labelNameFrom,
} from "../../src/domain/recipes.js";
import { isSpanishBehind, withoutOutdatedSpanish } from "../../src/domain/spanish.js";
import { unique } from "../../src/utils/collections.js";
import { invalid, notFound, Refusal } from "../errors.js";
import { findRecipes } from "./records.js";
import { saveRecipes } from "./save.js";

/** A recipe's whole content once some of its fields are edited. `before` is absent for a new one. */
export function editedContent(before, fields, { spanishConfirmed = false } = {}) {
  const old = before ?? { ...BLANK_RECIPE, labelName: labelNameFrom(fields.name) };
  const edited = withoutOutdatedSpanish(old, contentOf({ ...old, ...fields }));
  const namedLinks = edited.ingredients.flatMap(({ recipeId }) => recipeId ?? []);
  // Sending allergens vouches for them. New ingredients without them leave the old ones in doubt.
  const inDoubt =
    fields.allergens === undefined &&
    (old.allergensStale || !hasSameItems(old.ingredients, edited.ingredients));
  return {
    ...edited,
    linkedIds: unique([...edited.linkedIds, ...namedLinks]),
    allergensStale: edited.allergens !== null && (fields.allergensStale || inDoubt),
    // A duplicate or an import may start out behind.
    spanishStale:
      !spanishConfirmed && (before ? isSpanishBehind(before, edited) : edited.spanishStale),
  };
}

async function loadForEdit({ db, orgId }, id, version) {
  const [current] = await findRecipes(db, { orgId, id });
  if (!current && version !== 0) throw notFound();
  if (current && current.version !== version) {
    throw new Refusal(409, "stale", "Someone else has saved this recipe meanwhile", { current });
  }
  return current;
}

async function saveAndReload(change, drafts, options) {
  await saveRecipes(change, drafts, options);
  const [recipe] = await findRecipes(change.db, { id: drafts[0].id });
  return recipe;
}

export async function editRecipe(change, id, request) {
  const { version, changeNote, notify, spanishConfirmed, alsoDeactivate, ...fields } = request;
  const current = await loadForEdit(change, id, version);
  const others = alsoDeactivate
    ? await findRecipes(change.db, { orgId: change.orgId, id: { in: alsoDeactivate, not: id } })
    : [];
  const drafts = [
    { id, ...editedContent(current, fields, { spanishConfirmed }) },
    ...others.map((other) => ({ ...other, active: false })),
  ];
  return saveAndReload(change, drafts, { note: changeNote ?? "", notify });
}

/** An earlier version's content, less any file that has since been cleaned up. */
export async function earlierDraft(db, id, version) {
  const kept = await db.recipeVersions.first({ recipeId: id, version });
  if (!kept) throw invalid("restoreVersion", "Is not a version of this recipe");
  const { content } = kept;
  const files = await db.files.find({ id: { in: fileIdsOf(content) } });
  const exists = (fileId) => files.some((file) => file.id === fileId);
  return {
    ...content,
    id,
    media: content.media.filter(({ fileId }) => exists(fileId)),
    pdfFileId: exists(content.pdfFileId) ? content.pdfFileId : null,
  };
}

export async function restoreRecipe(change, id, { version, restoreVersion, changeNote, notify }) {
  await loadForEdit(change, id, version);
  const draft = await earlierDraft(change.db, id, restoreVersion);
  return saveAndReload(change, [draft], { note: changeNote ?? "", notify });
}
