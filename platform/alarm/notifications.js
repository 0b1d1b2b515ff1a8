import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { notificationPrefix, planNotifications } from "./planNotifications.js";

// A channel's sound cannot be changed once it exists, so a new sound needs a new id.
const CHANNEL_ID = "timers-v1";
const SOUND = "timer_alarm.wav";

/** On screen the app rings by itself. */
export function hideNotificationsInForeground() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

export async function createChannel(name) {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    sound: SOUND,
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
}

export async function askToNotify() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return;
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export async function areNotificationsDenied() {
  const { status, granted, ios } = await Notifications.getPermissionsAsync();
  // Android can report the permission as granted while the app's notifications are switched off.
  if (status === "denied") return true;
  if (!granted) return false;
  if (Platform.OS !== "android") return ios?.allowsSound === false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (!channel) return false;
  // "Silent", one long press away on any alert, lowers the channel without blocking it.
  return channel.importance < Notifications.AndroidImportance.DEFAULT || !channel.sound;
}

function schedule({ identifier, at, title, body }) {
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: SOUND, interruptionLevel: "timeSensitive" },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL_ID,
    },
  });
}

/** Makes the system's pending and shown notifications match `alerts`. Calls must not overlap. */
export async function reconcileNotifications(alerts) {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const missing = new Map(
    planNotifications(alerts, Date.now()).map((plan) => [plan.identifier, plan]),
  );

  for (const { identifier, content } of pending) {
    const plan = missing.get(identifier);
    if (plan && plan.title === content.title) missing.delete(identifier);
    else await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // One refusal must not cost the other timers their alerts.
  for (const plan of missing.values())
    await schedule(plan).catch(reportFailure("schedule an alert"));

  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const isWanted = alerts.some((alert) =>
      request.identifier.startsWith(notificationPrefix(alert)),
    );
    if (!isWanted) await Notifications.dismissNotificationAsync(request.identifier);
  }
}
