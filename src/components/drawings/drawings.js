import { lazyModule } from "../../utils/lazyModule.js";

/** The label's glyph outlines and the SVG library stay off the start-up path. */
export const drawings = lazyModule(() => import("./index.js"));
