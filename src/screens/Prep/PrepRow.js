import { memo } from "react";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import IconButton from "../../components/controls/IconButton.js";
import RoundCheck from "../../components/controls/RoundCheck.js";
import Touchable from "../../components/controls/Touchable.js";
import Icon from "../../components/Icon.js";
import Stack from "../../components/layout/Stack.js";
import RecipePicture from "../../components/recipes/RecipePicture.js";
import Text from "../../components/Text.js";
import { useKitchen } from "../../context/ServicesContext.js";
import { calendarDate, clockTime, dateAndTime } from "../../domain/dates.js";
import { coverFileIdOf } from "../../domain/recipes.js";
import { useBook } from "../../hooks/useCopy.js";
import { useSettling } from "../../hooks/useSettling.js";
import { useStaffName } from "../../hooks/useStaffName.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import { dotted } from "../../utils/text.js";
import { useManageDialog } from "../Manage/deferredParts.js";

function PrepRow({ item, isArchived, canEdit, onOpen }) {
  const { t, recipeName } = useWords();
  const { isTablet } = useTheme();
  const styles = useStyles();
  const [isSettling, tick] = useSettling(useKitchen().actions.tick);
  const nameOf = useStaffName();
  const edit = useManageDialog("PrepItemDialog");
  const recipe = useBook().recipes.get(item.recipeId);
  const name = recipe ? recipeName(recipe) : item.recipeName;
  const isDone = item.status === "done";
  const timeOf = isDone && calendarDate(item.doneAt) === item.date ? clockTime : dateAndTime;

  return (
    <View testID="prep-row" style={[styles.row, isDone && styles.done]}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={name}
        disabled={isArchived}
        resting={isSettling}
        onPress={() => tick(item, !isDone)}
        style={styles.check}
      >
        <RoundCheck checked={isDone} scale={1.3} />
      </Touchable>
      <Touchable onPress={() => onOpen(item)} style={styles.body}>
        {isTablet && recipe && (
          <RecipePicture recipe={recipe} fileId={coverFileIdOf(recipe)} size={64} />
        )}
        <Stack grow gap="none">
          <Text bold size="lead">
            {name}
          </Text>
          <Text size="caption" tone="muted">
            {isDone
              ? t("prep.doneBy", { time: timeOf(item.doneAt), name: nameOf(item.doneBy) })
              : dotted(nameOf(item.assigneeId), recipe?.station)}
          </Text>
        </Stack>
        <Text size="heading" style={styles.target}>
          {item.targetQty}
        </Text>
        {!canEdit && <Icon name="chevron-right" />}
      </Touchable>
      {canEdit && (
        <IconButton
          icon="edit"
          label={t("common.editNamed", { name })}
          onPress={() => edit({ item })}
        />
      )}
    </View>
  );
}

export default memo(PrepRow);

const useStyles = themedStyles(({ colors, sizes }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: sizes.gap,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  done: { backgroundColor: colors.tint },
  check: { alignSelf: "stretch", justifyContent: "center", paddingHorizontal: sizes.gutter },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.gap + 4,
    paddingVertical: sizes.gap + 2,
    paddingRight: sizes.gap,
  },
  target: { maxWidth: "35%", textAlign: "right" },
}));
