import { createStore } from "zustand/vanilla";

/** The alarm's current warning. A new subscriber hears it at once, and then each change. */
export function createWarning() {
  const store = createStore(() => null);
  return {
    setWarning: (warning) => store.setState(warning, true),
    onWarning(callback) {
      callback(store.getState());
      return store.subscribe((warning) => callback(warning));
    },
  };
}
