import { randomUUID } from "node:crypto";
import { changeWithin } from "../sync/write.js";
import { addLocation } from "./locations.js";
import { hashNewPassword } from "./secrets.js";
import { saveUser, setPassword } from "./users.js";

/** Creates an organization and its first admin, who gets a one-time code unless given a password. */
export async function provisionOrganization(store, { name, locationNames, admin, password }) {
  const passwordHash = password === undefined ? null : await hashNewPassword(password);
  const author = { orgId: randomUUID(), id: randomUUID() };

  async function furnish(change) {
    const locations = [];
    for (const place of locationNames) locations.push(await addLocation(change, place));
    const fields = { ...admin, role: "admin", active: true, locationIds: [] };
    const { code } = await saveUser(change, author.id, fields);
    if (passwordHash) await setPassword(change, author.id, passwordHash);
    return { orgId: author.orgId, locations, code: passwordHash ? null : code };
  }

  return store.transaction(async (db) => {
    const counter = { revision: 0, revisionTag: "" };
    await db.organizations.insert([
      { id: author.orgId, name, suspended: false, createdAt: Date.now(), ...counter },
    ]);
    return changeWithin(db, author, furnish);
  });
}

export async function setSuspended({ db, orgId, announce }, suspended) {
  await db.organizations.update({ id: orgId }, { suspended });
  announce("staff");
}
