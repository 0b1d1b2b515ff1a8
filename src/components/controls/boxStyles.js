import { Platform } from "react-native";
import { FONTS, themedStyles } from "../../theme.js";

/** The box that every kind of input shares. `ink` is the label sheet's black on white. */
export const useBoxStyles = themedStyles(({ colors, sizes }) => ({
  box: {
    minHeight: sizes.target + 4,
    borderRadius: sizes.radius - 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  ink: {
    borderWidth: 2,
    borderColor: colors.ink,
    backgroundColor: colors.background,
    color: colors.ink,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
  line: { flexDirection: "row", alignItems: "center" },
  inset: { paddingHorizontal: sizes.gap + 4 },
  typed: { fontFamily: FONTS.regular, fontSize: sizes.text.body, color: colors.onSurface },
  lines: {
    minHeight: sizes.target * 3.5,
    paddingVertical: sizes.gap,
    textAlignVertical: "top",
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
  beforeButton: { paddingRight: sizes.target },
  rest: { flex: 1, minWidth: 0 },
  number: { alignSelf: "stretch", textAlign: "center", fontFamily: FONTS.bold },
}));
