import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { themedStyles } from "../../theme.js";
import Icon from "../Icon.js";

/** The mark alone. Whatever holds it takes the tap. */
export default function RoundCheck({ checked, scale = 1 }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const side = Math.round((sizes.icon + 4) * scale);
  return (
    <View style={[styles.ring, { width: side, height: side }, checked && styles.checked]}>
      {checked && <Icon name="check" color={colors.onPrimary} scale={scale * 0.85} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 99,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
