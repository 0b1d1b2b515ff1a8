import { access } from "node:fs/promises";
import fastifyStatic from "@fastify/static";
import { z } from "zod";
import { linkTo } from "../files/links.js";
import { FILE_KINDS, fileNameOf, storeFile } from "../files/upload.js";
import { takeUploads } from "../http/uploads.js";
import { idParams } from "./shapes.js";

export async function fileRoutes(app) {
  await app.register(fastifyStatic, {
    root: app.disk.root,
    serve: false,
    contentType: false,
    cacheControl: false,
  });

  app.post("/files", {
    config: { access: "admin" },
    schema: {
      summary: "Upload one file as multipart/form-data",
      querystring: z.object({ kind: z.enum(Object.keys(FILE_KINDS)) }),
    },
    async handler(request) {
      const { kind } = request.query;
      const limits = { files: 1, maxBytes: FILE_KINDS[kind].maxBytes };
      const take = (part) => storeFile(app, request.user.orgId, kind, part.file);
      const [file] = await takeUploads(request, limits, take);
      return file;
    },
  });

  app.get("/files/:id", {
    config: { access: "cook", resource: "files", takesLink: true },
    // iOS plays a video only from exact byte ranges.
    compress: false,
    schema: {
      summary: "A photo, video, PDF or logo, whole or by byte range",
      params: idParams,
      querystring: z.object({
        size: z.enum(["full", "thumb"]).default("full"),
        link: z.string().max(200).optional(),
      }),
    },
    async handler({ resource: file, query }, reply) {
      const size = file.mimeType.startsWith("image/") ? query.size : "full";
      // Missing bytes mean that FILES_DIR has failed. `sendFile` would call it a quiet 404.
      await access(app.disk.pathOf(file, size));
      return reply
        .type(file.mimeType)
        .header("content-disposition", `inline; filename="${fileNameOf(file)}"`)
        .sendFile(app.disk.nameOf(file, size));
    },
  });

  app.post("/files/:id/link", {
    config: { access: "cook", resource: "files" },
    schema: { summary: "A short-lived address for one file, for a video player", params: idParams },
    handler: async ({ params, caller }) => linkTo(params.id, caller.session),
  });
}
