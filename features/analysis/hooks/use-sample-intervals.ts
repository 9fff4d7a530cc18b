import { useMemo } from "react";

import { setExcluded } from "@/core/library/samples";
import { useServices } from "@/core/state/services";
import { type LoadedSample, sampleSpreadReport } from "@/domain/analysis/sample-analysis";
import type { SizeBasis } from "@/domain/inference/sample-size";
import { joinReports, reportIn } from "@/domain/reports/join-reports";
import type { Report } from "@/domain/reports/report";
import { rowNoun } from "@/domain/tables/column";
import type { Summary } from "@/math";
import { firstRefused, type NumberInput, type RefusedField } from "@/shared/forms/number-input";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { type IntervalView, useInterval } from "./use-interval";
import { type SampleSizeView, useSampleSize } from "./use-sample-size";

export interface SampleIntervals {
  readonly interval: IntervalView;
  readonly sigma: NumberInput;
  readonly size: SampleSizeView;
  readonly spread: Report | null;
  readonly report: Report | null;
  readonly refused: RefusedField | null;
  readonly exclude: (rows: readonly number[]) => void;
  readonly includeAll: () => void;
  readonly problem: string | null;
}

function sizeBasis({ mean, sd }: Summary, sigma: NumberInput, isBinary: boolean): SizeBasis | null {
  if (sigma.refused) {
    return null;
  }
  if (sigma.value !== undefined) {
    return { assumed: "σ", values: [sigma.value] };
  }
  return isBinary && sd > 0 ? { assumed: "π", values: [mean] } : { assumed: "s", values: [sd] };
}

export function useSampleIntervals(
  sample: LoadedSample,
  sigma: NumberInput,
  isBinary: boolean,
): SampleIntervals {
  const { library } = useServices();
  const { record, study, summary, rowOf } = sample;
  const { runAction, problem } = useAsyncAction();
  const interval = useInterval(record.id, study, { sigma, rowOf, noun: rowNoun(record) });
  const { confidence, result } = interval;
  const size = useSampleSize(record.id, sizeBasis(summary, sigma, isBinary), isBinary);
  const spread = useMemo(
    () => (confidence === null ? null : sampleSpreadReport(sample, confidence)),
    [sample, confidence],
  );
  return {
    interval,
    sigma,
    size,
    spread,
    report: joinReports([reportIn(result), spread, size.report]),
    refused: firstRefused([interval, size]),
    exclude: (rows) => runAction(() => setExcluded(library, record, { rows, excluded: true })),
    includeAll: () =>
      runAction(() => setExcluded(library, record, { rows: sample.excluded, excluded: false })),
    problem,
  };
}
