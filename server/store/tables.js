/*
 * A store holds rows and knows no rules. It gives:
 *
 *   db                          the tables below, outside any transaction
 *   transaction(work)           runs `work(db)`, all or nothing
 *   snapshot(work)              runs `work(db)` on one consistent view
 *   subscribe(onMessage, onGap) hears `publish` from every process; `onGap` if some were missed
 *   ping(), close()
 *
 * Beside its tables, `db` has `nextRevision(orgId, tag)`, `tally(id, amount, expiresAt)` and
 * `publish(message)`, which is heard once the transaction commits. A table has:
 *
 *   get(id), first(where), find(where, { fields, orderBy, descending, after, limit })
 *   sum(field, where), insert(rows), put(rows), update(where, values), remove(where)
 *
 * `where` maps a field to a value, or to { in, not, gt, gte, lt, startsWith, includes, overlaps }.
 * `after` holds the `orderBy` values of the last row seen. Fields ending in "At" are epoch ms.
 */

/** Each table and its primary key. */
export const TABLE_KEYS = {
  organizations: ["id"],
  revisions: ["orgId", "revision"],
  files: ["id"],
  locations: ["id"],
  users: ["id"],
  memberships: ["userId", "locationId"],
  devices: ["orgId", "id"],
  sessions: ["id"],
  tallies: ["id"],
  recipes: ["id"],
  recipeLinks: ["recipeId", "subRecipeId"],
  media: ["id"],
  recipeVersions: ["recipeId", "version"],
  recipeUpdates: ["id"],
  acknowledgements: ["updateId", "deviceId"],
  imports: ["id"],
  prepItems: ["id"],
  prepTicks: ["id"],
  prepTemplates: ["id"],
  prints: ["id"],
  batches: ["id"],
  batchMarks: ["id"],
  notices: ["id"],
};
