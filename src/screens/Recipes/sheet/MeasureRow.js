import { useState } from "react";
import { PixelRatio, View } from "react-native";
import { useTheme } from "react-native-paper";
import RoundCheck from "../../../components/controls/RoundCheck.js";
import Touchable from "../../../components/controls/Touchable.js";
import Icon from "../../../components/Icon.js";
import Text from "../../../components/Text.js";
import { useWords } from "../../../hooks/useWords.js";
import { MAX_FONT_SCALE, themedStyles } from "../../../theme.js";
import { clamp } from "../../../utils/numbers.js";
import UnscaledTag from "./UnscaledTag.js";

// Of bold Inter, in ems, with room for fractions.
const LETTER_WIDTH = 0.6;

/** One ingredient, which a tap ticks off. The name of a sub recipe opens it instead. */
export default function MeasureRow({ ingredient, measure, amountLength, factor, onOpen }) {
  const { itemName } = useWords();
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const [isTicked, setIsTicked] = useState(false);
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const width = clamp(amountLength, 4, 14) * sizes.text.lead * LETTER_WIDTH * fontScale;

  const name = (
    <Text
      size="lead"
      bold={Boolean(onOpen)}
      tone={onOpen ? "accent" : "plain"}
      style={[styles.name, isTicked && styles.ticked]}
    >
      {itemName(ingredient)}
      {ingredient.note && <Text size="lead" tone="muted">{`, ${ingredient.note}`}</Text>}
    </Text>
  );

  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isTicked}
          aria-label={`${measure} ${itemName(ingredient)}`}
          onPress={() => setIsTicked(!isTicked)}
          style={[styles.part, !onOpen && styles.rest]}
        >
          <RoundCheck checked={isTicked} scale={0.8} />
          <Text bold size="lead" style={[{ width, flexShrink: 0 }, isTicked && styles.ticked]}>
            {measure}
          </Text>
          {!onOpen && name}
        </Touchable>
        {onOpen && (
          <Touchable role="link" onPress={onOpen} style={[styles.part, styles.rest]}>
            {name}
            <Icon name="chevron-right" color={colors.primary} />
          </Touchable>
        )}
      </View>
      <UnscaledTag ingredient={ingredient} factor={factor} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  line: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  row: { flexDirection: "row", gap: sizes.gap },
  part: {
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.gap,
    minHeight: sizes.target,
    paddingVertical: 6,
  },
  rest: { flex: 1 },
  name: { flexShrink: 1 },
  ticked: { color: colors.onSurfaceVariant, textDecorationLine: "line-through" },
}));
