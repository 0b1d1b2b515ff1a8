import { useState } from "react";
import { View } from "react-native";
import UnderlineTabs from "../../../components/controls/UnderlineTabs.js";
import Page from "../../../components/layout/Page.js";
import Screen from "../../../components/layout/Screen.js";
import Stack from "../../../components/layout/Stack.js";
import EmptyState from "../../../components/status/EmptyState.js";
import Waiting from "../../../components/status/Waiting.js";
import Text from "../../../components/Text.js";
import { addDays, startOfDate } from "../../../domain/dates.js";
import { useToday } from "../../../hooks/useClock.js";
import { useLocation } from "../../../hooks/useCrew.js";
import { useServerData } from "../../../hooks/useServerData.js";
import { useWords } from "../../../hooks/useWords.js";
import { themedStyles } from "../../../theme.js";

const PERIODS = [7, 30, 90];

export default function DiscardsScreen() {
  const { t } = useWords();
  const styles = useStyles();
  const [days, setDays] = useState(30);
  const from = startOfDate(addDays(useToday(), 1 - days));
  const { data, error, reload } = useServerData("discards", {
    locationId: useLocation()?.id,
    from,
  });

  return (
    <Screen title={t("discards.title")}>
      <UnderlineTabs
        options={PERIODS.map((count) => ({ value: count, title: t("recipe.days", { count }) }))}
        value={days}
        onChange={setDays}
      />
      {!data && <Waiting error={error} onRetry={reload} />}
      {data?.total === 0 && (
        <EmptyState icon="bar-chart" title={t("discards.empty")} text={t("discards.emptyText")} />
      )}
      {data?.total > 0 && (
        <Page narrow>
          <Text size="heading">{t("discards.total", { count: data.total })}</Text>
          {data.items.map(({ recipeId, itemText, count }) => (
            <Stack
              key={recipeId ?? itemText}
              gap="tight"
              role="img"
              aria-label={`${itemText}: ${count}`}
            >
              <Text>{itemText}</Text>
              <Stack row>
                <View style={[styles.bar, { width: `${(count / data.items[0].count) * 85}%` }]} />
                <Text bold>{count}</Text>
              </Stack>
            </Stack>
          ))}
        </Page>
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  bar: { height: sizes.icon, borderRadius: 6, backgroundColor: colors.primary },
}));
