import { randomUUID } from "node:crypto";
import { ALLERGENS } from "../../src/constants/recipes.js";
import { LIST_NAMES } from "../../src/data/copy/lists.js";
import { CLOCK_ERRORS, PIN } from "./world.js";

async function tick(tablet, { lastTicks, trueTime }) {
  const item = tablet.dice.pick(tablet.shown("prep"));
  // Of two ticks at the very same moment, neither is the last.
  if (!item || lastTicks.get(item.id)?.statusAt === trueTime()) return;
  const done = item.status === "open";
  const doneBy = done ? tablet.personId() : null;
  lastTicks.set(item.id, { status: done ? "done" : "open", doneBy, statusAt: trueTime() });
  await tablet.actions.tick(item, done);
}

function print(tablet, { printed, trueTime }) {
  const itemText = `Pan ${printed.length}`;
  printed.push([itemText, tablet.personId(), tablet.locationId(), trueTime()]);
  return tablet.print(itemText);
}

async function markBatch({ dice, shown, actions }) {
  const batch = dice.pick(shown("batches"));
  if (batch) await actions.markBatch(batch, dice.pick(["used", "discarded", "open"]));
}

async function acknowledge({ shown, actions, locationId }) {
  if (shown("updates").length > 0) await actions.acknowledge(locationId(), shown("updates"));
}

async function dieWhileWriting(tablet) {
  let writesLeft = tablet.dice.pick([0, 1, 2, 3, 4, 5, 6]);
  const died = new Promise((onDeath) => {
    tablet.disk.beforeWrite = () => writesLeft-- <= 0 && new Promise(() => onDeath());
  });
  await Promise.race([died, tablet.synced()]);
  tablet.kill();
  tablet.disk.beforeWrite = null;
  await tablet.launch();
}

function damageCopy({ dice, disk, launch }) {
  const key = dice.pick(disk.keysLike(/copy/));
  if (key) disk.rows.set(key, disk.rows.get(key).slice(0, -3));
  return launch();
}

/** The tablet reaches the server once afterwards, or nothing could tell it the true time. */
async function setClock(tablet) {
  tablet.clockError = tablet.dice.pick(CLOCK_ERRORS);
  tablet.line.meddle = (request, send) =>
    request.path === "/sync" ? send() : tablet.badWiFi(request, send);
  await tablet.synced();
  tablet.line.meddle = tablet.badWiFi;
}

export const TABLET_STEPS = [
  ...[tick, tick, tick, print, print, markBatch, acknowledge],
  ...[dieWhileWriting, damageCopy, setClock],
  ({ launch }) => launch(),
  ({ line }) => line.cut(),
  ({ line, badWiFi }) => (line.meddle = badWiFi),
  ({ events }) => events.emit("wake"),
  ({ events, dice }) => events.emit("notice", [dice.pick(LIST_NAMES)]),
  ({ crew, dice }, { cooks }) => crew.switchWithPin(dice.pick(cooks).id, PIN),
  ({ moveTo, dice }, { restaurant }) => moveTo(dice.pick(restaurant.locations)),
];

const editWith = (fieldsOf) => (world) =>
  world.restaurant.editRecipe(world.dice.pick(world.recipes), fieldsOf(world));

export const ADMIN_STEPS = [
  editWith(({ dice }) => ({ allergens: [dice.pick(ALLERGENS)] })),
  editWith(({ dice }) => ({ active: dice.pick([true, true, false]) })),
  editWith(({ dice, trueTime }) => ({
    name: `Dish ${trueTime()}`,
    notify: dice.pick([true, false]),
  })),
  editWith(({ dice, restaurant }) => ({
    locationId: dice.pick([null, ...restaurant.locations.map(({ id }) => id)]),
  })),
  ({ dice, restaurant, staple }) => restaurant.addPrepItem(staple, dice.pick(restaurant.locations)),
  ({ dice, restaurant: { admin, locations } }) =>
    admin.post("/notices", {
      id: randomUUID(),
      locationIds: [dice.pick(locations).id],
      title: "Walk-in",
      body: "Keep its door shut.",
    }),
];
