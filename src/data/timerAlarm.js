import { nextToEnd } from "../domain/timers.js";
import { createJumpMeter } from "./clock.js";

const TICK_MS = 250;

/** Runs the timers' clock, and keeps the sound and the notifications in step with them. */
export function runTimers({ timers, screen, t }, { alarm, device }) {
  const jumps = createJumpMeter(device);
  let known = timers.store.getState().timers;
  let ticking = null;
  let nextEnd = null;
  let releaseScreen = null;
  const tick = () => timers.tick(jumps.measure());

  function setTicking(on) {
    if (on === (ticking !== null)) return;
    clearInterval(ticking);
    releaseScreen?.();
    ticking = on ? setInterval(tick, TICK_MS) : null;
    releaseScreen = on ? screen.holdAwake() : null;
  }

  /** A hidden browser tab may run an interval only once a minute, but keeps a single timeout. */
  function wakeFor(timer) {
    clearTimeout(nextEnd);
    nextEnd = timer && setTimeout(tick, timer.endsAt - Date.now() + TICK_MS);
  }

  function matchSound() {
    const isRinging = known.some(({ state }) => state === "ringing");
    alarm.setRinging(isRinging || timers.alarmState.getState().isTesting);
  }

  function follow({ timers: latest }) {
    if (latest.length > known.length) alarm.prepare({ channelName: t("timers.title") });
    known = latest;
    // These timers go by the clock as it is now, also when another tab has shifted them.
    jumps.measure();
    const live = latest.filter(({ state }) => state !== "paused");
    setTicking(live.length > 0);
    wakeFor(nextToEnd(latest));
    matchSound();
    alarm.scheduleAlerts(
      live.map(({ id, name, endsAt }) => ({
        id,
        at: endsAt,
        title: t("timers.done", { name }),
        body: t("timers.openToClear"),
      })),
    );
  }

  const stops = [
    timers.store.subscribe(follow),
    timers.alarmState.subscribe(
      (now, before) => now.isTesting !== before.isTesting && matchSound(),
    ),
    alarm.onWarning((warning) => timers.alarmState.setState({ warning })),
    device.onSleep(() => jumps.setAwake(false)),
    device.onWake(() => {
      tick();
      jumps.setAwake(true);
    }),
    () => setTicking(false),
    () => wakeFor(null),
  ];
  follow(timers.store.getState());
  return () => stops.forEach((stop) => stop());
}
