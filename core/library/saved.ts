import { parseStoredReport } from "@/core/migration/upgrade-report";
import { type Bulk, recordBulk } from "@/core/storage/bulk";
import { checksum } from "@/core/storage/checksum";
import { type FolderContents, isCurrent } from "@/domain/records/folder-contents";
import type {
  HistogramRecord,
  MatrixRecord,
  ResultRecord,
  SampleRecord,
} from "@/domain/records/index-records";
import { savedCopy, type SavedRecord } from "@/domain/records/saved-copy";
import { type SavedHistogram, savedHistogramSchema } from "@/domain/records/saved-histogram";
import type { Report } from "@/domain/reports/report";

import { type Library, removeById, updateById } from "./library";
import { newItem, resultRecord } from "./new-records";

/** As the screen read them, in the order of the report's own. */
type Sources = readonly (SampleRecord | MatrixRecord)[];

/** It leaves out the sources' names: renaming a sample makes no new result. */
function digestOf(content: Report | SavedHistogram): string {
  const text = JSON.stringify({ ...content, sources: undefined });
  return `${checksum(text).toString(36)}-${text.length.toString(36)}`;
}

function areCurrent(contents: FolderContents, sources: Sources): boolean {
  return sources.every((source) => isCurrent(contents, source));
}

/** Whether saving this would change nothing. */
export function isSaved(
  contents: FolderContents | null,
  content: Report | SavedHistogram,
  sources: Sources,
): boolean {
  if (!contents) {
    return false;
  }
  const saved: readonly SavedRecord[] = "kind" in content ? contents.results : contents.histograms;
  const copy = savedCopy(saved, digestOf(content), sources);
  return copy !== undefined && !(copy.stale && areCurrent(contents, sources));
}

/** Adds the record unless it has a copy. A stale copy that today's data give again becomes fresh. */
function addedOnce<Saved extends SavedRecord>(
  saved: readonly Saved[],
  record: Saved & { digest: string },
  { bulk, sources }: { bulk: Bulk; sources: Sources },
): [Saved[], Bulk[]] {
  const copy = savedCopy(saved, record.digest, sources);
  return copy
    ? [updateById(saved, copy.id, () => ({ ...copy, stale: copy.stale && record.stale })), []]
    : [[record, ...saved], [bulk]];
}

export function saveResult(
  library: Library,
  folderId: string,
  { report, sources }: { report: Report; sources: Sources },
): Promise<void> {
  return library.changeContents(folderId, (contents) => {
    const bulk = recordBulk(report);
    const { decimals } = library.catalog.getState().settings;
    const record = {
      ...resultRecord(newItem(folderId, bulk.ref), report, decimals),
      sources: sources.map((source) => ({
        type: "k" in source ? "matrix" : "sample",
        id: source.id,
        name: source.name,
      })),
      digest: digestOf(report),
      stale: !areCurrent(contents, sources),
    } satisfies ResultRecord;
    const [results, added] = addedOnce(contents.results, record, { bulk, sources });
    return { contents: { ...contents, results }, bulk: added };
  });
}

export function saveHistogram(
  library: Library,
  sample: SampleRecord,
  histogram: SavedHistogram,
): Promise<void> {
  return library.changeContents(sample.folderId, (contents) => {
    const bulk = recordBulk(histogram);
    const record = {
      ...newItem(sample.folderId, bulk.ref),
      sampleId: sample.id,
      sourceName: sample.name,
      binCount: histogram.counts.length,
      digest: digestOf(histogram),
      stale: !isCurrent(contents, sample),
    };
    const [histograms, added] = addedOnce(contents.histograms, record, { bulk, sources: [sample] });
    return { contents: { ...contents, histograms }, bulk: added };
  });
}

export function readResult(library: Library, { bulk }: ResultRecord): Promise<Report> {
  return library.read(bulk, ([content]) => parseStoredReport(content));
}

export function readHistogram(
  library: Library,
  { bulk }: HistogramRecord,
): Promise<SavedHistogram> {
  return library.read(bulk, ([content]) => savedHistogramSchema.parse(content));
}

export function deleteSaved(
  library: Library,
  record: ResultRecord | HistogramRecord,
): Promise<void> {
  const collection = "kind" in record ? "results" : "histograms";
  return library.changeContents(record.folderId, (contents) => ({
    contents: {
      ...contents,
      [collection]: removeById<{ id: string }>(contents[collection], record.id),
    },
    isDeletion: true,
  }));
}
