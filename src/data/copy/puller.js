import isEqual from "fast-deep-equal";
import { retentionAt } from "../../domain/retention.js";
import { indexById } from "../../utils/collections.js";
import { finishAll } from "../../utils/finishAll.js";
import { LIST_NAMES, LISTS } from "./lists.js";

// A change to either can change who may be here.
const touchesAccounts = (names) => names.includes("staff") || names.includes("locations");

/** Keeps the same Map when a page changes nothing, so that no screen draws again. */
function withPage(items, page) {
  const removed = page.removed.filter((id) => items.has(id));
  if (page.items.length + removed.length === 0) return items;
  const next = new Map(items);
  removed.forEach((id) => next.delete(id));
  page.items.forEach((item) => next.set(item.id, item));
  return next;
}

function withoutLapsed({ items, cursor }, { field, least }) {
  const removed = [...items.values()].filter((item) => item[field] < least).map(({ id }) => id);
  return { items: withPage(items, { items: [], removed }), cursor };
}

/** Brings one open copy up to date. `get(path, params)` asks the server about its location. */
export function createPuller({ copy, get, refreshAccounts, deviceId, onProgress }) {
  let pollCursor;
  // Pages that arrived before the line dropped, so that bad Wi-Fi still gets a large book.
  const unfinished = {};
  // Each list's items as of `pollCursor`. A restored backup can undo what came later without the
  // poll ever telling, so a list that has moved on is asked about by its own cursor.
  const polled = {};

  async function fetchWhole(name) {
    const { items } = await get(LISTS[name].path, { deviceId });
    const known = copy.list(name).items;
    return { items: isEqual([...known.values()], items) ? known : indexById(items), cursor: "" };
  }

  async function fetchPages(name) {
    let list = unfinished[name] ?? copy.list(name);
    for (let more = true; more && copy.isOpen();) {
      const page = await get(LISTS[name].path, { updatedSince: list.cursor ?? undefined });
      const known = page.reset || list.cursor === null ? new Map() : list.items;
      list = unfinished[name] = { items: withPage(known, page), cursor: page.cursor };
      more = page.more;
      if (more && name === "recipes") onProgress(list.items.size);
    }
    delete unfinished[name];
    return list;
  }

  /** Screens see a list only once all its pages are in. */
  async function pullList(name) {
    const list = await (LISTS[name].comesWhole ? fetchWhole(name) : fetchPages(name));
    copy.update({ [name]: list });
  }

  /** Waits for every pull, since one left running could land after a newer one. */
  function pullLists(names) {
    const pulls = LIST_NAMES.filter((name) => names.includes(name)).map(pullList);
    return finishAll([...pulls, touchesAccounts(names) && refreshAccounts()]);
  }

  /** Pulls what a poll says has changed. */
  async function catchUp(poll) {
    const before = Object.fromEntries(LIST_NAMES.map((name) => [name, copy.list(name).items]));
    const movedOn = LIST_NAMES.filter((name) => before[name] !== polled[name]);
    await pullLists([...poll.changed, ...movedOn]);

    const windows = Object.entries(retentionAt(poll.serverTime));
    const trimmed = windows.map(([name, window]) => [name, withoutLapsed(copy.list(name), window)]);
    copy.update(Object.fromEntries(trimmed), Date.now());

    pollCursor = poll.cursor;
    for (const name of LIST_NAMES) {
      const { items, cursor } = copy.list(name);
      polled[name] = cursor === pollCursor ? items : before[name];
    }
  }

  return { poll: () => get("/sync", { updatedSince: pollCursor }), catchUp, pullLists };
}
