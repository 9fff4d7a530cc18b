import { memo, type ReactElement } from "react";

import { saveResult } from "@/core/library/saved";
import { useReportOutlets } from "@/core/state/use-outlets";
import { useWorkbench } from "@/core/state/workbench";
import type { ResultKind, SampleEntry } from "@/domain/records/entries";
import type { Report } from "@/domain/reports/report";
import { ReportView } from "@/shared/components/report-view";

interface Props {
  readonly sample: SampleEntry;
  readonly kind: ResultKind;
  readonly report: Report;
}

export const SampleReport = memo(function SampleReport({
  sample,
  kind,
  report,
}: Props): ReactElement {
  const { library } = useWorkbench();
  return (
    <ReportView
      {...useReportOutlets(report)}
      save={() => saveResult(library, sample, kind, report)}
    />
  );
});
