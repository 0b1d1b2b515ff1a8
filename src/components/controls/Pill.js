import { HUES } from "../../constants/colors.js";
import { themedStyles } from "../../theme.js";
import Icon from "../Icon.js";
import Text from "../Text.js";
import Touchable from "./Touchable.js";

const TICK_SCALE = 0.7;

/** Outlined when off, filled and ticked when on. Without `selected` it is a plain shortcut. */
export default function Pill({ title, selected, role = "radio", hue = HUES.blue, onPress }) {
  const styles = useStyles();
  const colors = selected
    ? { backgroundColor: hue.strong, borderColor: hue.strong }
    : { borderColor: hue.line };
  const state = selected === undefined ? {} : { role, "aria-checked": selected };
  return (
    <Touchable
      {...state}
      onPress={onPress}
      style={[styles.pill, selected && styles.ticked, colors]}
    >
      {selected && <Icon name="check" scale={TICK_SCALE} />}
      <Text bold size="caption" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    height: sizes.target,
    minWidth: sizes.target,
    maxWidth: sizes.target * 6.5,
    paddingHorizontal: sizes.gutter + 1,
    borderRadius: sizes.target / 2,
    borderWidth: 2,
    backgroundColor: colors.background,
  },
  // Makes room for the tick, so that no pill moves under the next tap.
  ticked: { paddingHorizontal: sizes.gutter - 1 - Math.round(sizes.icon * TICK_SCALE) / 2 },
  title: { flexShrink: 1 },
}));
