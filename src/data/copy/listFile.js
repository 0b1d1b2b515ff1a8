import { groupBy, indexById, slotOf } from "../../utils/collections.js";

// Android cannot read a value over 2 MB back, and a character takes up to three bytes.
const MAX_PART_LENGTH = 500_000;

function partsOf(items, cursor) {
  const text = JSON.stringify({ cursor, items });
  if (text.length <= MAX_PART_LENGTH || items.length === 1) return [text];
  const half = items.length >> 1;
  return [items.slice(0, half), items.slice(half)].flatMap((some) => partsOf(some, cursor));
}

/**
 * One list of the copy on the device: its items in hashed buckets, so that a change rewrites
 * little, and an index that names the buckets' parts and holds the cursor. A part and its entry in
 * the index both say at which cursor it was written, which exposes two tabs' crossed writes.
 */
export function openListFile(records, prefix, bucketCount) {
  const indexKey = `${prefix}index`;
  const keyOf = (part) => prefix + part;
  const bucketOf = (id) => slotOf(id, bucketCount);
  // What the device holds, while that is known.
  let stored = null;

  function changedBuckets(items) {
    const ids = [...items.keys(), ...stored.items.keys()];
    return new Set(ids.filter((id) => items.get(id) !== stored.items.get(id)).map(bucketOf));
  }

  /** Another tab may have written, or the copy may have been evicted to make room. */
  async function isAsLeft(index) {
    if (!stored || !index?.parts || index.cursor !== stored.cursor) return false;
    const present = new Set(await records.keysUnder(prefix));
    return Object.keys(index.parts).every((part) => present.has(keyOf(part)));
  }

  return {
    /** What can be read is shown. Any damage drops the cursor, so the next pull is a whole one. */
    async load() {
      const [index] = await records.read([indexKey]);
      if (!index?.parts) return { items: new Map(), cursor: null };
      const names = Object.keys(index.parts);
      const parts = await records.read(names.map(keyOf));
      const isAsIndexed = (part, at) => part?.items && part.cursor === index.parts[names[at]];
      const isWhole = typeof index.cursor === "string" && parts.every(isAsIndexed);
      const items = indexById(parts.flatMap((part) => part?.items ?? []));
      stored = isWhole ? { items, cursor: index.cursor } : null;
      return stored ?? { items, cursor: null };
    },

    async save({ items, cursor }) {
      const [index] = await records.read([indexKey]);
      const changed = (await isAsLeft(index)) ? changedBuckets(items) : null;
      if (changed?.size === 0 && cursor === stored.cursor) return;
      stored = null;

      const isChanged = (bucket) => !changed || changed.has(bucket);
      const rewritten = [...items.values()].filter(({ id }) => isChanged(bucketOf(id)));
      const written = [...groupBy(rewritten, ({ id }) => bucketOf(id))].flatMap(([bucket, held]) =>
        partsOf(held, cursor).map((text, number) => [`${bucket}.${number}`, text]),
      );
      const parts = Object.fromEntries([
        ...Object.entries(index?.parts ?? {}).filter(([part]) => !isChanged(parseInt(part, 10))),
        ...written.map(([part]) => [part, cursor]),
      ]);

      // The cursor is withdrawn first and written last, so it never vouches for half a write.
      await records.write(indexKey, { parts, cursor: null });
      await records.writeTexts(written.map(([part, text]) => [keyOf(part), text]));
      await records.write(indexKey, { parts, cursor });
      stored = { items, cursor };

      const wanted = new Set([indexKey, ...Object.keys(parts).map(keyOf)]);
      await records.remove((await records.keysUnder(prefix)).filter((key) => !wanted.has(key)));
    },
  };
}
