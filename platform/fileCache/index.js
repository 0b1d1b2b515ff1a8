import { Directory, File, Paths } from "expo-file-system";
import { downloadFile, PARTIAL_SUFFIX } from "../download/downloadFile.js";
import { oncePerKey } from "./oncePerKey.js";

export function createFileCache() {
  // Not the cache directory, which the system may empty while the kitchen is offline.
  const directory = new Directory(Paths.document, "recipe-files");

  function existing(key) {
    const file = new File(directory, key);
    return file.exists ? file : null;
  }

  return {
    has: async (key) => existing(key) !== null,
    download: oncePerKey(async (key, source) => {
      await downloadFile(source, directory, key);
    }),
    uri: async (key) => existing(key)?.uri ?? null,
    base64: async (key) => existing(key)?.base64() ?? null,
    async keys() {
      const names = directory.exists ? directory.list().map((file) => file.name) : [];
      return names.filter((name) => !name.endsWith(PARTIAL_SUFFIX));
    },
    async remove(keys) {
      for (const key of keys) existing(key)?.delete();
    },
  };
}
