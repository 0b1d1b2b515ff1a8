import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../components/controls/Button.js";
import ChoiceField from "../../components/controls/ChoiceField.js";
import StepperField from "../../components/controls/StepperField.js";
import TextField from "../../components/controls/TextField.js";
import Stack from "../../components/layout/Stack.js";
import Sheet from "../../components/overlays/Sheet.js";
import { LIMITS } from "../../constants/limits.js";
import { countdownText } from "../../domain/timers.js";
import { wholeNumberIn } from "../../utils/numbers.js";

const PRESET_MINUTES = [1, 2, 3, 5, 10, 15, 20, 30, 45, 60];
const USUAL_SECONDS = 300;

/** Closes with `{seconds, name}`. It opens on `lastSeconds`, the time last used, if there is one. */
export default function DurationDialog({ title, action, lastSeconds, asksName, onClose }) {
  const { t } = useTranslation();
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
      <ChoiceField
        hint={lastSeconds && t("timers.lastUsed", { time: countdownText(lastSeconds) })}
        options={PRESET_MINUTES.map((value) => ({
          value,
          title: t("timers.preset", { minutes: value }),
        }))}
        value={seconds / 60}
        onChange={choosePreset}
      />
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
