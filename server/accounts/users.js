import { DAY } from "../../src/constants/time.js";
import { groupBy, pick } from "../../src/utils/collections.js";
import { emailTaken, invalid, Refusal } from "../errors.js";
import { endSessions } from "./endSessions.js";
import { digestCode, newCode } from "./secrets.js";

const CODE_LIFETIME = 7 * DAY;
const SHOWN_FIELDS = ["id", "orgId", "email", "displayName", "role", "language", "active"];
const NEW_USER = { language: null, passwordHash: null, codeHash: null, codeExpiresAt: null };

/** Users of one organization as the API shows them. An admin works at every location. */
export async function presentUsers(db, rows) {
  const admin = rows.find((row) => row.role === "admin");
  const otherIds = rows.filter((row) => row.role !== "admin").map((row) => row.id);
  const everywhere = admin
    ? await db.locations.find({ orgId: admin.orgId }, { fields: ["id"], orderBy: ["name"] })
    : [];
  const memberships =
    otherIds.length > 0 ? await db.memberships.find({ userId: { in: otherIds } }) : [];
  const byUser = groupBy(memberships, ({ userId }) => userId);

  return rows.map((row) => ({
    ...pick(row, SHOWN_FIELDS),
    hasPassword: row.passwordHash !== null,
    locationIds:
      row.role === "admin"
        ? everywhere.map(({ id }) => id)
        : (byUser.get(row.id) ?? []).map(({ locationId }) => locationId),
  }));
}

export async function presentUser(db, row) {
  const [user] = await presentUsers(db, [row]);
  return user;
}

/** Everyone's name by id, people who have left included. */
export async function namesIn(db, orgId) {
  const rows = await db.users.find({ orgId }, { fields: ["id", "displayName"] });
  return new Map(rows.map(({ id, displayName }) => [id, displayName]));
}

/** A queued write's author may have been deactivated or moved since, and is still its author. */
export async function requireColleague({ db, orgId }, id, field) {
  const row = await db.users.first({ id, orgId });
  if (!row) throw invalid(field, "Is nobody in this organization");
  return row;
}

/** Replaces a person's password with a one-time code that sets a new one. */
export async function issueCode(change, id) {
  const code = newCode();
  const codeExpiresAt = change.now + CODE_LIFETIME;
  const values = { passwordHash: null, codeHash: digestCode(code), codeExpiresAt };
  await change.db.users.update({ id }, values);
  await endSessions(change, { userId: id });
  return { code, codeExpiresAt };
}

export function setPassword({ db }, id, passwordHash) {
  return db.users.update({ id }, { passwordHash, codeHash: null, codeExpiresAt: null });
}

async function assertAnAdminRemains({ db, orgId }, leaving) {
  const able = { orgId, role: "admin", active: true, passwordHash: { not: null } };
  if (await db.users.first({ ...able, id: { not: leaving.id } })) return;
  throw new Refusal(409, "last_admin", "The last administrator cannot be removed");
}

/** Creates or changes a person. A new one comes back with an invitation code. */
export async function saveUser(change, id, { locationIds, ...fields }) {
  const { db, orgId, revision, announce } = change;
  const before = await db.users.first({ id, orgId });
  if (await db.users.first({ email: fields.email, id: { not: id } })) throw emailTaken();
  const isAdmin = (user) => user?.role === "admin" && user.active;
  if (isAdmin(before) && !isAdmin(fields)) await assertAnAdminRemains(change, before);

  const row = { ...(before ?? NEW_USER), ...fields, id, orgId, revision };
  await (before ? db.users.put([row]) : db.users.insert([row]));
  await db.memberships.remove({ userId: id });
  await db.memberships.insert(locationIds.map((locationId) => ({ orgId, userId: id, locationId })));
  if (!row.active) await endSessions(change, { userId: id });
  announce("staff");
  return { ...(await presentUser(db, row)), ...(!before && (await issueCode(change, id))) };
}
