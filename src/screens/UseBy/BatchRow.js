import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Button from "../../components/controls/Button.js";
import IconButton from "../../components/controls/IconButton.js";
import Stack from "../../components/layout/Stack.js";
import Tag from "../../components/Tag.js";
import Text from "../../components/Text.js";
import { WEEKDAY_COLORS } from "../../constants/colors.js";
import { useOverlays } from "../../context/ServicesContext.js";
import { predatesAllergenChange } from "../../domain/batches.js";
import { shortDate, weekdayName, weekdayOf } from "../../domain/dates.js";
import { useBook } from "../../hooks/useCopy.js";
import { headerColorsOn } from "../../hooks/useHeaderColors.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import { dotted } from "../../utils/text.js";
import LabelSheet from "../Labels/LabelSheet.js";
import { useManageDialog } from "../Manage/deferredParts.js";

export default function BatchRow({ batch, today, isManager, isSettling, onMark }) {
  const { t } = useWords();
  const { isTablet } = useTheme();
  const styles = useStyles();
  const overlays = useOverlays();
  const book = useBook();
  const addToPrep = useManageDialog("PrepItemDialog");
  const { background, text } = headerColorsOn(WEEKDAY_COLORS[weekdayOf(batch.expiresOn)]);
  const made = t("useBy.made", { date: shortDate(batch.prepDate), name: batch.chefName });

  return (
    <Stack wrap role="group" aria-label={batch.itemText} style={styles.row}>
      <Stack row style={styles.label}>
        {/* In English, as on the label that the cook is looking for. */}
        <View style={[styles.day, { backgroundColor: background }]}>
          <Text bold size="caption" color={text}>
            {weekdayName(batch.expiresOn).slice(0, 3)}
          </Text>
          <Text size="small" color={text}>
            {shortDate(batch.expiresOn).slice(0, 5)}
          </Text>
        </View>
        <Stack grow gap="none">
          <Text bold size="lead">
            {batch.itemText}
          </Text>
          <Text size="caption" tone="muted">
            {dotted(made, batch.qty > 1 && t("labels.count", { count: batch.qty }))}
          </Text>
          {predatesAllergenChange(batch, book) && <Tag kind="danger">{t("useBy.olderRecipe")}</Tag>}
        </Stack>
      </Stack>
      <Stack row style={styles.actions}>
        <Button
          grow={!isTablet}
          kind="tonal"
          title={t("useBy.used")}
          resting={isSettling}
          onPress={() => onMark(batch, "used")}
        />
        <Button
          grow={!isTablet}
          kind="outlined"
          title={t("useBy.discarded")}
          resting={isSettling}
          onPress={() => onMark(batch, "discarded")}
        />
        <IconButton
          icon="print"
          label={t("labels.reprint")}
          onPress={() => overlays.open(LabelSheet, { batch })}
        />
        {isManager && (
          <IconButton
            icon="playlist-add"
            label={t("useBy.addToPrep")}
            disabled={!book.recipes.has(batch.recipeId)}
            onPress={() => addToPrep({ item: { date: today, recipeId: batch.recipeId } })}
          />
        )}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, sizes, isTablet }) => ({
  row: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: sizes.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  label: { flexGrow: 100, flexBasis: isTablet ? 370 : 260, gap: sizes.gap + 4 },
  day: {
    width: sizes.target + sizes.gutter - 4,
    paddingVertical: sizes.gap - 2,
    alignItems: "center",
    borderRadius: sizes.radius,
  },
  actions: { flexGrow: 1, justifyContent: "flex-end" },
}));
