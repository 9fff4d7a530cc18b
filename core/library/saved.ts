import type {
  HistogramEntry,
  MatrixEntry,
  ResultEntry,
  ResultKind,
  SampleEntry,
} from "@/domain/records/entries";
import { type Binned, binnedSchema } from "@/domain/records/saved-histogram";
import { isCurrent } from "@/domain/records/shelf";
import { type Report, reportSchema } from "@/domain/reports/report";

import { recordBulk } from "../storage/bulk";
import { type Library, newItem, without } from "./library";

export function saveResult(
  library: Library,
  source: SampleEntry | MatrixEntry,
  kind: ResultKind,
  report: Report,
): Promise<void> {
  return library.changeShelf(source.folderId, (shelf) => {
    const bulk = recordBulk(report);
    const entry: ResultEntry = {
      ...newItem(source.folderId, bulk),
      sourceType: "k" in source ? "matrix" : "sample",
      sourceId: source.id,
      sourceName: source.name,
      kind,
      title: report.title,
      stale: !isCurrent(shelf, source),
    };
    return { shelf: { ...shelf, results: [entry, ...shelf.results] }, bulk: [bulk] };
  });
}

export function saveHistogram(
  library: Library,
  sample: SampleEntry,
  binned: Binned,
): Promise<void> {
  return library.changeShelf(sample.folderId, (shelf) => {
    const bulk = recordBulk(binned);
    const entry: HistogramEntry = {
      ...newItem(sample.folderId, bulk),
      sampleId: sample.id,
      sourceName: sample.name,
      binCount: binned.counts.length,
      stale: !isCurrent(shelf, sample),
    };
    return { shelf: { ...shelf, histograms: [entry, ...shelf.histograms] }, bulk: [bulk] };
  });
}

export function readResult(library: Library, { bulk }: ResultEntry): Promise<Report> {
  return library.read(bulk, ([content]) => reportSchema.parse(content));
}

export function readHistogram(library: Library, { bulk }: HistogramEntry): Promise<Binned> {
  return library.read(bulk, ([content]) => binnedSchema.parse(content));
}

export function deleteSaved(library: Library, entry: ResultEntry | HistogramEntry): Promise<void> {
  const collection = "kind" in entry ? "results" : "histograms";
  return library.changeShelf(entry.folderId, (shelf) => ({
    shelf: { ...shelf, [collection]: without<{ id: string }>(shelf[collection], entry.id) },
  }));
}
