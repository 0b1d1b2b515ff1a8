import { retentionAt } from "../../src/domain/retention.js";
import { cursorAt, vouchForCursor } from "./cursor.js";
import { SYNCED_LISTS, WATCHED_LISTS } from "./lists.js";

const PAGE_SIZE = 500;
const PAGE_ORDER = ["revision", "id"];

/** The oldest revision in a list's window, so that a first sync skips years of lapsed rows. */
async function oldestRevision(table, where) {
  const rows = await table.find(where, { fields: ["revision"] });
  return rows.reduce((least, { revision }) => Math.min(least, revision), Number.MAX_SAFE_INTEGER);
}

async function readRows(db, name, place, since) {
  const { table, scope } = SYNCED_LISTS[name];
  const window = retentionAt(Date.now())[name];
  const where = { ...scope(place), ...(window && { [window.field]: { gte: window.least } }) };
  if (since) {
    // Rows that left the window are still read, so that they arrive as removed.
    const unseen = since.after ? {} : { revision: { gt: since.revision } };
    const options = { orderBy: PAGE_ORDER, after: since.after, limit: PAGE_SIZE };
    const rows = await db[table].find({ ...scope(place), ...unseen }, options);
    return { rows, kept: rows.filter((row) => !window || row[window.field] >= window.least) };
  }
  if (window) where.revision = { gte: await oldestRevision(db[table], where) };
  const rows = await db[table].find(where, { orderBy: PAGE_ORDER, limit: PAGE_SIZE });
  return { rows, kept: rows };
}

/** One page of what changed in a list since a cursor. */
export async function pullList(store, name, caller, { locationId, updatedSince = "" }) {
  const { orgId } = caller.user;
  if (updatedSince === cursorAt(caller.organization, locationId)) {
    return { items: [], removed: [], cursor: updatedSince, more: false, reset: false };
  }
  return store.snapshot(async (db) => {
    const organization = await db.organizations.get(orgId);
    const since = await vouchForCursor(db, orgId, locationId, updatedSince);
    const { rows, kept } = await readRows(db, name, { orgId, locationId }, since);
    const items = await SYNCED_LISTS[name].itemsOf(db, kept, locationId);
    const shown = new Set(items.map((item) => item.id));
    const more = rows.length === PAGE_SIZE;
    const after = more ? PAGE_ORDER.map((field) => rows.at(-1)[field]) : [];
    return {
      items,
      removed: since ? rows.map((row) => row.id).filter((id) => !shown.has(id)) : [],
      cursor: cursorAt(organization, locationId, after),
      more,
      reset: updatedSince !== "" && !since,
    };
  });
}

/** Names the lists that have changed since a cursor, so that an idle poll is one small request. */
export async function findChangedLists(db, { organization }, { locationId, updatedSince = "" }) {
  const cursor = cursorAt(organization, locationId);
  if (updatedSince === cursor) return { changed: [], cursor };

  const place = { orgId: organization.id, locationId };
  const since = await vouchForCursor(db, place.orgId, locationId, updatedSince);
  // A cursor from between two pages has not reached its own revision yet.
  if (!since || since.after) return { changed: Object.keys(WATCHED_LISTS), cursor };

  const findings = Object.entries(WATCHED_LISTS).map(async ([name, { table, scope }]) => {
    const where = { ...scope(place), revision: { gt: since.revision } };
    return (await db[table].first(where, { fields: ["id"], orderBy: PAGE_ORDER })) ? [name] : [];
  });
  return { changed: (await Promise.all(findings)).flat(), cursor };
}
