import { isVisibleAt } from "../../src/domain/access.js";
import { groupBy, unique } from "../../src/utils/collections.js";

const ANSWERS = ["allergens", "shelfLifeDays"];

/** The versions before each of these recipes' own, oldest first, by recipe id. */
async function earlierVersionsOf(db, recipes) {
  const versions = await db.recipeVersions.find(
    { recipeId: { in: recipes.map(({ id }) => id) } },
    { orderBy: ["version"] },
  );
  const byRecipe = groupBy(versions, ({ recipeId }) => recipeId);
  return new Map(
    recipes.map(({ id, version }) => [id, byRecipe.get(id).filter((old) => old.version < version)]),
  );
}

/**
 * `before`, with allergens or a shelf life that were once set and then cleared put back. Setting
 * them again is no first time: kitchens remember the last answer, and must hear if it differs.
 */
export async function withLastAnswers(db, before, saved) {
  const isAnswered = (recipe, field) =>
    before.get(recipe.id)?.[field] === null && recipe[field] !== null;
  const answered = saved.filter((recipe) => ANSWERS.some((field) => isAnswered(recipe, field)));
  if (answered.length === 0) return before;

  const history = await earlierVersionsOf(db, answered);
  const remembered = answered.map((recipe) => {
    const old = { ...before.get(recipe.id) };
    // They were shown as not checked until this save, whatever the last answer was.
    if (isAnswered(recipe, "allergens")) old.allergensStale = true;
    for (const field of ANSWERS.filter((name) => isAnswered(recipe, name))) {
      const last = history.get(recipe.id).findLast(({ content }) => content[field] !== null);
      if (last) old[field] = last.content[field];
    }
    return [recipe.id, old];
  });
  return new Map([...before, ...remembered]);
}

/** The locations that get a recipe back, each with the version that had taken it away. */
function absencesOf(recipe, versions, locations) {
  return locations.flatMap(({ id }) => {
    const lastSeen = versions.findLastIndex(({ content }) => isVisibleAt(content, id));
    const since = lastSeen >= 0 && versions[lastSeen + 1];
    return since && isVisibleAt(recipe, id) ? { locationId: id, since } : [];
  });
}

/**
 * A kitchen that gets a recipe back knows it as it was. It is sent the updates that it missed,
 * and the days of the allergen flag start again.
 */
export async function catchUpKitchens({ db, orgId, revision, now, announce }, before, saved) {
  const moved = saved.filter(({ id, active, locationId }) => {
    const old = before.get(id);
    return old && (old.active !== active || old.locationId !== locationId);
  });
  if (moved.length === 0) return;

  const locations = await db.locations.find({ orgId }, { fields: ["id"] });
  const theirUpdates = { orgId, recipeId: { in: moved.map(({ id }) => id) } };
  const updates = groupBy(await db.recipeUpdates.find(theirUpdates), ({ recipeId }) => recipeId);
  const shown = moved.filter(({ active }) => active);
  const history = await earlierVersionsOf(db, shown);

  for (const recipe of shown) {
    const absences = absencesOf(recipe, history.get(recipe.id), locations);
    if (absences.some(({ since }) => recipe.allergensChangedAt >= since.createdAt)) {
      await db.recipes.update({ id: recipe.id }, { allergensChangedAt: now });
    }
    for (const { id, version, locationIds } of updates.get(recipe.id) ?? []) {
      const missed = absences.filter(({ since }) => version >= since.version);
      const reached = unique([...locationIds, ...missed.map(({ locationId }) => locationId)]);
      if (reached.length > locationIds.length) {
        await db.recipeUpdates.update({ id }, { locationIds: reached });
      }
    }
  }

  // An update shows only where its recipe does, so tablets must ask for theirs again.
  await db.recipeUpdates.update(theirUpdates, { revision });
  if (updates.size > 0) announce("updates");
}
