import { LIMITS } from "../../../../src/constants/limits.js";
import { addValue, cleanText, splitIngredientList, startDraft } from "../draft.js";
import { checkJsonDepth, checkRecipeCount, checkRowCount } from "../guards.js";
import { fieldOfLabel } from "../labels.js";
import { Unreadable } from "../problems.js";
import { textOfHtml } from "./markup.js";
import { readText } from "./text.js";

const DOCUMENT_KEYS = ["markdown", "md", "content", "body", "text"];
const RECIPE_FIELDS = { preparation: "procedureEn", description: "notes" };
const INGREDIENT_FIELDS = {
  name: "item",
  ingredients: "item",
  notes: "note",
  preparation: "note",
  section: "group",
  measure: "unit",
};

const isRecord = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

function textOf(value) {
  if (Array.isArray(value)) return value.map(textOf).filter(Boolean).join("\n");
  if (isRecord(value)) {
    const amount = value.value ?? value.amount ?? value.quantity;
    if (amount == null) return textOf(value.text ?? value.name ?? value["@value"]);
    return `${textOf(amount)} ${textOf(value.unitText ?? value.unit ?? value.units)}`.trim();
  }
  return value == null ? "" : textOfHtml(cleanText(String(value))).trim();
}

function stepsOf(value) {
  if (Array.isArray(value)) return value.flatMap(stepsOf);
  if (!isRecord(value)) return [textOf(value)];
  const inner = value.itemListElement ?? value.steps;
  if (!inner)
    return [
      textOf(value.text ?? value.description ?? value.instruction ?? value.name ?? value.step),
    ];
  const title = textOf(value.name ?? value.title).replace(/:$/, "");
  return [title && `${title}:`, ...stepsOf(inner)];
}

function entriesOf(value) {
  if (Array.isArray(value)) return value.flatMap(entriesOf);
  if (!isRecord(value))
    return textOf(value)
      .split("\n")
      .map((line) => ({ line }));
  const inner = value.ingredients ?? value.items ?? value.itemListElement;
  if (Array.isArray(inner)) {
    const heading = textOf(
      value.name ?? value.title ?? value.group ?? value.section ?? value.heading,
    );
    return [...(heading ? [{ heading }] : []), ...entriesOf(inner)];
  }
  const cells = {};
  for (const [key, each] of Object.entries(value)) {
    const named = { value: "qty", food: "item" }[key] ?? fieldOfLabel(key);
    const field = INGREDIENT_FIELDS[named] ?? named;
    if (field === "note") cells.note = [cells.note, textOf(each)].filter(Boolean).join(", ");
    else if (field) cells[field] ||= textOf(each);
  }
  if (value.optional === true) cells.note = [cells.note, "optional"].filter(Boolean).join(", ");
  if (cells.item) return [{ cells }];
  if (value.text) return entriesOf(value.text);
  // {"Dough": [...]} and {"flour": "2 cups"}
  return Object.entries(value).flatMap(([key, each]) =>
    Array.isArray(each)
      ? [{ heading: textOf(key) }, ...entriesOf(each)]
      : [{ cells: { item: textOf(key), qty: textOf(each) } }],
  );
}

/** "PT1H30M" as "1 h 30 min". */
function withoutIsoDuration(text) {
  const [, hours, minutes] = /^PT(?:(\d+)H)?(?:(\d+)M)?$/.exec(text) ?? [];
  return (
    [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(" ") || text
  );
}

function addRecord(draft, record) {
  const entries = Object.entries(record).map(([key, value]) => {
    const named = key.startsWith("@") ? undefined : fieldOfLabel(key);
    const label = cleanText(key)
      .replace(/_|(?<=[a-z])(?=[A-Z])/g, " ")
      .toLowerCase();
    return { field: RECIPE_FIELDS[named] ?? named, label, value };
  });
  const hasInstructions = entries.some(
    ({ field, label }) => field === "procedureEn" && label !== "method",
  );
  for (const { field, label, value } of entries) {
    if (field === "ingredients") {
      const list = typeof value === "string" ? splitIngredientList(textOf(value)) : value;
      if (draft.entries.length === 0) draft.entries = entriesOf(list);
    } else if (label === "method" && hasInstructions) {
      // Beside instructions, a bar's "method" is one word: Shake, Stir.
      addValue(draft, "extra", textOf(value), label);
    } else if (field === "procedureEn" || field === "procedureEs") {
      addValue(draft, field, stepsOf(value).join("\n"));
    } else if (field === "category" || field === "yieldText") {
      // These come as lists of alternatives: ["4", "4 servings"].
      const choices = textOf(value).split("\n");
      addValue(draft, field, choices.find((choice) => /\p{L}/u.test(choice)) ?? choices[0]);
    } else if (field && field !== "ignore") {
      addValue(draft, field, withoutIsoDuration(textOf(value)), label);
    }
  }
  return draft;
}

function isRecipe(record) {
  if ([record["@type"]].flat().some((type) => typeof type === "string" && /\bRecipe$/.test(type)))
    return true;
  const fields = Object.keys(record).map(fieldOfLabel);
  const hasSteps = fields.includes("procedureEn") || fields.includes("preparation");
  const signs = [fields.includes("name"), fields.includes("ingredients"), hasSteps];
  return signs.filter(Boolean).length > 1 && !Array.isArray(record.recipes);
}

function draftsOf(value, row, context) {
  if (Array.isArray(value))
    return value.flatMap((each, index) => draftsOf(each, row ?? index + 1, context));
  if (!isRecord(value)) return [];
  if (value.format === "ninthpan-book") {
    if (value.version !== 1 || !Array.isArray(value.recipes))
      throw new Unreadable("unsupportedFile");
    return value.recipes.map((exported, index) => ({ exported, row: index + 1 }));
  }
  if (isRecipe(value)) return [addRecord(startDraft(row), value)];

  const document = DOCUMENT_KEYS.map((key) => value[key]).find((each) => typeof each === "string");
  const drafts = document ? readText(cleanText(document), { ...context, sheet: row }) : [];
  if (drafts.length === 0)
    return Object.values(value).flatMap((each) => draftsOf(each, row, context));
  if (drafts.length === 1) addRecord(drafts[0], value);
  return drafts.map((draft) => ({
    ...draft,
    row,
    entries: draft.entries.map((entry) => ({ ...entry, row })),
  }));
}

function parseJson(text) {
  checkJsonDepth(text);
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** JSON or JSON Lines. A recipe's row is its line, or its place in the list. */
export function readJson(text, context) {
  const whole = parseJson(text);
  if (whole !== undefined) return draftsOf(whole, null, context);

  const lines = text.split("\n", LIMITS.importRows + 1);
  checkRowCount(lines.length);
  if (!isRecord(parseJson(lines.find((line) => line.trim()) ?? ""))) {
    throw new Unreadable("damagedFile", { format: "JSON" });
  }
  let count = 0;
  return lines.flatMap((line, index) => {
    const record = line.trim() ? parseJson(line) : null;
    if (record === undefined) context.report("brokenRow", {}, index + 1);
    const drafts = draftsOf(record, index + 1, context);
    checkRecipeCount((count += drafts.length));
    return drafts;
  });
}
