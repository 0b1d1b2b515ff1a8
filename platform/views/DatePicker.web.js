import { useEffect, useEffectEvent, useRef } from "react";
import { reportFailure } from "../../src/utils/reportFailure.js";

const CLOSE_POLL_MS = 100;
// Keeps a half-typed year from counting as a date.
const EARLIEST = "2000-01-01";
const AS_ANCHOR = {
  position: "absolute",
  boxSizing: "border-box",
  width: "100%",
  height: 1,
  opacity: 0,
  colorScheme: "light",
};
const AS_FIELD = { position: "static", height: "56px", fontSize: "22px", opacity: 1 };

const isCalendarOpen = (input) => CSS.supports("selector(:open)") && input.matches(":open");

/** The browser's calendar. Where it does not open by itself, its date field shows instead. */
export default function DatePicker({ value, max, label, onChange, onDismiss }) {
  const inputRef = useRef(null);

  function finish(input) {
    if (input.validity.valid && input.value !== value) onChange(input.value);
    else onDismiss();
  }
  const finishOnClose = useEffectEvent(finish);

  useEffect(() => {
    const input = inputRef.current;
    input.focus();
    try {
      input.showPicker();
    } catch (error) {
      reportFailure("open the calendar")(error);
    }
    if (!isCalendarOpen(input)) {
      Object.assign(input.style, AS_FIELD);
      return undefined;
    }
    // Closing fires no event, and Chromium changes the value on merely turning the month.
    const poll = setInterval(() => {
      if (isCalendarOpen(input)) return;
      clearInterval(poll);
      finishOnClose(input);
    }, CLOSE_POLL_MS);
    return () => clearInterval(poll);
  }, []);

  return (
    <input
      ref={inputRef}
      type="date"
      required
      aria-label={label}
      defaultValue={value}
      min={EARLIEST}
      max={max}
      onChange={({ target }) => target.validity.valid && !isCalendarOpen(target) && finish(target)}
      onBlur={({ target }) => finish(target)}
      style={AS_ANCHOR}
    />
  );
}
