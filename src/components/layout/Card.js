import { themedStyles } from "../../theme.js";
import Stack from "./Stack.js";

export default function Card({ style, ...props }) {
  return <Stack style={[useCardStyles().card, style]} {...props} />;
}

export const useCardStyles = themedStyles(({ colors, sizes }) => ({
  card: {
    padding: sizes.gap + 4,
    borderRadius: sizes.radius + 2,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
