import type { ValueRow } from "./rows";

/** The running figures of the editor's rows. */
export interface Tally {
  readonly n: number;
  readonly sum: number;
  readonly min: number;
  readonly max: number;
  readonly markedRows: readonly number[];
}

/** `offset` is the index of the first row. */
export function tallyRows(rows: readonly ValueRow[], offset: number = 0): Tally {
  const markedRows: number[] = [];
  let [sum, min, max] = [0, Infinity, -Infinity];
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i];
    const value = typeof row === "number" ? row : row.value;
    if (value === value) {
      sum += value;
      min = value < min ? value : min;
      max = value > max ? value : max;
    } else {
      markedRows.push(offset + i);
    }
  }
  return { n: rows.length - markedRows.length, sum, min, max, markedRows };
}

export function joinTallies(first: Tally, second: Tally): Tally {
  return {
    n: first.n + second.n,
    sum: first.sum + second.sum,
    min: Math.min(first.min, second.min),
    max: Math.max(first.max, second.max),
    markedRows: first.markedRows.concat(second.markedRows),
  };
}
