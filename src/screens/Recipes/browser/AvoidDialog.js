import { useState } from "react";
import Button from "../../../components/controls/Button.js";
import ChoiceField from "../../../components/controls/ChoiceField.js";
import Sheet from "../../../components/overlays/Sheet.js";
import { ALLERGEN_HUE } from "../../../constants/colors.js";
import { ALLERGENS } from "../../../constants/recipes.js";
import { useWords } from "../../../hooks/useWords.js";

export default function AvoidDialog({ avoided, onClose }) {
  const { t, allergen } = useWords();
  const [chosen, setChosen] = useState(avoided);
  const options = ALLERGENS.map((value) => ({ value, title: allergen(value), hue: ALLERGEN_HUE }));
  // However the dialog closes, the choice holds: a cook must never think a filter is on when it is not.
  const apply = () => onClose(chosen);
  return (
    <Sheet
      title={t("browser.avoid")}
      onClose={apply}
      footer={<Button grow title={t("browser.showRecipes")} onPress={apply} />}
    >
      <ChoiceField
        multiple
        options={options}
        value={chosen}
        onChange={setChosen}
        hint={t("browser.avoidHint")}
      />
    </Sheet>
  );
}
