import { Mutex } from "async-mutex";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { onSleep, onWake } from "../device/appState.js";
import {
  areNotificationsDenied,
  askToNotify,
  createChannel,
  hideNotificationsInForeground,
  reconcileNotifications,
} from "./notifications.js";
import { createSpeaker } from "./speaker.js";
import { readVolume } from "./volume.js";
import { createWarning } from "./warning.js";
import { createWatchdog } from "./watchdog.js";

// The first reading on iOS can be a false zero.
const LOW_READINGS_TO_WARN = 2;

function serialised(task, work) {
  const inOrder = new Mutex();
  return () => inOrder.runExclusive(work).catch(reportFailure(task));
}

export function createAlarm() {
  const { setWarning, onWarning } = createWarning();
  let ringing = false;
  // Null until the saved timers are known, so that an early wake cannot cancel their alerts.
  let alerts = null;
  let lowReadings = 0;
  let denied = false;
  let hasAsked = false;

  const isInUse = () => ringing || alerts?.length > 0;

  function updateWarning() {
    if (!isInUse()) setWarning(null);
    else if (lowReadings >= LOW_READINGS_TO_WARN) setWarning("muted");
    else setWarning(denied ? "notificationsDenied" : null);
  }

  const matchPlayback = serialised(
    "sound the alarm",
    createSpeaker(() => ringing),
  );
  const matchNotifications = serialised("update timer alerts", async () => {
    if (alerts) await reconcileNotifications(alerts);
    denied = await areNotificationsDenied();
    updateWarning();
  });
  const setWatching = createWatchdog(async () => {
    if (ringing) matchPlayback();
    lowReadings = (await readVolume()) === "low" ? lowReadings + 1 : 0;
    updateWarning();
  });

  function updateWatch() {
    if (!isInUse()) lowReadings = 0;
    setWatching(isInUse());
    updateWarning();
  }

  hideNotificationsInForeground();
  onWake(matchPlayback);
  onWake(matchNotifications);
  // Repeats get used up while the app rings on screen, so they are topped up on leaving.
  onSleep(matchNotifications);

  return {
    setRinging(on) {
      ringing = on;
      updateWatch();
      return matchPlayback();
    },
    scheduleAlerts(wanted) {
      alerts = wanted;
      updateWatch();
      return matchNotifications();
    },
    async prepare({ channelName }) {
      // Android shows its permission prompt only once a channel exists.
      await createChannel(channelName).catch(reportFailure("create the timer channel"));
      if (!hasAsked) {
        hasAsked = true;
        await askToNotify().catch(reportFailure("ask to send notifications"));
      }
      await matchNotifications();
    },
    unlock: matchPlayback,
    onWarning,
  };
}
