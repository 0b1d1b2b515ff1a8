import { useNavigation, useRoute } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { numberLabel } from "../../../domain/amounts/present.js";
import { factorForTarget } from "../../../domain/amounts/scale.js";

export const isUsableFactor = (factor) => factor >= 0.001 && factor <= 1000;

/** "½×", "3×", "1.37×" */
export function factorLabel(factor) {
  const isTidy = Math.abs(factor * 24 - Math.round(factor * 24)) < 1e-9;
  return `${isTidy ? numberLabel(factor) : Number(factor.toPrecision(3))}×`;
}

/** How a spec sheet's amounts are shown. It starts at a prep item's target, if the units allow. */
export function useScale({ type, yieldText }, targetQty) {
  // In the address, so that a reload does not quietly put a half-made batch back to 1×.
  const { setParams } = useNavigation();
  const times = Number(useRoute().params.times);
  const chosenFactor = isUsableFactor(times) ? times : null;
  const [system, setSystem] = useState(null);
  return useMemo(() => {
    const liquidOunces = type === "cocktail";
    const targetFactor = targetQty ? factorForTarget(yieldText, targetQty, { liquidOunces }) : null;
    const factor = chosenFactor ?? targetFactor ?? 1;
    const missesTarget = Boolean(targetQty) && targetFactor === null && chosenFactor === null;
    const setFactor = (chosen) => setParams({ times: chosen });
    return { factor, system, liquidOunces, missesTarget, setFactor, setSystem };
  }, [type, yieldText, targetQty, chosenFactor, system, setParams]);
}
