import { TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useOverlays } from "../../context/ServicesContext.js";
import { MAX_FONT_SCALE } from "../../theme.js";
import { useBoxStyles } from "./boxStyles.js";
import Field from "./Field.js";

export default function TextField({
  label,
  aside,
  hint,
  error,
  ink,
  end,
  style,
  children,
  ...input
}) {
  const styles = useBoxStyles();
  const { reportInput } = useOverlays();
  const { colors } = useTheme();
  return (
    <Field {...{ label, aside, hint, error, style }}>
      <View>
        <TextInput
          aria-label={label}
          onChange={reportInput}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.box,
            styles.inset,
            styles.typed,
            input.multiline && styles.lines,
            end && styles.beforeButton,
            ink && styles.ink,
            error && styles.invalid,
          ]}
          {...input}
        />
        {end}
      </View>
      {children}
    </Field>
  );
}
