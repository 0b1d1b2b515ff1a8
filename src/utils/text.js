const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** A lower-case, accent-free key for searching, sorting and matching names. */
export function foldText(text) {
  return text
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

/** Orders folded keys. `localeCompare` is far too slow on Hermes for a whole book. */
export function compareKeys(a, b) {
  return a < b ? -1 : Number(a > b);
}

export function orderByText(items, textOf) {
  return items
    .map((item) => [foldText(textOf(item)), item])
    .sort((a, b) => compareKeys(a[0], b[0]))
    .map(([, item]) => item);
}

export function initialsOf(name) {
  const words = name
    .trim()
    .split(/\s+/)
    .filter((word) => /^[\p{L}\p{N}]/u.test(word));
  return words
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join("");
}

export function firstNameOf(name) {
  return name.trim().split(/\s+/)[0];
}

/** "Prep · 3 days", from whichever parts there are. */
export function dotted(...parts) {
  return parts.filter(Boolean).join(" · ");
}
