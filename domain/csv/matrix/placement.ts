import { MAX_VARIABLES, MIN_VARIABLES } from "@/domain/limits";
import { counted } from "@/domain/numbers/display";
import { VARIABLE_RANGE } from "@/domain/records/matrix";
import { Refusal } from "@/domain/refusal";

import { mayBeCovariances } from "./correlations";
import { isDiagonalMark, range, type Square, squareByNames, squareByNumbers } from "./diagonal";
import { type Placement, widen } from "./edges";
import { isEmpty, isNumeric, isReliability } from "./entry";
import { cellAt, type Grid } from "./grid";
import { labelNumber, statisticNamed } from "./labels";
import type { MatrixOptions } from "./matrix-options";
import { ownLines, squareCells } from "./square-cells";

const RAW_DATA_HINT = "If this file holds raw data, import it as samples.";
const MOST_STATISTICS = 10;
export const WRONG_SIZE = `A correlation matrix has ${VARIABLE_RANGE}. ${RAW_DATA_HINT}`;

/** The rows and columns of the grid that hold something but lie outside the square. */
export function outside(grid: Grid, square: Square): Record<"rows" | "columns", number[]> {
  const own = ownLines(grid, square);
  return {
    rows: range(0, grid.rows.length - 1).filter(
      (i) => !own.rows.includes(i) && grid.rows[i].cells.some(isNumeric),
    ),
    columns: range(0, grid.width - 1).filter(
      (c) =>
        !own.columns.includes(c - square.offset) &&
        own.rows.some(
          (i) =>
            isNumeric(cellAt(grid, i, c)) || (grid.headings[c] && !isEmpty(cellAt(grid, i, c))),
        ),
    ),
  };
}

function wrongShape({ rows, width }: Grid): Refusal {
  const cause =
    rows.length === width
      ? "This table has no diagonal of ones and no triangle of correlations."
      : `A correlation matrix must be square, but it has ${counted(rows.length, "row")} and ${counted(width, "column")}.`;
  return new Refusal(width < MIN_VARIABLES ? WRONG_SIZE : `${cause} ${RAW_DATA_HINT}`);
}

function explainsGrid(grid: Grid, square: Square): boolean {
  const { rows, columns } = outside(grid, square);
  const next = square.last + 1 + square.offset;
  const heading = grid.headings[next] ?? "";
  const losesVariable = heading !== "" && !columns.includes(next) && !statisticNamed(heading);
  const cells = squareCells(grid, square);
  const unknown = rows.filter((i) => !statisticNamed(grid.rows[i].name));
  const isLabel = (label: string = ""): boolean => label !== "" && !(labelNumber(label) >= 0);
  return (
    square.last > square.first &&
    !losesVariable &&
    rows.length <= MOST_STATISTICS &&
    // Two cells in the corner of raw data pass for a triangle.
    (unknown.length < cells.length || cells.some((row, i) => isDiagonalMark(row[i]))) &&
    rows.every((i) => isLabel(grid.rows[i].name)) &&
    columns.every((c) => isLabel(grid.headings[c]))
  );
}

/** With no names to go by, a triangle of k rows is k + 1 variables, or k with their reliabilities. */
function withReliabilities(grid: Grid, { offset, first, last }: Square): Square | null {
  const lacksRow = (i: number): boolean => grid.rows[i] === undefined;
  const isLower = isNumeric(cellAt(grid, last, first + offset));
  const other = isLower
    ? { offset: offset - 1, first: first + 1, last }
    : { offset: offset + 1, first, last: last - 1 };
  const spare = isLower ? [first, last + offset] : [last, first + offset];
  const isUnnamed =
    (lacksRow(spare[0]) || grid.rows[spare[0]].cells.some(isNumeric)) &&
    !(grid.headings[spare[1]] && !statisticNamed(grid.headings[spare[1]]));
  const fits = range(other.first, other.last).every((i) =>
    isReliability(cellAt(grid, i, i + other.offset)),
  );
  return isUnnamed && fits && other.last > other.first ? other : null;
}

function placeByNumbers(grid: Grid, options: MatrixOptions): Placement {
  const start = squareByNumbers(grid);
  const whole = { offset: 0, first: 0, last: grid.width - 1 };
  const exceedsOne = grid.rows.some(({ cells }, i) => cells[i]?.value > 1);
  const isSquare = grid.rows.length === grid.width;
  if (!start || (isSquare && exceedsOne && mayBeCovariances(squareCells(grid, whole)))) {
    return { square: isSquare ? whole : { ...whole, last: 0 }, question: null };
  }
  const plain = widen(grid, start, options);
  const other = withReliabilities(grid, plain.square);
  if (!other || options.diagonal === "correlations") {
    return plain;
  }
  const namesEach =
    grid.rows[other.first].name !== "" &&
    labelNumber(grid.headings[other.first + other.offset] ?? "") === 1;
  if (options.diagonal || namesEach) {
    return widen(grid, other, options);
  }
  const answer = (diagonal: MatrixOptions["diagonal"]): MatrixOptions => ({ ...options, diagonal });
  const k = other.last - other.first + 1;
  const answers = [
    { label: `Reliabilities of ${k} variables`, options: answer("reliabilities") },
    { label: `Correlations of ${k + 1} variables`, options: answer("correlations") },
    { label: `Variances of ${k} variables`, options: answer("variances") },
  ];
  const text = "The triangle has no diagonal of ones. What are the numbers along its long edge?";
  return { square: other, question: { text, answers } };
}

/** Where in the grid the matrix lies. Throws a Refusal if it lies nowhere. */
export function placeMatrix(grid: Grid, options: MatrixOptions): Placement {
  if (grid.rows.length > 2 * MAX_VARIABLES) {
    throw new Refusal(WRONG_SIZE);
  }
  const named = squareByNames(grid);
  const placement = named ? widen(grid, named, options) : placeByNumbers(grid, options);
  if (placement.square.last - placement.square.first >= MAX_VARIABLES) {
    throw new Refusal(WRONG_SIZE);
  }
  if (!explainsGrid(grid, placement.square)) {
    throw wrongShape(grid);
  }
  return placement;
}
