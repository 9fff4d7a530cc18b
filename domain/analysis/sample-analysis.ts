import { type Numbering, ZERO_VARIANCE_NOTE } from "@/domain/inference/interval-caution";
import { spreadReport } from "@/domain/inference/spread-intervals";
import {
  type Observed,
  type Provenance,
  sampleProvenance,
  sampleStudy,
  type Study,
} from "@/domain/inference/study";
import { type FitName, type SavedHistogram, withCurves } from "@/domain/records/saved-histogram";
import type { Report } from "@/domain/reports/report";
import { rowOfUsed, type SampleColumn, usedValues } from "@/domain/tables/column";
import { exclusionText } from "@/domain/tables/exclusions";
import {
  binValues,
  bonettFor,
  boxPlotOf,
  type BoxPlot,
  fittedDistributions,
  type FitTests,
  type Histogram,
  type Interval,
  isUnavailable,
  type OrderStatistics,
  orderStatistics,
  type Outcome,
  prepareFitTests,
  shapiroWilkOf,
  summarize,
  type Test,
} from "@/math";

/** Whole numbers that span more than this get too many bars. */
const MOST_CENTRED_BARS = 30;

function once<T>(compute: () => T): () => T {
  let done: { value: T } | undefined;
  return () => (done ??= { value: compute() }).value;
}

/**
 * A sample under analysis. `values` and `summary` leave out what is excluded. Each further pass
 * over the values is made when it is first asked for, and only once.
 */
export interface LoadedSample extends Observed, SampleColumn {
  readonly provenance: Provenance;
  readonly study: Study;
  /** The row of a value that is in use. */
  readonly rowOf: Numbering;
  readonly sorted: () => OrderStatistics;
  readonly box: () => Outcome<BoxPlot>;
  readonly shapiroWilk: () => Outcome<Test>;
  readonly bonett: () => (confidence: number) => Outcome<Interval>;
  readonly bins: (count: number) => Outcome<Histogram>;
  /** One centred bar for each value; null unless they are whole numbers in a small range. */
  readonly centredBins: () => Histogram | null;
  readonly fitTests: (binCount: number, alpha: number) => FitTests;
}

function countEachValue({ values, summary: { min, max } }: Observed): Histogram | null {
  const isFew = max > min && max - min < MOST_CENTRED_BARS && Math.max(-min, max) < 1e15;
  if (!isFew || !values.every(Number.isInteger)) {
    return null;
  }
  const counts = new Array<number>(max - min + 1).fill(0);
  values.forEach((value) => counts[value - min]++);
  return { edges: [...counts.map((_, i) => min + i - 0.5), max + 0.5], counts };
}

/** Null if fewer than two values are in use. */
export function loadSample(column: SampleColumn): LoadedSample | null {
  const values = usedValues(column);
  const summary = summarize(values);
  if (isUnavailable(summary)) {
    return null;
  }
  const provenance = sampleProvenance(column.record.name, summary.n, exclusionText(column));
  const sorted = once(() => orderStatistics(values));
  const tester = once(() => prepareFitTests(sorted(), summary));
  const binned: Partial<Record<number, Outcome<Histogram>>> = {};
  const bins: LoadedSample["bins"] = (count) =>
    (binned[count] ??= binValues(values, summary, count));
  return {
    ...column,
    values,
    summary,
    provenance,
    study: sampleStudy(provenance, { values, summary }),
    rowOf: (index) => rowOfUsed(column, index),
    sorted,
    box: once(() => boxPlotOf(sorted())),
    shapiroWilk: once(() => shapiroWilkOf(sorted(), summary)),
    bonett: once(() => bonettFor(values, summary, sorted())),
    bins,
    centredBins: once(() => countEachValue({ values, summary })),
    fitTests: (binCount, alpha) => tester()(bins(binCount), alpha),
  };
}

export interface HistogramChoices {
  readonly binCount: number;
  readonly isCentred: boolean;
  readonly curves: readonly FitName[];
}

/** Null when the sample has no spread to bin. */
export function histogramOf(
  sample: LoadedSample,
  { binCount, isCentred, curves }: HistogramChoices,
): SavedHistogram | null {
  const bins = (isCentred && sample.centredBins()) || sample.bins(binCount);
  const distributions = fittedDistributions(sample.summary);
  return isUnavailable(bins) || isUnavailable(distributions)
    ? null
    : { ...withCurves(bins, distributions, curves), excluded: sample.provenance.excluded };
}

/** Why the sample has no fit, tests or histogram; null if it has. */
export function noSpreadNote({ summary }: LoadedSample): string | null {
  if (summary.sd === 0) {
    return ZERO_VARIANCE_NOTE;
  }
  return isUnavailable(fittedDistributions(summary))
    ? "The spread of this sample is too small to test or bin."
    : null;
}

export function sampleSpreadReport(
  { study, bonett }: LoadedSample,
  confidence: number,
): Report | null {
  return spreadReport(study, confidence, bonett());
}
