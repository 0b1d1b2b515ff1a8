import { useState } from "react";
import { LIMITS } from "../../constants/limits.js";
import { daysBetween, labelDates } from "../../domain/dates.js";
import { useBook, useStaff } from "../../hooks/useCopy.js";
import { usePerson } from "../../hooks/useCrew.js";
import { pick } from "../../utils/collections.js";
import { wholeNumberIn } from "../../utils/numbers.js";
import { orderByText } from "../../utils/text.js";

function factsOf(recipe, batch, book) {
  if (batch) {
    const facts = pick(batch, [
      "recipeId",
      "recipeVersion",
      "allergens",
      "allergensChecked",
      "chefName",
    ]);
    return { ...facts, reprintOf: batch.id };
  }
  if (!recipe) return { recipeId: null };
  const { allergens, checked } = book.allergensOf(recipe);
  return {
    recipeId: recipe.id,
    recipeVersion: recipe.version,
    allergens,
    allergensChecked: checked,
  };
}

/** The label sheet's fields, for a recipe, a batch to reprint, or neither: a custom label. */
export function useLabelDraft({ recipeId, batch }) {
  const book = useBook();
  const person = usePerson();
  const staff = new Map([...(person ? [[person.id, person]] : []), ...useStaff()]);
  const recipe = book.recipes.get(recipeId);
  const [fields, setFields] = useState({
    item: batch?.itemText ?? recipe?.labelName ?? "",
    chefId: batch?.chefId ?? person?.id,
    // Null is "today", whichever day that has become.
    prepDate: batch?.prepDate ?? null,
    days: "",
    copies: "1",
  });

  const fixedDays = batch
    ? daysBetween(batch.prepDate, batch.expiresOn)
    : (recipe?.shelfLifeDays ?? null);
  const days = fixedDays ?? wholeNumberIn(fields.days, 0, LIMITS.shelfLifeDays);

  /** The print-log entry that these fields make on a given day. What is missing is null or empty. */
  function printOn(today) {
    const prepDate = fields.prepDate ?? today;
    return {
      itemText: fields.item.trim(),
      chefId: fields.chefId,
      chefName: staff.get(fields.chefId)?.displayName ?? "",
      prepDate,
      ...(days === null ? { expiresOn: null } : labelDates(prepDate, days)),
      qty: wholeNumberIn(fields.copies, 1, LIMITS.labelCopies),
      ...factsOf(recipe, batch, book),
    };
  }

  const chefs = [...staff.values()].map(({ id, displayName }) => ({ id, title: displayName }));
  return {
    fields,
    set: (values) => setFields((old) => ({ ...old, ...values })),
    isWithdrawn: Boolean(recipeId) && !recipe,
    asksForDays: fixedDays === null,
    chefs: orderByText(chefs, ({ title }) => title),
    printOn,
  };
}

export const isComplete = ({ itemText, chefName, expiresOn, qty }) =>
  Boolean(itemText && chefName && expiresOn && qty);

export function labelOf({ itemText, chefName, prepDate, expiresOn }, location) {
  return { item: itemText, chef: chefName, prepDate, expiresOn, location: location?.name ?? "" };
}
