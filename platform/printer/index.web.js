import { bitmapPath } from "../../src/domain/labels/bitmap.js";
import { labelSize } from "../../src/domain/labels/stock.js";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { openPrintDialog } from "../browser/printDialog.js";

function labelPages({ bitmap, copies, settings }) {
  const { widthMm, heightMm } = labelSize(settings.size);
  const page = (dots) => `<svg viewBox="0 0 ${bitmap.width} ${bitmap.height}">${dots}</svg>`;
  return `<!doctype html>
    <style>
      @page { size: ${widthMm}mm ${heightMm}mm; margin: 0 }
      body { margin: 0 }
      svg { display: block; width: ${widthMm}mm; height: ${heightMm}mm; break-inside: avoid }
      svg + svg { break-before: page }
    </style>
    ${page(`<path id="dots" shape-rendering="crispEdges" d="${bitmapPath(bitmap)}"/>`)}
    ${page('<use href="#dots"/>').repeat(copies - 1)}`;
}

/** A browser has no TCP, and its print dialog never tells whether anything came out. */
export function createLabelPrinter() {
  return {
    needsAddress: false,
    async send(job) {
      try {
        await openPrintDialog(labelPages(job));
        return { outcome: "unconfirmed" };
      } catch (error) {
        reportFailure("open the print dialog")(error);
        return { outcome: "failed", cause: "fault", mayHavePrinted: false };
      }
    },
    check: async () => ({ outcome: "ready" }),
  };
}
