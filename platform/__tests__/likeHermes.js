// Node has these and Hermes does not, so code that uses one must fail here as it would on a tablet.
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING = [
  [Array, ["fromAsync"]],
  [Array.prototype, ["toSorted"]],
  [Object, ["groupBy"]],
  [Map, ["groupBy"]],
  [Intl, ["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter"]],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
  [globalThis, ["Iterator", "crypto"]],
];

for (const [owner, names] of MISSING) {
  for (const name of names) delete owner[name];
}
