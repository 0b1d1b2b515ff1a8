import { ScrollView } from "react-native";
import { themedStyles } from "../../theme.js";
import Text from "../Text.js";
import Touchable from "./Touchable.js";

export default function UnderlineTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text bold={selected} tone={selected ? "accent" : "muted"}>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, sizes, isTablet }) => ({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.surface },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: isTablet ? 0 : 1,
    alignItems: "center",
    justifyContent: "center",
    height: sizes.target + 2,
    minWidth: isTablet ? 180 : sizes.target,
    paddingHorizontal: sizes.gap + 2,
    borderBottomWidth: 4,
    borderBottomColor: "transparent",
  },
  selected: { borderBottomColor: colors.primary },
}));
