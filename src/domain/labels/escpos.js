import { joinBytes, statusFrom } from "./wire.js";

const DLE = 0x10;
const EOT = 0x04;
const REAL_TIME_COMMANDS = [EOT, 0x05, 0x14];
const INITIALIZE = [0x1b, 0x40];
const RASTER_IMAGE = [0x1d, 0x76, 0x30, 0x00];
const FEED_AND_CUT = [0x1d, 0x56, 0x42, 0x00];

const littleEndian = (number) => [number & 0xff, number >> 8];
const isStatusByte = (byte) => (byte & 0x93) === 0x12;

/** A printer obeys real-time commands even inside an image, so such a pair gains one black dot. */
function withoutCommands(data) {
  return data.map((byte, index) =>
    byte === DLE && REAL_TIME_COMMANDS.includes(data[index + 1]) ? DLE | 0x08 : byte,
  );
}

export const escpos = {
  // ESC/POS has no copy count, so each label is sent, and confirmed, by itself.
  encode({ bitmap, copies }) {
    const label = joinBytes(
      RASTER_IMAGE,
      littleEndian(bitmap.bytesPerRow),
      littleEndian(bitmap.height),
      withoutCommands(bitmap.data),
      FEED_AND_CUT,
    );
    return [joinBytes(INITIALIZE, label), ...Array(copies - 1).fill(label)];
  },

  statusQuery: Uint8Array.of(DLE, EOT, 1, DLE, EOT, 2, DLE, EOT, 4),
  readStatus(bytes) {
    if (bytes.length < 3) return null;
    if (bytes.length > 3 || !bytes.every(isStatusByte)) return { cause: "fault" };
    const [printer, offlineReason, paper] = bytes;
    return statusFrom({
      lidOpen: offlineReason & 0x04,
      paperOut: offlineReason & 0x20 || paper & 0x60,
      fault: offlineReason & 0x40 || printer & 0x08,
    });
  },
};
