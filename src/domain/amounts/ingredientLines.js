import { LIMITS } from "../../constants/limits.js";
import { readImpliedOne, readLeadingAmount, readTrailingAmount } from "./lineAmount.js";
import { findUnit, takeUnit } from "./units.js";

const BULLET = /^(?:[•·▪◦‣●☐▢]+ ?|[-*–—+]+ ?|\[ ?\] |\d{1,2}[.)] (?=\D*\d))/;
const QUALIFIER =
  /^(?:~ ?|(?:about|around|approx\.?|approximately|roughly|up to|at least|(?:a )?(?:scant|heaping|heaped|generous|rounded)|optional:|opcional:|aprox\.?|aproximadamente|unos|unas) )/i;
const PART_OF =
  /^((?:(?:finely|freshly|fresh|chopped|grated|strained|minced|the|el|la) )*(?:juice|zest|rind|peel|seeds|leaves|kernels|jugo|zumo|ralladura|cáscara)(?: (?:and|y) (?:grated )?\p{L}+)?(?: (?:of|from|de)|(?= [\d/¼-¾]+ (?:lemon|lime|orange)))) /iu;
// prettier-ignore
const NUMBER_WORDS = {
  "one and a half": "1.5", "half an": "1/2", "half a": "1/2", "half of a": "1/2", "one half": "1/2",
  "one-half": "1/2", "a half": "1/2", "one quarter": "1/4", "a quarter": "1/4", "one third": "1/3",
  "two thirds": "2/3", "three quarters": "3/4", "un cuarto de": "1/4", "tres cuartos de": "3/4",
  half: "1/2", one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9,
  ten: 10, eleven: 11, twelve: 12, an: 1, a: 1, media: "1/2", medio: "1/2", una: 1, un: 1, dos: 2,
  tres: 3, cuatro: 4, cinco: 5, seis: 6, siete: 7, ocho: 8, nueve: 9, diez: 10, doce: 12,
};
const NUMBER_WORD = new RegExp(`^(${Object.keys(NUMBER_WORDS).join("|")}) (.+)$`, "i");
// Words that make the number word part of a name, or of an amount too vague to read.
const NOT_A_COUNT =
  /^(?:and\b|&|or\b|to\b|o\b|of\b|half|spice|up\b|cheese|bean\b|grain|leches|equis|crema|poco|poquito|par\b|hundred|thousand)|^\S+ (?:y medi[ao]|and a half)/i;
const ITEM_THEN_UNIT =
  /^((?:[\p{L}-]+ ){0,3}?)(?:(garlic) (cloves?)|(\p{L}+) (sprigs?|stalks?))(?=$|,| \()/iu;
// What follows a comma is a note only when it reads like one: not in "boneless, skinless thighs".
const NOTE_START =
  /^([^(),]*[^(), ](?: ?\([^()]*\))?), ((?:\p{L}+(?:ed|ly|[ai]d[ao]s?)|cut|beaten|torn|split|at|to|for|plus|or|about|as|such|optional|room|al|para|en|sin|opcional)(?!\p{L}).*)$/iu;
const HEADING =
  /^(?:#{1,6} (.+)|((?:for the|for|para) [^,]*?):?|(.+):|[=*_-]{2,} ?([^=*_-].*?) ?[=*_-]{2,})$/i;

function withDigits(line) {
  const [, word, rest] = NUMBER_WORD.exec(line) ?? [];
  if (!word) return line.replace(/^(\d+) (?:and|y|&) (\d\/\d|[¼-¾⅐-⅞])/, "$1 $2");
  const number = NUMBER_WORDS[word.toLowerCase()];
  const isArticle =
    /^an?$/i.test(word) && !takeUnit(rest.replace(/^(?:small|large|big|good) /, ""));
  if (NOT_A_COUNT.test(rest) || (isArticle && !/^\d/.test(rest))) return line;
  if (/^an?$/i.test(word) && /^(?:\d\/\d|[¼-¾⅐-⅞]) (?!in\b|inch)/.test(rest)) return rest;
  // The "x" keeps "Two 1/2-inch slices" from becoming two and a half.
  return /^[\d¼-¾⅐-⅞]/.test(rest) ? `${number} x ${rest}` : `${number} ${rest}`;
}

function readAmount(line) {
  const prefix = (QUALIFIER.exec(line) ?? PART_OF.exec(line))?.[0] ?? "";
  const body = withDigits(line.slice(prefix.length)).replace(
    /^(\d\/\d|[¼-¾⅐-⅞]) (?:de|of an?) /,
    "$1 ",
  );
  const leading = readLeadingAmount(body);
  if (!leading) return readImpliedOne(line) ?? readTrailingAmount(line);
  return { ...leading, notes: [prefix.startsWith("~") ? "approx." : prefix, ...leading.notes] };
}

/** "2 garlic cloves" is counted in cloves, as "2 cloves garlic" is. */
function withUnitFromItem(amount) {
  const match = !amount.unit && ITEM_THEN_UNIT.exec(amount.rest);
  if (!match) return amount;
  const rest = match[1] + (match[2] ?? match[4]) + amount.rest.slice(match[0].length);
  return { ...amount, unit: findUnit(match[3] ?? match[5]), rest };
}

const tidyLine = (line) => line.normalize("NFC").replace(/\s+/g, " ").trim();

/** One written line as an ingredient. Where the amount is in doubt, the line stays whole. */
export function readIngredientLine(line) {
  const text = tidyLine(line).replace(BULLET, "");
  const unread = { qty: null, unit: "", item: text };
  const found = text.length <= LIMITS.ingredientText * 2 && readAmount(text);
  if (!found || !(found.qty > 0 && found.qty <= LIMITS.quantity)) return unread;

  const { qty, qtyMax, unit, rest, notes } = withUnitFromItem(found);
  const words = rest.replace(/^[ ,.:–-]+/, "").replace(unit ? /^(?:of|de) /i : "", "");
  const split = NOTE_START.exec(words);
  const [item, remark] =
    split && !/(?:[^e]ed|less)$/.test(split[1]) ? split.slice(1) : [words.trim()];
  if (!item) return unread;
  const note = [...notes, remark]
    .map((each) => each?.trim())
    .filter(Boolean)
    .join(", ");
  return {
    qty,
    ...(qtyMax > qty && { qtyMax }),
    unit: unit?.id ?? "",
    item,
    ...(note && { note }),
  };
}

/** The heading that a line among ingredients is ("Batter:", "For the glaze"), or undefined. */
export function readIngredientHeading(line) {
  const text = tidyLine(line).replace(/^[•*+-] /, "");
  if (text.length > LIMITS.name || /^[\d¼-¾⅐-⅞]/.test(text)) return undefined;
  const heading = HEADING.exec(text)?.slice(1).find(Boolean)?.replace(/:$/, "").trim();
  // "For garnish: sesame seeds" names an ingredient.
  return heading && !heading.includes(":") ? heading : undefined;
}

export function readIngredientLines(text) {
  const lines = text.split(/[\r\n]/).filter((line) => /[\p{L}\p{N}]/u.test(line));
  const headings = lines.map(readIngredientHeading);
  const ingredients = [];
  let group;
  lines.forEach((line, index) => {
    // A heading with nothing under it would vanish, so it stays as a line.
    if (headings[index] && index + 1 < lines.length && !headings[index + 1])
      group = headings[index];
    else ingredients.push({ ...readIngredientLine(line), ...(group && { group }) });
  });
  return ingredients;
}
