import { MAX_GROUPS } from "@/domain/limits";
import { type DecimalMark, parseToken } from "@/domain/numbers/token";

import { isMissing } from "./cells";
import { unitKey, writtenNumber, type WrittenNumber } from "./written-number";

export const SKIPS_LISTED = 200;
/** After this many words and no number, only a cell that starts as a number is examined. */
const CLEARLY_TEXT = 200;
const MOST_UNITS = 16;
/** A label may be spelled in several ways. */
export const MOST_SPELLINGS = 4 * MAX_GROUPS;

/** The forms of a number. The first of each in a column is read slowly, and noted as evidence. */
export const BARE = 1;
const EITHER_MARK = 2;
export const OWN_MARK = 4;

const LIST = /^([1-9]\d?),([1-9]\d?)$/;
/** A network address is text, though it has the form of thousands. */
const ADDRESS = /^ *(?:(?:1?\d?\d|2[0-4]\d|25[0-5])(?:\.| *$)){4}$/;

/** How the cells of a column are read. */
export interface ColumnFormat {
  readonly mark: DecimalMark;
  /** A cell that reads only with the other mark is read so. */
  readonly takesOtherMark: boolean;
  /** The keys of the units, or labels, that its numbers may carry. */
  readonly units: readonly string[];
}

export interface UnitTally {
  readonly unit: string;
  count: number;
  /** NaN once the unit has come with two values. */
  value: number;
}

/** What a column's cells show, however they are read. The texts are one example each. */
export interface Evidence {
  /** Reads with that mark alone: 1.5, or 1,5. */
  point?: string;
  comma?: string;
  /** Reads with either mark: 1.234, or 1,234. */
  either?: string;
  /** A decimal, or a choice of answers: 2,3. */
  list?: string;
  bare?: string;
  lists: number;
  /** Cells with a number in them that were not read. */
  unread: number;
  readonly units: Map<string, UnitTally>;
}

/** A chosen missing-value code, as it occurs in one column. */
export interface ColumnCode {
  readonly code: number;
  readonly count: number;
  /** It is a real value in this column. */
  readonly isKept: boolean;
}

export interface RawColumn {
  readonly reading: ColumnFormat;
  /** The character code of its decimal mark. */
  readonly markCode: number;
  readonly evidence: Evidence;
  /** During a scan, only the first `kept` are values, and the rest is room for more. */
  values: number[];
  kept: number;
  words: number;
  gaps: number[];
  codes: readonly ColumnCode[];
  /** The data row after the last one that held a number. */
  nextRow: number;
  formsSeen: number;
  isText: boolean;
  /** The first cells that were neither empty nor numbers, by data row. */
  readonly skippedTexts: Map<number, string>;
  /** Its different texts, numbered as they came, and each row's, until there are too many. */
  readonly spellings: Map<string, number>;
  readonly spellingByRow: number[];
}

export function newColumn(reading: ColumnFormat): RawColumn {
  return {
    reading,
    markCode: reading.mark === "point" ? 46 : 44,
    evidence: { lists: 0, unread: 0, units: new Map() },
    values: [],
    kept: 0,
    words: 0,
    gaps: [],
    codes: [],
    nextRow: 0,
    formsSeen: 0,
    isText: false,
    skippedTexts: new Map(),
    spellings: new Map([["", 0]]),
    spellingByRow: [],
  };
}

export function addValue(column: RawColumn, value: number, row: number): void {
  if (column.nextRow < row) {
    column.gaps.push(column.nextRow, row - column.nextRow);
  }
  column.nextRow = row + 1;
  column.values[column.kept++] = value;
}

/** The value of a bare number of a form that the column has shown before; else NaN. */
export function quickValue({ reading, formsSeen }: RawColumn, cell: string): number {
  if (reading.mark === "point" && formsSeen & OWN_MARK) {
    return parseToken(cell);
  }
  const at = cell.indexOf(reading.mark === "point" ? "." : ",");
  const isComma = reading.mark === "comma";
  if (isComma && cell.includes(".")) {
    return NaN;
  }
  const value = parseToken(isComma && at >= 0 ? cell.replace(",", ".") : cell);
  return formsSeen & (at < 0 ? BARE : markedForm(value, cell.length - at - 1)) ? value : NaN;
}

