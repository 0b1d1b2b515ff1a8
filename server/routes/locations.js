import { locationSchema } from "../../src/domain/schemas/people.js";
import { locationsOf, saveLocation } from "../accounts/locations.js";
import { idParams } from "./shapes.js";

export async function locationRoutes(app) {
  app.get("/locations", {
    config: { access: "cook" },
    schema: { summary: "Your locations" },
    handler: async ({ user }) => ({ items: await locationsOf(app.store.db, user) }),
  });

  app.put("/locations/:id", {
    config: { access: "admin", resource: "locations", creates: true },
    schema: { summary: "Add or change a location", params: idParams, body: locationSchema },
    handler: ({ user, params, body }) =>
      app.write(user, (change) => saveLocation(change, params.id, body)),
  });
}
