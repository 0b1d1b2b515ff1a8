import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

export function createStorage() {
  const store = createStore("ninthpan", "values");
  const otherTabs = new BroadcastChannel("ninthpan-storage");
  return {
    getMany: async (wanted) => (await getMany(wanted, store)).map((value) => value ?? null),
    async setMany(entries) {
      await setMany(entries, store);
      otherTabs.postMessage(entries.map(([key]) => key));
    },
    removeMany: (unwanted) => delMany(unwanted, store),
    keys: () => keys(store),
    onWrittenElsewhere(callback) {
      const listener = ({ data }) => callback(data);
      otherTabs.addEventListener("message", listener);
      return () => otherTabs.removeEventListener("message", listener);
    },
  };
}
