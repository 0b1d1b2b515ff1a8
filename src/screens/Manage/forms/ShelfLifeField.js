import TextField from "../../../components/controls/TextField.js";
import Note from "../../../components/status/Note.js";
import { LIMITS } from "../../../constants/limits.js";
import { FOOD_CODE_SHELF_LIFE_DAYS } from "../../../constants/recipes.js";
import { labelDates } from "../../../domain/dates.js";
import { useToday } from "../../../hooks/useClock.js";
import { useWords } from "../../../hooks/useWords.js";
import { wholeNumberIn } from "../../../utils/numbers.js";

/** Days as typed text, with the label that they would give today. */
export default function ShelfLifeField({ value, onChange, ...field }) {
  const { t, weekday } = useWords();
  const today = useToday();
  const days = wholeNumberIn(value, 0, LIMITS.shelfLifeDays);
  return (
    <>
      <TextField
        label={t("labels.days")}
        hint={
          days !== null &&
          t("editor.shelfResult", { weekday: weekday(today), ...labelDates(today, days) })
        }
        inputMode="numeric"
        value={value}
        onChangeText={onChange}
        {...field}
      />
      {days > FOOD_CODE_SHELF_LIFE_DAYS && (
        <Note
          text={t("editor.foodCode")}
          action={t("editor.useSix")}
          onAction={() => onChange(String(FOOD_CODE_SHELF_LIFE_DAYS))}
        />
      )}
    </>
  );
}
