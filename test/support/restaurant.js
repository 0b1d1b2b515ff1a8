import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after } from "node:test";
import { LISTS } from "../../src/data/copy/lists.js";
import { calendarDate } from "../../src/domain/dates.js";
import { indexById } from "../../src/utils/collections.js";
import { createGroup } from "./group.js";
import { openService } from "./service.js";
import { createTablet } from "./tablet.js";

async function openRestaurant(t, service, url) {
  const group = await createGroup(service.app);
  const { admin, locations } = group;
  const cook = await group.addPerson("Carla Cook", "cook", locations);

  function newTablet(sharedWith) {
    const tablet = createTablet(url, sharedWith);
    t.after(tablet.kill);
    return tablet;
  }

  return {
    ...group,
    cook,
    databaseUrl: service.databaseUrl,
    newTablet,

    /** Signed in, and synced at the first location. */
    async openTablet(person = cook) {
      const tablet = newTablet();
      await tablet.launch();
      await tablet.signIn(person);
      await tablet.moveTo(locations[0]);
      return tablet;
    },

    addPrepItem: (recipe, location = locations[0]) =>
      admin.put(`/prep-items/${randomUUID()}`, {
        recipeId: recipe.id,
        locationId: location.id,
        date: calendarDate(Date.now()),
      }),

    prints: () => service.app.store.db.prints.find({ orgId: group.orgId }),

    async assertEqualsFreshPull(tablet) {
      const place = { locationId: tablet.locationId(), deviceId: tablet.settings.get().deviceId };
      for (const [name, { path }] of Object.entries(LISTS)) {
        const fresh = [];
        for (let page = { more: true, cursor: "" }; page.more;) {
          page = await admin.get(path, { ...place, updatedSince: page.cursor });
          fresh.push(...page.items);
        }
        assert.deepEqual({ [name]: indexById(tablet.shown(name)) }, { [name]: indexById(fresh) });
      }
    },
  };
}

/** Starts one server for a test file. Gives `open(t)`: a new group with a cook, for tablets. */
export async function serveRestaurants(storeKind) {
  const service = await openService({ storeKind });
  const url = await service.listen();
  after(service.close);
  return (t) => openRestaurant(t, service, url);
}

/** For a test of failures that the app only reports in its log. */
export const muteWarnings = (t) => t.mock.method(console, "warn", () => {});
