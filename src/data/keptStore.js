import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

/** A stored field of the wrong type gives way to its default, or the app could never start again. */
function mended(stored, initial) {
  const isSound = ([key, value]) =>
    initial[key] === null || value?.constructor === initial[key]?.constructor;
  return { ...initial, ...Object.fromEntries(Object.entries(stored ?? {}).filter(isSound)) };
}

/** A zustand store that is kept on the device. `prepare(state)` runs before a loaded state shows. */
export function createKeptStore(records, name, initial, prepare) {
  async function getItem() {
    const state = mended((await records.readKept(name))?.state, initial);
    await prepare?.(state);
    return { state };
  }
  const storage = { getItem, setItem: records.keep };
  const store = createStore(persist(() => initial, { name, storage, skipHydration: true }));

  return {
    store,

    async load() {
      await store.persist.rehydrate();
      // zustand swallows a failed read, and the next write would put defaults over the real state.
      if (!store.persist.hasHydrated()) throw new Error(`Could not read the stored ${name}`);
    },

    followOtherTabs: () => records.onWrittenElsewhere(name, () => store.persist.rehydrate()),
  };
}
