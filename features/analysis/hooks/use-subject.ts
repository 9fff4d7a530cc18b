import { useMemo } from "react";

import { useSample } from "@/core/state/use-sample";
import type { SampleEntry } from "@/domain/records/entries";
import { isUnavailable, summarize, type Summary } from "@/math";

/** The sample under analysis. */
export interface Subject {
  readonly entry: SampleEntry;
  readonly values: readonly number[];
  readonly summary: Summary;
}

/** Without a subject or a problem, the sample is still being read. */
export function useSubject(sampleId: string): { subject: Subject | null; problem: string | null } {
  const sample = useSample(sampleId);
  const entry = sample.ready ? sample.entry : null;
  const values = sample.ready ? sample.content : null;
  const summary = useMemo(() => values && summarize(values), [values]);
  const subject = useMemo(
    () =>
      entry && values && summary && !isUnavailable(summary) ? { entry, values, summary } : null,
    [entry, values, summary],
  );
  if (!sample.ready) return { subject, problem: sample.problem };
  return { subject, problem: summary && isUnavailable(summary) ? summary.unavailable : null };
}
