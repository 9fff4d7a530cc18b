import { useMemo } from "react";

import { useSampleCells, useSampleRecord } from "@/core/state/use-sample";
import { type LoadedSample, loadSample } from "@/domain/analysis/sample-analysis";
import type { SampleRecord } from "@/domain/records/index-records";
import { sampleColumn } from "@/domain/tables/column";
import { TOO_FEW } from "@/math";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";

/** The analysis, its fit view and its values are screens of one sample, and share their passes over it. */
let latest: LoadedSample | null = null;

function loadShared(record: SampleRecord, cells: readonly number[]): LoadedSample | null {
  const isSame = latest?.record === record && latest.cells.length === cells.length;
  latest = isSame ? latest : loadSample(sampleColumn(record, cells));
  return latest;
}

/** Without a sample or a problem, the sample is still being read. */
export function useLoadedSample(sampleId: string): {
  sample: LoadedSample | null;
  problem: string | null;
} {
  const record = useHeldWhileHidden(useSampleRecord(sampleId));
  const stored = useSampleCells(record);
  const cells = stored.ready ? stored.content : null;
  const sample = useMemo(
    () => (record && cells ? loadShared(record, cells) : null),
    [record, cells],
  );
  return { sample, problem: stored.ready ? (sample ? null : TOO_FEW.unavailable) : stored.problem };
}
