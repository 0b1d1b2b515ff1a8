import { LIMITS } from "../../../../src/constants/limits.js";
import { readIngredientHeading } from "../../../../src/domain/amounts/ingredientLines.js";
import { BOLD_LEVEL, isAmountLine, isNumberedStep } from "./tokens.js";

// Finds where each recipe starts in a stream of tokens: at the title above its first section.

const opensSection = ({ field, value }) =>
  field === "ingredients" || (field === "procedureEn" && (!value || /[ \n]/.test(value)));

export function couldBeTitle(token) {
  const { text, level, field, cells, step, list } = token;
  if (field || cells || step || list) return false;
  if (level < BOLD_LEVEL) return !/^(?:for|para|by) /i.test(text);
  const isShortPhrase =
    text.length <= LIMITS.name && !/[.!?,;]$|: /.test(text) && /\p{L}/u.test(text);
  return (
    isShortPhrase &&
    !readIngredientHeading(text) &&
    Boolean(level || !(isNumberedStep(token) || isAmountLine(token)))
  );
}

/** The title for the section at `end`, among the tokens since the section at `previous`. */
function findTitle(tokens, previous, end, isFlat) {
  const candidates = [];
  for (let index = end - 1; index > previous; index--) {
    if (tokens[index].field === "name") return index;
    if (couldBeTitle(tokens[index])) candidates.push(index);
  }
  const sectionLevel = Math.min(tokens[end].level ?? BOLD_LEVEL, BOLD_LEVEL);
  const heading = candidates.find(
    (index) => tokens[index].level < sectionLevel + (isFlat && previous < 0 ? 1 : 0),
  );
  if (heading !== undefined) return heading;

  // Anything less than a heading must come after the last recipe's own lines.
  let floor = end - 1;
  const isContent = (token) => token.cells || isNumberedStep(token) || isAmountLine(token);
  while (floor > previous && (tokens[floor].level || !isContent(tokens[floor]))) floor--;
  if (previous >= 0 && !tokens[previous].value) floor = Math.max(floor, previous + 1);
  const isSubheading = ({ level }) => sectionLevel < BOLD_LEVEL && level !== sectionLevel;
  const free =
    previous < 0
      ? candidates
      : candidates.filter((index) => index > floor && !isSubheading(tokens[index]));
  const followsList =
    tokens[previous]?.field === "ingredients" && !/[.!]$/.test(tokens[free[0] - 1]?.text);
  return (
    free.find((index) => tokens[index].level) ??
    free.find((index) => tokens[index].afterGap) ??
    (followsList ? undefined : free[0])
  );
}

function findStarts(tokens) {
  // In a flat book, titles rank no higher than "Ingredients", and the top heading names the book.
  const lists = tokens.filter(({ field, isQualified }) => field === "ingredients" && !isQualified);
  const isFlat =
    lists.length > 1 && tokens.filter(({ level }) => level < lists[0].level).length <= 1;
  const starts = new Set();
  let previous = -1;
  tokens.forEach((token, index) => {
    if (token.field === "name") starts.add(index);
    if (!opensSection(token)) return;
    const continues =
      previous >= 0 &&
      (token.isQualified ||
        (token.field === "procedureEn" && tokens[previous].field === "ingredients"));
    const title = findTitle(tokens, previous, index, isFlat);
    const outranks = tokens[title]?.level < Math.min(token.level ?? 0, BOLD_LEVEL);
    if (title !== undefined && (!continues || outranks)) starts.add(title);
    previous = index;
  });

  // Where titles are merely bold, a heading just above one names its chapter.
  const isBoldTitle = (index) => tokens[index]?.level === BOLD_LEVEL && couldBeTitle(tokens[index]);
  if ([...starts].some(isBoldTitle)) {
    const chapters = [...starts].filter(
      (at) => tokens[at].level < BOLD_LEVEL && isBoldTitle(at + 1),
    );
    chapters.forEach((index) => starts.add(index + 1));
  }

  // Other headings of the titles' rank start recipes too, or chapters, which then come out empty.
  const sectionLevels = new Set(tokens.filter(opensSection).map(({ level }) => level));
  const [{ level } = {}] = [...starts].map((index) => tokens[index]);
  if (level < BOLD_LEVEL && !sectionLevels.has(level)) {
    const ranksAbove = (token) => token.level <= level && !sectionLevels.has(token.level);
    tokens.forEach((token, index) => ranksAbove(token) && couldBeTitle(token) && starts.add(index));
  }
  return [...starts].sort((a, b) => a - b);
}

/** The tokens of each recipe, its title turned into a name field. */
export function splitRecipes(tokens) {
  const titles = findStarts(tokens);
  const named = [...tokens];
  for (const index of titles) {
    const { field, text } = tokens[index];
    if (!field)
      named[index] = { ...tokens[index], field: "name", value: text.replace(/^\d+[.)] /, "") };
  }

  // Cards that put fields above the name all do so, and the first card shows which.
  const opening = tokens.slice(0, titles[0]);
  const hasNamelessRecipe = opening.some(opensSection);
  const leading = new Set(
    hasNamelessRecipe ? [] : opening.map(({ field }) => field).filter(Boolean),
  );
  const starts = titles.map((title) => {
    const expected = new Set(leading);
    let start = title;
    while (start > 0 && expected.delete(named[start - 1].field)) start--;
    return start;
  });
  if (hasNamelessRecipe) starts.unshift(0);
  // A banner above the first card comes again above the next, where it would read as a last step.
  const banners = new Set(
    hasNamelessRecipe ? [] : opening.filter(couldBeTitle).map(({ text }) => text),
  );
  const recipes = starts.map((start, index) => {
    let end = starts[index + 1];
    while (end > start + 1 && banners.has(named[end - 1].text)) end--;
    return named.slice(start, end);
  });
  if (recipes.length > 0)
    recipes[0] = [...named.slice(0, starts[0]).filter(({ value }) => value), ...recipes[0]];
  return recipes;
}
