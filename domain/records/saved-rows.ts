import { counted, showTime } from "@/domain/numbers/display";
import type { ContentsByFolder } from "./folder-contents";
import type { HistogramRecord, ResultRecord } from "./index-records";
import { listName } from "./names";
import { isStale, sourceIdsOf, withCurrentNames } from "./sources";

/** How a saved result or histogram is listed. */
export interface SavedRow {
  readonly id: string;
  readonly folderId: string;
  readonly collection: "results" | "histograms";
  readonly title: string;
  readonly figures?: string;
  readonly detail: string;
  readonly stale: boolean;
}

type SavedRecord = ResultRecord | HistogramRecord;

function savedRow(all: ContentsByFolder, stored: SavedRecord): SavedRow {
  const record = withCurrentNames(all, stored);
  const isResult = "sources" in record;
  const names = isResult ? record.sources.map(({ name }) => name) : [record.sourceName];
  return {
    id: record.id,
    folderId: record.folderId,
    collection: isResult ? "results" : "histograms",
    title: isResult ? record.title : `Histogram of ${counted(record.binCount, "bin")}`,
    figures: (isResult && record.line) || undefined,
    detail: [listName(names, false), showTime(record.createdAt)].filter(Boolean).join(" · "),
    stale: isStale(all, record),
  };
}

function rowsWhere(all: ContentsByFolder, isListed: (record: SavedRecord) => boolean): SavedRow[] {
  return Object.values(all)
    .flatMap((contents): SavedRecord[] =>
      contents ? [...contents.results, ...contents.histograms] : [],
    )
    .filter(isListed)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .map((record) => savedRow(all, record));
}

/** The saved results and histograms of a folder, or of a source in any folder, newest first. */
export function savedRows(all: ContentsByFolder, holderId: string): SavedRow[] {
  return rowsWhere(all, (one) => one.folderId === holderId || sourceIdsOf(one).includes(holderId));
}

/** A folder's results from typed summaries, which alone have no source. */
export function savedSummaryRows(all: ContentsByFolder, folderId: string): SavedRow[] {
  return rowsWhere(all, (one) => one.folderId === folderId && sourceIdsOf(one).length === 0);
}
