import { LIMITS } from "../../../src/constants/limits.js";
import { splitSteps } from "../../../src/domain/steps.js";
import { foldText } from "../../../src/utils/text.js";
import { oneLine } from "./draft.js";
import { readIngredients } from "./ingredients.js";
import { Unreadable } from "./problems.js";
import { isSpanish, isYes, readAllergens, readShelfLife, readType } from "./values.js";

const QUOTED_LENGTH = 80;
const GLASS = /^(?:glass|glassware|vaso|copa):/i;

export function shorten(text, limit = QUOTED_LENGTH) {
  if (text.length <= limit) return text;
  return `${text
    .slice(0, limit - 1)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd()}…`;
}

/** Steps and ingredients are never cut short: half a recipe is worse than none. */
function checkLengths({ name, ingredients, procedureEn, procedureEs }) {
  if (ingredients.length > LIMITS.ingredients) {
    throw new Unreadable("tooManyIngredients", { recipe: name, limit: LIMITS.ingredients });
  }
  const check = (limit, ...texts) => {
    const text = texts.find((each) => each?.length > limit);
    if (text)
      throw new Unreadable("textTooLong", { recipe: name, text: oneLine(shorten(text)), limit });
  };
  check(LIMITS.procedure, procedureEn, procedureEs);
  for (const { unit, item, itemEs, note, group } of ingredients) {
    check(LIMITS.unit, unit);
    check(LIMITS.ingredientText, item, itemEs, note, group);
  }
}

function allergenFields(text, note) {
  if (!text) return { allergens: null };
  const { allergens, unread } = readAllergens(text);
  if (unread.length === 0) return { allergens };
  note("unreadAllergens", { text: unread.join(", ") });
  return { allergens, allergensStale: true };
}

function shelfLifeDaysOf(texts, note) {
  if (texts.length === 0) return null;
  const text = texts.join(", ");
  const readings = texts.map(readShelfLife);
  if (readings.includes(null)) {
    note("unreadShelfLife", { text });
    return null;
  }
  const days = readings.reduce((least, reading) => Math.min(least, reading.days), Infinity);
  if (readings.some((reading) => !reading.isExact || reading.days !== days)) {
    note("roundedShelfLife", { text, days });
  }
  return days;
}

function procedureFields({ procedureEn = [], procedureEs = [] }, notes) {
  const linesOf = (...texts) => splitSteps(texts.flat().join("\n")).map(oneLine).join("\n");
  const spanish = linesOf(procedureEs);
  const steps = procedureEn.length > 0 ? procedureEn : procedureEs;
  const isOnlySpanish = spanish ? procedureEn.length === 0 : isSpanish(steps.join("\n"));
  const notesHeading = isOnlySpanish ? "Notas:" : "Notes:";
  const procedure = linesOf(steps, notes.length > 0 ? [notesHeading, ...notes] : []);
  return { procedureEn: procedure, procedureEs: isOnlySpanish ? procedure : spanish };
}

/** Interprets a draft. Throws Unreadable when it cannot become a recipe within the limits. */
export function finishRecipe({ values, entries, row }, context) {
  const all = (field) => [
    ...new Map(values[field]?.map((text) => [foldText(text), text])).values(),
  ];
  if (!values.name) throw new Unreadable("noName");
  const name = shorten(oneLine(values.name[0]), LIMITS.name);
  const note = (code, params = {}, at = row) => {
    const quoted = params.text && { text: oneLine(shorten(params.text, LIMITS.name)) };
    context.report(code, { recipe: name, ...params, ...quoted }, at ?? row);
  };
  const fit = (text, limit) => {
    if (text.length > limit) note("shortened", { limit, text: shorten(text, limit) });
    return shorten(text, limit);
  };
  const single = ([first = "", ...others], limit) => {
    others.forEach((text) => note("unusedValue", { text }));
    return fit(oneLine(first), limit);
  };

  // Many sheets use "Type" for what is a category here: "Sauce", "Dessert".
  const typeText = single(all("type"), LIMITS.category);
  const type = readType(typeText);
  const categories = [...all("category"), ...(typeText && !type ? [typeText] : [])];
  const yieldText = oneLine(`${single(all("yieldText"), Infinity)} ${all("yieldUnit")[0] ?? ""}`);
  const servings = oneLine(all("servings")[0] ?? "");

  const recipe = {
    name: fit(oneLine(values.name[0]), LIMITS.name),
    nameEs: single(all("nameEs"), LIMITS.name),
    labelName: single(all("labelName"), LIMITS.labelName),
    type: type ?? (all("notes").some((text) => GLASS.test(text)) ? "cocktail" : null),
    category: single(categories, LIMITS.category),
    station: single(all("station"), LIMITS.category),
    yieldText: fit(
      yieldText && servings ? `${yieldText} (${servings})` : yieldText || servings,
      LIMITS.yieldText,
    ),
    ingredients: readIngredients(entries, note),
    ...procedureFields(values, all("notes")),
    ...allergenFields(all("allergens").join("\n"), note),
    shelfLifeDays: shelfLifeDaysOf(all("shelfLifeDays"), note),
    storage: fit(all("storage").join("\n"), LIMITS.storage),
    storageEs: fit(all("storageEs").join("\n"), LIMITS.storage),
    ...(values.locationName && { locationName: single(all("locationName"), LIMITS.locationName) }),
    ...(all("deactivated").some(isYes) && { active: false }),
    source: { file: context.file, row },
  };
  checkLengths(recipe);
  if (recipe.ingredients.length === 0) note("noIngredients");
  return recipe;
}
