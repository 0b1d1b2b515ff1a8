import { useState } from "react";
import { useServices } from "../../../context/ServicesContext.js";

/** The id of what a form edits or creates. It holds across tries, so a lost reply makes no twin. */
export function useStableId(existingId) {
  const { device } = useServices();
  return useState(() => existingId ?? device.newId())[0];
}
