import { quoted } from "@/domain/numbers/token";
import { Refusal } from "@/domain/refusal";
import { type Entry, isCorrelation, isEmpty, isOne } from "./entry";
import { cellAt, type Grid } from "./grid";
import { isSameVariable, labelKey, labelNumber, statisticNamed } from "./labels";

/**
 * Variable i has row i and column i + offset, for i from `first` to `last`. A triangle's outermost
 * variables may lack their row or column, so these can point just outside the grid.
 */
export interface Square {
  readonly offset: number;
  readonly first: number;
  readonly last: number;
}

export function range(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, i) => first + i);
}

export function isDiagonalMark(entry: Entry): boolean {
  return isOne(entry) || entry.kind === "dash" || (entry.bracketed && entry.value <= 1);
}

function bestOffset(grid: Grid, score: (row: number, column: number) => number): [number, number] {
  let best: [number, number] = [0, 0];
  for (const offset of range(-2, grid.width)) {
    const total = grid.rows.reduce((sum, _, i) => sum + score(i, i + offset), 0);
    if (total > best[1]) {
      best = [offset, total];
    }
  }
  return best;
}

function diagonalEvidence(grid: Grid, row: number, column: number): number {
  const cell = cellAt(grid, row, column);
  const [left, right] = [cellAt(grid, row, column - 1), cellAt(grid, row, column + 1)];
  const below = cellAt(grid, row + 1, column);
  const mirrors = isCorrelation(right) && right.value === below.value ? 2 : 0;
  if (!isEmpty(cell)) {
    return mirrors + (isDiagonalMark(cell) ? 4 : 0);
  }
  // Beside a column of SDs, a whole triangle of empty cells borders on numbers below 1.
  const borders =
    (isCorrelation(left) && isEmpty(cellAt(grid, row - 1, column - 1))) ||
    (isCorrelation(right) && isEmpty(cellAt(grid, row + 1, column + 1)));
  const isDash = cell.kind === "dash";
  return mirrors + (borders || (isDash && isCorrelation(below)) ? (isDash ? 3 : 1) : 0);
}

/** The variables that the numbers alone make certain, or null if no diagonal shows. */
export function squareByNumbers(grid: Grid): Square | null {
  const numbers = grid.headings.map(labelNumber);
  const [offset, score] = bestOffset(
    grid,
    (row, column) => diagonalEvidence(grid, row, column) + (numbers[column] === row + 1 ? 0.9 : 0),
  );
  const rows = range(0, grid.rows.length - 1);
  const marked = rows.filter((i) => isDiagonalMark(cellAt(grid, i, i + offset)));
  const seed = rows.find((i) => diagonalEvidence(grid, i, i + offset) > 0) ?? 0;
  return score > 0
    ? { offset, first: marked[0] ?? seed, last: marked[marked.length - 1] ?? seed }
    : null;
}

function checkOnesLineUp(grid: Grid, offset: number): void {
  const [other, ones] = bestOffset(grid, (row, column) => Number(isOne(cellAt(grid, row, column))));
  const own = grid.rows.filter((_, i) => isDiagonalMark(cellAt(grid, i, i + offset))).length;
  if (other !== offset && ones > 1 && ones >= grid.rows.length - 1 && own === 0) {
    throw new Refusal(
      "The headings do not stand above their columns: the diagonal of ones is shifted.",
    );
  }
}

/** The variables that are named both above and at the left, or null if none is. */
export function squareByNames(grid: Grid): Square | null {
  const headings = grid.headings.map(labelKey);
  const matches = grid.rows.map(({ name }) => {
    const key = labelKey(name);
    const columns = statisticNamed(name) ? [] : range(0, headings.length - 1);
    return columns.filter((column) => isSameVariable(headings[column], key));
  });
  const rows = range(0, matches.length - 1).filter((i) => matches[i].length > 0);
  if (rows.length === 0) {
    return null;
  }
  const [offset] = bestOffset(grid, (row, column) => Number(matches[row].includes(column)));
  const stray = rows.find((i) => !matches[i].includes(i + offset));
  if (stray !== undefined) {
    const isSwap = rows.some((row, i) => i > 0 && matches[row][0] < matches[rows[i - 1]][0]);
    const cause = isSwap ? "are in different orders" : "do not list the same variables";
    throw new Refusal(`The rows and the columns ${cause}: see ${quoted(grid.rows[stray].name)}.`);
  }
  checkOnesLineUp(grid, offset);
  return { offset, first: rows[0], last: rows[rows.length - 1] };
}
