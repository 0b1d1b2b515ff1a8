import { indexById } from "../../src/utils/collections.js";
import { orderByText } from "../../src/utils/text.js";
import { bookArchive } from "../export/bookArchive.js";
import { bookWorkbook } from "../export/bookWorkbook.js";
import { sendDownload } from "../http/downloads.js";
import { findRecipes } from "../recipes/records.js";

export async function exportRoutes(app) {
  const wholeBook = ({ orgId }) =>
    app.store.snapshot(async (db) => ({
      recipes: orderByText(await findRecipes(db, { orgId }), ({ name }) => name),
      locations: indexById(await db.locations.find({ orgId })),
    }));

  app.get("/export/book.zip", {
    config: { access: "admin" },
    schema: { summary: "The whole book with its photos, videos and PDFs" },
    async handler({ user }, reply) {
      const archive = await bookArchive(app, user.orgId, await wholeBook(user));
      return sendDownload(reply, "book.zip", archive);
    },
  });

  app.get("/export/book.xlsx", {
    config: { access: "admin" },
    schema: { summary: "The whole book as a spreadsheet" },
    handler: async ({ user }, reply) =>
      sendDownload(reply, "book.xlsx", bookWorkbook(await wholeBook(user))),
  });

  app.get("/export/template.xlsx", {
    config: { access: "admin" },
    schema: { summary: "An empty spreadsheet to fill in and import" },
    handler: async (request, reply) =>
      sendDownload(reply, "template.xlsx", bookWorkbook({ recipes: [] })),
  });
}
