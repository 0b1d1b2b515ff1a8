import { createStore, delMany, get, keys, set } from "idb-keyval";
import { downloadBlob } from "../download/downloadBlob.js";
import { oncePerKey } from "./oncePerKey.js";

function readAsBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.slice(reader.result.lastIndexOf(",") + 1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createFileCache() {
  const store = createStore("ninthpan-files", "blobs");
  const objectUrls = new Map();

  function releaseUrl(key) {
    if (objectUrls.has(key)) URL.revokeObjectURL(objectUrls.get(key));
    objectUrls.delete(key);
  }

  return {
    has: async (key) => (await get(key, store)) !== undefined,
    download: oncePerKey(async (key, source) => {
      await set(key, await downloadBlob(source), store);
      releaseUrl(key);
    }),
    async uri(key) {
      const blob = objectUrls.has(key) ? null : await get(key, store);
      // Another caller may have made the URL during the read.
      if (blob && !objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
      return objectUrls.get(key) ?? null;
    },
    async base64(key) {
      const blob = await get(key, store);
      return blob ? readAsBase64(blob) : null;
    },
    keys: () => keys(store),
    async remove(unwanted) {
      await delMany(unwanted, store);
      unwanted.forEach(releaseUrl);
    },
  };
}
