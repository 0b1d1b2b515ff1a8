import { View } from "react-native";
import { themedStyles } from "../../theme.js";
import Row from "../layout/Row.js";

/** The whole row is the switch: a system switch is too small for a wet finger. */
export default function SwitchRow({ value, onChange, ...row }) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Row role="switch" aria-checked={value} end={track} onPress={() => onChange(!value)} {...row} />
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  track: {
    width: sizes.icon * 2 + 4,
    padding: 3,
    borderRadius: sizes.icon,
    backgroundColor: colors.outline,
  },
  on: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: sizes.icon,
    backgroundColor: colors.background,
  },
}));
