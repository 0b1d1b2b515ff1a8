import { unitOfLabel } from "./labels.js";
import { isBlank } from "./values.js";

/**
 * What every reader collects before anything is interpreted. `values` maps a field to the texts
 * given for it. An ingredient entry is `{line}`, `{heading}` or `{cells}`, with its `row`.
 */
export const startDraft = (row) => ({ row, values: {}, entries: [] });

/** Drops what PostgreSQL refuses or nobody can see, and keeps line breaks and tabs. */
export function cleanText(text) {
  return text
    .toWellFormed()
    .normalize("NFC")
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n")
    .replace(/[^\P{Cc}\n\t]|[\u00ad\u200b\ufeff]/gu, "")
    .replace(/\p{Zs}/gu, " ");
}

export const oneLine = (text) => text.replace(/\s+/g, " ").trim();

export function addValue(draft, field, text, label = "") {
  const value = text.trim();
  if (isBlank(value)) return;
  const isBareNumber = !/\p{L}/u.test(value);
  const add = (key, entry) => (draft.values[key] ??= []).push(entry.trim());

  if (field === "servings") {
    const word = /porci|raci|comensal/i.test(label) ? "porciones" : "portions";
    add("servings", isBareNumber ? `${value} ${word}` : value);
  } else if (field === "shelfLifeDays" || field === "yieldText") {
    add(field, isBareNumber ? `${value} ${unitOfLabel(label).replace(/^(?:in|en) /i, "")}` : value);
  } else if (field === "notes" || field === "extra") {
    add("notes", label ? `${label[0].toUpperCase()}${label.slice(1)}: ${value}` : value);
  } else {
    add(field, value);
  }
}

const AMOUNT_START = /^(?:\.?\d|[¼-¾⅐-⅞])/;

/** The lines of a cell that lists several ingredients. "1 onion, diced" stays one line. */
export function splitIngredientList(text) {
  if (text.includes("\n")) return text.split("\n");
  const separator = /[;|•]/.test(text)
    ? /[;|•](?![^()]{0,200}\))/
    : /(?:(?<!\d),|,(?!\d))(?![^()]{0,200}\))/;
  const lines = [];
  for (const piece of text.split(separator)) {
    const isRemark =
      /^ (?:(?:\p{L}+ly )?(?:\p{L}{3,}ed|\p{L}+[ai]d[ao]s?|beaten|optional|opcional)(?: (?:and|y|in|into|en|fin\p{L}+|thin\p{L}*)\b.*)?$|(?:cut|to|for|plus|or|at|as|al|para|en|skinless)\b)/u.test(
        piece,
      );
    if (isRemark && lines.length > 0) lines[lines.length - 1] += `,${piece}`;
    else lines.push(piece);
  }
  return lines;
}

export const startsWithAmount = (text) => AMOUNT_START.test(text);
