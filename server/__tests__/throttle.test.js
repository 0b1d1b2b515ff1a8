import assert from "node:assert/strict";
import { MINUTE } from "../../src/constants/time.js";
import { signIn } from "../../test/support/requests.js";
import { holdClock, testOnStores } from "../../test/support/storeTests.js";
import { GUESS_LIMITS } from "../accounts/throttle.js";

const PROXY = "10.0.0.1";
const test = testOnStores({ requestsPerMinute: 100, trustedProxies: [PROXY] });

/** Signs in or guesses at a code, through `inject`, as if from an address. */
function callerAt(app, remoteAddress, headers) {
  const post = (url, payload) =>
    app.inject({ method: "POST", url, payload, remoteAddress, headers });
  return {
    signIn: async ({ email, password }, deviceId) =>
      (await post("/auth/login", { email, password, deviceId })).statusCode,
    guess: (email) => post("/auth/redeem", { email, code: "WRONG", password: "a new pass phrase" }),
  };
}

const times = (count, run) => Promise.all(Array.from({ length: count }, (_, index) => run(index)));

test("wrong guesses hold up one account at one address, for five minutes", async ({
  app,
  admin,
  addPerson,
}, t) => {
  const wait = holdClock(t);
  const [cook, kitchen] = [await addPerson("Cy"), callerAt(app, "192.0.2.1")];
  await times(GUESS_LIMITS.accountAtAddress, () => kitchen.signIn({ ...cook, password: "wrong" }));
  assert.equal(await kitchen.signIn(cook), 429);
  assert.equal((await kitchen.guess(cook.email)).headers["retry-after"], "300");

  assert.equal(await kitchen.signIn(admin), 200);
  assert.equal(await callerAt(app, "192.0.2.2").signIn(cook), 200);
  assert.equal((await cook.get("/auth/me")).user.id, cook.id);
  wait(5 * MINUTE);
  assert.equal(await kitchen.signIn(cook), 200);
});

test("a burst of guesses cannot slip under the limit", async ({ app, admin }) => {
  const replies = await times(30, () => callerAt(app, "192.0.2.3").guess(admin.email));
  const tried = replies.filter(({ statusCode }) => statusCode !== 429);
  assert.equal(tried.length, GUESS_LIMITS.accountAtAddress);
});

test("right passwords are not counted", async ({ app, admin }) => {
  for (let count = 0; count <= GUESS_LIMITS.accountAtAddress; count += 1) {
    assert.equal(await callerAt(app, "192.0.2.4").signIn(admin), 200);
  }
});

test("guesses from many addresses are stopped, but not the kitchen's tablet", async ({
  app,
  admin,
}) => {
  await signIn(app, admin, "grill");
  await times(GUESS_LIMITS.account, (index) =>
    callerAt(app, `198.51.100.${index}`).guess(admin.email),
  );
  assert.equal(await callerAt(app, "192.0.2.5").signIn(admin, "unknown"), 429);
  assert.equal(await callerAt(app, "192.0.2.5").signIn(admin, "grill"), 200);
});

test("a guest on the kitchen's Wi-Fi is stopped, but not the kitchen's tablet", async ({
  app,
  admin,
}) => {
  const wifi = callerAt(app, "192.0.2.6");
  await signIn(app, admin, "grill");
  await times(GUESS_LIMITS.address, (index) => wifi.guess(`guess${index}@example.test`));
  assert.equal(await wifi.signIn(admin), 429);
  assert.equal(await wifi.signIn(admin, "grill"), 200);
});

test("only a trusted proxy may name the client's address", async ({ app, admin }) => {
  const forwarding = (from, client) => callerAt(app, from, { "x-forwarded-for": client });
  await times(GUESS_LIMITS.accountAtAddress, (index) =>
    forwarding("192.0.2.7", `203.0.113.${index}`).guess(admin.email),
  );
  assert.equal(await forwarding(PROXY, "192.0.2.7").signIn(admin), 429);
  assert.equal(await forwarding(PROXY, "192.0.2.8").signIn(admin), 200);
});

test("a runaway session is slowed for a minute, and no other", async ({ app, admin }, t) => {
  const wait = holdClock(t);
  const runaway = await signIn(app, admin);
  await times(100, () => runaway.get("/locations"));
  await assert.rejects(runaway.get("/locations"), { status: 429, code: "throttled" });
  await admin.get("/locations");
  wait(MINUTE);
  assert.equal((await runaway.get("/locations")).items.length, 2);
});
