/** Never blank, so that nobody reads an unchecked recipe as free of allergens. */
export function allergenCell(allergens, checked) {
  return [...(allergens ?? []), ...(checked ? [] : ["not checked"])].join(", ") || "none";
}
