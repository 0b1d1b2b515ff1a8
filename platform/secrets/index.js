import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { installMarker } from "./installMarker.js";

export function createSecrets() {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  async function read(key) {
    if (await AsyncStorage.getItem(installMarker(key)))
      return SecureStore.getItemAsync(key, options);
    await SecureStore.deleteItemAsync(key, options);
    return null;
  }

  return {
    // Android's keystore can lose its key. The secret is then gone, and the person signs in again.
    get: async (key) => (await read(key).catch(reportFailure("read a secret"))) ?? null,
    async set(key, value) {
      await SecureStore.setItemAsync(key, value, options);
      await AsyncStorage.setItem(installMarker(key), "1");
    },
    async remove(key) {
      await AsyncStorage.removeItem(installMarker(key));
      await SecureStore.deleteItemAsync(key, options);
    },
  };
}
