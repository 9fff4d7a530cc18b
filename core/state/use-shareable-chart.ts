import { useCallback, useMemo } from "react";

import { CHART_TITLES, chartOf } from "@/domain/charts/chart-spec";
import { chartImage } from "@/domain/charts/print-theme";
import type { Chart } from "@/domain/charts/svg-canvas";
import { chartCaption, type Charted } from "@/domain/reports/chart-caption";
import { exportFileName } from "@/domain/reports/csv-export";
import { staleTitle } from "@/domain/reports/staleness";

import { useDecimals, useServices } from "./services";

export interface ShareableChart extends Chart {
  readonly image: {
    readonly svg: () => string;
    readonly share: (pngBase64: string) => Promise<void>;
  };
}

type ChartSharing = (
  chart: Chart,
  names: readonly string[],
  caption?: readonly string[],
) => ShareableChart;

/** Gives a chart its picture for sharing. The names, of its sources and itself, are the title. */
export function useChartSharing(): ChartSharing {
  const { files } = useServices();
  return useCallback(
    (chart, names, caption) => ({
      ...chart,
      image: {
        svg: () => chartImage(chart, names.filter(Boolean).join(": "), caption),
        share: (png) => files.shareImage(exportFileName(names, "png"), png),
      },
    }),
    [files],
  );
}

/** A report's charts, ready to draw and to share. */
export function useReportCharts(
  report: Charted | null | undefined,
  stale: boolean = false,
): ShareableChart[] {
  const shareable = useChartSharing();
  const decimals = useDecimals();
  const { charts, sources, kind, params, notes } = report ?? {};
  const names = sources?.map(({ name }) => name).join(kind === "groups" ? ", " : " − ") ?? "";
  return useMemo(
    () =>
      (charts ?? []).map((spec) => {
        const title = CHART_TITLES[spec.kind];
        return shareable(
          chartOf(spec),
          [names, stale ? staleTitle(title) : title],
          chartCaption(spec, { kind, params, notes }, { decimals, stale }),
        );
      }),
    [shareable, charts, names, kind, params, notes, decimals, stale],
  );
}
