import { ScrollView } from "react-native";
import { themedStyles } from "../../theme.js";

/** A screen's scrolling body. `narrow` keeps a form readable on a wide screen. */
export default function Page({ narrow, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, narrow && styles.narrow]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  content: { flexGrow: 1, padding: sizes.gutter, gap: sizes.gutter - 4 },
  narrow: { width: "100%", maxWidth: 860, alignSelf: "center" },
}));
