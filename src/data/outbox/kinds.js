import { applyMark, batchFromPrint } from "../../domain/batches.js";
import { applyTick } from "../../domain/prep.js";

/**
 * The writes that can wait for a connection. Each names the list that it changes and the field
 * that it `needs`, gives its `request`, and can `layOver` a Map of that list's items until the
 * server has it.
 */
export const WRITE_KINDS = {
  tick: {
    list: "prep",
    needs: "prepItemId",
    request: ({ id, authorId, at, prepItemId, done }) => [
      `/prep-items/${prepItemId}/ticks`,
      { id, authorId, at, done },
    ],
    layOver(items, entry) {
      const item = items.get(entry.prepItemId);
      if (item) items.set(item.id, applyTick(item, entry));
    },
  },

  print: {
    list: "batches",
    needs: "print",
    request: ({ id, locationId, authorId, at, print }) => [
      "/printlog",
      { ...print, id, locationId, printedBy: authorId, printedAt: at },
    ],
    dependsOn: ({ print }) => print.reprintOf,
    layOver(items, { id, locationId, print }) {
      const opensBatch = !print.reprintOf && !items.has(id);
      if (opensBatch) items.set(id, batchFromPrint({ ...print, id, locationId }));
    },
  },

  mark: {
    list: "batches",
    needs: "batch",
    request: ({ id, authorId, at, batch, status }) => [
      `/batches/${batch.id}/marks`,
      { id, authorId, at, status },
    ],
    dependsOn: ({ batch }) => batch.id,
    // The entry carries its batch, since Undo reopens one that may have left the copy.
    layOver: (items, entry) =>
      items.set(entry.batch.id, applyMark(items.get(entry.batch.id) ?? entry.batch, entry)),
  },

  acknowledgement: {
    list: "updates",
    needs: "updateIds",
    request: ({ locationId, deviceId, authorId, at, updateIds }) => [
      "/acknowledgements",
      { locationId, deviceId, authorId, at, updateIds },
    ],
    layOver: (items, { updateIds }) => updateIds.forEach((id) => items.delete(id)),
  },
};

/** False for a stored entry that is damaged, or of a kind that only a later release knows. */
export const isUsable = (entry) => Boolean(entry?.id && entry[WRITE_KINDS[entry.kind]?.needs]);

/** A list as a cook should see it: the copy, with this device's waiting writes on top. */
export function withWaitingWrites(name, items, entries, locationId) {
  const shown = new Map(items);
  for (const entry of entries) {
    const { list, layOver } = WRITE_KINDS[entry.kind];
    if (list === name && entry.locationId === locationId && !entry.refusal) layOver(shown, entry);
  }
  return [...shown.values()];
}
