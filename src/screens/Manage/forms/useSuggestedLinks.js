import { useState } from "react";
import ChoiceField from "../../../components/controls/ChoiceField.js";
import { withLinks } from "../../../domain/links.js";
import { suggestSubRecipes } from "../../../domain/suggestions.js";
import { useWords } from "../../../hooks/useWords.js";

/** Offers the preps that a recipe's ingredients name. Gives its fields as chosen, and the pills. */
export function useSuggestedLinks(recipe, recipes, { areChosen }) {
  const { t } = useWords();
  const [offered] = useState(() => suggestSubRecipes(recipe, recipes));
  const options = offered.map(({ index, sub }) => ({ value: index, title: sub.name }));
  const [chosen, setChosen] = useState(areChosen ? options.map(({ value }) => value) : []);
  const links = withLinks(
    recipe,
    offered.filter(({ index }) => chosen.includes(index)),
  );
  const field = offered.length > 0 && (
    <ChoiceField
      multiple
      label={t("editor.linkNamed")}
      options={options}
      value={chosen}
      onChange={setChosen}
    />
  );
  return [links, field];
}
