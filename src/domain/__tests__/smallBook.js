import { indexById } from "../../utils/collections.js";
import { BLANK_RECIPE } from "../recipes.js";

/** A checked recipe whose id is its name. */
export const recipeOf = (id, fields) => ({
  ...BLANK_RECIPE,
  id,
  name: id,
  allergens: [],
  ...fields,
});

export const bookOf = (fieldsById) =>
  indexById(Object.entries(fieldsById).map(([id, fields]) => recipeOf(id, fields)));
