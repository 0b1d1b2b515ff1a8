import { useCallback, useSyncExternalStore } from "react";
import { SECOND } from "../constants/time.js";
import { useServices } from "../context/ServicesContext.js";
import { timeUntilLock } from "../data/crew/selectors.js";
import { calendarDate } from "../domain/dates.js";
import { useCrew } from "./useCrew.js";
import { useSetting } from "./useSetting.js";

/** A coarse value of the present time. The component draws again only when the value changes. */
export function useClock(valueAt) {
  const { device } = useServices();
  const subscribe = useCallback(
    (onChange) => {
      const interval = setInterval(onChange, SECOND);
      const stopWaking = device.onWake(onChange);
      return () => {
        clearInterval(interval);
        stopWaking();
      };
    },
    [device],
  );
  return useSyncExternalStore(subscribe, () => valueAt(Date.now()));
}

/** The device's date, which turns over while the app stays open overnight. */
export const useToday = () => useClock(calendarDate);

export function useIsLocked() {
  const crew = useCrew((state) => state);
  const shared = useSetting("shared");
  return useClock((now) => timeUntilLock(crew, { shared }, now) === 0);
}
