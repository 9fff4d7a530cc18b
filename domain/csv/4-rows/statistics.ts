import type { RawColumn } from "@/domain/csv/3-cells/raw-column";

/** Data rows by their places in the table, from the first up to the second. */
export type Span = readonly [number, number];

type Values = readonly number[];

function sum(values: Values): number {
  let total = 0;
  for (let i = 0; i < values.length; i++) {
    total += values[i];
  }
  return total;
}

/** Of a sample, and of a population. */
function variances(values: Values): number[] {
  const mean = sum(values) / values.length;
  const squares = sum(values.map((x) => (x - mean) ** 2));
  return [squares / (values.length - 1), squares / values.length];
}

function median(values: Values): number {
  const sorted = Float64Array.from(values).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

export const least = (values: Values): number => values.reduce((a, b) => Math.min(a, b));
export const most = (values: Values): number => values.reduce((a, b) => Math.max(a, b));

/** The figures that may go by each name. */
export const STATISTICS = {
  sum: (values: Values) => [sum(values)],
  mean: (values: Values) => [sum(values) / values.length],
  median: (values: Values) => [median(values)],
  SD: (values: Values) => variances(values).map(Math.sqrt),
  variance: variances,
  "standard error": (values: Values) => [Math.sqrt(variances(values)[0] / values.length)],
  count: (values: Values) => [values.length],
  minimum: (values: Values) => [least(values)],
  maximum: (values: Values) => [most(values)],
  range: (values: Values) => [most(values) - least(values)],
};

export type Statistic = keyof typeof STATISTICS;

function countBefore({ gaps, values }: RawColumn, place: number): number {
  let count = place;
  for (let i = 0; i < gaps.length && gaps[i] < place; i += 2) {
    count -= Math.min(gaps[i + 1], place - gaps[i]);
  }
  return Math.min(count, values.length);
}

export function valuesIn(column: RawColumn, spans: readonly Span[]): number[] {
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
