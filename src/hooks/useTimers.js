import { useStore } from "zustand";
import { useKitchen } from "../context/ServicesContext.js";
import { countdownText, nextToEnd, secondsLeft } from "../domain/timers.js";

export const useTimers = () => useStore(useKitchen().timers.store, (state) => state.timers);

export function useIsRinging() {
  const isRinging = ({ timers }) => timers.some(({ state }) => state === "ringing");
  return useStore(useKitchen().timers.store, isRinging);
}

export function useSecondsLeft(timer) {
  return useStore(useKitchen().timers.clock, ({ now }) => timer && secondsLeft(timer, now));
}

/** The time left on the timer that ends first, or null when none runs. */
export function useNextCountdown() {
  const next = useStore(useKitchen().timers.store, ({ timers }) => nextToEnd(timers));
  const seconds = useSecondsLeft(next);
  return next && countdownText(seconds);
}
