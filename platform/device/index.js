import { Mutex } from "async-mutex";
import { getRandomValues, randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import isEqual from "fast-deep-equal";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { onSleep, onWake } from "./appState.js";

const AWAKE_TAG = "ninthpan";

function createKeepAwake() {
  const inOrder = new Mutex();
  let wanted = false;
  const inTurn = (work) =>
    inOrder.runExclusive(work).catch(reportFailure("change the screen's timeout"));

  // Android refuses either call while the app has no activity. It also skips a tag that it already
  // holds, though a recreated activity has lost the flag.
  onWake(() =>
    inTurn(async () => {
      await deactivateKeepAwake(AWAKE_TAG);
      if (wanted) await activateKeepAwakeAsync(AWAKE_TAG);
    }),
  );
  return (on) => {
    wanted = on;
    return inTurn(() => (wanted ? activateKeepAwakeAsync : deactivateKeepAwake)(AWAKE_TAG));
  };
}

function createNetworkEvents() {
  const callbacks = new Set();
  let lastState;
  // Never removed: iOS can stop reporting for good once its last listener has gone.
  addNetworkStateListener((state) => {
    // Android repeats the same state whenever the link's speed changes, as on bad Wi-Fi.
    if (isEqual(state, lastState)) return;
    lastState = state;
    callbacks.forEach((callback) => callback());
  });
  return (callback) => {
    callbacks.add(callback);
    return () => void callbacks.delete(callback);
  };
}

export function createDevice() {
  return {
    newId: () => randomUUID(),
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    keepAwake: createKeepAwake(),
    announcesSleep: true,
    onWake,
    onSleep,
    onNetworkChange: createNetworkEvents(),
    language: () => getLocales()[0]?.languageCode ?? "en",
  };
}
