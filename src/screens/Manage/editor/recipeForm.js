import isEqual from "fast-deep-equal";
import { LIMITS } from "../../../constants/limits.js";
import { ALLERGENS } from "../../../constants/recipes.js";
import { parseQuantity, quantityText } from "../../../domain/amounts/quantity.js";
import { contentOf } from "../../../domain/recipes.js";
import { recipeContentSchema } from "../../../domain/schemas/recipe.js";
import { unique } from "../../../utils/collections.js";
import { wholeNumberIn } from "../../../utils/numbers.js";

// The editor's values are a recipe's content, with each number as the text that was typed.

const BLANK_LINE = { qty: "", unit: "", item: "", itemEs: "", note: "", group: "", recipeId: null };

export function lineValuesOf({ qtyMax, ...ingredient }) {
  return { ...BLANK_LINE, ...ingredient, qty: quantityText({ qty: null, ...ingredient, qtyMax }) };
}

export function valuesOf(recipe) {
  return {
    ...contentOf(recipe),
    ingredients: recipe.ingredients.map(lineValuesOf),
    shelfLifeDays: String(recipe.shelfLifeDays ?? ""),
  };
}

const isBlankLine = ({ qty, unit, item, note }) => `${qty}${unit}${item}${note}`.trim() === "";
const issueAt = (path, reason) => ({ code: "custom", path, params: { reason } });

/** Like a schema's `safeParse`, from the editor's values to content. Blank lines are dropped. */
export function checkValues(values, { needsShelfLife }) {
  const issues = [];
  const filled = [...values.ingredients.entries()].filter(([, line]) => !isBlankLine(line));
  const ingredients = filled.map(([index, line]) => {
    const amount = parseQuantity(line.qty);
    if (!amount) issues.push(issueAt(["ingredients", index, "qty"], "amount"));
    return { ...line, qty: null, ...amount };
  });
  const shelfLifeDays = wholeNumberIn(values.shelfLifeDays, 0, LIMITS.shelfLifeDays);
  if (shelfLifeDays === null && (needsShelfLife || values.shelfLifeDays.trim() !== "")) {
    issues.push(issueAt(["shelfLifeDays"], "days"));
  }

  const { data, error } = recipeContentSchema.safeParse({ ...values, ingredients, shelfLifeDays });
  for (const issue of error?.issues ?? []) {
    const [field, place, part] = issue.path;
    const isInLine = field === "ingredients" && part;
    issues.push({
      ...issue,
      path: isInLine ? [field, filled[place][0], part.replace("qtyMax", "qty")] : [field],
    });
  }
  return issues.length > 0 ? { error: { issues } } : { data };
}

/** A draft on top of somebody else's save: what the draft did not touch takes their value. */
export function rebaseValues(base, mine, theirs) {
  const changed = (side, field) => !isEqual(side[field], base[field]);
  const bothChanged = (field) => changed(mine, field) && changed(theirs, field);
  const merged = Object.fromEntries(
    Object.keys(base).map((field) => [field, changed(mine, field) ? mine[field] : theirs[field]]),
  );
  // An allergen or a sub recipe that either of them added must not be lost.
  const either = (field) => [...(mine[field] ?? []), ...(theirs[field] ?? [])];
  if (bothChanged("allergens"))
    merged.allergens = ALLERGENS.filter((name) => either("allergens").includes(name));
  if (bothChanged("linkedIds")) merged.linkedIds = unique(either("linkedIds"));
  return merged;
}
