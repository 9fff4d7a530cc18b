import { counted } from "@/domain/numbers/display";
import { sameValues } from "@/domain/same-values";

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
    results: marked(contents.results, (result) => result.sources.some(({ id }) => sources.has(id))),
    histograms: marked(contents.histograms, ({ sampleId }) => sampleId === sourceId),
  };
}

function renamed<T>(items: readonly T[], rename: (item: T) => T): readonly T[] {
  const next = items.map(rename);
  return sameValues(next, items) ? items : next;
}

/** A source that is gone keeps the stored name. Untouched lists keep their identity. */
export function withCurrentNames(contents: FolderContents): FolderContents {
  const names = new Map<string | null, string>(
    [...contents.samples, ...contents.matrices].map(({ id, name }) => [id, name]),
  );
  return {
    ...contents,
    results: renamed(contents.results, (result) => {
      const sources = renamed(result.sources, (source) => {
        const name = names.get(source.id) ?? source.name;
        return name === source.name ? source : { ...source, name };
      });
      return sources === result.sources ? result : { ...result, sources: [...sources] };
    }),
    histograms: renamed(contents.histograms, (histogram) => {
      const sourceName = names.get(histogram.sampleId) ?? histogram.sourceName;
      return sourceName === histogram.sourceName ? histogram : { ...histogram, sourceName };
    }),
  };
}

/** Deletes samples or matrices, and their histograms. Their results stay, stale, under the last name. */
export function withoutSources(contents: FolderContents, ids: readonly string[]): FolderContents {
  const gone = new Set<string | null>(ids);
  const kept = <T>(items: readonly T[], sourceOf: (item: T) => string | null): readonly T[] => {
    const left = items.filter((item) => !gone.has(sourceOf(item)));
    return left.length === items.length ? items : left;
  };
  const { samples, matrices, results, histograms } = ids.reduce(
    withStaleDependants,
    withCurrentNames(contents),
  );
  return {
    results,
    samples: kept(samples, ({ id }) => id),
    matrices: kept(matrices, ({ id }) => id),
    histograms: kept(histograms, ({ sampleId }) => sampleId),
  };
}

/** After damage: what points at a source that is gone stays, and is stale. */
export function withoutLostSources(contents: FolderContents): FolderContents {
  const { samples, matrices, results, histograms } = contents;
  const present = new Set([...samples, ...matrices].map(({ id }) => id));
  const lost = [
    ...matrices.flatMap(({ sourceSampleIds }) => sourceSampleIds),
    ...results.flatMap(({ sources }) => sources.map(({ id }) => id)),
  ].filter((id) => !present.has(id));
  return {
    ...[...new Set(lost)].reduce(withStaleDependants, contents),
    histograms: histograms.map((histogram) =>
      present.has(histogram.sampleId ?? "")
        ? histogram
        : { ...histogram, sampleId: null, stale: true },
    ),
  };
}

/** Whether `source`, as a screen read it, is still the shelf's version, and is not stale. */
export function isCurrent(contents: FolderContents, source: SampleRecord | MatrixRecord): boolean {
  if ("k" in source) {
    return contents.matrices.some(({ bulk, stale }) => bulk.id === source.bulk.id && !stale);
  }
  return contents.samples.some(
    ({ bulk, excluded }) => bulk.id === source.bulk.id && sameValues(excluded, source.excluded),
  );
}

export type ItemRecord = FolderContents[Collection][number];

export function showItemCounts(countOf: (collection: Collection) => number): string {
  return [
    counted(countOf("samples"), "sample"),
    counted(countOf("matrices"), "matrix", "matrices"),
    counted(countOf("results"), "result"),
    counted(countOf("histograms"), "histogram"),
  ]
    .map((part) => part.replace(" ", "\u00a0"))
    .join(", ");
}
