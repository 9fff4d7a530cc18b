import { useMemo } from "react";

import { useSample } from "@/core/state/use-sample";
import type { SampleRecord } from "@/domain/records/index-records";
import { isUnavailable, summarize, type Summary } from "@/math";

/** The sample under analysis. */
export interface LoadedSample {
  readonly record: SampleRecord;
  readonly values: readonly number[];
  readonly summary: Summary;
}

/** Without a sample or a problem, the sample is still being read. */
export function useLoadedSample(sampleId: string): {
  sample: LoadedSample | null;
  problem: string | null;
} {
  const stored = useSample(sampleId);
  const record = stored.ready ? stored.record : null;
  const values = stored.ready ? stored.content : null;
  const summary = useMemo(() => values && summarize(values), [values]);
  const sample = useMemo(
    () =>
      record && values && summary && !isUnavailable(summary) ? { record, values, summary } : null,
    [record, values, summary],
  );
  if (!stored.ready) {
    return { sample, problem: stored.problem };
  }
  return { sample, problem: summary && isUnavailable(summary) ? summary.unavailable : null };
}
