import { ScrollView } from "react-native";
import { themedStyles } from "../../theme.js";

/** One line of pills that scrolls sideways. */
export default function PillStrip({ padded, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.content, padded && styles.padded]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: sizes.gap - 2 },
  padded: { paddingHorizontal: sizes.gutter, paddingTop: sizes.gap + 2, paddingBottom: 6 },
}));
