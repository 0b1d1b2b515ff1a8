// expo-notifications, with the limits of both systems.

export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const system = {};

export function resetNotifications() {
  Object.assign(system, {
    pending: new Map(),
    shown: new Set(),
    channels: new Map(),
    status: "undetermined",
    answer: "granted",
    isSwitchedOff: false,
    prompts: 0,
  });
}

export const setNotificationHandler = (handler) => Object.assign(system, handler);
export const setNotificationChannelAsync = async (id, channel) => system.channels.set(id, channel);
export const getNotificationChannelAsync = async (id) => system.channels.get(id) ?? null;
export const getAllScheduledNotificationsAsync = async () => [...system.pending.values()];
export const cancelScheduledNotificationAsync = async (id) => system.pending.delete(id);
export const dismissNotificationAsync = async (id) => system.shown.delete(id);
export const getPresentedNotificationsAsync = async () =>
  [...system.shown].map((identifier) => ({ request: { identifier } }));

export async function getPermissionsAsync() {
  const status = system.isSwitchedOff ? "denied" : system.status;
  return { status, granted: system.status === "granted", canAskAgain: true };
}

export async function requestPermissionsAsync() {
  Object.assign(system, { status: system.answer, prompts: system.prompts + 1 });
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const wholeSeconds = Math.floor(request.trigger.date / 1000) * 1000;
  if (wholeSeconds <= Date.now()) throw new Error("time interval must be greater than 0");
  if (system.pending.size < 64) system.pending.set(request.identifier, request);
}
