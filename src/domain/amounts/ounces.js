import { foldText } from "../../utils/text.js";
import { findUnit } from "./units.js";

// A false match is harmless: the ounces are then multiplied and never turned into pounds.
const POURED = new RegExp(
  `\\b(?:${`water milk buttermilk cream half juice nectar oil evoo vinegar wine beer ale lager stout
  cider stock broth dashi fumet jus demi sauce soy tamari mirin syrup simple honey molasses agave
  puree coulis dressing vinaigrette marinade brine soup gravy extract coffee espresso tea soda tonic
  seltzer cola lemonade liquid melted liqueur liquor vodka gin rum tequila mezcal whiskey whisky
  bourbon scotch brandy cognac sherry port marsala madeira vermouth sake champagne prosecco bitters
  amaro campari aperol cointreau sec aioli mayo mayonnaise ketchup worcestershire balsamic ranch
  caesar marinara alfredo pesto sriracha tabasco ponzu teriyaki hoisin bbq tahini hollandaise bechamel
  chimichurri pomodoro glaze batter custard yolk whites yogurt mustard ladle base mix bisque chowder
  kahlua baileys amaretto curacao marnier schnapps grenadine orgeat cordial shrub agua leche
  crema nata jugo zumo aceite vinagre vino cerveza caldo fondo salsa jarabe almibar miel aderezo
  vinagreta sopa cafe licor ron ginebra liquido`.replace(/\s+/g, "|")})s?\\b`,
);

export const isPoured = (item = "") => POURED.test(foldText(item));

/** Ounces that could be weight or volume. Like an unknown unit, they only multiply. */
export const EITHER_OUNCE = { id: "oz", kind: "count" };

/** The unit that an ingredient is really measured in, settling what its "oz" means. */
export function measuredUnit({ unit: unitText, item }, liquidOunces) {
  const unit = findUnit(unitText);
  if (unit?.id !== "oz") return unit;
  if (liquidOunces) return { ...findUnit("fl oz"), id: "oz" };
  return isPoured(item) ? EITHER_OUNCE : unit;
}
