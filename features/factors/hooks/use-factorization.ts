import { useCallback, useMemo, useState } from "react";

import { setFactorSettings } from "@/core/library/matrices";
import { isSaved, saveResult } from "@/core/library/saved";
import { useOpenSaved, useStack } from "@/core/navigation";
import {
  useActiveFolder,
  useContentsByFolder,
  useDecimals,
  useIsStale,
  useServices,
} from "@/core/state/services";
import {
  type ExportActions,
  type ReportExport,
  useReportExporter,
} from "@/core/state/use-export-actions";
import { usePaced } from "@/core/state/use-paced";
import { useReportCharts } from "@/core/state/use-shareable-chart";
import { factorReport } from "@/domain/factors/factor-report";
import { factorCount, type FactorStudy, type StudyFacts, studySteps } from "@/domain/factors/study";
import { unfactorableMessage } from "@/domain/factors/unfactorable";
import { wholeField } from "@/domain/numbers/number-field";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";
import type { FactorSettings } from "@/domain/records/result-settings";
import { currentSources } from "@/domain/records/sources";
import { matrixReport } from "@/domain/reports/matrix-table";
import { showReport } from "@/domain/reports/report";
import { type SavedRow, savedRows } from "@/domain/reports/saved-rows";
import { isUnavailable, type Unfactorable } from "@/math";
import { useValueBeforeTyping } from "@/shared/forms/use-value-before-typing";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import type { StoredMatrix } from "./use-matrix";

/** Most solutions take less, and then need no progress bar. */
const HEAD_START_MS = 120;

export interface FactorChoices extends Omit<FactorSettings, "factors"> {
  readonly byHand: boolean;
  readonly count: string;
}

export interface Solution extends ReportExport {
  readonly count: number;
  readonly isSaved: boolean;
  readonly save: () => Promise<void>;
}

export interface FactorizationView {
  readonly choices: FactorChoices;
  readonly choose: (change: Partial<FactorChoices>) => void;
  readonly leaveCount: () => void;
  readonly countError: string | undefined;
  readonly progress: number | undefined;
  /** Why the matrix has no solution. */
  readonly problem: string | undefined;
  readonly settingsProblem: string | null;
  readonly solution: Solution | null;
  readonly matrixActions: ExportActions;
  readonly isStale: boolean;
  /** Null unless it is stale and all its samples are still there. */
  readonly rebuild: (() => void) | null;
  readonly saved: readonly SavedRow[];
  readonly openSaved: (row: SavedRow) => void;
  readonly edit: () => void;
}

function readChoices(
  { byHand, count, ...rest }: FactorChoices,
  k: number,
): { settings?: FactorSettings; countError?: string } {
  const typed = byHand ? wholeField(1, k).safeParse(count) : undefined;
  return typed?.error
    ? { countError: typed.error.issues[0].message }
    : { settings: { ...rest, factors: typed?.data ?? null } };
}

function* solve(
  facts: StudyFacts,
  matrix: Correlations,
  settings: FactorSettings | undefined,
): Generator<number, FactorStudy | Unfactorable | null> {
  return settings ? yield* studySteps(facts, matrix, settings) : null;
}

function useChoices(
  record: MatrixRecord,
): Pick<FactorizationView, "choices" | "choose" | "leaveCount" | "settingsProblem"> {
  const { library } = useServices();
  const { follow, problem } = useAsyncAction();
  const [choices, setChoices] = useState<FactorChoices>(() => {
    const { factors, ...rest } = record.factorSettings;
    return { ...rest, byHand: factors !== null, count: String(factors ?? 2) };
  });
  const { typedOrBefore, endTyping } = useValueBeforeTyping(record.factorSettings);
  const choose: FactorizationView["choose"] = (change) => {
    const next = { ...choices, ...change };
    setChoices(next);
    const { factors } = typedOrBefore(readChoices(next, record.k).settings);
    if (change.count === undefined) {
      endTyping();
    }
    const { method, rotation } = next;
    follow(
      setFactorSettings(library, record, { ...record.factorSettings, method, rotation, factors }),
    );
  };
  return { choices, choose, leaveCount: endTyping, settingsProblem: problem };
}

function useSolution(
  { record, content }: StoredMatrix,
  settings: FactorSettings | undefined,
): Pick<FactorizationView, "solution" | "progress" | "problem"> {
  const { library } = useServices();
  const { contents } = useActiveFolder();
  const decimals = useDecimals();
  const exportReport = useReportExporter();
  const { name, n, origin, remarks, pairedByPosition, folderId } = record;
  const { value, progress, problem } = usePaced(
    useCallback(
      () => solve({ name, n, origin, remarks, pairedByPosition }, content, settings),
      [name, n, origin, remarks, pairedByPosition, content, settings],
    ),
    HEAD_START_MS,
  );
  const result = value && !isUnavailable(value) ? value : null;
  const stale = useIsStale(record);
  const report = useMemo(() => result && factorReport(result), [result]);
  const shown = useMemo(() => report && showReport(report, decimals), [report, decimals]);
  const charts = useReportCharts(report, stale);
  return {
    progress,
    problem: value && isUnavailable(value) ? unfactorableMessage(value, content) : problem,
    solution:
      result && report && shown
        ? {
            shown,
            charts,
            count: factorCount(result),
            actions: exportReport(report, stale),
            isSaved: isSaved(contents, report, [record]),
            save: () => saveResult(library, folderId, { report, sources: [record] }),
          }
        : null,
  };
}

export function useFactorization(matrix: StoredMatrix): FactorizationView {
  const { record, content } = matrix;
  const { id, k, sourceSampleIds } = record;
  const stack = useStack();
  const all = useContentsByFolder();
  const stale = useIsStale(record);
  const choosing = useChoices(record);
  const { settings, countError } = useMemo(
    () => readChoices(choosing.choices, k),
    [choosing.choices, k],
  );
  const hasSamples = (currentSources(all, record)?.length ?? 0) > 0;
  return {
    ...choosing,
    ...useSolution(matrix, settings),
    countError,
    isStale: stale,
    matrixActions: useReportExporter()(matrixReport(record, content), stale),
    rebuild:
      stale && hasSamples
        ? () => stack.navigate("Correlation", { sampleIds: sourceSampleIds, matrixId: id })
        : null,
    saved: savedRows(all, id),
    openSaved: useOpenSaved(),
    edit: () => stack.navigate("MatrixEditor", { matrixId: id }),
  };
}
