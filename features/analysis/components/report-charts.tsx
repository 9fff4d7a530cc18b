import { type ReactElement, useContext } from "react";

import { useReportCharts } from "@/core/state/use-shareable-chart";
import type { Report } from "@/domain/reports/report";
import { StaleContext } from "@/features/analysis/hooks/use-staleness";
import { ChartView } from "@/shared/charts/chart-view";

interface ReportChartsProps {
  readonly report: Pick<Report, "charts" | "sources">;
}

export function ReportCharts({ report }: ReportChartsProps): ReactElement {
  return (
    <>
      {useReportCharts(report, useContext(StaleContext)).map((chart, i) => (
        <ChartView key={i} {...chart} />
      ))}
    </>
  );
}
