import { z } from "zod";

export const pageMarkField = z
  .string()
  .regex(/^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, "Must be a page's cursor")
  .describe("The cursor of the page before");

/** One page of rows by a time field. Paging by key stays quick however deep it goes. */
export async function readNewestFirst(table, where, timeField, { before, limit }) {
  const [time, id] = before?.split("_") ?? [];
  const found = await table.find(where, {
    orderBy: [timeField, "id"],
    descending: true,
    after: before && [Number(time), id],
    limit: limit + 1,
  });
  const rows = found.slice(0, limit);
  const more = found.length > limit;
  return { rows, more, cursor: more ? `${rows.at(-1)[timeField]}_${rows.at(-1).id}` : null };
}
