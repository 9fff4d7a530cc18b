import type { Report } from "./report";

export const STALE_NOTE = "Stale: the data behind this have since been changed or deleted.";

/** The report as it leaves the app once its source has changed. */
export function markedStale(report: Report): Report {
  return { ...report, title: `${report.title} (stale)`, notes: [STALE_NOTE, ...report.notes] };
}
