export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/** Stands in for `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function unique(items) {
  return [...new Set(items)];
}

export function pick(object, keys) {
  return Object.fromEntries(keys.map((key) => [key, object[key]]));
}

export function toggled(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** A stable slot from 0 to `slots - 1` for a text. */
export function slotOf(text, slots) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 371 + text.charCodeAt(index)) % 1_000_003;
  }
  return hash % slots;
}
