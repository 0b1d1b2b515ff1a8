import { createStore } from "zustand/vanilla";
import {
  capTimer,
  extendTimer,
  pauseTimer,
  resumeTimer,
  ringIfDue,
  shiftTimer,
  startTimer,
} from "../domain/timers.js";
import { indexById } from "../utils/collections.js";
import { createKeptStore } from "./keptStore.js";

/** Timers belong to the device: they outlive a restart, a sign-out and a change of location. */
export function createTimers({ records, settings }, { device }) {
  const { store, load, followOtherTabs } = createKeptStore(records, "timers", { timers: [] });
  // Apart from the timers, so that a passing second redraws only digits and rings.
  const clock = createStore(() => ({ now: Date.now() }));
  const alarmState = createStore(() => ({ warning: null, isTesting: false }));

  /** Brings every timer up to the present, then applies `change(timers, now)`. */
  function advance(change = (timers) => timers, jump = 0) {
    const now = Date.now();
    const before = store.getState().timers;
    const current = before.map((timer) => ringIfDue(jump ? shiftTimer(timer, jump) : timer, now));
    const timers = change(current, now);
    clock.setState({ now });
    const isSame =
      timers.length === before.length && timers.every((timer, at) => timer === before[at]);
    return isSame ? undefined : store.setState({ timers });
  }

  const changeOne =
    (rule) =>
    (id, ...args) =>
      advance((timers, now) =>
        timers.map((timer) => (timer.id === id ? rule(timer, now, ...args) : timer)),
      );

  return {
    store,
    followOtherTabs,
    clock,
    alarmState,
    tick: (clockJump) => advance(undefined, clockJump),
    pause: changeOne(pauseTimer),
    resume: changeOne(resumeTimer),
    extend: changeOne(extendTimer),
    restart: changeOne(startTimer),
    clear: (id) => advance((timers) => timers.filter((timer) => timer.id !== id)),

    /** Undoes a Clear or Restart: the timer goes on as if it had not been touched. */
    putBack: (timer) =>
      advance((timers, now) => [...indexById([...timers, ringIfDue(timer, now)]).values()]),

    start({ name, recipeId = null, durationSec }) {
      const timer = { id: device.newId(), name, recipeId, durationSec };
      return advance((timers, now) => [...timers, startTimer(timer, now)]);
    },

    rememberDuration(recipeId, seconds) {
      settings.set({
        lastTimerSeconds: { ...settings.get().lastTimerSeconds, [recipeId]: seconds },
      });
    },

    async load() {
      await load();
      advance((timers, now) => timers.map((timer) => capTimer(timer, now)));
    },
  };
}
