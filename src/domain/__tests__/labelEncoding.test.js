import assert from "node:assert/strict";
import { test } from "node:test";
import ReceiptPrinterEncoder from "@point-of-sale/receipt-printer-encoder";
import { commands } from "label-printer";
import sharp from "sharp";
import { ready } from "zpl-renderer-js";
import { createBitmap } from "../labels/bitmap.js";
import { drawLabel } from "../labels/drawLabel.js";
import { LANGUAGES } from "../labels/languages.js";
import { DEFAULT_PRINTER, labelSize } from "../labels/stock.js";
import { AIOLI, differingDots, EVERY_STOCK, greysOf } from "./labelDots.js";

const AWKWARD = { ...AIOLI, item: "Jalapeño a\\b ^XZ ~JA ^FS crème, 40 long", chef: "González" };

const encode = (language, bitmap, settings, copies = 1) =>
  Buffer.concat(LANGUAGES[language].encode({ bitmap, copies, settings }));

/** The label as an ordinary picture, widened to whole bytes as the other encoders need. */
function pictureOf(bitmap) {
  const { width, height, bytesPerRow } = bitmap;
  return sharp(greysOf(bitmap), { raw: { width, height, channels: 1 } })
    .extend({ right: bytesPerRow * 8 - width, background: "white" })
    .toColourspace("srgb")
    .ensureAlpha();
}

/** The image in a series of ESC/POS raster commands, each of which carries a band of it. */
function readRaster(bytes) {
  let rest = Buffer.from(bytes);
  const raster = { bytesPerRow: rest.readUInt16LE(4), dots: "" };
  while (rest.toString("latin1", 0, 4) === "\x1dv0\x00") {
    const end = 8 + raster.bytesPerRow * rest.readUInt16LE(6);
    raster.dots += rest.toString("latin1", 8, end);
    rest = rest.subarray(end);
  }
  return raster;
}

for (const stock of EVERY_STOCK) {
  const name = `${stock.size} at ${stock.dpi} dpi`;
  const bitmap = drawLabel(AWKWARD, stock);
  const [width, height] = [bitmap.bytesPerRow * 8, bitmap.height];
  const { widthMm, heightMm } = labelSize(stock.size);

  test(`ZPL, ${name}: zpl-renderer-js draws one label with the same dots`, async () => {
    const { api } = await ready;
    const zpl = encode("zpl", bitmap, stock).toString();
    const labels = await api.zplToBase64MultipleAsync(
      zpl,
      widthMm,
      heightMm,
      Math.round(stock.dpi / 25.4),
    );
    assert.equal(labels.length, 1);
    assert.equal(await differingDots(Buffer.from(labels[0], "base64"), bitmap), 0);
  });

  test(`TSPL, ${name}: label-printer makes the same bitmap bytes`, async () => {
    const png = `data:image/png;base64,${(await pictureOf(bitmap).png().toBuffer()).toString("base64")}`;
    const theirs = (await commands.tspl.TSPLBitmapCommand.forImageUrl(png, 0, 0)).commandBytes;
    const ours = encode("tspl", bitmap, stock, 3).toString("latin1");
    // Theirs has a space after the first comma, and ends its line with LF alone.
    const bitmapLine = Buffer.from(theirs).toString("latin1").replace("0, 0", "0,0").slice(0, -1);
    const setUp = `SIZE ${widthMm} mm,${heightMm} mm\r\nGAP 3 mm,0 mm\r\nDIRECTION 1,0\r\nCLS\r\n`;
    assert.ok(ours === `${setUp}${bitmapLine}\r\nPRINT 1,3\r\n`);
  });

  test(`ESC/POS, ${name}: receipt-printer-encoder makes the same raster`, async () => {
    const data = new Uint8ClampedArray(await pictureOf(bitmap).raw().toBuffer());
    const theirs = new ReceiptPrinterEncoder({
      language: "esc-pos",
      imageMode: "raster",
      columns: 48,
    })
      .image({ width, height, data }, width, height, "threshold")
      .encode();
    const [expected, actual] = [theirs, encode("escpos", bitmap, stock).subarray(2)].map(
      readRaster,
    );
    // Ours differs on purpose where the dots would spell a real-time command.
    const defused = ["\x04", "\x05", "\x14"].reduce(
      (dots, command) => dots.replaceAll(`\x10${command}`, `\x18${command}`),
      expected.dots,
    );
    assert.equal(actual.bytesPerRow, expected.bytesPerRow);
    assert.equal(actual.dots.length, bitmap.data.length);
    // Theirs adds white rows up to a multiple of eight.
    assert.ok(actual.dots.padEnd(defused.length, "\0") === defused);
  });
}

test("a quantity of 3 asks for three labels in every language", () => {
  const bitmap = drawLabel(AIOLI, DEFAULT_PRINTER);
  const job = (language) => encode(language, bitmap, DEFAULT_PRINTER, 3).toString("latin1");
  assert.ok(job("zpl").endsWith("^PQ3^XZ"));
  assert.ok(job("tspl").endsWith("PRINT 1,3\r\n"));
  assert.equal(job("escpos").split("\x1dVB\x00").length - 1, 3);
});

test("an ESC/POS image never spells a real-time command", () => {
  const bitmap = createBitmap(64, 1);
  bitmap.data.set([0x10, 0x04, 0x10, 0x05, 0x10, 0x14, 0x10, 0x06]);
  const image = encode("escpos", bitmap, DEFAULT_PRINTER).subarray(10, -4);
  assert.deepEqual([...image], [0x18, 0x04, 0x18, 0x05, 0x18, 0x14, 0x10, 0x06]);
});
