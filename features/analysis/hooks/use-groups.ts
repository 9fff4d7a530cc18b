import { useCallback, useMemo } from "react";

import { useDecimals } from "@/core/state/services";
import { useColumns } from "@/core/state/use-columns";
import { usePaced } from "@/core/state/use-paced";
import { type ReportPageView, useReportPage } from "@/core/state/use-report-page";
import { groupPage, type GroupResult, groupResult } from "@/domain/groups/group-result";
import { type GroupStudy, studyByColumn, studyOfSamples } from "@/domain/groups/group-study";
import type { SampleRecord } from "@/domain/records/index-records";
import { type RefusedField, untilCorrected } from "@/shared/forms/number-input";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { useLevel } from "./use-level";

const HEAD_START_MS = 50;

export interface GroupsView {
  /** Null while the values are being read. */
  readonly study: GroupStudy | null;
  /** Null without a study, or while the level is refused. */
  readonly result: GroupResult | null;
  readonly refused: RefusedField | null;
  readonly noResult: string | null;
  readonly note: ReportPageView["note"];
  readonly sharePage: () => void;
  readonly problem: string | null;
}

/** One sample by the column `groupingId`, or without that, several samples as the groups. */
export function useGroups(samples: readonly SampleRecord[], groupingId?: string): GroupsView {
  const ids = [...samples.map(({ id }) => id), ...(groupingId ? [groupingId] : [])];
  const { columns, problem } = useColumns(ids);
  const steps = useCallback(
    function* (): Generator<number, GroupStudy | null> {
      return columns ? yield* (groupingId ? studyByColumn : studyOfSamples)(columns) : null;
    },
    [columns, groupingId],
  );
  const found = usePaced(steps, HEAD_START_MS);
  const study = found.value ?? null;
  const { confidence, refused } = useLevel();
  const result = useMemo(
    () => (study && confidence !== null ? groupResult(study, confidence) : null),
    [study, confidence],
  );
  const decimals = useDecimals();
  const { note, share } = useReportPage(ids.join(" by "), samples);
  const sharing = useAsyncAction();
  return {
    study,
    result,
    refused,
    noResult: untilCorrected("No intervals", refused),
    note,
    sharePage: () =>
      study && result && sharing.runAction(() => share(groupPage(study, result, decimals))),
    problem: problem ?? found.problem ?? sharing.problem,
  };
}
