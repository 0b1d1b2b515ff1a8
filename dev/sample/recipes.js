import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { parse } from "yaml";
import { readIngredientLine } from "../../src/domain/amounts/ingredientLines.js";

const USUAL = {
  prep: { storage: "Walk-in, covered / En el cuarto frío, tapado" },
  plated: { yieldText: "1 plate", shelfLifeDays: 0, storage: "Serve at once / Servir al momento" },
  cocktail: {
    yieldText: "1 drink",
    shelfLifeDays: 0,
    storage: "Serve at once / Servir al momento",
  },
};

const halves = (text) => [...text.split(" / "), ""];
const readList = (name) => parse(readFileSync(new URL(`${name}.yaml`, import.meta.url), "utf8"));

/** The sample recipes under new ids, each after its sub recipes. */
export function sampleRecipes() {
  const written = [...readList("preps"), ...readList("menu")];
  const ids = new Map(written.map(({ name }) => [name, randomUUID()]));

  function ingredientOf(text) {
    const [line, itemEs] = halves(text);
    const ingredient = readIngredientLine(line);
    return { ...ingredient, itemEs, recipeId: ids.get(ingredient.item) };
  }

  const recipes = written.map(({ at: [category, station], steps, type = "prep", ...fields }) => {
    const recipe = { ...USUAL[type], ...fields };
    const [storage, storageEs] = halves(recipe.storage);
    const [procedureEn, procedureEs] = [0, 1].map((side) =>
      steps.map((step) => halves(step)[side]).join("\n"),
    );
    const ingredients = recipe.ingredients.map(ingredientOf);
    return {
      ...recipe,
      id: ids.get(recipe.name),
      type,
      category,
      station,
      storage,
      storageEs,
      procedureEn,
      procedureEs,
      ingredients,
    };
  });
  const hasSubs = ({ ingredients }) => ingredients.some(({ recipeId }) => recipeId);
  return recipes.sort((a, b) => hasSubs(a) - hasSubs(b));
}
