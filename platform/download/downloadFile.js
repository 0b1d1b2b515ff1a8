import { File } from "expo-file-system";
import { untilSilent } from "./untilSilent.js";

export const PARTIAL_SUFFIX = ".part";

/** A Wi-Fi login page comes with status 200, and the library does not pass headers on. */
function isWebPage(file) {
  const handle = file.open();
  try {
    return /^\s*</.test(new TextDecoder().decode(handle.readBytes(64)));
  } finally {
    handle.close();
  }
}

/** Android writes straight into its target, so a file takes its name only once it is whole. */
export async function downloadFile({ url, headers }, directory, name) {
  directory.create({ idempotent: true, intermediates: true });
  const partial = new File(directory, name + PARTIAL_SUFFIX);
  const whole = new File(directory, name);
  let announcedBytes = 0;

  try {
    await untilSilent(({ signal, heard }) =>
      File.downloadFileAsync(url, partial, {
        headers,
        signal,
        idempotent: true,
        onProgress({ totalBytes }) {
          // The library's last event repeats the size on disk, whatever the server announced.
          announcedBytes = Math.max(announcedBytes, totalBytes);
          heard();
        },
      }),
    );
    if (partial.size < announcedBytes) throw new Error("The download was cut short");
    if (isWebPage(partial)) throw new Error("A web page came in place of the file");
    await partial.move(whole, { overwrite: true });
  } catch (error) {
    if (partial.exists) partial.delete();
    throw error;
  }
  return whole;
}
