import { z } from "zod";

import { bulkKeys, freshId } from "@/core/storage/bulk";
import { COPY_PREFIX } from "@/core/storage/index-copy";
import type { Index } from "@/core/storage/transactional-store";
import { withoutItems } from "@/domain/records/delete-items";
import {
  bulkOf,
  type Collection,
  COLLECTIONS,
  type ContentsByFolder,
  EMPTY_FOLDER,
} from "@/domain/records/folder-contents";
import type { Folder } from "@/domain/records/index-records";
import type { Settings } from "@/domain/records/settings";
import { sourcesById } from "@/domain/records/sources";

/** Damaged data that is kept, though the app cannot open it. */
export const setAsideSchema = z.object({ label: z.string(), keys: z.array(z.string()) });
type SetAside = z.infer<typeof setAsideSchema>;

/** Every index in the store, held in memory. It has no sample values. */
export interface Catalog {
  readonly folders: readonly Folder[];
  readonly settings: Settings;
  readonly contentsByFolder: ContentsByFolder;
  readonly setAside: readonly SetAside[];
}

export const UNREADABLE_FOLDER =
  "This folder’s contents could not be read. They have been left as they are. Reopen the app to try again, or use another folder.";

export function indexKey(collection: Collection, folderId: string): string {
  return `${collection}:${folderId}`;
}

/** The folder that an index or its copy belongs to. */
export function folderOfKey(key: string): string | undefined {
  const [collection, folderId] = key.replace(COPY_PREFIX, "").split(":");
  return (COLLECTIONS as readonly string[]).includes(collection) ? folderId : undefined;
}

/** Each exists even while it is empty. A folder that could not be read gives none. */
export function indexesOf({ folders, contentsByFolder, settings, setAside }: Catalog): Index[] {
  return [
    ...folders.flatMap(({ id }) => {
      const contents = contentsByFolder[id];
      return contents ? COLLECTIONS.map((name): Index => [indexKey(name, id), contents[name]]) : [];
    }),
    ["settings", settings],
    ["set-aside", setAside],
    ["folders", folders],
  ];
}

/** The keys of these folders and their items, and of what is set aside. */
export function keysInUse(
  { contentsByFolder, setAside }: Catalog,
  folderIds: readonly string[] = Object.keys(contentsByFolder),
): Set<string> {
  const present = folderIds.filter((id) => id in contentsByFolder);
  const indexes = present.flatMap((id) => COLLECTIONS.map((name) => indexKey(name, id)));
  return new Set([
    ...indexes.flatMap((key) => [COPY_PREFIX + key, key]),
    ...present.flatMap((id) => bulkOf(contentsByFolder[id])).flatMap(bulkKeys),
    ...setAside.flatMap(({ keys }) => keys),
  ]);
}

/** The indexes that must be written, and the keys that then serve nothing. */
export function differences(
  before: Catalog,
  after: Catalog,
): { indexes: Index[]; obsolete: string[] } {
  const old = new Map(indexesOf(before));
  const changed = Object.keys({ ...before.contentsByFolder, ...after.contentsByFolder }).filter(
    (id) => before.contentsByFolder[id] !== after.contentsByFolder[id],
  );
  const inUse = keysInUse(after, changed);
  return {
    indexes: indexesOf(after).filter(([key, content]) => old.get(key) !== content),
    obsolete: [...keysInUse(before, changed)].filter((key) => !inUse.has(key)),
  };
}

/** With exactly these folders. A new one is empty. */
export function withFolders(catalog: Catalog, listed: readonly Folder[]): Catalog {
  const folders = withActiveFolder(listed);
  const { contentsByFolder: all } = catalog;
  const contents = folders.map(({ id }) => [id, id in all ? all[id] : EMPTY_FOLDER]);
  return { ...catalog, folders, contentsByFolder: Object.fromEntries(contents) };
}

/** The ids are of folders and items, or the first keys of what is set aside. */
export function withoutIds(catalog: Catalog, ids: readonly string[]): Catalog {
  const folders = catalog.folders.filter(({ id }) => !ids.includes(id));
  const setAside = catalog.setAside.filter(({ keys }) => !ids.includes(keys[0]));
  const kept = folders.length < catalog.folders.length ? withFolders(catalog, folders) : catalog;
  return {
    ...kept,
    contentsByFolder: withoutItems(kept.contentsByFolder, ids),
    setAside: setAside.length < catalog.setAside.length ? setAside : catalog.setAside,
  };
}

export function newFolder(name: string, isActive: boolean): Folder {
  return { id: freshId(), name, createdAt: new Date().toISOString(), isActive };
}

/** Exactly one is active, and with no folder left there is a Default one. */
export function withActiveFolder(folders: readonly Folder[]): Folder[] {
  const active = folders.find(({ isActive }) => isActive) ?? folders[0];
  return active
    ? folders.map((folder) => ({ ...folder, isActive: folder === active }))
    : [newFolder("Default", true)];
}

export function activeFolder({ folders }: Catalog): Folder {
  return folders.find(({ isActive }) => isActive) ?? folders[0];
}

/** False only if every folder was read, and none holds a sample or matrix with this id. */
export function mayHoldItem({ contentsByFolder }: Catalog, id: string): boolean {
  return Object.values(contentsByFolder).includes(null) || sourcesById(contentsByFolder).has(id);
}
