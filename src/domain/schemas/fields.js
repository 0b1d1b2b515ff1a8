import { z } from "zod";
import { ALLERGENS } from "../../constants/recipes.js";
import { isCalendarDate } from "../dates.js";

// PostgreSQL cannot store a NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const YEAR_3000 = Date.UTC(3000, 0);

export const idField = z.guid().toLowerCase();

export const textField = (max) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((text) => !UNSTORABLE.test(text), "Holds a character that cannot be stored");

export const requiredText = (max) => textField(max).min(1, "Must not be empty");

export const deviceIdField = requiredText(64);

export const dateField = z
  .string()
  .refine(isCalendarDate, "Must be a date as YYYY-MM-DD")
  .meta({ format: "date" });

export const momentField = z.int().min(0).max(YEAR_3000).describe("Milliseconds since 1970");

export const listOf = (item, max) => z.array(item).max(max);

export const setOf = (item, max) => listOf(item, max).overwrite((items) => [...new Set(items)]);

export const allergensField = listOf(z.enum(ALLERGENS), 50).overwrite((chosen) =>
  ALLERGENS.filter((allergen) => chosen.includes(allergen)),
);
