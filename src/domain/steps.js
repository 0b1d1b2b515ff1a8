import { LIMITS } from "../constants/limits.js";
import { foldText } from "../utils/text.js";
import { NUMBER_PATTERN, RANGE_WORD_PATTERN, parseQuantity } from "./amounts/quantity.js";

// "1.5 qt", "2 - 3 minutes" and "-18°C" open with an amount, which must survive.
const STEP_MARKER =
  /^(?:[•·▪◦‣●]\s*|[-*–—+](?:\s+|$))?(?:(?:step|paso) ?\d{1,3}(?: ?[.):–—-]|\s|$)|\(?\d{1,3}(?:\.-|\.?\)|[.:](?!\d)| ?[-–] (?![\d¼-¾])))?/i;

export function splitSteps(procedureText) {
  return (procedureText ?? "")
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.trim().replace(STEP_MARKER, "").trim())
    .filter(Boolean);
}

/** A line that says only "Notes:" ends the steps. What follows it is neither numbered nor timed. */
export function splitProcedure(procedureText) {
  const lines = splitSteps(procedureText);
  const end = lines.findIndex((line) => /^not[ae]s:$/i.test(line));
  return end < 0
    ? { steps: lines, notes: [] }
    : { steps: lines.slice(0, end), notes: lines.slice(end + 1) };
}

// prettier-ignore
const SPOKEN_NUMBERS = {
  "three quarters of an": 0.75, "a quarter of an": 0.25, "quarter of an": 0.25, "half an": 0.5, "half a": 0.5, "a half": 0.5,
  "twenty-five": 25, "forty-five": 45, "twenty-four": 24, an: 1, a: 1, one: 1, two: 2, three: 3, four: 4,
  five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, twelve: 12, fifteen: 15, twenty: 20,
  thirty: 30, forty: 40, sixty: 60, ninety: 90,
  "tres cuartos de": 0.75, "un cuarto de": 0.25, "cuarenta y cinco": 45, media: 0.5, medio: 0.5,
  una: 1, un: 1, dos: 2, tres: 3, cuatro: 4, cinco: 5, seis: 6, siete: 7, ocho: 8, nueve: 9,
  diez: 10, doce: 12, quince: 15, veinte: 20, treinta: 30, cuarenta: 40,
};
const SECONDS_BY_INITIAL = { h: 3600, m: 60, s: 1 };

const COUNT = `${NUMBER_PATTERN}|(?:${Object.keys(SPOKEN_NUMBERS).join("|")})(?=[ -])`;
const AND_A_HALF = "( and a half| and 1/2| y medi[ao])?";
const TIME_UNIT = "hours?|horas?|hrs?|h|minutes?|minutos?|mins?|seconds?|segundos?|secs?|segs?";
const DURATION = new RegExp(
  `(?:(?:between|entre) (${COUNT}) (?:and|y) |(${COUNT})${RANGE_WORD_PATTERN})??` +
    `(${COUNT})${AND_A_HALF}(?: (?:more|additional|further|extra|full|of an|an|de))?[ -]?` +
    `(${TIME_UNIT})(?![a-zà-ÿ])${AND_A_HALF}`,
  "gi",
);
const ADDS_ON = /^\.?,? ?(?:and |y |con )?$/i;
const RANGE_GAP = new RegExp(`^${RANGE_WORD_PATTERN}$`, "i");
// The tail of a longer word or number: "often minutes", "1:30 hours", "fifty-five minutes".
const INSIDE_A_WORD = /(?:[\p{L}\d/]|\d[.,:]|ty[ -]|nta y )$/iu;
// "A second layer", "un segundo huevo".
const ORDINAL = /^(?:a second|un segundo)$/i;

const countOf = (text) => SPOKEN_NUMBERS[foldText(text)] ?? parseQuantity(text)?.qty;

function findDurations(text) {
  const found = [];
  DURATION.lastIndex = 0;
  for (let match = DURATION.exec(text); match; match = DURATION.exec(text)) {
    const [written, between, from, count, halfBefore, unit, halfAfter] = match;
    const start = match.index;
    const upper = countOf(count) + (halfBefore || halfAfter ? 0.5 : 0);
    const lower = (between ?? from) ? countOf(between ?? from) : upper;
    // In "bake at 350 - 20 minutes" the first number is no part of the time.
    if (!(lower <= upper) || INSIDE_A_WORD.test(text.slice(Math.max(0, start - 6), start))) {
      DURATION.lastIndex = start + 1;
    } else if (!ORDINAL.test(written)) {
      const size = SECONDS_BY_INITIAL[unit[0].toLowerCase()];
      const isRange = lower < upper;
      found.push({ start, end: start + written.length, seconds: lower * size, size, isRange });
    }
  }
  return found;
}

/** Makes one time of "1 hour 30 minutes", and of "45 minutes to 1 hour". */
function joinNeighbours(durations, text) {
  const joined = [];
  for (const next of durations) {
    const last = joined.at(-1);
    const gap = last && text.slice(last.end, next.start);
    if (last && next.seconds < last.size && next.size < last.size && ADDS_ON.test(gap)) {
      const seconds = last.seconds + (last.isRange ? 0 : next.seconds);
      Object.assign(last, { end: next.end, size: next.size, seconds });
    } else if (last && next.seconds > last.seconds && RANGE_GAP.test(gap)) {
      Object.assign(last, { end: next.end, size: next.size, isRange: true });
    } else {
      joined.push(next);
    }
  }
  return joined;
}

/** Cuts a step into segments that join back to it. Those that are times carry `seconds`. */
export function findStepTimes(step) {
  const text = step.replace(/\s/g, " ");
  const segments = [];
  let position = 0;
  for (const { start, end, seconds } of joinNeighbours(findDurations(text), text)) {
    if (seconds < 1 || seconds > LIMITS.timerMinutes * 60) continue;
    if (start > position) segments.push({ text: step.slice(position, start) });
    segments.push({ text: step.slice(start, end), seconds: Math.round(seconds) });
    position = end;
  }
  if (position < step.length) segments.push({ text: step.slice(position) });
  return segments;
}
