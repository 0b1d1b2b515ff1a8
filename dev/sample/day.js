import { randomUUID } from "node:crypto";
import { DAY, MINUTE } from "../../src/constants/time.js";
import { addDays, calendarDate, labelDates } from "../../src/domain/dates.js";

// Recipe, quantity, cook, and how many minutes ago it was done.
const PREP = [
  ["Aioli", "12 qt", "marisol"],
  ["Jalapeño Crema", "2 qt", "marisol"],
  ["Caesar Dressing", "1 gal", "marisol"],
  ["Pickled Red Onion", "4 qt", "marisol", 50],
  ["Chicken Stock", "4 gal", "luis"],
  ["Basil Pesto", "1 qt", "luis", 25],
  ["Brioche Buns", "96 buns", "june"],
  ["Garlic Croutons", "2 qt"],
];

// Recipe, cook, days since it was made, labels, and what became of it.
const BATCHES = [
  ["Pickled Red Onion", "marisol", 0, 2],
  ["Basil Pesto", "luis", 0, 1],
  ["Aioli", "marisol", 2, 3],
  ["Chicken Stock", "luis", 4, 4],
  ["Caesar Dressing", "marisol", 3, 1],
  ["Shrimp Stock", "luis", 3, 2],
  ["Romesco", "june", 1, 2],
  ["Brioche Buns", "june", 3, 2, "used"],
  ["Shrimp Stock", "luis", 6, 1, "discarded"],
  ["Shrimp Stock", "luis", 11, 1, "discarded"],
  ["Shrimp Stock", "luis", 16, 1, "discarded"],
  ["Caesar Dressing", "marisol", 8, 1, "discarded"],
  ["Caesar Dressing", "marisol", 13, 1, "discarded"],
  ["Basil Pesto", "luis", 9, 1, "discarded"],
];

async function assignPrep({ people, recipes, locationId }, date) {
  const items = [];
  for (const [name, targetQty, cook, minutesAgo] of PREP) {
    const task = { recipeId: recipes[name].id, targetQty, assigneeId: people[cook]?.id ?? null };
    const { id } = await people.manager.put(`/prep-items/${randomUUID()}`, {
      ...task,
      locationId,
      date,
    });
    const tick = { id: randomUUID(), done: true, at: Date.now() - minutesAgo * MINUTE };
    if (minutesAgo) await people[cook].post(`/prep-items/${id}/ticks`, tick);
    items.push(task);
  }
  const template = { locationId, name: "Weekday opening", weekdays: [1, 2, 3, 4, 5], items };
  await people.manager.put(`/prep-templates/${randomUUID()}`, template);
}

async function stockShelf({ people, recipes, locationId }, today) {
  for (const [name, cook, daysAgo, qty, status] of BATCHES) {
    const { id: recipeId, labelName: itemText, shelfLifeDays } = recipes[name];
    const prepDate = addDays(today, -daysAgo);
    const printedAt = Date.now() - daysAgo * DAY - qty * 25 * MINUTE;
    const label = {
      itemText,
      chefId: people[cook].id,
      prepDate,
      ...labelDates(prepDate, shelfLifeDays),
    };
    const { id } = await people[cook].post("/printlog", {
      id: randomUUID(),
      locationId,
      recipeId,
      qty,
      printedAt,
      ...label,
    });
    const mark = { id: randomUUID(), status, at: printedAt + shelfLifeDays * DAY };
    if (status) await people[cook].post(`/batches/${id}/marks`, mark);
  }
}

/** Leaves a location mid-morning: prep under way, food on the shelf, one update and one notice. */
export async function liveADay(kitchen) {
  const { people, recipes, locationId } = kitchen;
  const today = calendarDate(Date.now());
  await assignPrep(kitchen, today);
  await stockShelf(kitchen, today);

  const aioli = recipes.Aioli;
  await people.admin.put(`/recipes/${aioli.id}`, {
    ...aioli,
    ingredients: aioli.ingredients.map((line) =>
      line.item === "Salt" ? { ...line, qty: 15 } : line,
    ),
    changeNote: "Less salt: the new Dijon is saltier.",
    notify: true,
  });
  await people.manager.post("/notices", {
    id: randomUUID(),
    locationIds: [locationId],
    title: "Party of 24 at 7:30",
    body: "One guest has a sesame allergy. Check every plate for table 12 with the chef.",
  });
}
