import { DEFAULT_PRINTER } from "../domain/labels/stock.js";
import { foldText } from "../utils/text.js";
import { createKeptStore } from "./keptStore.js";

const RECENT_LABELS = 8;

/** What belongs to this device, whoever is signed in. */
export function createSettings(records, device) {
  const { store, load, followOtherTabs } = createKeptStore(records, "settings", {
    deviceId: null,
    deviceName: "",
    shared: false,
    language: null,
    locationId: null,
    printer: DEFAULT_PRINTER,
    // Server time minus this device's, as last measured.
    clockOffset: 0,
    recentLabels: [],
    lastTimerSeconds: {},
    readNoticeIds: [],
  });

  return {
    store,
    followOtherTabs,
    get: store.getState,
    set: (values) => store.setState(values),

    async load({ isTablet }) {
      await load();
      if (!store.getState().deviceId)
        store.setState({ deviceId: device.newId(), shared: isTablet });
    },

    rememberLabel(label) {
      const isOther = ({ item }) => foldText(item) !== foldText(label.item);
      const others = store.getState().recentLabels.filter(isOther);
      store.setState({ recentLabels: [label, ...others].slice(0, RECENT_LABELS) });
    },
  };
}
