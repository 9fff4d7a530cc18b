import { mayBeCovariances } from "./correlations";
import { type Entry, isNumeric } from "./entry";
import { cellAt, type Grid } from "./grid";
import type { GridLine, Sides } from "./grid-lines";
import { isNumbered, isSameVariable, statisticNamed } from "./labels";
import type { MatrixOptions } from "./matrix-options";

const isPlain = ({ label }: GridLine): boolean => !statisticNamed(label);
export const isPair = (a: GridLine, b: GridLine): boolean => isSameVariable(a.label, b.label);

/** The user's word, a number or a counterpart settles it; else undefined. */
function isVariable(line: GridLine, across: GridLine[]): boolean | undefined {
  const isPaired = across.some((other) => isPair(line, other));
  return line.chosen ?? (isPaired || isNumbered(line.label) || undefined);
}

export function cellsOf(grid: Grid, { rows, columns }: Sides): Entry[][] {
  return rows.map((row) => columns.map((c) => cellAt(grid, row?.index ?? -1, c?.index ?? -1)));
}

function linesOf(grid: Grid, side: GridLine["side"], options: MatrixOptions): GridLine[] {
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
function numbersOf(grid: Grid, { side, index }: GridLine, across: GridLine[]): Entry[] {
  return across
    .map((other) =>
      side === "row" ? cellAt(grid, index, other.index) : cellAt(grid, other.index, index),
    )
    .filter(isNumeric);
}

/** Without what is named as a statistic. N or SE may be initials, if no statistic is next to it. */
function withoutNamed(own: GridLine[], across: GridLine[]): GridLine[] {
  const mayBeInitials = ({ label }: GridLine, i: number): boolean =>
    /^[a-z]{1,3}$/i.test(label) && ![own[i - 1], own[i + 1]].some((next) => next && !isPlain(next));
  return own.filter(
    (line, i) => isVariable(line, across) ?? (isPlain(line) || mayBeInitials(line, i)),
  );
}

/** The rows and the columns, without those that are statistics by their labels or their numbers. */
export function withoutStatistics(grid: Grid, options: MatrixOptions): [GridLine[], GridLine[]] {
  const [allRows, allColumns] = [linesOf(grid, "row", options), linesOf(grid, "column", options)];
  const rows = withoutNamed(allRows, allColumns);
  // Where the headings count from 1, only those that are numbered are variables.
  const isCounted = grid.headings.some((label) => /^\W?1\W?$/.test(label));
  const isSpacer = (column: GridLine): boolean =>
    grid.headings.length > 0 && column.label === "" && numbersOf(grid, column, rows).length === 0;
  const columns = withoutNamed(allColumns, allRows).filter(
    (column) => isVariable(column, allRows) ?? !(isCounted || isSpacer(column)),
  );
  if (rows.length === columns.length && mayBeCovariances(cellsOf(grid, { rows, columns }))) {
    return [rows, columns];
  }
  const mostlySmall = (own: GridLine[], across: GridLine[]): GridLine[] =>
    own.filter((line) => {
      const cells = numbersOf(grid, line, across);
      const large = cells.filter(({ value }) => Math.abs(value) > 1);
      return isVariable(line, across) ?? (!line.label || 2 * large.length <= cells.length);
    });
  const small = mostlySmall(columns, rows);
  return [mostlySmall(rows, small), small];
}
