import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import pLimit from "p-limit";
import sharp from "sharp";
import { LIMITS } from "../../src/constants/limits.js";
import { invalid } from "../errors.js";

const EDGES = { photo: { full: 2048, thumb: 480 }, logo: { full: 512, thumb: 256 } };
const decoding = pLimit(2);
// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

function unreadable(error) {
  const megapixels = LIMITS.photoPixels / 1e6;
  throw /pixel limit/.test(error.message)
    ? invalid("file", `May have at most ${megapixels} megapixels`, "too_many_pixels")
    : invalid("file", "Is a damaged picture", "damaged_file");
}

/** Draws a picture again, upright and bounded. sharp leaves all metadata behind. */
export async function redrawImage(source, kind, folder) {
  const paths = {};
  for (const [size, edge] of Object.entries(EDGES[kind])) {
    const image = sharp(source, { limitInputPixels: LIMITS.photoPixels, failOn: "error" })
      .autoOrient()
      .resize(edge, edge, { fit: "inside", withoutEnlargement: true });
    const encoded =
      kind === "logo" ? image.png() : image.flatten({ background: "white" }).jpeg({ quality: 82 });
    paths[size] = join(folder, size);
    await writeFile(paths[size], await decoding(() => encoded.toBuffer().catch(unreadable)));
  }
  return { paths, mimeType: kind === "logo" ? "image/png" : "image/jpeg" };
}
