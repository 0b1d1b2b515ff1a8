import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { themedStyles } from "../../theme.js";
import Button from "../controls/Button.js";
import Icon from "../Icon.js";
import Text from "../Text.js";

// Each kind's icon, fill and text colour.
const KINDS = {
  warning: ["warning-amber", "warningContainer", "onSurface"],
  danger: ["error-outline", "errorContainer", "onErrorContainer"],
  info: ["info-outline", "primaryContainer", "onSurface"],
  good: ["check-circle", "successContainer", "success"],
  neutral: ["cloud-off", "surfaceVariant", "onSurface"],
};

/** A tinted message with at most one action. As a `strip` it runs from edge to edge. */
export default function Note({
  kind = "warning",
  icon,
  title,
  text,
  action,
  onAction,
  strip,
  lines,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [kindIcon, fill, ink] = KINDS[kind];
  return (
    <View
      role={kind === "danger" ? "alert" : "status"}
      style={[styles.note, strip && styles.strip, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon ?? kindIcon} color={colors[ink]} />
      <View style={styles.words}>
        {Boolean(title) && (
          <Text bold color={colors[ink]} numberOfLines={lines}>
            {title}
          </Text>
        )}
        {Boolean(text) && (
          <Text color={colors[ink]} numberOfLines={lines}>
            {text}
          </Text>
        )}
      </View>
      {Boolean(action) && (
        <Button
          kind={strip ? "white" : "filled"}
          title={action}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.gap + 2,
    width: "100%",
    paddingHorizontal: sizes.gap + 6,
    paddingVertical: sizes.gap,
    borderRadius: sizes.radius,
  },
  strip: { borderRadius: 0, paddingHorizontal: sizes.gutter, paddingVertical: 6 },
  words: { flex: 1 },
  action: { maxWidth: "45%" },
}));
