import { useMemo } from "react";

import { setExcluded } from "@/core/library/samples";
import { useServices } from "@/core/state/services";
import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { sampleSpreadReport } from "@/domain/inference/spread-intervals";
import { joinReports, reportIn } from "@/domain/reports/join-reports";
import type { Report } from "@/domain/reports/report";
import { isUnavailable } from "@/math";
import type { NumberInput } from "@/shared/forms/use-number-input";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { type IntervalView, useInterval } from "./use-interval";
import { type SampleSizeView, useSampleSize } from "./use-sample-size";

export interface SampleIntervals {
  readonly interval: IntervalView;
  readonly sigma: NumberInput;
  readonly size: SampleSizeView;
  readonly spread: Report | null;
  readonly report: Report | null;
  /** The place among all values of the one that the caution names. */
  readonly outlier: number | null;
  readonly exclude: (place: number) => void;
  readonly includeAll: () => void;
  readonly problem: string | null;
}

export function useSampleIntervals(sample: LoadedSample, sigma: NumberInput): SampleIntervals {
  const { library } = useServices();
  const { record, allValues: values, study, summary, placeOf } = sample;
  const { runAction, problem } = useAsyncAction();
  const interval = useInterval(study, sigma.value ?? null, placeOf);
  const { confidence, result } = interval;
  const size = useSampleSize(
    { sd: sigma.value ?? summary.sd, sigmaKnown: sigma.value !== undefined },
    confidence,
  );
  const spread = useMemo(() => sampleSpreadReport(sample, confidence), [sample, confidence]);
  const outlier = result && !isUnavailable(result) ? result.caution?.outlier : undefined;
  return {
    interval,
    sigma,
    size,
    spread,
    report: joinReports([reportIn(result), spread, size.report]),
    outlier: outlier ?? null,
    exclude: (place) =>
      runAction(() => setExcluded(library, record, { values, places: [place], excluded: true })),
    includeAll: () =>
      runAction(() =>
        setExcluded(library, record, { values, places: record.excluded, excluded: false }),
      ),
    problem,
  };
}
