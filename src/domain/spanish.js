/** The Spanish text where a Spanish reader has one, and otherwise the English. */
export function inLanguage(language, english, spanish) {
  return (language === "es" && spanish) || english;
}

export function recipeNameIn(language, recipe) {
  return inLanguage(language, recipe.name, recipe.nameEs);
}

export function spanishStatusOf(recipe) {
  if (!recipe.procedureEs) return "missing";
  return recipe.spanishStale ? "stale" : "current";
}

/** Whether the Spanish procedure, left as it was, describes an older English one. */
export function isSpanishBehind(before, after) {
  if (!after.procedureEs || after.procedureEs !== before.procedureEs) return false;
  return before.spanishStale || after.procedureEn !== before.procedureEn;
}

function translatesAnotherItem(ingredient, earlier) {
  const twins = earlier.filter(({ itemEs }) => itemEs && itemEs === ingredient.itemEs);
  return twins.length > 0 && twins.every(({ item }) => item !== ingredient.item);
}

/** Drops Spanish whose English has changed, so that a cook never reads the old ingredient. */
export function withoutOutdatedSpanish(before, after) {
  const ingredients = after.ingredients.map((ingredient) => {
    const { itemEs, ...english } = ingredient;
    return translatesAnotherItem(ingredient, before.ingredients) ? english : ingredient;
  });
  const storageMoved = after.storage !== before.storage && after.storageEs === before.storageEs;
  return { ...after, ingredients, storageEs: storageMoved ? "" : after.storageEs };
}
