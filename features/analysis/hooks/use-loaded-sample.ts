import { useMemo } from "react";

import { readValues } from "@/core/library/samples";
import { useActiveFolder } from "@/core/state/services";
import { useStored } from "@/core/state/use-stored";
import { type LoadedSample, loadSample } from "@/domain/analysis/sample-analysis";
import type { SampleRecord } from "@/domain/records/index-records";
import { TOO_FEW } from "@/math";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";

/** The analysis, its fit view and its values are screens of one sample, and share their passes over it. */
let latest: LoadedSample | null = null;

function loadedValues({ bulk }: SampleRecord): readonly number[] | null {
  return latest?.record.bulk.id === bulk.id ? latest.allValues : null;
}

function loadShared(record: SampleRecord, values: readonly number[]): LoadedSample | null {
  latest = latest?.record === record ? latest : loadSample(record, values);
  return latest;
}

/** Without a sample or a problem, the sample is still being read. */
export function useLoadedSample(sampleId: string): {
  sample: LoadedSample | null;
  problem: string | null;
} {
  const { contents } = useActiveFolder();
  const record = useHeldWhileHidden(contents?.samples.find(({ id }) => id === sampleId));
  const loaded = useMemo(() => record && loadedValues(record), [record]);
  const stored = useStored(loaded ? undefined : record, readValues);
  const values = loaded ?? (stored.ready ? stored.content : null);
  const sample = useMemo(
    () => (record && values ? loadShared(record, values) : null),
    [record, values],
  );
  if (values) {
    return { sample, problem: sample ? null : TOO_FEW.unavailable };
  }
  return { sample, problem: stored.ready ? null : stored.problem };
}
