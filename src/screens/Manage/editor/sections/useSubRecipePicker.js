import OptionPicker from "../../../../components/overlays/OptionPicker.js";
import { useOverlays } from "../../../../context/ServicesContext.js";
import { linkFault } from "../../../../domain/links.js";
import { useWords } from "../../../../hooks/useWords.js";

/** Gives a function that offers the preps which the recipe may link, and resolves with the chosen ids. */
export function useSubRecipePicker({ form, catalog, recipeId }) {
  const { t } = useWords();
  const overlays = useOverlays();
  return function pick({ multiple }) {
    const parent = { ...form.getValues(), id: recipeId };
    const where = (sub) =>
      parent.linkedIds.includes(sub.id) || !linkFault(parent, sub, catalog.recipes);
    const options = catalog.search({ where }).found.map(({ id, name, nameEs, category }) => ({
      id,
      title: name,
      alias: nameEs,
      detail: category,
    }));
    const selectedIds = multiple ? parent.linkedIds : [];
    return overlays.open(OptionPicker, {
      title: t("fields.linkedIds"),
      options,
      selectedIds,
      multiple,
    });
  };
}
