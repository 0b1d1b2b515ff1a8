import { countReading, metricReading, usVolumeReading, usWeightReading } from "./measures.js";
import { isPoured, measuredUnit } from "./ounces.js";
import { exactNumberText } from "./quantity.js";
import { findUnit, unitLabel } from "./units.js";

// prettier-ignore
const FRACTION_GLYPHS = {
  "1/2": "½", "1/3": "⅓", "2/3": "⅔", "1/4": "¼", "3/4": "¾",
  "1/8": "⅛", "3/8": "⅜", "5/8": "⅝", "7/8": "⅞",
};
const FLUID_OUNCE_ML = findUnit("fl oz").size;

export function numberLabel(value, decimal = false) {
  return exactNumberText(value, { decimal }).replace(
    / ?(\d+\/\d+)$/,
    (written, fraction) => FRACTION_GLYPHS[fraction] ?? written,
  );
}

function chooseReading(ingredient, { factor = 1, system = null, liquidOunces = false }) {
  const { qty, qtyMax, item } = ingredient;
  const written = qtyMax > qty ? [qty, qtyMax] : [qty];
  const unit = measuredUnit(ingredient, liquidOunces);
  const isFixed = !unit?.system || (unit.id === "oz" && unit.kind === "weight");
  const target = isFixed ? unit?.system : (system ?? unit.system);
  // "3 lb 2 oz" is stored as 50 oz wt.
  const wasPounds = unit?.id === "oz wt" && qty > 16 && Number.isInteger(qty) && !qtyMax;
  if (factor === 1 && target === unit?.system && !wasPounds)
    return [{ id: ingredient.unit, values: written }];

  const values = written.map((value) => value * factor);
  if (!target || values[0] === 0) return countReading(ingredient.unit, values);
  const amounts = values.map((value) => value * unit.size);
  if (target === "metric") return metricReading(amounts, unit);
  if (unit.kind === "weight") {
    // A bare "oz" of honey would be poured into a measuring cup: 40% too much.
    const couldBePoured = unit.id === "oz wt" || liquidOunces || isPoured(item);
    return usWeightReading(amounts, unit, couldBePoured ? "oz wt" : "oz");
  }
  if (unit.size === FLUID_OUNCE_ML) return countReading(unit.id, values);
  if (liquidOunces && unit.system === "metric" && amounts[0] >= FLUID_OUNCE_ML / 4) {
    return countReading(
      "oz",
      amounts.map((amount) => amount / FLUID_OUNCE_ML),
    );
  }
  return usVolumeReading(amounts, unit);
}

/** An ingredient's amount as a cook would write it: `[{number: "1", unit: "lb"}, ...]`. */
export function presentAmount(ingredient, options = {}) {
  const { language } = options;
  if (ingredient.qty == null) {
    // A unit typed on its own ("pinch", "to taste") still tells the cook something.
    return ingredient.unit ? [{ number: "", unit: unitLabel(ingredient.unit, { language }) }] : [];
  }
  return chooseReading(ingredient, options).map(({ id, values }) => {
    const decimal = findUnit(id)?.system === "metric";
    return {
      number: values.map((value) => numberLabel(value, decimal)).join("–"),
      unit: unitLabel(id, { language, plural: values.at(-1) > 1 }),
    };
  });
}

export function amountText(ingredient, options) {
  return presentAmount(ingredient, options)
    .flatMap(({ number, unit }) => [number, unit])
    .filter(Boolean)
    .join(" ");
}
