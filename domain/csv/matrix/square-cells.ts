import { isDiagonalMark, range, type Square } from "./diagonal";
import { BLANK, type Entry } from "./entry";
import { cellAt, type Grid } from "./grid";
import { isSameVariable, labelKey, statisticNamed } from "./labels";

/** The variables whose row or column in the grid is their own. */
export interface OwnLines {
  readonly rows: readonly number[];
  readonly columns: readonly number[];
}

/** Where a triangle omits its outermost row or column, that of the means may stand in its place. */
export function ownLines(grid: Grid, { offset, first, last }: Square): OwnLines {
  const isOwn = (i: number, label: string = "", opposite: string = ""): boolean =>
    (i > first && i < last) ||
    (label === grid.rows[i]?.name && grid.rows[i].main.role === "data") ||
    !statisticNamed(label) ||
    isSameVariable(labelKey(label), labelKey(opposite)) ||
    isDiagonalMark(cellAt(grid, i, i + offset));
  const variables = range(first, last);
  return {
    rows: variables.filter((i) => isOwn(i, grid.rows[i]?.name, grid.headings[i + offset])),
    columns: variables.filter((i) => isOwn(i, grid.headings[i + offset], grid.rows[i]?.name)),
  };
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
