import { sameValues } from "@/domain/same-values";

import type { HistogramRecord, ResultRecord } from "./index-records";

export type SavedRecord = ResultRecord | HistogramRecord;

/** The stored item that has this content and these sources, whether it is stale or not. */
export function savedCopy<Saved extends SavedRecord>(
  saved: readonly Saved[],
  digest: string,
  sources: readonly { readonly id: string }[],
): Saved | undefined {
  const ids = sources.map(({ id }) => id);
  const sourceIds = (record: SavedRecord): (string | null)[] =>
    "sources" in record ? record.sources.map(({ id }) => id) : [record.sampleId];
  return saved.find((record) => record.digest === digest && sameValues(sourceIds(record), ids));
}
