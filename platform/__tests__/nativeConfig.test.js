import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { promisify } from "node:util";

const ROOT = new URL("../../", import.meta.url);
const shortName = (permission) => permission.replace("android.permission.", "");

async function introspect(switches) {
  const { stdout } = await promisify(execFile)(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    {
      cwd: ROOT,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...switches },
    },
  );
  return JSON.parse(stdout)._internal.modResults;
}

/** Gradle merges these into the app's manifest, and introspection does not show them. */
function libraryPermissions() {
  const { dependencies } = JSON.parse(readFileSync(new URL("package.json", ROOT)));
  return Object.keys(dependencies)
    .map((name) => new URL(`node_modules/${name}/android/src/main/AndroidManifest.xml`, ROOT))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, permission]) => permission);
}

function androidPermissions({ android }) {
  const permissions = new Set(libraryPermissions());
  for (const { $ } of android.manifest.manifest["uses-permission"]) {
    if ($["tools:node"] === "remove") permissions.delete($["android:name"]);
    else permissions.add($["android:name"]);
  }
  return [...permissions].map(shortName).sort();
}

const allowsCleartext = ({ android }) =>
  android.manifest.manifest.application[0].$["android:usesCleartextTraffic"] === "true";

const [standard, switched] = await Promise.all([
  introspect({ NINTHPAN_LAN_HTTP: "", NINTHPAN_USE_EXACT_ALARM: "" }),
  introspect({ NINTHPAN_LAN_HTTP: "1", NINTHPAN_USE_EXACT_ALARM: "0" }),
]);

test("Android gets these permissions and no others", () => {
  assert.deepEqual(androidPermissions(standard), [
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "USE_EXACT_ALARM",
    "VIBRATE",
    // The camera needs it before Android 10.
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("iOS asks for these permissions and no others, each in our own words", () => {
  const texts = Object.entries(standard.ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );
  assert.deepEqual(texts.map(([key]) => key).sort(), [
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  for (const [, text] of texts) assert.match(text, /recipe|printer/);
});

test("iOS is entitled to time-sensitive alerts and background audio, and not to push", () => {
  assert.deepEqual(standard.ios.entitlements, {
    "com.apple.developer.usernotifications.time-sensitive": true,
  });
  assert.deepEqual(standard.ios.infoPlist.UIBackgroundModes, ["audio"]);
});

test("plain http to private addresses needs its build switch", () => {
  assert.deepEqual([standard, switched].map(allowsCleartext), [false, true]);
  const [strict, lan] = [standard, switched].map(({ ios }) => ios.infoPlist.NSAppTransportSecurity);
  assert.deepEqual(strict, { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  assert.ok(lan.NSExceptionDomains["192.168.0.0/16"].NSExceptionAllowsInsecureHTTPLoads);
});

test("a build switch drops USE_EXACT_ALARM alone", () => {
  const expected = androidPermissions(standard).filter((name) => name !== "USE_EXACT_ALARM");
  assert.deepEqual(androidPermissions(switched), expected);
});

test("Android's storage cap is raised", () => {
  const cap = standard.android.gradleProperties.find(
    ({ key }) => key === "AsyncStorage_db_size_in_MB",
  );
  assert.equal(cap.value, "100");
});

test("the alarm is a PCM WAV short enough for an iOS notification", () => {
  const wav = readFileSync(new URL("assets/sounds/timer_alarm.wav", ROOT));
  assert.match(wav.toString("latin1", 0, 40), /^RIFF.{4}WAVEfmt .{20}data$/s);
  assert.equal(wav.readUInt16LE(20), 1);
  assert.equal(wav.readUInt32LE(40), wav.length - 44);
  assert.equal(wav.readUInt32LE(40) / wav.readUInt32LE(28), 25);
});
