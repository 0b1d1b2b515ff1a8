import assert from "node:assert/strict";
import { resolve } from "node:path";
import { test } from "node:test";
import { readSettings } from "../settings.js";

const DATABASE_URL = "postgres://localhost/ninthpan";

test("only the database must be given, and an empty value counts as none", () => {
  assert.deepEqual(readSettings({ DATABASE_URL, PORT: "" }), {
    databaseUrl: DATABASE_URL,
    host: "127.0.0.1",
    port: 3000,
    filesDir: resolve("files"),
    trustedProxies: undefined,
    logLevel: "info",
  });
});

test("proxies are a list of addresses and ranges", () => {
  const { trustedProxies } = readSettings({ DATABASE_URL, TRUSTED_PROXIES: "::1, 10.0.0.0/8" });
  assert.deepEqual(trustedProxies, ["::1", "10.0.0.0/8"]);
});

test("a wrong setting is named, and its value is not repeated", () => {
  for (const [name, value] of [
    ["DATABASE_URL", undefined],
    ["DATABASE_URL", "mysql://user:hunter2@localhost/db"],
    ["PORT", "eighty"],
    ["PORT", "70000"],
    ["TRUSTED_PROXIES", "true"],
    ["LOG_LEVEL", "loud"],
  ]) {
    assert.throws(
      () => readSettings({ DATABASE_URL, [name]: value }),
      ({ message }) => message.startsWith(`${name} must`) && !message.includes(value),
    );
  }
});
