import type { RawColumn } from "@/domain/csv/3-cells/raw-column";
import { extentOf, isUnavailable, quartiles, summarize } from "@/math";

/** Data rows by their places in the table, from the first up to the second. */
export type RowRange = readonly [number, number];

type Values = readonly number[];

/** Of a sample, and of a population. */
function variances(values: Values): number[] {
  const found = summarize(values);
  return isUnavailable(found) ? [] : [found.variance, found.variance * (1 - 1 / found.n)];
}

function median(values: Values): number[] {
  const found = quartiles(values);
  return isUnavailable(found) ? [] : [found.median];
}

/** The figures that may go by each name. */
const STATISTICS = {
  sum: (values: Values) => [extentOf(values).mean * values.length],
  mean: (values: Values) => [extentOf(values).mean],
  median,
  SD: (values: Values) => variances(values).map(Math.sqrt),
  variance: variances,
  "standard error": (values: Values) => [Math.sqrt(variances(values)[0] / values.length)],
  count: (values: Values) => [values.length],
  minimum: (values: Values) => [extentOf(values).min],
  maximum: (values: Values) => [extentOf(values).max],
  range: (values: Values) => [extentOf(values).max - extentOf(values).min],
};

export type Statistic = keyof typeof STATISTICS;

function countBefore({ gaps, values }: RawColumn, place: number): number {
  let count = place;
  for (let i = 0; i < gaps.length && gaps[i] < place; i += 2) {
    count -= Math.min(gaps[i + 1], place - gaps[i]);
  }
  return Math.min(count, values.length);
}

export function valuesIn(column: RawColumn, spans: readonly RowRange[]): number[] {
  const parts = spans.map(([from, to]) =>
    column.values.slice(countBefore(column, from), countBefore(column, to)),
  );
  return parts.length === 1 ? parts[0] : ([] as number[]).concat(...parts);
}

/** The last decimal place that a value uses, and 1 for a whole one. */
export function stepOf(value: number): number {
  let scale = 1;
  while (scale < 1e17 && Math.round(value * scale) / scale !== value) {
    scale *= 10;
  }
  return 1 / scale;
}

/** Whether a value is that statistic of others, as far as it is printed. */
export function isStatistic(value: number, statistic: Statistic, others: Values): boolean {
  const step = Math.min(...[value, ...others.slice(0, 5)].map(stepOf));
  const rounding = (statistic === "sum" ? step : Math.min(stepOf(value), 10 * step)) / 2;
  const tolerance = rounding + Math.abs(value) * 1e-12;
  return (
    others.length > (statistic === "sum" ? 0 : 1) &&
    STATISTICS[statistic](others).some((figure) => Math.abs(figure - value) <= tolerance)
  );
}
