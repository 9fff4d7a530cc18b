import { isDiagonalMark, range, type Square } from "./diagonal";
import { BLANK, type Entry, isNumeric } from "./entry";
import { cellAt, type Grid } from "./grid";
import { isSameVariable, labelKey, statisticNamed } from "./labels";

/** The variables whose row or column in the grid is their own. */
export interface OwnLines {
  readonly rows: readonly number[];
  readonly columns: readonly number[];
}

/** Where a triangle omits its outermost row or column, that of the means may stand in its place. */
function isStandIn(
  grid: Grid,
  { offset, first, last }: Square,
  { index, isRow }: { index: number; isRow: boolean },
): boolean {
  const labels = [grid.rows[index]?.name ?? "", grid.headings[index + offset] ?? ""];
  const label = labels[isRow ? 0 : 1];
  const at = (line: number, across: number): Entry =>
    isRow ? cellAt(grid, line, across + offset) : cellAt(grid, across, line + offset);
  if (
    label === "" ||
    isSameVariable(labelKey(labels[0]), labelKey(labels[1])) ||
    isDiagonalMark(at(index, index))
  ) {
    return false;
  }
  const others = range(first, last).filter((i) => i !== index);
  const step = index === last ? -1 : 1;
  const sideIsEmpty =
    others.length > 1
      ? !isNumeric(at(index + step, index + 2 * step))
      : statisticNamed(label) !== undefined;
  return (
    sideIsEmpty &&
    others.every((i) => isNumeric(at(i, index))) &&
    isNumeric(at(index, index + step))
  );
}

export function ownLines(grid: Grid, square: Square): OwnLines {
  const { first, last } = square;
  const own = (isRow: boolean): number[] =>
    range(first, last).filter(
      (index) => (index > first && index < last) || !isStandIn(grid, square, { index, isRow }),
    );
  return { rows: own(true), columns: own(false) };
}

/** The k × k cells of the matrix. */
export function squareCells(grid: Grid, square: Square): Entry[][] {
  const { rows, columns } = ownLines(grid, square);
  const variables = range(square.first, square.last);
  return variables.map((i) =>
    variables.map((j) =>
      rows.includes(i) && columns.includes(j) ? cellAt(grid, i, j + square.offset) : BLANK,
    ),
  );
}
