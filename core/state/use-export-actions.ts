import { useMemo } from "react";

import { csvFileName, reportCsv, valuesCsv } from "@/domain/reports/csv-export";
import { printPage } from "@/domain/reports/print-page";
import { type Report, type ShownReport, showReport } from "@/domain/reports/report";
import { markedStale } from "@/domain/reports/staleness";

import type { FileGateway } from "@/core/files/file-gateway";
import { useDecimals, useServices } from "./services";

/** The ways in which a CSV file leaves the app. */
export interface ExportActions {
  readonly share: () => Promise<void>;
  readonly canMail: () => Promise<boolean>;
  readonly mail: () => Promise<void>;
}

export interface ReportExport extends ExportActions {
  readonly shown: ShownReport;
  readonly print: () => Promise<void>;
}

function csvExportActions(
  files: FileGateway,
  names: readonly string[],
  csv: () => string,
): ExportActions {
  const write = (): Promise<string> => files.write(csvFileName(...names), csv());
  return {
    share: async () => files.share(await write()),
    canMail: () => files.canMail(),
    mail: async () => files.mail(await write(), names.join(": ")),
  };
}

export function useValuesExport(name: string, values: readonly number[]): ExportActions {
  return csvExportActions(useServices().files, [name, "Values"], () => valuesCsv(name, values));
}

/** One report for the screen, the CSV and the page. What leaves the app says if it is stale. */
export function useReportExport(report: Report, stale: boolean = false): ReportExport {
  const { files } = useServices();
  const decimals = useDecimals();
  const outgoing = stale ? markedStale(report) : report;
  return {
    ...csvExportActions(files, [String(report.params[0][1]), outgoing.title], () =>
      reportCsv(outgoing),
    ),
    shown: useMemo(() => showReport(report, decimals), [report, decimals]),
    print: () => files.print(printPage(showReport(outgoing, decimals))),
  };
}
