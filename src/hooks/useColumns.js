import { useWindowDimensions } from "react-native";
import { useTheme } from "react-native-paper";

/** How many columns of at least a given width fit the window. */
export function useColumns(leastWidth) {
  const { width } = useWindowDimensions();
  const { gutter } = useTheme().sizes;
  return Math.max(1, Math.floor((width - gutter) / leastWidth));
}
