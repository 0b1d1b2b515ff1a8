import { Mutex } from "async-mutex";
import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { reportFailure } from "../utils/reportFailure.js";

// Every key carries the format's version. A new format takes a new prefix, and migrates.
const PREFIX = "v1/";

/** Under this key prefix lies only what the server can send again. */
export const COPY_PREFIX = "copy/";

function parse(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    reportFailure("read a stored record")(error);
    return null;
  }
}

/** JSON records on the device's storage. One that is missing or damaged reads as null. */
export function createRecords(storage) {
  const inOrder = new Mutex();
  const read = async (keys) => (await storage.getMany(keys.map((key) => PREFIX + key))).map(parse);
  const writeTexts = (pairs) => storage.setMany(pairs.map(([key, text]) => [PREFIX + key, text]));
  const write = (key, value) => writeTexts([[key, JSON.stringify(value)]]);
  const remove = (keys) => storage.removeMany(keys.map((key) => PREFIX + key));

  async function keysUnder(prefix) {
    const keys = (await storage.keys()).filter((key) => key.startsWith(PREFIX + prefix));
    return keys.map((key) => key.slice(PREFIX.length));
  }

  /** Writes what exists nowhere else. On a full device, the copy makes room for it. */
  function keep(key, value) {
    async function evictAndRetry() {
      await remove(await keysUnder(COPY_PREFIX));
      await write(key, value);
    }
    return inOrder
      .runExclusive(() => write(key, value).catch(evictAndRetry))
      .catch(reportFailure(`store ${key}`));
  }

  /** A zustand store that is kept on the device. `store.persist.rehydrate()` loads it. */
  function keptStore(name, initial) {
    const adapter = { getItem: async (key) => (await read([key]))[0], setItem: keep };
    return createStore(persist(() => initial, { name, storage: adapter, skipHydration: true }));
  }

  return { read, write, writeTexts, remove, keysUnder, keep, keptStore };
}
