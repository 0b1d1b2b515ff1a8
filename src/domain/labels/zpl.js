import { asciiBytes, replyText, statusFrom } from "./wire.js";

const STX = "\x02";
const ETX = "\x03";
const HEX = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).toUpperCase().padStart(2, "0"),
);
const DPI_BY_DOTS_PER_MM = { 6: 152, 8: 203, 12: 300, 24: 600 };

/** "g" to "z" repeat the next digit 20 to 400 times, and "G" to "Y" 1 to 19 times. */
function shortenRun(run) {
  const letter = (count, first) =>
    count ? String.fromCharCode(first.charCodeAt(0) + count - 1) : "";
  return letter(Math.floor(run.length / 20), "g") + letter(run.length % 20, "G") + run[0];
}

function compressRows({ data, bytesPerRow, height }) {
  const rows = Array.from({ length: height }, (_, y) =>
    data
      .subarray(y * bytesPerRow, (y + 1) * bytesPerRow)
      .reduce((hex, byte) => hex + HEX[byte], ""),
  );
  // ":" repeats the row above and "," leaves the rest of a row white.
  return rows
    .map((row, y) =>
      row === rows[y - 1] ? ":" : row.replace(/(00)+$/, ",").replace(/(.)\1{2,399}/g, shortenRun),
    )
    .join("");
}

function completeFrames(bytes) {
  return replyText(bytes)
    .split(STX)
    .slice(1)
    .filter((frame) => frame.includes(ETX))
    .map((frame) => frame.slice(0, frame.indexOf(ETX)));
}

function readHostStatus(frames) {
  const start = frames.findIndex((frame) => /^\d+(,\d+){11}$/.test(frame));
  if (start < 0 || frames.length < start + 3) return null;
  if (!/^\w+(,\w+){10}$/.test(frames[start + 1])) return { cause: "fault" };

  const raised = (frame) => frame.split(",").map((field) => Number(field) !== 0);
  const [, paperOut, paused, , , bufferFull, diagnosticMode, , , corruptRam, , tooHot] = raised(
    frames[start],
  );
  const [, , lidOpen, noRibbon, usesRibbon] = raised(frames[start + 1]);
  return statusFrom({
    lidOpen,
    paperOut,
    ribbonOut: noRibbon && usesRibbon,
    fault: bufferFull || diagnosticMode || corruptRam || tooHot,
    paused,
  });
}

/** An error report can only name a fault. A clean one may be a late answer, and confirms nothing. */
function readErrorReport(frames) {
  const report = /ERRORS:\s+1\s+[\dA-F]{8}\s+([\dA-F]{8})/i.exec(frames.join());
  if (!report) return null;
  const bits = parseInt(report[1], 16);
  return statusFrom({
    lidOpen: bits & 0x4,
    paperOut: bits & 0x1,
    ribbonOut: bits & 0x2,
    jammed: bits & 0x1008,
    paused: bits & 0x10000,
    fault: true,
  });
}

export const zpl = {
  encode({ bitmap, copies }) {
    const { width, height, bytesPerRow, data } = bitmap;
    const graphic = `^GFA,${data.length},${data.length},${bytesPerRow},${compressRows(bitmap)}`;
    return [asciiBytes(`^XA^PW${width}^LL${height}^LH0,0^FO0,0${graphic}^FS^PQ${copies}^XZ`)];
  },

  statusQuery: asciiBytes("~HS"),
  // A Zebra that is out of labels or has its lid open may ignore ~HS and still answer this.
  faultQuery: asciiBytes("~HQES"),
  readStatus(bytes) {
    const frames = completeFrames(bytes);
    return readErrorReport(frames) ?? readHostStatus(frames);
  },

  identityQuery: asciiBytes("~HI"),
  readIdentity(bytes) {
    const [frame] = completeFrames(bytes);
    if (frame === undefined) return null;
    const [model, , dotsPerMm] = frame.split(",");
    const dpi = DPI_BY_DOTS_PER_MM[parseInt(dotsPerMm, 10)];
    return dpi ? { model: model.trim(), dpi } : {};
  },
};
