import english from "../../../src/locales/en.json" with { type: "json" };

// These leave a file, a row or a recipe out. Any other problem is a note.
const ERRORS = new Set([
  "unsupportedFile",
  "damagedFile",
  "fileTooLarge",
  "unpackedTooLarge",
  "tooManyRows",
  "tooManyColumns",
  "tooManyRecipes",
  "nestedTooDeep",
  "noRecipes",
  "brokenRow",
  "noName",
  "tooManyIngredients",
  "textTooLong",
]);

/** Thrown to give up on a file or a recipe, with the problem to report. */
export class Unreadable extends Error {
  constructor(code, params = {}, row = null) {
    super(code);
    Object.assign(this, { code, params, row });
  }
}

export function describeProblem(file, code, params = {}, row = null) {
  const message = english.importProblems[code].replace(/{{(\w+)}}/g, (_, name) => params[name]);
  return { file, row, severity: ERRORS.has(code) ? "error" : "note", code, params, message };
}
