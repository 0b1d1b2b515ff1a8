/** The whole number that a text spells, or null if it spells none within the bounds. */
export function wholeNumberIn(text, min, max) {
  const number = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
  return number >= min && number <= max ? number : null;
}

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
