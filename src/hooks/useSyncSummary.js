import { DAY, HOUR, MINUTE } from "../constants/time.js";
import { dotted } from "../utils/text.js";
import { useClock } from "./useClock.js";
import { useCopy } from "./useCopy.js";
import { useWaitingCount } from "./useOutbox.js";
import { useWords } from "./useWords.js";

const AGES = [
  [DAY, "sync.daysAgo"],
  [HOUR, "sync.hoursAgo"],
  [MINUTE, "sync.minutesAgo"],
];

/** "Synced 12 min ago · 3 changes waiting" */
export function useSyncSummary() {
  const { t } = useWords();
  const syncedAt = useCopy((copy) => copy.syncedAt);
  const waiting = useWaitingCount();
  const age = useClock((now) => Math.floor((now - syncedAt) / MINUTE) * MINUTE);
  const [unit, key] = AGES.find(([length]) => age >= length) ?? [MINUTE, "sync.justNow"];
  return dotted(
    syncedAt ? t(key, { count: Math.floor(age / unit) }) : t("sync.never"),
    waiting > 0 && t("sync.waiting", { count: waiting }),
  );
}
