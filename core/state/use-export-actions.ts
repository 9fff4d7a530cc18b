import { useMemo } from "react";

import type { FileGateway } from "@/core/files/file-gateway";
import { loadColumns } from "@/core/library/columns";
import { pacer, runPaced } from "@/core/pacing";
import type { TableRecord } from "@/domain/records/index-records";
import { columnsCsv, exportFileName, reportCsv } from "@/domain/reports/csv-export";
import { printPage } from "@/domain/reports/print-page";
import { type Report, type ShownReport, showReport } from "@/domain/reports/report";
import { markedStale, staleTitle } from "@/domain/reports/staleness";
import type { SampleColumn } from "@/domain/tables/column";

import { useDecimals, useIsStale, useServices } from "./services";
import { type ShareableChart, useReportCharts } from "./use-shareable-chart";

type Job = () => Promise<void>;

/** The ways in which something leaves the app, by the labels of their buttons. */
export type ExportActions = {
  /** Resolves to the ways on offer if there are several, and else takes the only one. */
  readonly Export: () => Promise<void | Record<string, Job>>;
  readonly Share: Job;
  readonly Print?: Job;
};

export interface ReportExport {
  readonly shown: ShownReport;
  readonly charts: readonly ShareableChart[];
  readonly actions: ExportActions;
}

function csvActions(
  files: FileGateway,
  names: readonly string[],
  csv: () => string | Promise<string>,
): ExportActions {
  const write = async (): Promise<string> => files.write(exportFileName(names, "csv"), await csv());
  const share = async (): Promise<void> => files.share(await write());
  const save = async (): Promise<void> => void (await files.save(await write()));
  const mail = async (): Promise<void> => files.mail(await write(), names.join(": "));
  return {
    Export: async () => {
      const others = {
        ...(files.canSave && { "Save to a folder": save }),
        ...((await files.canMail()) && { "CSV by mail": mail }),
      };
      return Object.keys(others).length > 0 ? { "CSV file": share, ...others } : share();
    },
    Share: share,
  };
}

export function useValuesExport(sample: SampleColumn): ExportActions {
  const title = useIsStale(sample.record) ? staleTitle("Values") : "Values";
  return csvActions(useServices().files, [sample.record.name, title], () =>
    runPaced(columnsCsv({ samples: [sample], groups: [] }), pacer()),
  );
}

export function useTableExport(table: TableRecord, columnIds: readonly string[]): ExportActions {
  const { files, library } = useServices();
  return csvActions(files, [table.name, "Table"], async () => {
    const pace = pacer();
    return runPaced(columnsCsv(await loadColumns(library, columnIds, { pace })), pace);
  });
}

/** What leaves the app says if it is stale. */
export function useReportExporter(): (report: Report, stale?: boolean) => ExportActions {
  const { files } = useServices();
  const decimals = useDecimals();
  return (report, stale) => {
    const outgoing = stale ? markedStale(report) : report;
    return {
      ...csvActions(files, [...report.sources.map(({ name }) => name), outgoing.title], () =>
        reportCsv(outgoing, decimals),
      ),
      Print: () => files.print(printPage(showReport(outgoing, decimals))),
    };
  };
}

/** One report for the screen, the CSV and the page. */
export function useReportExport(report: Report, stale: boolean = false): ReportExport {
  const decimals = useDecimals();
  return {
    shown: useMemo(() => showReport(report, decimals), [report, decimals]),
    charts: useReportCharts(report, stale),
    actions: useReportExporter()(report, stale),
  };
}
