import { useMemo } from "react";
import { isChecked } from "../../domain/allergens.js";
import { openBook } from "../../domain/book.js";
import { useServerData } from "../../hooks/useServerData.js";
import { indexById } from "../../utils/collections.js";

export const needsReview = (recipe) => recipe.active && !isChecked(recipe);

/** A line for each of the organization's recipes, as a `book` that is undefined until it is in. */
export function useCatalog() {
  const { data, ...state } = useServerData("catalog");
  const book = useMemo(
    () => data && { ...openBook(indexById(data.items), "en"), units: data.units },
    [data],
  );
  return { book, ...state };
}
