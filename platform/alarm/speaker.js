import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import sound from "../../assets/sounds/timer_alarm.wav";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { readVolume } from "./volume.js";

// Always whole, because each call replaces the mode. Mixing asks for no audio focus, so another
// app cannot pause the alarm.
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "mixWithOthers",
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
};

/** Returns a function that makes the app's one player match `isRinging()`, whatever stopped it. */
export function createSpeaker(isRinging) {
  let player = null;

  async function createPlayer() {
    // Loading the volume module puts iOS in a mode that obeys the silent switch, so it goes first.
    await readVolume();
    // Otherwise a pause ends the shared iOS session, under the video that resumes on Clear.
    const created = createAudioPlayer(sound, { keepAudioSessionActive: true });
    created.loop = true;
    // iOS resumes an interrupted player by itself, even if the timer was cleared meanwhile.
    created.addListener("playbackStatusUpdate", ({ playing }) => {
      if (playing && !isRinging()) created.pause();
    });
    return created;
  }

  return async function matchPlayback() {
    if (isRinging()) {
      player ??= await createPlayer();
      // A video rewrites the shared iOS session, even in the middle of a ring.
      await setAudioModeAsync(AUDIO_MODE).catch(reportFailure("set the audio mode"));
    }
    // Asked again, since the timer may have been cleared during those waits.
    if (isRinging()) {
      player.volume = 1;
      if (!player.playing) player.play();
    } else {
      // Also when it seems silent: it may only be buffering.
      player?.pause();
    }
  };
}
