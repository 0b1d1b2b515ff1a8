import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { LIMITS } from "../../src/constants/limits.js";
import { furnish } from "../../test/support/furnishedGroup.js";
import { signIn } from "../../test/support/requests.js";
import { testOnStores } from "../../test/support/storeTests.js";
import { operationsOf, routeTable, sendTo } from "./routeTable.js";

const test = testOnStores();
const JSON_TYPE = { "content-type": "application/json" };
const SEED = Number(process.env.FUZZ_SEED ?? 9);

const WRONG_FOR_ANY = [null, "\0", { in: [] }, [[]]];
const NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53, 1e308];
const WRONG_FOR = {
  string: ["", "a\ud800", "\u0301", "%_\\'\";--", "İ".repeat(24), "x".repeat(21_000)],
  uuid: ["ABCDEF00-0000-4000-8000-000000000000"],
  date: ["2027-02-30", "0000-01-01", "2999-12-31"],
  integer: NUMBERS,
  number: NUMBERS,
  array: [[], [null]],
};

/** Every place in a JSON schema, as `[path, kind]`. */
function placesIn(schema, path) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return choices.flatMap((choice) => placesIn(choice, path));
  const parts = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  const kind = schema.format ?? [schema.type].flat()[0];
  const inner = parts.flatMap(([key, part]) => placesIn(part, [...path, key]));
  return kind === "null" ? [] : [[path, kind], ...inner];
}

function placesOf({ parameters = [], requestBody }) {
  const body = requestBody?.content["application/json"]?.schema;
  return [
    ...parameters.flatMap(({ name, schema, in: part }) =>
      placesIn(schema, part === "path" ? [name] : ["query", name]),
    ),
    ...(body ? placesIn(body, ["body"]) : []),
  ];
}

function withValue(target, [key, ...rest], value) {
  if (key === undefined) return value;
  const changed = withValue(target?.[key], rest, value);
  return key === "0" ? [changed] : { ...target, [key]: changed };
}

function assertHandled(reply, attempt) {
  assert.ok(reply.statusCode < 500, `${attempt}: ${reply.body}`);
  if (reply.statusCode < 400) return;
  const { code, message } = reply.json();
  assert.deepEqual([typeof code, typeof message], ["string", "string"], attempt);
}

test("no wrong value in any field of any route fails the server", async (group) => {
  const { app } = group;
  const things = await furnish(group);
  const admin = await signIn(app, group.admin, "office");
  const otherIds = [things.recipe.id, things.person.id];
  const operations = operationsOf(app);
  let tried = 0;

  for (const route of Object.keys(routeTable(things))) {
    for (const [path, kind] of placesOf(operations[route])) {
      const seeded = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" }));
      const random = fc.sample(seeded, { seed: SEED + tried, numRuns: 2 });
      const aimed = [...(WRONG_FOR[kind] ?? []), ...(kind === "uuid" ? otherIds : [])];
      // Throttling would otherwise answer before the route did.
      await app.store.db.tallies.remove({});
      for (const value of [...WRONG_FOR_ANY, ...aimed, ...random]) {
        const fits = path[0] === "body" || typeof value === "string";
        const request = withValue(
          routeTable(things)[route][2],
          path,
          fits ? value : JSON.stringify(value),
        );
        const reply = await sendTo(admin, route, request);
        assertHandled(reply, `${route} ${path.join(".")} = ${JSON.stringify(value).slice(0, 80)}`);
        // A save that passes moves the version, and every later one would stop at "stale".
        if (route === "PUT /recipes/{id}" && reply.statusCode === 200) things.recipe = reply.json();
        tried += 1;
      }
    }
  }
  assert.ok(tried > 1500, `Only ${tried} requests were made`);
  assert.equal((await admin.get("/auth/me")).user.role, "admin");
});

test("a body that is malformed, deep, long or large is refused", async ({ admin }) => {
  const url = `/recipes/${randomUUID()}`;
  for (const [status, payload, headers = JSON_TYPE] of [
    [400, "{"],
    [400, ""],
    [400, '{"__proto__":{"role":"admin"}}'],
    [400, "[".repeat(200_000) + "]".repeat(200_000)],
    [400, JSON.stringify({ ingredients: Array(100_000).fill({}) })],
    [413, JSON.stringify({ name: "x".repeat(LIMITS.jsonBytes) })],
    [415, "<recipe/>", { "content-type": "application/xml" }],
    [400, "--x--", { "content-type": "multipart/form-data; boundary=x" }],
  ]) {
    const reply = await admin.send("PUT", url, payload, headers);
    assertHandled(reply, payload.slice(0, 30));
    assert.equal(reply.statusCode, status, payload.slice(0, 30));
  }
  assert.deepEqual((await admin.get("/catalog")).items, []);
});

test("a malformed address or upload is refused", async ({ admin }) => {
  const head = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF';
  const multipart = { "content-type": "multipart/form-data; boundary=x" };
  const uploads = ["/files?kind=pdf", "/imports"].flatMap((url) => [
    ["POST", url, head, multipart],
    ["POST", url, "--x--\r\n", multipart],
    ["POST", url, head, { "content-type": "multipart/form-data" }],
    ["POST", url, {}],
  ]);
  for (const request of [["GET", "/recipes/%E0%A4%A"], ["GET", "/nowhere"], ...uploads]) {
    const reply = await admin.send(...request);
    assertHandled(reply, request[1]);
    assert.ok(reply.statusCode >= 400, JSON.stringify(request));
  }
});

test("a refusal names each field that is wrong", async ({ addRecipe }) => {
  const wrong = { labelName: "x".repeat(25), ingredients: [{ item: " " }], shelfLifeDays: 366 };
  const { status, fields } = await addRecipe("Aioli", wrong).catch((refusal) => refusal);
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(fields), ["labelName", "ingredients.0.item", "shelfLifeDays"]);
});
