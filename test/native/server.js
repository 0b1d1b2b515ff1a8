import { randomUUID } from "node:crypto";
import { calendarDate } from "../../src/domain/dates.js";
import { createGroup } from "../support/group.js";
import { openService } from "../support/service.js";

// The real server in a process of its own, since Jest resolves modules as a tablet would.

const service = await openService({ storeKind: "memory" });
const { admin, locations, addPerson, addRecipe } = await createGroup(service.app);
const cook = await addPerson("Carla Cook", "cook", locations);

const aioli = await addRecipe("Aioli", { allergens: ["egg"], storage: "Walk-in, top shelf" });
const relish = await addRecipe("Jalapeño Relish", { storage: "Lowboy" });
await addRecipe("Shrimp Roll", {
  type: "plated",
  allergens: ["shellfish"],
  ingredients: [{ qty: 4, unit: "oz", item: "poached shrimp" }],
  procedureEn: "Toast the bun.",
  procedureEs: "Tuesta el pan.",
  linkedIds: [aioli.id, relish.id],
});
await admin.put(`/prep-items/${randomUUID()}`, {
  recipeId: aioli.id,
  assigneeId: cook.id,
  locationId: locations[0].id,
  date: calendarDate(Date.now()),
});

process.once("disconnect", service.close);
process.send({ url: await service.listen(), admin, cook, aioli, locationId: locations[0].id });
