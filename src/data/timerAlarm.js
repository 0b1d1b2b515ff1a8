import { SECOND } from "../constants/time.js";

const TICK_MS = 250;
const SMALLEST_CLOCK_JUMP = 2 * SECOND;

/** Gives how far the device's clock was set since the last call. */
function createJumpMeter(device) {
  let skew = null;
  let isAwake = true;
  return {
    // Steady time stands still while a device sleeps, which is no jump.
    setAwake(awake) {
      [skew, isAwake] = [null, awake];
    },
    measure() {
      const before = skew;
      skew = isAwake ? Date.now() - performance.now() : null;
      const jump = before === null || skew === null ? 0 : Math.round(skew - before);
      // Where sleep can come unannounced, a leap forward may be real time, and must ring.
      const isCertain = jump < 0 || device.announcesSleep;
      return isCertain && Math.abs(jump) >= SMALLEST_CLOCK_JUMP ? jump : 0;
    },
  };
}

/** Runs the timers' clock, and keeps the sound and the notifications in step with them. */
export function runTimers({ timers, screen, t }, { alarm, device }) {
  const jumps = createJumpMeter(device);
  let known = timers.store.getState().timers;
  let ticking = null;
  let releaseScreen = null;

  function setTicking(on) {
    if (on === (ticking !== null)) return;
    clearInterval(ticking);
    releaseScreen?.();
    jumps.setAwake(true);
    ticking = on ? setInterval(() => timers.tick(jumps.measure()), TICK_MS) : null;
    releaseScreen = on ? screen.holdAwake() : null;
  }

  function matchSound() {
    const isRinging = known.some(({ state }) => state === "ringing");
    alarm.setRinging(isRinging || timers.alarmState.getState().isTesting);
  }

  function follow({ timers: latest }) {
    if (latest.length > known.length) alarm.prepare({ channelName: t("timers.title") });
    known = latest;
    const live = latest.filter(({ state }) => state !== "paused");
    setTicking(live.length > 0);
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
      jumps.setAwake(true);
      timers.tick();
    }),
    () => setTicking(false),
  ];
  follow(timers.store.getState());
  return () => stops.forEach((stop) => stop());
}
