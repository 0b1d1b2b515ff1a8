import { clockSkew } from "../clock.js";

/** What a cook does. Each shows at once and joins the outbox, with or without a connection. */
export function createCookActions({ outbox, sync, crew, settings, device }) {
  /** `after` is the time of the state that the cook saw, which their action must follow. */
  async function queue(kind, locationId, fields, after) {
    const clock = { time: Date.now(), skew: clockSkew() };
    const at = Math.max(clock.time + settings.get().clockOffset, (after ?? 0) + 1);
    const authorId = crew.store.getState().currentId;
    await outbox.add({ id: device.newId(), kind, locationId, authorId, at, clock, ...fields });
    sync.run([]);
    return at;
  }

  return {
    tick(item, done) {
      const fields = { prepItemId: item.id, done, subject: item.recipeName };
      return queue("tick", item.locationId, fields, item.statusAt);
    },

    /** The author is whoever tapped Print, though another may have taken over since. */
    logPrint: ({ locationId, authorId }, print) =>
      queue("print", locationId, { authorId, print, subject: print.itemText }),

    /** Gives the batch as marked, which Undo marks open again. */
    async markBatch(batch, status) {
      const fields = { batch, status, subject: batch.itemText };
      return {
        ...batch,
        status,
        statusAt: await queue("mark", batch.locationId, fields, batch.statusAt),
      };
    },

    acknowledge: (locationId, updates) =>
      queue("acknowledgement", locationId, {
        deviceId: settings.get().deviceId,
        updateIds: updates.map(({ id }) => id),
        subject: updates[0].recipeName,
      }),
  };
}
