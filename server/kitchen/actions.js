import { requireColleague } from "../accounts/users.js";

/**
 * Stores a queued action once, with its author and its uploader. Gives `{at, authorId}`, or null
 * for a repeat. A time in the future is capped, or a wrong clock would win for ever.
 */
export async function recordAction(change, table, { id, authorId, at, ...fields }) {
  const { orgId, userId, now } = change;
  if (await table.get(id)) return null;
  const author = await requireColleague(change, authorId ?? userId, "authorId");
  const actedAt = Math.min(at ?? now, now);
  await table.insert([{ ...fields, id, orgId, authorId: author.id, uploadedBy: userId, actedAt }]);
  return { at: actedAt, authorId: author.id };
}
