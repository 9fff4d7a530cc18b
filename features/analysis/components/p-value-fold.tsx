import type { ReactElement } from "react";

import type { PValuePlot } from "@/domain/charts/p-value-plot";
import type { Report } from "@/domain/reports/report";
import { Fold } from "@/shared/components/fold";

import { ReportCharts } from "./report-charts";

interface PValueFoldProps {
  readonly result: { readonly sketches: PValuePlot[]; readonly report: Report };
}

/** For a screen that already has its chart. */
export function PValueFold({
  result: { sketches, report },
}: PValueFoldProps): ReactElement | false {
  return (
    sketches.length > 0 && (
      <Fold title="Sketch of the p-value">
        <ReportCharts report={{ ...report, charts: sketches }} />
      </Fold>
    )
  );
}
