import { Directory, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { downloadFile } from "../download/downloadFile.js";

// 16 mm in points. iOS takes its margins from here, and has none unless given some.
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export function createSharing() {
  return {
    async saveDownload({ url, headers, name, mimeType }) {
      // Left for the system to clear: on Android the receiving app reads it after the sheet closes.
      const directory = new Directory(Paths.cache, "exports");
      const file = await downloadFile(
        { url, headers },
        directory,
        name.replace(/[/\\:*?"<>|%#]/g, "-"),
      );
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    async printHtml(html) {
      try {
        await printAsync({ html, margins: MARGINS });
      } catch (error) {
        // iOS rejects when its print sheet is merely closed.
        if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
      }
    },
  };
}
