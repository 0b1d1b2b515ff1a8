import { LIMITS } from "../../../../src/constants/limits.js";
import { foldText } from "../../../../src/utils/text.js";
import { startsWithAmount } from "../draft.js";
import { fieldOfLabel } from "../labels.js";

// Text, Word documents and recipe cards all become one stream of tokens. A token has `text` and
// `row`, and may have: `level` (a heading's), `list` ("bullet" or "number"), `afterGap`,
// `field` with its `label` and `value`, an ingredient's `cells`, or a `step` written beside them.

/** The level of a line that is merely bold: below every real heading. */
export const BOLD_LEVEL = 7;

const CARD_FIELDS = {
  preparation: "procedureEn",
  description: "notes",
  item: "name",
  itemEs: "notes",
};
const COLUMN_ONLY = new Set(["group", "qty", "qtyMax", "unit", "note", "measure", "section"]);
const QUALIFIED_SECTIONS = [
  [/^(?:(?:\S+ ){1,2}ingredients|ingrediente?s (?:for|para) .+)$/, "ingredients"],
  [
    /^(?:\S+ (?:directions|instructions|procedure)|(?:directions|instructions|instrucciones) (?:for|para) .+)$/,
    "procedureEn",
  ],
];

function cardField(label) {
  const field = fieldOfLabel(label);
  // "Date" and "Source" are ignorable as headers, but here they may be a fruit or open a sentence.
  return COLUMN_ONLY.has(field) || field === "ignore" ? undefined : (CARD_FIELDS[field] ?? field);
}

/** `{field, label, value}` for "Yield: 4 qt" or a bare "Ingredients"; otherwise undefined. */
export function readLabelled(text, isHeading) {
  if (/^(?:may (?:also )?contain|puede contener)\b/i.test(text))
    return { field: "allergens", value: text };
  const [, written = text, value = ""] =
    /^([^:\n]{1,60}):(.*)$/s.exec(text) ??
    /^(serves|makes|yields?|rinde|shelf life|vida [uú]til) ((?:about )?\d.*)$/is.exec(text) ??
    /^([^\n]{1,30}?)(?: [-–—=] |\t)(.*)$/s.exec(text) ??
    [];
  const label = written.replace(/^[^\p{L}\p{N}]+/u, "").trim();
  const field = cardField(label);
  if (field === "procedureEn" && /^ *\d+ ?(?:min|h)\w*\.?$/i.test(value))
    return { field: "extra", label, value };
  // "Recipe: 16" gives its number in the binder.
  if (field === "name" && /^ *#?\d+$/.test(value)) return { field: "extra", label, value };
  if (field) return { field, label, value: value.trim() };
  if (value || label.length > 60 || !(isHeading || text.endsWith(":"))) return undefined;
  const words = foldText(label.replace(/\([^()]*\)/g, ""));
  const section = QUALIFIED_SECTIONS.find(([pattern]) => pattern.test(words))?.[1];
  const isStep = /^(?:mix|combine|add|whisk|blend|sift|gather)\b/.test(words);
  return section && !isStep ? { field: section, label, value: "", isQualified: true } : undefined;
}

// "Yield: 4 qt | Shelf life: 3 days", "Makes 4 qt, shelf life 3 days"
const BETWEEN_FIELDS =
  /(?:\t| [|·•] |[ ,;.] )\s*(?=[\p{L} ]{2,25}:|(?:shelf life|vida [uú]til|yields?|rinde) \d)/iu;

const isSentence = (text) => text.length > LIMITS.name || /^(?:\S+ +){5}.*\.$/.test(text);

export function tokensOfLine(written) {
  // Steps typed on in a heading's style are still steps.
  const line =
    written.level < BOLD_LEVEL && isSentence(written.text)
      ? { ...written, level: undefined }
      : written;
  const { text, level, list } = line;
  if (list === "number") return [line];
  const pieces = text.length < 300 ? text.split(BETWEEN_FIELDS) : [];
  const labelled = pieces.length > 1 ? pieces.map((piece) => readLabelled(piece)) : [];
  if (labelled.length > 0 && labelled.every((each) => each?.value)) {
    return labelled.map((each) => ({ ...line, ...each }));
  }
  const found = readLabelled(text, Boolean(level));
  // Unmarked, "Ice" is an ingredient and "Cocktail" a title.
  const isBareWord = found && !found.value && !text.endsWith(":");
  const isPlainText =
    isBareWord && (list || found.field === "name" || (found.field === "extra" && !level));
  return [isPlainText ? line : { ...line, ...found }];
}

const NUMBERED_STEP = /^(?:(?:step|paso) \d|\d{1,2}(?:\.-|[.)])(?!\d))/i;
const TIME_OR_HEAT =
  /^[\d./ –-]{1,12}(?:(?:min(?:ute|uto)?|hour|hora|hr|second|segundo|degree|grado)s?\b|°)/i;
const INSTRUCTION =
  /^(?:\d{1,2}[.)] +)?(?:add|bake|blend|boil|bring|chop|combine|cook|dice|heat|mix|place|pour|preheat|put|saut[eé]|shake|simmer|stir|toss|whisk|(?:agreg|cocin|horne|licu|mezcl)(?:a|ar|e)|batir|calentar|hervir) \S+ /i;

export const isNumberedStep = ({ text, list }) => list === "number" || NUMBERED_STEP.test(text);
export const isAmountLine = (token) =>
  !token.field &&
  !isNumberedStep(token) &&
  startsWithAmount(token.text) &&
  !TIME_OR_HEAT.test(token.text);
export const isInstruction = (text) => INSTRUCTION.test(text);
