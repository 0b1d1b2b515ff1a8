import { useState } from "react";
import { View } from "react-native";
import { PIN_LENGTH } from "../../data/crew/selectors.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import Touchable from "../controls/Touchable.js";
import Icon from "../Icon.js";
import Stack from "../layout/Stack.js";
import Text from "../Text.js";

const DIGITS = [..."1234567890"];

/** Large keys in place of the system's keyboard. It calls `onEnter` with each full PIN. */
export default function PinPad({ prompt, error, onEnter }) {
  const { t } = useWords();
  const styles = useStyles();
  const [typed, setTyped] = useState("");

  function press(digit) {
    const pin = typed + digit;
    setTyped(pin.length < PIN_LENGTH ? pin : "");
    if (pin.length === PIN_LENGTH) onEnter(pin);
  }

  return (
    <Stack style={styles.pad}>
      <Text center aria-live="polite" bold={Boolean(error)} tone={error ? "error" : "muted"}>
        {error || prompt}
      </Text>
      <Stack row gap="wide" style={styles.dots}>
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View key={place} style={[styles.dot, place < typed.length && styles.filled]} />
        ))}
      </Stack>
      <Stack wrap style={styles.keys}>
        {DIGITS.map((digit) => (
          <Touchable key={digit} style={styles.key} onPress={() => press(digit)}>
            <Text size="title" tone="accent">
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          aria-label={t("crew.erase")}
          style={styles.key}
          onPress={() => setTyped(typed.slice(0, -1))}
        >
          <Icon name="backspace" />
        </Touchable>
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  pad: { alignItems: "center" },
  dots: { paddingVertical: sizes.gap / 2 },
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 2, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
  keys: { width: sizes.target * 6 + sizes.gap * 2 + 1, justifyContent: "flex-end" },
  key: {
    width: sizes.target * 2,
    height: sizes.target + 16,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: sizes.radius,
    backgroundColor: colors.primaryContainer,
  },
}));
