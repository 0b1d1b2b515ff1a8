import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";
import { signIn } from "../../test/support/requests.js";
import { PDF } from "../../test/support/sampleFiles.js";
import { testOnStores } from "../../test/support/storeTests.js";
import { createLogger } from "../logger.js";

const PAGE = "<!doctype html><title>Ninthpan</title>";
const BUNDLE = `index-${"a".repeat(32)}.js`;

const webDir = await mkdtemp(join(tmpdir(), "ninthpan-web-"));
for (const name of ["index.html", "sw.js", BUNDLE]) await writeFile(join(webDir, name), PAGE);
await writeFile(join(webDir, ".env"), "SECRET=1");
after(() => rm(webDir, { recursive: true }));

const logLines = [];
const log = createLogger("debug", { write: (line) => logLines.push(line) });
const test = testOnStores({ webDir, log });

test("/ leads to the web app, and every page's address opens it", async ({ app }) => {
  assert.equal((await app.inject("/")).headers.location, "/app/");
  for (const url of ["/app", "/app/", "/app/recipes/1?scale=0.5"]) {
    const { statusCode, body, headers } = await app.inject(url);
    assert.deepEqual([statusCode, body, headers["cache-control"]], [200, PAGE, "no-cache"], url);
    assert.equal((await app.inject({ method: "HEAD", url })).statusCode, 200, url);
  }
});

test("only the web app's own files are served, and hashed ones for good", async ({ app }) => {
  assert.match((await app.inject(`/app/${BUNDLE}`)).headers["cache-control"], /immutable/);
  assert.equal((await app.inject("/app/sw.js")).headers["service-worker-allowed"], "/");
  for (const url of [
    "/app/missing.js",
    "/app/.env",
    "/app/..%2f..%2fetc/passwd.txt",
    "/app/%00.js",
  ]) {
    const reply = await app.inject(url);
    assert.ok(["not_found", "invalid"].includes(reply.json().code), url);
  }
});

test("pages, replies and refusals all carry the security headers", async ({ app }) => {
  for (const url of ["/app/", "/app/timers", "/health", "/users", "/nowhere"]) {
    const { headers } = await app.inject(url);
    assert.match(headers["strict-transport-security"], /max-age=31536000/, url);
    assert.match(headers["content-security-policy"], /script-src 'self';/, url);
    assert.match(headers["content-type"], /charset=utf-8/i, url);
    assert.equal(headers["x-content-type-options"], "nosniff", url);
    assert.equal(headers["cache-control"], url.startsWith("/app") ? "no-cache" : "no-store", url);
  }
});

test("OpenAPI describes each route from its own schemas", async ({ app }) => {
  const { openapi, paths } = (await app.inject("/openapi.json")).json();
  assert.equal(openapi, "3.1.0");
  assert.ok(
    Object.values(paths)
      .flatMap(Object.values)
      .every(({ summary }) => summary),
  );
  const { requestBody, security, responses } = paths["/recipes/{id}"].put;
  const { properties, required } = requestBody.content["application/json"].schema;
  assert.deepEqual([properties.labelName.maxLength, required], [24, ["name", "type", "version"]]);
  assert.deepEqual(Object.keys(responses), ["200", "4XX"]);
  assert.deepEqual([security, paths["/auth/login"].post.security], [[{ session: [] }], []]);
  assert.equal(paths["/"], undefined);
});

test("logs are JSON lines without passwords, tokens, codes or links", async ({
  app,
  admin,
  addPerson,
}, t) => {
  const { code } = await admin.post(`/users/${(await addPerson("Cy")).id}/code`);
  const { path } = await admin.post(`/files/${(await admin.upload("pdf", PDF)).id}/link`);
  for (const url of [path, `/nowhere${path}`, `/%E0${path}`]) await app.inject(url);
  await assert.rejects(signIn(app, { ...admin, password: "a mistyped secret" }));

  const failure = Object.assign(new Error("Broken"), { detail: "Failing row has $argon2id" });
  t.mock.method(app.store, "ping", () => Promise.reject(failure));
  const failed = await app.inject("/health");
  assert.equal(failed.statusCode, 500);
  assert.doesNotMatch(failed.body, /Broken/);

  const entries = logLines.map((line) => JSON.parse(line));
  assert.ok(entries.some(({ req }) => req?.path === path.split("?")[0]));
  assert.ok(entries.some(({ err }) => err?.message === "Broken"));
  for (const secret of [
    admin.password,
    admin.token,
    code,
    path.split(".").at(-1),
    "mistyped",
    "$argon2",
  ]) {
    assert.deepEqual(
      logLines.filter((line) => line.includes(secret)),
      [],
    );
  }
});
