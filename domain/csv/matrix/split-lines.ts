import type { Separator } from "@/domain/csv/options";
import { looseRows, occursIn, type Row } from "@/domain/csv/1-text/rows";
import { isCorrelation, isEmpty, isOne, readEntry } from "./entry";
import type { Line } from "./lines";

const SEPARATORS: readonly Separator[] = ["tab", "semicolon", "comma", "pipe", "spaces"];
const MOST_CELLS = 100;
const TRIAL_LINES = 12;
const WORD =
  /"[^"]*"|(?:\(\d+\)|\d+\.) [^\s\d(.,+\-\u2010-\u2015\u2212]\S*|\[[^\]]*\]|\S+(?: \*+(?!\S))?(?: \[[^\]]*\])?/g;
const SENTENCE = /^\W*(?:notes?[.:]|(?:p|n|obs)\s*[<=≤])|\bp\s*[<≤]/i;

function words(text: string): Row {
  return (text.match(WORD) ?? []).slice(0, MOST_CELLS).map((word) => word.replace(/^"|"$/g, ""));
}

/** Printed output has no empty cell for a missing name, and its names may hold spaces. */
function printedCells(text: string, hasNames: boolean): Row {
  const bar = text.indexOf("|");
  if (bar >= 0) {
    return [text.slice(0, bar).trim(), ...words(text.slice(bar + 1).replace(/\|/g, " "))];
  }
  const cells = SENTENCE.test(text) ? [text] : words(text);
  if (!hasNames || cells.length === 0) {
    return cells;
  }
  const entries = cells.map((cell) => readEntry(cell));
  const first = entries.findIndex(({ kind }, i) => kind !== "text" && (i > 0 || kind !== "blank"));
  const isValues =
    first >= 0 &&
    (entries.some(({ hasDecimals }) => hasDecimals) ||
      entries
        .slice(first)
        .every(
          (entry) => isOne(entry) || entry.kind === "dash" || (first === 1 && isEmpty(entry)),
        ));
  if (isValues) {
    return [cells.slice(0, first).join(" "), ...cells.slice(first)];
  }
  return /^\s/.test(text) ? ["", ...cells] : cells;
}

/** Puts quotes around each name with spaces that both starts a row and stands in a header. */
function nameQuoter(lines: readonly Line[]): (text: string) => string {
  const parts = lines.map(({ text }) => text.trim().split(/\s+/));
  const hasValue = (part: string): boolean => /^\W*\d*[.,]\d/.test(part);
  const headers = parts.filter((line) => !line.some(hasValue)).map((line) => ` ${line.join(" ")} `);
  const names = parts
    .map((line) => line.slice(0, Math.max(0, line.findIndex(hasValue))).join(" "))
    .map((name) => [name, name.replace(/(?: (?:1|NA|[-–—]))+$/, "")])
    .flatMap((forms) => forms.find((name) => headers.some((h) => h.includes(` ${name} `))) ?? [])
    .filter((name) => /^[^"]* [^"]*$/.test(name))
    .sort((a, b) => b.length - a.length)
    .map((name) => name.replace(/[^\w ]/g, "\\$&"));
  const pattern = new RegExp(`(^|\\s)(${names.join("|")})(?!\\S)`, "g");
  return (text) =>
    names.length > 0 && !text.includes("|") ? text.replace(pattern, '$1"$2"') : text;
}

/** The function that splits each of these lines into cells. */
export function lineSplitter(lines: readonly Line[], separator: Separator): (line: Line) => Row {
  if (separator !== "spaces") {
    return ({ text }) => (looseRows(text, separator)[0] ?? []).slice(0, MOST_CELLS);
  }
  const hasNames = lines
    .slice(0, TRIAL_LINES)
    .some(
      ({ text }) =>
        /^\s*(?:\d+\. )?[^\s\d.,+(\-\u2010-\u2015\u2212].*\s\S?\d?[.,]\d/.test(text) &&
        !SENTENCE.test(text),
    );
  const withQuotes = nameQuoter(lines);
  return ({ text }) => printedCells(withQuotes(text), hasNames);
}

/** A matrix is almost all correlations, so its separator yields the most digits in them. */
export function* likeliestSeparator(lines: readonly Line[]): Generator<number, Separator> {
  const withDecimals = lines.filter(({ text }) => /[.,]\d/.test(text.slice(0, 500)));
  const trial = (withDecimals.length > 0 ? withDecimals : lines).slice(0, TRIAL_LINES);
  const scores: number[] = [];
  for (const separator of SEPARATORS) {
    const split = lineSplitter(trial, separator);
    const occurs = trial.some(({ text }) => occursIn(text, separator));
    const found = (occurs ? trial : [])
      .flatMap((line) => split(line).map((cell) => readEntry(cell)))
      .filter((entry) => isCorrelation(entry) && !/^[+-]?0\d/.test(entry.text));
    const score = found.reduce((sum, { hasDecimals }) => sum + (hasDecimals ? 3 : 1), 0);
    // Spaces also split names and notes, so they must win by a clear margin.
    scores.push(occurs ? score * (separator === "spaces" ? 0.7 : 1) : -1);
    yield 0.5;
  }
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}
