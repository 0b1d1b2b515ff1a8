import { ActivityIndicator } from "react-native";
import { useTheme } from "react-native-paper";
import { themedStyles } from "../../theme.js";
import Icon from "../Icon.js";
import Text from "../Text.js";
import Touchable from "./Touchable.js";

// Each kind's text, fill and border, as theme colours.
const KINDS = {
  filled: ["onPrimary", "primary"],
  outlined: ["primary", "background", "primary"],
  tonal: ["primary", "primaryContainer"],
  text: ["primary"],
  white: ["primary", "background"],
  danger: ["onPrimary", "error"],
  ink: ["onPrimary", "ink"],
  onAlarm: ["error", "background"],
  outlinedOnAlarm: ["onPrimary", "error", "onPrimary"],
};

export default function Button({ kind = "filled", icon, title, busy, grow, style, ...props }) {
  const styles = useStyles();
  const color = useTheme().colors[KINDS[kind][0]];
  return (
    <Touchable
      aria-busy={busy}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} color={color} scale={0.9} />}
      <Text bold center color={color} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: "100%",
    paddingHorizontal: sizes.gap + 4,
    borderRadius: sizes.radius,
    borderWidth: 2,
  },
  grow: { flexGrow: 1 },
  title: { flexShrink: 1 },
  ...Object.fromEntries(
    Object.entries(KINDS).map(([kind, [, fill, border = fill]]) => [
      kind,
      { backgroundColor: colors[fill], borderColor: colors[border] ?? "transparent" },
    ]),
  ),
}));
