import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { ROOT } from "../../scripts/expo.js";
import { createGroup } from "../../test/support/group.js";
import { openService } from "../../test/support/service.js";
import { SIZES } from "./chromium.js";
import { Device } from "./Device.js";

const WEB_DIRS = { dev: join(ROOT, "dev/dist"), production: join(ROOT, "dist/web") };

export { expect };

export async function serveApp(entry, provide) {
  const service = await openService({ webDir: WEB_DIRS[entry] });
  await provide({ ...service, url: await service.listen() });
  await service.close();
}

/** Each worker has a server on PostgreSQL, and each test a newly provisioned organization. */
export const test = base.extend({
  entry: ["dev", { option: true, scope: "worker" }],

  service: [({ entry }, provide) => serveApp(entry, provide), { scope: "worker" }],

  group: async ({ service }, provide) => provide(await createGroup(service.app)),

  /** `open(person?, {size, time, location, ...})` gives a new device, signed in if given a person. */
  async open({ browser, service, entry }, provide) {
    const devices = [];
    await provide(
      async (person, { size = "tablet", time, location = "Alder", ...options } = {}) => {
        const context = await browser.newContext({
          baseURL: service.url,
          viewport: SIZES[size],
          hasTouch: true,
          ...options,
        });
        context.setDefaultTimeout(20_000);
        const device = new Device(context, entry === "dev");
        devices.push(device);
        if (time) await device.stopClock(time);
        await device.launch();
        if (person) await device.signIn(person, person.locationIds.length > 1 && location);
        return device;
      },
    );
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(
      devices.flatMap(({ problems }) => problems),
      "errors in the console",
    ).toEqual([]);
  },
});
