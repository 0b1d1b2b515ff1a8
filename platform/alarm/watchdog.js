const PERIOD_MS = 1000;

/** Returns a switch that, while on, runs `check` every second. */
export function createWatchdog(check) {
  let interval = null;
  return (on) => {
    if (on) {
      interval ??= setInterval(check, PERIOD_MS);
    } else {
      clearInterval(interval);
      interval = null;
    }
  };
}
