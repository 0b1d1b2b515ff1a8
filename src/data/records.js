import { Mutex } from "async-mutex";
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

function namesUnder(prefix, storedKeys) {
  const keys = storedKeys.filter((key) => key.startsWith(PREFIX + prefix));
  return keys.map((key) => key.slice(PREFIX.length));
}

/** JSON records on the device's storage. One that is missing or damaged reads as null. */
export function createRecords(storage) {
  const store = createStore(() => ({ hasUnsaved: false }));
  const unsaved = new Map();
  const inOrder = new Mutex();
  const read = async (keys) => (await storage.getMany(keys.map((key) => PREFIX + key))).map(parse);
  const writeTexts = (pairs) => storage.setMany(pairs.map(([key, text]) => [PREFIX + key, text]));
  const write = (key, value) => writeTexts([[key, JSON.stringify(value)]]);
  const remove = (keys) => storage.removeMany(keys.map((key) => PREFIX + key));

  const keysUnder = async (prefix) => namesUnder(prefix, await storage.keys());

  /** On a full device, the copy makes room for `save`. One passing failure does not cost it. */
  function withRoom(save) {
    async function evictAndSave(error) {
      const isTooLarge = error instanceof RangeError;
      if (isTooLarge) throw error;
      await remove(await keysUnder(COPY_PREFIX));
      return save();
    }
    return save()
      .catch(() => save())
      .catch(evictAndSave);
  }

  async function writeUnsaved() {
    let hasUnsaved = false;
    for (const [key, value] of [...unsaved]) {
      try {
        await withRoom(() => write(key, value));
        if (unsaved.get(key) === value) unsaved.delete(key);
      } catch (error) {
        hasUnsaved = true;
        reportFailure(`store ${key}`)(error);
      }
    }
    store.setState({ hasUnsaved });
  }

  return {
    store,
    read,
    write,
    writeTexts,
    remove,
    keysUnder,
    withRoom,

    /** Writes what exists nowhere else. What cannot be written is held, and tried again. */
    keep(key, value) {
      unsaved.set(key, value);
      return inOrder.runExclusive(writeUnsaved);
    },
    retryUnsaved: () => inOrder.runExclusive(writeUnsaved),

    /** What was last given to `keep`, whether or not it has been written yet. */
    readKept: (key) =>
      inOrder.runExclusive(async () => {
        const [stored] = await read([key]);
        return unsaved.has(key) ? unsaved.get(key) : stored;
      }),

    /** Removes kept records, so that no write still on its way brings one back. */
    discard(keys) {
      keys.forEach((key) => unsaved.delete(key));
      return inOrder.runExclusive(() => remove(keys));
    },

    /** Hears the keys under a prefix that another tab of the same browser has written. */
    onWrittenElsewhere: (prefix, callback) =>
      storage.onWrittenElsewhere?.((storedKeys) => {
        const keys = namesUnder(prefix, storedKeys);
        if (keys.length > 0) callback(keys);
      }),
  };
}
