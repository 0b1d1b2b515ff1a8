import { useStore } from "zustand";
import { useKitchen } from "../context/ServicesContext.js";

export const useIsOffline = () => useStore(useKitchen().sync.store, (sync) => sync.isOffline);
