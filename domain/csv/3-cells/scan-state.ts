import { MAX_ITEMS } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import { Refusal } from "@/domain/refusal";
import { isNumber, isWord } from "./cells";
import type { RowRole, Separator } from "@/domain/csv/options";
import {
  addCell,
  addValue,
  newColumn,
  quickValue,
  type RawColumn,
  type Reading,
} from "./raw-column";
import { isBlankRow, type Row } from "@/domain/csv/1-text/rows";
import { writtenNumber } from "./written-number";

const MOST_NOTED = 500;

/** The rows of one table, and how to read them. Rows are numbered from 1. */
export interface ScanPlan {
  readonly separator: Separator;
  readonly firstRow: number;
  readonly lastRow: number;
  readonly names: Row;
  readonly width: number;
  /** The rows whose role is known. The others are data unless they show otherwise. */
  readonly roles: ReadonlyMap<number, RowRole>;
  /** No other row is a note, a break or a header. */
  readonly isAllData: boolean;
  readonly readingOf: (column: number) => Reading;
}

/** A row with no number in it. */
export interface TextRow {
  readonly row: number;
  readonly cells: Row;
  readonly afterBreak: boolean;
}

export interface Scan {
  readonly plan: ScanPlan;
  readonly columns: RawColumn[];
  /** The columns that have a name, or Infinity with no header. */
  readonly named: number;
  /** The last row whose role the plan lists. */
  readonly lastListed: number;
  /** The file's row number for each data row. */
  readonly rowNumbers: number[];
  /** The last row read. */
  row: number;
  /** The last row that was blank, or a note. */
  lastBreak: number;
  /** The first of the data rows that have words and no number. */
  readonly textRows: TextRow[];
  /** The first of the notes and repeated headers, with the reason, and how many there are. */
  readonly dropped: Map<number, string>;
  droppedCount: number;
  /** The first row whose cells may lie under the wrong names. */
  misfit: { readonly row: number; readonly cells: number } | null;
}

export function newScan(plan: ScanPlan): Scan {
  return {
    plan,
    named: plan.names.length || Infinity,
    lastListed: [...plan.roles.keys()].reduce((last, row) => Math.max(last, row), 0),
    columns: [],
    rowNumbers: [],
    row: 0,
    lastBreak: -1,
    textRows: [],
    dropped: new Map(),
    droppedCount: 0,
    misfit: null,
  };
}

export function widen({ columns, plan }: Scan, width: number): void {
  if (width > MAX_ITEMS + 1) {
    throw new Refusal(
      `This file has more than ${showCount(MAX_ITEMS)} columns, which is the limit.`,
    );
  }
  for (let c = columns.length; c < width; c++) {
    columns.push(newColumn(plan.readingOf(c)));
  }
}

export function checkWidth(scan: Scan, cells: Row): void {
  const { separator, names, width } = scan.plan;
  const spills =
    separator === "comma" &&
    names.length > 0 &&
    cells.length > names.length &&
    !isBlankRow(cells.slice(names.length));
  if ((spills || (separator === "spaces" && cells.length !== width)) && cells.some(isNumber)) {
    scan.misfit ??= { row: scan.row, cells: cells.length };
  }
}

/** A lone word is a note, unless it is the label of a row whose cells are empty. */
function isNote(scan: Scan, cells: Row): boolean {
  const { width } = scan.plan;
  if (width < 2 || !isWord(cells[0])) {
    return false;
  }
  const first = scan.columns[0];
  const isLabel = cells.length >= width && !(first?.kept > first?.words);
  return cells.length < width
    ? cells.length === 1
    : !isLabel && /\s/.test(cells[0].trim()) && isBlankRow(cells.slice(1));
}

function dropReason(scan: Scan, cells: Row): string {
  const { names } = scan.plan;
  if (names.length > 0 && names.every((name, c) => name.trim() === (cells[c] ?? "").trim())) {
    return "repeats the header";
  }
  return isNote(scan, cells) ? "a note" : "";
}

/** Says whether a row with no number stays among the data. */
function keepTextRow(scan: Scan, cells: Row): boolean {
  const { row } = scan;
  const reason = dropReason(scan, cells);
  if (reason === "") {
    if (scan.textRows.length < MOST_NOTED && cells.some((cell) => isWord(cell))) {
      scan.textRows.push({ row, cells, afterBreak: scan.lastBreak === row - 1 });
    }
    return true;
  }
  if (scan.droppedCount++ < MOST_NOTED) {
    scan.dropped.set(row, reason);
  }
  scan.lastBreak = row;
  return false;
}

function isData(scan: Scan, cells: Row): boolean {
  const role = scan.plan.roles.get(scan.row);
  if (role) {
    return role === "data";
  }
  if (isBlankRow(cells)) {
    scan.lastBreak = scan.row;
    return false;
  }
  return (
    scan.plan.isAllData ||
    cells.some(isNumber) ||
    cells.some(writtenNumber) ||
    keepTextRow(scan, cells)
  );
}

/** Reads the next row from its cells. */
export function addRow(scan: Scan, cells: Row): void {
  const { columns, rowNumbers, plan } = scan;
  if (++scan.row < plan.firstRow || scan.row > plan.lastRow || !isData(scan, cells)) {
    return;
  }
  checkWidth(scan, cells);
  widen(scan, cells.length);
  const place = rowNumbers.push(scan.row) - 1;
  for (let c = 0; c < cells.length; c++) {
    const value = cells[c] === "" ? NaN : quickValue(columns[c], cells[c]);
    if (value === value) {
      addValue(columns[c], value, place);
    } else if (cells[c] !== "") {
      addCell(columns[c], cells[c], place);
    }
  }
}
