import { NativeModules } from "react-native";

// Below this an alarm is lost under a kitchen's extractor fans.
const QUIETEST_AUDIBLE = 0.15;

/** "low", "ok" or "unknown". Android plays the app on `volume` and notifications on `alarm`. */
export async function readVolume() {
  // Importing it throws in a build that lacks its native half, and Metro makes that fatal even
  // inside a `try`. The alarm must still ring there.
  if (!NativeModules.VolumeManager) return "unknown";
  try {
    const { volume, alarm = 1 } = await require("react-native-volume-manager").getVolume();
    return Math.min(volume, alarm) < QUIETEST_AUDIBLE ? "low" : "ok";
  } catch {
    return "unknown";
  }
}
