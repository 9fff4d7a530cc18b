import type { BulkRef, HistogramEntry, MatrixEntry, ResultEntry, SampleEntry } from "./entries";

/** Everything in one folder. */
export interface Shelf {
  readonly samples: readonly SampleEntry[];
  readonly matrices: readonly MatrixEntry[];
  readonly results: readonly ResultEntry[];
  readonly histograms: readonly HistogramEntry[];
}

export type Collection = keyof Shelf;

/** Dependants come before their sources: the order in which an edit is written. */
export const COLLECTIONS: readonly Collection[] = ["results", "histograms", "matrices", "samples"];

export const EMPTY_SHELF: Shelf = { samples: [], matrices: [], results: [], histograms: [] };

export function bulkOf(shelf: Shelf): BulkRef[] {
  return [
    ...COLLECTIONS.flatMap((collection) => shelf[collection].map(({ bulk }) => bulk)),
    ...shelf.samples.flatMap(({ gaps }) => gaps ?? []),
  ];
}

function marked<T extends { stale: boolean }>(
  items: readonly T[],
  affected: (item: T) => boolean,
): readonly T[] {
  if (!items.some((item) => !item.stale && affected(item))) return items;
  return items.map((item) => (affected(item) ? { ...item, stale: true } : item));
}

/** Marks all that derives from a sample or matrix as stale. Untouched lists keep their identity. */
export function withStaleDependants(shelf: Shelf, sourceId: string): Shelf {
  const isDerived = (matrix: MatrixEntry): boolean => matrix.sourceSampleIds.includes(sourceId);
  const sources = new Set([sourceId, ...shelf.matrices.filter(isDerived).map(({ id }) => id)]);
  return {
    samples: shelf.samples,
    matrices: marked(shelf.matrices, isDerived),
    results: marked(shelf.results, (result) => sources.has(result.sourceId)),
    histograms: marked(shelf.histograms, ({ sampleId }) => sampleId === sourceId),
  };
}

/** A histogram goes with its sample. */
export function withoutOrphanHistograms(shelf: Shelf): Shelf {
  const samples = new Set(shelf.samples.map(({ id }) => id));
  const histograms = shelf.histograms.filter(({ sampleId }) => samples.has(sampleId));
  return histograms.length === shelf.histograms.length ? shelf : { ...shelf, histograms };
}

/** Whether `source`, as a screen read it, is still the shelf's version, and is not stale. */
export function isCurrent(shelf: Shelf, source: SampleEntry | MatrixEntry): boolean {
  const same = (item: SampleEntry | MatrixEntry): boolean => item.bulk.id === source.bulk.id;
  return shelf.samples.some(same) || shelf.matrices.some((matrix) => same(matrix) && !matrix.stale);
}
