import { z } from "zod";
import { deviceIdField, idField, setOf } from "../../src/domain/schemas/fields.js";
import { acknowledge, findUnacknowledged, reportOnUpdates } from "../recipes/updates.js";
import { pageMarkField } from "../store/paging.js";
import { authorship, locationQuery } from "./shapes.js";

const deviceAtLocation = locationQuery.extend({ deviceId: deviceIdField });

export async function updateRoutes(app) {
  const { db } = app.store;

  app.get("/updates/unacknowledged", {
    config: { access: "cook" },
    schema: { summary: "The updates that wait on a device", querystring: deviceAtLocation },
    handler: async ({ user, query }) => ({
      items: await findUnacknowledged(db, user.orgId, query),
    }),
  });

  app.post("/acknowledgements", {
    config: { access: "cook" },
    schema: {
      summary: "Acknowledge updates on a device",
      body: deviceAtLocation.extend({
        ...authorship.shape,
        updateIds: setOf(idField, 1000).min(1),
      }),
    },
    async handler({ user, body }) {
      await app.write(user, (change) => acknowledge(change, body));
      return {};
    },
  });

  app.get("/updates", {
    config: { access: "manager" },
    schema: {
      summary: "Who has acknowledged each update at your locations, newest first",
      querystring: z.object({ before: pageMarkField.optional() }),
    },
    handler: ({ user, query }) => reportOnUpdates(db, user, query.before),
  });
}
