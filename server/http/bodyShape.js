import { LIMITS } from "../../src/constants/limits.js";
import { invalid } from "../errors.js";

const MAX_DEPTH = 8;
const MAX_ENTRIES = LIMITS.importRecipes;

/** Refuses a deep or very long body before a schema reports on every value in it. */
export function assertModestShape(value, depth = 1) {
  if (value === null || typeof value !== "object") return;
  if (depth > MAX_DEPTH) throw invalid("body", `May nest at most ${MAX_DEPTH} deep`);
  const entries = Object.values(value);
  if (entries.length > MAX_ENTRIES) {
    throw invalid("body", `A list may hold at most ${MAX_ENTRIES} entries`);
  }
  entries.forEach((entry) => assertModestShape(entry, depth + 1));
}
