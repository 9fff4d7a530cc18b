import { useMemo } from "react";

import { csvFileName, reportCsv, valuesCsv } from "@/domain/reports/csv-export";
import { printPage } from "@/domain/reports/print-page";
import { type Report, type ShownReport, showReport } from "@/domain/reports/report";
import { markedStale } from "@/domain/reports/staleness";

import type { FileGateway } from "../files/file-gateway";
import { useDecimals, useWorkbench } from "./workbench";

/** The ways in which a CSV file leaves the app. */
export interface Outlets {
  readonly share: () => Promise<void>;
  readonly canMail: () => Promise<boolean>;
  readonly mail: () => Promise<void>;
}

export interface ReportOutlets extends Outlets {
  readonly shown: ShownReport;
  readonly print: () => Promise<void>;
}

function csvOutlets(files: FileGateway, names: readonly string[], csv: () => string): Outlets {
  const write = (): Promise<string> => files.write(csvFileName(...names), csv());
  return {
    share: async () => files.share(await write()),
    canMail: () => files.canMail(),
    mail: async () => files.mail(await write(), names.join(": ")),
  };
}

export function useValueOutlets(name: string, values: readonly number[]): Outlets {
  return csvOutlets(useWorkbench().files, [name, "Values"], () => valuesCsv(name, values));
}

/** One report for the screen, the CSV and the page. What leaves the app says if it is stale. */
export function useReportOutlets(report: Report, stale: boolean = false): ReportOutlets {
  const { files } = useWorkbench();
  const decimals = useDecimals();
  const outgoing = stale ? markedStale(report) : report;
  return {
    ...csvOutlets(files, [String(report.params[0][1]), outgoing.title], () => reportCsv(outgoing)),
    shown: useMemo(() => showReport(report, decimals), [report, decimals]),
    print: () => files.print(printPage(showReport(outgoing, decimals))),
  };
}
