import { View } from "react-native";
import { themedStyles } from "../../theme.js";

/** A column, or with `row` a centred line. `gap` is "none", "tight", "normal" or "wide". */
export default function Stack({ row, wrap, grow, padded, gap = "normal", style, ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles[gap],
        (row || wrap) && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        padded && styles.padded,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  tight: { gap: sizes.gap / 2 },
  normal: { gap: sizes.gap },
  wide: { gap: sizes.gutter },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap", maxWidth: "100%" },
  grow: { flex: 1 },
  padded: { padding: sizes.gutter },
}));
