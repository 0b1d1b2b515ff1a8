import { randomBytes, randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { setImmediate } from "node:timers/promises";
import { openKitchen, runKitchen } from "../../src/data/kitchen.js";
import { withWaitingWrites } from "../../src/data/outbox/kinds.js";
import { calendarDate, labelDates } from "../../src/domain/dates.js";
import { createDisk } from "./deviceDisk.js";
import { createLine } from "./line.js";

const WORDS = { language: "en", changeLanguage() {}, t: (key, values) => values?.name ?? key };

function hardwareOf({ keychain, downloads, events, speaker }) {
  const on = (name) => (callback) => {
    events.on(name, callback);
    return () => events.off(name, callback);
  };
  return {
    noticeChannel: { register: () => () => {}, onNotice: on("notice") },
    secrets: {
      get: async (key) => keychain.get(key) ?? null,
      set: async (key, text) => void keychain.set(key, text),
      remove: async (key) => void keychain.delete(key),
    },
    fileCache: {
      has: async (key) => downloads.has(key),
      keys: async () => [...downloads.keys()],
      uri: async (key) => downloads.get(key) ?? null,
      base64: async (key) => downloads.get(key) ?? null,
      download: async (key, { url }) => void downloads.set(key, url),
      remove: async (keys) => keys.forEach((key) => downloads.delete(key)),
    },
    alarm: {
      prepare() {},
      setRinging: (isRinging) => Object.assign(speaker, { isRinging }),
      scheduleAlerts: (alerts) => Object.assign(speaker, { alerts }),
      onWarning: on("warning"),
    },
    device: {
      newId: randomUUID,
      randomBytes,
      language: () => "en",
      keepAwake: (isOn) => events.emit("keepAwake", isOn),
      announcesSleep: true,
      onWake: on("wake"),
      onSleep: on("sleep"),
      onNetworkChange: on("network"),
    },
  };
}

/** A killed app's unfinished work must reach neither the disk nor the server. */
function mortal(service, life) {
  const guard =
    (call) =>
    (...args) =>
      life.hasEnded ? new Promise(() => {}) : call(...args);
  return Object.fromEntries(Object.entries(service).map(([name, call]) => [name, guard(call)]));
}

/** The real data layer on fake hardware. Given another tablet, it is a second tab of its browser. */
export function createTablet(serverUrl, { disk = createDisk(), keychain = new Map() } = {}) {
  let life = {};
  const tablet = {
    disk,
    keychain,
    downloads: new Map(),
    events: new EventEmitter().setMaxListeners(0),
    speaker: {},
    line: createLine(serverUrl),

    kill() {
      life.stop?.();
      Object.assign(life, { hasEnded: true, stop: null });
    },

    /** Starts the app, killing it first if it runs. The kitchen's parts become the tablet's. */
    async launch() {
      tablet.kill();
      life = {};
      const [http, storage] = [tablet.line, disk.connect()].map((service) => mortal(service, life));
      const services = { ...tablet.hardware, http, storage };
      const kitchen = await openKitchen(services, { isTablet: true });
      life.stop = runKitchen(kitchen, services, WORDS);
      Object.assign(tablet, kitchen);
      await tablet.synced();
    },

    async synced(lists) {
      await tablet.sync.run(lists);
      await tablet.localCopy.stored();
      await setImmediate();
    },

    async signIn({ email, password }) {
      await tablet.crew.signIn({ email, password });
      await tablet.synced();
    },

    async moveTo(location) {
      tablet.settings.set({ locationId: location.id });
      await tablet.synced();
    },

    locationId: () => tablet.localCopy.store.getState().locationId,
    personId: () => tablet.crew.store.getState().currentId,
    entries: () => tablet.outbox.store.getState().entries,
    isOffline: () => tablet.sync.store.getState().isOffline,

    /** A list as the screens show it. */
    shown(name) {
      const { items } = tablet.localCopy.store.getState().lists[name];
      return withWaitingWrites(name, items, tablet.entries(), tablet.locationId());
    },
    find: (name, { id }) => tablet.shown(name).find((item) => item.id === id),

    print(itemText, fields) {
      const [authorId, prepDate] = [tablet.personId(), calendarDate(Date.now())];
      const print = {
        itemText,
        chefId: authorId,
        prepDate,
        ...labelDates(prepDate, 3),
        qty: 1,
        ...fields,
      };
      return tablet.actions.logPrint({ locationId: tablet.locationId(), authorId }, print);
    },
  };
  tablet.hardware = hardwareOf(tablet);
  return tablet;
}
