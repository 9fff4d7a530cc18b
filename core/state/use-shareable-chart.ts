import { useCallback, useMemo } from "react";

import { CHART_TITLES, chartOf } from "@/domain/charts/chart-spec";
import { chartImage } from "@/domain/charts/print-theme";
import type { Chart } from "@/domain/charts/svg-canvas";
import { exportFileName } from "@/domain/reports/csv-export";
import type { Report } from "@/domain/reports/report";

import { useServices } from "./services";

export interface ShareableChart extends Chart {
  readonly image: {
    readonly svg: () => string;
    readonly share: (pngBase64: string) => Promise<void>;
  };
}

/** Gives a chart its picture for sharing. The names, of its sources and itself, are the title. */
export function useChartSharing(): (chart: Chart, names: readonly string[]) => ShareableChart {
  const { files } = useServices();
  return useCallback(
    (chart, names) => ({
      ...chart,
      image: {
        svg: () => chartImage(chart, names.filter(Boolean).join(": ")),
        share: (png) => files.shareImage(exportFileName(names, "png"), png),
      },
    }),
    [files],
  );
}

/** A report's charts, ready to draw and to share. */
export function useReportCharts(
  report: Pick<Report, "charts" | "sources"> | null | undefined,
): ShareableChart[] {
  const shareable = useChartSharing();
  const { charts, sources } = report ?? {};
  const names = sources?.map(({ name }) => name).join(" − ") ?? "";
  return useMemo(
    () => charts?.map((spec) => shareable(chartOf(spec), [names, CHART_TITLES[spec.kind]])) ?? [],
    [shareable, charts, names],
  );
}
