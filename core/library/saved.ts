import { recordBulk } from "@/core/storage/bulk";
import { isCurrent } from "@/domain/records/folder-contents";
import type {
  HistogramRecord,
  MatrixRecord,
  ResultKind,
  ResultRecord,
  SampleRecord,
} from "@/domain/records/index-records";
import { type SavedHistogram, savedHistogramSchema } from "@/domain/records/saved-histogram";
import { type Report, reportSchema } from "@/domain/reports/report";

import { type Library, newItem, removeById } from "./library";

export function saveResult(
  library: Library,
  source: SampleRecord | MatrixRecord,
  { kind, report }: { kind: ResultKind; report: Report },
): Promise<void> {
  return library.changeContents(source.folderId, (contents) => {
    const bulk = recordBulk(report);
    const record: ResultRecord = {
      ...newItem(source.folderId, bulk),
      sourceType: "k" in source ? "matrix" : "sample",
      sourceId: source.id,
      sourceName: source.name,
      kind,
      title: report.title,
      stale: !isCurrent(contents, source),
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
      ...newItem(sample.folderId, bulk),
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
  return library.read(bulk, ([content]) => reportSchema.parse(content));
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
  }));
}
