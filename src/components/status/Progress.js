import { ActivityIndicator, View } from "react-native";
import { useTheme } from "react-native-paper";
import { themedStyles } from "../../theme.js";
import Stack from "../layout/Stack.js";
import Text from "../Text.js";

/** A labelled bar from 0 to 1. Without a `value` it only shows that work goes on. */
export default function Progress({ label, value, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = value === undefined ? undefined : Math.round(value * 100);
  return (
    <Stack role="progressbar" aria-label={label} aria-valuenow={percent} gap="tight" style={style}>
      <Stack row>
        {percent === undefined && <ActivityIndicator aria-hidden color={colors.primary} />}
        <Text bold size="caption" style={styles.label}>
          {label}
        </Text>
      </Stack>
      {percent !== undefined && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  label: { flex: 1 },
  track: {
    height: sizes.gap,
    overflow: "hidden",
    borderRadius: sizes.gap / 2,
    backgroundColor: colors.primaryContainer,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
}));
