import { useStore } from "zustand";
import { useKitchen } from "../context/ServicesContext.js";
import { activeLocationOf, currentPersonOf, isSharedDevice } from "../data/crew/selectors.js";
import { hasRole } from "../domain/access.js";
import { useSetting } from "./useSetting.js";

export const useCrew = (selector) => useStore(useKitchen().crew.store, selector);

export const usePerson = () => useCrew(currentPersonOf);

export function useHasRole(role) {
  return useCrew((crew) => Boolean(crew.currentId) && hasRole(currentPersonOf(crew), role));
}

export function useLocation() {
  const locationId = useSetting("locationId");
  return useCrew((crew) => activeLocationOf(crew, { locationId }));
}

export function useIsShared() {
  const shared = useSetting("shared");
  return useCrew((crew) => isSharedDevice(crew, { shared }));
}
