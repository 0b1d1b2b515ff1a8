const UUID = "[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}";
const CURSOR = new RegExp(`^(\\d{1,15})_([\\da-f]{12})_(${UUID})(?:_(\\d{1,15})_(${UUID}))?$`);

/** `after` is the revision and id of a page's last row, while more pages follow. */
export function cursorAt(organization, locationId, after = []) {
  return [organization.revision, organization.revisionTag, locationId, ...after].join("_");
}

/**
 * Reads a cursor, or gives null for one that this database did not hand out for the location.
 * After a restore the counter climbs through old numbers again, but with other tags.
 */
export async function vouchForCursor(db, organization, locationId, text) {
  const [, revision, tag, cursorLocationId, afterRevision, afterId] = CURSOR.exec(text) ?? [];
  if (cursorLocationId !== locationId) return null;
  const handedOut = { orgId: organization.id, revision: Number(revision), tag };
  // The latest one stands even when it is so old that housekeeping has cleared its row.
  const isLatest = handedOut.revision === organization.revision && tag === organization.revisionTag;
  if (!isLatest && !(await db.revisions.first(handedOut))) return null;
  return { revision: Number(revision), after: afterId && [Number(afterRevision), afterId] };
}
