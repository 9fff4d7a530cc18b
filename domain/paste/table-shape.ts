import { isUnitSign, numberCell } from "@/domain/numbers/number-cell";
import { parseField } from "@/domain/numbers/token";

import { commonest, countOf, isOneNumber } from "./cell-kinds";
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
  return /^["']?[^\d\s"'[(+.,-]/.test(cell) && !isUnitSign(cell) && !isOneNumber(cell);
}

function differInSize(rows: Rows): boolean {
  const ranges = rows[0].map((_, column) => {
    const sizes = rows.map((row) => Math.abs(parseField(numberCell(row[column]).digits)));
    return { low: Math.min(...sizes), high: Math.max(...sizes) };
  });
  const smallest = ranges.reduce((a, b) => (b.high < a.high ? b : a));
  const clearance = rows.length > 2 ? 1 : 4;
  return ranges.some(({ low, high }) => {
    const spread = Math.max(high - low, smallest.high - smallest.low);
    return spread > 0 && low > 1.5 * smallest.high && low - smallest.high > clearance * spread;
  });
}

/** A column of words that differ, unlike a unit, names the rows or their groups. */
function isLabels(cells: readonly string[]): boolean {
  return cells.every(isName) && new Set(cells).size > 1;
}

/** A heading may be several words, as in `Group A` or `Day 1`. */
function isHeader([top, next]: Rows): boolean {
  return top.every(isName) || (isName(top[0]) && top.length > next.length);
}

function isTableOf(rows: Rows, needsLabels: boolean): boolean {
  const hasHeader = isHeader(rows);
  const body = hasHeader ? rows.slice(1) : rows;
  const { item: width = 0, count } = commonest(body.map((row) => row.length));
  if (width < 2 || count < 2 || count <= body.length / 2) {
    return false;
  }
  const full = body.filter((row) => row.length === width);
  const columns = full[0].map((_, c) => full.map((row) => row[c]));
  const cells = columns.filter((column) => !isLabels(column)).flat();
  if (countOf(cells, isOneNumber) <= (2 * cells.length) / 3) {
    return false;
  }
  const isHeaded = hasHeader && rows[0].length % width === 0;
  const isIndex = full.length > 2 && columns[0].every((cell, i) => +cell === +full[0][0] + i);
  const isTall = full.length >= (TALL_FROM[width] ?? Infinity);
  return (
    columns.some(isLabels) ||
    (!needsLabels && [isHeaded, isTall, isIndex, differInSize(full)].includes(true))
  );
}

/**
 * How the lines split into different variables, or null if nothing shows that they do.
 * Lines that each pass for one number, as `12.5 a` does, show it only by a column of labels.
 */
export function tableSplitting(lines: readonly string[], needsLabels: boolean): Splitting | null {
  const top = lines.slice(0, ROWS_JUDGED);
  const breaks = SEPARATORS.find(
    (marks) =>
      countOf(top, (line) => marks.some((mark) => line.includes(mark))) >= 2 &&
      isTableOf(
        top.map((line) => cellsOf(line, { breaks: marks })),
        needsLabels,
      ),
  );
  return breaks ? { breaks, byColumn: true } : null;
}

/** `x,y` heads two columns, but `Mass, g` may well head one. */
export function isCommaHeader(line: string): boolean {
  return line.includes(",") && line.split(",").every(isName);
}
