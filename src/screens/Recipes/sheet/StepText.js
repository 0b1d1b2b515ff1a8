import Button from "../../../components/controls/Button.js";
import Stack from "../../../components/layout/Stack.js";
import Text from "../../../components/Text.js";
import { findStepTimes } from "../../../domain/steps.js";
import { useSettling } from "../../../hooks/useSettling.js";
import { useWords } from "../../../hooks/useWords.js";
import { useStartTimer } from "../../Timers/useStartTimer.js";

function TimeButton({ recipe, number, time }) {
  const { t, recipeName } = useWords();
  const [isSettling, start] = useSettling(useStartTimer());
  const name = t("timers.stepName", { name: recipeName(recipe), number });
  return (
    <Button
      kind="tonal"
      icon="timer"
      title={time.text}
      resting={isSettling}
      onPress={() => start({ name, recipeId: recipe.id, durationSec: time.seconds })}
    />
  );
}

/** A step, and under it a full-size button for each time that it names. */
export default function StepText({ recipe, step, number, style }) {
  const times = findStepTimes(step).filter(({ seconds }) => seconds);
  return (
    <Stack grow gap="tight">
      <Text size="lead" style={style}>
        {step}
      </Text>
      {times.length > 0 && (
        <Stack wrap>
          {times.map((time, index) => (
            <TimeButton key={index} {...{ recipe, number, time }} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
