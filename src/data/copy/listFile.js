import { groupBy, indexById, slotOf } from "../../utils/collections.js";

// Android cannot read a value over 2 MB back, and a character takes up to three bytes.
const MAX_PART_LENGTH = 500_000;

function partsOf(items) {
  const text = JSON.stringify(items);
  if (text.length <= MAX_PART_LENGTH || items.length === 1) return [text];
  const half = items.length >> 1;
  return [...partsOf(items.slice(0, half)), ...partsOf(items.slice(half))];
}

/**
 * One list of the copy on the device: its items in hashed buckets, so that a change rewrites
 * little, and an index that names the buckets' parts and holds the cursor.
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
    if (!stored || index?.cursor !== stored.cursor) return false;
    const present = new Set(await records.keysUnder(prefix));
    return index.parts.every((part) => present.has(keyOf(part)));
  }

  return {
    /** What can be read is shown. Any damage drops the cursor, so the next pull is a whole one. */
    async load() {
      const [index] = await records.read([indexKey]);
      const parts = Array.isArray(index?.parts)
        ? await records.read(index.parts.map(keyOf))
        : [null];
      const isWhole = parts.every(Array.isArray) && typeof index.cursor === "string";
      const items = indexById(parts.filter(Array.isArray).flat());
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
        partsOf(held).map((text, number) => [`${bucket}.${number}`, text]),
      );
      const kept = changed ? index.parts.filter((part) => !isChanged(parseInt(part, 10))) : [];
      const parts = [...kept, ...written.map(([part]) => part)];

      // The cursor is withdrawn first and written last, so it never vouches for half a write.
      await records.write(indexKey, { parts, cursor: null });
      await records.writeTexts(written.map(([part, text]) => [keyOf(part), text]));
      await records.write(indexKey, { parts, cursor });
      stored = { items, cursor };

      const wanted = new Set([indexKey, ...parts.map(keyOf)]);
      await records.remove((await records.keysUnder(prefix)).filter((key) => !wanted.has(key)));
    },
  };
}
