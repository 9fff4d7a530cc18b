import { type Bulk, recordBulk } from "@/core/storage/bulk";
import { parseHistogram, parseResult } from "@/core/storage/content";
import { fingerprint } from "@/domain/records/fingerprint";
import type { FolderContents } from "@/domain/records/folder-contents";
import type { HistogramRecord, ResultRecord, SampleRecord } from "@/domain/records/index-records";
import type { SavedHistogram } from "@/domain/records/saved-histogram";
import { fingerprintOfSources, type Source, sourceIdsOf } from "@/domain/records/sources";
import { listedHistogramFacts, listedResultFacts } from "@/domain/reports/listed-facts";
import type { Report } from "@/domain/reports/report";
import { sameValues } from "@/domain/same-values";

import { type Library, updateById } from "./library";
import { newItem, resultRecord } from "./new-records";

type SavedRecord = ResultRecord | HistogramRecord;

/** As the screen read them, in the order of the report's own. */
type Sources = readonly Source[];

/** It leaves out the sources' names: renaming a sample makes no new result. */
function digestOf(content: Report | SavedHistogram): string {
  return fingerprint({ ...content, sources: undefined });
}

/** The stored item that has this content and these sources, whether it is stale or not. */
function savedCopy<Saved extends SavedRecord>(
  saved: readonly Saved[],
  digest: string | undefined,
  sourceIds: readonly string[],
): Saved | undefined {
  return saved.find((one) => one.digest === digest && sameValues(sourceIdsOf(one), sourceIds));
}

export function savedResult(
  { results }: FolderContents,
  report: Report,
  sourceIds: readonly string[],
): ResultRecord | undefined {
  return savedCopy(results, digestOf(report), sourceIds);
}

/** Whether saving this would change nothing. */
export function isSaved(
  contents: FolderContents | null,
  content: Report | SavedHistogram,
  sources: Sources,
): boolean {
  const saved: readonly SavedRecord[] =
    contents?.["kind" in content ? "results" : "histograms"] ?? [];
  const ids = sources.map(({ id }) => id);
  const copy = saved.length > 0 ? savedCopy(saved, digestOf(content), ids) : undefined;
  return copy?.sourceFingerprint === fingerprintOfSources(sources);
}

/** Adds the record unless it has a copy. A stale copy that today's data give again becomes fresh. */
function addedOnce<Saved extends SavedRecord>(
  saved: readonly Saved[],
  record: Saved,
  bulk: Bulk,
): [Saved[], Bulk[]] {
  const copy = savedCopy(saved, record.digest, sourceIdsOf(record));
  const { sourceFingerprint } = record;
  return copy
    ? [updateById(saved, copy.id, () => ({ ...copy, sourceFingerprint })), []]
    : [[record, ...saved], [bulk]];
}

export function saveResult(
  library: Library,
  folderId: string,
  { report, sources }: { report: Report; sources: Sources },
): Promise<void> {
  return library.changeContents(folderId, (contents, { catalog }) => {
    const bulk = recordBulk(report);
    const { decimals } = catalog.settings;
    const record = {
      ...resultRecord(newItem(folderId, bulk.ref), report, decimals),
      sources: sources.map(({ id, name }) => ({ id, name })),
      sourceFingerprint: fingerprintOfSources(sources),
      digest: digestOf(report),
      facts: listedResultFacts(report, decimals),
    };
    const [results, added] = addedOnce(contents.results, record, bulk);
    return { contents: { ...contents, results }, bulk: added };
  });
}

export function saveHistogram(
  library: Library,
  sample: SampleRecord,
  histogram: SavedHistogram,
): Promise<void> {
  return library.changeContents(sample.folderId, (contents, { catalog }) => {
    const bulk = recordBulk(histogram);
    const record = {
      ...newItem(sample.folderId, bulk.ref),
      fingerprint: fingerprint(histogram),
      sampleId: sample.id,
      sourceName: sample.name,
      sourceFingerprint: fingerprintOfSources([sample]),
      binCount: histogram.counts.length,
      digest: digestOf(histogram),
      facts: listedHistogramFacts(histogram, catalog.settings.decimals),
    };
    const [histograms, added] = addedOnce(contents.histograms, record, bulk);
    return { contents: { ...contents, histograms }, bulk: added };
  });
}

export function readResult(library: Library, record: ResultRecord): Promise<Report> {
  return library.read(record, parseResult);
}

export function readHistogram(library: Library, record: HistogramRecord): Promise<SavedHistogram> {
  return library.read(record, parseHistogram);
}
