import { prepTemplateSchema } from "../../src/domain/schemas/kitchen.js";
import { orderByText } from "../../src/utils/text.js";
import { checkedTasks } from "../kitchen/prepItems.js";
import { withoutBookkeeping } from "../sync/lists.js";
import { idParams, locationQuery } from "./shapes.js";

async function saveTemplate(change, id, fields) {
  const { db, orgId } = change;
  const before = await db.prepTemplates.first({ id, orgId });
  const items = await checkedTasks(change, fields.locationId, fields.items, before?.items ?? []);
  const row = { ...fields, id, orgId, items };
  await (before ? db.prepTemplates.put([row]) : db.prepTemplates.insert([row]));
  return withoutBookkeeping(row);
}

export async function prepTemplateRoutes(app) {
  app.get("/prep-templates", {
    config: { access: "manager" },
    schema: { summary: "A location's prep templates", querystring: locationQuery },
    async handler({ query }) {
      const templates = await app.store.db.prepTemplates.find(query);
      return { items: orderByText(templates, ({ name }) => name).map(withoutBookkeeping) };
    },
  });

  app.put("/prep-templates/:id", {
    config: { access: "manager", resource: "prepTemplates", creates: true },
    schema: { summary: "Add or change a template", params: idParams, body: prepTemplateSchema },
    handler: ({ user, params, body }) =>
      app.write(user, (change) => saveTemplate(change, params.id, body)),
  });

  app.delete("/prep-templates/:id", {
    config: { access: "manager", resource: "prepTemplates" },
    schema: { summary: "Delete a template", params: idParams },
    async handler({ user, params }) {
      await app.write(user, ({ db }) => db.prepTemplates.remove(params));
      return {};
    },
  });
}
