import { AsyncLocalStorage } from "node:async_hooks";
import { createHash } from "node:crypto";
import { DAY, HOUR, SECOND } from "../../src/constants/time.js";
import { noAnswer, serverError } from "../support/line.js";

export const PIN = "1234";
export const CLOCK_ERRORS = [0, 3 * HOUR, -2 * DAY, 400 * DAY];

/** Each actor has dice of its own, so that the order in which replies land moves few throws. */
function createDice(seed) {
  let throws = 0;
  const next = () => createHash("sha256").update(`${seed}/${throws++}`).digest().readUInt32BE();
  return { pick: (options) => options[next() % options.length] };
}

const REQUEST_FATES = [
  ...Array(16).fill((send) => send()),
  noAnswer,
  serverError,
  (send) => send().then(noAnswer),
  (send) => Promise.all([send(), send()]).then(([reply]) => reply),
];

/** Four shared tablets, two cooks and two locations. Each tablet reads a clock of its own. */
export async function createWorld(t, restaurant, seed) {
  const running = new AsyncLocalStorage();
  const start = Date.now();
  let elapsed = 0;
  // Replaced by hand: a mock would record every one of these calls.
  const real = [Date.now, performance.now];
  t.after(() => ([Date.now, performance.now] = real));
  Date.now = () => start + elapsed + (running.getStore()?.clockError ?? 0);
  performance.now = () => elapsed;
  t.mock.timers.enable({ apis: ["setInterval"] });

  const cooks = [restaurant.cook, await restaurant.addPerson("Bo", "cook", restaurant.locations)];
  const staple = await restaurant.addRecipe("Stock");
  const recipes = [];
  for (const name of ["Aioli", "Brine", "Confit", "Dashi"]) {
    recipes.push(await restaurant.addRecipe(name));
    await restaurant.addPrepItem(staple, restaurant.locations[recipes.length % 2]);
  }

  const tablets = CLOCK_ERRORS.map((clockError, number) => {
    const [dice, lineDice] = ["tablet", "line"].map((use) => createDice([seed, use, number]));
    const badWiFi = (request, send) => lineDice.pick(REQUEST_FATES)(send);
    return Object.assign(restaurant.newTablet(), { clockError, dice, badWiFi });
  });
  const onEachTablet = (act) => Promise.all(tablets.map((one) => running.run(one, act, one)));

  await onEachTablet(async (tablet) => {
    await tablet.launch();
    for (const cook of cooks) {
      await tablet.signIn(cook);
      await tablet.crew.setPin(PIN);
    }
    await tablet.moveTo(restaurant.locations[0]);
    tablet.line.meddle = tablet.badWiFi;
  });

  return {
    restaurant,
    cooks,
    staple,
    recipes,
    tablets,
    onEachTablet,
    dice: createDice(seed),
    trueTime: () => start + elapsed,
    letTimePass: () => (elapsed += 10 * SECOND),
    printed: [],
    lastTicks: new Map(),
  };
}
