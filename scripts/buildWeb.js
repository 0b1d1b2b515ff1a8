import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";
import { expoExport, ROOT } from "./expo.js";

const WEB_DIR = join(ROOT, "dist/web");

expoExport(["--platform", "web", "--output-dir", WEB_DIR]);

// A new version waits for the next start, so that an open page keeps the parts of its own.
await generateSW({
  globDirectory: WEB_DIR,
  globPatterns: ["**/*.{html,js,css,ttf,wav,png,ico}", "manifest.json"],
  globIgnores: [],
  swDest: join(WEB_DIR, "sw.js"),
  dontCacheBustURLsMatching: /[\da-f]{32}/,
  modifyURLPrefix: { "": "/app/" },
  navigateFallback: "/app/index.html",
  navigateFallbackAllowlist: [/^\/(app(\/[^.]*)?)?(\?.*)?$/],
  maximumFileSizeToCacheInBytes: 4 * 2 ** 20,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

for (const name of await readdir(WEB_DIR, { recursive: true })) {
  if (!/\.(html|js|css|ttf|wav)$/.test(name)) continue;
  const path = join(WEB_DIR, name);
  await writeFile(`${path}.gz`, gzipSync(await readFile(path), { level: 9 }));
}
