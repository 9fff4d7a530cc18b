import type { ReactElement } from "react";

import { useReportExport } from "@/core/state/use-export-actions";
import { showTime } from "@/domain/numbers/display";
import type { HistogramRecord, ResultRecord } from "@/domain/records/index-records";
import type { Report } from "@/domain/reports/report";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { Page } from "@/shared/components/page";
import { ReportView } from "@/shared/components/report-view";

import { DeleteSavedButton } from "./delete-saved-button";

interface SavedPageProps {
  readonly record: ResultRecord | HistogramRecord;
  readonly report: Report;
}

export function SavedPage({ record, report }: SavedPageProps): ReactElement {
  const exportActions = useReportExport(report, record.stale);
  return (
    <Page
      title={report.title}
      subtitle={`Saved ${showTime(record.createdAt)}`}
      action={<DeleteSavedButton record={record} />}
    >
      {record.stale && <Banner tone="caution" text={STALE_NOTE} />}
      <Card>
        <ReportView
          {...exportActions}
          warnings={"kind" in record && record.kind === "factorization"}
        />
      </Card>
    </Page>
  );
}
