import { DAY } from "../src/constants/time.js";
import { usesOfFile } from "./files/records.js";

// A tablet that has been away for longer gets a full sync.
const CURSOR_LIFETIME = 90 * DAY;
const UNFINISHED_WORK_LIFETIME = DAY;

async function reviewFile({ write, disk }, file, now) {
  // Under the organization's lock, so that no save takes the file up between look and removal.
  await write({ orgId: file.orgId }, async ({ db }) => {
    const due = { id: file.id, reviewAt: { lt: now } };
    if (!(await db.files.first(due))) return;
    if ((await usesOfFile(db, file)).length > 0) return db.files.update(due, { reviewAt: null });
    await db.files.remove(due);
    await disk.remove(file);
  });
}

/** Removes what has expired or lost its last use. Any number of processes may run it at once. */
export async function keepHouse(app, now = Date.now()) {
  const { db } = app.store;
  await db.sessions.remove({ expiresAt: { lt: now } });
  await db.tallies.remove({ expiresAt: { lt: now } });
  await db.users.update({ codeExpiresAt: { lt: now } }, { codeHash: null, codeExpiresAt: null });
  await db.revisions.remove({ createdAt: { lt: now - CURSOR_LIFETIME } });
  for (const file of await db.files.find({ reviewAt: { lt: now } }))
    await reviewFile(app, file, now);

  const abandonedAt = now - UNFINISHED_WORK_LIFETIME;
  await db.imports.remove({ status: "previewed", createdAt: { lt: abandonedAt } });
  await app.disk.clearScratch(abandonedAt);
}
