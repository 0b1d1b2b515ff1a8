import { DAY } from "../../src/constants/time.js";
import { hasRole, isVisibleAt } from "../../src/domain/access.js";

// Long enough for a draft, an Undo or a restored version to find its photos again.
export const UNUSED_FILE_LIFETIME = 30 * DAY;

/** Marks files that may have lost their last use, for housekeeping to look at later. */
export async function releaseFiles({ db, now }, ids) {
  if (ids.length === 0) return;
  await db.files.update({ id: { in: ids } }, { reviewAt: now + UNUSED_FILE_LIFETIME });
}

/** Where a file is shown, as `{active, locationId}` for each recipe or location that uses it. */
export async function usesOfFile(db, { id, orgId, kind }) {
  const fields = ["active", "locationId"];
  if (kind === "pdf") return db.recipes.find({ pdfFileId: id }, { fields });
  if (kind === "logo") {
    const locations = await db.locations.find({ orgId, logoFileId: id });
    return locations.map((location) => ({ active: true, locationId: location.id }));
  }
  const media = await db.media.find({ fileId: id });
  return db.recipes.find({ id: { in: media.map(({ recipeId }) => recipeId) } }, { fields });
}

export async function maySeeFile(db, user, file) {
  if (hasRole(user, "admin")) return true;
  const uses = await usesOfFile(db, file);
  return uses.some((use) => user.locationIds.some((id) => isVisibleAt(use, id)));
}
