import { createRequire } from "node:module";
import sharp from "sharp";

/** One of Microsoft's Fluent Emoji (MIT) on a plain ground, as a PNG. */
export function drawPicture(name, ground) {
  const { icons } = createRequire(import.meta.url)("@iconify-json/fluent-emoji/icons.json");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="-7 -7 46 46">
    <rect x="-7" y="-7" width="46" height="46" fill="${ground}"/>${icons[name].body}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}
