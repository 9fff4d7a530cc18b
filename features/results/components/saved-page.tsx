import { type ReactElement, type ReactNode, useState } from "react";

import { deleteSaved } from "@/core/library/saved";
import { useStack } from "@/core/navigation";
import { useReportExport } from "@/core/state/use-export-actions";
import { useServices } from "@/core/state/services";
import { showTime } from "@/domain/numbers/display";
import type { HistogramRecord, ResultRecord } from "@/domain/records/index-records";
import type { Report } from "@/domain/reports/report";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { Banner } from "@/shared/components/banner";
import { ConfirmDelete } from "@/shared/components/confirm-delete";
import { IconButton } from "@/shared/components/icon-button";
import { Page } from "@/shared/components/page";
import { Card } from "@/shared/components/card";
import { ReportView } from "@/shared/components/report-view";
import { BottomSheet } from "@/shared/components/bottom-sheet";

interface SavedPageProps {
  readonly record: ResultRecord | HistogramRecord;
  readonly report: Report;
  readonly chart?: ReactNode;
}

export function SavedPage({ record, report, chart }: SavedPageProps): ReactElement {
  const { library } = useServices();
  const stack = useStack();
  const exportActions = useReportExport(report, record.stale);
  const [deleting, setDeleting] = useState(false);
  const close = (): void => setDeleting(false);
  const bin = (
    <IconButton
      label="Delete result"
      icon="trash-can-outline"
      color="text"
      onPress={() => setDeleting(true)}
    />
  );
  return (
    <Page title={report.title} subtitle={`Saved ${showTime(record.createdAt)}`} action={bin}>
      {record.stale && <Banner tone="caution" text={STALE_NOTE} />}
      <Card>
        <ReportView
          {...exportActions}
          chart={chart}
          warnings={"kind" in record && record.kind === "factorization"}
        />
      </Card>
      {deleting && (
        <BottomSheet title="Delete this result?" onClose={close}>
          <ConfirmDelete
            consequence="Its source is not affected."
            remove={() => deleteSaved(library, record).then(stack.goBack)}
            onDone={close}
          />
        </BottomSheet>
      )}
    </Page>
  );
}
