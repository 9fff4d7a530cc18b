import { z } from "zod";

import {
  type Folder,
  folderSchema,
  histogramSchema,
  matrixSchema,
  resultSchema,
  sampleSchema,
} from "@/domain/records/index-records";
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/domain/records/settings";
import {
  bulkOf,
  type Collection,
  COLLECTIONS,
  type FolderContents,
  withoutOrphanHistograms,
} from "@/domain/records/folder-contents";
import { Refusal } from "@/domain/refusal";

import { BULK_PREFIX, bulkKeys, freshId } from "@/core/storage/bulk";
import type { TransactionalStore } from "@/core/storage/transactional-store";

const FORMAT_VERSION = 1;

/** Every index in the store, held in memory. It has no sample values. */
export interface Catalog {
  readonly folders: readonly Folder[];
  readonly settings: Settings;
  /** By folder id; null for a folder that could not be read. */
  readonly contentsByFolder: Readonly<Record<string, FolderContents | null>>;
}

export const UNREADABLE_FOLDER =
  "This folder’s contents could not be read. They have been left as they are. Reopen the app to try again, or use another folder.";

const foldersSchema = z
  .array(folderSchema)
  .refine((folders) => folders.filter(({ isActive }) => isActive).length === 1);

export function indexKey(collection: Collection, folderId: string): string {
  return `${collection}:${folderId}`;
}

export function keysOfFolder(folderId: string, contents: FolderContents | null): string[] {
  const indexes = COLLECTIONS.map((collection) => indexKey(collection, folderId));
  return contents ? indexes.concat(bulkOf(contents).flatMap(bulkKeys)) : indexes;
}

export function newFolder(name: string, isActive: boolean): Folder {
  return { id: freshId(), name, createdAt: new Date().toISOString(), isActive };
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

function isItemKey(key: string): boolean {
  return key.startsWith(BULK_PREFIX) || COLLECTIONS.some((name) => key.startsWith(`${name}:`));
}

async function readContents(
  storage: TransactionalStore,
  folderId: string,
): Promise<FolderContents | null> {
  const read = async <T>(collection: Collection, record: z.ZodType<T>): Promise<T[]> =>
    (await storage.readIndex(indexKey(collection, folderId), z.array(record).parse)) ?? [];
  try {
    return withoutOrphanHistograms({
      samples: await read("samples", sampleSchema),
      matrices: await read("matrices", matrixSchema),
      results: await read("results", resultSchema),
      histograms: await read("histograms", histogramSchema),
    });
  } catch {
    return null;
  }
}

async function readFolders(storage: TransactionalStore, hasItems: boolean): Promise<Folder[]> {
  const version = await storage.readIndex("format", z.int().min(1).parse);
  if (version !== null && version > FORMAT_VERSION) {
    throw new Refusal(
      "Your data was saved by a newer version of this app. It has been left as it is. Update the app to open it.",
    );
  }
  const stored = await storage.readIndex("folders", foldersSchema.parse);
  if (stored) {
    return stored;
  }
  if (hasItems) {
    throw new Refusal("The list of folders is missing. Your other data has been left as it is.");
  }
  const folders = [newFolder("Default", true)];
  await storage.commit({
    indexes: [
      ["format", FORMAT_VERSION],
      ["folders", folders],
    ],
  });
  return folders;
}

/** Reads every index, and only if all of them were readable sweeps away orphaned keys. */
export async function readCatalog(storage: TransactionalStore): Promise<Catalog> {
  const itemKeys = (await storage.keys()).filter(isItemKey);
  const folders = await readFolders(storage, itemKeys.length > 0);
  const settings = (await storage.readIndex("settings", settingsSchema.parse)) ?? DEFAULT_SETTINGS;
  const contentsByFolder = await Promise.all(folders.map(({ id }) => readContents(storage, id)));
  if (!contentsByFolder.includes(null)) {
    const live = new Set(folders.flatMap(({ id }, i) => keysOfFolder(id, contentsByFolder[i])));
    await storage.discard(itemKeys.filter((key) => !live.has(key)));
  }
  return {
    folders,
    settings,
    contentsByFolder: Object.fromEntries(folders.map(({ id }, i) => [id, contentsByFolder[i]])),
  };
}
