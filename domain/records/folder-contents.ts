import { counted } from "@/domain/numbers/display";
import { sameValues } from "@/domain/same-values";

import {
  type BulkRef,
  type GroupColumnRecord,
  type HistogramRecord,
  lineageOf,
  type MatrixRecord,
  type ResultRecord,
  type SampleRecord,
  type TableRecord,
} from "./index-records";

/** Everything in one folder. */
export interface FolderContents {
  readonly tables: readonly TableRecord[];
  readonly samples: readonly SampleRecord[];
  readonly matrices: readonly MatrixRecord[];
  readonly results: readonly ResultRecord[];
  readonly histograms: readonly HistogramRecord[];
}

/** By folder id; null for a folder that could not be read. */
export type ContentsByFolder = Readonly<Record<string, FolderContents | null>>;

export type Collection = keyof FolderContents;
export type ItemRecord = FolderContents[Collection][number];
/** A record that has bulk. */
export type ContentRecord = Exclude<ItemRecord, TableRecord> | GroupColumnRecord;

export const COLLECTIONS = ["tables", "samples", "matrices", "results", "histograms"] as const;

export const EMPTY_FOLDER: FolderContents = {
  tables: [],
  samples: [],
  matrices: [],
  results: [],
  histograms: [],
};

export function itemsOf(contents: FolderContents | null): ItemRecord[] {
  return COLLECTIONS.flatMap((collection): readonly ItemRecord[] => contents?.[collection] ?? []);
}

export function allItems(all: ContentsByFolder): ItemRecord[] {
  return Object.values(all).flatMap(itemsOf);
}

export function contentRecordsOf(item: ItemRecord): readonly ContentRecord[] {
  return "groups" in item ? item.groups : [item];
}

export function bulkRefsOf({ bulk, gaps }: { bulk: BulkRef; gaps?: BulkRef | null }): BulkRef[] {
  return gaps ? [bulk, gaps] : [bulk];
}

/** Records that share this were stored with one content: the same values, and the same gaps. */
export function contentLineage(record: ContentRecord): string {
  return bulkRefsOf(record).map(lineageOf).join();
}

export function bulkOf(contents: FolderContents | null): BulkRef[] {
  return itemsOf(contents).flatMap(contentRecordsOf).flatMap(bulkRefsOf);
}

/** `next`, or `list` itself if they hold the same. Only a list with a new identity is written. */
export function unlessSame<T>(list: readonly T[], next: readonly T[]): readonly T[] {
  return sameValues(list, next) ? list : next;
}

/** `change` must give records of the collection that it was given. */
export function mapLists(
  contents: FolderContents,
  change: (list: readonly ItemRecord[], collection: Collection) => readonly ItemRecord[],
): FolderContents {
  const lists = COLLECTIONS.map(
    (name) => [name, unlessSame<ItemRecord>(contents[name], change(contents[name], name))] as const,
  );
  return lists.every(([name, list]) => list === contents[name])
    ? contents
    : (Object.fromEntries(lists) as unknown as FolderContents);
}

export function mapFolders(
  all: ContentsByFolder,
  change: (contents: FolderContents, folderId: string) => FolderContents,
): ContentsByFolder {
  return Object.fromEntries(
    Object.entries(all).map(([id, contents]) => [id, contents && change(contents, id)]),
  );
}

export function showItemCounts(folders: readonly (FolderContents | null)[]): string {
  const countOf = (collection: Collection): number =>
    folders.reduce((count, contents) => count + (contents?.[collection].length ?? 0), 0);
  return [
    counted(countOf("samples"), "sample"),
    counted(countOf("matrices"), "matrix", "matrices"),
    counted(countOf("results"), "result"),
    counted(countOf("histograms"), "histogram"),
  ]
    .map((part) => part.replace(" ", "\u00a0"))
    .join(", ");
}
