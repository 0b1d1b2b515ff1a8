import isEqual from "fast-deep-equal";
import { pick } from "../utils/collections.js";
import { foldText } from "../utils/text.js";
import { allergenChange, rollUpAllergens } from "./allergens.js";
import { subRecipeIds } from "./links.js";
import { contentOf } from "./recipes.js";
import { splitSteps } from "./steps.js";

const SHOWN_FIELDS = ["name", "labelName", "category", "station", "yieldText", "storage"];
const NAMED_FIELDS = ["type", "locationId", "linkedIds", "media", "pdfFileId"];

const named = (field) => ({ kind: "other", field });
const measureOf = (ingredient) => pick(ingredient, ["qty", "qtyMax", "unit", "note", "group"]);
const isSameItem = (a, b) => foldText(a.item) === foldText(b.item);
const isSameLine = (a, b) => isSameItem(a, b) && isEqual(measureOf(a), measureOf(b));

function takeMatch(pool, matches) {
  const index = pool.findIndex(matches);
  return index < 0 ? null : pool.splice(index, 1)[0];
}

function ingredientChanges(before, after) {
  const pool = [...before];
  // Untouched lines go first, so that a second "Salt" is not paired with the wrong one.
  const touched = after.filter((to) => !takeMatch(pool, (from) => isSameLine(from, to)));
  const pairs = touched.map((to) => ({ from: takeMatch(pool, (old) => isSameItem(old, to)), to }));
  const dropped = pool.map((from) => ({ from, to: null }));
  return [...pairs, ...dropped].map((pair) => ({ kind: "ingredient", ...pair }));
}

function stepChanges(before, after) {
  const [oldSteps, newSteps] = [splitSteps(before), splitSteps(after)];
  const onlyIn = (steps, others) =>
    steps
      .map((text, index) => ({ number: index + 1, text }))
      .filter(({ text }) => !others.includes(text));
  const pool = onlyIn(oldSteps, newSteps);
  const written = onlyIn(newSteps, oldSteps).map(({ number, text }) => {
    const from = takeMatch(pool, (old) => old.number === number)?.text ?? null;
    return { kind: "step", number, from, to: text };
  });
  const dropped = pool.map(({ number, text }) => ({ kind: "step", number, from: text, to: null }));
  const onlyMoved = written.length + dropped.length === 0 && !isEqual(oldSteps, newSteps);
  return onlyMoved ? [named("procedureEn")] : [...written, ...dropped];
}

function spanishOf({ nameEs, procedureEs, storageEs, ingredients }) {
  return [
    nameEs,
    procedureEs,
    storageEs,
    ...ingredients.flatMap(({ itemEs }) => itemEs || []).sort(),
  ];
}

/** The differences between two versions of a recipe, the ones that can hurt a guest first. */
export function describeChanges(earlier, later, allergens) {
  const [before, after] = [contentOf(earlier), contentOf(later)];
  const differing = (fields) => fields.filter((field) => !isEqual(before[field], after[field]));
  const fromTo = (kind) => (field) => ({ kind, field, from: before[field], to: after[field] });
  return [
    ...(allergens ? [{ kind: "allergens", ...allergens }] : differing(["allergens"]).map(named)),
    ...differing(["shelfLifeDays"]).map(fromTo("shelfLife")),
    ...differing(["active"]).map(fromTo("active")),
    ...ingredientChanges(before.ingredients, after.ingredients),
    ...stepChanges(before.procedureEn, after.procedureEn),
    ...differing(SHOWN_FIELDS).map(fromTo("text")),
    ...differing(NAMED_FIELDS).map(named),
    ...(isEqual(spanishOf(before), spanishOf(after)) ? [] : [named("spanish")]),
  ];
}

/**
 * The recipes whose allergens, inherited ones included, differ between two states of a book,
 * as a Map from id to change. Setting a recipe's allergens for the first time is no change.
 */
export function allergenChangesBetween(before, after) {
  const baseline = new Map();
  for (const [id, recipe] of before) {
    const firstAnswer = pick(after.get(id), ["allergens", "allergensStale"]);
    baseline.set(id, recipe.allergens === null ? { ...recipe, ...firstAnswer } : recipe);
  }
  const changes = [...baseline].map(([id, recipe]) => [
    id,
    allergenChange(rollUpAllergens(recipe, baseline), rollUpAllergens(after.get(id), after)),
  ]);
  return new Map(changes.filter(([, change]) => change));
}

/** Kitchens hear of these whether or not the admin asks for it. */
export function isSafetyChange(change) {
  return change.kind === "allergens" || (change.kind === "shelfLife" && change.from !== null);
}

/** `describeChanges` for one recipe of a book, with the allergens that it inherits there. */
export function changesWithin(recipes, before, after) {
  const subIds = [before, after].flatMap((version) => subRecipeIds(version, recipes));
  const subs = subIds.filter((id) => recipes.has(id)).map((id) => [id, recipes.get(id)]);
  const [was, is] = [before, after].map((version) => new Map([...subs, [null, version]]));
  return describeChanges(before, after, allergenChangesBetween(was, is).get(null));
}
