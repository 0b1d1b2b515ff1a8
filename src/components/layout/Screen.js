import { View } from "react-native";
import { themedStyles } from "../../theme.js";
import StatusStrips from "../status/StatusStrips.js";
import Header from "./Header.js";

/** The frame of every screen: the location's header, what needs attention, then the body. */
export default function Screen({ children, ...header }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Header {...header} />
      <StatusStrips />
      <View style={styles.screen}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
