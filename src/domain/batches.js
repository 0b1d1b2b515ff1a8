import { pick } from "../utils/collections.js";
import { allergenChange } from "./allergens.js";
import { addDays } from "./dates.js";

export const BATCH_LAPSE_DAYS = 3;

/** What a batch keeps of the print that opened it. */
const BATCH_FIELDS = [
  "id",
  "locationId",
  "recipeId",
  "recipeVersion",
  "itemText",
  "chefId",
  "chefName",
  "prepDate",
  "expiresOn",
  "qty",
  "allergens",
  "allergensChecked",
];

export function batchFromPrint(print) {
  return { ...pick(print, BATCH_FIELDS), status: "open", statusAt: null };
}

/** Applies a mark, unless a later one already stands. The server and the tablets both use it. */
export function applyMark(batch, { status, at }) {
  return at < (batch.statusAt ?? 0) ? batch : { ...batch, status, statusAt: at };
}

/** The open batches by how soon they end, soonest first. */
export function shelfOn(today, batches) {
  const [lapsed, tomorrow] = [addDays(today, -BATCH_LAPSE_DAYS), addDays(today, 1)];
  const keyOf = (batch) => batch.expiresOn + batch.itemText + batch.id;
  const open = batches
    .filter(({ status, expiresOn }) => status === "open" && expiresOn >= lapsed)
    .sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  return {
    past: open.filter(({ expiresOn }) => expiresOn < today),
    today: open.filter(({ expiresOn }) => expiresOn === today),
    tomorrow: open.filter(({ expiresOn }) => expiresOn === tomorrow),
    later: open.filter(({ expiresOn }) => expiresOn > tomorrow),
  };
}

/** Whether the recipe's allergens have changed since the batch was made. */
export function predatesAllergenChange(batch, book) {
  const recipe = book.recipes.get(batch.recipeId);
  if (!recipe || recipe.allergensChangedAt === null) return false;
  const asMade = { allergens: batch.allergens ?? [], checked: batch.allergensChecked };
  return allergenChange(asMade, book.allergensOf(recipe)) !== null;
}
