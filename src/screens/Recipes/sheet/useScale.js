import { useMemo, useState } from "react";
import { numberLabel } from "../../../domain/amounts/present.js";
import { factorForTarget } from "../../../domain/amounts/scale.js";

/** "½×", "3×", "1.37×" */
export function factorLabel(factor) {
  const isTidy = Math.abs(factor * 24 - Math.round(factor * 24)) < 1e-9;
  return `${isTidy ? numberLabel(factor) : Number(factor.toPrecision(3))}×`;
}

/** How a spec sheet's amounts are shown. It starts at a prep item's target, if the units allow. */
export function useScale({ type, yieldText }, targetQty) {
  const [chosenFactor, setFactor] = useState(null);
  const [system, setSystem] = useState(null);
  return useMemo(() => {
    const liquidOunces = type === "cocktail";
    const targetFactor = targetQty ? factorForTarget(yieldText, targetQty, { liquidOunces }) : null;
    const factor = chosenFactor ?? targetFactor ?? 1;
    const missesTarget = Boolean(targetQty) && targetFactor === null && chosenFactor === null;
    return { factor, system, liquidOunces, missesTarget, setFactor, setSystem };
  }, [type, yieldText, targetQty, chosenFactor, system]);
}
