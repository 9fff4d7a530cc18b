import { areRowNames, isNumbering, isWord } from "@/domain/csv/3-cells/cells";
import { type Line, SPOILED_VALUE } from "./head-lines";
import { labelEvidence } from "./labels";
import { writtenNumber } from "@/domain/csv/3-cells/written-number";

export type Verdict = "header" | "doubtful" | "data";

const ROWS_COMPARED = 12;
const FRACTION = /\d[.,]\d/;

function valueOf(cell: string = ""): number {
  const number = writtenNumber(cell);
  if (!number) {
    return NaN;
  }
  return Number.isNaN(number.point) ? number.comma : number.point;
}

const isYear = (value: number): boolean => value % 1 === 0 && value >= 1800 && value <= 2100;

function stepsOf(values: readonly number[]): number[] {
  return values.slice(1).map((value, i) => value - values[i]);
}

function isOrdered(values: readonly number[]): boolean {
  const steps = stepsOf(values);
  return steps.length > 0 && (steps.every((step) => step > 0) || steps.every((step) => step < 0));
}

function isStepped(values: readonly number[]): boolean {
  return values.length > 2 && isOrdered(values) && new Set(stepsOf(values)).size === 1;
}

/** Whole above fractions, or of another size. */
function isUnlike(cell: string, under: readonly string[]): boolean {
  const cells = under.filter((other) => !Number.isNaN(valueOf(other)));
  if (cells.length < 2) {
    return false;
  }
  if (!FRACTION.test(cell) && cells.every((other) => FRACTION.test(other))) {
    return true;
  }
  const [value, values] = [valueOf(cell), cells.map((other) => valueOf(other))];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const distance = Math.max(min - value, value - max);
  return distance > 2 * (max - min) && distance > Math.min(Math.abs(min), Math.abs(max)) / 2;
}

/** What speaks for a line of numbers being names. */
interface Signs {
  readonly values: readonly number[];
  /** The share of its numbers that are unlike their columns. */
  readonly unlike: number;
  /** Words that stand above columns of numbers. */
  readonly words: number;
  /** The evidence of its first cells; null if rows have no labels. */
  readonly label: number | null;
  readonly hasYears: boolean;
  readonly isStepped: boolean;
}

function signsOf(line: Line, below: readonly Line[]): Signs {
  const inColumns = ({ cells }: Line): number[] => line.numeric.map((c) => valueOf(cells[c]));
  const values = inColumns(line);
  const under = (c: number): string[] => below.map(({ cells }) => cells[c] ?? "");
  const isNumeric = (c: number): boolean =>
    2 * below.filter(({ numeric }) => numeric.includes(c)).length > below.length;
  const labels = ({ cells }: Line): string[] => cells.slice(0, line.numeric[0]);
  return {
    values,
    unlike: line.numeric.filter((c) => isUnlike(line.cells[c], under(c))).length / values.length,
    words: line.cells.filter((cell, c) => isNumeric(c) && isWord(cell) && !SPOILED_VALUE.test(cell))
      .length,
    label: labelEvidence(labels(line), below.map(labels)),
    hasYears: values.every(isYear) && !below.every((other) => inColumns(other).every(isYear)),
    isStepped: isStepped(values) && !below.every((other) => isStepped(inColumns(other))),
  };
}

const isFromZero = (values: readonly number[]): boolean =>
  values[0] === 0 && isNumbering(values.map(String));

function withoutCorner({ values, unlike, hasYears, isStepped }: Signs, rows: number): Verdict {
  if (hasYears ? isOrdered(values) : unlike === 1 && isFromZero(values)) {
    return "header";
  }
  const isPatterned = hasYears || isStepped || (isOrdered(values) && rows > 2);
  const isLongRun = isStepped && values.length > 3;
  return (unlike === 1 && isPatterned) || isLongRun ? "doubtful" : "data";
}

function isNamed({ values, unlike, words, hasYears, isStepped }: Signs): boolean {
  const isCounted = isNumbering(values.map(String));
  return (
    (hasYears && (isOrdered(values) || words > 0)) ||
    words > values.length ||
    (isCounted && unlike === 1 && values.length > 1) ||
    (isStepped && (words > 0 || unlike > 0.5 || values[0] === 0 || values[0] === 1))
  );
}

function withCorner(signs: Signs): Verdict {
  const { values, unlike, words, label, hasYears, isStepped } = signs;
  if (isNamed(signs)) {
    return "header";
  }
  const hints = [
    unlike > 0.5,
    unlike === 1 && values.length > 1,
    isOrdered(values) && values.length > 2,
    (label ?? 0) > 0,
  ];
  return words > 0 || hasYears || isStepped || hints.filter(Boolean).length > 1
    ? "doubtful"
    : "data";
}

function withoutWords(signs: Signs, rows: number): Verdict {
  if (signs.label === null) {
    return withoutCorner(signs, rows);
  }
  return signs.label < 0 && !signs.hasYears ? "data" : withCorner(signs);
}

/** Most lines are plainly data, and this sees so cheaply. */
function hasNoSign(line: Line, next: Line): boolean {
  return (
    line.numeric.length === line.cells.length &&
    line.cells.every((cell, c) => FRACTION.test(cell) && FRACTION.test(next.cells[c] ?? ""))
  );
}

/** Whether a line with numbers names the columns: years, days, doses, or pandas' 0, 1, 2. */
export function numberedHeader(line: Line, rest: readonly Line[]): Verdict {
  const below = rest.filter(({ numeric }) => numeric.length > 0).slice(0, ROWS_COMPARED);
  if (below.length === 0 || hasNoSign(line, below[0])) {
    return "data";
  }
  const firsts = below.map(({ cells }) => cells[0]);
  const signs = signsOf(line, below);
  // An empty first cell is a header's corner only above row names. Elsewhere it is a missing value.
  if (line.cells[0].trim() === "" && areRowNames(firsts)) {
    const isNumbered = String(signs.values) === "0" || isOrdered(signs.values);
    return isNumbered ? "header" : withCorner(signs);
  }
  return signs.words > 0 ? withCorner(signs) : withoutWords(signs, below.length);
}
