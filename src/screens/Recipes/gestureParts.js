import { deferred } from "../../components/deferred.js";
import WaitingSheet from "../../components/overlays/WaitingSheet.js";
import { lazyModule } from "../../utils/lazyModule.js";

/** The gesture and animation libraries are a third of the app's code. */
export const gestureParts = lazyModule(() => import("./gestures/index.js"));

export const SpanishCard = deferred(gestureParts, "SpanishCard", WaitingSheet);
export const LinkedReviewer = deferred(gestureParts, "LinkedReviewer", WaitingSheet);
