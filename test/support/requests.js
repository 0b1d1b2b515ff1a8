import { randomUUID } from "node:crypto";
import { apiClient } from "../../dev/apiClient.js";
import { calendarDate, labelDates } from "../../src/domain/dates.js";

export const today = () => calendarDate(Date.now());

export const idsOf = (items) => items.map(({ id }) => id);

export const namesOf = (items) => items.map(({ name }) => name).sort();

/** Another session for a person, as an API client. */
export async function signIn(app, { email, password }, deviceId) {
  const { token } = await apiClient(app).post("/auth/login", { email, password, deviceId });
  return apiClient(app, token);
}

export function changePerson(admin, { id, email, displayName, role, locationIds }, fields) {
  return admin.put(`/users/${id}`, { email, displayName, role, locationIds, ...fields });
}

export function pull(client, path, location, updatedSince = "") {
  return client.get(path, { locationId: location.id, updatedSince });
}

export async function waitingUpdates(client, location, deviceId = "grill") {
  return (await client.get("/updates/unacknowledged", { locationId: location.id, deviceId })).items;
}

export function printOf(chef, location, { prepDate = today(), days = 3, ...fields } = {}) {
  const label = { itemText: "Aioli", chefId: chef.id, prepDate, ...labelDates(prepDate, days) };
  return { id: randomUUID(), locationId: location.id, qty: 1, ...label, ...fields };
}

export function logPrint(chef, location, fields) {
  return chef.post("/printlog", printOf(chef, location, fields));
}

export function addPrepItem(manager, location, recipe, fields) {
  const item = { locationId: location.id, recipeId: recipe.id, date: today(), ...fields };
  return manager.put(`/prep-items/${randomUUID()}`, item);
}

export function addTemplate(manager, location, items) {
  const template = { locationId: location.id, name: "Opening", weekdays: [1], items };
  return manager.put(`/prep-templates/${randomUUID()}`, template);
}

export function sendNotice(manager, locations, fields) {
  const notice = { id: randomUUID(), title: "Walk-in", body: "Keep it shut", ...fields };
  return manager.post("/notices", { ...notice, locationIds: idsOf(locations) });
}

/** "ok" or the refusal's code for each of some requests made at once, sorted. */
export async function outcomesOf(requests) {
  const results = await Promise.allSettled(requests);
  return results.map(({ reason }) => (reason ? reason.code : "ok")).sort();
}
