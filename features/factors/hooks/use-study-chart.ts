import { useMemo } from "react";

import { useIsStale } from "@/core/state/services";
import { type ShareableChart, useReportCharts } from "@/core/state/use-shareable-chart";
import type { ChartSpec } from "@/domain/charts/chart-spec";
import { matrixParams } from "@/domain/factors/factor-report";
import type { MatrixStudy } from "@/domain/factors/study";
import type { MatrixRecord } from "@/domain/records/index-records";

/** Its shared picture names the matrix, n and the variables that are left out. */
export function useStudyChart<Study extends MatrixStudy>(
  record: MatrixRecord,
  study: Study,
  specOf: (study: Study) => ChartSpec,
): ShareableChart {
  const charted = useMemo(
    () => ({
      kind: "factorization" as const,
      sources: [{ label: "Matrix", name: study.facts.name }],
      params: matrixParams(study),
      notes: [...study.facts.remarks],
      charts: [specOf(study)],
    }),
    [study, specOf],
  );
  return useReportCharts(charted, useIsStale(record))[0];
}
