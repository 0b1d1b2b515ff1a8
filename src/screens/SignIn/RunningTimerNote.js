import Note from "../../components/status/Note.js";
import { useNextCountdown } from "../../hooks/useTimers.js";
import { useWords } from "../../hooks/useWords.js";

/** Timers run on while nobody is signed in, or no location is chosen. */
export default function RunningTimerNote() {
  const { t } = useWords();
  const countdown = useNextCountdown();
  return countdown && <Note kind="info" icon="timer" title={t("timers.next", { countdown })} />;
}
