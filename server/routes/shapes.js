import { z } from "zod";
import { idField, momentField } from "../../src/domain/schemas/fields.js";
import { userSchema } from "../../src/domain/schemas/people.js";
import { recipeContentSchema, versionField } from "../../src/domain/schemas/recipe.js";

export const idParams = z.object({ id: idField });

export const locationQuery = z.object({ locationId: idField });

export const momentInQuery = z.coerce.number().pipe(momentField);

/** What every queued write says about itself. Both default to the request's own. */
export const authorship = z.object({ authorId: idField.optional(), at: momentField.optional() });

// Reply shapes describe the API in its OpenAPI document. They are not run on each reply.

export const errorReply = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export const sessionReply = z.object({
  token: z.string(),
  user: z.looseObject({ id: idField, orgId: idField, ...userSchema.shape }),
});

export const recipeReply = recipeContentSchema.required().extend({
  id: idField,
  orgId: idField,
  version: versionField,
  pdfVersion: versionField,
  allergensChangedAt: momentField.nullable(),
  updatedAt: momentField,
});

export const syncedPageReply = (item) =>
  z.object({
    items: z.array(item),
    removed: z.array(idField),
    cursor: z.string().describe("Send it back as updatedSince"),
    more: z.boolean().describe("Another page follows"),
    reset: z.boolean().describe("The cursor was not honoured: replace the copy with these pages"),
  });
