import { lazy } from "react";
import DatePicker from "./DatePicker";

export const views = {
  DatePicker,
  VideoPlayer: lazy(() => import("./VideoPlayer.js")),
  PdfPages: lazy(() => import("./pdf/PdfPages")),
};
