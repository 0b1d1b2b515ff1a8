import { StyleSheet } from "react-native";
import { themedStyles } from "../theme.js";
import Text from "./Text.js";

/** A small, still badge. `kind` is "danger", "warning", "good", "accent" or "neutral". */
export default function Tag({ kind = "neutral", size = "small", children }) {
  const kinds = useKinds();
  return (
    <Text bold size={size} style={[size === "small" ? shapes.small : shapes.large, kinds[kind]]}>
      {children}
    </Text>
  );
}

const shape = { alignSelf: "flex-start", maxWidth: "100%", overflow: "hidden" };

const shapes = StyleSheet.create({
  small: { ...shape, borderRadius: 13, paddingHorizontal: 9, paddingVertical: 2 },
  large: { ...shape, borderRadius: 20, paddingHorizontal: 14, paddingVertical: 6 },
});

const useKinds = themedStyles(({ colors }) => ({
  danger: { backgroundColor: colors.errorContainer, color: colors.onErrorContainer },
  warning: { backgroundColor: colors.warningContainer, color: colors.onSurface },
  good: { backgroundColor: colors.successContainer, color: colors.success },
  accent: { backgroundColor: colors.primaryContainer, color: colors.primary },
  neutral: { backgroundColor: colors.surfaceVariant, color: colors.onSurfaceVariant },
}));
