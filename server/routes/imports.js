import { randomUUID } from "node:crypto";
import { z } from "zod";
import { LIMITS } from "../../src/constants/limits.js";
import { listOf, textField } from "../../src/domain/schemas/fields.js";
import { importOverridesSchema, versionField } from "../../src/domain/schemas/recipe.js";
import { Refusal } from "../errors.js";
import { receive } from "../files/disk.js";
import { takeUploads } from "../http/uploads.js";
import { isArchiveName } from "../import/archive.js";
import { storeArchivedFiles } from "../import/archivedFiles.js";
import { assertChoicesFit, commitImport, summaryOf } from "../import/commit.js";
import { previewImport } from "../import/preview.js";
import { undoImport } from "../import/undo.js";
import { workspaceOf } from "../import/workspace.js";
import { idParams } from "./shapes.js";

const IMPORTS_LISTED = 20;
// Room for a choice that overrides every field.
const CHOICE_BYTES = 512;
const noteSchema = z.object({ changeNote: textField(LIMITS.changeNote).default("") });

const choiceSchema = importOverridesSchema.extend({
  index: z.int32().min(0),
  action: z.enum(["create", "update"]),
  version: versionField.optional().describe("The previewed version of the recipe to update"),
});

async function receiveUploads(request, workspace) {
  const limits = { files: LIMITS.importFiles, maxBytes: LIMITS.importArchiveBytes };
  let room = LIMITS.importArchiveBytes;
  return takeUploads(request, limits, async ({ filename = "", file }, earlier) => {
    const name = filename.slice(-200).toWellFormed().replaceAll("\0", "");
    const maxBytes = isArchiveName(name) ? room : Math.min(room, LIMITS.importFileBytes);
    room -= await receive(file, workspace.uploadPath(earlier.length), { what: name, maxBytes });
    return name;
  });
}

async function saveChoices(app, user, id, { choices, changeNote }) {
  const workspace = workspaceOf(app.disk, id);
  const { recipes: incoming } = await workspace.load();
  assertChoicesFit(choices, incoming);
  const filesByIndex = await storeArchivedFiles(app, user.orgId, workspace, incoming, choices);
  const summary = await app.write(user, (change) =>
    commitImport(change, id, { incoming, choices, filesByIndex, changeNote }),
  );
  await workspace.discard();
  return summary;
}

export async function importRoutes(app) {
  const { db } = app.store;
  const config = { access: "admin", resource: "imports" };

  app.get("/imports", {
    config: { access: "admin" },
    schema: { summary: "The latest imports" },
    async handler({ user }) {
      const rows = await db.imports.find(
        { orgId: user.orgId, status: { not: "previewed" } },
        { orderBy: ["createdAt"], descending: true, limit: IMPORTS_LISTED },
      );
      return { items: rows.map(summaryOf) };
    },
  });

  app.post("/imports", {
    config: { access: "admin" },
    schema: { summary: "Upload files as multipart/form-data, and preview their recipes" },
    async handler(request) {
      const { orgId, id: createdBy } = request.user;
      const record = { id: randomUUID(), orgId, createdBy, status: "previewed", items: [] };
      const workspace = workspaceOf(app.disk, record.id);
      await workspace.create();
      try {
        const fileNames = await receiveUploads(request, workspace);
        await workspace.read(fileNames, {});
        await db.imports.insert([{ ...record, fileNames, createdAt: Date.now() }]);
      } catch (error) {
        await workspace.discard();
        throw error;
      }
      return previewImport(db, record, await workspace.load());
    },
  });

  app.post("/imports/:id/answers", {
    config,
    schema: {
      summary: "Say what the ambiguous columns hold, and preview again",
      params: idParams,
      body: z.object({ answers: z.record(z.string(), z.string()) }),
    },
    async handler({ resource: record, body }) {
      if (record.status !== "previewed")
        throw new Refusal(409, "import_closed", "Already imported");
      const workspace = workspaceOf(app.disk, record.id);
      await workspace.read(record.fileNames, body.answers);
      return previewImport(db, record, await workspace.load());
    },
  });

  app.post("/imports/:id/commit", {
    config,
    bodyLimit: LIMITS.importRecipes * CHOICE_BYTES,
    schema: {
      summary: "Import the chosen recipes, all or none. A repeat changes nothing",
      params: idParams,
      body: noteSchema.extend({ choices: listOf(choiceSchema, LIMITS.importRecipes) }),
    },
    async handler({ user, resource: record, body }) {
      if (record.status !== "previewed") return summaryOf(record);
      try {
        return await saveChoices(app, user, record.id, body);
      } catch (error) {
        // A repeat that overlaps the first request finds the uploads cleared away under it.
        const latest = await db.imports.get(record.id);
        if (latest?.status !== "done") throw error;
        return summaryOf(latest);
      }
    },
  });

  app.post("/imports/:id/undo", {
    config,
    schema: { summary: "Undo an import", params: idParams, body: noteSchema },
    handler: ({ user, params, body }) =>
      app.write(user, (change) => undoImport(change, params.id, body.changeNote)),
  });
}
