import { PDFDocument } from "pdf-lib";

/** A one-page PDF with a title and some lines. */
export async function textPdf(title, lines = []) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([612, 792]);
  page.drawText(title, { x: 54, y: 710, size: 32 });
  page.drawText(lines.join("\n"), { x: 54, y: 660, size: 14, lineHeight: 26, maxWidth: 504 });
  return Buffer.from(await pdf.save());
}
