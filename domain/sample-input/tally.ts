import type { SampleColumn } from "@/domain/tables/column";
import { exclusionRule } from "@/domain/tables/sample-edit";

import { isBlank, type ValueRow } from "./rows";

/** The running figures of the editor's rows. */
export interface Tally {
  readonly n: number;
  readonly sum: number;
  readonly min: number;
  readonly max: number;
  readonly markedRows: readonly number[];
  /** They count in none of the figures. */
  readonly excludedRows: readonly number[];
}

interface TallyOptions {
  /** The index of the first row. */
  readonly offset?: number;
  readonly isExcluded?: (index: number, value: number) => boolean;
}

export function tallyRows(
  rows: readonly ValueRow[],
  { offset = 0, isExcluded }: TallyOptions = {},
): Tally {
  const markedRows: number[] = [];
  const excludedRows: number[] = [];
  let [n, sum, min, max] = [0, 0, Infinity, -Infinity];
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i];
    const value = typeof row === "number" ? row : row.value;
    if (value !== value) {
      if (!isBlank(row)) {
        markedRows.push(offset + i);
      }
    } else if (isExcluded?.(i, value)) {
      excludedRows.push(offset + i);
    } else {
      n++;
      sum += value;
      min = value < min ? value : min;
      max = value > max ? value : max;
    }
  }
  return { n, sum, min, max, markedRows, excludedRows };
}

/** What was excluded in the stored sample stays so, until it is corrected. */
export function listedTally(
  rows: readonly ValueRow[],
  ids: readonly number[],
  original: SampleColumn | null,
): Tally {
  if (!original?.record.excluded.length) {
    return tallyRows(rows);
  }
  const rule = exclusionRule(original);
  return tallyRows(rows, { isExcluded: (index, value) => rule(ids[index], value) });
}

export function joinTallies(first: Tally, second: Tally): Tally {
  return {
    n: first.n + second.n,
    sum: first.sum + second.sum,
    min: Math.min(first.min, second.min),
    max: Math.max(first.max, second.max),
    markedRows: first.markedRows.concat(second.markedRows),
    excludedRows: first.excludedRows.concat(second.excludedRows),
  };
}
