import { foldText } from "../../../src/utils/text.js";
import { readDocument } from "./documents/document.js";
import { tokensOfLine } from "./documents/tokens.js";
import { tokensOfRows } from "./sheets/cards.js";
import { readTable } from "./sheets/table.js";

// Sections of a published recipe that are no use at a station.
const BACK_MATTER =
  /\b(?:sources|references|credits|contribut(?:ors?|ions?)|gallery|photos|reviews|nutrition|nutritional (?:info|fact|value)\w*|costing|fuentes|referencias|galeria|opiniones|(?:perfil|informacion|valor) nutricional|analisis)\b/;

/** Back matter runs to the next heading of its rank, or to a line that a cook needs. */
function withoutBackMatter(blocks) {
  let skipped;
  return blocks.filter((block) => {
    const field = block.rows ? undefined : tokensOfLine(block)[0].field;
    if (block.level <= skipped || ["ingredients", "procedureEn"].includes(field))
      skipped = undefined;
    if (!skipped && block.level > 1 && BACK_MATTER.test(foldText(block.text)))
      skipped = block.level;
    if (["allergens", "shelfLifeDays", "storage"].includes(field)) skipped = undefined;
    return !skipped;
  });
}

/** Drafts from a document's lines and tables. A table that lists whole recipes is read as a sheet. */
export function readBlocks(blocks, context) {
  const listed = [];
  const tokens = withoutBackMatter(blocks).flatMap((block, index) => {
    if (!block.rows) return block.field ? [block] : tokensOfLine(block);
    const rows = block.rows.filter(({ cells }) => cells.some(Boolean));
    const drafts = readTable(rows, { sheet: index, ...context });
    if (!drafts) return tokensOfRows(rows);
    listed.push(drafts);
    return [];
  });
  return [...listed.flat(), ...readDocument(tokens, context)];
}
