import { activeFolder, type Catalog, withFolders } from "@/core/library/catalog";
import { checkRoom, contentsOf, type Library, withContents } from "@/core/library/library";
import type { Pace } from "@/core/pacing";
import { type Bulk, freshId } from "@/core/storage/bulk";
import {
  allItems,
  type ContentRecord,
  EMPTY_FOLDER,
  type ItemRecord,
  itemsOf,
  mapFolders,
  mapLists,
} from "@/domain/records/folder-contents";
import {
  type BulkRef,
  type Folder,
  lineageOf,
  type TableRecord,
} from "@/domain/records/index-records";
import { placedBeside } from "@/domain/records/move-items";
import { relinked } from "@/domain/records/sources";
import { withTables } from "@/domain/records/tables";

import { readRange } from "./file-lines";
import type { Backup } from "./read-backup";
import { findTwins } from "./twins";

export interface RestorePlan {
  readonly next: Catalog;
  readonly bulk: readonly Bulk[];
  /** The device holds no item, so the restore makes it exactly what was backed up. */
  readonly isBlank: boolean;
  /** Of samples, matrices and saved items. */
  readonly counts: Readonly<Record<"added" | "present" | "mended", number>>;
  /** The tables that are added under a numbered name, since theirs is in use. */
  readonly renamed: readonly Readonly<Record<"from" | "to", string>>[];
}

/** The folder on this device that a backup's folder joins: the same one, or one of its name. */
function homeIn(here: readonly Folder[], folder: Folder): Folder | undefined {
  return here.find(({ id }) => id === folder.id) ?? here.find(({ name }) => name === folder.name);
}

function mergeFolders(
  catalog: Catalog,
  backup: Backup,
  isBlank: boolean,
): { merged: Catalog; homeOf: (folderId: string) => string } {
  // The folder that the first launch made is no choice of the user's.
  const here =
    isBlank && catalog.folders.length === 1 && catalog.folders[0].name === "Default"
      ? []
      : catalog.folders;
  const homes = new Map(backup.folders.map((folder) => [folder.id, homeIn(here, folder)?.id]));
  const homeOf = (id: string): string => homes.get(id) ?? id;
  const activeId = isBlank
    ? homeOf(backup.folders.find(({ isActive }) => isActive)?.id ?? "")
    : activeFolder(catalog).id;
  const folders = [...here, ...backup.folders.filter(({ id }) => !homes.get(id))].map((folder) => ({
    ...folder,
    isActive: folder.id === activeId,
  }));
  checkRoom(folders.length, isBlank ? Infinity : here.length, "folders");
  const settings = isBlank
    ? { ...backup.settings, lastBackupAt: backup.createdAt }
    : catalog.settings;
  return { merged: withFolders({ ...catalog, settings }, folders), homeOf };
}

/** Gives a record the content of one in the backup, under new keys, which `bulk` gains. */
function filler(
  backup: Backup,
  bulk: Bulk[],
): (record: ContentRecord, from: ContentRecord) => ContentRecord {
  const copy = (from: BulkRef, lineage: BulkRef): BulkRef => {
    const ref = { id: `${lineageOf(lineage)}-${freshId()}`, parts: from.parts };
    const ranges = backup.ranges.get(from.id) ?? [];
    bulk.push({ ref, part: (index) => readRange(backup.file, ranges[index]) });
    return ref;
  };
  return (record, from) => ({
    ...record,
    bulk: copy(from.bulk, record.bulk),
    // What depends on an unchecked record knows it by its lineage, so it stays unchecked.
    fingerprint: record.fingerprint && from.fingerprint,
    ...("gaps" in from &&
      "gaps" in record && {
        gaps: from.gaps && record.tableId !== null ? copy(from.gaps, from.gaps) : null,
        rowCount: record.fingerprint === null ? from.rowCount : record.rowCount,
      }),
  });
}

function mapContent(
  item: ItemRecord,
  change: (record: ContentRecord) => ContentRecord,
): ItemRecord {
  if (!("groups" in item)) {
    return change(item) as ItemRecord;
  }
  const groups = item.groups.map(change);
  return groups.every((group, i) => group === item.groups[i])
    ? item
    : ({ ...item, groups } as ItemRecord);
}

function renamedTables(
  backup: Backup,
  next: Catalog,
  addedAs: (id: string) => string | null,
): RestorePlan["renamed"] {
  const tablesOf = ({ contentsByFolder }: Backup | Catalog): TableRecord[] =>
    Object.values(contentsByFolder).flatMap((contents) => contents?.tables ?? []);
  const names = new Map<string | null, string>(tablesOf(next).map(({ id, name }) => [id, name]));
  return tablesOf(backup)
    .map(({ id, name }) => ({ from: name, to: names.get(addedAs(id)) ?? name }))
    .filter(({ from, to }) => from !== to);
}

/** Adds what the device lacks, and mends what it can no longer read. Nothing is overwritten. */
export function planRestore(catalog: Catalog, backup: Backup): RestorePlan {
  const bulk: Bulk[] = [];
  const filled = filler(backup, bulk);
  const isBlank = Object.values(catalog.contentsByFolder).every(
    (contents) => contents && itemsOf(contents).length === 0,
  );
  const { merged, homeOf } = mergeFolders(catalog, backup, isBlank);
  const mended = (record: ContentRecord): ContentRecord => {
    const from = backup.mends.get(record.id);
    return from ? filled(record, from) : record;
  };
  const contentsByFolder = mapFolders(merged.contentsByFolder, (contents) =>
    withTables(mapLists(contents, (list) => list.map((item) => mapContent(item, mended)))),
  );
  const { idOf, present } = findTwins(contentsByFolder, backup.contentsByFolder, homeOf);
  const copied = (item: ItemRecord): ItemRecord => ({
    ...mapContent(relinked(item, idOf), (record) => ({
      ...filled(record, record),
      id: idOf(record.id),
    })),
    id: idOf(item.id),
  });
  let next = { ...merged, contentsByFolder };
  for (const { id } of backup.folders) {
    const lacking = mapLists(backup.contentsByFolder[id] ?? EMPTY_FOLDER, (list) =>
      list.filter((item) => !present.has(item.id)).map(copied),
    );
    if (itemsOf(lacking).length > 0) {
      const contents = mapLists(contentsOf(next, homeOf(id)), (list, name) => [
        ...list,
        ...placedBeside(list, lacking[name], homeOf(id)),
      ]);
      next = withContents(next, homeOf(id), contents);
    }
  }
  const items = allItems(backup.contentsByFolder).filter((item) => !("groups" in item));
  const here = items.filter(({ id }) => present.has(id));
  const counts = {
    added: items.length - here.length,
    present: here.filter(({ id }) => !backup.mends.has(idOf(id))).length,
    mended: backup.mends.size,
  };
  return {
    next,
    bulk,
    isBlank,
    counts,
    renamed: renamedTables(backup, next, (id) => (present.has(id) ? null : idOf(id))),
  };
}

/** All of it, or nothing. */
export function restoreBackup(library: Library, backup: Backup, pace: Pace): Promise<void> {
  return library.change(({ catalog }) => ({ ...planRestore(catalog, backup), onProgress: pace }));
}

export function changesNothing({ isBlank, bulk, next }: RestorePlan, catalog: Catalog): boolean {
  return !isBlank && bulk.length === 0 && next.folders.length === catalog.folders.length;
}
