import { randomUUID } from "node:crypto";
import { LIMITS } from "../../src/constants/limits.js";
import { isVisibleAt, worksAt } from "../../src/domain/access.js";
import { applyTick, missingPrepItems } from "../../src/domain/prep.js";
import { indexById } from "../../src/utils/collections.js";
import { presentUsers } from "../accounts/users.js";
import { invalid, Refusal } from "../errors.js";
import { withoutBookkeeping } from "../sync/lists.js";
import { recordAction } from "./actions.js";

const UNTOUCHED = { status: "open", statusAt: null, doneAt: null, doneBy: null, removed: false };

const itemRemoved = () => new Refusal(409, "item_removed", "This item was taken off the prep list");

export const itemsOn = (db, locationId, date) =>
  db.prepItems.find({ locationId, date, removed: false });

/** Of the recipes and people that some tasks name, those that the location has now. */
async function findAvailable({ db, orgId }, locationId, tasks) {
  const recipes = await db.recipes.find(
    { orgId, id: { in: tasks.map((task) => task.recipeId) } },
    { fields: ["id", "name", "active", "locationId"] },
  );
  const assigneeIds = tasks.flatMap((task) => task.assigneeId ?? []);
  const people = await presentUsers(db, await db.users.find({ orgId, id: { in: assigneeIds } }));
  return {
    recipes: indexById(recipes.filter((recipe) => isVisibleAt(recipe, locationId))),
    staff: indexById(people.filter((user) => user.active && worksAt(user, locationId))),
  };
}

/** Adds each task's recipe name. What `earlier` tasks named may stay, though it has since left. */
export async function checkedTasks(change, locationId, tasks, earlier) {
  const { recipes, staff } = await findAvailable(change, locationId, tasks);
  return tasks.map((task) => {
    const kept = (field) => earlier.find((old) => old[field] === task[field]);
    const recipeName = recipes.get(task.recipeId)?.name ?? kept("recipeId")?.recipeName;
    if (!recipeName) throw invalid("recipeId", "Is not in this location's book");
    if (task.assigneeId && !staff.has(task.assigneeId) && !kept("assigneeId")) {
      throw invalid("assigneeId", "Does not work at this location");
    }
    return { ...task, recipeName };
  });
}

function assertRoomFor(count) {
  if (count <= LIMITS.prepItemsPerDay) return;
  throw invalid("date", `A day holds at most ${LIMITS.prepItemsPerDay} items`, "day_full");
}

async function storeItem({ db, revision, announce }, item, isNew = false) {
  const rows = [{ ...item, revision }];
  await (isNew ? db.prepItems.insert(rows) : db.prepItems.put(rows));
  announce("prep", item.locationId);
  return withoutBookkeeping(item);
}

export async function savePrepItem(change, id, fields) {
  const { db, orgId, now } = change;
  const before = await db.prepItems.first({ id, orgId });
  if (before?.removed) throw itemRemoved();
  if (before && before.locationId !== fields.locationId)
    throw invalid("locationId", "Cannot change");
  if (before?.date !== fields.date) {
    assertRoomFor((await itemsOn(db, fields.locationId, fields.date)).length + 1);
  }
  const [task] = await checkedTasks(change, fields.locationId, [fields], before ? [before] : []);
  // Another recipe or quantity is other work: no tick made for the old one counts for it.
  const restarted = { ...UNTOUCHED, statusAt: before ? now : null };
  const isSameWork = before?.recipeId === task.recipeId && before.targetQty === task.targetQty;
  const progress = isSameWork ? before : restarted;
  return storeItem(change, { ...progress, ...task, id, orgId }, !before);
}

export async function removePrepItem(change, id) {
  await storeItem(change, { ...(await change.db.prepItems.get(id)), removed: true });
}

export async function tickPrepItem(change, id, tick) {
  const item = await change.db.prepItems.get(id);
  const action = await recordAction(change, change.db.prepTicks, { ...tick, prepItemId: id });
  if (!action) return withoutBookkeeping(item);
  if (item.removed) throw itemRemoved();
  return storeItem(change, applyTick(item, { ...action, done: tick.done }));
}

async function tasksFrom(db, locationId, source) {
  if (source.kind === "template") {
    const template = await db.prepTemplates.first({ id: source.templateId, locationId });
    if (!template) throw invalid("source.templateId", "Is not a template of this location");
    return template.items;
  }
  const items = await itemsOn(db, locationId, source.date);
  return source.kind === "unfinished" ? items.filter((item) => item.status === "open") : items;
}

/** Adds what a day lacks from a template or another day. Doing it twice adds nothing. */
export async function fillDay(change, { locationId, date, source }) {
  const { db, orgId, revision, announce } = change;
  const tasks = await tasksFrom(db, locationId, source);
  const { recipes, staff } = await findAvailable(change, locationId, tasks);
  const wanted = tasks
    .filter(({ recipeId }) => recipes.has(recipeId))
    .map(({ recipeId, targetQty, assigneeId }) => ({
      recipeId,
      recipeName: recipes.get(recipeId).name,
      targetQty,
      assigneeId: staff.has(assigneeId) ? assigneeId : null,
    }));
  const existing = await itemsOn(db, locationId, date);
  const missing = missingPrepItems(wanted, existing);
  assertRoomFor(existing.length + missing.length);

  const place = { ...UNTOUCHED, orgId, locationId, date, revision };
  await db.prepItems.insert(missing.map((task) => ({ ...task, ...place, id: randomUUID() })));
  announce("prep", locationId);
  const gone = tasks.filter(({ recipeId }) => !recipes.has(recipeId));
  return { added: missing.length, unavailable: gone.map(({ recipeName }) => recipeName) };
}
