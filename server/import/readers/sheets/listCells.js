import { cleanText, oneLine } from "../draft.js";

const LIST = /^(?:\[(.*)\]|c\((.*)\))$/s;
const QUOTED = /\s*(?:"((?:[^"\\]|\\.)*)"|'((?:[^'\\]|\\.)*)')\s*(?:,|$)/gsy;
const ESCAPE = /\\(?:u([\da-f]{4})|x([\da-f]{2})|([nrt])|(.))/gis;

function unescaped(text) {
  return text.replace(ESCAPE, (_, long, short, space, other) =>
    space ? " " : (other ?? String.fromCharCode(parseInt(long ?? short, 16))),
  );
}

/** A line for each entry of a cell that a program wrote as a JSON, Python or R list. */
export function withoutListSyntax(cell) {
  const [, bracketed, inner = bracketed] = LIST.exec(cell) ?? [];
  if (inner === undefined || inner.replace(QUOTED, "").trim()) return cell;
  const entries = [...inner.matchAll(QUOTED)].map(([, double, single]) => double ?? single);
  // The last line break keeps a lone entry from being split at its commas.
  return entries.map((entry) => `${oneLine(cleanText(unescaped(entry)))}\n`).join("");
}
