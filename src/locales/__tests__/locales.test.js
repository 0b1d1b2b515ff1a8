import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { ALLERGENS, RECIPE_TYPES } from "../../constants/recipes.js";
import { WRITE_KINDS } from "../../data/outbox/kinds.js";
import { ROLES } from "../../domain/access.js";
import { PRINTER_LANGUAGES } from "../../domain/labels/stock.js";
import en from "../en.json" with { type: "json" };
import es from "../es.json" with { type: "json" };

function flatten(texts, prefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function sourceOf(folder) {
  const root = new URL(`../../../${folder}/`, import.meta.url);
  return readdirSync(root, { recursive: true })
    .filter((name) => name.endsWith(".js") && !name.includes("__tests__"))
    .map((name) => readFileSync(new URL(name, root), "utf8"))
    .join("\n");
}

const captured = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const app = sourceOf("src") + readFileSync(new URL("../../../App.js", import.meta.url), "utf8");
const server = sourceOf("server");
const everything = app + server + sourceOf("platform");
const keys = new Set(flatten(en).map(([key]) => key.replace(/_(one|other)$/, "")));
const namedKeys = captured(app, /"(\w+\.\w+)"/g).filter((key) => key.split(".")[0] in en);

test("Spanish has every English text, with the same values in it", () => {
  const valuesIn = (texts) =>
    new Map(flatten(texts).map(([key, text]) => [key, captured(text, /{{(\w+)}}/g).sort()]));
  assert.deepEqual(valuesIn(es), valuesIn(en));
});

test("no key that the code needs is missing", () => {
  const lists = {
    allergens: ALLERGENS,
    types: RECIPE_TYPES,
    roles: ROLES,
    roleHints: ROLES,
    writes: Object.keys(WRITE_KINDS),
    printerLanguages: PRINTER_LANGUAGES,
    errors: [
      ...captured(server, /new Refusal\(\s*\d+,\s*"(\w+)"/g),
      ...captured(server, /invalid\([^;]*?,\s*"([a-z]+_\w+)",?\s*\)/g),
    ],
    importProblems: captured(server, /(?:new Unreadable|\bnote|\.report)\(\s*"(\w+)"/g),
  };
  const needed = [
    ...namedKeys,
    ...captured(app, /\bt\("([^"]+)"/g),
    ...Object.entries(lists).flatMap(([group, names]) => names.map((name) => `${group}.${name}`)),
  ];
  assert.deepEqual(
    needed.filter((key) => !keys.has(key)),
    [],
  );
});

test("no key is unused", () => {
  const computedGroups = captured(app, /`(\w+)\.\$\{/g);
  function isComputed(key) {
    const [group, name] = key.split(".");
    return computedGroups.includes(group) && new RegExp(`\\b${name}\\b`).test(everything);
  }
  assert.deepEqual(
    [...keys].filter((key) => !namedKeys.includes(key) && !isComputed(key)),
    [],
  );
});
