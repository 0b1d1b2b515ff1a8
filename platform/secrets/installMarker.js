const PREFIX = "secret-installed.";

/** The iOS keychain outlives the app and AsyncStorage does not, so each secret has a marker there. */
export const installMarker = (key) => PREFIX + key;

export const isInstallMarker = (key) => key.startsWith(PREFIX);
