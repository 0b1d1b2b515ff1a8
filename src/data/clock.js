import { SECOND } from "../constants/time.js";

const SMALLEST_JUMP = 2 * SECOND;

/** The device's clock minus steady time. Only sleep, a restart or setting the clock moves it. */
export const clockSkew = () => Math.round(Date.now() - performance.now());

export const isClockJump = (difference) => Math.abs(difference) >= SMALLEST_JUMP;

/**
 * Server time minus this device's, from a reply that has just come in after `elapsed`. The server
 * read its clock at some moment of that wait, so a slow reply cannot spoil a good `known` offset.
 */
export function clockOffsetFrom(serverTime, elapsed, known) {
  const least = serverTime - Date.now();
  const fits = (offset) => offset >= least && offset <= least + Math.ceil(elapsed);
  return [known, 0].find(fits) ?? least + Math.round(elapsed / 2);
}

/** `measure()` gives how far the device's clock was set since the last call. */
export function createJumpMeter({ announcesSleep }) {
  let skew = clockSkew();
  let isAwake = true;
  return {
    setAwake(awake) {
      isAwake = awake;
    },
    measure() {
      const jump = clockSkew() - skew;
      skew += jump;
      // Steady time stands still during sleep, so a leap forward may be real time. None back is.
      const isCertain = jump < 0 || (isAwake && announcesSleep);
      return isCertain && isClockJump(jump) ? jump : 0;
    },
  };
}
