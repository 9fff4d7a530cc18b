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

function titleOf(record: SavedRecord): string {
  return "sources" in record ? record.title : `Histogram of ${counted(record.binCount, "bin")}`;
}

function lineOf(record: SavedRecord): string {
  return "sources" in record ? record.line : "";
}

/** Gives a record's facts that are not shared by all the records that would read as it does. */
function tellingFacts(records: readonly SavedRecord[]): (record: SavedRecord) => string[] {
  const counts = new Map<string, number>();
  const keyOf = (record: SavedRecord, fact: string = ""): string =>
    [titleOf(record), lineOf(record), sourceIdsOf(record), fact].join("\n");
  for (const record of records) {
    for (const fact of record.facts ? new Set(["", ...record.facts]) : []) {
      const key = keyOf(record, fact);
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return (record) =>
    record.facts?.filter((fact) => counts.get(keyOf(record, fact)) !== counts.get(keyOf(record))) ??
    [];
}

function savedRow(all: ContentsByFolder, stored: SavedRecord, facts: readonly string[]): SavedRow {
  const record = withCurrentNames(all, stored);
  const isResult = "sources" in record;
  const names = isResult ? record.sources.map(({ name }) => name) : [record.sourceName];
  return {
    id: record.id,
    folderId: record.folderId,
    collection: isResult ? "results" : "histograms",
    title: titleOf(record),
    figures: [lineOf(record), ...facts].filter(Boolean).join(" · ") || undefined,
    detail: [listName(names, false), showTime(record.createdAt)].filter(Boolean).join(" · "),
    stale: isStale(all, record),
  };
}

function rowsWhere(all: ContentsByFolder, isListed: (record: SavedRecord) => boolean): SavedRow[] {
  const records = Object.values(all)
    .flatMap((contents): SavedRecord[] =>
      contents ? [...contents.results, ...contents.histograms] : [],
    )
    .filter(isListed)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const factsOf = tellingFacts(records);
  return records.map((record) => savedRow(all, record, factsOf(record)));
}

/** The saved results and histograms of a folder, or of a source in any folder, newest first. */
export function savedRows(all: ContentsByFolder, holderId: string): SavedRow[] {
  return rowsWhere(all, (one) => one.folderId === holderId || sourceIdsOf(one).includes(holderId));
}

/** A folder's results from typed summaries, which alone have no source. */
export function savedSummaryRows(all: ContentsByFolder, folderId: string): SavedRow[] {
  return rowsWhere(all, (one) => one.folderId === folderId && sourceIdsOf(one).length === 0);
}
