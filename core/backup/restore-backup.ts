import {
  activeFolder,
  type Catalog,
  folderIndexes,
  keysInUse,
  UNREADABLE_FOLDER,
  withActiveFolder,
} from "@/core/library/catalog";
import { checkRoom, type Library } from "@/core/library/library";
import type { Pace } from "@/core/pacing";
import type { Bulk } from "@/core/storage/bulk";
import { bulkOf, COLLECTIONS, EMPTY_FOLDER } from "@/domain/records/folder-contents";
import type { Folder } from "@/domain/records/index-records";
import { Refusal } from "@/domain/refusal";

import type { Backup, BackupItem } from "./read-backup";
import { RecordMerger } from "./record-merger";
import { homeOf } from "./twins";

/** True if the device holds no item, so that a restore makes it exactly what was backed up. */
export function isBlank({ contentsByFolder }: Catalog): boolean {
  return Object.values(contentsByFolder).every(
    (contents) => contents && bulkOf(contents).length === 0,
  );
}

function mergeFolders(
  catalog: Catalog,
  backup: Backup,
): { folders: Folder[]; homes: Map<string, string> } {
  const blank = isBlank(catalog);
  // The folder that the first launch made is no choice of the user's.
  const here =
    blank && catalog.folders.length === 1 && catalog.folders[0].name === "Default"
      ? []
      : catalog.folders;
  const added = backup.folders.filter((folder) => !homeOf(folder, here));
  const homes = new Map(
    backup.folders.map((folder) => [folder.id, (homeOf(folder, here) ?? folder).id]),
  );
  const activeId = blank
    ? homes.get(backup.folders.find(({ isActive }) => isActive)?.id ?? "")
    : activeFolder(catalog).id;
  const folders = [...here, ...added].map((folder) => ({
    ...folder,
    isActive: folder.id === activeId,
  }));
  checkRoom(folders.length, blank ? Infinity : here.length, "folders");
  return { folders: withActiveFolder(folders), homes };
}

function restoredCatalog(catalog: Catalog, backup: Backup): { next: Catalog; bulk: Bulk[] } {
  const { folders, homes } = mergeFolders(catalog, backup);
  const merger = new RecordMerger(backup, catalog);
  const byFolder = new Map(folders.map(({ id }): [string, BackupItem[]] => [id, []]));
  backup.items.forEach((one) => byFolder.get(homes.get(one.item.record.folderId) ?? "")?.push(one));
  const contents = folders.map(({ id }) => {
    const before = id in catalog.contentsByFolder ? catalog.contentsByFolder[id] : EMPTY_FOLDER;
    const items = byFolder.get(id) ?? [];
    if (items.length === 0) {
      return [id, before];
    }
    if (!before) {
      throw new Refusal(UNREADABLE_FOLDER);
    }
    const after = merger.merge(before, items, id);
    for (const type of COLLECTIONS) {
      const fromBackup = items.filter(({ item }) => item.type === type).length;
      checkRoom(
        after[type].length,
        Math.max(before[type].length, fromBackup),
        `${type} in a folder`,
      );
    }
    return [id, after];
  });
  const settings = isBlank(catalog)
    ? { ...backup.settings, lastBackupAt: backup.createdAt }
    : catalog.settings;
  return {
    next: { ...catalog, folders, settings, contentsByFolder: Object.fromEntries(contents) },
    bulk: merger.bulk,
  };
}

/** Adds what the device lacks, and mends what it can no longer read. All of it, or nothing. */
export function restoreBackup(library: Library, backup: Backup, pace: Pace): Promise<void> {
  return library.change((catalog) => {
    const { next, bulk } = restoredCatalog(catalog, backup);
    const inUse = keysInUse(next);
    const changed = next.folders.flatMap(({ id }) => {
      const contents = next.contentsByFolder[id];
      return contents && contents !== catalog.contentsByFolder[id]
        ? folderIndexes(id, contents)
        : [];
    });
    return {
      next,
      bulk,
      indexes: [...changed, ["settings", next.settings], ["folders", next.folders]],
      obsolete: [...keysInUse(catalog)].filter((key) => !inUse.has(key)),
      isAtomic: true,
      onProgress: pace,
    };
  });
}
