import { z } from "zod";
import { LIMITS } from "../../constants/limits.js";
import { RECIPE_TYPES } from "../../constants/recipes.js";
import { allergensField, idField, listOf, requiredText, setOf, textField } from "./fields.js";

const quantityField = z.number().min(0).max(LIMITS.quantity);

function withoutEmptyExtras({ qty, unit, item, ...extras }) {
  const filled = Object.entries(extras).filter(([, value]) => value);
  return { qty: qty ?? null, unit: unit ?? "", item, ...Object.fromEntries(filled) };
}

const ingredientSchema = z
  .object({
    qty: quantityField.nullish(),
    qtyMax: quantityField.nullish(),
    unit: textField(LIMITS.unit).nullish(),
    item: requiredText(LIMITS.ingredientText),
    itemEs: textField(LIMITS.ingredientText).nullish(),
    note: textField(LIMITS.ingredientText).nullish(),
    group: textField(LIMITS.ingredientText).nullish(),
    recipeId: idField.nullish(),
  })
  .overwrite(withoutEmptyExtras)
  .refine(({ qty, qtyMax }) => !qtyMax || (qty !== null && qtyMax >= qty), {
    path: ["qtyMax"],
    message: "Must not be less than qty",
  });

const spanishText = (max) =>
  textField(max)
    .nullable()
    .overwrite((text) => text ?? "");

export const versionField = z.int32().min(0);

/** A field that is left out keeps its value, or starts blank on a new recipe. */
export const recipeContentSchema = z
  .object({
    nameEs: spanishText(LIMITS.name),
    labelName: requiredText(LIMITS.labelName),
    category: textField(LIMITS.category),
    station: textField(LIMITS.category),
    locationId: idField.nullable(),
    yieldText: textField(LIMITS.yieldText),
    ingredients: listOf(ingredientSchema, LIMITS.ingredients),
    procedureEn: textField(LIMITS.procedure),
    procedureEs: spanishText(LIMITS.procedure),
    spanishStale: z.boolean(),
    allergens: allergensField.nullable(),
    allergensStale: z.boolean(),
    shelfLifeDays: z.int().min(0).max(LIMITS.shelfLifeDays).nullable(),
    storage: textField(LIMITS.storage),
    storageEs: spanishText(LIMITS.storage),
    linkedIds: setOf(idField, LIMITS.links),
    media: listOf(
      z.object({ kind: z.enum(["photo", "video"]), fileId: idField }),
      LIMITS.mediaPerRecipe,
    ),
    pdfFileId: idField.nullable(),
    active: z.boolean(),
  })
  .partial()
  .extend({ name: requiredText(LIMITS.name), type: z.enum(RECIPE_TYPES) });

export const recipeSaveSchema = recipeContentSchema.extend({
  version: versionField.describe("The version being edited, or 0 for a new recipe"),
  changeNote: textField(LIMITS.changeNote).nullish(),
  notify: z.boolean().optional(),
  spanishConfirmed: z.boolean().optional().describe("The Spanish procedure is still right"),
  alsoDeactivate: setOf(idField, LIMITS.importRecipes).optional(),
});

/** What an import's preview can set for many recipes at once. */
export const importOverridesSchema = recipeContentSchema
  .pick({ type: true, category: true, station: true, locationId: true, shelfLifeDays: true })
  .partial();
