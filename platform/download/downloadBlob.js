import { untilSilent } from "./untilSilent.js";

/** For browsers, which themselves fail the read of a body that ends before its announced length. */
export function downloadBlob({ url, headers }) {
  return untilSilent(async ({ signal, heard }) => {
    // Kept out of the HTTP cache, which signing out cannot clear.
    const response = await fetch(url, { headers, signal, cache: "no-store" });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}`);
    const type = response.headers.get("content-type") ?? "";
    if (type.startsWith("text/html")) throw new Error("A web page came in place of the file");

    const chunks = [];
    const reader = response.body.getReader();
    for (;;) {
      heard();
      const { done, value } = await reader.read();
      if (done) return new Blob(chunks, { type });
      chunks.push(value);
    }
  });
}
