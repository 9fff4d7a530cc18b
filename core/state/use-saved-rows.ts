import { counted, showTime } from "@/domain/numbers/display";

import { useStack } from "../navigation";
import { useCatalog } from "./workbench";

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
  const shelf = useCatalog(({ shelves }) => shelves[folderId]);
  if (!shelf) return [];
  const results = shelf.results.map((entry) => ({ ...entry, route: "SavedResult" as const }));
  const histograms = shelf.histograms.map((entry) => ({
    ...entry,
    sourceId: entry.sampleId,
    title: `Histogram of ${counted(entry.binCount, "bin")}`,
    route: "SavedHistogram" as const,
  }));
  return [...results, ...histograms]
    .filter((entry) => sourceId === undefined || entry.sourceId === sourceId)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .map(({ id, title, sourceName, createdAt, stale, route }) => ({
      id,
      title,
      detail: `${sourceName} · ${showTime(createdAt)}`,
      badge: stale && { text: "Stale", tone: "caution" },
      onPress: () => stack.navigate(route, { folderId, id }),
    }));
}
