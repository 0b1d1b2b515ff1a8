import { randomUUID } from "node:crypto";
import { DAY } from "../../src/constants/time.js";
import { registerDevice } from "./devices.js";
import { digest, newToken } from "./secrets.js";
import { presentUser } from "./users.js";

const IDLE_LIMIT = 90 * DAY;
const ABSOLUTE_LIMIT = 365 * DAY;

export async function openSession(change, userRow, deviceId = null) {
  const { db, orgId, now } = change;
  if (deviceId) await registerDevice(change, deviceId);
  const token = newToken();
  await db.sessions.insert([
    {
      id: randomUUID(),
      orgId,
      userId: userRow.id,
      deviceId,
      tokenHash: digest(token),
      createdAt: now,
      expiresAt: now + IDLE_LIMIT,
    },
  ]);
  return { token, user: await presentUser(db, userRow) };
}

/** Who is behind a session, read afresh each time so that lost access ends at once. */
export async function findCaller(db, where) {
  const now = Date.now();
  const session = await db.sessions.first({ ...where, expiresAt: { gt: now } });
  if (!session) return null;
  const [userRow, organization] = await Promise.all([
    db.users.get(session.userId),
    db.organizations.get(session.orgId),
  ]);
  if (!userRow.active || organization.suspended) return null;

  const expiresAt = Math.min(now + IDLE_LIMIT, session.createdAt + ABSOLUTE_LIMIT);
  if (expiresAt - session.expiresAt > DAY)
    await db.sessions.update({ id: session.id }, { expiresAt });
  return { session, organization, user: await presentUser(db, userRow) };
}
