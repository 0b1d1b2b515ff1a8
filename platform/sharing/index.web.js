import { openPrintDialog } from "../browser/printDialog.js";
import { downloadBlob } from "../download/downloadBlob.js";

// Safari reads the URL only after asking whether to allow the download.
const URL_LIFE_MS = 60_000;

export function createSharing() {
  return {
    async saveDownload({ url, headers, name, mimeType }) {
      const blob = new Blob([await downloadBlob({ url, headers })], { type: mimeType });
      const href = URL.createObjectURL(blob);
      Object.assign(document.createElement("a"), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), URL_LIFE_MS);
    },
    printHtml: openPrintDialog,
  };
}
