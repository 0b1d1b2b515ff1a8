/** One bit a dot: black is 1, the high bit is leftmost, and each row is padded to a byte with 0. */
export function createBitmap(width, height) {
  const bytesPerRow = Math.ceil(width / 8);
  return { width, height, bytesPerRow, data: new Uint8Array(bytesPerRow * height) };
}

/** Blackens `runs`, a flat list of (row, start, end) with `end` exclusive, shifted by (x, y). */
export function fillRuns({ data, bytesPerRow }, runs, x, y) {
  for (let index = 0; index < runs.length; index += 3) {
    const rowStart = (y + runs[index]) * bytesPerRow;
    const firstDot = x + runs[index + 1];
    const lastDot = x + runs[index + 2] - 1;
    const lastByte = rowStart + (lastDot >> 3);
    let mask = 0xff >> (firstDot & 7);
    for (let byte = rowStart + (firstDot >> 3); byte < lastByte; byte++) {
      data[byte] |= mask;
      mask = 0xff;
    }
    data[lastByte] |= mask & (0xff << (7 - (lastDot & 7)));
  }
}

/** One SVG path that, filled in a `0 0 width height` view box, covers exactly the black dots. */
export function bitmapPath({ data, bytesPerRow, height }) {
  let path = "";
  for (let y = 0; y < height; y++) {
    let runStart = -1;
    // The extra white byte ends a run that touches the right edge.
    for (let column = 0; column <= bytesPerRow; column++) {
      const byte = column < bytesPerRow ? data[y * bytesPerRow + column] : 0;
      if (byte === (runStart < 0 ? 0 : 0xff)) continue;
      for (let x = column * 8, mask = 0x80; mask > 0; x++, mask >>= 1) {
        if (byte & mask) {
          if (runStart < 0) runStart = x;
        } else if (runStart >= 0) {
          path += `M${runStart} ${y}H${x}v1H${runStart}z`;
          runStart = -1;
        }
      }
    }
  }
  return path;
}
