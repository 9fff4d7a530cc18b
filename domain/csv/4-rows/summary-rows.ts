import { edgeSummaries } from "./edge-summaries";
import type { Finding } from "./findings";
import { isNumeric } from "@/domain/csv/3-cells/raw-column";
import type { Scan } from "@/domain/csv/3-cells/scan-state";
import { isGeometric, isIndex, isMultiple, momentsBetween, type Series, seriesOf } from "./series";
import type { Source } from "@/domain/csv/1-text/source";
import { subtotals } from "./subtotals";

const MOST_COLUMNS = 10;

/** The rows whose cells are the sum, mean, SD or the like of others. No label is read for its meaning. */
export function* summaryRows(source: Source, scan: Scan): Generator<number, Finding[]> {
  const { columns, rowNumbers } = scan;
  const usable = [...columns.keys()].filter(
    (c) => isNumeric(columns[c]) && columns[c].values.length > 2 && columns[c].overflow === 0,
  );
  const measured = usable.filter((c) => !isIndex(columns[c]) && !isGeometric(columns[c]));
  const lacksLast = (c: number): number => Number(columns[c].nextRow < rowNumbers.length);
  const series: Series[] = [];
  for (const c of measured
    .sort((a, b) => lacksLast(a) - lacksLast(b) || a - b)
    .slice(0, MOST_COLUMNS)) {
    const each = seriesOf(columns[c], c);
    const { min, max } = momentsBetween(each, 0, each.values.length);
    columns[c].range = { min, max };
    if (!series.some((other) => isMultiple(other, each))) {
      series.push(each);
    }
    yield 0;
  }
  if (series.length === 0) {
    return [];
  }
  const figures = { source, rowNumbers, series };
  const inner = yield* subtotals(figures);
  return inner.length > 0 ? inner : yield* edgeSummaries(figures);
}
