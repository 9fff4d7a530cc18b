import { ask } from "@/domain/csv/6-preview/questions";
import type { CsvQuestion } from "@/domain/csv/6-preview/sheet";
import { MAX_VARIABLES, MIN_VARIABLES } from "@/domain/limits";
import { counted } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import { VARIABLE_RANGE } from "@/domain/records/matrix";
import { Refusal } from "@/domain/refusal";
import {
  type Entry,
  isCorrelation,
  isEmpty,
  isFilled,
  isNumeric,
  isOne,
  isReliability,
} from "./entry";
import { type Grid, RAW_DATA_HINT } from "./grid";
import type { GridLine, Placement, Sides } from "./grid-lines";
import { isNumbered, statisticNamed } from "./labels";
import type { MatrixOptions } from "./matrix-options";
import { cellsOf, isPair, withoutStatistics } from "./variables";

export const WRONG_SIZE = `A correlation matrix has ${VARIABLE_RANGE}. ${RAW_DATA_HINT}`;

const isLower = (cells: Entry[][]): boolean =>
  cells.every((row, i) => !row.slice(i + 1).some(isNumeric));
const isUpper = (cells: Entry[][]): boolean =>
  cells.every((row, i) => !row.slice(0, i).some(isNumeric));

/** How many columns the diagonal is shifted to the right, if rows and columns share names. */
function shiftByNames(rows: GridLine[], columns: GridLine[]): number | undefined {
  const shared = rows.filter((row) => columns.some((column) => isPair(row, column)));
  if (shared.length === 0) {
    return undefined;
  }
  const shift = columns.findIndex((column) => isPair(shared[0], column)) - rows.indexOf(shared[0]);
  const stray = shared.find((row) => {
    const column = columns[rows.indexOf(row) + shift];
    return !column || !isPair(row, column);
  });
  if (stray) {
    const cause = "are in different orders, or do not list the same variables";
    throw new Refusal(`The rows and the columns ${cause}: see ${quoted(stray.label)}.`);
  }
  return shift;
}

/** A triangle whose long edge could be correlations is shifted off the diagonal. */
function shiftByShape(cells: Entry[][], edge: Entry[], endsEmpty: boolean): number {
  if (!edge.every(isCorrelation) || edge.some(isOne)) {
    return 0;
  }
  return isLower(cells) && !(endsEmpty && isUpper(cells)) ? 1 : isUpper(cells) ? -1 : 0;
}

/** Reliabilities run from .5 up, and have neither a variable's number nor stars. */
function mayBeStatistic(label: string, cells: Entry[]): boolean {
  const isLikeOne = statisticNamed(label) !== undefined || cells.every(({ value }) => value >= 0.5);
  return isLikeOne && label !== "" && !isNumbered(label) && !cells.some((c) => c.starred);
}

function variableQuestion(grid: Grid, line: GridLine, options: MatrixOptions): CsvQuestion {
  const { side, index, label } = line;
  const { rowRoles, variableColumns } = options;
  const row = grid.rows[index]?.main.number;
  const answer = (isVariable: boolean): MatrixOptions =>
    side === "row"
      ? { ...options, rowRoles: { ...rowRoles, [row]: isVariable ? "data" : "leftOut" } }
      : { ...options, variableColumns: { ...variableColumns, [index]: isVariable } };
  const text = `${quoted(label)} has a ${side}, but no ${side === "row" ? "column" : "row"} of that name. Is it a variable?`;
  return ask(text, {
    "Yes, these are correlations": answer(true),
    "No, leave it out": answer(false),
  });
}

/** A triangle's outermost row may be a name alone, just before or after the rows of numbers. */
function outerRows(named: GridLine[], rows: GridLine[]): (GridLine | undefined)[] {
  return [named.indexOf(rows[0]) - 1, named.indexOf(rows[rows.length - 1]) + 1]
    .map((i) => named[i])
    .map((row) => (row && isNumbered(row.label) === isNumbered(rows[0].label) ? row : undefined));
}

function paired(grid: Grid, options: MatrixOptions): Omit<Placement, "question"> {
  const [named, columns] = withoutStatistics(grid, options);
  const rows = named.filter(({ index, chosen }) => chosen ?? isFilled(grid.rows[index].cells));
  if (rows.length === 0) {
    throw new Refusal(WRONG_SIZE);
  }
  const [before, after] = outerRows(named, rows);
  const printed = cellsOf(grid, { rows, columns });
  const edge = printed.flatMap((row, i) => row[i] ?? []);
  const byNames = shiftByNames(rows, columns);
  const byShape =
    byNames === undefined ? shiftByShape(printed, edge, Boolean(after && !before)) : 0;
  const mayBeEdge =
    byShape !== 0 && rows.length === columns.length && edge.length > 1 && edge.every(isReliability);
  const shift = byNames ?? (mayBeEdge && options.diagonal !== "correlations" ? 0 : byShape);
  const [top, left] = [Math.max(0, shift), Math.max(0, -shift)];
  const length = Math.max(top + rows.length, left + columns.length);
  const sides: Sides = {
    rows: Array.from({ length }, (_, i) => [before, ...rows, after][i - top + 1]),
    columns: Array.from({ length }, (_, i) => columns[i - left]),
  };
  return { ...sides, cells: cellsOf(grid, sides), mayBeEdge };
}

/** Pairs the rows with the columns. Throws a Refusal if they make no square and no triangle. */
export function placeMatrix(grid: Grid, options: MatrixOptions): Placement {
  const placed =
    Math.max(grid.rows.length, grid.width) <= 2 * MAX_VARIABLES && paired(grid, options);
  if (!placed || placed.cells.length < MIN_VARIABLES || placed.cells.length > MAX_VARIABLES) {
    throw new Refusal(WRONG_SIZE);
  }
  const { rows, columns, cells } = placed;
  const lone = rows.flatMap((row, i) => {
    const column = columns[i];
    const line = column ?? row;
    const isPaired = row && column && (row.chosen || isFilled(cells[i]) || isPair(row, column));
    return isPaired || !line || line.chosen ? [] : { i, ...line };
  });
  const isTriangle = isLower(cells) || isUpper(cells);
  const hasOutermost = isTriangle && cells.every((row, i) => isEmpty(row[i]));
  const unsure = lone.find(
    ({ i, side, label }) =>
      !hasOutermost ||
      lone.filter((other) => other.side === side).length > 1 ||
      mayBeStatistic(label, [...cells[i], ...cells.map((row) => row[i])].filter(isNumeric)),
  );
  const hasDiagonal = cells.every(
    (row, i) => isEmpty(row[i]) || isOne(row[i]) || isReliability(row[i]),
  );
  if (unsure && (unsure.label === "" || !(isTriangle || hasDiagonal))) {
    const size = `${counted(grid.rows.length, "row")} and ${counted(grid.width, "column")}`;
    throw new Refusal(`A correlation matrix must be square, but it has ${size}. ${RAW_DATA_HINT}`);
  }
  return { ...placed, question: unsure ? variableQuestion(grid, unsure, options) : null };
}
