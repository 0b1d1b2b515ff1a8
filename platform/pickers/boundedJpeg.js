import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const LONGEST_SIDE = 2048;
const QUALITY = 0.85;

/** Re-encodes a photo upright, since an iPhone's HEIC is a format that the server cannot read. */
export async function boundedJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The picker's own width and height can be those from before rotation.
    image = await context.renderAsync();
    const side = image.width >= image.height ? "width" : "height";
    if (image[side] > LONGEST_SIDE) {
      const original = image;
      image = await context.resize({ [side]: LONGEST_SIDE }).renderAsync();
      original.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}
