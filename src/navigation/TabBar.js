import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Touchable from "../components/controls/Touchable.js";
import Icon from "../components/Icon.js";
import Tag from "../components/Tag.js";
import Text from "../components/Text.js";
import { useColumns } from "../hooks/useColumns.js";
import { usePendingUpdates } from "../hooks/useNews.js";
import { useNextCountdown } from "../hooks/useTimers.js";
import { useWords } from "../hooks/useWords.js";
import { themedStyles } from "../theme.js";
import { dotted } from "../utils/text.js";

const ICONS = {
  Home: "home",
  Recipes: "menu-book",
  Prep: "checklist",
  Timers: "timer",
  Manage: "tune",
};

function Tab({ name, selected, isWide, countdown, badge, onPress }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = selected ? colors.primary : colors.onSurfaceVariant;
  const title = dotted(t(`tabs.${name}`), countdown);
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, isWide && styles.wide, selected && styles.selected]}
    >
      <Icon name={ICONS[name]} color={color} />
      <Text
        size={isWide ? "body" : "small"}
        bold={selected}
        color={color}
        numberOfLines={1}
        style={styles.title}
      >
        {(!isWide && countdown) || title}
      </Text>
      {badge > 0 && (
        <View style={!isWide && styles.badge}>
          <Tag kind="danger">{badge}</Tag>
        </View>
      )}
    </Touchable>
  );
}

const LIVE_TABS = {
  Home: (props) => <Tab {...props} badge={usePendingUpdates().length} />,
  Timers: (props) => <Tab {...props} countdown={useNextCountdown()} />,
};

export default function TabBar({ state, navigation }) {
  const styles = useStyles();
  const isWide = useColumns(210) >= state.routes.length;
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const Item = LIVE_TABS[name] ?? Tab;
        const selected = index === state.index;
        return (
          <Item
            key={key}
            {...{ name, selected, isWide }}
            onPress={() => navigation.navigate(name)}
          />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.target + sizes.gap + 4,
    borderTopWidth: 4,
    borderTopColor: "transparent",
  },
  wide: { flexDirection: "row", flexBasis: "auto", gap: 10 },
  selected: { borderTopColor: colors.primary },
  title: { flexShrink: 1, fontVariant: ["tabular-nums"] },
  badge: { position: "absolute", top: 0, left: "56%" },
}));
