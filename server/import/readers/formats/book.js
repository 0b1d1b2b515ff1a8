import { z } from "zod";
import { LIMITS } from "../../../../src/constants/limits.js";
import { ALLERGENS, RECIPE_TYPES } from "../../../../src/constants/recipes.js";
import { Unreadable } from "../problems.js";
import { shorten } from "../recipe.js";

const text = (limit) =>
  z
    .string()
    .max(limit)
    .nullish()
    .transform((value) => value ?? "");
const orNull = (schema) => schema.nullable().default(null);
const quantity = z.number().min(0).max(LIMITS.quantity);
const ingredientText = z.string().max(LIMITS.ingredientText);
const untouched = z.unknown().optional();

const exportedRecipe = z.object({
  name: z.string().min(1).max(LIMITS.name),
  nameEs: text(LIMITS.name),
  labelName: text(LIMITS.labelName),
  type: orNull(z.enum(RECIPE_TYPES)),
  category: text(LIMITS.category),
  station: text(LIMITS.category),
  yieldText: text(LIMITS.yieldText),
  ingredients: z
    .array(
      z.object({
        qty: orNull(quantity),
        qtyMax: quantity.optional(),
        unit: text(LIMITS.unit),
        item: ingredientText.min(1),
        itemEs: ingredientText.optional(),
        note: ingredientText.optional(),
        group: ingredientText.optional(),
        recipeId: untouched,
      }),
    )
    .max(LIMITS.ingredients)
    .default([]),
  procedureEn: text(LIMITS.procedure),
  procedureEs: text(LIMITS.procedure),
  allergens: orNull(z.array(z.enum(ALLERGENS)).max(ALLERGENS.length)),
  shelfLifeDays: orNull(z.int().min(0).max(LIMITS.shelfLifeDays)),
  storage: text(LIMITS.storage),
  storageEs: text(LIMITS.storage),
  id: untouched,
  linkedIds: z.array(z.unknown()).max(LIMITS.links).optional(),
  active: untouched,
  locationName: untouched,
  allergensStale: untouched,
  spanishStale: untouched,
  media: z.array(z.unknown()).max(LIMITS.mediaPerRecipe).optional(),
  pdf: untouched,
});

/** A recipe of our own export is checked and never reinterpreted, so that nothing in it changes. */
export function checkExportedRecipe({ exported, row }, context) {
  const { data, error } = exportedRecipe.safeParse(exported, { reportInput: true });
  if (data) return { ...data, source: { file: context.file, row } };
  const [{ code, input, maximum }] = error.issues;
  if (code !== "too_big" || typeof input !== "string") throw new Unreadable("brokenRow");
  throw new Unreadable("textTooLong", {
    recipe: shorten(exported.name),
    text: shorten(input),
    limit: maximum,
  });
}
