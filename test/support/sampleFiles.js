import { crc32 } from "node:zlib";
import sharp from "sharp";

export const PDF = Buffer.from("%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n");

export const picture = (width = 60, height = 40, background = "white") =>
  sharp({ create: { width, height, channels: 3, background } });

export const photo = () => picture().jpeg().toBuffer();

/** The head of an MP4, then bytes that tell their own offset. */
export function video(size = 1000) {
  const bytes = Buffer.alloc(size, Buffer.from(Array.from({ length: 251 }, (_, at) => at)));
  bytes.write("\0\0\0\x18ftypmp42\0\0\0\0mp42isom", "latin1");
  return bytes;
}

/** A tiny PNG whose header claims a square of any size. */
export async function pixelBomb(edge) {
  const bytes = await picture().png().toBuffer();
  bytes.writeUInt32BE(edge, 16);
  bytes.writeUInt32BE(edge, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

export function recipeSheet(count) {
  const rows = Array.from({ length: count }, (_, at) => `Stock ${at},2 qt water,Simmer.`);
  return ["Name,Ingredients,Procedure", ...rows].join("\n");
}
