import { type ReactElement, useDeferredValue } from "react";

import { useIsStale } from "@/core/state/services";
import { useReportExport } from "@/core/state/use-export-actions";
import { showTime } from "@/domain/numbers/display";
import type { HistogramRecord, ResultRecord } from "@/domain/records/index-records";
import { notesAreWarnings, type Report } from "@/domain/reports/report";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { ChartView } from "@/shared/charts/chart-view";
import { ActionBar } from "@/shared/components/action-bar";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";
import { Page } from "@/shared/components/page";
import { ThemedText } from "@/shared/components/themed-text";

import { DeleteSavedButton } from "./delete-saved-button";
import { RecomputeButton } from "./recompute-button";

interface SavedPageProps {
  readonly record: ResultRecord | HistogramRecord;
  readonly report: Report;
}

export function SavedPage({ record, report }: SavedPageProps): ReactElement {
  const stale = useIsStale(record);
  const { shown, charts, actions } = useReportExport(report, stale);
  // Of a long report, the tables that are screens away are drawn a moment later.
  const tables = useDeferredValue(true, false) ? shown.tables : shown.tables.slice(0, 2);
  const isWarning = notesAreWarnings(report.kind);
  return (
    <Page
      title={report.title}
      subtitle={`Saved ${showTime(record.createdAt)}`}
      action={<DeleteSavedButton record={record} />}
      footer={<ActionBar actions={actions} />}
    >
      {stale && <Banner tone="caution" text={STALE_NOTE} />}
      {stale && "sources" in record && <RecomputeButton record={record} />}
      <Card compact>
        <ThemedText variant="small" color="secondary">
          {shown.subtitle}
        </ThemedText>
        {shown.notes.map((note) =>
          isWarning ? (
            <Banner key={note} tone="caution" text={note} />
          ) : (
            <ThemedText key={note}>{note}</ThemedText>
          ),
        )}
        {tables.map((table, i) => (
          <DataGrid key={i} {...table} compact />
        ))}
        {charts.map((chart, i) => (
          <ChartView key={i} {...chart} />
        ))}
      </Card>
    </Page>
  );
}
