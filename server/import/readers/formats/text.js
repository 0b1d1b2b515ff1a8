import { parseDocument } from "yaml";
import { LIMITS } from "../../../../src/constants/limits.js";
import { readBlocks } from "../blocks.js";
import { BOLD_LEVEL, readLabelled } from "../documents/tokens.js";
import { cleanText, startsWithAmount } from "../draft.js";
import { checkRowCount } from "../guards.js";
import { textOfMarkdown } from "./markup.js";

// Plain text and Markdown share one line-by-line reader: pasted text may be either, a cook's line
// breaks matter where Markdown's don't, and problems are reported by line.

const FRONT_MATTER = /^\s{0,20}--- *\n([^]{0,20000}?)\n--- *(?:\n|$)/;
const RULE = /^(?:[-=_*] ?){3,200}$/;

function readFrontMatter(source) {
  // The failsafe schema keeps every value as text, so "1.10" and "no" stay as typed.
  const { contents } = parseDocument(source, { schema: "failsafe", uniqueKeys: false });
  return (contents?.items ?? []).flatMap(({ key, value }) => {
    const texts = (value?.items ?? [value])
      .map((node) => node?.value)
      .filter((each) => typeof each === "string");
    const labelled = readLabelled(`${key?.value}:`.replaceAll("_", " "));
    if (!labelled || labelled.isQualified || !texts.some(Boolean)) return [];
    const text = cleanText(labelled.field === "category" ? texts[0] : texts.join("\n"));
    return [{ ...labelled, text, value: text, row: 1 }];
  });
}

function readLine(line) {
  const heading = /^(#{1,6})(?: +|(?=\p{Lu}))(.*)$/u.exec(line);
  if (heading) return { text: heading[2].replace(/ #+$/, ""), level: heading[1].length };
  const bullet = /^(?:[-*+–]\s+|[•·▪◦●]\s*)(?:\[[ x]\] )?(.*)$/.exec(line);
  if (bullet) return { text: bullet[1], list: "bullet" };
  if (/^\d{1,3}[.)]\s/.test(line)) return { text: line, list: "number" };
  return /^\*\*[^*]+\*\*:?$/.test(line) ? { text: line, level: BOLD_LEVEL } : { text: line };
}

/** Whether a line is the rest of the one above, wrapped by an editor. */
function isWrapped(raw, line, above) {
  if (
    !above?.text ||
    above.level ||
    above.field ||
    line.level ||
    line.list ||
    readLabelled(line.text)
  )
    return false;
  if (above.list && /^\s/.test(raw) && (above.list === "number" || !startsWithAmount(line.text)))
    return true;
  const isProse =
    above.list === "number" || (above.text.length > 60 && !startsWithAmount(above.text));
  return isProse && /^\p{Ll}/u.test(line.text) && !".:!".includes(above.text.at(-1));
}

function addTableRow(blocks, line, row) {
  if (/^[|:\s-]+$/.test(line)) return;
  const cells = line.startsWith("|") ? line.slice(1).split("|") : line.split("\t");
  if (!blocks.at(-1)?.rows) blocks.push({ rows: [] });
  blocks.at(-1).rows.push({ row, cells: cells.map((cell) => textOfMarkdown(cell.trim())) });
}

export function readText(source, context) {
  const [frontMatter = "", yaml] = FRONT_MATTER.exec(source) ?? [];
  const firstRow = frontMatter.split("\n").length;
  const lines = source.slice(frontMatter.length).split("\n", LIMITS.importRows + 1);
  checkRowCount(lines.length);

  const blocks = [];
  let afterGap = true;
  lines.forEach((raw, index) => {
    const trimmed = raw.trim();
    const above = afterGap ? undefined : blocks.at(-1);
    const isRule = RULE.test(trimmed);
    if (isRule && above?.afterGap && !above.list) above.level ??= trimmed[0] === "=" ? 1 : 2;
    if (trimmed && !isRule) {
      const line = readLine(trimmed);
      line.text = textOfMarkdown(line.text);
      const isTableRow =
        trimmed.startsWith("|") || (!line.list && !line.level && trimmed.includes("\t"));
      if (isTableRow)
        addTableRow(blocks, trimmed.startsWith("|") ? trimmed : raw, firstRow + index);
      else if (isWrapped(raw, line, above)) above.text += ` ${line.text}`;
      else if (line.text) blocks.push({ ...line, row: firstRow + index, afterGap });
    }
    afterGap = !trimmed || isRule;
  });
  const fields = yaml ? readFrontMatter(yaml) : [];
  const isName = ({ field }) => Number(field === "name");
  return readBlocks([...fields.sort((a, b) => isName(b) - isName(a)), ...blocks], context);
}
