import { lazy } from "react";
import DatePicker from "./DatePicker";
import Photo from "./Photo";

export const views = {
  DatePicker,
  Photo,
  VideoPlayer: lazy(() => import("./VideoPlayer.js")),
  PdfPages: lazy(() => import("./pdf/PdfPages")),
};
