import { type ReactElement, useDeferredValue } from "react";

import { useDecimals, useIsStale } from "@/core/state/services";
import { useReportExport } from "@/core/state/use-export-actions";
import { showTime } from "@/domain/numbers/display";
import type { HistogramRecord, ResultRecord } from "@/domain/records/index-records";
import { listName } from "@/domain/records/names";
import { type Report, showLine, warningsOf } from "@/domain/reports/report";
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
  const decimals = useDecimals();
  const { conclusion, headline, caution, notes } = report;
  const warnings = warningsOf(report);
  const names = listName(
    report.sources.map(({ name }) => name),
    false,
  );
  const answer = showLine(conclusion ?? headline, decimals);
  const finding = /^.*?\.(?= )/.exec(answer)?.[0] ?? answer;
  return (
    <Page
      title={report.title}
      subtitle={[`Saved ${showTime(record.createdAt)}`, names].filter(Boolean).join("\n")}
      action={<DeleteSavedButton record={record} />}
      footer={<ActionBar actions={actions} />}
    >
      {stale && <Banner tone="caution" text={STALE_NOTE} />}
      {stale && "sources" in record && <RecomputeButton record={record} />}
      <Card lead>
        {answer !== "" && (
          <ThemedText selectable>
            <ThemedText variant="strong">{finding}</ThemedText>
            {answer.slice(finding.length)}
          </ThemedText>
        )}
        <Banner tone="caution" text={caution && showLine(caution, decimals)} />
        {warnings.map((warning) => (
          <Banner key={warning} tone="caution" text={warning} />
        ))}
        {charts.length > 0 && <ChartView {...charts[0]} />}
      </Card>
      <Card compact>
        {tables.map((table, i) => (
          <DataGrid key={i} {...table} compact />
        ))}
        {charts.slice(1).map((chart, i) => (
          <ChartView key={i} {...chart} />
        ))}
        {notes.slice(warnings.length).map((remark) => (
          <ThemedText key={remark}>{remark}</ThemedText>
        ))}
        <ThemedText variant="small" color="secondary">
          {shown.subtitle}
        </ThemedText>
      </Card>
    </Page>
  );
}
