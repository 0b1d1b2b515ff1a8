import sharp from "sharp";
import { LABEL_SIZES, PRINTER_DPIS } from "../labels/stock.js";

export const AIOLI = {
  item: "Aioli",
  chef: "Marisol Peña",
  prepDate: "2027-01-10",
  expiresOn: "2027-01-13",
  location: "Harbor Street",
};

export const EVERY_STOCK = LABEL_SIZES.flatMap(({ id }) =>
  PRINTER_DPIS.map((dpi) => ({ size: id, dpi })),
);

/** One byte a dot, 0 for black and 255 for white, read without any of the label code. */
export function greysOf({ width, height, bytesPerRow, data }) {
  const greys = Buffer.alloc(width * height, 255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[y * bytesPerRow + (x >> 3)] & (0x80 >> (x % 8))) greys[y * width + x] = 0;
    }
  }
  return greys;
}

/** How many dots of a PNG or SVG, or of the middle of a wider one, differ from the bitmap's. */
export async function differingDots(picture, bitmap) {
  const { width, height } = bitmap;
  const left = ((await sharp(picture).metadata()).width - width) >> 1;
  const seen = await sharp(picture)
    .extract({ left, top: 0, width, height })
    .flatten({ background: "white" })
    .greyscale()
    .raw()
    .toBuffer();
  return greysOf(bitmap).reduce((count, grey, index) => count + (grey !== seen[index]), 0);
}
