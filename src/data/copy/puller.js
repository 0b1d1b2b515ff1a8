import isEqual from "fast-deep-equal";
import { retentionAt } from "../../domain/retention.js";
import { indexById } from "../../utils/collections.js";
import { LIST_NAMES, LISTS } from "./lists.js";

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
export function createPuller({ copy, get, deviceId, onProgress }) {
  let pollCursor;
  // Pages that arrived before the line dropped, so that bad Wi-Fi still gets a large book.
  const unfinished = {};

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
  async function pullLists(names) {
    const pulls = names.map(async (name) => {
      const list = await (LISTS[name].comesWhole ? fetchWhole(name) : fetchPages(name));
      copy.update({ [name]: list });
    });
    // A pull left running could land after a newer one.
    await Promise.allSettled(pulls);
    await Promise.all(pulls);
  }

  /** Asks what changed and pulls that. `onPoll` hears the server's answer first. */
  async function pullAll(onPoll) {
    const askedAt = Date.now();
    const poll = await get("/sync", { updatedSince: pollCursor });
    // The server's clock was read at some moment between the question and the answer.
    const nearest = Math.min(Math.max(poll.serverTime, askedAt), Date.now());
    await onPoll({ changed: poll.changed, clockOffset: poll.serverTime - nearest });

    await pullLists(LIST_NAMES.filter((name) => poll.changed.includes(name)));
    pollCursor = poll.cursor;
    const windows = Object.entries(retentionAt(poll.serverTime));
    const trimmed = windows.map(([name, window]) => [name, withoutLapsed(copy.list(name), window)]);
    copy.update(Object.fromEntries(trimmed), Date.now());
  }

  return { pullLists, pullAll };
}
