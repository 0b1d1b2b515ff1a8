import * as SecureStore from "expo-secure-store";
import { createSecrets } from "../secrets";
import { createStorage } from "../storage";
import { disk } from "./fakes/asyncStorage.js";

const mockKeychain = new Map();

jest.mock("@react-native-async-storage/async-storage", () => require("./fakes/asyncStorage.js"));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key)?.value ?? null),
  setItemAsync: async (key, value, options) => mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

const storage = createStorage();
const secrets = createSecrets();

beforeEach(() => {
  Object.assign(disk, { rows: new Map(), capacity: Infinity });
  mockKeychain.clear();
});

test("values come back in the order asked, with null for a missing one", async () => {
  await storage.setMany(Object.entries({ a: "1", b: "2", c: "3" }));
  await storage.removeMany(["b"]);
  await Promise.all([storage.setMany([]), storage.removeMany([])]);
  expect(await storage.getMany(["c", "b", "a"])).toEqual(["3", null, "1"]);
  expect(await storage.keys()).toEqual(["a", "c"]);
});

test("a value that Android could not read back is refused, and the old one kept", async () => {
  await storage.setMany([["bucket", "old"]]);
  await expect(storage.setMany([["bucket", "ñ".repeat(1_100_000)]])).rejects.toThrow("Too large");
  expect(await storage.getMany(["bucket"])).toEqual(["old"]);
});

test("one value that cannot be read does not cost the others", async () => {
  jest.spyOn(console, "warn").mockReturnValueOnce();
  disk.rows.set("bucket", "x".repeat(3_000_000)).set("timers", "[]");
  expect(await storage.getMany(["bucket", "timers"])).toEqual([null, "[]"]);
});

test("a write that fails halfway rejects", async () => {
  disk.capacity = 5;
  await expect(storage.setMany(Object.entries({ a: "1234", b: "5678" }))).rejects.toThrow("full");
});

test("a secret lives in this device's keychain alone, until removed", async () => {
  await secrets.set("token.1", "abc");
  expect(await secrets.get("token.1")).toBe("abc");
  expect(mockKeychain.get("token.1").keychainAccessible).toBe("thisDeviceOnly");
  expect([...disk.rows.values()]).not.toContain("abc");
  expect(await storage.keys()).toEqual([]);
  await secrets.remove("token.1");
  expect([mockKeychain.size, disk.rows.size]).toEqual([0, 0]);
});

test("a secret left by an earlier install is discarded", async () => {
  await secrets.set("token.1", "abc");
  disk.rows.clear();
  expect(await secrets.get("token.1")).toBe(null);
  expect(mockKeychain.size).toBe(0);
});

test("a secret that cannot be decrypted reads as missing", async () => {
  jest.spyOn(console, "warn").mockReturnValueOnce();
  await secrets.set("token.1", "abc");
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));
  expect(await secrets.get("token.1")).toBe(null);
});
