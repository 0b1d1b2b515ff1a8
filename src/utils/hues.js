import { HUES } from "../constants/colors.js";
import { slotOf } from "./collections.js";

const PALETTE = Object.values(HUES);

/** A category or station keeps one colour on every screen and device. */
export const hueOf = (name) => PALETTE[slotOf(name, PALETTE.length)];
