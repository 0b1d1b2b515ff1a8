import AsyncStorage from "@react-native-async-storage/async-storage";
import { isInstallMarker } from "../secrets/installMarker.js";

// Android writes a row larger than its 2 MB read window and then can never read it back.
const LARGEST_VALUE_BYTES = 1_900_000;

// A UTF-16 unit is at most three bytes, which spares most values from being encoded.
const isTooLarge = (value) =>
  value.length * 3 > LARGEST_VALUE_BYTES &&
  new TextEncoder().encode(value).length > LARGEST_VALUE_BYTES;

export function createStorage() {
  return {
    async getMany(keys) {
      const found = new Map(await AsyncStorage.multiGet(keys));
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
