import { rollUpAllergens } from "../../src/domain/allergens.js";
import { batchFromPrint } from "../../src/domain/batches.js";
import { indexById, pick } from "../../src/utils/collections.js";
import { foldText } from "../../src/utils/text.js";
import { namesIn, requireColleague } from "../accounts/users.js";
import { idTaken, invalid } from "../errors.js";
import { findFamily } from "../recipes/records.js";
import { readNewestFirst } from "../store/paging.js";

const presentPrint = ({ orgId, itemKey, ...print }) => print;

/** The tablet says what its cook saw. For a caller that does not, the book of today stands in. */
async function recipeFacts(
  { db, orgId },
  { recipeId, recipeVersion, allergens, allergensChecked },
) {
  if (!recipeId) return { recipeVersion: null, allergens: null, allergensChecked: false };
  if (!(await db.recipes.first({ orgId, id: recipeId }, { fields: ["id"] }))) {
    throw invalid("recipeId", "Is not a recipe of this organization");
  }
  if (recipeVersion && allergens) return { recipeVersion, allergens, allergensChecked };
  const family = indexById(await findFamily(db, orgId, [{ id: recipeId, linkedIds: [] }]));
  const recipe = family.get(recipeId);
  const rollUp = rollUpAllergens(recipe, family);
  return {
    recipeVersion: recipe.version,
    allergens: rollUp.allergens,
    allergensChecked: rollUp.checked,
  };
}

/** A reprint is the same food in a new pan: its clock and its allergens are the first label's. */
async function reprintFacts({ db }, print) {
  const first = await db.prints.first({ id: print.reprintOf, locationId: print.locationId });
  if (!first) throw invalid("reprintOf", "Is not a print at this location");
  const moved = ["prepDate", "expiresOn"].find((field) => print[field] !== first[field]);
  if (moved) throw invalid(moved, "Must be that of the first label");
  return pick(first, ["recipeId", "recipeVersion", "allergens", "allergensChecked"]);
}

/** Logs a confirmed print once. Unless it is a reprint, it opens a batch on the shelf. */
export async function logPrint(change, print) {
  const { db, orgId, userId, revision, now, announce } = change;
  const { id, locationId, reprintOf } = print;
  const earlier = await db.prints.get(id);
  if (earlier?.locationId === locationId) return presentPrint(earlier);
  if (earlier) throw idTaken();

  const chef = await requireColleague(change, print.chefId, "chefId");
  const author = await requireColleague(change, print.printedBy ?? userId, "printedBy");
  const row = {
    ...print,
    ...(await (reprintOf ? reprintFacts : recipeFacts)(change, print)),
    orgId,
    itemKey: foldText(print.itemText),
    chefName: print.chefName ?? chef.displayName,
    printedBy: author.id,
    printedAt: Math.min(print.printedAt ?? now, now),
    uploadedBy: userId,
  };
  await db.prints.insert([row]);
  if (!reprintOf) {
    await db.batches.insert([{ ...batchFromPrint(row), orgId, revision }]);
    announce("batches", locationId);
  }
  return presentPrint(row);
}

export async function readPrintLog(db, orgId, { locationId, from, to, item, before, limit }) {
  const itemKey = foldText(item ?? "");
  // The index cannot find one or two letters inside a name, only at its start.
  const match = itemKey.length < 3 ? "startsWith" : "includes";
  const where = {
    locationId,
    printedAt: { ...(from !== undefined && { gte: from }), ...(to !== undefined && { lt: to }) },
    ...(itemKey && { itemKey: { [match]: itemKey } }),
  };
  const { rows, ...page } = await readNewestFirst(db.prints, where, "printedAt", { before, limit });
  const names = await namesIn(db, orgId);
  const withName = (row) => ({ ...presentPrint(row), printedByName: names.get(row.printedBy) });
  return { items: rows.map(withName), ...page };
}
