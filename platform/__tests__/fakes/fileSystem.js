// expo-file-system as on Android, where a download is written straight into its target.

/** The text of each file, by URI. */
export const files = new Map();
/** By URL: `{status, chunks, totalBytes, gapMs}`. A chunk that is an Error breaks the connection. */
export const responses = new Map();
export const requests = [];

export const Paths = { document: "file:///documents", cache: "file:///cache" };

const directories = new Set();
const joined = (parts) => parts.map((part) => part.uri ?? part).join("/");

export function resetFileSystem() {
  [files, responses, directories].forEach((collection) => collection.clear());
  requests.length = 0;
}

export class File {
  constructor(...parts) {
    this.uri = joined(parts);
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  async text() {
    return files.get(this.uri);
  }
  async base64() {
    return btoa(files.get(this.uri));
  }
  open() {
    const readBytes = (count) => new TextEncoder().encode(files.get(this.uri)).slice(0, count);
    return { readBytes, close() {} };
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error("Path does not exist");
  }
  async move(target, { overwrite } = {}) {
    await Promise.resolve();
    if (target.exists && !overwrite) throw new Error("Destination already exists");
    files.set(target.uri, files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }

  static async downloadFileAsync(url, target, { headers, signal, onProgress, idempotent }) {
    requests.push({ url, headers });
    const {
      status = 200,
      chunks = [],
      totalBytes = chunks.join("").length,
      gapMs = 0,
    } = responses.get(url);
    if (status >= 300) throw new Error(`response has status: ${status}`);
    if (target.exists && !idempotent) throw new Error("Destination already exists");
    files.set(target.uri, "");
    for (const chunk of chunks) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, gapMs);
        signal.addEventListener("abort", () => reject(new Error("The operation was aborted.")));
      });
      if (chunk instanceof Error) throw chunk;
      files.set(target.uri, files.get(target.uri) + chunk);
      onProgress({ bytesWritten: target.size, totalBytes });
    }
    onProgress({ bytesWritten: target.size, totalBytes: target.size });
    return target;
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = joined(parts);
  }
  get exists() {
    return directories.has(this.uri);
  }
  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error("It already exists");
    directories.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error("Path does not exist");
    return [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
}
