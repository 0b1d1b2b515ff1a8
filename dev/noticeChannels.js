import { createStore } from "zustand/vanilla";
import { MINUTE } from "../src/constants/time.js";
import { reportFailure } from "../src/utils/reportFailure.js";

/** A NoticeChannel that asks for unacknowledged updates on launch and every minute. */
export function createPollingChannel(http) {
  const heard = createStore(() => ({ items: [] }));
  return {
    onNotice: (callback) =>
      heard.subscribe(({ items }) => items.length > 0 && callback(["recipes", "updates"])),

    register({ token, ...params }) {
      const request = { method: "GET", path: "/updates/unacknowledged", params, token };
      const poll = () =>
        http.request(request).then(heard.setState, reportFailure("poll for updates"));
      const interval = setInterval(poll, MINUTE);
      poll();
      return () => clearInterval(interval);
    },
  };
}

/** Lets the dev panel change between channels while the app runs. */
export function createSwitchableChannel(channels) {
  const names = Object.keys(channels);
  const store = createStore(() => ({ names, inUse: names[0] }));
  return {
    store,

    onNotice(callback) {
      const stops = Object.values(channels).map((channel) => channel.onNotice(callback));
      return () => stops.forEach((stop) => stop());
    },

    register(listener) {
      let end = channels[store.getState().inUse].register(listener);
      const stopFollowing = store.subscribe(({ inUse }) => {
        end();
        end = channels[inUse].register(listener);
      });
      return () => {
        stopFollowing();
        end();
      };
    },
  };
}
