import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import pLimit from "p-limit";
import sharp from "sharp";
import { LIMITS } from "../../src/constants/limits.js";
import { invalid } from "../errors.js";

const EDGES = { photo: { full: 2048, thumb: 480 }, logo: { full: 512, thumb: 256 } };
// An interlaced picture cannot be read a strip at a time, and takes up to 8 bytes a pixel.
const INTERLACED_PIXELS = 25_000_000;
const decoding = pLimit(1);
// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

function damaged() {
  throw invalid("file", "Is a damaged picture", "damaged_file");
}

async function assertFitsInMemory(source) {
  const header = await sharp(source, { limitInputPixels: false }).metadata().catch(damaged);
  const limit = header.isProgressive ? INTERLACED_PIXELS : LIMITS.photoPixels;
  if (header.width * header.height <= limit) return;
  throw invalid("file", `May have at most ${limit / 1e6} megapixels`, "too_many_pixels");
}

function shrink(input, kind, size) {
  const edge = EDGES[kind][size];
  const image = sharp(input, { failOn: "error" })
    .autoOrient()
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true });
  const encoded =
    kind === "logo" ? image.png() : image.flatten({ background: "white" }).jpeg({ quality: 82 });
  return decoding(() => encoded.toBuffer().catch(damaged));
}

/** Draws a picture again, upright and bounded. sharp leaves all metadata behind. */
export async function redrawImage(source, kind, folder) {
  await assertFitsInMemory(source);
  const paths = { full: join(folder, "full"), thumb: join(folder, "thumb") };
  const full = await shrink(source, kind, "full");
  await writeFile(paths.full, full);
  await writeFile(paths.thumb, await shrink(full, kind, "thumb"));
  return { paths, mimeType: kind === "logo" ? "image/png" : "image/jpeg" };
}
