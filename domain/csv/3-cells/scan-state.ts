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
  type ColumnFormat,
} from "./raw-column";
import { isBlankRow, type Row } from "@/domain/csv/1-text/rows";
import { writtenNumber } from "./written-number";

const MOST_NOTED = 500;

/** Where a table lies in the file. Rows are numbered from 1. */
export interface Frame {
  /** Its place among the file's tables. */
  readonly index: number;
  readonly firstRow: number;
  readonly lastRow: number;
  readonly names: Row;
  readonly width: number;
}

/** How to read a table's rows. */
export interface ScanPlan extends Frame {
  readonly separator: Separator;
  /** The rows whose role is known. The others are data unless they show otherwise. */
  readonly roles: ReadonlyMap<number, RowRole>;
  /** No other row is a note, a break or a header. */
  readonly isAllData: boolean;
  readonly readingOf: (column: number) => ColumnFormat;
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
  /** The first of the data rows that have words and no number. */
  readonly textRows: number[];
  /** The first of the notes and repeated headers, with the reason. */
  readonly dropped: Map<number, string>;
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
    textRows: [],
    dropped: new Map(),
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

/** Words alone on their line, or alone in a column of numbers. */
function isNote({ plan, columns: [first] }: Scan, cells: Row): boolean {
  const isAmongNumbers = first?.kept > first?.words && /\S\s+\S/.test(cells[0]);
  const isAlone = cells.length === 1 || (isAmongNumbers && isBlankRow(cells.slice(1)));
  return plan.width > 1 && isAlone && isWord(cells[0]);
}

/** Says whether a row with no number stays among the data. */
function keepTextRow(scan: Scan, cells: Row): boolean {
  const { row, plan, dropped, textRows } = scan;
  const isRepeat =
    plan.names.length > 0 && plan.names.every((name, c) => name.trim() === (cells[c] ?? "").trim());
  const isKept = !isRepeat && !isNote(scan, cells);
  if (!isKept && dropped.size < MOST_NOTED) {
    dropped.set(row, isRepeat ? "repeats the header" : "a note");
  } else if (isKept && textRows.length < MOST_NOTED && cells.some((cell) => isWord(cell))) {
    textRows.push(row);
  }
  return isKept;
}

function isData(scan: Scan, cells: Row): boolean {
  const role = scan.plan.roles.get(scan.row);
  if (role || isBlankRow(cells)) {
    return role === "data";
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