export function markedForm(value: number, decimals: number): number {
  return decimals === 3 && Math.abs(value) >= 1 && Math.abs(value) < 1000 ? EITHER_MARK : OWN_MARK;
}

function mayBeList(digits: string): boolean {
  const list = LIST.exec(digits);
  return list !== null && +list[1] < +list[2];
}

function noteMarks(column: RawColumn, { point, comma, digits }: WrittenNumber): void {
  const { evidence, reading } = column;
  if (mayBeList(digits)) {
    evidence.list ??= digits;
    evidence.lists++;
  } else if (Number.isNaN(point) || Number.isNaN(comma)) {
    const mark = Number.isNaN(comma) ? "point" : "comma";
    evidence[mark] ??= digits;
    column.formsSeen |= mark === reading.mark ? OWN_MARK | EITHER_MARK : 0;
  } else if (point === comma) {
    evidence.bare ??= digits;
    column.formsSeen |= BARE;
  } else {
    evidence.either = evidence.either?.includes(",") ? evidence.either : digits;
    column.formsSeen |= EITHER_MARK;
  }
}

function noteUnit({ units }: Evidence, { unit, point }: WrittenNumber): void {
  const tally = units.get(unitKey(unit));
  if (tally) {
    tally.count++;
    tally.value = tally.value === point ? point : NaN;
  } else if (units.size < MOST_UNITS) {
    units.set(unitKey(unit), { unit, count: 1, value: point });
  }
}

function valueOf(column: RawColumn, number: WrittenNumber): number {
  const { mark, takesOtherMark, units } = column.reading;
  if (number.unit !== "") {
    noteUnit(column.evidence, number);
    if (!units.includes(unitKey(number.unit))) {
      return NaN;
    }
  }
  noteMarks(column, number);
  const other = mark === "point" ? number.comma : number.point;
  return takesOtherMark && Number.isNaN(number[mark]) ? other : number[mark];
}

/** Says whether the column has had this very text before. */
function noteSpelling({ spellings, spellingByRow }: RawColumn, cell: string, row: number): boolean {
  const known = spellings.get(cell);
  for (let at = spellingByRow.length; at < row; at++) {
    spellingByRow[at] = 0;
  }
  spellingByRow[row] = known ?? spellings.set(cell, spellings.size).size - 1;
  return known !== undefined;
}

/** In a column of text, a new cell is examined only if it starts as a number and is no date. */
function mayBeNumber(cell: string): boolean {
  return cell < ":" && cell.indexOf("-", 1) < 0;
}

function isAddress({ reading }: RawColumn, cell: string): boolean {
  return reading.mark === "point" && cell.length > 12 && ADDRESS.test(cell);
}

/** Adds a cell that is not empty, and that the quick check did not read. */
export function addCell(column: RawColumn, cell: string, row: number): void {
  const isKnown = column.spellings.size <= MOST_SPELLINGS && noteSpelling(column, cell, row);
  if (column.isText && (isKnown || !mayBeNumber(cell))) {
    column.words++;
    return;
  }
  const number = isAddress(column, cell) ? null : writtenNumber(cell);
  const value = number ? valueOf(column, number) : NaN;
  if (!Number.isNaN(value)) {
    column.isText = false;
    addValue(column, value, row);
    return;
  }
  if (number) {
    column.evidence.unread++;
  } else if (!isMissing(cell)) {
    column.words++;
    column.isText = column.words > CLEARLY_TEXT && column.kept + column.evidence.unread === 0;
  }
  if (column.skippedTexts.size < SKIPS_LISTED) {
    column.skippedTexts.set(row, cell.slice(0, 200).trim());
  }
}

/** The cells that hold a number, read or not. */
export function numberCount({ values, evidence }: RawColumn): number {
  return values.length + evidence.unread;
}

export function isNumeric(column: RawColumn): boolean {
  return numberCount(column) > column.words;
}
