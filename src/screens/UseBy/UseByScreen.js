import { useMemo } from "react";
import HeaderButton from "../../components/layout/HeaderButton.js";
import List from "../../components/layout/List.js";
import Screen from "../../components/layout/Screen.js";
import EmptyState from "../../components/status/EmptyState.js";
import FirstSync from "../../components/status/FirstSync.js";
import Text from "../../components/Text.js";
import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { shelfOn } from "../../domain/batches.js";
import { useToday } from "../../hooks/useClock.js";
import { useHasArrived, useList } from "../../hooks/useCopy.js";
import { useHasRole } from "../../hooks/useCrew.js";
import { useSettling } from "../../hooks/useSettling.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import BatchRow from "./BatchRow.js";

const typeOf = (row) => (row.count ? "heading" : "batch");

function rowsOf(shelf) {
  return Object.entries(shelf).flatMap(([id, batches]) =>
    batches.length > 0 ? [{ id, count: batches.length }, ...batches] : [],
  );
}

export default function UseByScreen({ navigation }) {
  const { t } = useWords();
  const styles = useStyles();
  const { actions } = useKitchen();
  const { toast } = useOverlays();
  const [today, batches, hasArrived] = [useToday(), useList("batches"), useHasArrived("batches")];
  const isManager = useHasRole("manager");
  const rows = useMemo(() => rowsOf(shelfOn(today, batches)), [today, batches]);

  const [isSettling, mark] = useSettling(async (batch, status) => {
    const marked = await actions.markBatch(batch, status);
    const undo = { label: t("common.undo"), onPress: () => actions.markBatch(marked, "open") };
    toast(t(`batchMarks.${status}`, { name: batch.itemText }), undo);
  });

  const renderItem = ({ item }) =>
    typeOf(item) === "batch" ? (
      <BatchRow batch={item} {...{ today, isManager, isSettling }} onMark={mark} />
    ) : (
      <Text
        role="heading"
        aria-level={2}
        bold
        style={[styles.heading, item.id === "past" && styles.past]}
      >
        {`${t(`shelves.${item.id}`)} · ${item.count}`}
      </Text>
    );
  const chart = (
    <HeaderButton
      icon="bar-chart"
      label={t("discards.title")}
      onPress={() => navigation.navigate("Discards")}
    />
  );

  return (
    <Screen title={t("useBy.title")} actions={isManager && chart}>
      {rows.length > 0 && <List data={rows} getItemType={typeOf} renderItem={renderItem} />}
      {rows.length === 0 &&
        (hasArrived ? (
          <EmptyState icon="event-available" title={t("useBy.empty")} text={t("useBy.emptyText")} />
        ) : (
          <FirstSync />
        ))}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  heading: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: sizes.gap,
    backgroundColor: colors.surface,
  },
  past: { color: colors.onErrorContainer, backgroundColor: colors.errorContainer },
}));
