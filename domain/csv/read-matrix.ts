import type { Placement } from "@/domain/csv/matrix/grid-lines";
import type { Correlations } from "@/domain/records/matrix";
import { Refusal } from "@/domain/refusal";
import { splitBlocks, type TableRow } from "./matrix/blocks";
import { correlationsIn, mayBeCovariances } from "./matrix/correlations";
import { isReliability, readEntry } from "./matrix/entry";
import { findGrid, type Grid } from "./matrix/grid";
import { caseCounts, leftOutNotes, previewRows } from "./matrix/left-out";
import { filledLines, type Line } from "./matrix/lines";
import type { MatrixOptions } from "./matrix/matrix-options";
import { placeMatrix, WRONG_SIZE } from "./matrix/placement";
import { likeliestSeparator, lineSplitter } from "./matrix/split-lines";
import type { Separator } from "./options";
import { ask } from "@/domain/csv/6-preview/questions";
import type { Sheet } from "@/domain/csv/6-preview/sheet";
import { codedText } from "@/domain/csv/1-text/text";

export interface MatrixSheet extends Sheet {
  /** Null with a `problem`, so that the user can see the rows and overrule them. */
  readonly matrix: Correlations | null;
  readonly problem: string | null;
  /** Where the table gives one; the smallest, if they differ. */
  readonly n: number | null;
}

type FoundMatrix = Omit<MatrixSheet, "separator" | "decimal">;

function* tableRows(
  lines: readonly Line[],
  separator: Separator,
  { decimal, rowRoles }: MatrixOptions,
): Generator<number, TableRow[]> {
  const split = lineSplitter(lines, separator);
  const rows: TableRow[] = [];
  for (const line of lines) {
    const entries = split(line).map((cell) => readEntry(cell, decimal));
    rows.push({ number: line.number, entries, role: rowRoles?.[line.number] });
    yield 0.5 + (0.4 * rows.length) / lines.length;
  }
  return rows;
}

function diagonalQuestion(
  { cells, mayBeEdge }: Placement,
  areVariances: boolean,
  options: MatrixOptions,
): Sheet["question"] {
  const as = (diagonal: MatrixOptions["diagonal"]): MatrixOptions => ({ ...options, diagonal });
  const variances = { "Variances: convert to correlations": as("variances") };
  const reliabilities = { "Reliabilities: replace by 1": as("reliabilities") };
  return ask("The diagonal is not 1. Does it hold variances or reliabilities?", {
    ...(areVariances ? { ...variances, ...reliabilities } : { ...reliabilities, ...variances }),
    ...(mayBeEdge && { [`Correlations of ${cells.length + 1} variables`]: as("correlations") }),
  });
}

function readPlaced(
  rows: readonly TableRow[],
  { grid, ...placement }: Placement & { grid: Grid },
  options: MatrixOptions,
): FoundMatrix {
  const { cells, question } = placement;
  const isOpen = !options.diagonal && (placement.mayBeEdge || mayBeCovariances(cells));
  const seemVariances =
    !cells.every((row, i) => isReliability(row[i])) ||
    rows.some(({ entries }) => /[ck]ovari[aâ]n/i.test(entries[0]?.text ?? ""));
  const areCovariances = isOpen ? seemVariances : options.diagonal === "variances";
  const matrix = correlationsIn(placement, areCovariances);
  const converted = areCovariances
    ? ["The covariances were converted to correlations."]
    : cells.some((row, i) => isReliability(row[i]))
      ? ["The numbers on the diagonal were taken for reliabilities, and replaced by 1."]
      : [];
  const counts = caseCounts(rows, grid, placement);
  const [least, most] = [Math.min(...counts), Math.max(...counts)];
  const spread =
    least < most ? [`The table’s n runs from ${least} to ${most}. The smallest is kept.`] : [];
  return {
    matrix,
    problem: null,
    n: counts.length > 0 ? least : null,
    question: question ?? (isOpen ? diagonalQuestion(placement, seemVariances, options) : null),
    rows: previewRows(rows, grid, placement),
    notes: [...converted, ...leftOutNotes(rows, grid, placement), ...spread],
  };
}

function* readRows(
  rows: readonly TableRow[],
  options: MatrixOptions,
): Generator<number, FoundMatrix> {
  let grid: Grid | null = null;
  let placement: Placement | null = null;
  try {
    grid = yield* findGrid(splitBlocks(rows.filter(({ role }) => role !== "leftOut")));
    yield 0.9;
    placement = placeMatrix(grid, options);
    yield 0.95;
    return readPlaced(rows, { grid, ...placement }, options);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return {
      matrix: null,
      n: null,
      notes: [],
      problem: error.message,
      question: placement?.question ?? null,
      rows: previewRows(rows, grid, placement),
    };
  }
}

/** Yields its progress. Throws a Refusal only for a file that is empty or far too large. */
export function* readMatrix(
  bytes: Uint8Array,
  options: MatrixOptions = {},
): Generator<number, MatrixSheet> {
  const { text, separator: stated } = yield* codedText(bytes, options);
  const lines = yield* filledLines(text);
  if (lines.length === 0) {
    throw new Refusal("This file is empty.");
  }
  const separator = stated ?? (yield* likeliestSeparator(lines));
  const rows = yield* tableRows(lines, separator, options);
  const hasCommas = rows.some(({ entries }) =>
    entries.some((entry) => entry.hasDecimals && /^\W*0?,\d/.test(entry.text)),
  );
  const reading = yield* readRows(rows, options);
  return { ...reading, separator, decimal: options.decimal ?? (hasCommas ? "comma" : "point") };
}

/** For callers that cannot ask: throws the problem or the open question as a Refusal. */
export function requireMatrix({
  matrix,
  problem,
  question,
  n,
}: MatrixSheet): Correlations & { n: number | null } {
  if (!matrix || question) {
    throw new Refusal(problem ?? question?.text ?? WRONG_SIZE);
  }
  return { ...matrix, n };
}
