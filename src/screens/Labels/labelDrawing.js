import { lazyModule } from "../../utils/lazyModule.js";

/** The label's glyph outlines stay off the start-up path. */
export const labelDrawing = lazyModule(() => import("../../domain/labels/drawLabel.js"));
