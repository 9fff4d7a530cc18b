import { isNumbering } from "@/domain/csv/3-cells/cells";
import { parseField } from "@/domain/numbers/token";

import { bareNumber, commonest, countOf, hasDigit, isOneNumber } from "./cell-kinds";
import { cellsOf, COMMAS, NARROW_SPACES, SEMICOLONS, SPACES, type Splitting } from "./split-cells";

type Rows = readonly (readonly string[])[];

const SEPARATORS = [SEMICOLONS, [", "], SPACES, COMMAS, NARROW_SPACES];
const ROWS_JUDGED = 40;
/** By width: from this many rows a block is columns. A textbook wraps its values more widely. */
const TALL_FROM: Partial<Record<number, number>> = { 2: 3, 3: 7 };

/** A tab on one line only, below the first, is a slip in a column. */
export function isTabTable(excerpt: string): boolean {
  if (!excerpt.includes("\t")) {
    return false;
  }
  const lines = excerpt.split("\n").filter((line) => line.trim() !== "");
  const filled = new Set<number>();
  for (const line of lines) {
    line.split("\t").forEach((cell, column) => cell.trim() !== "" && filled.add(column));
  }
  const isSlip = countOf(lines, (line) => line.includes("\t")) === 1 && !lines[0]?.includes("\t");
  return lines.length >= 2 && filled.size >= 2 && !isSlip;
}

function isName(cell: string): boolean {
  return /^["']?[^\d\s"'[(+.,$€£-]/.test(cell) && !isOneNumber(cell);
}

function isIndex(cells: readonly string[]): boolean {
  const top = cells.slice(0, 10);
  const [first, second] = top.map(Number);
  return top.length >= 3 && isNumbering(top) && second - first === 1;
}

function differInSize(rows: Rows): boolean {
  const ranges = rows[0].map((_, column) => {
    const sizes = rows.map((row) => Math.abs(parseField(bareNumber(row[column]))));
    return { low: Math.min(...sizes), high: Math.max(...sizes) };
  });
  const smallest = ranges.reduce((a, b) => (b.high < a.high ? b : a));
  const clearance = rows.length > 2 ? 1 : 4;
  return ranges.some(({ low, high }) => {
    const spread = Math.max(high - low, smallest.high - smallest.low);
    return spread > 0 && low > 1.5 * smallest.high && low - smallest.high > clearance * spread;
  });
}

function holdsVariables(rows: Rows): boolean {
  const width = rows[0].length;
  const firstColumn = rows.map((row) => row[0]);
  return (
    isIndex(firstColumn) ||
    firstColumn.every(isName) ||
    rows.length >= (TALL_FROM[width] ?? Infinity) ||
    differInSize(rows)
  );
}

function isTableOf(rows: Rows): boolean {
  const hasHeader = rows[0].every(isName);
  const body = hasHeader ? rows.slice(1) : rows;
  const { item: width = 0, count } = commonest(body.map((row) => row.length));
  if (width < 2 || count < 2 || count <= body.length / 2) {
    return false;
  }
  const full = body.filter((row) => row.length === width);
  const cells = full.flatMap((row) => row.slice(1));
  if (countOf(cells, isOneNumber) <= (2 * cells.length) / 3) {
    return false;
  }
  return (hasHeader && rows[0].length === width) || holdsVariables(full);
}

/** How the lines split into different variables, or null if nothing shows that they do. */
export function tableSplitting(lines: readonly string[]): Splitting | null {
  const top = lines.slice(0, ROWS_JUDGED);
  const breaks = SEPARATORS.find(
    (marks) =>
      countOf(top, (line) => marks.some((mark) => line.includes(mark))) >= 2 &&
      isTableOf(top.map((line) => cellsOf(line, { breaks: marks }))),
  );
  return breaks ? { breaks, byColumn: true } : null;
}

/** `x,y` heads two columns, but `Mass, g` may well head one. */
export function hasCommaHeader(lines: readonly string[]): boolean {
  const names = lines[0].split(",");
  const rows = lines.slice(1).filter(hasDigit);
  return (
    names.length >= 2 &&
    names.every(isName) &&
    countOf(rows, (row) => row.split(",").length === names.length) > rows.length / 2
  );
}
