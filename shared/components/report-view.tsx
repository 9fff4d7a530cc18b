import { type ComponentProps, type ReactElement, useDeferredValue } from "react";

import { ChartView } from "@/shared/charts/chart-view";

import { ActionBar, type ActionBarProps } from "./action-bar";
import { Banner } from "./banner";
import { DataGrid } from "./data-grid";
import type { GridContent } from "./grid-content";
import { ThemedText } from "./themed-text";

/** Under more rows than this the actions would be screens away, so they come first. */
const LONG_REPORT = 20;

interface ReportViewProps extends Omit<ActionBarProps, "content"> {
  readonly shown: {
    readonly subtitle: string;
    readonly tables: readonly GridContent[];
    readonly notes: readonly string[];
  };
  readonly charts: readonly ComponentProps<typeof ChartView>[];
  /** The notes are warnings, and come before the tables. */
  readonly warnings?: boolean;
}

export function ReportView({ shown, charts, warnings, ...actions }: ReportViewProps): ReactElement {
  const long = shown.tables.flatMap(({ rows }) => rows).length > LONG_REPORT;
  // Of a long report, the tables that are screens away are drawn a moment later.
  const complete = useDeferredValue(true, !long);
  const tables = complete ? shown.tables : shown.tables.slice(0, 2);
  const strip = <ActionBar {...actions} content={shown} />;
  return (
    <>
      <ThemedText variant="small" color="secondary">
        {shown.subtitle}
      </ThemedText>
      {warnings && shown.notes.map((note) => <Banner key={note} tone="caution" text={note} />)}
      {charts.map((chart, i) => (
        <ChartView key={i} {...chart} />
      ))}
      {long && strip}
      {tables.map((table, i) => (
        <DataGrid key={i} {...table} />
      ))}
      {!warnings && shown.notes.map((note) => <ThemedText key={note}>{note}</ThemedText>)}
      {!long && strip}
    </>
  );
}
