import { coverFileIdOf } from "../../src/domain/recipes.js";
import { spanishStatusOf } from "../../src/domain/spanish.js";
import { pick, unique } from "../../src/utils/collections.js";
import { findRecipes } from "./records.js";

const LISTED_FIELDS = [
  "id",
  "name",
  "nameEs",
  "type",
  "category",
  "station",
  "locationId",
  "allergens",
  "allergensStale",
  "shelfLifeDays",
  "active",
  "updatedAt",
];

/** A line for every recipe of an organization, and the units in use, for the admin's screens. */
export async function readCatalog(db, orgId) {
  const fields = [...LISTED_FIELDS, "ingredients", "procedureEs", "spanishStale"];
  const recipes = await findRecipes(db, { orgId }, { fields });
  return {
    items: recipes.map((recipe) => ({
      ...pick(recipe, [...LISTED_FIELDS, "linkedIds"]),
      coverFileId: coverFileIdOf(recipe),
      spanish: spanishStatusOf(recipe),
    })),
    units: unique(
      recipes.flatMap(({ ingredients }) => ingredients.flatMap(({ unit }) => unit || [])),
    ),
  };
}
