import { useTheme } from "react-native-paper";
import Grid from "../../components/layout/Grid.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import Page from "../../components/layout/Page.js";
import Screen from "../../components/layout/Screen.js";
import EmptyState from "../../components/status/EmptyState.js";
import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { useColumns } from "../../hooks/useColumns.js";
import { useSettling } from "../../hooks/useSettling.js";
import { useTimers } from "../../hooks/useTimers.js";
import { useWords } from "../../hooks/useWords.js";
import DurationDialog from "./DurationDialog.js";
import TimerCard from "./TimerCard.js";

export default function TimersScreen() {
  const { t } = useWords();
  const { isTablet } = useTheme();
  const kitchen = useKitchen();
  const overlays = useOverlays();
  const timers = useTimers();
  const columns = useColumns(isTablet ? 370 : 320);
  const [isSettling, act] = useSettling((action) => action());
  const label = t("timers.new");

  async function addTimer() {
    const chosen = await overlays.open(DurationDialog, {
      title: label,
      action: t("timers.start"),
      asksName: true,
    });
    if (chosen)
      kitchen.timers.start({
        name: chosen.name || t("timers.unnamed"),
        durationSec: chosen.seconds,
      });
  }

  return (
    <Screen
      title={t("timers.title")}
      actions={
        <HeaderButton icon="add" label={label} text={isTablet && label} onPress={addTimer} />
      }
    >
      {timers.length === 0 ? (
        <EmptyState
          icon="timer"
          title={t("timers.empty")}
          text={t("timers.emptyText")}
          action={t("timers.startOne")}
          onAction={addTimer}
        />
      ) : (
        <Page>
          <Grid columns={columns}>
            {timers.map((timer) => (
              <TimerCard key={timer.id} timer={timer} resting={isSettling} onAct={act} />
            ))}
          </Grid>
        </Page>
      )}
    </Screen>
  );
}
