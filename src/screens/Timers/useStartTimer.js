import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { countdownText } from "../../domain/timers.js";
import { useWords } from "../../hooks/useWords.js";

/** Starts a timer from a screen that does not show it, and says so. */
export function useStartTimer() {
  const { t } = useWords();
  const { timers } = useKitchen();
  const { toast } = useOverlays();
  return (timer) => {
    timers.start(timer);
    toast(t("timers.started", { time: countdownText(timer.durationSec) }));
  };
}
