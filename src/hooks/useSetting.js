import { useStore } from "zustand";
import { useKitchen } from "../context/ServicesContext.js";

export const useSetting = (name) => useStore(useKitchen().settings.store, (state) => state[name]);
