import { randomUUID } from "node:crypto";
import { formOf } from "../../dev/apiClient.js";
import { printOf, today } from "../../test/support/requests.js";
import { PDF, recipeSheet } from "../../test/support/sampleFiles.js";

/**
 * Every route, as `[least role, what it names, a sound request]`, about a furnished group. It names
 * something of one "location", of the "group", or nothing but the caller's "own".
 */
export function routeTable(things) {
  const { location, deviceId, person, file, sub, recipe, update, item, batch, template } = things;
  const { email, password } = person;
  const here = { locationId: location.id };
  const day = { ...here, date: today() };
  const action = { id: randomUUID(), authorId: person.id, at: Date.now() };
  const task = { recipeId: sub.id };
  const readHere = (role, query) => [role, "location", { query: { ...here, ...query } }];
  const aboutImport = (body) => ["admin", "group", { id: things.preview.id, body }];

  return {
    "GET /health": ["public", "own"],
    "GET /openapi.json": ["public", "own"],
    "GET /live": ["public", "own", { status: 404 }],
    "POST /auth/login": ["public", "own", { body: { email, password } }],
    "POST /auth/redeem": ["public", "own", { body: { email, password, code: "A" }, status: 401 }],
    "GET /auth/me": ["cook", "own"],
    "PUT /auth/language": ["cook", "own", { body: { language: "es" } }],
    "POST /auth/password": [
      "cook",
      "own",
      { body: { currentPassword: password, newPassword: password } },
    ],
    "GET /locations": ["cook", "own"],
    "PUT /locations/{id}": ["admin", "group", { id: location.id, body: location }],
    "GET /devices": ["admin", "own"],
    "PUT /devices/this": ["cook", "own", { body: { name: "Grill" } }],

    "GET /sync": readHere("cook"),
    "GET /recipes": readHere("cook"),
    "GET /staff": readHere("cook"),
    "GET /prep-items": readHere("cook"),
    "GET /batches": readHere("cook"),
    "GET /notices": readHere("cook"),

    "GET /catalog": ["admin", "own"],
    "GET /recipes/{id}": ["cook", "location", { id: recipe.id }],
    "PUT /recipes/{id}": ["admin", "group", { id: recipe.id, body: recipe }],
    "GET /recipes/{id}/versions": ["admin", "group", { id: recipe.id }],
    "POST /recipes/{id}/restore": [
      "admin",
      "group",
      { id: sub.id, body: { version: 1, restoreVersion: 1 } },
    ],
    "GET /updates": ["manager", "own"],
    "GET /updates/unacknowledged": readHere("cook", { deviceId }),
    "POST /acknowledgements": [
      "cook",
      "location",
      { body: { ...here, deviceId, updateIds: [update.id] } },
    ],
    "POST /notices": [
      "manager",
      "location",
      { body: { id: action.id, locationIds: [location.id], title: "Ice", body: "Is out" } },
    ],

    "GET /prep-days": readHere("cook", day),
    "POST /prep-days": [
      "manager",
      "location",
      { body: { ...day, source: { kind: "template", templateId: template.id } } },
    ],
    "PUT /prep-items/{id}": ["manager", "location", { id: item.id, body: { ...day, ...task } }],
    "POST /prep-items/{id}/ticks": [
      "cook",
      "location",
      { id: item.id, body: { ...action, done: true } },
    ],
    "DELETE /prep-items/{id}": ["manager", "location", { id: item.id }],
    "GET /prep-templates": readHere("manager"),
    "PUT /prep-templates/{id}": ["manager", "location", { id: template.id, body: template }],
    "DELETE /prep-templates/{id}": ["manager", "location", { id: template.id, spent: true }],
    "POST /printlog": ["cook", "location", { body: printOf(person, location, task) }],
    "GET /printlog": readHere("manager"),
    "GET /printlog.csv": readHere("manager"),
    "POST /batches/{id}/marks": [
      "cook",
      "location",
      { id: batch.id, body: { ...action, status: "used" } },
    ],
    "GET /discards": readHere("manager", { from: 0 }),

    "POST /files": ["admin", "own", { query: { kind: "pdf" }, form: formOf({ "a.pdf": PDF }) }],
    "GET /files/{id}": ["cook", "location", { id: file.id }],
    "POST /files/{id}/link": ["cook", "location", { id: file.id }],
    "GET /imports": ["admin", "own"],
    "POST /imports": ["admin", "own", { form: formOf({ "a.csv": recipeSheet(1) }) }],
    "POST /imports/{id}/answers": aboutImport({ answers: {} }),
    "POST /imports/{id}/commit": aboutImport({ choices: [{ index: 0, action: "create" }] }),
    "POST /imports/{id}/undo": aboutImport({}),
    "GET /export/book.zip": ["admin", "own"],
    "GET /export/book.xlsx": ["admin", "own"],
    "GET /export/template.xlsx": ["admin", "own"],

    "GET /users": ["admin", "own"],
    "PUT /users/{id}": ["admin", "group", { id: person.id, body: person }],
    // These end sessions, so they come last.
    "POST /devices/{id}/sign-out": ["admin", "group", { id: deviceId }],
    "POST /users/{id}/code": ["admin", "group", { id: person.id }],
    "POST /auth/logout": ["cook", "own"],
  };
}

export function sendTo(client, route, { id, query, body, form } = {}) {
  const [method, path] = route.split(" ");
  const address = path.replace("{id}", encodeURIComponent(String(id).toWellFormed()));
  const url = `${address}?${new URLSearchParams(query)}`;
  if (body === undefined) return client.send(method, url, form);
  return client.send(method, url, JSON.stringify(body), { "content-type": "application/json" });
}

/** The operations of an app's OpenAPI document, by the table's names. */
export function operationsOf(app) {
  const entries = Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, about]) => [`${method.toUpperCase()} ${path}`, about]),
  );
  return Object.fromEntries(entries);
}
