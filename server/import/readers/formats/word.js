import { DomUtils, parseDocument } from "htmlparser2";
import mammoth from "mammoth";
import { readBlocks } from "../blocks.js";
import { BOLD_LEVEL, readLabelled } from "../documents/tokens.js";
import { cleanText } from "../draft.js";
import { checkColumnCount, checkRowCount, checkUnpackedSize } from "../guards.js";
import { findHeader } from "../sheets/columns.js";

const CONVERSION = {
  ignoreEmptyParagraphs: false,
  includeEmbeddedStyleMap: false,
  styleMap: [
    ...["Title", "Recipe Title", "Recipe Name"].map(
      (name) => `p[style-name='${name}'] => h1:fresh`,
    ),
    "p[style-name^='toc'] => !",
    // Struck-out text is an old amount that a chef has corrected.
    "strike => !",
    "br[type='page'] => br",
  ],
  convertImage: mammoth.images.imgElement(() => ({ src: "" })),
};
const LIST_KINDS = { ul: "bullet", ol: "number" };

const isTable = ({ name }) => name === "table";

function textOf(node) {
  if (node.type === "text") return node.data;
  const text = (node.children ?? []).map(textOf).join("");
  // Without the space, the raised numerator of "1 ¹/₂" would join the whole number.
  if (node.name === "sup" && /^\d/.test(text)) return ` ${text}`;
  return /^(?:p|li|br|td|h\d)$/.test(node.name) ? `${text}\n` : text;
}

function cellsOf(row) {
  return row.children.flatMap((cell) => {
    const length = Number(cell.attribs.colspan) || 1;
    checkColumnCount(length);
    return Array.from({ length }, (_, index) => (index ? "" : cleanText(textOf(cell)).trim()));
  });
}

/** Templates use a table as a frame, with a list of fields or a whole recipe in one cell. */
function isFrame(cell) {
  const [first, ...rest] = textOf(cell)
    .trim()
    .split("\n")
    .map((line) => readLabelled(line.trim()));
  const opensList = [first, ...rest].some((labelled) => labelled?.field === "ingredients");
  const listsFields = first?.value && rest.some((labelled) => labelled?.value);
  return (rest.length > 0 && (opensList || listsFields)) || cell.children.some(isTable);
}

function blocksOfTable(table, blocksOfNode) {
  const nodes = table.children.flatMap((node) => (node.name === "tr" ? node : node.children));
  const rows = nodes.map((node) => ({ row: null, cells: cellsOf(node) }));
  if (findHeader(rows) >= 0) return [{ rows }];
  const blocks = [];
  let open;
  for (const [index, row] of nodes.entries()) {
    if (row.children.some(isFrame)) {
      open = undefined;
      blocks.push(row.children.flatMap(({ children }) => children).flatMap(blocksOfNode));
      continue;
    }
    if (!open) blocks.push((open = { rows: [] }));
    open.rows.push(rows[index]);
  }
  return blocks.flat();
}

function linesOf(nodes, style) {
  const lines = cleanText(nodes.map(textOf).join("")).split("\n");
  return lines.map((text) => ({ text: text.trim(), row: null, ...style }));
}

function blocksOf(node) {
  if (isTable(node)) return blocksOfTable(node, blocksOf);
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
