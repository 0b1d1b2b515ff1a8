import ExcelJS from "exceljs";
import JSZip from "jszip";
import { readRecipeFile } from "../readers/index.js";

export const read = (name, content, options) =>
  readRecipeFile({ name, bytes: Buffer.from(content) }, options);
export const codesOf = ({ problems }) => problems.map(({ code }) => code);
export const withoutSources = ({ recipes }) => recipes.map(({ source, ...recipe }) => recipe);

const EMPTY = {
  nameEs: "",
  labelName: "",
  type: null,
  category: "",
  station: "",
  procedureEs: "",
  storage: "",
  storageEs: "",
};

/** What every layout and format in the tests must come to. */
export const TWO_RECIPES = [
  {
    ...EMPTY,
    name: "Jalapeño Aioli",
    yieldText: "2 qt",
    ingredients: [
      { qty: 6, unit: "", item: "egg yolks" },
      { qty: 1.5, unit: "qt", item: "olive oil" },
      { qty: null, unit: "", item: "Salt" },
    ],
    procedureEn: "Blend the yolks.\nStream in the oil.",
    allergens: ["egg"],
    shelfLifeDays: 3,
  },
  {
    ...EMPTY,
    name: "Pickled Onion",
    yieldText: "1 qt",
    ingredients: [
      { qty: 2, qtyMax: 3, unit: "", item: "red onions" },
      { qty: 0.5, unit: "cup", item: "sugar" },
    ],
    procedureEn: "Slice and cover with brine.",
    allergens: null,
    shelfLifeDays: null,
  },
];

export function workbookOf(sheets, adjust = () => {}) {
  const workbook = new ExcelJS.Workbook();
  Object.entries(sheets).forEach(([name, rows]) => workbook.addWorksheet(name).addRows(rows));
  adjust(workbook.worksheets[0]);
  return workbook.xlsx.writeBuffer();
}

const run = (text, style = "") =>
  `<w:r><w:rPr>${style}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
const paragraph = (runs, style = "") => `<w:p><w:pPr>${style}</w:pPr>${runs}</w:p>`;
const listItem = (id) => (text) =>
  paragraph(run(text), `<w:numPr><w:ilvl w:val="0"/><w:numId w:val="${id}"/></w:numPr>`);
const cell = (text) =>
  `<w:tc>${String(text)
    .split("\n")
    .map((line) => paragraph(run(line)))
    .join("")}</w:tc>`;

export const word = {
  line: (text) => paragraph(run(text)),
  bold: (text) => paragraph(run(text, "<w:b/>")),
  corrected: (old, text) => paragraph(run(old, "<w:strike/>") + run(text)),
  heading: (level, text) => paragraph(run(text), `<w:pStyle w:val="Heading${level}"/>`),
  bullet: listItem(1),
  step: listItem(2),
  table: (rows) =>
    `<w:tbl>${rows.map((cells) => `<w:tr>${cells.map(cell).join("")}</w:tr>`).join("")}</w:tbl>`,
};

export function documentOf(parts) {
  const namespace = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
  const lists = ["bullet", "decimal"].map(
    (format, index) =>
      `<w:abstractNum w:abstractNumId="${index}"><w:lvl w:ilvl="0"><w:numFmt w:val="${format}"/></w:lvl></w:abstractNum>` +
      `<w:num w:numId="${index + 1}"><w:abstractNumId w:val="${index}"/></w:num>`,
  );
  return new JSZip()
    .file(
      "word/document.xml",
      `<w:document ${namespace}><w:body>${parts.join("")}</w:body></w:document>`,
    )
    .file("word/numbering.xml", `<w:numbering ${namespace}>${lists.join("")}</w:numbering>`)
    .generateAsync({ type: "nodebuffer" });
}
