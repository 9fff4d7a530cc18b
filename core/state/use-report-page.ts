import type { MatrixRecord, SampleRecord } from "@/domain/records/index-records";
import { isStale } from "@/domain/records/sources";
import { sourceFileNames } from "@/domain/records/tables";
import { exportFileName } from "@/domain/reports/csv-export";
import { type ReportPage, reportPageHtml } from "@/domain/reports/print-page";
import { staleTitle } from "@/domain/reports/staleness";

import { useContentsByFolder, useServices } from "./services";
import { useChoice } from "./use-choice";

export interface ReportPageView {
  /** For a `ReportNote`. */
  readonly note: { readonly text: string; readonly onChange: (text: string) => void };
  /** As a PDF, with the note, the time, the samples' source files, and a mark if one is stale. */
  readonly share: (page: ReportPage) => Promise<void>;
}

/** The note is kept under `subject` until the app closes. */
export function useReportPage(
  subject: string,
  sources: readonly (SampleRecord | MatrixRecord)[],
): ReportPageView {
  const { files } = useServices();
  const all = useContentsByFolder();
  const [text, onChange] = useChoice(subject, "report note", "");
  return {
    note: { text, onChange },
    share: (page) => {
      const stale = sources.some((source) => isStale(all, source));
      return files.sharePdf(
        exportFileName([page.title, stale ? staleTitle("Report") : "Report"], "pdf"),
        reportPageHtml(page, { stale, note: text, fileNames: sourceFileNames(all, sources) }),
      );
    },
  };
}
