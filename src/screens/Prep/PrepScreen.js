import { useCallback, useState } from "react";
import DateField from "../../components/controls/DateField.js";
import UnderlineTabs from "../../components/controls/UnderlineTabs.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import List from "../../components/layout/List.js";
import Screen from "../../components/layout/Screen.js";
import Stack from "../../components/layout/Stack.js";
import EmptyState from "../../components/status/EmptyState.js";
import Waiting from "../../components/status/Waiting.js";
import { useToday } from "../../hooks/useClock.js";
import { useCrew, useHasRole } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import CompletionBar from "./CompletionBar.js";
import PrepActions from "./PrepActions.js";
import PrepRow from "./PrepRow.js";
import { usePrepDay } from "./usePrepDay.js";

export default function PrepScreen({ navigation }) {
  const { t } = useWords();
  const styles = useStyles();
  const today = useToday();
  const userId = useCrew((crew) => crew.currentId);
  const isManager = useHasRole("manager");
  // Another day holds only for whoever chose it, and only until midnight.
  const sitting = `${userId} ${today}`;
  const [chosen, setChosen] = useState(null);
  const [isMine, setIsMine] = useState(false);
  const date = chosen?.sitting === sitting ? chosen.date : today;
  const day = usePrepDay(date, today);
  const shown = day.items?.filter((item) => !isMine || item.assigneeId === userId);
  const { isArchived } = day;

  const open = useCallback(
    (item) => navigation.navigate("Recipe", { id: item.recipeId, prepItemId: item.id }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => (
      <PrepRow
        item={item}
        isArchived={isArchived}
        canEdit={isManager && !isArchived}
        onOpen={open}
      />
    ),
    [isArchived, isManager, open],
  );

  const filters = [
    { value: true, title: t("prep.mine") },
    { value: false, title: t("common.all") },
  ];
  const empty = (
    <EmptyState
      icon="checklist"
      title={t(isMine ? "prep.noneMine" : "prep.none")}
      text={!isArchived && t(isManager ? "prep.noneManager" : "prep.noneCook")}
    />
  );

  return (
    <Screen
      title={t("prep.title")}
      actions={
        date !== today && (
          <HeaderButton
            icon="today"
            label={t("dates.today")}
            text={t("dates.today")}
            onPress={() => setChosen(null)}
          />
        )
      }
    >
      <UnderlineTabs options={filters} value={isMine} onChange={setIsMine} />
      <Stack wrap style={styles.bar}>
        <DateField
          hidesLabel
          label={t("prep.date")}
          value={date}
          onChange={(picked) => setChosen({ sitting, date: picked })}
          style={styles.date}
        />
        {shown?.length > 0 && <CompletionBar items={shown} style={styles.count} />}
      </Stack>
      {shown ? (
        <List
          data={shown}
          filter={`${date} ${isMine}`}
          renderItem={renderItem}
          ListEmptyComponent={empty}
        />
      ) : (
        <Waiting error={day.error} onRetry={day.reload} />
      )}
      {isManager && day.items && (
        <PrepActions date={date} items={day.items} isArchived={isArchived} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ sizes, isTablet }) => ({
  bar: { columnGap: sizes.gutter, paddingHorizontal: sizes.gutter, paddingVertical: sizes.gap },
  date: { width: isTablet ? 460 : "100%" },
  count: { flex: 1, minWidth: 240 },
}));
