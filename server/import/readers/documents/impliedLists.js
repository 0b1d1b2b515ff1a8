import {
  readIngredientHeading,
  readIngredientLine,
} from "../../../../src/domain/amounts/ingredientLines.js";
import { couldBeTitle } from "./boundaries.js";
import { cutBefore } from "./parts.js";
import { BOLD_LEVEL, isAmountLine, isInstruction } from "./tokens.js";

// Recipes typed without an "Ingredients" line are given one, so that all can be read alike.

const isListLabel = ({ field }) => field === "ingredients";
const labelAbove = ({ row }) => ({
  text: "",
  row,
  field: "ingredients",
  value: "",
  isImplied: true,
});

/** Whether a line just above the first amount ("Salt", "For the dough:") is in the list, and no title. */
function opensList(token, above, below) {
  if (!above || token.field) return false;
  if (token.list === "bullet" || readIngredientHeading(token.text)) return true;
  const hasTitleAbove =
    couldBeTitle(above) || ["name", "yieldText", "servings"].includes(above.field);
  return hasTitleAbove && !token.level && !below.afterGap && couldBeTitle(token);
}

function markRunsOfAmounts(tokens) {
  const marked = [];
  let isInList = false;
  tokens.forEach((token, index) => {
    const isAmount = !token.level && isAmountLine(token);
    if (isAmount && !isInList) {
      const run = tokens.slice(index, index + 4).filter(isAmountLine);
      const opensBullets =
        token.list === "bullet" && Boolean(marked.at(-1)?.level) && !marked.at(-1).field;
      isInList =
        (run.length > 1 || opensBullets) && run.some(({ text }) => readIngredientLine(text).unit);
      const above = [];
      while (isInList && opensList(marked.at(-1), marked.at(-2), above.at(-1) ?? token))
        above.push(marked.pop());
      if (isInList) marked.push(labelAbove(token));
      above.reverse().forEach((each) => marked.push(each));
    } else if (
      !isAmount &&
      token.list !== "bullet" &&
      (token.afterGap || token.level || !couldBeTitle(token))
    ) {
      isInList = false;
    }
    marked.push(token);
  });
  return marked;
}

/** With no amounts to go by, short bullets are ingredients when cooking follows them. */
function markBullets(tokens) {
  const isFood = ({ list, field, text } = {}) =>
    list === "bullet" && !field && !text.endsWith(".") && !isInstruction(text);
  const start = tokens.findIndex((token, index) => isFood(token) && isFood(tokens[index + 1]));
  const isCooked = start > 0 && tokens.slice(start).some(({ text }) => isInstruction(text));
  return isCooked ? tokens.toSpliced(start, 0, labelAbove(tokens[start])) : tokens;
}

/** One binder mixes recipes with labels and without, so it is cut wherever one could start. */
function stretchesOf(tokens) {
  const first = tokens.findIndex(isListLabel);
  if (first < 0) return [tokens];
  const labelLevel = tokens[first].level ?? BOLD_LEVEL;
  const title = tokens.slice(0, first).findLast(({ level, field }) => !field && level < labelLevel);
  let isAmongSteps = true;
  return cutBefore(tokens, (token) => {
    if (isListLabel(token)) isAmongSteps = false;
    else if (token.field === "procedureEn") isAmongSteps = true;
    const standsOut = title
      ? token.level <= title.level
      : isAmongSteps && (token.level || token.afterGap);
    return standsOut && couldBeTitle(token);
  });
}

export function markUnlabelledIngredients(tokens) {
  return stretchesOf(tokens).flatMap((stretch) => {
    if (stretch.some(isListLabel)) return stretch;
    const marked = markRunsOfAmounts(stretch);
    return marked.some(isListLabel) ? marked : markBullets(stretch);
  });
}
