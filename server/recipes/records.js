import { randomUUID } from "node:crypto";
import { groupBy, unique } from "../../src/utils/collections.js";

/** Recipe rows as the API shows them, with their links and media. */
export async function presentRecipes(db, rows) {
  if (rows.length === 0) return [];
  const partsIn = async (table) => {
    const where = { recipeId: { in: rows.map((row) => row.id) } };
    return groupBy(await table.find(where, { orderBy: ["position"] }), (part) => part.recipeId);
  };
  const links = await partsIn(db.recipeLinks);
  const media = await partsIn(db.media);
  return rows.map(({ revision, ...row }) => ({
    ...row,
    linkedIds: (links.get(row.id) ?? []).map((link) => link.subRecipeId),
    media: (media.get(row.id) ?? []).map(({ orgId, position, ...entry }) => entry),
  }));
}

export async function findRecipes(db, where, options) {
  return presentRecipes(db, await db.recipes.find(where, options));
}

async function followLinks(db, startIds, from, to) {
  const seen = new Set(startIds);
  for (let frontier = [...seen]; frontier.length > 0;) {
    const links = await db.recipeLinks.find({ [from]: { in: frontier } });
    frontier = unique(links.map((link) => link[to])).filter((id) => !seen.has(id));
    frontier.forEach((id) => seen.add(id));
  }
  return [...seen];
}

/**
 * The stored recipes that saving some drafts can affect or depend on: those above them, and
 * everything below those. The rest of the book is never read, so its size does not matter.
 */
export async function findFamily(db, orgId, drafts) {
  const ids = drafts.map((draft) => draft.id);
  const above = await followLinks(db, ids, "subRecipeId", "recipeId");
  const tops = [...above, ...drafts.flatMap((draft) => draft.linkedIds)];
  const family = await followLinks(db, tops, "recipeId", "subRecipeId");
  return findRecipes(db, { orgId, id: { in: family } });
}

/** Stores recipes whole. `before` holds them as they were, by id. */
export async function storeRecipes({ db, orgId, revision, now }, recipes, before) {
  const rows = recipes.map(({ linkedIds, media, ...row }) => ({ ...row, revision }));
  const keptRows = rows.filter((row) => before.has(row.id));
  await db.recipes.insert(rows.filter((row) => !before.has(row.id)));
  await db.recipes.put(keptRows);

  async function replaceParts(table, partsOf) {
    if (keptRows.length > 0) await table.remove({ recipeId: { in: keptRows.map(({ id }) => id) } });
    const placed = (recipe) =>
      partsOf(recipe).map((part, position) => ({ ...part, orgId, recipeId: recipe.id, position }));
    await table.insert(recipes.flatMap(placed));
  }

  await replaceParts(db.recipeLinks, ({ linkedIds }) =>
    linkedIds.map((subRecipeId) => ({ subRecipeId })),
  );
  await replaceParts(db.media, ({ id, media }) =>
    media.map(({ kind, fileId }) => {
      const kept = before.get(id)?.media.find((entry) => entry.fileId === fileId);
      return { id: kept?.id ?? randomUUID(), createdAt: kept?.createdAt ?? now, kind, fileId };
    }),
  );
}
