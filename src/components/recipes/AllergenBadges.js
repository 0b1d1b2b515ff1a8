import { StyleSheet, Text as PlainText } from "react-native";
import { useWords } from "../../hooks/useWords.js";
import { FONTS } from "../../theme.js";
import Stack from "../layout/Stack.js";
import Tag from "../Tag.js";

/** Every allergen of a roll-up, never a count of some. `detailed` is larger, and names sources. */
export default function AllergenBadges({
  rollUp: { allergens, sources, checked },
  detailed,
  language,
}) {
  const { t, allergen, recipeName } = useWords(language);
  const size = detailed ? "body" : "small";
  return (
    <Stack wrap gap="tight">
      {allergens.map((name, place) => (
        <Tag key={place} kind="danger" size={size}>
          {allergen(name)}
          {detailed && sources[name].length > 0 && (
            <PlainText style={styles.source}>
              {` ${t("recipe.from", { names: sources[name].map(recipeName).join(", ") })}`}
            </PlainText>
          )}
        </Tag>
      ))}
      {!checked && (
        <Tag kind="warning" size={size}>
          {t(detailed ? "recipe.allergensNotChecked" : "recipe.notChecked")}
        </Tag>
      )}
      {checked && allergens.length === 0 && (
        <Tag size={size}>{t(detailed ? "recipe.noAllergens" : "recipe.none")}</Tag>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  source: { fontFamily: FONTS.regular },
});
