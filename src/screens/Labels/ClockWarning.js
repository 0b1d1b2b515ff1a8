import Note from "../../components/status/Note.js";
import { MINUTE } from "../../constants/time.js";
import { dateAndTime } from "../../domain/dates.js";
import { useClock } from "../../hooks/useClock.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useWords } from "../../hooks/useWords.js";

const TOLERATED_OFFSET = 10 * MINUTE;

export default function ClockWarning() {
  const { t } = useWords();
  const offset = useSetting("clockOffset");
  const time = useClock((now) => Math.abs(offset) > TOLERATED_OFFSET && dateAndTime(now + offset));
  return (
    time && (
      <Note
        kind="danger"
        icon="schedule"
        title={t("labels.clockWrong")}
        text={t("labels.clockAdvice", { time })}
      />
    )
  );
}
