import { parseStoredReport } from "@/core/migration/upgrade-report";
import { recordBulk } from "@/core/storage/bulk";
import { isCurrent } from "@/domain/records/folder-contents";
import type {
  HistogramRecord,
  MatrixRecord,
  ResultRecord,
  SampleRecord,
} from "@/domain/records/index-records";
import { type SavedHistogram, savedHistogramSchema } from "@/domain/records/saved-histogram";
import type { Report } from "@/domain/reports/report";

import { type Library, removeById } from "./library";
import { newItem, resultRecord } from "./new-records";

/** `sources` are as the screen read them, in the order of the report's. */
export function saveResult(
  library: Library,
  folderId: string,
  { report, sources }: { report: Report; sources: readonly (SampleRecord | MatrixRecord)[] },
): Promise<void> {
  return library.changeContents(folderId, (contents) => {
    const bulk = recordBulk(report);
    const { decimals } = library.catalog.getState().settings;
    const record: ResultRecord = {
      ...resultRecord(newItem(folderId, bulk.ref), report, decimals),
      sources: sources.map((source) => ({
        type: "k" in source ? "matrix" : "sample",
        id: source.id,
        name: source.name,
      })),
      stale: !sources.every((source) => isCurrent(contents, source)),
    };
    return { contents: { ...contents, results: [record, ...contents.results] }, bulk: [bulk] };
  });
}

export function saveHistogram(
  library: Library,
  sample: SampleRecord,
  histogram: SavedHistogram,
): Promise<void> {
  return library.changeContents(sample.folderId, (contents) => {
    const bulk = recordBulk(histogram);
    const record: HistogramRecord = {
      ...newItem(sample.folderId, bulk.ref),
      sampleId: sample.id,
      sourceName: sample.name,
      binCount: histogram.counts.length,
      stale: !isCurrent(contents, sample),
    };
    return {
      contents: { ...contents, histograms: [record, ...contents.histograms] },
      bulk: [bulk],
    };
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
