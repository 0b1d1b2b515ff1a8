import { DAY } from "../../src/constants/time.js";
import { isVisibleAt, worksAt } from "../../src/domain/access.js";
import { isSafetyChange } from "../../src/domain/changes.js";
import { groupBy, indexById, unique } from "../../src/utils/collections.js";
import { listDevices, registerDevice } from "../accounts/devices.js";
import { namesIn, requireColleague } from "../accounts/users.js";
import { readNewestFirst } from "../store/paging.js";
import { withoutBookkeeping } from "../sync/lists.js";

const NEW_DEVICE_LOOKBACK = 14 * DAY;

/** Such news reaches a kitchen that can no longer see the recipe. */
export const isWithdrawal = ({ field, to }) =>
  field === "locationId" || (field === "active" && !to);

/** Gives the recipe as each of some updates left it. */
async function versionFinder(db, rows) {
  const versions = await db.recipeVersions.find({
    recipeId: { in: unique(rows.map((row) => row.recipeId)) },
    version: { in: unique(rows.map((row) => row.version)) },
  });
  const keyOf = ({ recipeId, version }) => `${recipeId} ${version}`;
  const contents = new Map(versions.map((kept) => [keyOf(kept), kept.content]));
  return (row) => contents.get(keyOf(row));
}

/**
 * Adds each recipe's name, and drops news of recipes that these locations may not see. A safety
 * change that a kitchen was sent outlasts its recipe there, since the food may be on the shelf.
 */
async function presentUpdates(db, rows, locationIds) {
  const where = { id: { in: unique(rows.map((row) => row.recipeId)) } };
  const fields = ["id", "name", "active", "locationId"];
  const recipes = indexById(await db.recipes.find(where, { fields }));
  const isInBook = (row, id) => isVisibleAt(recipes.get(row.recipeId), id);
  const outOfSight = rows.filter((row) => locationIds.some((id) => !isInBook(row, id)));
  const asSent = await versionFinder(db, outOfSight);
  const isShown = (row, id) =>
    isInBook(row, id) ||
    row.changes.some(isWithdrawal) ||
    (row.changes.some(isSafetyChange) && isVisibleAt(asSent(row), id));

  return rows.flatMap((row) => {
    const reached = row.locationIds.filter((id) => locationIds.includes(id) && isShown(row, id));
    if (reached.length === 0) return [];
    const { name } = reached.some((id) => isInBook(row, id))
      ? recipes.get(row.recipeId)
      : asSent(row);
    return { ...withoutBookkeeping(row), locationIds: reached, recipeName: name };
  });
}

export async function findUnacknowledged(db, orgId, { locationId, deviceId }) {
  const device = await db.devices.first({ orgId, id: deviceId });
  const createdAt = { gte: (device?.firstSeenAt ?? Date.now()) - NEW_DEVICE_LOOKBACK };
  const sent = await db.recipeUpdates.find(
    { orgId, createdAt, locationIds: { overlaps: [locationId] } },
    { fields: ["id"] },
  );
  const acknowledged = await db.acknowledgements.find(
    { orgId, deviceId },
    { fields: ["updateId"] },
  );
  const done = new Set(acknowledged.map(({ updateId }) => updateId));
  const waiting = sent.map(({ id }) => id).filter((id) => !done.has(id));
  if (waiting.length === 0) return [];
  const rows = await db.recipeUpdates.find(
    { id: { in: waiting } },
    { orderBy: ["createdAt", "version", "id"] },
  );
  return presentUpdates(db, rows, [locationId]);
}

/** The first acknowledgement from a device stands, so a repeat changes nothing. */
export async function acknowledge(change, { updateIds, deviceId, locationId, authorId, at }) {
  const { db, orgId, userId, now } = change;
  const author = await requireColleague(change, authorId ?? userId, "authorId");
  await registerDevice(change, deviceId);
  const sentHere = { orgId, id: { in: updateIds }, locationIds: { overlaps: [locationId] } };
  const updates = await db.recipeUpdates.find(sentHere, { fields: ["id"] });
  const earlier = await db.acknowledgements.find({ deviceId, updateId: { in: updateIds } });
  const stamp = { userId: author.id, uploadedBy: userId, ackAt: Math.min(at ?? now, now) };
  await db.acknowledgements.insert(
    updates
      .filter(({ id }) => !earlier.some(({ updateId }) => updateId === id))
      .map(({ id }) => ({ orgId, updateId: id, deviceId, locationId, ...stamp })),
  );
}

/** A page of updates, each with who has acknowledged it and which tablets have not, by location. */
export async function reportOnUpdates(db, user, before) {
  const { orgId, locationIds } = user;
  const where = { orgId, locationIds: { overlaps: locationIds } };
  const { rows, ...page } = await readNewestFirst(db.recipeUpdates, where, "createdAt", {
    before,
    limit: 25,
  });
  const updates = await presentUpdates(db, rows, locationIds);
  const acknowledgements = groupBy(
    await db.acknowledgements.find({ updateId: { in: rows.map(({ id }) => id) } }),
    ({ updateId }) => updateId,
  );
  const devices = indexById(await listDevices(db, orgId));
  const names = await namesIn(db, orgId);
  const inUse = [...devices.values()].filter(
    (device) => device.people.length > 0 && worksAt(user, device.locationId),
  );

  function progressAt(update, locationId) {
    const all = acknowledgements.get(update.id) ?? [];
    const isWaiting = (device) =>
      device.locationId === locationId &&
      update.createdAt >= device.firstSeenAt - NEW_DEVICE_LOOKBACK &&
      !all.some(({ deviceId }) => deviceId === device.id);
    return {
      locationId,
      acknowledged: all
        .filter((entry) => entry.locationId === locationId)
        .map(({ deviceId, userId, ackAt }) => ({
          deviceId,
          deviceName: devices.get(deviceId).name,
          userId,
          userName: names.get(userId),
          ackAt,
        })),
      waiting: inUse
        .filter(isWaiting)
        .map(({ id, name, people }) => ({ deviceId: id, deviceName: name, people })),
    };
  }

  const items = updates.map((update) => ({
    ...update,
    locations: update.locationIds.map((locationId) => progressAt(update, locationId)),
  }));
  return { items, ...page };
}
