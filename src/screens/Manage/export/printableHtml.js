import escapeHtml from "escape-html";
import { ALLERGENS } from "../../../constants/recipes.js";
import { spanishStatusOf } from "../../../domain/spanish.js";
import { splitProcedure } from "../../../domain/steps.js";
import { dotted } from "../../../utils/text.js";

const STYLE = `
  @page { margin: 16mm; }
  body { margin: 0; font: 12pt/1.4 Helvetica, Arial, sans-serif; color: #000; overflow-wrap: anywhere; }
  section + section { break-before: page; }
  h1 { margin: 0; font-size: 24pt; }
  h2 { margin: 14pt 0 4pt; font-size: 14pt; break-after: avoid; }
  p { margin: 4pt 0; }
  table { width: 100%; border-collapse: collapse; }
  tr, li { break-inside: avoid; }
  th, td { padding: 3pt 6pt 3pt 0; border-bottom: 0.5pt solid #999; text-align: left; }
  .amount { width: 22%; font-weight: bold; }
  .allergens { padding: 6pt 8pt; border: 1.5pt solid; font-weight: bold; }
  .chart { font-size: 9pt; overflow-wrap: normal; }
  .chart td, .chart th + th { padding: 3pt; border-left: 0.5pt solid #999; text-align: center; }`;

/** An element. Texts among its children are escaped, so nothing that a user typed becomes markup. */
function h(selector, ...children) {
  const [tag, className] = selector.split(".");
  const inner = children
    .flat(Infinity)
    .filter(Boolean)
    .map((child) => child.html ?? escapeHtml(child));
  return { html: `<${tag}${className ? ` class="${className}"` : ""}>${inner.join("")}</${tag}>` };
}

function allergenLine({ allergens, sources, checked }, { t, allergen, recipeName }) {
  const named = allergens.map((name) => {
    const names = sources[name].map(recipeName).join(", ");
    return names ? `${allergen(name)} (${t("recipe.from", { names })})` : allergen(name);
  });
  return dotted(...named, !checked && t("recipe.allergensNotChecked")) || t("recipe.noAllergens");
}

function sheetOf(recipe, byline, book, words) {
  const { t } = words;
  const fact = (field, value) => value && h("p", h("b", `${t(`fields.${field}`)}: `), value);
  function procedure(field) {
    const { steps, notes } = splitProcedure(recipe[field]);
    return [
      h("h2", t(`fields.${field}`)),
      h(
        "ol",
        steps.map((step) => h("li", step)),
      ),
      notes.map((note) => h("p", note)),
    ];
  }
  const rows = recipe.ingredients.map((ingredient, index, all) => [
    ingredient.group !== all[index - 1]?.group && h("tr", h("td"), h("th", ingredient.group)),
    h(
      "tr",
      h("td.amount", words.amount(ingredient)),
      h("td", words.itemName(ingredient), ingredient.note && `, ${ingredient.note}`),
    ),
  ]);
  return h(
    "section",
    h("h1", words.recipeName(recipe)),
    h("p", dotted(byline, t("history.version", { version: recipe.version }), recipe.station)),
    h("p.allergens", `${t("fields.allergens")}: ${allergenLine(book.allergensOf(recipe), words)}`),
    fact("yieldText", recipe.yieldText),
    fact("shelfLifeDays", words.shelfLife(recipe.shelfLifeDays)),
    fact("storage", words.storage(recipe)),
    h("h2", t("fields.ingredients")),
    h("table", rows),
    procedure("procedureEn"),
    spanishStatusOf(recipe) === "current" && procedure("procedureEs"),
  );
}

function chartOf({ title, byline, charted }, book, { t, allergen, recipeName }) {
  const rows = charted.map((recipe) => {
    const { allergens, checked } = book.allergensOf(recipe);
    // An empty cell says "free of it", which an unchecked recipe must never say.
    const markOf = (name) => (allergens.includes(name) ? "●" : !checked && "?");
    return h(
      "tr",
      h("th", recipeName(recipe)),
      ALLERGENS.map((name) => h("td", markOf(name))),
    );
  });
  const head = h(
    "thead",
    h(
      "tr",
      h("th"),
      ALLERGENS.map((name) => h("th", allergen(name))),
    ),
  );
  return h(
    "section",
    h("h1", dotted(t("fields.allergens"), title)),
    h("p", dotted(byline, t("export.legend"))),
    h("table.chart", head, h("tbody", rows)),
  );
}

/** A page to print: an allergen chart of the `charted` recipes, then a sheet for each of `sheets`. */
export function printableHtml(pages, book, words) {
  const { title, byline, charted, sheets = [] } = pages;
  const body = h(
    "body",
    charted && chartOf(pages, book, words),
    sheets.map((recipe) => sheetOf(recipe, byline, book, words)),
  );
  const head = `<meta charset="utf-8">${h("title", title).html}<style>${STYLE}</style>`;
  return `<!doctype html><html lang="${words.language}"><head>${head}</head>${body.html}</html>`;
}
