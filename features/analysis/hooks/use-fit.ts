import { useMemo } from "react";

import { useAlpha } from "@/core/state/use-levels";
import { type FitName, type SavedHistogram, withCurves } from "@/domain/records/saved-histogram";
import { fitReport } from "@/domain/reports/fit";
import type { Report } from "@/domain/reports/report";
import {
  binValues,
  fittedDistributions,
  isUnavailable,
  type OrderStatistics,
  orderStatistics,
  prepareFitTests,
} from "@/math";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";

import type { LoadedSample } from "./use-loaded-sample";

export interface Fit {
  readonly report: Report;
  /** Null when the sample has no spread to bin. */
  readonly histogram: SavedHistogram | null;
  readonly sorted: OrderStatistics;
}

/** Each pass over the values is kept for as long as its own inputs stay the same. */
export function useFit(
  { provenance, values, summary }: LoadedSample,
  binCount: number,
  curves: readonly FitName[],
): Fit {
  const alpha = useHeldWhileHidden(useAlpha()[0]);
  const sorted = useMemo(() => orderStatistics(values, summary), [values, summary]);
  const bins = useMemo(() => binValues(values, summary, binCount), [values, summary, binCount]);
  const testsAt = useMemo(() => prepareFitTests(sorted, summary), [sorted, summary]);
  const report = useMemo(
    () => fitReport({ provenance, summary }, testsAt(bins, alpha), { alpha, bins: binCount }),
    [provenance, summary, testsAt, bins, alpha, binCount],
  );
  const histogram = useMemo(() => {
    const distributions = fittedDistributions(summary);
    return isUnavailable(bins) || isUnavailable(distributions)
      ? null
      : { ...withCurves(bins, distributions, curves), excluded: provenance.excluded };
  }, [bins, summary, curves, provenance]);
  return { report, histogram, sorted };
}
