import { foldText } from "../../../../src/utils/text.js";
import { BOLD_LEVEL } from "./tokens.js";

// A dish whose parts each have a title and an ingredient list is laid out just like a chapter of
// recipes. Only the words tell them apart: "Batter" is no name for a recipe, nor "Sauces" for a dish.

const PART =
  /^(?:(?:for the|for|para) .+|(?:the |el |la )?(?:base|batter|breading|brine|broth|cake|crumble|crust|dough|dressing|filling|frosting|glaze|icing|marinade|pastry|rub|sauce|slaw|sponge|streusel|stuffing|syrup|toppings?|adobo|bizcocho|cobertura|glaseado|marinada|masa|relleno|salsa)|(?:vegan|vegetarian)(?:[;,/].*)?):?$/;
const ASSEMBLY = /^(?:assembly|to (?:assemble|finish|serve)|armado|para (?:armar|servir)):?$/;
const CHAPTER =
  /\b(?:recipes|(?:cook)?book|binder|manual|menu|station|preps?|recetas|recetario)\b|^(?:sauces|dressings|basics|desserts|breads|doughs|pastry|bakery|grill|pantry|salsas|bases|masas|postres)$/;
const FACTS = ["yieldText", "servings", "shelfLifeDays", "storage", "allergens"];
const BODY = ["ingredients", "procedureEn"];

const isTitle = ({ level, field }) => level < BOLD_LEVEL && !field;
const says = (pattern) => (tokens) => pattern.test(foldText(tokens[0].text));
const holds = (tokens, ...fields) => tokens.some(({ field }) => fields.includes(field));

/** Cuts before each token that `opens`. The first piece is what precedes them, and may be empty. */
export function cutBefore(tokens, opens) {
  const pieces = [[]];
  for (const token of tokens) {
    if (opens(token)) pieces.push([]);
    pieces.at(-1).push(token);
  }
  return pieces;
}

/** A heading of the same rank as the "Method" after it, over an unlabelled list: "You will need". */
function standsForIngredients([title, ...tokens]) {
  const isPeer = ({ field, level }) => field === "procedureEn" && level === title.level;
  return tokens.some(({ isImplied }) => isImplied) && tokens.some(isPeer);
}

function isDish(own, sections) {
  const listing = sections.filter((section) => holds(section, "ingredients"));
  if (listing.length === 0 || says(CHAPTER)(own)) return false;
  return (
    (holds(own, "yieldText", "servings") && !holds(own, "ingredients")) ||
    sections.some(says(ASSEMBLY)) ||
    (listing.length === 1 && standsForIngredients(listing[0])) ||
    listing.filter(says(PART)).length * 2 >= listing.length
  );
}

function asPart([title, ...tokens]) {
  const label = title.text.replace(/:$/, "");
  const opening = { label, level: title.level, isQualified: true };
  if (!holds(tokens, ...BODY)) {
    const steps = { ...title, ...opening, field: "procedureEn", value: "" };
    return [says(ASSEMBLY)([title]) ? steps : title, ...tokens];
  }
  const end = tokens.findIndex(({ level }) => level <= title.level);
  return tokens.flatMap((token, index) => {
    if (end >= 0 && index >= end) return token;
    if (BODY.includes(token.field)) return { ...token, ...opening };
    if (!FACTS.includes(token.field)) return token;
    // What is said of one part is not true of the dish.
    return token.field === "allergens"
      ? [{ ...token, value: "not checked" }, token]
      : { ...token, field: "notes", label: `${label}, ${token.label}` };
  });
}

/** What stands before the first title, then each section of that title's rank. */
function sectionsOf(tokens) {
  let rank = Infinity;
  return cutBefore(tokens, (token) => {
    if (isTitle(token)) rank = Math.min(rank, token.level);
    return isTitle(token) && token.level === rank;
  });
}

function joinSection([title, ...tokens]) {
  const [own, ...sections] = sectionsOf(tokens);
  if (!isDish([title, ...own], sections)) return [title, ...own, ...sections.flatMap(joinSection)];
  return [{ ...title, field: "name", value: title.text }, ...own, ...sections.flatMap(asPart)];
}

/** The tokens again, with the parts of each dish turned into headings within it. */
export function joinParts(tokens) {
  const [opening, ...sections] = sectionsOf(tokens);
  return [...opening, ...sections.flatMap(joinSection)];
}
