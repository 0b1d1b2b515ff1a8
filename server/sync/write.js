import { randomBytes } from "node:crypto";
import pLimit from "p-limit";
import { hasRole } from "../../src/domain/access.js";
import { forbidden, signedOut } from "../errors.js";

/**
 * Bumps the organization's counter, then runs `work(change)` in the same transaction.
 *
 * The counter row's lock puts the writes of every process in one order, so rules can be checked
 * without races and a cursor never skips a row. A change holds the tables, the `revision` to stamp
 * on rows, and `announce(list, locationId?)`, which prompts open tablets to pull.
 */
export async function changeWithin(db, { orgId, id: userId }, work) {
  const tag = randomBytes(6).toString("hex");
  const revision = await db.nextRevision(orgId, tag);
  const now = Date.now();
  await db.revisions.insert([{ orgId, revision, tag, createdAt: now }]);

  // Each is named once, since PostgreSQL refuses a message of 8,000 bytes.
  const changes = new Map();
  const announce = (list, locationId = null) =>
    changes.set(list + locationId, { list, locationId });
  const result = await work({ db, orgId, userId, revision, now, announce });
  if (changes.size > 0) await db.publish({ orgId, changes: [...changes.values()] });
  return result;
}

/** A request is let in before its body arrives, and its author may have been removed since. */
async function assertStillHolds(db, { id, role }) {
  const user = await db.users.first({ id, active: true }, { fields: ["role"] });
  if (!user) throw signedOut();
  if (!hasRole(user, role)) throw forbidden();
}

/** Gives `write(author, work)`, the one way to change an organization's data. */
export function createWriter(store) {
  // Waiting here, not on the lock, keeps one busy organization from taking the whole pool.
  const turns = new Map();
  return function write(author, work) {
    if (!turns.has(author.orgId)) turns.set(author.orgId, pLimit(1));
    async function vetted(change) {
      if (author.role) await assertStillHolds(change.db, author);
      return work(change);
    }
    return turns.get(author.orgId)(store.transaction, (db) => changeWithin(db, author, vetted));
  };
}
