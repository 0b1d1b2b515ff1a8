import { Text as PlainText } from "react-native";
import { FONTS, MAX_FONT_SCALE, themedStyles } from "../theme.js";

const BOLD_SIZES = new Set(["heading", "title", "display"]);

/** `size` is a step of the theme's type scale. `tone` is a theme colour; `color` is any other. */
export default function Text({
  size = "body",
  bold = BOLD_SIZES.has(size),
  tone = "plain",
  color,
  center,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <PlainText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[size],
        bold ? styles.bold : styles.regular,
        color ? { color } : styles[tone],
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  ...Object.fromEntries(
    Object.entries(sizes.text).map(([name, fontSize]) => [
      name,
      { fontSize, lineHeight: Math.round(fontSize * (BOLD_SIZES.has(name) ? 1.22 : 1.36)) },
    ]),
  ),
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
  center: { textAlign: "center" },
  plain: { color: colors.onSurface },
  muted: { color: colors.onSurfaceVariant },
  accent: { color: colors.primary },
  error: { color: colors.error },
  success: { color: colors.success },
  inverse: { color: colors.onPrimary },
  ink: { color: colors.ink },
}));
