import { retentionAt } from "../../src/domain/retention.js";
import { cursorAt, vouchForCursor } from "./cursor.js";
import { SYNCED_LISTS, WATCHED_LISTS } from "./lists.js";

const PAGE_SIZE = 500;
const PAGE_ORDER = ["revision", "id"];

async function readRows(db, name, place, since) {
  const { table, scope, current } = SYNCED_LISTS[name];
  const window = retentionAt(Date.now())[name];
  if (window && !since) {
    // A window holds few rows among years of lapsed ones, so it is read directly, as one page.
    const where = { ...scope(place), ...current, [window.field]: { gte: window.least } };
    const rows = await db[table].find(where);
    return { rows, kept: rows.sort((a, b) => a.revision - b.revision), more: false };
  }
  const unseen = since && !since.after && { revision: { gt: since.revision } };
  const options = { orderBy: PAGE_ORDER, after: since?.after, limit: PAGE_SIZE };
  const rows = await db[table].find({ ...scope(place), ...unseen }, options);
  // Rows that left the window are still read, so that they arrive as removed.
  const kept = rows.filter((row) => !window || row[window.field] >= window.least);
  return { rows, kept, more: rows.length === PAGE_SIZE };
}

async function readPage(db, name, organization, { locationId, updatedSince }) {
  const since = await vouchForCursor(db, organization, locationId, updatedSince);
  const place = { orgId: organization.id, locationId };
  const { rows, kept, more } = await readRows(db, name, place, since);
  const items = await SYNCED_LISTS[name].itemsOf(db, kept, locationId);
  const shown = new Set(items.map((item) => item.id));
  const after = more ? PAGE_ORDER.map((field) => rows.at(-1)[field]) : [];
  return {
    items,
    removed: since ? rows.map((row) => row.id).filter((id) => !shown.has(id)) : [],
    cursor: cursorAt(organization, locationId, after),
    more,
    reset: Boolean(updatedSince) && !since,
  };
}

/**
 * One page of what changed in a list since a cursor. The counter was read before the rows are, so
 * a row may come twice, but none is ever skipped.
 */
export async function pullList(store, name, { organization }, query) {
  if (query.updatedSince === cursorAt(organization, query.locationId)) {
    return { items: [], removed: [], cursor: query.updatedSince, more: false, reset: false };
  }
  const read = (db) => readPage(db, name, organization, query);
  return SYNCED_LISTS[name].spansTables ? store.snapshot(read) : read(store.db);
}

/** Names the lists that have changed since a cursor, so that an idle poll is one small request. */
export async function findChangedLists(db, { organization }, { locationId, updatedSince = "" }) {
  const cursor = cursorAt(organization, locationId);
  if (updatedSince === cursor) return { changed: [], cursor };

  const place = { orgId: organization.id, locationId };
  const since = await vouchForCursor(db, organization, locationId, updatedSince);
  // A cursor from between two pages has not reached its own revision yet.
  if (!since || since.after) return { changed: Object.keys(WATCHED_LISTS), cursor };

  const findings = Object.entries(WATCHED_LISTS).map(async ([name, { table, scope }]) => {
    const where = { ...scope(place), revision: { gt: since.revision } };
    return (await db[table].first(where, { fields: ["id"], orderBy: PAGE_ORDER })) ? [name] : [];
  });
  return { changed: (await Promise.all(findings)).flat(), cursor };
}
