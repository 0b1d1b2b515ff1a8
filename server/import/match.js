import { splitSteps } from "../../src/domain/steps.js";
import { groupBy, indexById, unique } from "../../src/utils/collections.js";
import { foldText } from "../../src/utils/text.js";
import { findRecipes } from "../recipes/records.js";

/** Equal for lists of the same foods in any amount. Notes count: "or peanut oil" is one. */
export function foodsKey({ ingredients }) {
  const foods = ingredients.map(({ item, note = "" }) =>
    foldText(`${item} ${note}`.replaceAll(",", " ")),
  );
  return unique(foods).sort().join();
}

const amountsKey = ({ ingredients, shelfLifeDays, yieldText }) =>
  [...ingredients.map(({ qty }) => qty), shelfLifeDays, yieldText].join();
const stepsKey = ({ procedureEn }) => foldText(splitSteps(procedureEn).join());

/** Gives a test for the recipes that an undo deactivated, and that nobody has touched since. */
async function leftoverTest(db, orgId) {
  const undone = await db.imports.find({ orgId, status: "undone" });
  const created = undone.flatMap(({ items }) => items.filter(({ isNew }) => isNew));
  const marks = new Set(created.map(({ recipeId, version }) => `${recipeId} ${version + 1}`));
  return ({ id, version, active }) => !active && marks.has(`${id} ${version}`);
}

function findNamesakes(incoming, book, locationIds) {
  const scopeKey = ({ locationId, locationName }) =>
    locationName ? (locationIds.get(foldText(locationName)) ?? locationName) : locationId;
  const unclaimed = groupBy(book, ({ name }) => foldText(name));
  const found = incoming.map(() => null);

  function claimBy(keysOf, mayClaim = () => true) {
    const waiting = [...incoming.keys()].filter((at) => !found[at] && mayClaim(incoming[at]));
    const keyOf = (recipe) => keysOf.map((each) => each(recipe)).join("\n");
    for (const [name, indexes] of groupBy(waiting, (at) => foldText(incoming[at].name))) {
      if (!unclaimed.has(name)) continue;
      const alike = groupBy(unclaimed.get(name), keyOf);
      for (const at of indexes) found[at] = alike.get(keyOf(incoming[at]))?.shift() ?? null;
      const claimed = new Set(indexes.map((at) => found[at]));
      const left = unclaimed.get(name).filter((stored) => !claimed.has(stored));
      unclaimed.set(name, left);
    }
  }

  claimBy([scopeKey, foodsKey, amountsKey, stepsKey]);
  claimBy([scopeKey, foodsKey, amountsKey]);
  claimBy([scopeKey, foodsKey, stepsKey]);
  claimBy([scopeKey, foodsKey]);
  claimBy([scopeKey]);
  claimBy([foodsKey]);
  // A recipe that we exported knows its scope, and is never taken for another location's version.
  claimBy([], ({ id, locationName }) => !id && !locationName);
  return found;
}

/**
 * For each incoming recipe, the stored one of its name in `matches` and the id to save it under in
 * `ids`. What an undo left behind gives its id but is no match, so none of its mistakes return.
 */
export async function matchAgainstBook(db, orgId, incoming) {
  const book = await findRecipes(db, { orgId }, { orderBy: ["active", "id"], descending: true });
  const locations = await db.locations.find({ orgId });
  const locationIds = new Map(locations.map(({ name, id }) => [foldText(name), id]));
  const isLeftover = await leftoverTest(db, orgId);
  const namesakes = findNamesakes(incoming, book, locationIds);
  return {
    book: indexById(book),
    locationIds,
    ids: namesakes.map((stored) => stored?.id),
    matches: namesakes.map((stored) => (stored && !isLeftover(stored) ? stored : null)),
  };
}
