import assert from "node:assert/strict";
import { test } from "node:test";
import { createTablet } from "../../../test/support/tablet.js";
import { HOUR, MINUTE, SECOND } from "../../constants/time.js";
import { secondsLeft } from "../../domain/timers.js";

/** `clock.wall` moves alone when the device sleeps or its clock is set. */
async function openWithTimers(t, minutesByName, device) {
  const clock = { wall: Date.UTC(2027, 0, 8), steady: 0 };
  t.mock.timers.enable({ apis: ["setInterval", "setTimeout"] });
  t.mock.method(Date, "now", () => clock.wall);
  t.mock.method(performance, "now", () => clock.steady);
  const tablet = createTablet();
  Object.assign(tablet.hardware.device, device);
  await tablet.launch();
  for (const [name, minutes] of Object.entries(minutesByName)) {
    await tablet.timers.start({ name, durationSec: minutes * 60 });
  }

  function pass(ms) {
    clock.wall += ms;
    clock.steady += ms;
    t.mock.timers.tick(SECOND);
  }
  function whileAsleep(change) {
    tablet.events.emit("sleep");
    clock.wall += change;
    tablet.events.emit("wake");
  }
  const all = () => tablet.timers.store.getState().timers;
  const left = () => all().map((timer) => secondsLeft(timer, clock.wall));
  return { tablet, speaker: tablet.speaker, clock, pass, whileAsleep, left, first: all()[0] };
}

test("a timer rings at zero and holds the screen on, until it is cleared", async (t) => {
  const { tablet, speaker, pass, first } = await openWithTimers(t, { Aioli: 1 });
  const screenChanges = [];
  tablet.events.on("keepAwake", (isOn) => screenChanges.push(isOn));
  const ringsAfter = (ms) => {
    pass(ms);
    return speaker.isRinging;
  };
  assert.deepEqual([59 * SECOND, SECOND, HOUR].map(ringsAfter), [false, true, true]);
  assert.deepEqual(screenChanges, []);
  tablet.timers.clear(first.id);
  assert.deepEqual([speaker, screenChanges], [{ isRinging: false, alerts: [] }, [false]]);
});

test("+5 on a ringing timer runs from 5:00, and the sound stops once none rings", async (t) => {
  const { tablet, speaker, pass, left } = await openWithTimers(t, { Aioli: 1, Eggs: 1 });
  pass(3 * MINUTE);
  const stillRinging = tablet.timers.store.getState().timers.map(({ id }) => {
    tablet.timers.extend(id, 300);
    return speaker.isRinging;
  });
  assert.deepEqual(stillRinging, [true, false]);
  assert.deepEqual(left(), [300, 300]);
});

test("a paused timer keeps its time and has no alert", async (t) => {
  const { tablet, speaker, clock, pass, left, first } = await openWithTimers(t, { Aioli: 3 });
  pass(MINUTE);
  tablet.timers.pause(first.id);
  pass(HOUR);
  assert.deepEqual([left(), speaker.alerts], [[120], []]);
  tablet.timers.resume(first.id);
  assert.equal(speaker.alerts[0].at, clock.wall + 2 * MINUTE);
});

test("8 minutes, locked for 20: an alert was set for minute 8, and it rings on return", async (t) => {
  const { speaker, clock, whileAsleep } = await openWithTimers(t, { Eggs: 8 });
  const [{ title, at }] = speaker.alerts;
  assert.deepEqual([title, at], ["Eggs", clock.wall + 8 * MINUTE]);
  whileAsleep(20 * MINUTE);
  assert.equal(speaker.isRinging, true);
});

test("timers outlive a kill, and one that ended meanwhile rings", async (t) => {
  const { tablet, speaker, pass, left } = await openWithTimers(t, { Eggs: 1, Rice: 5, Stock: 90 });
  tablet.kill();
  pass(2 * MINUTE);
  await tablet.launch();
  assert.deepEqual([left(), speaker.isRinging], [[0, 180, 88 * 60], true]);
});

test("setting the clock either way leaves the time that was left", async (t) => {
  const { clock, pass, left } = await openWithTimers(t, { Rice: 10 });
  const leftAfter = (jump) => {
    clock.wall += jump;
    pass(MINUTE);
    return left()[0];
  };
  assert.deepEqual([HOUR, -3 * HOUR].map(leftAfter), [540, 480]);
});

test("a clock set back in the system's settings does not delay a timer", async (t) => {
  const { speaker, clock, pass, whileAsleep, left } = await openWithTimers(t, { Rice: 10 });
  pass(MINUTE);
  whileAsleep(-HOUR);
  assert.deepEqual([left(), speaker.alerts[0].at], [[540], clock.wall + 9 * MINUTE]);
});

test("a clock set back while the app is closed leaves at most the timer's length", async (t) => {
  const { tablet, clock, left } = await openWithTimers(t, { Rice: 10 });
  tablet.kill();
  clock.wall -= HOUR;
  await tablet.launch();
  assert.deepEqual(left(), [600]);
});

test("a laptop that slept without saying so rings when it wakes", async (t) => {
  const { speaker, clock, pass } = await openWithTimers(t, { Rice: 10 }, { announcesSleep: false });
  clock.wall += HOUR;
  pass(SECOND);
  assert.equal(speaker.isRinging, true);
});

test("undoing Clear brings a timer back as if it had run on", async (t) => {
  const { tablet, speaker, pass, first } = await openWithTimers(t, { Eggs: 1 });
  tablet.timers.clear(first.id);
  pass(2 * MINUTE);
  tablet.timers.putBack(first);
  assert.equal(speaker.isRinging, true);
});
