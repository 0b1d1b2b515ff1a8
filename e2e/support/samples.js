import { randomUUID } from "node:crypto";
import { PDFDocument, rgb } from "pdf-lib";
import sharp from "sharp";
import { calendarDate } from "../../src/domain/dates.js";
import { bitmapPath } from "../../src/domain/labels/bitmap.js";
import { drawLabel } from "../../src/domain/labels/drawLabel.js";
import { DEFAULT_PRINTER } from "../../src/domain/labels/stock.js";

export const today = () => calendarDate(Date.now());

export async function photoFile(background = "#E8590C") {
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: "dish.jpg", mimeType: "image/jpeg", buffer };
}

/** A PDF of one colour, which `shownPdfColor` can read off the screen. */
export async function pdfFile(color) {
  const pdf = await PDFDocument.create();
  pdf
    .addPage([400, 300])
    .drawRectangle({ width: 400, height: 300, color: rgb(...color.map((level) => level / 255)) });
  return { name: "card.pdf", mimeType: "application/pdf", buffer: Buffer.from(await pdf.save()) };
}

export const pdfCanvas = (device) =>
  device.page.getByTestId("pdf-pages").contentFrame().locator("canvas").first();

export const shownPdfColor = (device) =>
  pdfCanvas(device).evaluate((canvas) =>
    [...canvas.getContext("2d").getImageData(50, 50, 1, 1).data].slice(0, 3),
  );

export const dotsOf = (label) => bitmapPath(drawLabel(label, DEFAULT_PRINTER));

export function assignPrep(group, recipe, fields) {
  const item = { locationId: group.locations[0].id, date: today(), recipeId: recipe.id, ...fields };
  return group.admin.put(`/prep-items/${randomUUID()}`, item);
}

export const printLogOf = async (group) =>
  (await group.admin.get("/printlog", { locationId: group.locations[0].id })).items;
