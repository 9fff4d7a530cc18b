import { exactText } from "@/domain/numbers/token";
import type { TextReading } from "@/domain/paste/read-values";

/** A row as the user wrote it. Its value is NaN while it is marked. */
export interface WrittenRow {
  readonly text: string;
  readonly value: number;
}

/** A row of the sample editor. A bare number gets its text only when it is drawn. */
export type ValueRow = number | WrittenRow;

export function rowText(row: ValueRow): string {
  return typeof row === "number" ? exactText(row) : row.text;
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
