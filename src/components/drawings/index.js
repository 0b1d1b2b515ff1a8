export { drawLabel } from "../../domain/labels/drawLabel.js";
export { default as LabelDots } from "./LabelDots.js";
export { default as Ring } from "./Ring.js";
