import assert from "node:assert/strict";
import { apiClient } from "../../dev/apiClient.js";
import { createGroup } from "../../test/support/group.js";
import { greet } from "../../test/support/liveSocket.js";
import { addPrepItem, changePerson, logPrint, pull, signIn } from "../../test/support/requests.js";
import { PDF } from "../../test/support/sampleFiles.js";
import { testOnStores } from "../../test/support/storeTests.js";
import { setSuspended } from "../accounts/organizations.js";
import { CLOSE_SIGNED_OUT, CLOSE_TRY_AGAIN } from "../sync/liveHub.js";

const test = testOnStores({ allowedOrigins: ["http://app.example.test"] });
const REFUSED = { type: "closed", code: CLOSE_SIGNED_OUT };

async function connect(t, app, client, location, headers) {
  const socket = await app.injectWS("/live", { headers });
  t.after(() => socket.terminate());
  return greet(socket, client, location);
}

test("a tablet hears of its own location's changes, and no other's", async ({
  app,
  admin,
  alder,
  birch,
  addRecipe,
}, t) => {
  const rival = await createGroup(app);
  const tablet = await connect(t, app, admin, alder);
  assert.deepEqual(await tablet.next(), { type: "ready" });

  const recipe = await addRecipe("Aioli", { notify: true });
  assert.deepEqual(await tablet.next(), { type: "changed", lists: ["recipes", "updates"] });
  await rival.addRecipe("Secret Sauce");
  await addPrepItem(admin, birch, recipe);
  await logPrint(admin, alder);
  assert.deepEqual(await tablet.next(), { type: "changed", lists: ["batches"] });
});

test("a socket needs a session that works at its location", async ({
  app,
  alder,
  birch,
  addPerson,
}, t) => {
  const answerTo = async (client, location) => (await connect(t, app, client, location)).next();
  assert.deepEqual(await answerTo({ token: "guess" }, alder), REFUSED);
  assert.deepEqual(await answerTo(await addPerson("Cy"), birch), REFUSED);
  assert.deepEqual(await answerTo((await createGroup(app)).admin, alder), REFUSED);
  assert.deepEqual(await answerTo({ token: 7 }, alder), { type: "closed", code: CLOSE_TRY_AGAIN });
});

test("another site's page cannot open a socket or read a reply", async ({
  app,
  admin,
  alder,
}, t) => {
  const from = (origin) => connect(t, app, admin, alder, { origin, host: "own.example.test" });
  for (const origin of ["https://own.example.test", "http://app.example.test"]) {
    assert.deepEqual(await (await from(origin)).next(), { type: "ready" });
  }
  const origin = "https://other.example.test";
  await assert.rejects(from(origin), /403/);
  const { headers } = await admin.send("GET", "/locations", undefined, { origin });
  assert.equal(headers["access-control-allow-origin"], undefined);
});

const LOSSES = {
  deactivation: ({ admin, cook }) => changePerson(admin, cook, { active: false }),
  "a move": ({ admin, cook, birch }) => changePerson(admin, cook, { locationIds: [birch.id] }),
  "a password change": ({ cook }) =>
    cook.post("/auth/password", { currentPassword: cook.password, newPassword: "a new phrase" }),
  "a password reset": ({ admin, cook }) => admin.post(`/users/${cook.id}/code`),
  "signing out": ({ tablet }) => tablet.post("/auth/logout"),
  "a lost tablet's sign-out": ({ admin }) => admin.post("/devices/grill/sign-out"),
  suspension: ({ app, orgId }) => app.write({ orgId }, (change) => setSuspended(change, true)),
};

for (const [loss, lose] of Object.entries(LOSSES)) {
  test(`${loss} ends requests, sockets and file links at once`, async (group, t) => {
    const { app, admin, alder, addPerson, addRecipe } = group;
    const cook = await addPerson("Cy");
    const pdf = await admin.upload("pdf", PDF);
    await addRecipe("Aioli", { locationId: alder.id, pdfFileId: pdf.id });
    const tablet = await signIn(app, cook, "grill");
    const { path } = await tablet.post(`/files/${pdf.id}/link`);
    const live = await connect(t, app, tablet, alder);
    assert.deepEqual(await live.next(), { type: "ready" });
    assert.equal((await app.inject(path)).statusCode, 200);

    await lose({ ...group, cook, tablet });
    const isDenied = ({ status }) => [401, 403, 404].includes(status);
    await assert.rejects(pull(tablet, "/recipes", alder), isDenied);
    await assert.rejects(apiClient(app).get(path), isDenied);
    assert.deepEqual(await live.next(), REFUSED);
  });
}
