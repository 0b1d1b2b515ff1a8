// Below this an alarm is lost under a kitchen's extractor fans.
const QUIETEST_AUDIBLE = 0.15;

/** "low", "ok" or "unknown". Android plays the app on `volume` and notifications on `alarm`. */
export async function readVolume() {
  try {
    // Importing it throws in a build that lacks its native half, where the alarm must still ring.
    const { volume, alarm = 1 } = await require("react-native-volume-manager").getVolume();
    return Math.min(volume, alarm) < QUIETEST_AUDIBLE ? "low" : "ok";
  } catch {
    return "unknown";
  }
}
