import type { Report } from "./report";

export const STALE_NOTE = "Stale: the data behind this have since been changed or deleted.";

export function staleTitle(title: string): string {
  return `${title} (stale)`;
}

/** The report as it leaves the app once its source has changed. */
export function markedStale(report: Report): Report {
  return { ...report, title: staleTitle(report.title), notes: [STALE_NOTE, ...report.notes] };
}
