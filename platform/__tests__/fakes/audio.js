// expo-audio and react-native-volume-manager, which share one audio session as they do on iOS.

export const speaker = {};

export function resetSpeaker() {
  Object.assign(speaker, {
    player: null,
    isSessionActive: false,
    obeysSilentSwitch: true,
    refusesToPlay: false,
    hasVolumeModule: false,
    volumes: { volume: 0.8 },
  });
}

export const isHeardInSilentMode = () =>
  Boolean(speaker.player?.playing && speaker.player.loop && !speaker.obeysSilentSwitch);

export async function getVolume() {
  if (!speaker.hasVolumeModule)
    Object.assign(speaker, { hasVolumeModule: true, obeysSilentSwitch: true });
  if (!speaker.volumes) throw new Error("The package doesn't seem to be linked");
  return speaker.volumes;
}

export async function setAudioModeAsync({ playsInSilentMode = false, shouldPlayInBackground }) {
  if (shouldPlayInBackground && !playsInSilentMode) throw new Error("Impossible audio mode");
  speaker.obeysSilentSwitch = !playsInSilentMode;
}

export function createAudioPlayer(_source, { keepAudioSessionActive = false } = {}) {
  const listeners = [];
  speaker.player = {
    playing: false,
    addListener: (_event, listener) => listeners.push(listener),
    play() {
      if (speaker.refusesToPlay) throw new Error("Session activation failed");
      speaker.isSessionActive = true;
      this.playing = true;
      listeners.forEach((listener) => listener({ playing: true }));
    },
    pause() {
      this.playing = false;
      if (!keepAudioSessionActive) speaker.isSessionActive = false;
    },
  };
  return speaker.player;
}
