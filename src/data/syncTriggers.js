import { MINUTE, SECOND } from "../constants/time.js";
import { activeLocationOf } from "./crew/selectors.js";

const POLL_INTERVAL = MINUTE;
const OFFLINE_RETRY_INTERVAL = 10 * SECOND;

/** Syncs on launch, on each push, on foreground and every minute. Gives a function that stops. */
export function keepInSync({ sync, crew, settings, localCopy }, { noticeChannel, device }) {
  let registered = {};

  function followLocation() {
    const locationId = activeLocationOf(crew.store.getState(), settings.get())?.id ?? null;
    const token = crew.tokenFor(locationId);
    if (locationId === registered.locationId && token === registered.token) return;
    if (locationId !== localCopy.store.getState().locationId) sync.moveTo(locationId);

    registered.end?.();
    const { deviceId } = settings.get();
    const end = token && noticeChannel.register({ token, locationId, deviceId });
    registered = { locationId, token, end };
    sync.run();
  }

  const syncAll = () => sync.run();
  const poll = setInterval(syncAll, POLL_INTERVAL);
  const retry = setInterval(
    () => sync.store.getState().isOffline && syncAll(),
    OFFLINE_RETRY_INTERVAL,
  );
  const stops = [
    crew.store.subscribe(followLocation),
    settings.store.subscribe(followLocation),
    noticeChannel.onNotice(sync.run),
    device.onWake(syncAll),
    device.onNetworkChange(syncAll),
    () => [poll, retry].forEach((interval) => clearInterval(interval)),
    () => registered.end?.(),
  ];
  followLocation();
  return () => stops.forEach((stop) => stop());
}
