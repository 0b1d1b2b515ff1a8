const ACCENT = "#1864AB";
const APP_ID = "com.ninthpan.app";

// Build switches, described in docs/tablets.md.
const allowsLanHttp = process.env.NINTHPAN_LAN_HTTP === "1";
const claimsExactAlarms = process.env.NINTHPAN_USE_EXACT_ALARM !== "0";

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: "Take photos and videos of a dish to add to its recipe.",
    NSMicrophoneUsageDescription: "Record sound with the videos you add to a recipe.",
    NSPhotoLibraryUsageDescription: "Choose photos and videos to add to a recipe.",
    NSLocalNetworkUsageDescription: "Send labels to the printer on your kitchen's network.",
  },
  es: {
    NSCameraUsageDescription: "Toma fotos y videos de un plato para agregarlos a su receta.",
    NSMicrophoneUsageDescription: "Graba el sonido de los videos que agregas a una receta.",
    NSPhotoLibraryUsageDescription: "Elige fotos y videos para agregarlos a una receta.",
    NSLocalNetworkUsageDescription: "Envía etiquetas a la impresora de la red de tu cocina.",
  },
};

const PRIVATE_NETWORKS = ["10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16"];
const LAN_HTTP_EXCEPTIONS = Object.fromEntries(
  PRIVATE_NETWORKS.map((network) => [network, { NSExceptionAllowsInsecureHTTPLoads: true }]),
);

const androidPermissions = (...names) =>
  names.filter(Boolean).map((name) => `android.permission.${name}`);

export default {
  name: "Ninthpan",
  slug: "ninthpan",
  scheme: "ninthpan",
  version: "1.0.0",
  orientation: "default",
  userInterfaceStyle: "light",
  primaryColor: ACCENT,
  icon: "./assets/icons/icon.png",
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets a finished timer through a Focus.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      // An alarm that is ringing goes on when the screen locks.
      UIBackgroundModes: ["audio"],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        ...(allowsLanHttp && { NSExceptionDomains: LAN_HTTP_EXCEPTIONS }),
      },
    },
  },
  android: {
    package: APP_ID,
    // A restored backup would give two tablets one identity and one outbox.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive.png",
      monochromeImage: "./assets/icons/monochrome.png",
      backgroundColor: ACCENT,
    },
    // Without an exact-alarm permission, Android silently delivers a timer's alert late.
    permissions: androidPermissions("SCHEDULE_EXACT_ALARM", claimsExactAlarms && "USE_EXACT_ALARM"),
    // Asked for by libraries, for features that the app does not use.
    blockedPermissions: androidPermissions(
      "CHANGE_NETWORK_STATE",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
    ),
  },
  web: { output: "single", favicon: "./assets/icons/favicon.png", themeColor: ACCENT },
  experiments: { baseUrl: "/app" },
  plugins: [
    // A plugin's edits run after those of the plugins below it.
    "./plugins/withoutRemotePush.js",
    ["./plugins/withLargerStorage.js", { megabytes: 100 }],
    ["expo-audio", { recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ["expo-build-properties", { android: { usesCleartextTraffic: allowsLanHttp } }],
    "expo-image-picker",
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      "expo-notifications",
      {
        icon: "./assets/icons/notification.png",
        color: ACCENT,
        sounds: ["./assets/sounds/timer_alarm.wav"],
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/icons/splash.png", imageWidth: 220, backgroundColor: ACCENT },
    ],
  ],
};
