import { Asset } from "expo-asset";
import sound from "../../assets/sounds/timer_alarm.wav";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { onWake } from "../device/appState.js";
import { createWarning } from "./warning.js";
import { createWatchdog } from "./watchdog.js";

/** Played from memory: a player's range requests spoil the offline cache, and need the network. */
async function loadSound(audio) {
  const reply = await fetch(Asset.fromModule(sound).uri);
  if (!reply.ok) throw new Error(`The server answered ${reply.status}`);
  const blob = await reply.blob();
  audio.src ||= URL.createObjectURL(blob);
}

function appendAudioElement() {
  const audio = document.createElement("audio");
  audio.loop = true;
  audio.dataset.testid = "alarm-sound";
  document.body.append(audio);
  loadSound(audio).catch(reportFailure("load the alarm"));
  return audio;
}

/** A browser cannot schedule notifications, so alerts only tell it that sound will be needed. */
export function createAlarm() {
  const { setWarning, onWarning } = createWarning();
  const audio = appendAudioElement();
  let ringing = false;
  let hasAlerts = false;
  let mayPlay = navigator.userActivation?.hasBeenActive ?? false;
  let isUnlocked = false;

  const updateWarning = () =>
    setWarning(!mayPlay && (ringing || hasAlerts) ? "soundBlocked" : null);

  async function play() {
    try {
      if (!audio.src) await loadSound(audio);
      if (audio.error) audio.load();
      await audio.play();
      mayPlay = true;
    } catch (error) {
      // An abort means that playing was allowed, and then paused by us.
      mayPlay = error.name === "AbortError";
      if (!mayPlay) isUnlocked = false;
      if (!mayPlay && error.name !== "NotAllowedError") reportFailure("sound the alarm")(error);
    }
    updateWarning();
  }

  function matchPlayback() {
    if (!ringing) audio.pause();
    else if (audio.paused || audio.error) play();
  }

  /** Safari lets an element play later only if it was once started from a tap. */
  function unlock() {
    if (isUnlocked) return;
    isUnlocked = true;
    play();
    matchPlayback();
  }

  const setWatching = createWatchdog(matchPlayback);
  onWake(matchPlayback);
  // A keyboard's play key can start the element behind our back.
  audio.addEventListener("play", matchPlayback);
  for (const gesture of ["click", "keydown"]) document.addEventListener(gesture, unlock, true);

  return {
    async setRinging(on) {
      ringing = on;
      setWatching(on);
      matchPlayback();
      if (!on) audio.currentTime = 0;
      updateWarning();
    },
    async scheduleAlerts(alerts) {
      hasAlerts = alerts.length > 0;
      updateWarning();
    },
    prepare: async () => unlock(),
    unlock,
    onWarning,
  };
}
