import { useMemo } from "react";
import { RECIPE_TYPES } from "../../../constants/recipes.js";
import { useBook } from "../../../hooks/useCopy.js";
import { usePerson } from "../../../hooks/useCrew.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";

export function useLocationOptions() {
  return (usePerson()?.locations ?? []).map(({ id, name }) => ({ value: id, title: name }));
}

/** Where a recipe is seen: by the whole group, or at one location. */
export function useScopeOptions() {
  const { t } = useWords();
  return [{ value: null, title: t("editor.wholeGroup") }, ...useLocationOptions()];
}

export function useLocationName() {
  const options = useLocationOptions();
  return (id) => options.find(({ value }) => value === id)?.title;
}

export function useTypeOptions() {
  const { t } = useWords();
  return RECIPE_TYPES.map((value) => ({ value, title: t(`types.${value}`) }));
}

/** The location's book as options for a picker. */
export function useRecipeOptions() {
  const { recipeName } = useWords();
  const book = useBook();
  return useMemo(
    () =>
      book.search({}).found.map((recipe) => ({
        id: recipe.id,
        title: recipeName(recipe),
        alias: `${recipe.name} ${recipe.nameEs}`,
        detail: dotted(recipe.category, recipe.station),
      })),
    [book, recipeName],
  );
}
