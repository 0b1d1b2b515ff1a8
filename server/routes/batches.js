import { z } from "zod";
import { idField } from "../../src/domain/schemas/fields.js";
import { countDiscards, markBatch } from "../kitchen/batches.js";
import { authorship, idParams, locationQuery, momentInQuery } from "./shapes.js";

export async function batchRoutes(app) {
  app.post("/batches/:id/marks", {
    config: { access: "cook", resource: "batches" },
    schema: {
      summary: "Mark a batch used, discarded or open again. The latest action wins",
      params: idParams,
      body: authorship.extend({ id: idField, status: z.enum(["open", "used", "discarded"]) }),
    },
    handler: ({ user, params, body }) =>
      app.write(user, (change) => markBatch(change, params.id, body)),
  });

  app.get("/discards", {
    config: { access: "manager" },
    schema: {
      summary: "What a location has discarded most since a moment",
      querystring: locationQuery.extend({ from: momentInQuery }),
    },
    handler: ({ query }) => countDiscards(app.store.db, query),
  });
}
