import { useState } from "react";
import Button from "../../../components/controls/Button.js";
import ChoiceField from "../../../components/controls/ChoiceField.js";
import PickerField from "../../../components/controls/PickerField.js";
import TextField from "../../../components/controls/TextField.js";
import UnderlineTabs from "../../../components/controls/UnderlineTabs.js";
import Sheet from "../../../components/overlays/Sheet.js";
import { parseQuantity } from "../../../domain/amounts/quantity.js";
import { factorForIngredient, factorForTarget, scaleYield } from "../../../domain/amounts/scale.js";
import { useWords } from "../../../hooks/useWords.js";
import { factorLabel, isUsableFactor } from "./useScale.js";

const PRESETS = [0.5, 1, 2, 3, 4].map((value) => ({ value, title: factorLabel(value) }));

const FACTOR_BY = {
  times({ text }) {
    const typed = parseQuantity(text.replace(/[x×]/i, ""));
    return typed?.qtyMax ? null : typed?.qty;
  },
  yield: ({ text, recipe, scale }) => factorForTarget(recipe.yieldText, text, scale),
  have: ({ text, ingredient, scale }) => factorForIngredient(ingredient, text, scale),
};

/** Closes with the chosen multiplier. */
export default function ScaleDialog({ recipe, scale, onClose }) {
  const { t, itemName, amount } = useWords();
  const measured = recipe.ingredients.filter(({ qty }) => qty);
  const [way, setWay] = useState("times");
  const [text, setText] = useState("");
  const [ingredientIndex, setIngredientIndex] = useState(0);
  const [wasTried, setWasTried] = useState(false);

  const ingredient = measured[ingredientIndex];
  const ways = ["times", scaleYield(recipe.yieldText) && "yield", ingredient && "have"].filter(
    Boolean,
  );
  const found = FACTOR_BY[way]({ text, recipe, ingredient, scale });
  const factor = isUsableFactor(found) ? found : null;
  const example = { times: "1.5", yield: recipe.yieldText, have: ingredient && amount(ingredient) }[
    way
  ];
  const apply = () => (factor ? onClose(factor) : setWasTried(true));

  function chooseWay(chosen) {
    setWay(chosen);
    setText("");
    setWasTried(false);
  }

  const title = factor ? t("scale.apply", { factor: factorLabel(factor) }) : t("scale.title");
  return (
    <Sheet
      title={t("scale.title")}
      onClose={onClose}
      footer={<Button grow title={title} onPress={apply} />}
    >
      <ChoiceField options={PRESETS} value={scale.factor} onChange={onClose} />
      <UnderlineTabs
        options={ways.map((value) => ({ value, title: t(`scaleWays.${value}.tab`) }))}
        value={way}
        onChange={chooseWay}
      />
      {way === "have" && (
        <PickerField
          label={t("editor.item")}
          options={measured.map((each, id) => ({
            id,
            title: itemName(each),
            detail: amount(each),
          }))}
          value={ingredientIndex}
          onChange={setIngredientIndex}
        />
      )}
      <TextField
        label={t(`scaleWays.${way}.label`)}
        hint={t("scale.example", { example })}
        error={wasTried && !factor && t("scale.unreadable", { example })}
        inputMode={way === "times" ? "decimal" : "text"}
        autoCapitalize="none"
        maxLength={40}
        value={text}
        onChangeText={setText}
        onSubmitEditing={apply}
      />
    </Sheet>
  );
}
