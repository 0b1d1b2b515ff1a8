import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { apiClient } from "../../dev/apiClient.js";
import { DAY } from "../../src/constants/time.js";
import { changePerson, signIn } from "../../test/support/requests.js";
import { holdClock, testOnStores } from "../../test/support/storeTests.js";

const test = testOnStores();
const SIGNED_OUT = { status: 401, code: "signed_out", message: "Account not found or disabled" };

const redeem = (app, { email, code }, password = "a new pass phrase") =>
  apiClient(app).post("/auth/redeem", { email, code, password });

test("signing in gives the person, and stores neither password nor token", async ({
  app,
  orgId,
  alder,
  addPerson,
}) => {
  const { email, password } = await addPerson("Cy");
  const credentials = { email: ` ${email.toUpperCase()} `, password };
  const { token, user } = await apiClient(app).post("/auth/login", credentials);
  assert.deepEqual([user.role, user.locationIds], ["cook", [alder.id]]);
  assert.equal(Buffer.from(token, "base64url").length, 32);

  const { users, sessions } = app.store.db;
  const stored = JSON.stringify([await users.find({ orgId }), await sessions.find({ orgId })]);
  assert.ok(!stored.includes(token) && !stored.includes(password));
  assert.match(stored, /\$argon2id\$v=19\$m=47104,t=1,p=1/);
});

test("every failed sign-in looks the same", async ({ app, admin, addPerson }) => {
  const gone = await addPerson("Gone");
  await changePerson(admin, gone, { active: false });
  await assert.rejects(signIn(app, gone), SIGNED_OUT);
  await assert.rejects(signIn(app, { ...admin, password: `${admin.password} ` }), SIGNED_OUT);
  await assert.rejects(signIn(app, { ...admin, email: "nobody@example.test" }), SIGNED_OUT);
});

test("an invitation's code sets a sound password, once", async ({ app, admin, alder }) => {
  const id = randomUUID();
  const person = { id, email: `${id}@example.test`, displayName: "Cy", role: "cook" };
  const invited = await changePerson(admin, person, { locationIds: [alder.id] });
  await assert.rejects(redeem(app, { ...invited, email: admin.email }), { code: "wrong_code" });
  await assert.rejects(redeem(app, invited, "short"), { code: "password_short" });
  await assert.rejects(redeem(app, invited, "Password1"), { code: "password_common" });

  await redeem(app, { ...invited, code: invited.code.toLowerCase().replaceAll("-", " ") });
  await assert.rejects(redeem(app, invited), { code: "wrong_code" });
  const cook = await signIn(app, { ...invited, password: "a new pass phrase" });
  assert.equal((await cook.get("/auth/me")).user.id, id);
});

test("a reset ends the old password, and its code expires", async ({
  app,
  admin,
  addPerson,
}, t) => {
  const wait = holdClock(t);
  const cook = await addPerson("Cy");
  const { code } = await admin.post(`/users/${cook.id}/code`);
  await assert.rejects(signIn(app, cook), SIGNED_OUT);
  wait(7 * DAY);
  await assert.rejects(redeem(app, { ...cook, code }), { code: "wrong_code" });
  await assert.rejects(admin.post(`/users/${admin.id}/code`), { code: "own_password" });
});

test("changing a password needs the old one, and keeps this session", async ({ app, admin }) => {
  const newPassword = "ñ".repeat(128);
  const change = (currentPassword) =>
    admin.post("/auth/password", { currentPassword, newPassword });
  await assert.rejects(change("not the one"), { code: "wrong_password" });
  await change(admin.password);
  await assert.rejects(signIn(app, admin), SIGNED_OUT);
  await assert.rejects(signIn(app, { ...admin, password: newPassword.slice(1) }), SIGNED_OUT);
  await signIn(app, { ...admin, password: newPassword });
  assert.equal((await admin.get("/auth/me")).user.id, admin.id);
});

test("a session ends after 90 idle days, or a year", async ({ app, admin }, t) => {
  const wait = holdClock(t);
  const busy = await signIn(app, admin);
  for (let round = 0; round < 4; round += 1) {
    wait(89 * DAY);
    await busy.get("/auth/me");
    if (round === 1) await assert.rejects(admin.get("/auth/me"), SIGNED_OUT);
  }
  wait(10 * DAY);
  await assert.rejects(busy.get("/auth/me"), SIGNED_OUT);
});

test("the language is the person's, on every device", async ({ app, admin }) => {
  await admin.put("/auth/language", { language: "es" });
  assert.equal((await (await signIn(app, admin)).get("/auth/me")).user.language, "es");
});
