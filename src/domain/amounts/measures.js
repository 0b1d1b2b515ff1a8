import { findUnit } from "./units.js";

// A reading is how an amount is measured out: a list of `{id, values}` that add up.
// `values` holds one number, or the two ends of a range.

/** No scaled or converted amount is ever shown further than this from its true value. */
export const ROUNDING_TOLERANCE = 0.02;
const FLOAT_NOISE = 1e-9;

const isWithin = (shown, value, tolerance) => Math.abs(shown - value) <= value * tolerance;

/** A measure is used from `min` up to `max`, in the fractions that its tools are marked in. */
const measure = (id, min, max, parts) => ({ id, size: findUnit(id).size, min, max, parts });

const CUP_AND_SPOONS = [
  measure("cup", 1 / 4, 16, [4, 3]),
  measure("tbsp", 1, 8, [2]),
  measure("tsp", 0, 6, [8, 3]),
];

function nearestFraction(value, parts) {
  // Sixteenths are only worth measuring when there is little else.
  const usable = value < 1 / 4 && parts.includes(8) ? [...parts, 16] : parts;
  return usable
    .map((part) => Math.round(value * part) / part)
    .reduce((best, next) => (Math.abs(next - value) < Math.abs(best - value) ? next : best));
}

/** Keeps a short decimal as it is, and rounds a long one to three figures or a whole number. */
function roundDecimal(value) {
  const short = Number(value.toPrecision(4));
  if (isWithin(short, value, FLOAT_NOISE)) return short;
  return value >= 25 ? Math.round(value) : Number(value.toPrecision(3));
}

export function countReading(id, values) {
  const round = (value) => {
    const fraction = nearestFraction(value, value < 10 ? [8, 3] : [4, 3]);
    return isWithin(fraction, value, ROUNDING_TOLERANCE) ? fraction : roundDecimal(value);
  };
  return [{ id, values: values.map(round) }];
}

/** `amounts` are in grams or millilitres, here and below. */
export function metricReading(amounts, written) {
  const [small, large] = written.kind === "weight" ? ["g", "kg"] : ["ml", "l"];
  const inWritten = amounts[0] / written.size;
  let id = small;
  if (amounts[0] >= 1000) id = large;
  else if (written.system === "metric" && inWritten >= 0.1 && inWritten < 1000) id = written.id;
  return [{ id, values: amounts.map((amount) => roundDecimal(amount / findUnit(id).size)) }];
}

function inOneMeasure(amounts, { id, size, parts }) {
  return [{ id, size, values: amounts.map((amount) => nearestFraction(amount / size, parts)) }];
}

function inTwoMeasures(amount, major, ladder) {
  // Cups come in quarters ("¾ cup 2 tbsp"); anything else is counted whole first.
  const step = major.id === "cup" ? 1 / 4 : 1;
  const count = Math.floor(amount / major.size / step + FLOAT_NOISE) * step;
  const left = amount - count * major.size;
  return ladder
    .filter((minor) => count > 0 && minor.size < major.size && left / minor.size < minor.max)
    .map((minor) => [{ ...major, values: [count] }, ...inOneMeasure([left], minor)])
    .filter(([, minor]) => minor.values[0] > 0 && minor.values[0] * minor.size < step * major.size);
}

/** The simplest exact reading, else the simplest within tolerance, else a decimal. */
function bestReading(amounts, ladder) {
  const reached = ladder.filter(
    ({ size, min }) => amounts[0] / size >= min * (1 - ROUNDING_TOLERANCE),
  );
  const suitable = reached.filter(({ size, max }) => amounts[0] / size < max);
  const readings = suitable.map((each) => inOneMeasure(amounts, each));
  if (amounts.length === 1) {
    readings.push(...suitable.flatMap((each) => inTwoMeasures(amounts[0], each, ladder)));
  }
  const totalOf = (reading, end) =>
    reading.reduce((sum, part) => sum + part.values[end] * part.size, 0);
  const firstWithin = (tolerance) =>
    readings.find((reading) =>
      amounts.every((amount, end) => isWithin(totalOf(reading, end), amount, tolerance)),
    );
  const { id, size } = reached[0];
  return (
    firstWithin(FLOAT_NOISE) ??
    firstWithin(ROUNDING_TOLERANCE) ??
    countReading(
      id,
      amounts.map((amount) => amount / size),
    )
  );
}

export function usVolumeReading(amounts, written) {
  // Prep containers are marked in quarts, so gallons and pints appear only where they were written.
  const large = ["gal", "qt"].includes(written.id);
  return bestReading(amounts, [
    ...(written.id === "gal" ? [measure("gal", 1, Infinity, [4])] : []),
    ...(written.id === "pt" ? [measure("pt", 1, Infinity, [2])] : []),
    measure("qt", large ? 1 : 2, Infinity, [4]),
    ...CUP_AND_SPOONS,
  ]);
}

export function usWeightReading(amounts, written, ounceId) {
  return bestReading(amounts, [
    measure("lb", 1, Infinity, written.id === "lb" ? [4] : [1]),
    measure(ounceId, 0, 16, amounts[0] < 2 * findUnit("oz").size ? [8, 3] : [4]),
  ]);
}
