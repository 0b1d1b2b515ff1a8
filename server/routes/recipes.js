import { z } from "zod";
import { recipeSaveSchema, versionField } from "../../src/domain/schemas/recipe.js";
import { namesIn } from "../accounts/users.js";
import { readCatalog } from "../recipes/catalog.js";
import { editRecipe, restoreRecipe } from "../recipes/edit.js";
import { findRecipes } from "../recipes/records.js";
import { idParams, recipeReply } from "./shapes.js";

const VERSIONS_PER_PAGE = 50;

export async function recipeRoutes(app) {
  const { store } = app;
  const response = { 200: recipeReply };

  app.get("/catalog", {
    config: { access: "admin" },
    schema: { summary: "A line for every recipe of the organization, inactive ones too" },
    handler: ({ user }) => store.snapshot((db) => readCatalog(db, user.orgId)),
  });

  app.get("/recipes/:id", {
    config: { access: "cook", resource: "recipes" },
    schema: { summary: "One recipe", params: idParams, response },
    async handler({ params }) {
      const [recipe] = await store.snapshot((db) => findRecipes(db, params));
      return recipe;
    },
  });

  app.put("/recipes/:id", {
    config: { access: "admin", resource: "recipes", creates: true },
    schema: {
      summary: "Create, edit or deactivate a recipe. 409 when the version is stale",
      params: idParams,
      body: recipeSaveSchema,
      response,
    },
    handler: ({ user, params, body }) =>
      app.write(user, (change) => editRecipe(change, params.id, body)),
  });

  app.get("/recipes/:id/versions", {
    config: { access: "admin", resource: "recipes" },
    schema: {
      summary: "A recipe's history, newest first",
      params: idParams,
      querystring: z.object({ before: z.coerce.number().pipe(versionField).optional() }),
    },
    async handler({ user, resource, query }) {
      const versions = await store.db.recipeVersions.find(
        { recipeId: resource.id, version: { lt: query.before ?? resource.version + 1 } },
        { orderBy: ["version"], descending: true, limit: VERSIONS_PER_PAGE },
      );
      const names = await namesIn(store.db, user.orgId);
      const items = versions.map((row) => ({ ...row, authorName: names.get(row.authorId) }));
      const more = versions.at(-1)?.version > 1;
      return { items, more, cursor: more ? String(versions.at(-1).version) : null };
    },
  });

  app.post("/recipes/:id/restore", {
    config: { access: "admin", resource: "recipes" },
    schema: {
      summary: "Save an earlier version as the newest",
      params: idParams,
      body: recipeSaveSchema
        .pick({ version: true, changeNote: true, notify: true })
        .extend({ restoreVersion: versionField }),
      response,
    },
    handler: ({ user, params, body }) =>
      app.write(user, (change) => restoreRecipe(change, params.id, body)),
  });
}
