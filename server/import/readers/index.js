import { extname, parse } from "node:path";
import chardet from "chardet";
import iconv from "iconv-lite";
import { addValue, cleanText } from "./draft.js";
import { checkExportedRecipe } from "./formats/book.js";
import { looksLikeSheet, readDelimited } from "./formats/delimited.js";
import { readJson } from "./formats/json.js";
import { readText } from "./formats/text.js";
import { checkFileSize, checkRecipeCount } from "./guards.js";
import { Unreadable, describeProblem } from "./problems.js";
import { finishRecipe } from "./recipe.js";

// Every reading starts a thread, and these two libraries take longer to load than most files to read.
const readWorkbook = async (...file) =>
  (await import("./formats/workbook.js")).readWorkbook(...file);
const readWordDocument = async (...file) =>
  (await import("./formats/word.js")).readWordDocument(...file);

/** Pasted text can be anything that was on the clipboard. */
function readAnyText(text, context) {
  if (/^(?:\[\s*)?\{\s*"/.test(text.trimStart())) return readJson(text, context);
  return looksLikeSheet(text) ? readDelimited(text, context) : readText(text, context);
}

// Text copied from a chat or a wiki comes wrapped in a code fence.
const CODE_FENCE = /^```\w*$/gm;

const fromText = (read) => (bytes, context) =>
  read(cleanText(iconv.decode(bytes, chardet.detect(bytes))).replace(CODE_FENCE, ""), context);

const READERS = new Map([
  ...["csv", "tsv"].map((format) => [format, fromText(readDelimited)]),
  ...["txt", "text", ""].map((format) => [format, fromText(readAnyText)]),
  ...["md", "markdown"].map((format) => [format, fromText(readText)]),
  ...["json", "jsonld", "jsonl", "ndjson"].map((format) => [format, fromText(readJson)]),
  ...["xlsx", "xlsm"].map((format) => [format, readWorkbook]),
  ["docx", readWordDocument],
]);

/** Many a recipe is named only by its file. Pasted text has no such name. */
function nameAfterFile(draft, file) {
  const name = cleanText(parse(file).name).replaceAll("_", " ");
  if (!/^(?:pasted|untitled|(?:book|document|libro|recipe)s? ?\d*$)/i.test(name))
    addValue(draft, "name", name);
}

function recipesOf(drafts, context) {
  // An untitled sheet of foods and amounts is as likely an order guide.
  if (drafts.length === 1 && /\.(?:docx|txt|md)$/i.test(context.file))
    nameAfterFile(drafts[0], context.file);
  if (!drafts.some((draft) => "exported" in draft || draft.values.name))
    throw new Unreadable("noRecipes");
  checkRecipeCount(drafts.length);
  return drafts.flatMap((draft) => {
    try {
      return [
        "exported" in draft ? checkExportedRecipe(draft, context) : finishRecipe(draft, context),
      ];
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      context.report(error.code, error.params, draft.row);
      return [];
    }
  });
}

/**
 * Reads one file into `{recipes, problems, questions}`. Bad input comes back as a problem.
 * `answers` maps a question's id to one of its options, or to "ignore".
 */
export async function readRecipeFile({ name, bytes }, { answers = {} } = {}) {
  const format = extname(name).slice(1).toLowerCase();
  const problems = [];
  const questions = [];
  const context = {
    file: name,
    answers,
    ask: (question) => questions.push(question),
    report: (code, params, row) => problems.push(describeProblem(name, code, params, row)),
  };
  try {
    if (!READERS.has(format)) throw new Unreadable("unsupportedFile");
    checkFileSize(bytes);
    // A worker thread receives a Buffer as a plain Uint8Array.
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    const drafts = await READERS.get(format)(buffer, context);
    return { recipes: recipesOf(drafts, context), problems, questions };
  } catch (error) {
    // The ZIP, XML and encoding libraries each throw errors of their own for a damaged file.
    if (error instanceof Unreadable) context.report(error.code, error.params, error.row);
    else context.report("damagedFile", { format: format.toUpperCase() || "TXT" });
    return { recipes: [], problems, questions };
  }
}
