import { useCallback, useMemo, useState } from "react";

import { saveResult } from "@/core/library/saved";
import { useOpenSaved, useStack } from "@/core/navigation";
import { useActiveFolder, useDecimals, useServices } from "@/core/state/services";
import { type ReportExport, useReportExporter } from "@/core/state/use-export-actions";
import { usePaced } from "@/core/state/use-paced";
import { useReportCharts } from "@/core/state/use-shareable-chart";
import { wholeField } from "@/domain/numbers/number-field";
import { factorizationReport, unfactorableMessage } from "@/domain/reports/factorization";
import { type Report, showReport } from "@/domain/reports/report";
import { type SavedRow, savedRows } from "@/domain/reports/saved-rows";
import { factorizationSteps, type FactorOptions, isUnavailable } from "@/math";

import type { StoredMatrix } from "./use-matrix";

/** Most solutions take less, and then need no progress line. */
const HEAD_START_MS = 150;

interface Choices extends Omit<FactorOptions, "factors"> {
  readonly byHand: boolean;
  readonly count: string;
}

interface Outcome {
  readonly countError?: string;
  readonly problem?: string;
  readonly solution?: { readonly report: Report };
}

export interface FactorizationView extends Omit<Outcome, "solution"> {
  readonly solution?: ReportExport & { readonly save: () => Promise<void> };
  readonly saved: readonly SavedRow[];
  readonly openSaved: (row: SavedRow) => void;
  readonly edit: () => void;
  readonly choices: Choices;
  readonly choose: (change: Partial<Choices>) => void;
  readonly progress?: number;
}

function* solve(
  { record, content }: StoredMatrix,
  { method, rotation, byHand, count }: Choices,
): Generator<number, Outcome> {
  const typed = byHand ? wholeField(1, record.k).safeParse(count) : undefined;
  if (typed?.error) {
    return { countError: typed.error.issues[0].message };
  }
  const options = { method, rotation, factors: typed?.data };
  const result = yield* factorizationSteps(content.values, options);
  if (isUnavailable(result)) {
    return { problem: unfactorableMessage(result, content) };
  }
  return {
    solution: {
      report: factorizationReport({ ...record, ...content }, options, result),
    },
  };
}

export function useFactorization({ record, content }: StoredMatrix): FactorizationView {
  const [choices, setChoices] = useState<Choices>({
    method: "components",
    rotation: "none",
    byHand: false,
    count: "2",
  });
  const start = useCallback(() => solve({ record, content }, choices), [record, content, choices]);
  const { value, ...rest } = usePaced(start, HEAD_START_MS);
  const { library } = useServices();
  const stack = useStack();
  const decimals = useDecimals();
  const exportReport = useReportExporter();
  const solution = value?.solution;
  const charts = useReportCharts(solution?.report);
  const shown = useMemo(
    () => solution && showReport(solution.report, decimals),
    [solution, decimals],
  );
  return {
    ...rest,
    ...value,
    solution: solution &&
      shown && {
        shown,
        charts,
        actions: exportReport(solution.report, record.stale),
        save: () =>
          saveResult(library, record.folderId, { report: solution.report, sources: [record] }),
      },
    choices,
    choose: (change) => setChoices({ ...choices, ...change }),
    saved: savedRows(useActiveFolder().contents, record.id),
    openSaved: useOpenSaved(),
    edit: () => stack.navigate("MatrixEditor", { matrixId: record.id }),
  };
}
