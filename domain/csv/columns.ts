import { MAX_ITEMS, MAX_VALUES } from "@/domain/limits";
import { counted, showCount } from "@/domain/numbers/display";
import { type DecimalMark, parseToken } from "@/domain/numbers/token";
import { Refusal } from "@/domain/refusal";
import { isMissing, isNumber, valuesByMark } from "./cells";
import { type Evidence, noteCell } from "./decimal-mark";
import type { Layout } from "./layout";
import type { Separator } from "./options";
import { isBlankRow, type Row, rowSlices } from "./rows";
import { footerFrom } from "./footer";

export const SKIPS_LISTED = 50;
/** After this many words and no number, a column gets only the quick check. */
const CLEARLY_TEXT = 100;

const OTHER_MARK = { point: "comma", comma: "point" } as const;

export interface RawColumn {
  readonly mark: DecimalMark;
  readonly strict: boolean;
  readonly evidence: Evidence;
  /** Holds one value past the limit at most; `count` goes on counting. */
  readonly values: number[];
  count: number;
  words: number;
  readonly gaps: number[];
  /** The data row after the last one that held a number. */
  nextRow: number;
  /** The first cells that were not numbers, by data row. */
  readonly skippedTexts: Map<number, string>;
}

export interface Scan {
  readonly columns: RawColumn[];
  /** The file's row number for each data row. */
  readonly rowNumbers: number[];
  footerRow: number | null;
}

export interface ScanPlan {
  readonly separator: Separator;
  readonly layout: Layout;
  readonly markOf: (column: number) => DecimalMark;
  /** Gains an example of each new kind of cell. */
  readonly evidence: Evidence[];
  /** The user chose the mark, so a cell that reads only with the other one is skipped. */
  readonly strict: boolean;
}

function readSlowly(column: RawColumn, cell: string, row: number): number {
  const isText = column.count === 0 && column.words > CLEARLY_TEXT && !cell.includes(",");
  const readings = cell === "" || isText ? null : valuesByMark(cell);
  if (readings) {
    noteCell(column.evidence, cell, readings);
    const value = readings[column.mark];
    if (!Number.isNaN(value)) {
      return value;
    }
    if (!column.strict) {
      return readings[OTHER_MARK[column.mark]];
    }
  }
  if (cell !== "" && (isText || !isMissing(cell))) {
    column.words++;
  }
  if (column.skippedTexts.size < SKIPS_LISTED) {
    column.skippedTexts.set(row, cell.trim());
  }
  return NaN;
}

function addRow(columns: readonly RawColumn[], cells: Row, row: number): void {
  for (let c = 0, width = cells.length; c < width; c++) {
    const column = columns[c];
    const cell = cells[c];
    let value = NaN;
    if (column.mark === "point") {
      value = parseToken(cell);
    } else if (!cell.includes(".")) {
      value = parseToken(cell.replace(",", "."));
    }
    if (value !== value) {
      value = readSlowly(column, cell, row);
    }
    if (value !== value || column.count++ > MAX_VALUES) {
      continue;
    }
    if (column.nextRow < row) {
      column.gaps.push(column.nextRow, row - column.nextRow);
    }
    column.nextRow = row + 1;
    column.values.push(value);
  }
}

/** A row of another width may have its cells under the wrong names. */
function checkWidth(cells: Row, rowNumber: number, { separator, layout }: ScanPlan): void {
  const width = separator === "spaces" ? layout.width : layout.names.length || Infinity;
  const spills = separator === "comma" && cells.slice(width).some((cell) => cell.trim() !== "");
  if (!spills && !(separator === "spaces" && cells.length !== width)) {
    return;
  }
  if (!cells.some(isNumber)) {
    return;
  }
  const cause = spills
    ? "A comma inside a cell needs quotes around the cell."
    : "With spaces as the separator, write NA for a missing value.";
  throw new Refusal(
    `Row ${rowNumber} has ${counted(cells.length, "cell")}, but the table has ${counted(width, "column")}. ${cause}`,
  );
}

function widen(columns: RawColumn[], width: number, { markOf, strict, evidence }: ScanPlan): void {
  if (width > MAX_ITEMS) {
    throw new Refusal(
      `This file has more than ${showCount(MAX_ITEMS)} columns, which is the limit.`,
    );
  }
  for (let c = columns.length; c < width; c++) {
    evidence[c] ??= {};
    columns.push({
      mark: markOf(c),
      strict,
      evidence: evidence[c],
      values: [],
      count: 0,
      words: 0,
      gaps: [],
      nextRow: 0,
      skippedTexts: new Map(),
    });
  }
}

function addRows(
  { columns, rowNumbers }: Scan,
  { rows, first }: { readonly rows: readonly Row[]; readonly first: number },
  plan: ScanPlan,
): void {
  const { layout } = plan;
  const usual = plan.separator === "comma" ? layout.names.length || layout.width : layout.width;
  for (let i = Math.max(0, layout.start - first); i < rows.length; i++) {
    const cells = rows[i];
    const lead = cells[0].charCodeAt(0);
    if (!(lead > 47 && lead < 58) && isBlankRow(cells)) {
      continue;
    }
    if (cells.length !== usual) {
      checkWidth(cells, first + i + 1, plan);
    }
    if (cells.length > columns.length) {
      widen(columns, cells.length, plan);
    }
    addRow(columns, cells, rowNumbers.length);
    rowNumbers.push(first + i + 1);
  }
}

/** One pass over the data rows, yielding the share done. */
export function* scanColumns(text: string, plan: ScanPlan): Generator<number, Scan> {
  const scan: Scan = { columns: [], rowNumbers: [], footerRow: null };
  for (const { rows, first, share } of rowSlices(text, plan.separator)) {
    const end = share === 1 ? footerFrom(rows) : rows.length;
    if (end < rows.length) {
      scan.footerRow = first + end + 1;
    }
    addRows(scan, { rows: rows.slice(0, end), first }, plan);
    yield share;
  }
  return scan;
}
