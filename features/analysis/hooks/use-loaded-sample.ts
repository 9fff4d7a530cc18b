import { useMemo } from "react";

import { useSample } from "@/core/state/use-sample";
import type { Numbering } from "@/domain/inference/interval-caution";
import {
  exclusionText,
  type Observed,
  type Provenance,
  sampleProvenance,
  sampleStudy,
  type Study,
} from "@/domain/inference/study";
import type { SampleRecord } from "@/domain/records/index-records";
import { includedValues } from "@/domain/records/sample";
import { isUnavailable, summarize, TOO_FEW } from "@/math";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";

/** The sample under analysis. `values` and `summary` leave out what is excluded. */
export interface LoadedSample extends Observed {
  readonly record: SampleRecord;
  readonly allValues: readonly number[];
  readonly provenance: Provenance;
  readonly study: Study;
  /** The place among all values of one that is in use. */
  readonly placeOf: Numbering;
}

function load(record: SampleRecord, allValues: readonly number[]): LoadedSample | null {
  const { name, excluded } = record;
  const values = includedValues(allValues, excluded);
  const summary = summarize(values);
  if (isUnavailable(summary)) {
    return null;
  }
  const provenance = sampleProvenance(name, summary.n, exclusionText(allValues, excluded));
  return {
    record,
    allValues,
    values,
    summary,
    provenance,
    study: sampleStudy(provenance, { values, summary }),
    placeOf: (index) =>
      excluded.reduce((place, left) => (left <= place ? place + 1 : place), index),
  };
}

/** Without a sample or a problem, the sample is still being read. */
export function useLoadedSample(sampleId: string): {
  sample: LoadedSample | null;
  problem: string | null;
} {
  const stored = useHeldWhileHidden(useSample(sampleId));
  const record = stored.ready ? stored.record : null;
  const values = stored.ready ? stored.content : null;
  const sample = useMemo(() => record && values && load(record, values), [record, values]);
  if (!stored.ready) {
    return { sample, problem: stored.problem };
  }
  return { sample, problem: sample ? null : TOO_FEW.unavailable };
}
