import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { apiClient } from "../../dev/apiClient.js";
import { createDatabase, runSql } from "../../test/support/database.js";
import { namesOf, signIn } from "../../test/support/requests.js";
import { testOnStores } from "../../test/support/storeTests.js";

const test = testOnStores({ kinds: ["postgres"] });
const password = "a new pass phrase";

async function run(databaseUrl, line, input) {
  const [command, ...operands] = line.split(" ");
  const script = fileURLToPath(new URL(`../cli/${command}.js`, import.meta.url));
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const running = promisify(execFile)(process.execPath, [script, ...operands], { env });
  running.child.stdin.end(input);
  return (await running).stdout;
}

const provision = (email) =>
  `provision --org Harbor --location Pier Dock --location Quay --admin-name Ola --admin-email ${email}`;

const codeIn = (output) => /: (\w{4}-\w{4}-\w{4})$/m.exec(output)?.[1];

test("provision migrates an empty database, and prints a code", async (_, t) => {
  const database = await createDatabase();
  t.after(database.drop);
  assert.ok(codeIn(await run(database.url, provision("ola@example.test"))));
  assert.deepEqual(await runSql(database.url, "SELECT role, password_hash FROM users"), [
    { role: "admin", password_hash: null },
  ]);
});

test("provision takes a password from standard input", async ({ app, databaseUrl }) => {
  const email = "ola@example.test";
  await run(databaseUrl, `${provision(email)} --password-stdin`, `${password}\n`);
  const admin = await signIn(app, { email, password });
  assert.deepEqual(namesOf((await admin.get("/locations")).items), ["Dock", "Pier", "Quay"]);
  assert.deepEqual((await admin.get("/catalog")).items, []);
});

test("a command that fails says why, and leaves nothing", async ({ app, admin, databaseUrl }) => {
  const organizations = () => app.store.db.organizations.find({}, { orderBy: ["id"] });
  const before = await organizations();
  const failing = [
    [provision(admin.email), /Belongs to another account/],
    ["provision --org Harbor", /--location: Is missing[^]*Usage/],
    ["operator suspend", /^Usage/],
    ["operator suspend Nowhere", /0 organizations match/],
  ];
  await Promise.all(
    failing.map(([line, stderr]) => assert.rejects(run(databaseUrl, line), { code: 1, stderr })),
  );
  assert.deepEqual(await organizations(), before);
});

test("the operator suspends, lists and resumes an organization", async ({
  app,
  admin,
  orgId,
  databaseUrl,
}) => {
  await run(databaseUrl, `operator suspend ${orgId}`);
  await assert.rejects(admin.get("/auth/me"), { status: 401 });
  await assert.rejects(signIn(app, admin), { status: 401 });
  const lines = (await run(databaseUrl, "operator list")).split("\n");
  assert.deepEqual(
    lines.filter((line) => line.includes("suspended")),
    [`${orgId}\tsuspended\tTest Group\t${admin.email}`],
  );
  await run(databaseUrl, `operator resume ${orgId}`);
  assert.equal((await admin.get("/auth/me")).user.id, admin.id);
});

test("the operator lets a locked-out admin back in, and can sign everyone out", async ({
  app,
  admin: { email },
  databaseUrl,
}) => {
  const code = codeIn(await run(databaseUrl, `operator new-code ${email}`));
  const { token, user } = await apiClient(app).post("/auth/redeem", { email, code, password });
  assert.equal(user.role, "admin");
  await run(databaseUrl, "operator end-sessions");
  await assert.rejects(apiClient(app, token).get("/auth/me"), { status: 401 });
});
