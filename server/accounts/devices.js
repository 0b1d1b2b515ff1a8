import { groupBy, pick, unique } from "../../src/utils/collections.js";
import { namesIn } from "./users.js";

export async function registerDevice({ db, orgId, now }, id) {
  if (await db.devices.first({ orgId, id })) return;
  await db.devices.insert([
    { orgId, id, name: "", locationId: null, firstSeenAt: now, lastSyncAt: null },
  ]);
}

/** Every device that was ever signed in, with the names of the people on it now. */
export async function listDevices(db, orgId) {
  const devices = await db.devices.find({ orgId }, { orderBy: ["firstSeenAt"] });
  const sessions = await db.sessions.find({ orgId, expiresAt: { gt: Date.now() } });
  const names = await namesIn(db, orgId);
  const byDevice = groupBy(sessions, ({ deviceId }) => deviceId);
  return devices.map((device) => {
    const userIds = unique((byDevice.get(device.id) ?? []).map(({ userId }) => userId));
    return {
      ...pick(device, ["id", "name", "locationId", "firstSeenAt", "lastSyncAt"]),
      people: userIds.map((userId) => names.get(userId)),
    };
  });
}
