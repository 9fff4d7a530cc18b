// What each item was computed from, and whether that is still as it was. A source may lie in
// another folder.
import { fingerprint } from "./fingerprint";
import { type ContentsByFolder, type ItemRecord, unlessSame } from "./folder-contents";
import {
  type GroupColumnRecord,
  lineageOf,
  type MatrixRecord,
  type SampleRecord,
} from "./index-records";
import { recipeSourceIds, relinkedRecipe } from "./recipe";

export type Source = SampleRecord | MatrixRecord | GroupColumnRecord;

const sourceMaps = new WeakMap<ContentsByFolder, ReadonlyMap<string, Source>>();

export function sourcesById(all: ContentsByFolder): ReadonlyMap<string, Source> {
  const known =
    sourceMaps.get(all) ??
    new Map(
      Object.values(all)
        .flatMap((contents): Source[] =>
          contents
            ? [
                ...contents.samples,
                ...contents.matrices,
                ...contents.tables.flatMap((table) => table.groups),
              ]
            : [],
        )
        .map((source) => [source.id, source]),
    );
  sourceMaps.set(all, known);
  return known;
}

export function sourceIdsOf(record: ItemRecord | Source): readonly string[] {
  if ("derived" in record) {
    return record.derived ? recipeSourceIds(record.derived.recipe) : [];
  }
  if ("sampleId" in record) {
    return record.sampleId === null ? [] : [record.sampleId];
  }
  if ("sources" in record) {
    return record.sources.map(({ id }) => id);
  }
  return "sourceSampleIds" in record ? record.sourceSampleIds : [];
}

/** The record with each of its sources' ids replaced. */
export function relinked(record: ItemRecord, idOf: (id: string) => string): ItemRecord {
  if ("derived" in record) {
    const { derived, tableId } = record;
    return {
      ...record,
      tableId: tableId && idOf(tableId),
      derived: derived && { ...derived, recipe: relinkedRecipe(derived.recipe, idOf) },
    };
  }
  if ("sampleId" in record) {
    return { ...record, sampleId: record.sampleId && idOf(record.sampleId) };
  }
  if ("sources" in record) {
    return { ...record, sources: record.sources.map(({ id, name }) => ({ id: idOf(id), name })) };
  }
  return "k" in record ? { ...record, sourceSampleIds: record.sourceSampleIds.map(idOf) } : record;
}

/** All of a source that a figure can depend on. Its name is no part of that. */
function usedContent(source: Source): unknown[] {
  if ("k" in source) {
    return [source.valuesFingerprint, source.n];
  }
  return [source.fingerprint ?? lineageOf(source.bulk), "excluded" in source && source.excluded];
}

export function fingerprintOfSources(sources: readonly Source[]): string {
  return fingerprint(sources.map(usedContent));
}

/** Null if one of them is gone. */
export function currentSources(
  all: ContentsByFolder,
  record: ItemRecord | Source,
): Source[] | null {
  const ids = sourceIdsOf(record);
  const sources = ids.flatMap((id) => sourcesById(all).get(id) ?? []);
  return sources.length === ids.length ? sources : null;
}

/** Whether its sources, however far back, are all still there. */
export function hasAllSources(all: ContentsByFolder, record: ItemRecord | Source): boolean {
  const needed = new Set(sourceIdsOf(record));
  for (const id of needed) {
    const source = sourcesById(all).get(id);
    if (!source) {
      return false;
    }
    sourceIdsOf(source).forEach((earlier) => needed.add(earlier));
  }
  return true;
}

/** Whether a source, however far back, is gone or differs from what was used. */
export function isStale(
  all: ContentsByFolder,
  record: ItemRecord | Source,
  visited: Set<string> = new Set(),
): boolean {
  const use = "derived" in record ? record.derived : record;
  if (!use || !("sourceFingerprint" in use) || visited.has(record.id)) {
    return false;
  }
  visited.add(record.id);
  const sources = currentSources(all, record);
  return (
    !sources ||
    fingerprintOfSources(sources) !== use.sourceFingerprint ||
    sources.some((source) => isStale(all, source, visited))
  );
}

/** A saved item under the names that its sources have now. One that is gone keeps its last name. */
export function withCurrentNames<Item extends ItemRecord>(all: ContentsByFolder, item: Item): Item {
  const nameOf = (id: string | null): string | undefined => sourcesById(all).get(id ?? "")?.name;
  if ("sampleId" in item) {
    const sourceName = nameOf(item.sampleId) ?? item.sourceName;
    return sourceName === item.sourceName ? item : { ...item, sourceName };
  }
  if (!("sources" in item)) {
    return item;
  }
  const sources = unlessSame(
    item.sources,
    item.sources.map((source) => {
      const name = nameOf(source.id) ?? source.name;
      return name === source.name ? source : { ...source, name };
    }),
  );
  return sources === item.sources ? item : { ...item, sources };
}
