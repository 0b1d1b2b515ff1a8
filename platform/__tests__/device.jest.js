import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { addNetworkStateListener } from "expo-network";
import { createDevice } from "../device";
import { enterAppState } from "./fakes/appState.js";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "es-MX", languageCode: "es" }],
}));

let device;

beforeEach(() => {
  jest.clearAllMocks();
  device = createDevice();
});

test("a refusal to keep the screen awake is made good on the next wake", async () => {
  jest.spyOn(console, "warn").mockReturnValueOnce();
  activateKeepAwakeAsync.mockRejectedValueOnce(
    new Error("The current activity is no longer available"),
  );
  await device.keepAwake(true);
  enterAppState("active");
  await new Promise((resolve) => setTimeout(resolve));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  await device.keepAwake(false);
  expect(deactivateKeepAwake).toHaveBeenCalledWith(...activateKeepAwakeAsync.mock.lastCall);
});

test("a recreated activity is kept awake again, though its tag is still held", async () => {
  const android = { holdsTag: false, staysOn: false };
  activateKeepAwakeAsync.mockImplementation(() => {
    if (!android.holdsTag) Object.assign(android, { holdsTag: true, staysOn: true });
  });
  deactivateKeepAwake.mockImplementation(() => {
    Object.assign(android, { holdsTag: false, staysOn: false });
  });
  await device.keepAwake(true);
  android.staysOn = false;
  enterAppState("active");
  await new Promise((resolve) => setTimeout(resolve));
  expect(android.staysOn).toBe(true);
});

test("a system prompt over the app is not sleep", () => {
  const heard = [];
  device.onWake(() => heard.push("wake"));
  device.onSleep(() => heard.push("sleep"));
  ["inactive", "background", "active"].forEach(enterAppState);
  expect(heard).toEqual(["sleep", "wake"]);
});

test("network listeners come and go over one native subscription", () => {
  const [gone, staying] = [jest.fn(), jest.fn()];
  device.onNetworkChange(gone)();
  device.onNetworkChange(staying);
  expect(addNetworkStateListener).toHaveBeenCalledTimes(1);
  addNetworkStateListener.mock.lastCall[0]({ isInternetReachable: false });
  expect([gone.mock.calls, staying.mock.calls]).toEqual([[], [[]]]);
});

test("a network state that is only repeated is no change", () => {
  const heard = jest.fn();
  device.onNetworkChange(heard);
  for (const isConnected of [true, true, false, false, true])
    addNetworkStateListener.mock.lastCall[0]({ isConnected });
  expect(heard).toHaveBeenCalledTimes(3);
});

test("the language has no region", () => {
  expect(device.language()).toBe("es");
});
