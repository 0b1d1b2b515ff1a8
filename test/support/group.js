import { randomUUID } from "node:crypto";
import { apiClient } from "../../dev/apiClient.js";
import { PASSWORD } from "../../dev/logins.js";
import { provisionOrganization } from "../../server/accounts/organizations.js";

const newEmail = () => `${randomUUID()}@example.test`;

/** A newly provisioned organization with two locations, and short ways to fill it. */
export async function createGroup(app, { locationNames = ["Alder", "Birch"] } = {}) {
  async function enter(path, credentials) {
    const { token, user } = await apiClient(app).post(path, { ...credentials, password: PASSWORD });
    return { ...user, ...apiClient(app, token), password: PASSWORD };
  }

  const email = newEmail();
  const { orgId, locations } = await provisionOrganization(app.store, {
    name: "Test Group",
    locationNames,
    admin: { email, displayName: "Ada Admin" },
    password: PASSWORD,
  });
  const admin = await enter("/auth/login", { email });

  return {
    orgId,
    locations,
    admin,

    /** Like `admin`, a person is a user and an API client in one. */
    async addPerson(displayName, role = "cook", at = [locations[0]]) {
      const user = { email: newEmail(), displayName, role, locationIds: at.map(({ id }) => id) };
      const { code } = await admin.put(`/users/${randomUUID()}`, user);
      return enter("/auth/redeem", { email: user.email, code });
    },

    addRecipe(name, fields) {
      const usual = { type: "prep", allergens: [], shelfLifeDays: 3, version: 0 };
      return admin.put(`/recipes/${randomUUID()}`, { name, ...usual, ...fields });
    },

    async editRecipe({ id }, fields) {
      return admin.put(`/recipes/${id}`, { ...(await admin.get(`/recipes/${id}`)), ...fields });
    },
  };
}
