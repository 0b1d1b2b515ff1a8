import { AppState, NativeModules, Platform } from "react-native";
import { createAlarm } from "../alarm";
import { enterAppState } from "./fakes/appState.js";
import { isHeardInSilentMode, resetSpeaker, speaker } from "./fakes/audio.js";
import {
  AndroidAudioUsage,
  AndroidImportance,
  resetNotifications,
  system,
} from "./fakes/notifications.js";

jest.mock("expo-audio", () => require("./fakes/audio.js"));
jest.mock("react-native-volume-manager", () => require("./fakes/audio.js"));
jest.mock("expo-notifications", () => require("./fakes/notifications.js"));

const NOW = Date.UTC(2027, 0, 10, 12);
const alertIn = (seconds, id = "aioli") => ({
  id,
  at: NOW + seconds * 1000,
  title: `${id} is done`,
  body: "",
});
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const pending = () => [...system.pending.values()];
const pendingSeconds = () =>
  pending()
    .map(({ trigger }) => (trigger.date - NOW) / 1000)
    .sort((a, b) => a - b);

let alarm;
let warning;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, "warn").mockReturnValue();
  AppState.addEventListener.mockClear();
  NativeModules.VolumeManager = {};
  resetSpeaker();
  resetNotifications();
  alarm = createAlarm();
  alarm.onWarning((next) => (warning = next));
});

afterEach(() => jest.clearAllTimers());

test("the alarm loops in silent mode until it is stopped", async () => {
  await alarm.setRinging(true);
  expect(isHeardInSilentMode()).toBe(true);
  await pass(60);
  expect(isHeardInSilentMode()).toBe(true);
  await alarm.setRinging(false);
  expect(speaker.player.playing).toBe(false);
});

test("it is back at full volume a second after an interruption or a video", async () => {
  await alarm.setRinging(true);
  Object.assign(speaker.player, { playing: false, volume: 0.5 });
  speaker.obeysSilentSwitch = true;
  await pass(1);
  expect([isHeardInSilentMode(), speaker.player.volume]).toEqual([true, 1]);
});

test("it keeps trying when the audio session refuses", async () => {
  speaker.refusesToPlay = true;
  await alarm.setRinging(true);
  speaker.refusesToPlay = false;
  await pass(1);
  expect(isHeardInSilentMode()).toBe(true);
});

test("a cleared alarm stays silent when the system resumes its player", async () => {
  await alarm.setRinging(true);
  await alarm.setRinging(false);
  speaker.player.play();
  expect(speaker.player.playing).toBe(false);
});

test("clearing leaves the audio session to a video that plays on", async () => {
  await alarm.setRinging(true);
  await alarm.setRinging(false);
  expect(speaker.isSessionActive).toBe(true);
});

test("an 8 minute timer gets an alert at minute 8, then one every 30 s", async () => {
  await alarm.prepare({ channelName: "Timers" });
  await alarm.scheduleAlerts([alertIn(480)]);
  expect(pendingSeconds().slice(0, 3)).toEqual([480, 510, 540]);
  const [{ content, trigger }] = pending();
  expect(content).toMatchObject({
    title: "aioli is done",
    sound: "timer_alarm.wav",
    interruptionLevel: "timeSensitive",
  });
  expect(system.channels.get(trigger.channelId)?.audioAttributes.usage).toBe(
    Platform.OS === "android" ? AndroidAudioUsage.ALARM : undefined,
  );
});

test("no alert is early or in the past", async () => {
  await alarm.scheduleAlerts([
    alertIn(-100, "ringing"),
    alertIn(0.3, "now"),
    alertIn(10.2, "soon"),
  ]);
  expect(pendingSeconds().slice(0, 3)).toEqual([2, 11, 20]);
});

test("with many timers, each keeps its first alert within the cap of 60", async () => {
  const ends = Array.from({ length: 45 }, (_, index) => 60 + index * 3600);
  await alarm.scheduleAlerts(ends.map((seconds) => alertIn(seconds, `t${seconds}`)));
  expect(pending()).toHaveLength(60);
  expect(pendingSeconds()).toEqual(expect.arrayContaining(ends));
});

test("quick changes end at the last one, and clearing removes shown alerts too", async () => {
  await Promise.all([60, 120, 420].map((seconds) => alarm.scheduleAlerts([alertIn(seconds)])));
  expect([pendingSeconds()[0], pending().length]).toEqual([420, 60]);
  system.shown.add(pending()[0].identifier);
  await alarm.scheduleAlerts([]);
  expect([system.pending.size, system.shown.size]).toEqual([0, 0]);
});

test("leaving the app while it rings tops up the repeats", async () => {
  await alarm.scheduleAlerts([alertIn(60)]);
  jest.setSystemTime(NOW + 3600_000);
  enterAppState("background");
  await pass(0);
  expect(pendingSeconds()[0]).toBe(3630);
});

test("waking before the saved timers are loaded cancels nothing", async () => {
  system.pending.set("timer:saved", { identifier: "timer:saved", content: {} });
  enterAppState("active");
  await pass(0);
  expect(system.pending.size).toBe(1);
});

test.each([{ volume: 0 }, { volume: 1, alarm: 0 }])(
  "%j warns after two readings",
  async (volumes) => {
    speaker.volumes = volumes;
    await alarm.scheduleAlerts([alertIn(60)]);
    await pass(1);
    expect(warning).toBe(null);
    await pass(1);
    expect(warning).toBe("muted");
    speaker.volumes = { volume: 0.6 };
    await pass(1);
    expect(warning).toBe(null);
  },
);

test("an unreadable volume neither warns nor stops the alarm", async () => {
  speaker.volumes = null;
  await alarm.setRinging(true);
  await pass(3);
  expect([warning, isHeardInSilentMode()]).toEqual([null, true]);
});

test("a build without the volume module rings, and never calls into its package", async () => {
  NativeModules.VolumeManager = null;
  await alarm.setRinging(true);
  await pass(3);
  expect([speaker.hasVolumeModule, isHeardInSilentMode()]).toEqual([false, true]);
});

test("refused notifications are asked for once, and warn until allowed in Settings", async () => {
  system.answer = "denied";
  await alarm.scheduleAlerts([alertIn(60)]);
  await alarm.prepare({ channelName: "Timers" });
  await alarm.prepare({ channelName: "Timers" });
  expect([warning, system.prompts]).toEqual(["notificationsDenied", 1]);
  system.status = "granted";
  enterAppState("active");
  await pass(0);
  expect(warning).toBe(null);
});

test("notifications that are permitted but switched off warn", async () => {
  Object.assign(system, { status: "granted", isSwitchedOff: true });
  await alarm.scheduleAlerts([alertIn(60)]);
  expect(warning).toBe("notificationsDenied");
});

if (Platform.OS === "android") {
  test.each([
    [{ importance: AndroidImportance.NONE }, "notificationsDenied"],
    [{ importance: AndroidImportance.LOW }, "notificationsDenied"],
    [{ sound: null }, "notificationsDenied"],
    [{ importance: AndroidImportance.DEFAULT }, null],
  ])("a channel changed to %j gives the warning %s", async (change, expected) => {
    await alarm.prepare({ channelName: "Timers" });
    system.channels.forEach((channel) => Object.assign(channel, change));
    await alarm.scheduleAlerts([alertIn(60)]);
    expect(warning).toBe(expected);
  });
}
