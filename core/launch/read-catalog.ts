import type { z } from "zod";

import {
  type Catalog,
  folderOfKey,
  indexKey,
  newFolder,
  setAsideSchema,
  withActiveFolder,
} from "@/core/library/catalog";
import { upgradeFolder, upgradeRecord, upgradeSettings } from "@/core/migration/upgrade-record";
import { parseJson } from "@/core/storage/parse-json";
import type { TransactionalStore } from "@/core/storage/transactional-store";
import { quoted } from "@/domain/numbers/token";
import {
  bulkOf,
  type Collection,
  EMPTY_FOLDER,
  type FolderContents,
} from "@/domain/records/folder-contents";
import {
  type BulkRef,
  type Folder,
  folderSchema,
  histogramSchema,
  matrixSchema,
  resultSchema,
  sampleSchema,
} from "@/domain/records/index-records";
import { claimName, namesOf } from "@/domain/records/names";
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/domain/records/settings";

import type { IndexReader } from "./index-reader";

export interface Reading {
  readonly storage: TransactionalStore;
  readonly reader: IndexReader;
  readonly keys: readonly string[];
}

async function readFolderContents(
  { storage, reader }: Reading,
  { id, name }: Folder,
): Promise<FolderContents> {
  const readBulk = <T>(ref: BulkRef, check: (parts: unknown[]) => T): Promise<T | undefined> =>
    storage.readBulk(ref, check).catch(() => undefined);
  const read = <T>(collection: Collection, schema: z.ZodType<T>): Promise<T[]> =>
    reader.list(indexKey(collection, id), {
      label: `list of ${collection} in ${quoted(name)}`,
      parse: async (record) => ({
        ...(schema.safeParse(record).data ??
          schema.parse(await upgradeRecord(collection, record, readBulk))),
        folderId: id,
      }),
    });
  return {
    samples: await read("samples", sampleSchema),
    matrices: await read("matrices", matrixSchema),
    results: await read("results", resultSchema),
    histograms: await read("histograms", histogramSchema),
  };
}

async function readSettings({ reader }: Reading): Promise<Settings> {
  const text = await reader.text("settings").catch(() => null);
  const json = parseJson(text);
  const settings = settingsSchema.safeParse(json).data ?? upgradeSettings(json);
  if (!settings && text !== null) {
    reader.notes.push("The settings were damaged, and are back at their defaults.");
  }
  return settings ?? DEFAULT_SETTINGS;
}

/** Folders that have indexes but no record. They count only if the list may have lost them. */
function unlistedFolders(keys: readonly string[], listed: readonly Folder[]): Folder[] {
  const ids = new Set(keys.flatMap((key) => folderOfKey(key) ?? []));
  listed.forEach(({ id }) => ids.delete(id));
  const taken = namesOf(listed);
  return [...ids].map((id) => ({ ...newFolder(claimName("Recovered folder", taken), false), id }));
}

/** Reads every index. `distrust` says that an earlier launch left damage to be dealt with. */
export async function readCatalog(reading: Reading, distrust: boolean): Promise<Catalog> {
  const { reader, keys } = reading;
  const listed = await reader.list("folders", {
    label: "list of folders",
    parse: async (record) => folderSchema.safeParse(record).data ?? upgradeFolder(record),
  });
  const folders: Folder[] = [];
  const contentsByFolder: Record<string, FolderContents | null> = {};
  const unlisted = distrust || reader.isInDoubt ? unlistedFolders(keys, listed) : [];
  for (const folder of [...listed, ...unlisted]) {
    const contents = await readFolderContents(reading, folder).catch(() => null);
    const isLost = unlisted.includes(folder);
    if (!isLost || !contents || bulkOf(contents).length > 0) {
      folders.push(folder);
      contentsByFolder[folder.id] = contents;
      reader.notes.push(...(isLost ? [`A lost folder is back as ${quoted(folder.name)}.`] : []));
    }
  }
  const all = withActiveFolder(folders);
  return {
    folders: all,
    contentsByFolder: folders.length > 0 ? contentsByFolder : { [all[0].id]: EMPTY_FOLDER },
    settings: await readSettings(reading),
    setAside: await reader.list("set-aside", {
      label: "list of damaged data",
      parse: async (record) => setAsideSchema.parse(record),
    }),
  };
}
