import { addValue, splitIngredientList, startDraft } from "../draft.js";
import { shorten } from "../recipe.js";
import { readAllergens } from "../values.js";
import { splitRecipes } from "./boundaries.js";
import { markUnlabelledIngredients } from "./impliedLists.js";
import { joinParts } from "./parts.js";
import { BOLD_LEVEL, isAmountLine, isInstruction, isNumberedStep } from "./tokens.js";

const BODY_FIELDS = new Set(["ingredients", "procedureEn", "procedureEs"]);
const MANY_LINE_FIELDS = new Set([
  ...BODY_FIELDS,
  "notes",
  "extra",
  "allergens",
  "storage",
  "storageEs",
]);

const isSentence = (token) =>
  !token.cells &&
  !isAmountLine(token) &&
  (/[.!]$/.test(token.text) || isInstruction(token.text)) &&
  !/(?:taste|needed|gusto)\.$/i.test(token.text);

/** Takes a labelled token. Returns the section that the following lines belong to. */
function readField(draft, token, section) {
  const { field, label, value, level, row } = token;
  const isWithinBody = BODY_FIELDS.has(section.field) && !(level <= section.level);
  // "Garnish:" among the ingredients or the steps is one of their headings.
  if (field === "extra" && !value && isWithinBody) {
    if (section.field === "ingredients") draft.entries.push({ heading: label, row });
    else addValue(draft, section.field, `${label}:`);
    return section;
  }
  if (field === "ingredients") {
    if (token.isQualified) draft.entries.push({ heading: label, row });
    if (value) splitIngredientList(value).forEach((line) => draft.entries.push({ line, row }));
  } else if (token.isQualified) {
    addValue(draft, field, `${label}:`);
  } else {
    addValue(draft, field, value, label);
  }
  if (value && !BODY_FIELDS.has(field)) return section;
  if (field === section.field && level > section.level) return section;
  return { field, label, level, isImplied: token.isImplied, outer: section };
}

function readLine(draft, token, section) {
  const { text, row } = token;
  if (section.field !== "ingredients") {
    addValue(draft, section.field, section.caption ?? "");
    section.caption = undefined;
    addValue(draft, section.field, token.stepText ?? text, section.label);
    return MANY_LINE_FIELDS.has(section.field) ? section : section.outer;
  }
  const isNumberedList = isNumberedStep(token) && (section.isNumbered ?? true);
  section.isNumbered ??= isNumberedStep(token);
  const endsImpliedList =
    section.isImplied &&
    token.afterGap &&
    !token.list &&
    !isAmountLine(token) &&
    !text.endsWith(":");
  const isListed = token.list === "bullet" && !(section.isImplied && token.afterGap);
  const isProse = !isListed && isSentence({ ...token, text: token.stepText ?? text });
  if (
    !section.hasStepsAhead &&
    !isNumberedList &&
    draft.entries.length > 0 &&
    (isProse || endsImpliedList || isNumberedStep(token))
  ) {
    return readLine(draft, token, { field: "procedureEn", level: section.level });
  }
  if (isProse && !token.list && text.split(" ").length > 10) addValue(draft, "notes", text);
  else
    draft.entries.push({ line: isNumberedStep(token) ? text.replace(/^\d+[.)] /, "") : text, row });
  return section;
}

function readHeading(draft, { text, level, row }, section) {
  const isNested = level > (section.level ?? 0) || level === BOLD_LEVEL;
  if (section.field === "ingredients" && (isNested || section.hasStepsAhead)) {
    draft.entries.push({ heading: text, row });
    return section;
  }
  const caption = /[:.!?]$/.test(text) ? text : `${text}:`;
  if (level === BOLD_LEVEL || (isNested && BODY_FIELDS.has(section.field))) {
    // A bold line may be a warning, or the value of the label above it.
    return readLine(draft, { text: BODY_FIELDS.has(section.field) ? caption : text }, section);
  }
  return { field: "notes", level, caption };
}

function namesAllergens(text, section) {
  const { allergens, unread } = readAllergens(text);
  return (
    allergens?.length > 0 &&
    (unread.length === 0 || (!BODY_FIELDS.has(section.field) && text.length < 40))
  );
}

function readDraft(tokens) {
  const draft = startDraft((tokens.find(({ field }) => field === "name") ?? tokens[0]).row);
  const lastSteps = tokens.findLastIndex(({ field }) => field === "procedureEn");
  let section = { field: "notes" };
  let isUnderAllergens = false;
  tokens.forEach((token, index) => {
    // "Allergens: soy" may run on to the next line, and half a list must not pass as checked.
    const runsOn =
      isUnderAllergens &&
      !token.field &&
      !token.level &&
      !token.cells &&
      namesAllergens(token.text, section);
    isUnderAllergens = runsOn || Boolean(token.field === "allergens" && token.value && token.label);
    if (runsOn) addValue(draft, "allergens", token.text);
    if (runsOn && !BODY_FIELDS.has(section.field)) return;

    section.hasStepsAhead = index < lastSteps;
    const isHeading = token.level && !(token.level === BOLD_LEVEL && isAmountLine(token));
    if (token.cells) draft.entries.push(token);
    else if (token.step) addValue(draft, "procedureEn", token.step);
    else if (token.field) section = readField(draft, token, section);
    else if (isHeading) section = readHeading(draft, token, section);
    else section = readLine(draft, token, section);
  });
  return draft;
}

/** Drafts from a stream of tokens. A title with no recipe under it is a chapter, and is dropped. */
export function readDocument(tokens, context) {
  const drafts = splitRecipes(joinParts(markUnlabelledIngredients(tokens))).map(readDraft);
  const hasBody = ({ entries, values }) =>
    entries.length > 0 || values.procedureEn || values.procedureEs;
  if (!drafts.some(hasBody)) return [];
  return drafts.filter((draft) => {
    const { name, notes, allergens, shelfLifeDays } = draft.values;
    if (hasBody(draft) || allergens || shelfLifeDays) return true;
    // With text under it, it may be a recipe told in prose.
    if (name && notes) context.report("skippedSection", { title: shorten(name[0]) }, draft.row);
    return false;
  });
}
