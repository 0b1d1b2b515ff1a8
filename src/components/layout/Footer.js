import { themedStyles } from "../../theme.js";
import Stack from "./Stack.js";

/** The bar of actions that stays under a screen's body. */
export default function Footer({ children }) {
  return (
    <Stack wrap style={useStyles().footer}>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  footer: {
    justifyContent: "flex-end",
    paddingHorizontal: sizes.gutter,
    paddingVertical: sizes.gap,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
