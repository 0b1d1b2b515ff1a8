import { useHeaderColors } from "../../hooks/useHeaderColors.js";
import { themedStyles } from "../../theme.js";
import IconButton from "../controls/IconButton.js";
import Touchable from "../controls/Touchable.js";
import Icon from "../Icon.js";
import Text from "../Text.js";

/** An icon on the header, or with `text` a chip. */
export default function HeaderButton({ icon, label, text, onPress }) {
  const styles = useStyles();
  const colors = useHeaderColors();
  if (!text) return <IconButton icon={icon} label={label} color={colors.text} onPress={onPress} />;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors.chip }]}
    >
      {icon && <Icon name={icon} color={colors.text} scale={0.85} />}
      <Text bold color={colors.text} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    height: sizes.target,
    minWidth: sizes.target,
    maxWidth: 260,
    paddingHorizontal: sizes.gap + 4,
    borderRadius: sizes.target / 2,
  },
  text: { flexShrink: 1, fontVariant: ["tabular-nums"] },
}));
