import { groupBy } from "../utils/collections.js";

/** Applies a tick, unless a later one already stands. The server and the tablets both use it. */
export function applyTick(item, { done, at, authorId }) {
  if (at < (item.statusAt ?? 0)) return item;
  return {
    ...item,
    status: done ? "done" : "open",
    doneAt: done ? at : null,
    doneBy: done ? authorId : null,
    statusAt: at,
  };
}

/** The wanted items that a day lacks. Each item on the day covers one wanted item of its recipe. */
export function missingPrepItems(wanted, existing) {
  const unclaimed = groupBy(existing, (item) => item.recipeId);
  const lacksMatch = (fits) => (item) => {
    const candidates = unclaimed.get(item.recipeId) ?? [];
    const index = candidates.findIndex((candidate) => fits(candidate, item));
    if (index >= 0) candidates.splice(index, 1);
    return index < 0;
  };
  return wanted
    .filter(lacksMatch((a, b) => a.assigneeId === b.assigneeId))
    .filter(lacksMatch(() => true));
}

export function completionOf(items) {
  return { done: items.filter((item) => item.status === "done").length, total: items.length };
}
