// Builds the one self-contained page that shows PDFs on iOS, Android and the web.
import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";

const read = (specifier) => readFileSync(new URL(import.meta.resolve(specifier)), "utf8");
const hashOf = (text) => `'sha256-${createHash("sha256").update(text).digest("base64")}'`;

function inline(specifier) {
  // A browser hashes inline code after turning its line ends into LF.
  const code = read(specifier).replace(/\r\n?/g, "\n");
  if (/<\/(script|style)|<!--/i.test(code)) throw new Error(`${specifier} cannot be inlined`);
  return code;
}

// With its worker's code already loaded, pdf.js runs it on the page's thread and fetches nothing.
const scripts = [
  "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
  "pdfjs-dist/legacy/build/pdf.min.mjs",
  "../platform/views/pdf/page/viewer.js",
].map(inline);
const style = inline("../platform/views/pdf/page/viewer.css");

const policy = [
  "default-src 'none'",
  // The JPEG 2000 decoder is WebAssembly.
  `script-src ${scripts.map(hashOf).join(" ")} 'wasm-unsafe-eval'`,
  `style-src ${hashOf(style)}`,
  "font-src data:",
  "base-uri 'none'",
  "form-action 'none'",
].join("; ");

const directory = new URL("../assets/generated/", import.meta.url);
mkdirSync(directory, { recursive: true });
writeFileSync(
  new URL("pdf_viewer.html", directory),
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<title>PDF</title>
<style>${style}</style>
<main></main>
${scripts.map((code) => `<script type="module">${code}</script>`).join("\n")}
</html>
`,
);
