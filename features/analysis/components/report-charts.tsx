import type { ReactElement } from "react";

import { useReportCharts } from "@/core/state/use-shareable-chart";
import type { Report } from "@/domain/reports/report";
import { ChartView } from "@/shared/charts/chart-view";

interface ReportChartsProps {
  readonly report: Pick<Report, "charts" | "sources">;
}

export function ReportCharts({ report }: ReportChartsProps): ReactElement {
  return (
    <>
      {useReportCharts(report).map((chart, i) => (
        <ChartView key={i} {...chart} />
      ))}
    </>
  );
}
