import { useTheme } from "react-native-paper";
import { isPale } from "../utils/contrast.js";
import { useLocation } from "./useCrew.js";

/** A chip's tint moves away from the text's colour, so its contrast never falls below the header's. */
export function headerColorsOn(background) {
  return isPale(background)
    ? { background, text: "#000000", chip: "rgba(255, 255, 255, 0.5)" }
    : { background, text: "#FFFFFF", chip: "rgba(0, 0, 0, 0.22)" };
}

export function useHeaderColors() {
  const { colors } = useTheme();
  return headerColorsOn(useLocation()?.color ?? colors.primary);
}
