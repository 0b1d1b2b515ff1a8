import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Button from "../../components/controls/Button.js";
import Pill from "../../components/controls/Pill.js";
import StepperField from "../../components/controls/StepperField.js";
import TextField from "../../components/controls/TextField.js";
import Grid from "../../components/layout/Grid.js";
import Stack from "../../components/layout/Stack.js";
import Sheet from "../../components/overlays/Sheet.js";
import Text from "../../components/Text.js";
import { LIMITS } from "../../constants/limits.js";
import { countdownText } from "../../domain/timers.js";
import { useWords } from "../../hooks/useWords.js";
import { wholeNumberIn } from "../../utils/numbers.js";

const PRESET_MINUTES = [1, 2, 3, 4, 5, 8, 10, 15, 20, 30, 45, 60];
const USUAL_SECONDS = 300;

/** Closes with `{seconds, name}`. It opens on `lastSeconds`, the time last used, if there is one. */
export default function DurationDialog({ title, action, lastSeconds, asksName, onClose }) {
  const { t } = useWords();
  const { isTablet } = useTheme();
  const [name, setName] = useState("");
  const [minutesText, setMinutesText] = useState(
    String(Math.floor((lastSeconds ?? USUAL_SECONDS) / 60)),
  );
  const [secondsText, setSecondsText] = useState(String((lastSeconds ?? 0) % 60));
  const minutes = wholeNumberIn(minutesText || "0", 0, LIMITS.timerMinutes);
  const extraSeconds = wholeNumberIn(secondsText || "0", 0, 59);
  const seconds = minutes === null || extraSeconds === null ? 0 : minutes * 60 + extraSeconds;

  function choosePreset(value) {
    setMinutesText(String(value));
    setSecondsText("0");
  }

  const footer = (
    <Button
      grow
      icon="timer"
      title={`${action} ${countdownText(seconds)}`}
      disabled={seconds === 0}
      onPress={() => onClose({ seconds, name: name.trim() })}
    />
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {asksName && (
        <TextField
          label={t("fields.name")}
          placeholder={t("timers.unnamed")}
          maxLength={LIMITS.timerName}
          value={name}
          onChangeText={setName}
        />
      )}
      {lastSeconds && (
        <Text tone="muted">{t("timers.lastUsed", { time: countdownText(lastSeconds) })}</Text>
      )}
      <Grid columns={isTablet ? 4 : 3}>
        {PRESET_MINUTES.map((preset) => (
          <Pill
            key={preset}
            title={t("timers.preset", { minutes: preset })}
            selected={seconds === preset * 60}
            onPress={() => choosePreset(preset)}
          />
        ))}
      </Grid>
      <Stack style={styles.pair}>
        <StepperField
          label={t("timers.minutes")}
          min={0}
          max={LIMITS.timerMinutes}
          value={minutesText}
          onChange={setMinutesText}
          style={styles.half}
        />
        <StepperField
          label={t("timers.seconds")}
          min={0}
          max={59}
          value={secondsText}
          onChange={setSecondsText}
          style={styles.half}
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row" },
  half: { flex: 1 },
});
