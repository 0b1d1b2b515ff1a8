import { Mutex } from "async-mutex";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { onSleep, onWake } from "./appState.js";

const NETWORK_EVENTS = ["online", "offline"];

const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));

/** A version 4 UUID. The browser's own is missing on plain http. */
function newId() {
  const bytes = randomBytes(16);
  bytes[6] = (bytes[6] & 0x0f) | 0x40;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

function createKeepAwake() {
  const inOrder = new Mutex();
  let wanted = false;
  let lock = null;

  async function matchLock() {
    const isHeld = lock?.released === false;
    if (!wanted && isHeld) await lock.release();
    // Plain http has no wake lock.
    if (wanted && !isHeld && !document.hidden) lock = await navigator.wakeLock?.request("screen");
  }
  function keepAwake(on) {
    wanted = on;
    return inOrder.runExclusive(matchLock).catch(reportFailure("keep the screen awake"));
  }

  // The browser takes the lock back whenever the page is hidden.
  onWake(() => keepAwake(wanted));
  return keepAwake;
}

function onNetworkChange(callback) {
  const listener = () => callback();
  NETWORK_EVENTS.forEach((event) => window.addEventListener(event, listener));
  return () => NETWORK_EVENTS.forEach((event) => window.removeEventListener(event, listener));
}

export function createDevice() {
  const language = () => navigator.language.split("-")[0];
  return {
    newId,
    randomBytes,
    keepAwake: createKeepAwake(),
    // A laptop can sleep with its page still visible.
    announcesSleep: false,
    onWake,
    onSleep,
    onNetworkChange,
    language,
  };
}
