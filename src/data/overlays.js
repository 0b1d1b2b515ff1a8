import { createStore } from "zustand/vanilla";

/** The open sheets and dialogs, topmost last, and the current toast. */
export function createOverlays() {
  const store = createStore(() => ({ stack: [], toast: null }));
  const stack = () => store.getState().stack;
  const inputListeners = new Set();
  let count = 0;

  return {
    store,

    /** Shows a component, and resolves with whatever it passes to its `onClose`. */
    open(Component, props) {
      // A wet finger's second tap must not open a twin.
      if (stack().at(-1)?.Component === Component) return Promise.resolve(undefined);
      const key = ++count;
      return new Promise((resolve) => {
        function close(result) {
          store.setState({ stack: stack().filter((overlay) => overlay.key !== key) });
          resolve(result);
        }
        store.setState({ stack: [...stack(), { key, Component, props, close }], toast: null });
      });
    },

    /** `above` spares the overlay with that `onClose`, and those under it. */
    closeAll({ above } = {}) {
      const spared = stack().findIndex(({ close }) => close === above);
      stack()
        .slice(spared + 1)
        .forEach(({ close }) => close());
    },

    /** A screen's sheets go with it, but for one whose props say that it `outlivesScreen`. */
    leaveScreen: () => stack().forEach(({ props, close }) => props?.outlivesScreen || close()),

    /** Hears every touch and key press, on a screen or on a sheet over it. */
    onInput(listener) {
      inputListeners.add(listener);
      return () => void inputListeners.delete(listener);
    },
    reportInput: () => inputListeners.forEach((listener) => listener()),

    /** `action` is an optional `{label, onPress}`, such as Undo. */
    toast: (message, action) => store.setState({ toast: { message, action } }),
    hideToast: () => store.setState({ toast: null }),
  };
}
