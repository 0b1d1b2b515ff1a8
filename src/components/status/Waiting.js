import { View } from "react-native";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import Stack from "../layout/Stack.js";
import EmptyState from "./EmptyState.js";

/** A skeleton list while something loads, or why it did not. */
export default function Waiting({ error, onRetry, rows = 6 }) {
  const words = useWords();
  const styles = useStyles();
  const { t } = words;
  if (error) {
    const icon = error.code === "offline" ? "cloud-off" : "error-outline";
    return (
      <EmptyState
        icon={icon}
        title={words.error(error)}
        action={t("common.retry")}
        onAction={onRetry}
      />
    );
  }
  return (
    <Stack
      padded
      gap="wide"
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.list}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Stack row key={row}>
          <View style={[styles.bone, styles.picture]} />
          <Stack grow>
            <View style={[styles.bone, styles.long]} />
            <View style={[styles.bone, styles.short]} />
          </Stack>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  list: { flexGrow: 1, flexShrink: 1, overflow: "hidden" },
  bone: { height: sizes.text.caption, borderRadius: 8, backgroundColor: colors.surfaceVariant },
  picture: { width: sizes.target + 8, height: sizes.target + 8 },
  long: { width: "55%" },
  short: { width: "30%" },
}));
