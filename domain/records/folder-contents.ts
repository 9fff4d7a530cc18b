import type {
  BulkRef,
  HistogramRecord,
  MatrixRecord,
  ResultRecord,
  SampleRecord,
} from "./index-records";

/** Everything in one folder. */
export interface FolderContents {
  readonly samples: readonly SampleRecord[];
  readonly matrices: readonly MatrixRecord[];
  readonly results: readonly ResultRecord[];
  readonly histograms: readonly HistogramRecord[];
}

export type Collection = keyof FolderContents;

/** Dependants come before their sources: the order in which an edit is written. */
export const COLLECTIONS: readonly Collection[] = ["results", "histograms", "matrices", "samples"];

export const EMPTY_FOLDER: FolderContents = {
  samples: [],
  matrices: [],
  results: [],
  histograms: [],
};

export function bulkOf(contents: FolderContents): BulkRef[] {
  return [
    ...COLLECTIONS.flatMap((collection) => contents[collection].map(({ bulk }) => bulk)),
    ...contents.samples.flatMap(({ gaps }) => gaps ?? []),
  ];
}

function marked<T extends { stale: boolean }>(
  items: readonly T[],
  affected: (item: T) => boolean,
): readonly T[] {
  if (!items.some((item) => !item.stale && affected(item))) {
    return items;
  }
  return items.map((item) => (affected(item) ? { ...item, stale: true } : item));
}

/** Marks all that derives from a sample or matrix as stale. Untouched lists keep their identity. */
export function withStaleDependants(contents: FolderContents, sourceId: string): FolderContents {
  const isDerived = (matrix: MatrixRecord): boolean => matrix.sourceSampleIds.includes(sourceId);
  const sources = new Set([sourceId, ...contents.matrices.filter(isDerived).map(({ id }) => id)]);
  return {
    samples: contents.samples,
    matrices: marked(contents.matrices, isDerived),
    results: marked(contents.results, (result) => sources.has(result.sourceId)),
    histograms: marked(contents.histograms, ({ sampleId }) => sampleId === sourceId),
  };
}

/** A histogram goes with its sample. */
export function withoutOrphanHistograms(contents: FolderContents): FolderContents {
  const samples = new Set(contents.samples.map(({ id }) => id));
  const histograms = contents.histograms.filter(({ sampleId }) => samples.has(sampleId));
  return histograms.length === contents.histograms.length ? contents : { ...contents, histograms };
}

/** Whether `source`, as a screen read it, is still the shelf's version, and is not stale. */
export function isCurrent(contents: FolderContents, source: SampleRecord | MatrixRecord): boolean {
  const same = (item: SampleRecord | MatrixRecord): boolean => item.bulk.id === source.bulk.id;
  return (
    contents.samples.some(same) || contents.matrices.some((matrix) => same(matrix) && !matrix.stale)
  );
}
