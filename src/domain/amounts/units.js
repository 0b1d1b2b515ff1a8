import { foldText } from "../../utils/text.js";

// Both are exact by legal definition.
const TEASPOON_ML = 4.92892159375;
const OUNCE_G = 28.349523125;

/** `en` and `es` hold "singular|plural|other spellings...". The English singular is the id. */
function define(en, es, measure = { kind: "count" }) {
  const names = { en: en.split("|"), es: es.split("|") };
  return { id: names.en[0], names, ...measure };
}

// `size` is in millilitres or grams.
const usVolume = (teaspoons) => ({ kind: "volume", system: "us", size: teaspoons * TEASPOON_ML });
const usWeight = (ounces) => ({ kind: "weight", system: "us", size: ounces * OUNCE_G });
const metric = (kind, size) => ({ kind, system: "metric", size });

// prettier-ignore
export const KITCHEN_UNITS = [
  define("tsp|tsp|tsps|teaspoon|teaspoons|teaspoonful|tspn", "cdta|cdtas|cucharadita|cucharaditas|cdita|cditas|cta|ctas|cucharada de té|cucharadas de té", usVolume(1)),
  define("tbsp|tbsp|tbsps|tablespoon|tablespoons|tablespoonful|tbs|tbl|tbls|tblsp|tb", "cda|cdas|cucharada|cucharadas|cucharada sopera|cucharadas soperas", usVolume(3)),
  define("fl oz|fl oz|floz|fl-oz|fluid ounce|fluid ounces|fluid oz|oz fl", "oz líq|oz líq|onza líquida|onzas líquidas", usVolume(6)),
  define("cup|cups|c", "taza|tazas|tza|tzas|tz", usVolume(48)),
  define("pt|pt|pts|pint|pints", "pinta|pintas", usVolume(96)),
  define("qt|qt|qts|quart|quarts", "qt|qt|cuarto de galón|cuartos de galón", usVolume(192)),
  define("gal|gal|gals|gallon|gallons", "gal|gal|galón|galones", usVolume(768)),
  define("ml|ml|mls|milliliter|milliliters|millilitre|millilitres|cc", "ml|ml|mililitro|mililitros", metric("volume", 1)),
  define("cl|cl|centiliter|centiliters|centilitre|centilitres", "cl|cl|centilitro|centilitros", metric("volume", 10)),
  define("dl|dl|deciliter|deciliters|decilitre|decilitres", "dl|dl|decilitro|decilitros", metric("volume", 100)),
  define("l|l|liter|liters|litre|litres|ltr|ltrs", "l|l|litro|litros|lt|lts", metric("volume", 1000)),
  define("oz|oz|ozs|ounce|ounces", "oz|oz|onza|onzas", usWeight(1)),
  define("oz wt|oz wt|wt oz|ozw", "oz peso|oz peso", usWeight(1)),
  define("lb|lb|lbs|pound|pounds|#", "lb|lb|libra|libras", usWeight(16)),
  define("mg|mg|milligram|milligrams", "mg|mg|miligramo|miligramos", metric("weight", 0.001)),
  define("g|g|gram|grams|gramme|grammes|gm|gms", "g|g|gramo|gramos|gr|grs", metric("weight", 1)),
  define("kg|kg|kgs|kilogram|kilograms|kilo|kilos", "kg|kg|kilogramo|kilogramos", metric("weight", 1000)),
  define("ea|ea|each|ct|count|unit|units", "ud|uds|unidad|unidades|und|unid|c/u"),
  define("dozen|dozen|dozens|doz|dz", "docena|docenas"),
  define("portion|portions|serving|servings|ptn", "porción|porciones|ración|raciones"),
  define("batch|batches|recipe|recipes", "tanda|tandas|lote|lotes|receta|recetas"),
  define("#10 can|#10 cans", "lata #10|latas #10"),
  define("bag|bags", "bolsa|bolsas"),
  define("barspoon|barspoons|bar spoon|bar spoons|bsp", "cucharilla|cucharillas"),
  define("bottle|bottles|btl", "botella|botellas"),
  define("box|boxes", "caja|cajas"),
  define("bulb|bulbs", "bulbo|bulbos"),
  define("bunch|bunches|bu|bn|bch", "manojo|manojos|atado|atados"),
  define("can|cans|tin|tins", "lata|latas"),
  define("carton|cartons", "cartón|cartones"),
  define("case|cases|cs", "caja entera|cajas enteras"),
  define("clove|cloves", "diente|dientes"),
  define("container|containers", "envase|envases"),
  define("cube|cubes", "cubo|cubos|cubito|cubitos"),
  define("dash|dashes", "golpe|golpes|toque|toques"),
  define("drop|drops", "gota|gotas"),
  define("ear|ears", "mazorca|mazorcas"),
  define("envelope|envelopes|packet|packets|sachet|sachets", "sobre|sobres"),
  define("handful|handfuls", "puñado|puñados"),
  define("head|heads|hd", "cabeza|cabezas"),
  define("jar|jars", "frasco|frascos"),
  define("leaf|leaves", "hoja|hojas"),
  define("loaf|loaves", "hogaza|hogazas"),
  define("package|packages|pkg|pkgs|pack|packs", "paquete|paquetes"),
  define("piece|pieces|pc|pcs", "pieza|piezas|pza|pzas|pz|trozo|trozos"),
  define("pinch|pinches", "pizca|pizcas"),
  define("scoop|scoops", "bola|bolas"),
  define("sheet|sheets", "lámina|láminas"),
  define("slice|slices|sl", "rebanada|rebanadas|rodaja|rodajas|tajada|tajadas|loncha|lonchas"),
  define("splash|splashes", "chorrito|chorritos|chorro|chorros"),
  define("sprig|sprigs", "ramita|ramitas|rama|ramas"),
  define("stalk|stalks", "tallo|tallos"),
  define("stick|sticks", "barra|barras"),
  define("strip|strips", "tira|tiras"),
  define("wedge|wedges", "gajo|gajos"),
];

