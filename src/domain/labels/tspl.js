import { labelSize } from "./stock.js";
import { asciiBytes, joinBytes, statusFrom } from "./wire.js";

const PRINTING = 0x20;

export const tspl = {
  encode({ bitmap, copies, settings }) {
    const { widthMm, heightMm } = labelSize(settings.size);
    const header = [
      `SIZE ${widthMm} mm,${heightMm} mm`,
      "GAP 3 mm,0 mm",
      "DIRECTION 1,0",
      "CLS",
      `BITMAP 0,0,${bitmap.bytesPerRow},${bitmap.height},0,`,
    ].join("\r\n");
    // In TSPL a black dot is 0.
    const dots = bitmap.data.map((byte) => ~byte);
    return [joinBytes(asciiBytes(header), dots, asciiBytes(`\r\nPRINT 1,${copies}\r\n`))];
  },

  statusQuery: asciiBytes("\x1b!?"),
  readStatus(bytes) {
    if (bytes.length === 0) return null;
    // The answer is one byte, so whatever says more is not speaking TSPL.
    if (bytes.length > 1) return { cause: "fault" };
    const [bits] = bytes;
    return statusFrom({
      lidOpen: bits & 0x01,
      jammed: bits & 0x02,
      paperOut: bits & 0x04,
      ribbonOut: bits & 0x08,
      paused: bits & 0x10,
      fault: bits & ~PRINTING,
    });
  },
};
