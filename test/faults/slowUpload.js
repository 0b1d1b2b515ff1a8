import { readdir } from "node:fs/promises";
import { PassThrough } from "node:stream";
import { until } from "../support/waiting.js";

/** An upload whose bytes the test writes to `body` as it pleases. */
export function beginUpload(admin, kind, firstBytes) {
  const body = new PassThrough();
  body.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  body.write(firstBytes);
  const headers = { "content-type": "multipart/form-data; boundary=edge" };
  const reply = admin.send("POST", `/files?kind=${kind}`, body, headers);
  return { body, reply, finish: () => body.end("\r\n--edge--\r\n") };
}

async function isReceiving(filesDir) {
  return (await readdir(filesDir, { recursive: true })).some((path) => path.endsWith("source"));
}

export const untilReceiving = (filesDir) => until(() => isReceiving(filesDir));
