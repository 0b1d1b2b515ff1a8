import { StyleSheet } from "react-native";
import { DefaultTheme, useTheme } from "react-native-paper";

const TABLET_MIN_SIDE = 600;

// How far the system's text size may enlarge type that is already large.
export const MAX_FONT_SCALE = 1.4;

export const FONTS = { regular: "Inter_400Regular", bold: "Inter_700Bold" };

const colors = {
  ...DefaultTheme.colors,
  primary: "#1864AB",
  onPrimary: "#FFFFFF",
  primaryContainer: "#D0EBFF",
  background: "#FFFFFF",
  surface: "#F8F9FA",
  surfaceVariant: "#E9ECEF",
  onSurface: "#212529",
  onSurfaceVariant: "#495057",
  outline: "#868E96",
  outlineVariant: "#E5EAF0",
  error: "#C92A2A",
  errorContainer: "#FFE3E6",
  onErrorContainer: "#7A1C1C",
  warningContainer: "#FFF3BF",
  success: "#1E6B2E",
  successContainer: "#D3F9D8",
  tint: "#E7F5FF",
  ink: "#000000",
  placeholder: "#6A727A",
  backdrop: "rgba(0, 0, 0, 0.5)",
};

const PHONE = {
  text: { small: 13, caption: 14, body: 16, lead: 18, heading: 18, title: 21, display: 24 },
  target: 48,
  icon: 24,
  gap: 8,
  gutter: 16,
  radius: 12,
};

const TABLET = {
  text: { small: 17, caption: 20, body: 22, lead: 24, heading: 26, title: 32, display: 38 },
  target: 56,
  icon: 30,
  gap: 12,
  gutter: 24,
  radius: 14,
};

const THEMES = {
  phone: { ...DefaultTheme, colors, isTablet: false, sizes: PHONE },
  tablet: { ...DefaultTheme, colors, isTablet: true, sizes: TABLET },
};

/** The screen decides, not the window's height, which a keyboard takes from. */
export function isTabletSized({ screen, window }) {
  return Math.min(screen.width, screen.height, window.width) >= TABLET_MIN_SIDE;
}

export const themeFor = (isTablet) => THEMES[isTablet ? "tablet" : "phone"];

/** Gives a hook for a style sheet that is built once for each theme. */
export function themedStyles(stylesFor) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme.sizes)) sheets.set(theme.sizes, StyleSheet.create(stylesFor(theme)));
    return sheets.get(theme.sizes);
  };
}
