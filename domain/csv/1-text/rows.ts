import Papa from "papaparse";

import { commonest } from "@/domain/paste/cell-kinds";
import { Refusal } from "@/domain/refusal";

import { DELIMITERS, type Separator } from "@/domain/csv/options";
import { withLineFeeds } from "./text";

export type Row = string[];

const SLICE_LENGTH = 8192;
const HEAD_LINES = 300;
const HEAD_LENGTH = 20_000;
const LEAST_HEAD_LINES = 12;
const LONGEST_ROW = 100_000;
/** A slice, and the longest cell that Excel holds. */
const LONGEST_QUOTED = SLICE_LENGTH + 32_767;
const ENOUGH_DATA_LINES = 16;
const QUOTED_TEXT = /^[^"]*(?:""[^"]*)*/;
const BLANK = /^\s*(?::?[-=_]{3}[-=_+:\s]*)?$/;

/** Quotes anew each cell of words whose own quotation marks are stray. Such a cell ends on its line. */
function withQuotesMended(text: string, gap: string, mayGoOn: boolean): string {
  const sound = `"[^"]*(?:""[^"]*)*(?:"(?= *(?:[${gap}]|$))${mayGoOn ? "|(?![^])" : ""})`;
  const stray = `"[^\\n]*?"(?=[${gap}](?! )|$)|"[^${gap}\\n]*`;
  return text.replace(
    new RegExp(`(^|[${gap}])(?:${sound}|(${stray}))`, "gm"),
    (all, before: string, cell?: string) =>
      cell && /[a-z\u00c0-\uffff]{2}/i.test(cell) ? `${before}"${cell.replace(/"/g, "")}"` : all,
  );
}

function parse(text: string, separator: Separator, mayGoOn = false): Papa.ParseResult<Row> {
  const delimiter = DELIMITERS[separator];
  let tidy = withLineFeeds(text);
  if (separator === "spaces") {
    tidy = tidy.replace(/[ \t]+/g, " ").replace(/^ | $/gm, "");
  }
  // A quote counts only at the very start of a cell.
  else if (text.includes(' "')) {
    tidy = tidy.replace(new RegExp(`(^|[${delimiter}]) +"(?!")`, "gm"), '$1"');
  }
  const config = { delimiter, newline: "\n" } as const;
  const parsed = Papa.parse<Row>(tidy, config);
  return parsed.errors.length === 0
    ? parsed
    : Papa.parse<Row>(withQuotesMended(tidy, delimiter, mayGoOn), config);
}

/** Whether the separator is in the text at all. */
export function occursIn(text: string, separator: Separator): boolean {
  return separator === "none" || text.includes(DELIMITERS[separator]);
}

/** The rows of a text, with broken quotes let through. For finding a file's layout. */
export function looseRows(text: string, separator: Separator): Row[] {
  return parse(text, separator).data;
}

/** Where the line that holds `at` ends, or −1 if that is beyond the limit of a row. */
function lineEnd(text: string, at: number): number {
  for (let end = at; end < at + LONGEST_ROW; end++) {
    if (end >= text.length || text[end] === "\r" || text[end] === "\n") {
      return text[end] === "\n" && text[end - 1] === "\r" ? end - 1 : end;
    }
  }
  return -1;
}

export function nextLineStart(text: string, end: number): number {
  return text[end] === "\r" && text[end + 1] === "\n" ? end + 2 : end + 1;
}

/** Enough lines from the top to show how the file is laid out. */
export function headOf(text: string): string {
  let end = 0;
  let dataLines = 0;
  for (let lines = 0; lines < HEAD_LINES && dataLines < ENOUGH_DATA_LINES; lines++) {
    if (end >= text.length || end > (lines < LEAST_HEAD_LINES ? LONGEST_ROW / 2 : HEAD_LENGTH)) {
      break;
    }
    const found = lineEnd(text, end);
    const next = found < 0 ? end + HEAD_LENGTH : nextLineStart(text, found);
    const start = text.slice(end, Math.min(next, end + 40));
    if (/\d/.test(start) && !/[a-z]{3}/i.test(start)) {
      dataLines++;
    }
    end = next;
  }
  return withLineFeeds(text.slice(0, end));
}

export interface SliceStart {
  readonly from: number;
  /** The index of its first row in the file. */
  readonly first: number;
}

/** Where a slice would end if it had no quotes; −1 if its last line is too long. */
export function sliceEnd(text: string, from: number): number {
  return lineEnd(text, Math.min(text.length, from + SLICE_LENGTH));
}

/** Whole rows from `from` on. A slice that ends inside a quoted cell goes on to that cell's end. */
export function* parseSlice(
  text: string,
  { from, first }: SliceStart,
  separator: Separator,
): Generator<number, { rows: Row[]; to: number }> {
  let to = sliceEnd(text, from);
  for (let mayGoOn = true; to >= 0;) {
    const { data, errors } = parse(text.slice(from, to), separator, mayGoOn);
    if (errors.length === 0) {
      return { rows: from === to ? [[""]] : data, to };
    }
    const row = first + (errors[0].row ?? 0) + 1;
    if (!mayGoOn || errors[0].code !== "MissingQuotes") {
      throw new Refusal(`Row ${row} has a quotation mark that is not closed, or is out of place.`);
    }
    const close = to + (QUOTED_TEXT.exec(text.slice(to, from + LONGEST_QUOTED))?.[0].length ?? 0);
    if (close >= from + LONGEST_QUOTED - 1 && text.includes('"', close)) {
      throw new Refusal(`Row ${row} has a quotation mark that is not closed in 32,000 characters.`);
    }
    mayGoOn = /^"[\s,;|]?$/.test(text.slice(close, close + 2));
    to = mayGoOn ? lineEnd(text, close) : to;
    yield from / text.length;
  }
  const row = first + looseRows(text.slice(from, from + SLICE_LENGTH), separator).length;
  throw new Refusal(
    `Row ${row} is longer than the limit of 100,000 characters. Put each sample in a column.`,
  );
}

export function filledCells(row: Row): number {
  return row.filter((cell) => cell.trim() !== "").length;
}

/** Empty, or a rule drawn with dashes. */
export function isBlankRow(row: Row): boolean {
  return row.every((cell) => cell === "" || BLANK.test(cell));
}

/** Of widths that are equally common, the greatest. */
export function commonestWidth(rows: readonly Row[]): number {
  return commonest(rows.map(({ length }) => length).sort((a, b) => b - a)).item ?? 0;
}
