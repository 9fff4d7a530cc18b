import { areRowNames, isNumbering, isWord } from "@/domain/csv/3-cells/cells";
import { writtenNumber } from "@/domain/csv/3-cells/written-number";
import { hasNumber, isLabelLike, type Line, SPOILED_VALUE } from "./head-lines";

export type Verdict = "header" | "doubtful" | "data";

const ROWS_COMPARED = 12;
const FRACTION = /\d[.,]\d/;

/** A rule holds when all its conditions do. */
export function verdictBy(certain: boolean[][], likely: boolean[][]): Verdict {
  const holds = (rule: boolean[]): boolean => rule.every(Boolean);
  return certain.some(holds) ? "header" : likely.some(holds) ? "doubtful" : "data";
}

function valueOf(cell: string = ""): number {
  const { point = NaN, comma = NaN } = writtenNumber(cell) ?? {};
  return Number.isNaN(point) ? comma : point;
}

const stepsOf = (values: number[]): number[] => values.slice(1).map((x, i) => x - values[i]);
const areYears = (values: number[]): boolean =>
  values.every((value) => value % 1 === 0 && value >= 1800 && value <= 2100);
const areOrdered = (values: number[]): boolean =>
  [1, -1].some((sign) => values.length > 1 && stepsOf(values).every((step) => sign * step > 0));
const areStepped = (values: number[]): boolean =>
  values.length > 2 && areOrdered(values) && new Set(stepsOf(values)).size === 1;

/** Whole above fractions, or of another size. */
function isUnlike(cell: string, under: readonly string[]): boolean {
  const cells = under.filter((other) => !Number.isNaN(valueOf(other)));
  const [min, max] = [Math.min(...cells.map(valueOf)), Math.max(...cells.map(valueOf))];
  const distance = Math.max(min - valueOf(cell), valueOf(cell) - max);
  const isFar = distance > Math.max(2 * (max - min), Math.min(Math.abs(min), Math.abs(max)) / 2);
  const isWhole = !FRACTION.test(cell) && cells.every((other) => FRACTION.test(other));
  return cells.length > 1 && (isWhole || isFar);
}

/** Whether a line with numbers names the columns: years, days, doses, or pandas' 0, 1, 2. */
export function numberedHeader({ cells, numeric }: Line, rest: readonly Line[]): Verdict {
  const below = rest.filter(hasNumber).slice(0, ROWS_COMPARED);
  const under = (c: number): string[] => below.map((line) => line.cells[c] ?? "");
  const [values, ...others] = [cells, ...below.map((line) => line.cells)].map((row) =>
    numeric.map((c) => valueOf(row[c])),
  );
  const words = cells.filter(
    (cell, c) =>
      2 * below.filter((line) => line.numeric.includes(c)).length > below.length &&
      isWord(cell) &&
      !SPOILED_VALUE.test(cell),
  ).length;
  const unlike = numeric.filter((c) => isUnlike(cells[c], under(c))).length / values.length;
  const [isYears, isStepped] = [areYears, areStepped].map((is) => is(values) && !others.every(is));
  const isCounted = isStepped || (unlike === 1 && isNumbering(values.map(String)));
  const hasEmptyCorner = cells[0].trim() === "" && areRowNames(under(0));
  const hasCorner = hasEmptyCorner || (isWord(cells[0]) && !isLabelLike(cells[0], under(0)));
  const isOrdered = areOrdered(values);
  return verdictBy(
    [
      [words > values.length],
      [isYears, isOrdered],
      [words > 0, isYears || isStepped],
      [hasEmptyCorner, below.length > 0, isOrdered || String(values) === "0"],
      [isCounted, unlike > 0.5, hasCorner || values[0] === 0],
    ],
    [
      [words > 0],
      [hasCorner, isYears || isStepped],
      [hasCorner, unlike > 0.5, values.length > 1],
      [!isWord(cells[0]), isStepped, values.length > 3],
      [unlike === 1, isOrdered, below.length > 2],
    ],
  );
}
