import { createContext, use } from "react";

/** Holds `{services, kitchen, overlays}`: what the entry point handed in, and what was built on it. */
export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext).services;

export const useKitchen = () => use(ServicesContext).kitchen;

export const useOverlays = () => use(ServicesContext).overlays;
