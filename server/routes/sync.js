import { z } from "zod";
import { SYNCED_LISTS } from "../sync/lists.js";
import { findChangedLists, pullList } from "../sync/pull.js";
import { locationQuery, recipeReply, syncedPageReply } from "./shapes.js";

const querystring = locationQuery.extend({
  updatedSince: z.string().max(200).optional().describe("An opaque cursor from an earlier reply"),
});

export async function syncRoutes(app) {
  const { db } = app.store;

  app.get("/sync", {
    config: { access: "cook" },
    schema: { summary: "Which of a location's lists have changed, and the time", querystring },
    async handler({ caller, query }) {
      const { orgId, deviceId } = caller.session;
      const seen = { locationId: query.locationId, lastSyncAt: Date.now() };
      if (deviceId) await db.devices.update({ orgId, id: deviceId }, seen);
      return { ...(await findChangedLists(db, caller, query)), serverTime: Date.now() };
    },
  });

  for (const [name, { path }] of Object.entries(SYNCED_LISTS)) {
    const item = name === "recipes" ? recipeReply : z.looseObject({ id: z.guid() });
    app.get(path, {
      config: { access: "cook" },
      schema: {
        summary: `A location's ${name}, whole or since a cursor`,
        querystring,
        response: { 200: syncedPageReply(item) },
      },
      handler: ({ caller, query }) => pullList(app.store, name, caller, query),
    });
  }
}
