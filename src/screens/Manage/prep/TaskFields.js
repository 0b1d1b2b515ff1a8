import { useWatch } from "react-hook-form";
import PickerField from "../../../components/controls/PickerField.js";
import { factorForTarget } from "../../../domain/amounts/scale.js";
import { useBook, useStaff } from "../../../hooks/useCopy.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted, orderByText } from "../../../utils/text.js";
import { factorLabel } from "../../Recipes/sheet/useScale.js";
import FormControl from "../forms/FormControl.js";
import FormText from "../forms/FormText.js";
import { useRecipeOptions } from "../forms/useOptions.js";

/** A recipe, how much of it, and for whom. `prefix` places the three fields in the form. */
export default function TaskFields({ control, prefix = "" }) {
  const { t } = useWords();
  const [book, staff, recipes] = [useBook(), useStaff(), useRecipeOptions()];
  const [recipeId, targetQty, formerName] = useWatch({
    control,
    name: ["recipeId", "targetQty", "recipeName"].map((name) => prefix + name),
  });
  const recipe = book.recipes.get(recipeId);
  const factor =
    recipe &&
    factorForTarget(recipe.yieldText, targetQty, { liquidOunces: recipe.type === "cocktail" });
  const people = orderByText([...staff.values()], ({ displayName }) => displayName);

  return (
    <>
      <FormControl
        as={PickerField}
        control={control}
        name={`${prefix}recipeId`}
        label={t("recipe.title")}
        placeholder={formerName ?? t("common.choose")}
        options={recipes}
      />
      <FormText
        control={control}
        name={`${prefix}targetQty`}
        label={t("labels.quantity")}
        hint={
          recipe?.yieldText &&
          dotted(t("prep.oneBatch", { amount: recipe.yieldText }), factor && factorLabel(factor))
        }
        autoCapitalize="none"
      />
      <FormControl
        as={PickerField}
        control={control}
        name={`${prefix}assigneeId`}
        label={t("prep.assignee")}
        placeholder={t("prep.formerStaff")}
        options={[
          { id: null, title: t("prep.unassigned") },
          ...people.map(({ id, displayName }) => ({ id, title: displayName })),
        ]}
      />
    </>
  );
}

export const BLANK_TASK = { recipeId: null, targetQty: "", assigneeId: null };
