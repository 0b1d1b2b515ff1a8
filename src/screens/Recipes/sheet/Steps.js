import { View } from "react-native";
import Card from "../../../components/layout/Card.js";
import Stack from "../../../components/layout/Stack.js";
import Text from "../../../components/Text.js";
import { spanishStatusOf } from "../../../domain/spanish.js";
import { splitProcedure } from "../../../domain/steps.js";
import { useWords } from "../../../hooks/useWords.js";
import { themedStyles } from "../../../theme.js";
import StepText from "./StepText.js";

/** A Spanish reader gets the Spanish steps, unless they are behind the English. */
export default function Steps({ recipe }) {
  const { t, language } = useWords();
  const styles = useStyles();
  const isSpanish = language === "es" && spanishStatusOf(recipe) === "current";
  const { steps, notes } = splitProcedure(isSpanish ? recipe.procedureEs : recipe.procedureEn);
  if (steps.length + notes.length === 0) return <Text tone="muted">{t("recipe.noSteps")}</Text>;

  const numbered = steps.map((step, index) => (
    <Stack key={index} style={styles.step}>
      <View style={styles.number}>
        <Text bold tone="accent">
          {index + 1}
        </Text>
      </View>
      <StepText recipe={recipe} step={step} number={index + 1} />
    </Stack>
  ));
  return (
    <>
      {numbered}
      {notes.length > 0 && (
        <Card>
          {notes.map((note, index) => (
            <Text key={index} bold={note.endsWith(":")}>
              {note}
            </Text>
          ))}
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  step: { flexDirection: "row", gap: sizes.gap + 4, paddingBottom: 4 },
  number: {
    minWidth: sizes.icon + 10,
    height: sizes.icon + 10,
    marginTop: -4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 99,
    backgroundColor: colors.primaryContainer,
  },
}));
