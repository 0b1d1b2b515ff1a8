import { TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import Icon from "../Icon.js";
import { useBoxStyles } from "./boxStyles.js";
import IconButton from "./IconButton.js";

export default function SearchBox({ label, value, onChange, maxLength }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const box = useBoxStyles();
  const styles = useStyles();
  return (
    <View style={[box.line, styles.frame]}>
      <Icon name="search" color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={maxLength}
        value={value}
        onChangeText={onChange}
        style={[box.typed, box.rest, styles.input]}
      />
      {value !== "" && (
        <IconButton icon="close" label={t("common.clearSearch")} onPress={() => onChange("")} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  frame: {
    gap: sizes.gap,
    paddingLeft: sizes.gap + 4,
    borderRadius: sizes.target / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  input: { height: sizes.target, outlineWidth: 0, outlineStyle: "solid" },
}));
