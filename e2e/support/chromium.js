import which from "which";

export const SIZES = {
  tablet: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Put Chromium on the PATH, or set CHROMIUM_PATH.");
  return { executablePath };
}
