import { useState } from "react";
import DateField from "../../../components/controls/DateField.js";
import SearchBox from "../../../components/controls/SearchBox.js";
import HeaderButton from "../../../components/layout/HeaderButton.js";
import List from "../../../components/layout/List.js";
import Screen from "../../../components/layout/Screen.js";
import Stack from "../../../components/layout/Stack.js";
import EmptyState from "../../../components/status/EmptyState.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Waiting from "../../../components/status/Waiting.js";
import { LIMITS } from "../../../constants/limits.js";
import { addDays, startOfDate } from "../../../domain/dates.js";
import { useToday } from "../../../hooks/useClock.js";
import { useLocation } from "../../../hooks/useCrew.js";
import { useServerPages } from "../../../hooks/useServerData.js";
import { useWords } from "../../../hooks/useWords.js";
import { themedStyles } from "../../../theme.js";
import { useDownload } from "../forms/useDownload.js";
import PrintRow from "./PrintRow.js";

const renderItem = ({ item }) => <PrintRow print={item} />;

export default function PrintLogScreen() {
  const { t } = useWords();
  const styles = useStyles();
  const today = useToday();
  const [[first, last], setRange] = useState([addDays(today, -6), today]);
  const [item, setItem] = useState("");
  const location = useLocation();
  const filter = {
    locationId: location?.id,
    from: startOfDate(first),
    to: startOfDate(addDays(last, 1)),
    item,
  };
  const { data, error, reload, loadMore } = useServerPages("printLog", filter);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const download = useDownload("/printlog.csv", { ...filter, timeZone });
  const empty = (
    <EmptyState
      icon="receipt-long"
      title={t("printLog.empty", { name: location?.name })}
      text={t("printLog.emptyText")}
    />
  );

  return (
    <Screen
      title={t("printLog.title")}
      actions={<HeaderButton icon="download" label={t("printLog.export")} onPress={download.run} />}
    >
      <ErrorNote strip error={download.error} />
      <Stack wrap style={styles.filters}>
        <DateField
          label={t("printLog.from")}
          max={today}
          value={first}
          onChange={(date) => setRange([date, date > last ? date : last])}
          style={styles.date}
        />
        <DateField
          label={t("printLog.to")}
          max={today}
          value={last}
          onChange={(date) => setRange([date < first ? date : first, date])}
          style={styles.date}
        />
        <Stack style={styles.search}>
          <SearchBox
            label={t("labels.item")}
            maxLength={LIMITS.labelItem}
            value={item}
            onChange={setItem}
          />
        </Stack>
      </Stack>
      {data ? (
        <List
          data={data}
          filter={`${first} ${last} ${item}`}
          renderItem={renderItem}
          onEndReached={loadMore}
          ListEmptyComponent={empty}
        />
      ) : (
        <Waiting error={error} onRetry={reload} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, sizes, isTablet }) => ({
  filters: {
    alignItems: "flex-end",
    paddingHorizontal: sizes.gutter,
    paddingVertical: sizes.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  date: { flexGrow: 4, flexBasis: isTablet ? 375 : 280 },
  search: { flexGrow: 1, flexBasis: 240 },
}));
