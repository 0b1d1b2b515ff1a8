import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useKitchen } from "../context/ServicesContext.js";
import { isWaiting } from "../data/outbox/outbox.js";
import { worksAt } from "../domain/access.js";
import { usePerson } from "./useCrew.js";

/** The outbox outlives sign-outs, and a person sees only their own locations' part of it. */
function useOwnEntries(select) {
  const person = usePerson();
  const isOwn = ({ locationId }) => person && worksAt(person, locationId);
  return useStore(
    useKitchen().outbox.store,
    useShallow(({ entries }) => select(entries.filter(isOwn))),
  );
}

export const useWaitingCount = () => useOwnEntries((entries) => entries.filter(isWaiting).length);

export const useRefusedWrites = () =>
  useOwnEntries((entries) => entries.filter((entry) => entry.refusal));
