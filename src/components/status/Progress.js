import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { themedStyles } from "../../theme.js";

/** A bar from 0 to 1. Without a `value` it only shows that work goes on. */
export default function Progress({ label, value }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <ProgressBar
        aria-label={label}
        animatedValue={value}
        indeterminate={value === undefined}
        style={styles.bar}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  frame: { height: sizes.gap },
  bar: { height: sizes.gap, borderRadius: sizes.gap / 2, backgroundColor: colors.primaryContainer },
}));
