import { isVisibleAt, worksAt } from "../../src/domain/access.js";
import { pick } from "../../src/utils/collections.js";
import { presentUsers } from "../accounts/users.js";
import { presentRecipes } from "../recipes/records.js";

export function withoutBookkeeping({ orgId, revision, removed, ...item }) {
  return item;
}

const inOrganization = ({ orgId }) => ({ orgId });
const atLocation = ({ locationId }) => ({ locationId });
const sentToLocation = ({ orgId, locationId }) => ({
  orgId,
  locationIds: { overlaps: [locationId] },
});

/**
 * The lists of a tablet's copy. `scope` finds the rows that may concern a location, and `itemsOf`
 * keeps those that its cooks may see. The rest are reported as removed. `current` spares a first
 * pull the rows that `itemsOf` would only drop.
 */
export const SYNCED_LISTS = {
  recipes: {
    path: "/recipes",
    table: "recipes",
    spansTables: true,
    scope: inOrganization,
    itemsOf: (db, rows, locationId) =>
      presentRecipes(
        db,
        rows.filter((row) => isVisibleAt(row, locationId)),
      ),
  },
  staff: {
    path: "/staff",
    table: "users",
    spansTables: true,
    scope: inOrganization,
    itemsOf: async (db, rows, locationId) =>
      (await presentUsers(db, rows))
        .filter((user) => user.active && worksAt(user, locationId))
        .map((user) => pick(user, ["id", "displayName", "role"])),
  },
  prep: {
    path: "/prep-items",
    table: "prepItems",
    scope: atLocation,
    itemsOf: (db, rows) => rows.filter((row) => !row.removed).map(withoutBookkeeping),
  },
  batches: {
    path: "/batches",
    table: "batches",
    current: { status: "open" },
    scope: atLocation,
    itemsOf: (db, rows) => rows.filter((row) => row.status === "open").map(withoutBookkeeping),
  },
  notices: {
    path: "/notices",
    table: "notices",
    scope: sentToLocation,
    itemsOf: (db, rows) => rows.map(withoutBookkeeping),
  },
};

/** All that a poll watches. A tablet fetches the last two whole. */
export const WATCHED_LISTS = {
  ...SYNCED_LISTS,
  updates: { table: "recipeUpdates", scope: sentToLocation },
  locations: { table: "locations", scope: inOrganization },
};
