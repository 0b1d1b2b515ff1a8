import { applyMark } from "../../src/domain/batches.js";
import { groupBy } from "../../src/utils/collections.js";
import { foldText } from "../../src/utils/text.js";
import { withoutBookkeeping } from "../sync/lists.js";
import { recordAction } from "./actions.js";

const CHART_ROWS = 15;

export async function markBatch(change, id, mark) {
  const { db, revision, announce } = change;
  const batch = await db.batches.get(id);
  const action = await recordAction(change, db.batchMarks, { ...mark, batchId: id });
  if (!action) return withoutBookkeeping(batch);
  const marked = applyMark(batch, { ...action, status: mark.status });
  await db.batches.put([{ ...marked, revision }]);
  announce("batches", batch.locationId);
  return withoutBookkeeping(marked);
}

/** What a location discards most often. */
export async function countDiscards(db, { locationId, from }) {
  const discarded = await db.batches.find(
    { locationId, status: "discarded", statusAt: { gte: from } },
    { fields: ["recipeId", "itemText"] },
  );
  const byItem = groupBy(discarded, (batch) => batch.recipeId ?? foldText(batch.itemText));
  const items = [...byItem.values()].map((batches) => ({ ...batches[0], count: batches.length }));
  items.sort((a, b) => b.count - a.count);
  return { items: items.slice(0, CHART_ROWS), total: discarded.length };
}
