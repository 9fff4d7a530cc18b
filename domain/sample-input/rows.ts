import { exactText } from "@/domain/numbers/token";
import type { TextReading } from "@/domain/paste/read-values";

/** A row as the user wrote it. Its value is NaN while it is marked. */
interface WrittenRow {
  readonly text: string;
  readonly value: number;
}

/** A row of the sample editor. A bare number gets its text only when it is drawn. */
export type ValueRow = number | WrittenRow;

/** A table's row that has no value in this column. */
export const BLANK: ValueRow = NaN;

export function isBlank(row: ValueRow): boolean {
  return row !== row;
}

export function rowText(row: ValueRow): string {
  if (typeof row !== "number") {
    return row.text;
  }
  return isBlank(row) ? "" : exactText(row);
}

export function rowValue(row: ValueRow): number {
  return typeof row === "number" ? row : row.value;
}

export function rowsOf({ values, marked }: TextReading): readonly ValueRow[] {
  if (marked.size === 0) {
    return values;
  }
  const rows: ValueRow[] = values.slice();
  marked.forEach((text, index) => {
    rows[index] = { text, value: NaN };
  });
  return rows;
}

/** Where `text` has one value a line, each empty line before the last value becomes a blank. */
export function withBlankLines(rows: readonly ValueRow[], text: string): readonly ValueRow[] {
  const lines = text.trimEnd().split(/\r\n?|\n/);
  if (lines.length <= rows.length) {
    return rows;
  }
  let next = 0;
  const byLine = lines.map((line) => (line.trim() === "" ? BLANK : rows[next++]));
  return next === rows.length && next > 0 ? byLine : rows;
}

/** How an exported table writes a blank. */
export const BLANK_MARK = "NA";

export function withMarksAsBlanks(rows: readonly ValueRow[]): readonly ValueRow[] {
  return rows.map((row) => (typeof row !== "number" && row.text === BLANK_MARK ? BLANK : row));
}

/** The first of the blanks in which these rows end, if they end in any. */
export function firstEndBlank(rows: readonly ValueRow[]): number | undefined {
  let at = rows.length;
  while (at > 0 && isBlank(rows[at - 1])) {
    at--;
  }
  return at < rows.length ? at : undefined;
}
