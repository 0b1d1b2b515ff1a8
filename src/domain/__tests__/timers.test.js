import assert from "node:assert/strict";
import { test } from "node:test";
import {
  countdownText,
  extendTimer,
  nextToEnd,
  pauseTimer,
  ringIfDue,
  secondsLeft,
  startTimer,
} from "../timers.js";

const RUNNING = startTimer({ durationSec: 60 }, 0);

test("added time moves the end, and Restart goes back to the first length", () => {
  const extended = extendTimer(RUNNING, 10_000, 300);
  assert.deepEqual([extended.endsAt, extended.totalSec], [360_000, 360]);
  assert.deepEqual(startTimer(extended, 0), RUNNING);
});

test("a paused timer takes added time and stays paused", () => {
  const extended = extendTimer(pauseTimer(RUNNING, 10_000), 20_000, 60);
  assert.deepEqual([ringIfDue(extended, 1e9).state, secondsLeft(extended, 1e9)], ["paused", 110]);
});

test("a timer shows a second until it rings, and Pause cannot silence it", () => {
  assert.equal(secondsLeft(ringIfDue(RUNNING, 59_999), 59_999), 1);
  assert.equal(pauseTimer(ringIfDue(RUNNING, 60_000), 60_000).state, "ringing");
});

test("the next to end is the soonest that runs", () => {
  const [paused, later] = [pauseTimer(RUNNING, 0), extendTimer(RUNNING, 0, 1)];
  assert.deepEqual([nextToEnd([paused, later, RUNNING]), nextToEnd([paused])], [RUNNING, null]);
});

test("hours show from 60 minutes on", () => {
  assert.deepEqual([0, 65, 3599, 3600].map(countdownText), ["00:00", "01:05", "59:59", "1:00:00"]);
});

test("a timer rings however long after its end it is looked at", () => {
  assert.equal(ringIfDue(RUNNING, 1_200_000).state, "ringing");
});
