import assert from "node:assert/strict";
import { test } from "node:test";
import { muteWarnings, serveRestaurants } from "../support/restaurant.js";
import { ADMIN_STEPS, TABLET_STEPS } from "./steps.js";
import { createWorld } from "./world.js";

// SIMULATION_SEEDS="$(seq 200)" tries many more.
const SEEDS = (process.env.SIMULATION_SEEDS ?? "1 2").match(/\d+/g).map(Number);
const MOMENTS = 60;

const openRestaurant = await serveRestaurants("postgres");

async function assertSettled(tablet, { restaurant, lastTicks }) {
  assert.deepEqual([tablet.entries(), tablet.disk.keysLike(/outbox/)], [[], []]);
  await restaurant.assertEqualsFreshPull(tablet);
  for (const { id, status, doneBy, statusAt } of tablet.shown("prep")) {
    const untouched = { status: "open", doneBy: null, statusAt: null };
    assert.deepEqual({ status, doneBy, statusAt }, lastTicks.get(id) ?? untouched);
  }
}

async function assertConverges(world) {
  const { tablets, onEachTablet, restaurant } = world;
  const assertAllSettled = () => Promise.all(tablets.map((one) => assertSettled(one, world)));
  await onEachTablet(({ line }) => line.mend());
  // Once to send, and once to hear what the others sent.
  await onEachTablet(({ synced }) => synced());
  await onEachTablet(({ synced }) => synced());
  await assertAllSettled();

  // What is on the disk must be right too, at each location.
  for (const location of restaurant.locations) {
    await onEachTablet(async ({ line, moveTo, launch }) => {
      line.mend();
      await moveTo(location);
      line.cut();
      await launch();
    });
    await assertAllSettled();
  }
}

for (const seed of SEEDS) {
  test(`tablets on bad Wi-Fi agree with the server in the end (seed ${seed})`, async (t) => {
    muteWarnings(t);
    const world = await createWorld(t, await openRestaurant(t), seed);
    const { dice, onEachTablet, printed, restaurant } = world;

    for (let moment = 0; moment < MOMENTS; moment++) {
      world.letTimePass();
      await Promise.all([
        dice.pick(ADMIN_STEPS)(world),
        onEachTablet(async (tablet) => {
          await tablet.dice.pick(TABLET_STEPS)(tablet, world);
          await tablet.synced([]);
        }),
      ]);
    }

    await assertConverges(world);
    const logged = (await restaurant.prints()).map((print) =>
      [print.itemText, print.printedBy, print.locationId, print.printedAt].join(),
    );
    assert.ok(printed.length > 0 && world.lastTicks.size > 0);
    assert.deepEqual(logged.sort(), printed.map((print) => print.join()).sort());
  });
}
