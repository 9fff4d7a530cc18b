import { useMemo } from "react";

import { useAlpha } from "@/core/state/use-levels";
import { type Binned, type FitName, withCurves } from "@/domain/records/saved-histogram";
import { fitReport } from "@/domain/reports/fit";
import type { Report } from "@/domain/reports/report";
import {
  binValues,
  fittedLaws,
  isUnavailable,
  type OrderStatistics,
  orderStatistics,
  prepareFitTests,
} from "@/math";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";

import type { Subject } from "./use-subject";

export interface Fit {
  readonly report: Report;
  /** Null when the sample has no spread to bin. */
  readonly binned: Binned | null;
  readonly sorted: OrderStatistics;
}

/** Each pass over the values is kept for as long as its own inputs stay the same. */
export function useFit(
  { entry: { name }, values, summary }: Subject,
  binCount: number,
  curves: readonly FitName[],
): Fit {
  const alpha = useHeldWhileHidden(useAlpha()[0]);
  const sorted = useMemo(() => orderStatistics(values, summary), [values, summary]);
  const bins = useMemo(() => binValues(values, summary, binCount), [values, summary, binCount]);
  const testsAt = useMemo(() => prepareFitTests(sorted, summary), [sorted, summary]);
  const report = useMemo(
    () => fitReport(name, summary, testsAt(bins, alpha), { alpha, bins: binCount }),
    [name, summary, testsAt, bins, alpha, binCount],
  );
  const binned = useMemo(() => {
    const laws = fittedLaws(summary);
    return isUnavailable(bins) || isUnavailable(laws) ? null : withCurves(bins, laws, curves);
  }, [bins, summary, curves]);
  return { report, binned, sorted };
}
