import { SECOND } from "../constants/time.js";

// `durationSec` is what Restart returns to. `totalSec` also counts added time, for the ring.

function runFor(timer, seconds, now) {
  return { ...timer, state: "running", endsAt: now + seconds * SECOND, remainingSec: seconds };
}

export function secondsLeft(timer, now) {
  if (timer.state !== "running") return timer.remainingSec;
  return Math.max(0, Math.ceil((timer.endsAt - now) / SECOND));
}

/** Starts a new timer, or an old one again. */
export function startTimer(timer, now) {
  return runFor({ ...timer, totalSec: timer.durationSec }, timer.durationSec, now);
}

export function ringIfDue(timer, now) {
  const isDue = timer.state === "running" && timer.endsAt <= now;
  return isDue ? { ...timer, state: "ringing", remainingSec: 0 } : timer;
}

export function pauseTimer(timer, now) {
  if (timer.state !== "running") return timer;
  return { ...timer, state: "paused", endsAt: null, remainingSec: secondsLeft(timer, now) };
}

export function resumeTimer(timer, now) {
  return timer.state === "paused" ? runFor(timer, timer.remainingSec, now) : timer;
}

export function extendTimer(timer, now, seconds) {
  if (timer.state === "ringing") return runFor({ ...timer, totalSec: seconds }, seconds, now);
  return {
    ...timer,
    totalSec: timer.totalSec + seconds,
    remainingSec: timer.remainingSec + seconds,
    endsAt: timer.endsAt === null ? null : timer.endsAt + seconds * SECOND,
  };
}

/** Keeps the time left when somebody sets the device's clock. */
export function shiftTimer(timer, jump) {
  return timer.state === "running" ? { ...timer, endsAt: timer.endsAt + jump } : timer;
}

/** A clock set back while the app was closed must not leave more time than the timer ever had. */
export function capTimer(timer, now) {
  const hasGained = secondsLeft(timer, now) > timer.remainingSec;
  return hasGained ? runFor(timer, timer.remainingSec, now) : timer;
}

export function nextToEnd(timers) {
  const running = timers.filter((timer) => timer.state === "running");
  return running.sort((a, b) => a.endsAt - b.endsAt)[0] ?? null;
}

export function countdownText(seconds) {
  const pad = (number) => String(number).padStart(2, "0");
  const hours = Math.floor(seconds / 3600);
  const rest = `${pad(Math.floor(seconds / 60) % 60)}:${pad(seconds % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}
