import { memo, type ReactElement } from "react";

import { saveResult } from "@/core/library/saved";
import { useServices } from "@/core/state/services";
import { useReportExport } from "@/core/state/use-export-actions";
import type { SampleRecord } from "@/domain/records/index-records";
import type { Report } from "@/domain/reports/report";
import { ReportView } from "@/shared/components/report-view";

interface SampleReportProps {
  readonly sample: SampleRecord;
  readonly report: Report;
}

export const SampleReport = memo(function SampleReport({
  sample,
  report,
}: SampleReportProps): ReactElement {
  const { library } = useServices();
  return (
    <ReportView
      {...useReportExport(report)}
      save={() => saveResult(library, sample.folderId, { report, sources: [sample] })}
    />
  );
});
