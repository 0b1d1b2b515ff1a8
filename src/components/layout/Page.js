import { ScrollView, View } from "react-native";
import { themedStyles } from "../../theme.js";

/** A screen's scrolling body, under any edge-to-edge `strips`. `narrow` keeps a form readable. */
export default function Page({ narrow, strips, children, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.scrolled}
      {...props}
    >
      {strips}
      <View style={[styles.content, narrow && styles.narrow]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, padding: sizes.gutter, gap: sizes.gap + 6 },
  narrow: { width: "100%", maxWidth: 940, alignSelf: "center" },
}));
