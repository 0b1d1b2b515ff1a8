import ChoiceField from "../../../components/controls/ChoiceField.js";
import { ALLERGEN_HUE } from "../../../constants/colors.js";
import { ALLERGENS } from "../../../constants/recipes.js";
import { useWords } from "../../../hooks/useWords.js";

const NONE = "none";

/** "None" is an answer of its own. With nothing chosen the value is null: nobody has checked. */
export default function AllergenField({ value, onChange, ...field }) {
  const { t, allergen } = useWords();
  const options = [
    ...ALLERGENS.map((name) => ({ value: name, title: allergen(name), hue: ALLERGEN_HUE })),
    { value: NONE, title: t("recipe.none") },
  ];

  function choose(chosen) {
    if (chosen.at(-1) === NONE) onChange([]);
    else onChange(chosen.length > 0 ? ALLERGENS.filter((name) => chosen.includes(name)) : null);
  }

  return (
    <ChoiceField
      multiple
      options={options}
      value={value?.length === 0 ? [NONE] : (value ?? [])}
      hint={value === null && t("editor.allergensUnset")}
      onChange={choose}
      {...field}
    />
  );
}