export const COMMON_UNITS =
  "g,kg,oz,lb,tsp,tbsp,fl oz,cup,pt,qt,gal,ml,l,ea,dash,pinch,clove,bunch,slice,can".split(",");

const spellingKey = (text) => foldText(text.replace(/\(e?s\)$/i, "").replaceAll(".", " "));

const UNITS_BY_SPELLING = new Map(
  KITCHEN_UNITS.flatMap((unit) =>
    [...unit.names.en, ...unit.names.es].map((spelling) => [spellingKey(spelling), unit]),
  ),
);

export function findUnit(text) {
  if (!text) return undefined;
  if (UNITS_BY_SPELLING.has(text)) return UNITS_BY_SPELLING.get(text);
  const key = spellingKey(text);
  // The one spelling whose case matters: T is three times t.
  if (key === "t") return UNITS_BY_SPELLING.get(text.includes("T") ? "tbsp" : "tsp");
  return UNITS_BY_SPELLING.get(key);
}

export function unitLabel(unitText, { language = "en", plural = false } = {}) {
  const unit = findUnit(unitText);
  return unit ? (unit.names[language] ?? unit.names.en)[plural ? 1 : 0] : (unitText ?? "");
}

const UNIT_WORD = "(?:#10\\b|#|c/u|fl-oz|\\p{L}+(?:\\(e?s\\))?\\.?)";
const LEADING_WORDS = [2, 1, 0].map(
  (more) => new RegExp(`^${UNIT_WORD}(?:[ .]${UNIT_WORD}){${more}}(?![\\p{L}'’&]|-\\p{L})`, "iu"),
);

/** The longest unit that `text` starts with, as `{unit, written, rest}`, or undefined. */
export function takeUnit(text) {
  for (const pattern of LEADING_WORDS) {
    const written = pattern.exec(text)?.[0];
    const unit = findUnit(written);
    if (unit) return { unit, written, rest: text.slice(written.length) };
  }
  return undefined;
}
