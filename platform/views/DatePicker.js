import DateTimePicker from "@react-native-community/datetimepicker";
import { calendarDate } from "../../src/domain/dates.js";
import { pickerDates } from "./pickerDates.js";

/** The inline calendar of iOS, always light because the label sheet is. */
export default function DatePicker({ value, max, label, onChange, onDismiss }) {
  return (
    <DateTimePicker
      {...pickerDates(value, max)}
      mode="date"
      display="inline"
      themeVariant="light"
      accessibilityLabel={label}
      onValueChange={(_event, date) => onChange(calendarDate(date.getTime()))}
      onDismiss={onDismiss}
    />
  );
}
