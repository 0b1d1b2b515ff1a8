import { after, test } from "node:test";
import { createGroup } from "./group.js";
import { openService } from "./service.js";

/**
 * Gives a `test` that runs on each kind of store. A file shares one service for each kind, and
 * every test gets an organization of its own there, with the locations `alder` and `birch`.
 */
export function testOnStores({ kinds = ["memory", "postgres"], ...options } = {}) {
  const services = {};
  after(() => Promise.all(Object.values(services).map((service) => service.close())));

  return (title, run) => {
    for (const storeKind of kinds) {
      test(`${title} (${storeKind})`, { timeout: 60_000 }, async (t) => {
        services[storeKind] ??= await openService({ storeKind, ...options });
        const group = await createGroup(services[storeKind].app);
        const [alder, birch] = group.locations;
        await run({ ...services[storeKind], ...group, alder, birch }, t);
      });
    }
  };
}

/** Stops the clock for one test, and gives a function that moves it on. */
export function holdClock(t) {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  return (milliseconds) => t.mock.timers.tick(milliseconds);
}
