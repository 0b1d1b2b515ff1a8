import { userSchema } from "../../src/domain/schemas/people.js";
import { orderByText } from "../../src/utils/text.js";
import { issueCode, presentUsers, saveUser } from "../accounts/users.js";
import { Refusal } from "../errors.js";
import { idParams } from "./shapes.js";

export async function userRoutes(app) {
  const { db } = app.store;

  app.get("/users", {
    config: { access: "admin" },
    schema: { summary: "Everyone in the organization" },
    async handler({ user }) {
      const users = await presentUsers(db, await db.users.find({ orgId: user.orgId }));
      return { items: orderByText(users, ({ displayName }) => displayName) };
    },
  });

  app.put("/users/:id", {
    config: { access: "admin", resource: "users", creates: true },
    schema: { summary: "Invite or change a person", params: idParams, body: userSchema },
    handler: ({ user, params, body }) =>
      app.write(user, (change) => saveUser(change, params.id, body)),
  });

  app.post("/users/:id/code", {
    config: { access: "admin", resource: "users" },
    schema: { summary: "Replace a person's password with a one-time code", params: idParams },
    async handler({ user, params }) {
      if (params.id === user.id) {
        throw new Refusal(409, "own_password", "Change your own password in Settings");
      }
      return app.write(user, (change) => issueCode(change, params.id));
    },
  });
}
