import { counted, showTime } from "@/domain/numbers/display";
import {
  EMPTY_FOLDER,
  type FolderContents,
  withCurrentNames,
} from "@/domain/records/folder-contents";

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

/** A folder's saved results and histograms, newest first; with `sourceId`, those of one source. */
export function savedRows(contents: FolderContents | null, sourceId?: string): SavedRow[] {
  const { results, histograms } = withCurrentNames(contents ?? EMPTY_FOLDER);
  return [
    ...results.map((record) => ({
      ...record,
      sourceIds: record.sources.map(({ id }) => id),
      sourceName: record.sources.map(({ name }) => name).join(", "),
      collection: "results" as const,
    })),
    ...histograms.map((record) => ({
      ...record,
      sourceIds: [record.sampleId],
      line: "",
      title: `Histogram of ${counted(record.binCount, "bin")}`,
      collection: "histograms" as const,
    })),
  ]
    .filter((record) => sourceId === undefined || record.sourceIds.includes(sourceId))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .map(({ id, folderId, collection, title, line, sourceName, createdAt, stale }) => ({
      id,
      folderId,
      collection,
      title,
      figures: line || undefined,
      detail: [sourceName, showTime(createdAt)].filter(Boolean).join(" · "),
      stale,
    }));
}
