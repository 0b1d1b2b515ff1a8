/** Keeps the screen on while anything holds it: an open recipe, a timer, or both. */
export function createScreen(device) {
  let holds = 0;
  function adjust(step) {
    holds += step;
    device.keepAwake(holds > 0);
  }
  return {
    holdAwake() {
      adjust(1);
      return () => adjust(-1);
    },
  };
}
