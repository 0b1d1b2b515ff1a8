import { Fragment, memo } from "react";
import { StyleSheet, View } from "react-native";
import Page from "../../../components/layout/Page.js";
import Stack from "../../../components/layout/Stack.js";
import AllergenBadges from "../../../components/recipes/AllergenBadges.js";
import Note from "../../../components/status/Note.js";
import Text from "../../../components/Text.js";
import { splitProcedure } from "../../../domain/steps.js";
import { useWords } from "../../../hooks/useWords.js";
import StepText from "../sheet/StepText.js";
import UnscaledTag from "../sheet/UnscaledTag.js";
import { factorLabel } from "../sheet/useScale.js";

function SpanishText({ recipe, rollUp, scale, fontSize }) {
  const { t, amount, itemName, storage } = useWords("es");
  const { steps, notes } = splitProcedure(recipe.procedureEs);
  const sized = { fontSize, lineHeight: fontSize * 1.35 };
  const heading = (text) => (
    <Text bold tone="accent" style={sized}>
      {text}
    </Text>
  );

  return (
    <Page>
      {recipe.spanishStale && <Note kind="danger" title={t("spanish.behind")} />}
      {scale.factor !== 1 && (
        <Note
          icon="scale"
          title={t("scale.scaled", { factor: factorLabel(scale.factor) })}
          text={t("scale.oneBatch")}
        />
      )}
      <Stack>
        {heading(t("fields.procedureEn"))}
        {steps.map((step, index) => (
          <Stack key={index} style={styles.step}>
            {heading(`${index + 1}.`)}
            <StepText recipe={recipe} step={step} number={index + 1} style={sized} />
          </Stack>
        ))}
      </Stack>
      <Stack gap="tight">
        {recipe.ingredients.length > 0 && heading(t("fields.ingredients"))}
        {recipe.ingredients.map((ingredient, index, all) => (
          <Fragment key={index}>
            {ingredient.group !== all[index - 1]?.group && heading(ingredient.group)}
            <Text style={sized}>
              <Text bold style={sized}>
                {`${amount(ingredient, scale)} `.trimStart()}
              </Text>
              {[itemName(ingredient), ingredient.note].filter(Boolean).join(", ")}
            </Text>
            <UnscaledTag ingredient={ingredient} factor={scale.factor} language="es" />
          </Fragment>
        ))}
      </Stack>
      <AllergenBadges detailed language="es" rollUp={rollUp} />
      <View style={styles.last}>
        {recipe.storage !== "" && heading(t("fields.storage"))}
        <Text style={sized}>{[storage(recipe), ...notes].join("\n\n").trim()}</Text>
      </View>
    </Page>
  );
}

export default memo(SpanishText);

const styles = StyleSheet.create({
  step: { flexDirection: "row" },
  // Clear of the corner handle.
  last: { paddingBottom: 36 },
});
