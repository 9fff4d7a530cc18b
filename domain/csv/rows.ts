import Papa from "papaparse";

import { Refusal } from "@/domain/refusal";
import type { Separator } from "./options";

export type Row = string[];

// The unit separator stands for a mark that no file uses.
const DELIMITERS: Record<Separator, string> = {
  comma: ",",
  semicolon: ";",
  tab: "\t",
  pipe: "|",
  spaces: " ",
  none: "\u001f",
};
const SLICE_LENGTH = 65_536;
const HEAD_LINES = 300;
const HEAD_LENGTH = 20_000;
const LEAST_HEAD_LINES = 12;
const LONGEST_ROW = 100_000;
const ENOUGH_DATA_LINES = 20;

function parse(text: string, separator: Separator): Papa.ParseResult<Row> {
  const delimiter = DELIMITERS[separator];
  let tidy = text;
  if (separator === "spaces") {
    tidy = text.replace(/[ \t]+/g, " ").replace(/^ | $/gm, "");
  }
  // A quote counts only at the very start of a cell.
  else if (text.includes(' "')) {
    tidy = text.replace(new RegExp(`(^|[${delimiter}]) +"(?!")`, "gm"), '$1"');
  }
  return Papa.parse<Row>(tidy, { delimiter, newline: "\n" });
}

/** Whether the separator is in the text at all. */
export function occursIn(text: string, separator: Separator): boolean {
  return separator === "none" || text.includes(DELIMITERS[separator]);
}

/** The rows of a text, with broken quotes let through. For finding a file's layout. */
export function looseRows(text: string, separator: Separator): Row[] {
  return parse(text, separator).data;
}

/** Enough whole lines from the top to show how the file is laid out. */
export function headOf(text: string): string {
  let end = 0;
  let dataLines = 0;
  for (
    let lines = 0;
    lines < HEAD_LINES && dataLines < ENOUGH_DATA_LINES && end < text.length;
    lines++
  ) {
    if (end > (lines < LEAST_HEAD_LINES ? LONGEST_ROW : HEAD_LENGTH)) {
      break;
    }
    const next = text.indexOf("\n", end) + 1 || text.length;
    if (next - end > LONGEST_ROW) {
      throw new Refusal(
        `Row ${lines + 1} is longer than the limit of 100,000 characters. Put each sample in a column.`,
      );
    }
    const start = text.slice(end, Math.min(next, end + 100));
    if (/\d/.test(start) && !/[a-z]{3}/i.test(start)) {
      dataLines++;
    }
    end = next;
  }
  return text.slice(0, end);
}

export interface Slice {
  readonly rows: Row[];
  /** The index of its first row in the file. */
  readonly first: number;
  /** How much of the text has been read; 1 for the last slice. */
  readonly share: number;
}

/** All rows, a slice at a time. A slice grows until it does not end inside a quoted cell. */
export function* rowSlices(text: string, separator: Separator): Generator<Slice> {
  let first = 0;
  for (let from = 0, length = SLICE_LENGTH; from < text.length;) {
    const lineEnd = text.length - from > 2 * length ? text.indexOf("\n", from + length) : -1;
    const to = lineEnd < 0 ? text.length : lineEnd;
    const { data, errors } = parse(text.slice(from, to), separator);
    if (errors.length > 0 && (to === text.length || errors[0].code !== "MissingQuotes")) {
      throw new Refusal(
        `Row ${first + (errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly.`,
      );
    }
    if (errors.length > 0) {
      length =
        length === SLICE_LENGTH ? Math.max(text.indexOf('"', to), to + 1) - from : 2 * length;
      continue;
    }
    length = SLICE_LENGTH;
    from = to + 1;
    yield { rows: data, first, share: Math.min(1, from / text.length) };
    first += data.length;
  }
}

export function filledCells(row: Row): number {
  return row.filter((cell) => cell.trim() !== "").length;
}

/** Empty, or a rule drawn with dashes. */
export function isBlankRow(row: Row): boolean {
  return row.every((cell) => /^\s*(?:[-=_]{3}[-=_\s]*)?$/.test(cell));
}

export function commonestWidth(rows: readonly Row[]): number {
  const counts = new Map<number, number>();
  for (const { length } of rows) {
    counts.set(length, (counts.get(length) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1] || b[0] - a[0])[0]?.[0] ?? 0;
}
