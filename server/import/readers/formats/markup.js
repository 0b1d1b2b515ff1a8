import { DomUtils, parseDocument } from "htmlparser2";
import { marked } from "marked";
import { cleanText } from "../draft.js";

// Any other "<" is the cook's own: "hold <41°F", "<see prep>".
const NOT_A_TAG =
  /<(?!\/?(?:a|b|br|code|del|div|em|h\d|i|img|li|ol|p|span|strong|u|ul)\b[^<>]*>|\/?su[bp]>|!--)/gi;
// Emphasis takes quadratic time on hostile text, so a line this crowded with marks is left as typed.
const MOST_MARKS = 60;

export function textOfHtml(html) {
  if (!/[<&]/.test(html)) return html;
  const safe = html.replace(NOT_A_TAG, "&lt;").replace(/<br ?\/?>|<\/(?:p|li|div)>/gi, "$&\n");
  return cleanText(DomUtils.textContent(parseDocument(safe)));
}

export function textOfMarkdown(line) {
  const marks = line.match(/[*_`[<&\\]/g)?.length ?? 0;
  if (marks === 0 || marks > MOST_MARKS) return line;
  // The stars of "2*3 cm or 4*5 cm" are not emphasis, and without them it would read 23 and 45.
  const escaped = line.replace(/(?<=\d)\*(?=\d)/g, "\\*");
  return textOfHtml(marked.parseInline(escaped, { gfm: false })).trim();
}
