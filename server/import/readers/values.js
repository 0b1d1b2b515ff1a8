import { LIMITS } from "../../../src/constants/limits.js";
import { ALLERGENS } from "../../../src/constants/recipes.js";
import { QUANTITY_PATTERN, parseQuantity } from "../../../src/domain/amounts/quantity.js";
import { foldText } from "../../../src/utils/text.js";

export const isBlank = (text) => /^(?:|#?n\/?a|null|[-–—]+)$/i.test(text);
export const isYes = (text) => /^(?:x|y|yes|s[ií]|1|true|[✓✔☑☒])$/i.test(text);

const ALLERGEN_NAMES = {
  milk: "milk|dairy|lactose|leche|lacteos?|lactosa",
  egg: "eggs?|huevos?",
  fish: "(?:fin ?)?fish|anchov(?:y|ies)|pescados?",
  shellfish:
    "shell ?fish|crustaceans?|mollus[ck]s?|shrimp|crab|lobster|mariscos?|crustaceos?|moluscos?",
  "tree nut":
    "tree ?nuts?|(?:almond|walnut|pecan|cashew|pistachio|hazelnut|pine nut|almendra)s?|frutos? (?:secos?|de cascara)|nue(?:z|ces)(?: de arbol)?",
  peanut: "peanuts?|cacahu[ae]tes?|mani",
  wheat: "wheat|gluten|trigo",
  soy: "soy(?:a|beans?)?|soja",
  sesame: "sesame(?: seeds?)?|sesamo|ajonjoli",
};
const NAMED_ALLERGEN = new RegExp(
  `\\b(?:${ALLERGENS.map((allergen) => `(${ALLERGEN_NAMES[allergen]})`).join("|")})\\b`,
  "g",
);
const NO_ALLERGENS = /^(?:none|no (?:known |major )?allergens|ningun[oa]|sin alergenos)\.?$/;
const NOT_CHECKED = /^(?:not checked|unchecked|sin revisar)$/;
const DENIAL = /\b(?:no|not|non|free|without|sin|libre)\b/;

/** `{allergens, unread}`. Anything in `unread` means that the list cannot count as checked. */
export function readAllergens(text) {
  if (NO_ALLERGENS.test(foldText(text))) return { allergens: [], unread: [] };
  if (NOT_CHECKED.test(foldText(text))) return { allergens: null, unread: [] };
  const found = new Set();
  const unread = [];
  const ticked = /^[☐☑☒]/.test(text) ? text.replace(/☐[^☐☑☒\n]*|[☑☒]/g, ",") : text;
  for (const phrase of ticked.split(/[,;/|\n]/)) {
    const words = foldText(phrase.replace(/[-_]/g, " "));
    // In a column filled in for each ingredient, some say "none".
    if (NO_ALLERGENS.test(words)) continue;
    const leftover = words.replace(NAMED_ALLERGEN, (name, ...groups) => {
      if (DENIAL.test(words.replace("not checked", ""))) return name;
      found.add(ALLERGENS[groups.findIndex(Boolean)]);
      return "";
    });
    // "Nuts" may or may not take in peanuts, so it also stays unread.
    if (/\bnuts?\b/.test(leftover) && !DENIAL.test(words)) found.add("tree nut");
    if (leftover.replace(/\b(?:contains?|contiene|and|y)\b|[\s.:&+()•]/g, ""))
      unread.push(phrase.trim());
  }
  const allergens = ALLERGENS.filter((allergen) => found.has(allergen));
  return { allergens: allergens.length > 0 ? allergens : null, unread };
}

const PERIODS = [
  [/^(?:h|hrs?|hours?|horas?)$/, 1],
  [/^(?:d|days?|dias?)$/, 24],
  [/^(?:wks?|weeks?|semanas?)$/, 24 * 7],
  [/^(?:mos?|months?|mes|meses)$/, 24 * 30],
  [/^(?:yrs?|years?|anos?)$/, 24 * 365],
];
const hoursIn = (word) => PERIODS.find(([pattern]) => pattern.test(word))?.[1];
const PERIOD = new RegExp(`(?<![\\d.,/-])(${QUANTITY_PATTERN})[ -]?([a-z]+)`, "g");
const COUNT_WORDS = [
  "one|una?",
  "two|dos",
  "three|tres",
  "four|cuatro",
  "five|cinco",
  "six|seis",
  "seven|siete",
];
const COUNT_WORD = new RegExp(`\\b(?:${COUNT_WORDS.map((word) => `(${word})`).join("|")})\\b`, "g");

/** `{days, isExact}` for the shortest time that the text gives, or null. A bare number is days. */
export function readShelfLife(text) {
  const folded = foldText(text).replace(
    COUNT_WORD,
    (_, ...groups) => groups.findIndex(Boolean) + 1,
  );
  const sameDay = /\b(?:same day|day of|daily|mismo dia|diario)\b/.exec(folded);
  if (sameDay) return { days: 0, isExact: sameDay[0] === folded };
  const words = /[a-z]/.test(folded) ? folded.replace(/\.$/, "") : `${folded} days`;
  const periods = [...words.matchAll(PERIOD)].filter((match) => hoursIn(match[2]));
  // A period whose number was not read ("a few hours, or 3 days chilled") may be the shortest.
  if (periods.length === 0 || periods.length < words.split(/[^a-z]+/).filter(hoursIn).length)
    return null;
  const shortest = periods
    .map(([, count, word]) => (parseQuantity(count)?.qty * hoursIn(word)) / 24)
    .reduce((a, b) => Math.min(a, b));
  // Tens of thousands of "days" are the serial number of a date that Excel made from "3-5".
  if (!(shortest < 10_000)) return null;
  const days = Math.min(Math.floor(shortest), LIMITS.shelfLifeDays);
  const [[written, count]] = periods;
  return { days, isExact: days === shortest && written === words && !parseQuantity(count).qtyMax };
}

const TYPE_NAMES = {
  prep: /^(?:preps?|prep recipe|preparation|preparacion|sub[ -]?(?:recipe|receta)|batch|base)$/,
  plated:
    /^(?:plated|plated dish|plate|plating(?: spec)?|dish|menu item|plato|platillo|emplatado)$/,
  cocktail: /^(?:cocktails?|drinks?|coctel(?:es)?|bebidas?|tragos?)$/,
};

export function readType(text) {
  return Object.keys(TYPE_NAMES).find((type) => TYPE_NAMES[type].test(foldText(text))) ?? null;
}

const SPANISH_WORDS =
  /\b(?:el|la|los|las|de|del|y|en|con|una?|hasta|por|para|que|todo|minutos|(?:mezcl|agreg|licu|cocin|horne|pic|cort)(?:ar|a|e)|batir|servir|hervir)\b/g;
const ENGLISH_WORDS = /\b(?:the|and|with|of|to|in|into|on|until|for|add|mix|stir|serve|minutes)\b/g;

export function isSpanish(text) {
  const count = (words) => foldText(text).match(words)?.length ?? 0;
  const spanish = count(SPANISH_WORDS);
  return spanish >= 2 && spanish > 2 * count(ENGLISH_WORDS);
}
