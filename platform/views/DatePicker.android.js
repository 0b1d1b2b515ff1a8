import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { calendarDate } from "../../src/domain/dates.js";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { pickerDates } from "./pickerDates.js";

/** Android's dialog, opened once: opening it again would undo what the cook has picked so far. */
export default function DatePicker({ value, max, onChange, onDismiss }) {
  const pick = useEffectEvent((date) => onChange(calendarDate(date.getTime())));
  const dismiss = useEffectEvent(() => onDismiss());
  const dates = useEffectEvent(() => pickerDates(value, max));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dates(),
      mode: "date",
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss("date").catch(reportFailure("close the date picker"));
    };
  }, []);

  return null;
}
