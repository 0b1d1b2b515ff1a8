import { z } from "zod";
import { dateField, idField } from "../../src/domain/schemas/fields.js";
import { prepItemSchema } from "../../src/domain/schemas/kitchen.js";
import {
  fillDay,
  itemsOn,
  removePrepItem,
  savePrepItem,
  tickPrepItem,
} from "../kitchen/prepItems.js";
import { withoutBookkeeping } from "../sync/lists.js";
import { authorship, idParams, locationQuery } from "./shapes.js";

const daySchema = locationQuery.extend({ date: dateField });

const sourceSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("template"), templateId: idField }),
  z.object({ kind: z.enum(["day", "unfinished"]), date: dateField }),
]);

export async function prepItemRoutes(app) {
  app.get("/prep-days", {
    config: { access: "cook" },
    schema: { summary: "One day's prep list, however old", querystring: daySchema },
    async handler({ query }) {
      const items = await itemsOn(app.store.db, query.locationId, query.date);
      return { items: items.map(withoutBookkeeping) };
    },
  });

  app.post("/prep-days", {
    config: { access: "manager" },
    schema: {
      summary: "Fill a day from a template, a day, or a day's unfinished items",
      body: daySchema.extend({ source: sourceSchema }),
    },
    handler: ({ user, body }) => app.write(user, (change) => fillDay(change, body)),
  });

  app.put("/prep-items/:id", {
    config: { access: "manager", resource: "prepItems", creates: true },
    schema: { summary: "Add or change a prep item", params: idParams, body: prepItemSchema },
    handler: ({ user, params, body }) =>
      app.write(user, (change) => savePrepItem(change, params.id, body)),
  });

  app.delete("/prep-items/:id", {
    config: { access: "manager", resource: "prepItems" },
    schema: { summary: "Take an item off the prep list", params: idParams },
    async handler({ user, params }) {
      await app.write(user, (change) => removePrepItem(change, params.id));
      return {};
    },
  });

  app.post("/prep-items/:id/ticks", {
    config: { access: "cook", resource: "prepItems" },
    schema: {
      summary: "Set an item done or open. The latest action wins, whenever it is uploaded",
      params: idParams,
      body: authorship.extend({ id: idField, done: z.boolean() }),
    },
    handler: ({ user, params, body }) =>
      app.write(user, (change) => tickPrepItem(change, params.id, body)),
  });
}
