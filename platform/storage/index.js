import AsyncStorage from "@react-native-async-storage/async-storage";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { isInstallMarker } from "../secrets/installMarker.js";

// Android writes a row larger than its 2 MB read window and then can never read it back.
const LARGEST_VALUE_BYTES = 1_900_000;

// A UTF-16 unit is at most three bytes, which spares most values from being encoded.
const isTooLarge = (value) =>
  value.length * 3 > LARGEST_VALUE_BYTES &&
  new TextEncoder().encode(value).length > LARGEST_VALUE_BYTES;

/** The library merges all reads of one moment, and one unreadable value fails every one of them. */
async function readApart(keys) {
  // Throws when the storage as a whole is out of reach, which must not pass for missing values.
  await AsyncStorage.getAllKeys();
  const read = (key) => AsyncStorage.getItem(key).catch(reportFailure(`read ${key}`));
  return Promise.all(keys.map(async (key) => [key, await read(key)]));
}

export function createStorage() {
  return {
    async getMany(keys) {
      const found = new Map(await AsyncStorage.multiGet(keys).catch(() => readApart(keys)));
      return keys.map((key) => found.get(key) ?? null);
    },
    /** Not atomic on iOS: write whatever vouches for the data in a later call. */
    async setMany(entries) {
      const oversized = entries.find(([, value]) => isTooLarge(value));
      if (oversized) throw new RangeError(`Too large to store: ${oversized[0]}`);
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async removeMany(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
    keys: async () => (await AsyncStorage.getAllKeys()).filter((key) => !isInstallMarker(key)),
  };
}
