import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../context/ServicesContext.js";
import { addDays } from "../../domain/dates.js";
import { useToday } from "../../hooks/useClock.js";
import { useWords } from "../../hooks/useWords.js";
import Icon from "../Icon.js";
import Text from "../Text.js";
import { useBoxStyles } from "./boxStyles.js";
import Field from "./Field.js";
import IconButton from "./IconButton.js";
import Touchable from "./Touchable.js";

/** A "YYYY-MM-DD" date: a step either way, or the system's calendar. */
export default function DateField({ label, hidesLabel, value, onChange, max, ink, error, style }) {
  const { t, day } = useWords();
  const box = useBoxStyles();
  const { DatePicker } = useServices().views;
  const [isPicking, setIsPicking] = useState(false);
  const shown = day(value, useToday());

  function pick(date) {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <Field label={!hidesLabel && label} error={error} style={style}>
      <View style={[box.box, box.line, ink && box.ink]}>
        <IconButton
          icon="chevron-left"
          label={t("dates.previous")}
          onPress={() => pick(addDays(value, -1))}
        />
        <Touchable
          aria-label={`${label}: ${shown}`}
          onPress={() => setIsPicking(!isPicking)}
          style={[box.rest, box.line, styles.middle]}
        >
          <Icon name="calendar-today" scale={0.8} />
          <Text center tone={ink ? "ink" : "plain"} style={styles.text}>
            {shown}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={t("dates.next")}
          disabled={Boolean(max) && value >= max}
          onPress={() => pick(addDays(value, 1))}
        />
      </View>
      {isPicking && (
        <View>
          <DatePicker
            {...{ value, max, label }}
            onChange={pick}
            onDismiss={() => setIsPicking(false)}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  middle: { alignSelf: "stretch", justifyContent: "center", gap: 8 },
  text: { flexShrink: 1 },
});
