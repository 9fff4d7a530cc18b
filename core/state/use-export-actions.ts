import { useMemo } from "react";

import type { FileGateway } from "@/core/files/file-gateway";
import type { SampleRecord } from "@/domain/records/index-records";
import { exportFileName, reportCsv, valuesCsv } from "@/domain/reports/csv-export";
import { printPage } from "@/domain/reports/print-page";
import { type Report, type ShownReport, showReport } from "@/domain/reports/report";
import { markedStale } from "@/domain/reports/staleness";

import { useDecimals, useServices } from "./services";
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
  csv: () => string,
): ExportActions {
  const write = (): Promise<string> => files.write(exportFileName(names, "csv"), csv());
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

export function useValuesExport(
  { name, excluded }: SampleRecord,
  values: readonly number[],
): ExportActions {
  return csvActions(useServices().files, [name, "Values"], () => valuesCsv(name, values, excluded));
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
