import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import Text from "../../../components/Text.js";
import { presentAmount } from "../../../domain/amounts/scale.js";
import { useWords } from "../../../hooks/useWords.js";
import MeasureRow from "./MeasureRow.js";

export default function IngredientTable({ recipe: { ingredients, linkedIds }, book, scale }) {
  const { t, language } = useWords();
  const navigation = useNavigation();
  // A sub recipe that no ingredient names still belongs on the sheet.
  const otherSubs = linkedIds
    .filter((id) => book.recipes.has(id) && !ingredients.some(({ recipeId }) => recipeId === id))
    .map((id) => book.recipes.get(id))
    .map(({ id, name, nameEs }) => ({
      item: name,
      itemEs: nameEs,
      recipeId: id,
      group: t("fields.linkedIds"),
    }));
  const rows = [...ingredients, ...otherSubs];
  if (rows.length === 0) return <Text tone="muted">{t("recipe.noIngredients")}</Text>;
  // "1 lb" and "+ 4 oz" each get a line, so that no number is ever parted from its unit.
  const amounts = rows.map((ingredient) =>
    presentAmount(ingredient, { ...scale, language }).map(({ number, unit }, place) =>
      `${place > 0 ? "+ " : ""}${number} ${unit}`.trim(),
    ),
  );
  const amountLength = Math.max(0, ...amounts.flat().map((line) => line.length));

  return (
    <View>
      {rows.map((ingredient, index) => (
        <Fragment key={index}>
          {ingredient.group !== rows[index - 1]?.group && (
            <Text bold tone="muted" style={styles.group}>
              {ingredient.group}
            </Text>
          )}
          <MeasureRow
            {...{ ingredient, amountLength }}
            factor={scale.factor}
            measure={amounts[index].join("\n")}
            onOpen={
              book.recipes.has(ingredient.recipeId) &&
              (() => navigation.push("Recipe", { id: ingredient.recipeId }))
            }
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: 14 },
});
