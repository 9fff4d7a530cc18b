import type { RawColumn } from "@/domain/csv/3-cells/raw-column";

/** Of a run of a column's values. `sum` and `squares` are of their distances from `origin`. */
export interface Moments {
  readonly n: number;
  readonly origin: number;
  readonly sum: number;
  readonly squares: number;
  readonly min: number;
  readonly max: number;
}

/** A column's values, to be looked up by data row. */
export interface Series {
  readonly column: number;
  readonly values: readonly number[];
  readonly gaps: readonly number[];
  /** How many rows were skipped before each gap. */
  readonly skippedBefore: readonly number[];
  /** Some of the values, in order of size. */
  readonly sample: readonly number[];
  /** The last decimal place that most values use. */
  readonly step: number;
  /** Of all values but the `margin` at each end. */
  readonly core: Moments;
  readonly margin: number;
}

export const EDGE_ROWS = 12;
const SAMPLE_SIZE = 24;
const MOST_COMPARED = 500;

function noMoments(origin: number): Moments {
  return { n: 0, origin, sum: 0, squares: 0, min: Infinity, max: -Infinity };
}

function addMoments(
  start: Moments,
  values: readonly number[],
  [from, to]: readonly [number, number],
): Moments {
  let { sum, squares, min, max } = start;
  const { origin } = start;
  for (let i = from; i < to; i++) {
    const value = values[i];
    const distance = value - origin;
    sum += distance;
    squares += distance * distance;
    if (value < min) {
      min = value;
    }
    if (value > max) {
      max = value;
    }
  }
  return { n: start.n + to - from, origin, sum, squares, min, max };
}

/** The last decimal place that a value uses, and 1 for a whole one. */
export function stepOf(value: number): number {
  let scale = 1;
  while (scale < 1e17 && Math.round(value * scale) / scale !== value) {
    scale *= 10;
  }
  return 1 / scale;
}

export function seriesOf({ values, gaps }: RawColumn, column: number): Series {
  const skippedBefore = [0];
  for (let i = 1; i < gaps.length; i += 2) {
    skippedBefore.push(skippedBefore[i >> 1] + gaps[i]);
  }
  const size = Math.min(SAMPLE_SIZE, values.length);
  const sample = Array.from(
    { length: size },
    (_, i) => values[Math.floor(((i + 0.5) * values.length) / size)],
  );
  const steps = sample.map(stepOf).sort((a, b) => a - b);
  const margin = Math.min(EDGE_ROWS, values.length >> 1);
  const core = addMoments(noMoments(values[margin]), values, [margin, values.length - margin]);
  sample.sort((a, b) => a - b);
  return { column, values, gaps, skippedBefore, sample, step: steps[size >> 1], core, margin };
}

/** How many values lie above a data row. */
export function countBefore({ gaps, skippedBefore, values }: Series, place: number): number {
  let low = 0;
  let high = gaps.length >> 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (gaps[2 * middle] < place) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  const beyond = low > 0 ? gaps[2 * low - 2] + gaps[2 * low - 1] - place : 0;
  const count = place - skippedBefore[low] + (beyond > 0 ? beyond : 0);
  return count < values.length ? count : values.length;
}

export function valueAt(series: Series, place: number): number {
  if (series.gaps.length === 0) {
    return series.values[place] ?? NaN;
  }
  const index = countBefore(series, place);
  return countBefore(series, place + 1) > index ? series.values[index] : NaN;
}

/** Of the values from index `from` up to `to`. */
export function momentsBetween(series: Series, from: number, to: number): Moments {
  const { values, core, margin } = series;
  const end = values.length - margin;
  if (from > margin || to < end) {
    return addMoments(noMoments(values[from]), values, [from, to]);
  }
  return addMoments(addMoments(core, values, [from, margin]), values, [end, to]);
}

/** Whether two columns are equal or proportional, so that one matches whatever the other does. */
export function isMultiple(a: Series, b: Series): boolean {
  const pivot = a.values.findIndex((value) => value !== 0);
  const ratio = b.values[pivot] / a.values[pivot];
  const stride = Math.ceil(a.values.length / MOST_COMPARED);
  if (a.values.length !== b.values.length || !ratio) {
    return false;
  }
  for (let i = a.values.length - 1; i >= 0; i -= stride) {
    if (Math.abs(b.values[i] - ratio * a.values[i]) > Math.abs(b.values[i]) * 1e-9) {
      return false;
    }
  }
  return true;
}

/** Row numbers, years and times say nothing of a summary, and match one by chance. */
export function isIndex({ values }: RawColumn): boolean {
  const middle = values.length >> 1;
  const run = values.length > 8 ? values.slice(middle - 3, middle + 3) : values;
  const step = run[1] - run[0];
  const isEven = run.every(
    (value, i) => Math.abs(value - run[0] - i * step) <= Math.abs(step) * 1e-9,
  );
  return isEven && (run === values || (Math.abs(step) === 1 && values[middle] % 1 === 0));
}

/** Each value of a doubling series is near the sum of those before it, with no total among them. */
export function isGeometric({ values }: RawColumn): boolean {
  const ratio = values[1] / values[0];
  return values.every(
    (value, i) => i === 0 || Math.abs(value / values[i - 1] - ratio) <= Math.abs(ratio) * 1e-9,
  );
}
