import { endOfDay } from "date-fns/endOfDay";
import { localNoon } from "../../src/domain/dates.js";

/** The native pickers take instants. Noon is on the right day whatever the clocks do that night. */
export function pickerDates(value, max) {
  return { value: localNoon(value), maximumDate: max ? endOfDay(localNoon(max)) : undefined };
}
