import { quoted } from "@/domain/numbers/token";
import type { CsvQuestion } from "@/domain/csv/6-preview/sheet";
import { isDiagonalMark, range, type Square } from "./diagonal";
import { type Entry, isCorrelation, isNumeric, isOne } from "./entry";
import { cellAt, type Grid } from "./grid";
import { labelNumber, statisticNamed } from "./labels";
import type { MatrixOptions } from "./matrix-options";

/** The row or the column just outside a square: one more variable, or means, SDs and the like. */
interface Edge {
  readonly isRow: boolean;
  readonly index: number;
  /** 1 after the square, −1 before it. */
  readonly step: number;
  readonly label: string;
  readonly cells: readonly Entry[];
}

interface Verdict {
  readonly joins: boolean;
  readonly doubted?: Edge;
}

export interface Placement {
  readonly square: Square;
  readonly question: CsvQuestion | null;
}

type Side = Pick<Edge, "isRow" | "index">;

const isVariableName = (label: string): boolean => label !== "" && !statisticNamed(label);

function labelAt(grid: Grid, { offset }: Square, { isRow, index }: Side): string {
  return (isRow ? grid.rows[index]?.name : grid.headings[index + offset]) ?? "";
}

function edgesOf(grid: Grid, square: Square, step: number): Edge[] {
  const { first, last, offset } = square;
  const index = step > 0 ? last + 1 : first - 1;
  return [true, false].map((isRow) => ({
    isRow,
    index,
    step,
    label: labelAt(grid, square, { isRow, index }),
    cells: range(first, last).map((i) =>
      isRow ? cellAt(grid, index, i + offset) : cellAt(grid, i, index + offset),
    ),
  }));
}

/** The cell on the edge's own side of the diagonal, between variable i and the one before it. */
function stairAt(grid: Grid, { offset }: Square, { isRow, index, step }: Edge): Entry {
  return isRow
    ? cellAt(grid, index, index - step + offset)
    : cellAt(grid, index - step, index + offset);
}

function shifted(edge: Edge, steps: number): Edge {
  return { ...edge, index: edge.index + steps * edge.step };
}

/** An edge with no counterpart can be a variable only on the side that a triangle fills. */
function judgeAlone(grid: Grid, square: Square, edge: Edge): Verdict {
  const { label, cells, isRow } = edge;
  const [inner, outer] = [shifted(edge, -1), shifted(edge, 1)];
  const [before, after, opposite] = [inner, outer, { ...edge, isRow: !isRow }].map((side) =>
    labelAt(grid, square, side),
  );
  const fits = cells.length === 1 || !isNumeric(stairAt(grid, square, { ...inner, isRow: !isRow }));
  if (statisticNamed(label)) {
    const mayBeInitials = /^[a-z]{1,3}$/i.test(label) && ![before, after].some(statisticNamed);
    return { joins: false, doubted: fits && mayBeInitials ? edge : undefined };
  }
  if (label === "" || (labelNumber(before) >= 0 && Number.isNaN(labelNumber(label)))) {
    return { joins: fits && label === "" };
  }
  const least = isNumeric(cellAt(grid, inner.index, inner.index + square.offset)) ? 0 : 0.5;
  const isUnlikeStatistics = [
    isVariableName(opposite),
    isCorrelation(stairAt(grid, square, outer)),
    cells.some(({ value }) => value < least && !isVariableName(after)),
  ].includes(true);
  return { joins: fits, doubted: [fits, isUnlikeStatistics].includes(false) ? edge : undefined };
}

function isSurelyVariable(grid: Grid, square: Square, edges: readonly Edge[]): boolean {
  const [row, column] = edges;
  const diagonal = cellAt(grid, row.index, row.index + square.offset);
  const isNumberedNext = (edge: Edge): boolean =>
    labelNumber(edge.label) === labelNumber(labelAt(grid, square, shifted(edge, -1))) + edge.step;
  const cells = [...row.cells, ...column.cells];
  const isOnDiagonal = edges.some(({ label }) => statisticNamed(label))
    ? row.label === column.label || (isOne(diagonal) && row.step > 0)
    : isDiagonalMark(diagonal);
  return (
    edges.some(isNumberedNext) ||
    row.cells.every((cell, i) => isCorrelation(cell) && cell.value === column.cells[i].value) ||
    cells.some((cell) => cell.starred || (isOnDiagonal && isCorrelation(cell)))
  );
}

function judge(
  grid: Grid,
  square: Square,
  { step, options }: { step: number; options: MatrixOptions },
): Verdict {
  const edges = edgesOf(grid, square, step);
  const { index } = edges[0];
  const chosen =
    grid.rows[index]?.main.role === "data" || options.variableColumns?.[index + square.offset];
  if (chosen || isSurelyVariable(grid, square, edges)) {
    return { joins: true };
  }
  const candidates = edges.filter(
    ({ isRow, cells }) => cells.every(isCorrelation) && (isRow || chosen !== false),
  );
  const edge = candidates.find(({ label }) => !statisticNamed(label)) ?? candidates[0];
  return edge ? judgeAlone(grid, square, edge) : { joins: false };
}

function edgeQuestion(
  { rows }: Grid,
  { offset }: Square,
  { joins, edge, options }: { joins: boolean; edge: Edge; options: MatrixOptions },
): CsvQuestion {
  const { rowRoles, variableColumns } = options;
  const row = rows[edge.index]?.main.number;
  const answer = (isVariable: boolean): MatrixOptions =>
    edge.isRow
      ? { ...options, rowRoles: { ...rowRoles, [row]: isVariable ? "data" : "leftOut" } }
      : { ...options, variableColumns: { ...variableColumns, [edge.index + offset]: isVariable } };
  const [own, other] = edge.isRow ? ["row", "column"] : ["column", "row"];
  return {
    text: `${quoted(edge.label)} has a ${own} of numbers from −1 to 1, but no ${other}. Is it a variable?`,
    answers: [joins, !joins].map((isVariable) => ({
      label: isVariable ? "Yes, these are correlations" : "No, leave it out",
      options: answer(isVariable),
    })),
  };
}

/** Widens a square by each neighbouring variable, and asks about the first doubtful one. */
export function widen(grid: Grid, start: Square, options: MatrixOptions): Placement {
  let square = start;
  let question: CsvQuestion | null = null;
  for (const step of [1, -1]) {
    for (let goesOn = true; goesOn;) {
      const { joins, doubted } = judge(grid, square, { step, options });
      question ??= doubted ? edgeQuestion(grid, square, { joins, edge: doubted, options }) : null;
      if (joins) {
        square =
          step > 0 ? { ...square, last: square.last + 1 } : { ...square, first: square.first - 1 };
      }
      goesOn = joins && !doubted;
    }
  }
  return { square, question };
}
