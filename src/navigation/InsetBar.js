import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { useStore } from "zustand";
import { useOverlays } from "../context/ServicesContext.js";

/** Fills the space under the status bar or the home bar, and dims with the screen behind a sheet. */
export default function InsetBar({ height, color, staysBright }) {
  const { colors } = useTheme();
  const isCovered = useStore(useOverlays().store, ({ stack }) => stack.length > 0);
  return (
    <View style={{ backgroundColor: color }}>
      <View
        style={[{ height }, isCovered && !staysBright && { backgroundColor: colors.backdrop }]}
      />
    </View>
  );
}
