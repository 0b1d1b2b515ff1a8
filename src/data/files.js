import { reportFailure } from "../utils/reportFailure.js";

const pdfPrefixOf = (recipe) => `pdf-${recipe.id}-`;
// The file's id is there too, since a restored backup can hand a version number out again.
const pdfKeyOf = (recipe) => `${pdfPrefixOf(recipe)}v${recipe.pdfVersion}-${recipe.pdfFileId}`;

/** Photos, logos and PDFs, kept on the device once fetched. */
export function createFiles({ api }, { fileCache }) {
  const uris = new Map();
  let prefetching = Promise.resolve();
  let wipes = 0;

  async function download(key, fileId, params) {
    const wipesBefore = wipes;
    await fileCache.download(key, api.downloadSource(`/files/${fileId}`, params));
    // It was on its way when the last person signed out.
    if (wipes !== wipesBefore) await fileCache.remove([key]);
  }

  async function olderPdfKeys(recipe) {
    const keys = await fileCache.keys();
    return keys.filter((key) => key.startsWith(pdfPrefixOf(recipe)) && key !== pdfKeyOf(recipe));
  }

  async function fetchPdf(recipe) {
    if (await fileCache.has(pdfKeyOf(recipe))) return;
    await download(pdfKeyOf(recipe), recipe.pdfFileId);
    await fileCache.remove(await olderPdfKeys(recipe));
  }

  async function fetchMissingPdfs(currentRecipes) {
    const recipes = currentRecipes();
    const present = new Set(await fileCache.keys());
    for (const recipe of recipes.values()) {
      if (currentRecipes() !== recipes) return;
      if (!recipe.pdfFileId || present.has(pdfKeyOf(recipe))) continue;
      await fetchPdf(recipe).catch(reportFailure("fetch a PDF"));
    }
  }

  return {
    knownImageUri: (fileId, size) => uris.get(`${fileId}-${size}`),

    async imageUri(fileId, size, { mayFetch }) {
      const key = `${fileId}-${size}`;
      if (mayFetch && !(await fileCache.has(key))) await download(key, fileId, { size });
      uris.set(key, await fileCache.uri(key));
      return uris.get(key);
    },

    /** Falls back on an older version, marked as such, when the new one cannot be fetched. */
    async pdfOf(recipe) {
      try {
        await fetchPdf(recipe);
        return { base64: await fileCache.base64(pdfKeyOf(recipe)), isOutdated: false };
      } catch (error) {
        const [olderKey] = await olderPdfKeys(recipe);
        if (!olderKey) throw error;
        return { base64: await fileCache.base64(olderKey), isOutdated: true };
      }
    },

    /** Fetches the book's PDFs one by one, so that they open offline though never opened before. */
    prefetchPdfs(currentRecipes) {
      prefetching = prefetching
        .then(() => fetchMissingPdfs(currentRecipes))
        .catch(reportFailure("fetch the PDFs"));
    },

    async wipe() {
      wipes += 1;
      await fileCache.remove(await fileCache.keys());
      uris.clear();
    },
  };
}
