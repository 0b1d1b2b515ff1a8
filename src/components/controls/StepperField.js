import { TextInput, View } from "react-native";
import { useWords } from "../../hooks/useWords.js";
import { clamp, wholeNumberIn } from "../../utils/numbers.js";
import { useBoxStyles } from "./boxStyles.js";
import Field from "./Field.js";
import IconButton from "./IconButton.js";

/** A whole number that wet hands can step and dry ones can type. Its value is the typed text. */
export default function StepperField({ label, value, onChange, min, max, ink, error, style }) {
  const { t } = useWords();
  const styles = useBoxStyles();
  const step = (by) => onChange(String(clamp((parseInt(value, 10) || 0) + by, min, max)));
  const isMistyped = value !== "" && wholeNumberIn(value, min, max) === null;
  const shownError = isMistyped ? t("form.wholeNumber", { min, max }) : error;

  return (
    <Field label={label} error={shownError} style={style}>
      <View style={[styles.box, styles.line, ink && styles.ink, shownError && styles.invalid]}>
        <IconButton icon="remove" label={t("common.less", { label })} onPress={() => step(-1)} />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          style={[styles.typed, styles.rest, styles.number]}
        />
        <IconButton icon="add" label={t("common.more", { label })} onPress={() => step(1)} />
      </View>
    </Field>
  );
}
