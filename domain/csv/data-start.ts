import { areRowNames, isNumber, isNumbering, isWord } from "./cells";
import type { Row } from "./rows";

/** A row that is not blank. */
export interface Line {
  readonly index: number;
  readonly cells: Row;
  readonly filled: number;
  /** The columns in which it has a number. */
  readonly numeric: readonly number[];
  readonly afterBlank: boolean;
}

/** A value with a remark, such as "about 1.5" or "<2". */
export const SPOILED_VALUE = /^[<>~≈]\s*\d|(?:^|\s)-?\d+[.,]\d/;
const YEAR = /^\s*(?:19|20)\d\d\s*$/;

const hasNumber = ({ numeric }: Line): boolean => numeric.length > 0;
const startsWithWord = ({ cells }: Line): boolean => isWord(cells[0]);

/**
 * Whether the text line `at` heads the real table, so that the numbers above it, from `first` on,
 * are settings such as "Rate,100".
 */
function endsSettings(lines: readonly Line[], first: number, at: number): boolean {
  if (hasNumber(lines[at])) {
    return false;
  }
  const next = lines.slice(at).find(hasNumber);
  if (!next) {
    return false;
  }
  const { cells, filled, afterBlank } = lines[at];
  const settings = lines.slice(first, at).filter(hasNumber);
  const labelled = settings.every(startsWithWord);
  const isFullest = lines.slice(0, at).every((line) => line.filled < filled);
  if (labelled && (isFullest || isNumber(next.cells[0]))) {
    return true;
  }
  const hadHeader = first > 0 && lines[first - 1].filled >= filled;
  if (hadHeader || !next.numeric.every((c) => isWord(cells[c]))) {
    return false;
  }
  return (
    (labelled && afterBlank) ||
    settings.every(({ numeric }) => String(numeric) !== String(next.numeric))
  );
}

/** Names that are numbers: years, wavelengths, item numbers, or the 0, 1, 2 that pandas writes. */
function isNumberedHeader(line: Line, below: readonly Line[]): boolean {
  const inColumns = ({ cells }: Line): Row => line.numeric.map((c) => cells[c] ?? "");
  const names = inColumns(line);
  const corner = line.cells[0].trim();
  const firsts = below.map(({ cells }) => cells[0]);
  if (corner === "" && String(names) === "0") {
    return isNumbering(firsts);
  }
  if (!isNumbering(names) || below.every((other) => isNumbering(inColumns(other)))) {
    return false;
  }
  if (names.every((name) => YEAR.test(name))) {
    return true;
  }
  // An empty first cell is a header's corner only above row names. Elsewhere it is a missing value.
  if (corner === "") {
    return areRowNames(firsts);
  }
  const fromOne = /^(?:0,1|1,2)(?:,|$)/.test(String(names.map(Number)));
  const aboveFractions = below.every((other) =>
    inColumns(other).some((cell) => /\d[.,]\d/.test(cell)),
  );
  if (isWord(corner)) {
    return aboveFractions || (fromOne && names.length > 2);
  }
  return corner === "0" && fromOne && aboveFractions;
}

/** Above a first column of numbers, lines that start with a word are titles or the header. */
function pastLabels(lines: readonly Line[], first: number): number {
  if (lines[first].filled > 1 && SPOILED_VALUE.test(lines[first].cells[0])) {
    return first;
  }
  const rest = lines.slice(first);
  const numbered = rest.filter(({ cells }) => isNumber(cells[0])).length;
  return numbered > rest.length / 2
    ? first + rest.findIndex((line) => !startsWithWord(line))
    : first;
}

/** The place of the first line of numbers that is data. */
export function firstData(lines: readonly Line[]): number {
  const first = lines.findIndex(hasNumber);
  if (first < 0) {
    return Math.min(1, lines.length);
  }
  const table = lines.findIndex((_, at) => at > first && endsSettings(lines, first, at));
  if (table >= 0) {
    return table + firstData(lines.slice(table));
  }
  const hasHeader = first > 0 && lines[first - 1].filled >= Math.max(2, lines[first].filled - 1);
  if (hasHeader) {
    return first;
  }
  return isNumberedHeader(lines[first], lines.slice(first + 1))
    ? first + 1
    : pastLabels(lines, first);
}
