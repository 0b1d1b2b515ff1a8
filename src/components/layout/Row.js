import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { themedStyles } from "../../theme.js";
import Touchable from "../controls/Touchable.js";
import Icon from "../Icon.js";
import Text from "../Text.js";

/** A line of a list or menu. `children` go under the title, and `end` replaces the chevron. */
export default function Row({
  icon,
  start,
  title,
  detail,
  end,
  flush,
  size,
  style,
  onPress,
  children,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      style={[styles.row, flush && styles.flush, style]}
      {...(onPress && { onPress })}
      {...props}
    >
      {icon ? <Icon name={icon} color={colors.primary} /> : start}
      <View style={styles.words}>
        <Text bold size={size}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text size="caption" tone="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {end ?? (onPress && <Icon name="chevron-right" />)}
    </Frame>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.gap + 4,
    minHeight: sizes.target + 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: sizes.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  flush: { paddingHorizontal: 0, borderBottomWidth: 0 },
  words: { flex: 1, gap: 2 },
}));
