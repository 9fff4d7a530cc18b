import { z } from "zod";

import { bulkKeys, freshId } from "@/core/storage/bulk";
import { COPY_PREFIX } from "@/core/storage/index-copy";
import {
  bulkOf,
  type Collection,
  COLLECTIONS,
  EMPTY_FOLDER,
  type FolderContents,
} from "@/domain/records/folder-contents";
import type { Folder } from "@/domain/records/index-records";
import type { Settings } from "@/domain/records/settings";

/** Damaged data that is kept, though the app cannot open it. */
export const setAsideSchema = z.object({ label: z.string(), keys: z.array(z.string()) });
export type SetAside = z.infer<typeof setAsideSchema>;

/** Every index in the store, held in memory. It has no sample values. */
export interface Catalog {
  readonly folders: readonly Folder[];
  readonly settings: Settings;
  /** By folder id; null for a folder that could not be read. */
  readonly contentsByFolder: Readonly<Record<string, FolderContents | null>>;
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

/** All four indexes of a folder, which exist even while they are empty. */
export function folderIndexes(folderId: string, contents: FolderContents): [string, unknown][] {
  return COLLECTIONS.map((collection) => [indexKey(collection, folderId), contents[collection]]);
}

export function keysOfFolder(folderId: string, contents: FolderContents | null): string[] {
  const indexes = COLLECTIONS.map((collection) => indexKey(collection, folderId));
  return [
    ...indexes.flatMap((key) => [COPY_PREFIX + key, key]),
    ...bulkOf(contents ?? EMPTY_FOLDER).flatMap(bulkKeys),
  ];
}

/** The keys of every folder and item, and of what is set aside. */
export function keysInUse({ folders, contentsByFolder, setAside }: Catalog): Set<string> {
  return new Set([
    ...folders.flatMap(({ id }) => keysOfFolder(id, contentsByFolder[id])),
    ...setAside.flatMap(({ keys }) => keys),
  ]);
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
  return Object.values(contentsByFolder).some(
    (contents) =>
      !contents || [...contents.samples, ...contents.matrices].some((item) => item.id === id),
  );
}
