import { z } from "zod";
import { LIMITS } from "../../constants/limits.js";
import { dateField, idField, listOf, requiredText, setOf, textField } from "./fields.js";

const prepTaskSchema = z.object({
  recipeId: idField,
  targetQty: textField(LIMITS.targetQty).default(""),
  assigneeId: idField.nullable().default(null),
});

export const prepItemSchema = prepTaskSchema.extend({ locationId: idField, date: dateField });

export const prepTemplateSchema = z.object({
  locationId: idField,
  name: requiredText(LIMITS.category),
  weekdays: setOf(z.int().min(0).max(6), 7).describe("0 is Sunday"),
  items: listOf(prepTaskSchema, LIMITS.prepItemsPerDay).min(1),
});

export const noticeSchema = z.object({
  locationIds: setOf(idField, LIMITS.locations).min(1),
  title: requiredText(LIMITS.noticeTitle),
  body: requiredText(LIMITS.noticeBody),
});
