import { randomUUID } from "node:crypto";
import { formOf } from "../../dev/apiClient.js";
import {
  addPrepItem,
  addTemplate,
  logPrint,
  sendNotice,
  signIn,
  waitingUpdates,
} from "./requests.js";
import { PDF, photo, recipeSheet } from "./sampleFiles.js";

/** Gives a group one of everything, all of it at its first location alone. */
export async function furnish({ app, admin, locations: [location], addPerson, addRecipe }) {
  const locationId = location.id;
  const deviceId = randomUUID();
  const person = await addPerson("Inés Muñoz");
  const tablet = await signIn(app, person, deviceId);
  const file = await admin.upload("photo", await photo());
  const sub = await addRecipe("Aioli", { locationId, allergens: ["egg"] });
  const recipe = await addRecipe("Fish Sandwich", {
    locationId,
    type: "plated",
    allergens: ["fish"],
    ingredients: [{ qty: 0.005, unit: "kg", item: "aioli", recipeId: sub.id }],
    media: [{ kind: "photo", fileId: file.id }],
    pdfFileId: (await admin.upload("pdf", PDF)).id,
    notify: true,
  });
  const [update] = await waitingUpdates(tablet, location, deviceId);
  await tablet.post("/acknowledgements", { locationId, deviceId, updateIds: [update.id] });

  const item = await addPrepItem(admin, location, sub, { assigneeId: person.id });
  await tablet.post(`/prep-items/${item.id}/ticks`, { id: randomUUID(), done: true });
  const batch = await logPrint(person, location, { recipeId: sub.id });
  await tablet.post(`/batches/${batch.id}/marks`, { id: randomUUID(), status: "discarded" });
  await sendNotice(admin, [location]);
  const template = await addTemplate(admin, location, [{ recipeId: sub.id }]);
  const preview = await admin.post("/imports", formOf({ "stocks.csv": recipeSheet(1) }));
  return { location, deviceId, person, file, sub, recipe, update, item, batch, template, preview };
}
