import { randomUUID } from "node:crypto";
import {
  allergenChangesBetween,
  describeChanges,
  isSafetyChange,
} from "../../src/domain/changes.js";
import { contentOf, fileIdsOf, hasSameContent } from "../../src/domain/recipes.js";
import { indexById } from "../../src/utils/collections.js";
import { releaseFiles } from "../files/records.js";
import { assertFilesExist, assertLinksHold } from "./checks.js";
import { catchUpKitchens, withLastAnswers } from "./history.js";
import { findFamily, storeRecipes } from "./records.js";
import { isWithdrawal } from "./updates.js";

function nextVersion({ orgId, now }, draft, before) {
  const pdfMoved = draft.pdfFileId !== (before?.pdfFileId ?? null);
  return {
    ...contentOf(draft),
    id: draft.id,
    orgId,
    version: (before?.version ?? 0) + 1,
    pdfVersion: (before?.pdfVersion ?? 0) + Number(pdfMoved),
    allergensChangedAt: before?.allergensChangedAt ?? null,
    updatedAt: now,
  };
}

function keepVersions({ db, orgId, userId, now }, recipes, note) {
  const stamp = { orgId, note, authorId: userId, createdAt: now };
  return db.recipeVersions.insert(
    recipes.map((recipe) => ({
      ...stamp,
      recipeId: recipe.id,
      version: recipe.version,
      content: contentOf(recipe),
    })),
  );
}

async function notifyKitchens({ db, orgId, revision, now, announce }, news, note) {
  if (news.length === 0) return;
  const locations = await db.locations.find({ orgId }, { fields: ["id"] });
  const reaches = (recipe, id) => recipe && [null, id].includes(recipe.locationId);
  await db.recipeUpdates.insert(
    news.map(({ before, recipe, changes }) => ({
      id: randomUUID(),
      orgId,
      recipeId: recipe.id,
      version: recipe.version,
      note,
      // What no kitchen had cannot be taken from one, and must not show as if it were.
      changes: before?.active ? changes : changes.filter((entry) => !isWithdrawal(entry)),
      locationIds: locations
        .map(({ id }) => id)
        .filter((id) => reaches(recipe, id) || (before?.active && reaches(before, id))),
      createdAt: now,
      revision,
    })),
  );
  announce("updates");
}

/**
 * Saves drafts (an id and whole content each) together, under the book's rules, and gives those
 * that changed. The editor, a restore, an import and its undo all come through here.
 */
export async function saveRecipes(change, drafts, { note = "", notify = false } = {}) {
  const { db, orgId, revision, now, announce } = change;
  const before = indexById(await findFamily(db, orgId, drafts));
  const saved = drafts
    .filter((draft) => !before.has(draft.id) || !hasSameContent(before.get(draft.id), draft))
    .map((draft) => nextVersion(change, draft, before.get(draft.id)));
  const after = new Map([...before, ...indexById(saved)]);
  assertLinksHold(saved, after);
  await assertFilesExist(change, saved);

  await storeRecipes(change, saved, before);
  await keepVersions(change, saved, note);
  const replaced = saved.map(({ id }) => before.get(id)).filter(Boolean);
  await releaseFiles(change, replaced.flatMap(fileIdsOf));
  if (saved.length > 0) announce("recipes");

  await catchUpKitchens(change, before, saved);
  const known = await withLastAnswers(db, before, saved);
  const allergenChanges = allergenChangesBetween(known, after);
  if (allergenChanges.size > 0) {
    const flagged = { id: { in: [...allergenChanges.keys()] } };
    await db.recipes.update(flagged, { allergensChangedAt: now, revision });
  }

  const news = drafts.map(({ id }) => ({
    before: before.get(id),
    recipe: after.get(id),
    changes: before.has(id)
      ? describeChanges(known.get(id), after.get(id), allergenChanges.get(id))
      : [{ kind: "created" }],
  }));
  const told = news.filter(({ changes }) => notify || changes.some(isSafetyChange));
  await notifyKitchens(change, told, note);
  return saved;
}
