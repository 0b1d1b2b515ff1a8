import { useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { themedStyles } from "../../theme.js";
import Text from "../Text.js";
import Touchable from "./Touchable.js";

const PEEK = 80;

export default function UnderlineTabs({ options, value, onChange }) {
  const styles = useStyles();
  const bar = useRef(null);
  const starts = useRef(new Map());

  // A swipe can choose a tab that lies off the edge.
  useEffect(() => {
    if (starts.current.has(value))
      bar.current.scrollTo({ x: Math.max(0, starts.current.get(value) - PEEK) });
  }, [value]);

  return (
    <ScrollView
      ref={bar}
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
            onLayout={({ nativeEvent }) => starts.current.set(option.value, nativeEvent.layout.x)}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text numberOfLines={1} bold={selected} tone={selected ? "accent" : "muted"}>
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
    maxWidth: sizes.target * 6.5,
    minWidth: isTablet ? 180 : sizes.target,
    paddingHorizontal: sizes.gap + 2,
    borderBottomWidth: 4,
    borderBottomColor: "transparent",
  },
  selected: { borderBottomColor: colors.primary },
}));
