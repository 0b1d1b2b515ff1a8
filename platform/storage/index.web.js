import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

export function createStorage() {
  const store = createStore("ninthpan", "values");
  return {
    getMany: async (wanted) => (await getMany(wanted, store)).map((value) => value ?? null),
    setMany: (entries) => setMany(entries, store),
    removeMany: (unwanted) => delMany(unwanted, store),
    keys: () => keys(store),
  };
}
