const PROBLEMS = {
  unsupportedFile: [
    "error",
    "This kind of file can't be read. Save it as XLSX, DOCX, CSV or text.",
  ],
  damagedFile: ["error", "The file is damaged, locked with a password, or not really {{format}}."],
  fileTooLarge: ["error", "The file is larger than {{limit}} MB."],
  unpackedTooLarge: ["error", "The file unpacks to more than {{limit}} MB."],
  tooManyRows: ["error", "The file has more than {{limit}} rows."],
  tooManyColumns: ["error", "The file has more than {{limit}} columns."],
  tooManyRecipes: ["error", "The file has more than {{limit}} recipes."],
  nestedTooDeep: ["error", "The file is nested more than {{limit}} levels deep."],
  noRecipes: [
    "error",
    "The file holds no recipes. A recipe needs a name, and ingredients or a procedure.",
  ],
  brokenRow: ["error", "This row is damaged and could not be read."],
  noName: ["error", "A recipe has no name, so it was left out."],
  tooManyIngredients: ["error", "{{recipe}} was left out: it has more than {{limit}} ingredients."],
  textTooLong: [
    "error",
    "{{recipe}} was left out: “{{text}}” is longer than {{limit}} characters.",
  ],
  unansweredColumn: [
    "note",
    "The column “{{column}}” was left out. Say what it holds to include it.",
  ],
  skippedSheet: ["note", "No recipes were found on the sheet “{{sheet}}”."],
  noIngredients: ["note", "{{recipe}} has no ingredients."],
  shortened: ["note", "{{recipe}}: a text over {{limit}} characters was shortened to “{{text}}”."],
  unreadAmount: [
    "note",
    "{{recipe}}: the amount in “{{text}}” is unclear. It was kept as text and won't scale.",
  ],
  unreadAllergens: [
    "note",
    "{{recipe}}: “{{text}}” is not clearly one of the nine allergens, so allergens are not checked.",
  ],
  unreadShelfLife: ["note", "{{recipe}}: the shelf life “{{text}}” is unclear, so it is not set."],
  roundedShelfLife: [
    "note",
    "{{recipe}}: the shelf life “{{text}}” was rounded to the safe side. Days: {{days}}.",
  ],
  unusedValue: ["note", "{{recipe}}: “{{text}}” did not fit its field and was left out."],
};

/** Thrown to give up on a file or a recipe, with the problem to report. */
export class Refusal extends Error {
  constructor(code, params = {}, row = null) {
    super(code);
    Object.assign(this, { code, params, row });
  }
}

export function describeProblem(file, code, params = {}, row = null) {
  const [severity, template] = PROBLEMS[code];
  const message = template.replace(/{{(\w+)}}/g, (_, name) => params[name]);
  return { file, row, severity, code, params, message };
}
