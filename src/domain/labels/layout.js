import { shortDate, weekdayName } from "../dates.js";
import { labelSize } from "./stock.js";

const MM_PER_INCH = 25.4;
// Label stock wanders by about a millimetre as it feeds.
export const MARGIN_MM = 1.25;

/**
 * The label's size in dots and a box for each field. The wording is part of the format, which is
 * the same at every location, so it is not translated.
 */
export function layoutLabel({ item, chef, prepDate, expiresOn, location }, { size, dpi }) {
  const { widthMm, heightMm } = labelSize(size);
  const dots = (mm) => Math.round((mm * dpi) / MM_PER_INCH);
  const [width, height, margin] = [widthMm, heightMm, MARGIN_MM].map(dots);
  const innerWidth = width - 2 * margin;
  const innerHeight = height - 2 * margin;

  // Edges are percentages of the area inside the margins, and `largest` of its width.
  const area = ({ top, bottom, left = 0, right = 100, largest }) => {
    const across = (percent) => margin + Math.round((innerWidth * percent) / 100);
    const down = (percent) => margin + Math.round((innerHeight * percent) / 100);
    const [x, y] = [across(left), down(top)];
    return {
      box: { x, y, width: across(right) - x, height: down(bottom) - y },
      largest: (innerWidth * largest) / 100,
    };
  };
  // The sheet previews the label while a date is still missing.
  const dateText = (date) => (date ? shortDate(date) : "");

  const fields = {
    item: {
      text: item ?? "",
      weight: "bold",
      maxLines: 3,
      ...area({ top: 0, bottom: 29, largest: 17 }),
    },
    chef: {
      text: chef ?? "",
      weight: "bold",
      maxLines: 2,
      ...area({ top: 29.5, bottom: 44.5, largest: 9.5 }),
    },
    prepDate: {
      text: `Prep ${dateText(prepDate)}`,
      weight: "regular",
      ...area({ top: 45, bottom: 60.5, right: 50, largest: 8 }),
    },
    expiresOn: {
      text: `Exp ${dateText(expiresOn)}`,
      weight: "regular",
      align: "right",
      ...area({ top: 45, bottom: 60.5, left: 52, largest: 8 }),
    },
    killDay: {
      text: expiresOn ? weekdayName(expiresOn) : "",
      weight: "bold",
      align: "center",
      capitalsOnly: true,
      ...area({ top: 61, bottom: 86, largest: 18.5 }),
    },
    location: {
      text: location ?? "",
      weight: "regular",
      align: "center",
      maxLines: 2,
      ...area({ top: 88.5, bottom: 100, largest: 7 }),
    },
  };
  return { width, height, fields };
}
