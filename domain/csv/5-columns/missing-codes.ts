import { addValue, type RawColumn, SKIPS_LISTED } from "@/domain/csv/3-cells/raw-column";

export interface Range {
  readonly min: number;
  readonly max: number;
}

export function rangeOf(values: readonly number[]): Range {
  let [min, max] = [Infinity, -Infinity];
  for (let i = 0, n = values.length; i < n; i++) {
    const value = values[i];
    if (value < min) {
      min = value;
    }
    if (value > max) {
      max = value;
    }
  }
  return { min, max };
}

/** Turns the coded cells of a column into gaps. */
export function dropCodes(
  column: RawColumn,
  chosen: readonly number[],
  kept: readonly number[],
): void {
  const { values, gaps, skippedTexts } = column;
  column.codes = [...new Set(chosen)]
    .filter((code) => values.includes(code))
    .map((code) => ({
      code,
      count: values.filter((value) => value === code).length,
      isKept: kept.includes(code),
    }));
  const codes = column.codes.filter(({ isKept }) => !isKept).map(({ code }) => code);
  if (codes.length === 0) {
    return;
  }
  Object.assign(column, { values: [], kept: 0, gaps: [], nextRow: 0 });
  for (let i = 0, row = 0, gap = 0, dropped = 0; i < values.length; i++, row++) {
    if (gaps[gap] === row) {
      row += gaps[gap + 1];
      gap += 2;
    }
    if (!codes.includes(values[i])) {
      addValue(column, values[i], row);
    } else if (dropped++ < SKIPS_LISTED) {
      skippedTexts.set(row, String(values[i]));
    }
  }
}
