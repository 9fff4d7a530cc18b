import { counted, showTime } from "@/domain/numbers/display";

import { useStack } from "@/core/navigation";
import { useCatalog } from "./services";

export interface SavedRow {
  readonly id: string;
  readonly title: string;
  readonly detail: string;
  readonly badge: { readonly text: string; readonly tone: "caution" } | false;
  readonly onPress: () => void;
}

/** A folder's saved results and histograms, newest first; with `sourceId`, those of one source. */
export function useSavedRows(folderId: string, sourceId?: string): SavedRow[] {
  const stack = useStack();
  const contents = useCatalog(({ contentsByFolder }) => contentsByFolder[folderId]);
  if (!contents) {
    return [];
  }
  const results = contents.results.map((record) => ({ ...record, route: "SavedResult" as const }));
  const histograms = contents.histograms.map((record) => ({
    ...record,
    sourceId: record.sampleId,
    title: `Histogram of ${counted(record.binCount, "bin")}`,
    route: "SavedHistogram" as const,
  }));
  return [...results, ...histograms]
    .filter((record) => sourceId === undefined || record.sourceId === sourceId)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .map(({ id, title, sourceName, createdAt, stale, route }) => ({
      id,
      title,
      detail: `${sourceName} · ${showTime(createdAt)}`,
      badge: stale && { text: "Stale", tone: "caution" },
      onPress: () => stack.navigate(route, { folderId, id }),
    }));
}
