export const LABEL_SIZES = [
  { id: "2x1", widthMm: 50.8, heightMm: 25.4, title: "2 × 1 in" },
  { id: "2.25x1.25", widthMm: 57.15, heightMm: 31.75, title: "2.25 × 1.25 in" },
  { id: "2x2", widthMm: 50.8, heightMm: 50.8, title: "2 × 2 in" },
  { id: "60x40", widthMm: 60, heightMm: 40, title: "60 × 40 mm" },
];

export const PRINTER_LANGUAGES = ["zpl", "tspl", "escpos"];

export const PRINTER_DPIS = [203, 300];

export const DEFAULT_PRINTER = { host: "", port: 9100, language: "zpl", dpi: 203, size: "2x1" };

export const PRINTER_TIMEOUT_MS = 5000;

export function labelSize(id) {
  const size = LABEL_SIZES.find((candidate) => candidate.id === id);
  if (!size) throw new RangeError(`Unknown label size: ${id}`);
  return size;
}
