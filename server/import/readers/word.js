import { DomUtils, parseDocument } from "htmlparser2";
import mammoth from "mammoth";
import { readBlocks } from "./blocks.js";
import { cleanText } from "./draft.js";
import { checkColumnCount, checkRowCount, checkUnpackedSize } from "./guards.js";
import { BOLD_LEVEL } from "./tokens.js";

const CONVERSION = {
  ignoreEmptyParagraphs: false,
  includeEmbeddedStyleMap: false,
  // Struck-out text is an old amount that a chef has corrected.
  styleMap: ["p[style-name='Title'] => h1:fresh", "strike => !", "br[type='page'] => br"],
  convertImage: mammoth.images.imgElement(() => ({ src: "" })),
};
const LIST_KINDS = { ul: "bullet", ol: "number" };

function textOf(node) {
  if (node.type === "text") return node.data;
  const text = (node.children ?? []).map(textOf).join("");
  // Without the space, the raised numerator of "1 ¹/₂" would join the whole number.
  if (node.name === "sup" && /^\d/.test(text)) return ` ${text}`;
  return /^(?:p|li|br|td|h\d)$/.test(node.name) ? `${text}\n` : text;
}

function rowsOf(table) {
  const sections = table.children.flatMap((node) => (node.name === "tr" ? [node] : node.children));
  return sections.map((row) => ({
    row: null,
    cells: row.children.flatMap((cell) => {
      const length = Number(cell.attribs.colspan) || 1;
      checkColumnCount(length);
      return Array.from({ length }, (_, index) => (index ? "" : cleanText(textOf(cell)).trim()));
    }),
  }));
}

function linesOf(nodes, style) {
  const lines = cleanText(nodes.map(textOf).join("")).split("\n");
  return lines.map((text) => ({ text: text.trim(), row: null, ...style }));
}

function blocksOf(node) {
  if (node.name === "table") return [{ rows: rowsOf(node) }];
  const list = LIST_KINDS[node.name];
  if (list) {
    return node.children.flatMap(({ children }) => [
      ...linesOf(
        children.filter(({ name }) => !LIST_KINDS[name]),
        { list },
      ),
      ...children.filter(({ name }) => LIST_KINDS[name]).flatMap(blocksOf),
    ]);
  }
  if (/^h\d$/.test(node.name)) return linesOf(node.children, { level: Number(node.name[1]) });
  const bold = new Set(
    linesOf(DomUtils.getElementsByTagName("strong", node)).map(({ text }) => text),
  );
  return linesOf(node.children ?? [node]).map((line) => {
    const typedBullet = /^(?:[-*–]\s+|[•·]\s*)/.exec(line.text);
    if (typedBullet)
      return { ...line, text: line.text.slice(typedBullet[0].length), list: "bullet" };
    return bold.has(line.text) ? { ...line, level: BOLD_LEVEL } : line;
  });
}

export async function readWordDocument(bytes, context) {
  await checkUnpackedSize(bytes);
  const { value: html } = await mammoth.convertToHtml({ buffer: bytes }, CONVERSION);
  const blocks = parseDocument(html).children.flatMap(blocksOf);
  checkRowCount(blocks.reduce((count, { rows }) => count + (rows?.length ?? 1), 0));
  const filled = blocks
    .map((block, index) => ({ ...block, afterGap: !blocks[index - 1]?.text }))
    .filter(({ text, rows }) => text || rows);
  return readBlocks(filled, context);
}
