export const asciiBytes = (text) => new TextEncoder().encode(text);

// Hermes has no Latin-1 TextDecoder, and a printer's reply need not be valid UTF-8.
export const replyText = (bytes) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");

export function joinBytes(...parts) {
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

/** A status naming the first raised flag of `{cause: raised}`, or with a null cause when none is. */
export function statusFrom(flags) {
  return { cause: Object.keys(flags).find((cause) => flags[cause]) ?? null };
}
