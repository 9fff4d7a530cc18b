import { mayBeCovariances } from "./correlations";
import { type Entry, isNumeric } from "./entry";
import { cellAt, type Grid } from "./grid";
import { isNumbered, isSameVariable, statisticNamed } from "./labels";
import type { MatrixOptions } from "./matrix-options";

/** A row or a column of the grid. */
export interface Series {
  readonly side: "row" | "column";
  readonly index: number;
  readonly label: string;
  /** Whether the user said that it is a variable. */
  readonly chosen: boolean | undefined;
}

export type Sides = Record<"rows" | "columns", readonly (Series | undefined)[]>;

const isPlain = ({ label }: Series): boolean => !statisticNamed(label);
export const isPair = (a: Series, b: Series): boolean => isSameVariable(a.label, b.label);

/** The user's word, a number or a counterpart settles it; else undefined. */
function isVariable(series: Series, across: Series[]): boolean | undefined {
  const isPaired = across.some((other) => isPair(series, other));
  return series.chosen ?? (isPaired || isNumbered(series.label) || undefined);
}

export function cellsOf(grid: Grid, { rows, columns }: Sides): Entry[][] {
  return rows.map((row) => columns.map((c) => cellAt(grid, row?.index ?? -1, c?.index ?? -1)));
}

function seriesOf(grid: Grid, side: Series["side"], options: MatrixOptions): Series[] {
  return Array.from({ length: side === "row" ? grid.rows.length : grid.width }, (_, index) => {
    const row = grid.rows[index];
    return side === "row"
      ? { side, index, label: row.name, chosen: row.main.role === "data" || undefined }
      : {
          side,
          index,
          label: grid.headings[index] ?? "",
          chosen: options.variableColumns?.[index],
        };
  });
}

/** The numbers where a row crosses these columns, or a column these rows. */
function numbersOf(grid: Grid, { side, index }: Series, across: Series[]): Entry[] {
  return across
    .map((other) =>
      side === "row" ? cellAt(grid, index, other.index) : cellAt(grid, other.index, index),
    )
    .filter(isNumeric);
}

/** Without what is named as a statistic. N or SE may be initials, if no statistic is next to it. */
function withoutNamed(own: Series[], across: Series[]): Series[] {
  const mayBeInitials = ({ label }: Series, i: number): boolean =>
    /^[a-z]{1,3}$/i.test(label) && ![own[i - 1], own[i + 1]].some((next) => next && !isPlain(next));
  return own.filter(
    (series, i) => isVariable(series, across) ?? (isPlain(series) || mayBeInitials(series, i)),
  );
}

/** The rows and the columns, without those that are statistics by their labels or their numbers. */
export function withoutStatistics(grid: Grid, options: MatrixOptions): [Series[], Series[]] {
  const [allRows, allColumns] = [seriesOf(grid, "row", options), seriesOf(grid, "column", options)];
  const rows = withoutNamed(allRows, allColumns);
  // Where the headings count from 1, only those that are numbered are variables.
  const isCounted = grid.headings.some((label) => /^\W?1\W?$/.test(label));
  const isSpacer = (column: Series): boolean =>
    grid.headings.length > 0 && column.label === "" && numbersOf(grid, column, rows).length === 0;
  const columns = withoutNamed(allColumns, allRows).filter(
    (column) => isVariable(column, allRows) ?? !(isCounted || isSpacer(column)),
  );
  if (rows.length === columns.length && mayBeCovariances(cellsOf(grid, { rows, columns }))) {
    return [rows, columns];
  }
  const mostlySmall = (own: Series[], across: Series[]): Series[] =>
    own.filter((series) => {
      const cells = numbersOf(grid, series, across);
      const large = cells.filter(({ value }) => Math.abs(value) > 1);
      return isVariable(series, across) ?? (!series.label || 2 * large.length <= cells.length);
    });
  const small = mostlySmall(columns, rows);
  return [mostlySmall(rows, small), small];
}
