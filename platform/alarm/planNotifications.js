// iOS keeps 64 pending notifications and silently drops the rest.
const MOST_PENDING = 60;
const REPEAT_MS = 30_000;
// A time that has passed once the system sees it is dropped on Android and throws on iOS.
const LEAD_MS = 2000;

const upToSecond = (ms) => Math.ceil(ms / 1000) * 1000;

/** Starts the id of each of an alert's notifications. A timer that is extended gets new ids. */
export const notificationPrefix = ({ id, at }) => `timer:${id}:${at}:`;

/** Every timer's first notification, then repeats shared evenly among the timers up to the cap. */
export function planNotifications(alerts, now) {
  const earliest = now + LEAD_MS;
  const occurrence = (alert, repeat) => ({
    identifier: notificationPrefix(alert) + repeat,
    at: upToSecond(Math.max(earliest, alert.at + repeat * REPEAT_MS)),
    title: alert.title,
    body: alert.body,
  });
  const nextRepeat = (alert) => Math.max(1, Math.ceil((earliest - alert.at) / REPEAT_MS));

  const soonestFirst = [...alerts].sort((a, b) => a.at - b.at);
  const planned = soonestFirst.filter(({ at }) => at > now).map((alert) => occurrence(alert, 0));
  for (let round = 0; alerts.length > 0 && planned.length < MOST_PENDING; round++) {
    planned.push(...soonestFirst.map((alert) => occurrence(alert, nextRepeat(alert) + round)));
  }
  return planned.slice(0, MOST_PENDING);
}
