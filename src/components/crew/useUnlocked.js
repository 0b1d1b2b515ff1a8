import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { timeUntilLock } from "../../data/crew/selectors.js";
import ProveDialog from "./ProveDialog.js";

/** Wraps an action so that, on a shared device left idle, the current person must prove it is them. */
export function useUnlocked() {
  const { crew, settings } = useKitchen();
  const overlays = useOverlays();
  return (action) =>
    async (...args) => {
      const state = crew.store.getState();
      const isLocked = timeUntilLock(state, settings.get(), Date.now()) === 0;
      if (isLocked && !(await overlays.open(ProveDialog, { personId: state.currentId }))) return;
      crew.noteActivity();
      await action(...args);
    };
}
