import {
  type Catalog,
  folderOfKey,
  indexKey,
  newFolder,
  setAsideSchema,
  withActiveFolder,
} from "@/core/library/catalog";
import { finishUpgrade, upgradeRecord, upgradeSettings } from "@/core/migration/upgrade-record";
import { parseJson } from "@/core/storage/parse-json";
import type { TransactionalStore } from "@/core/storage/transactional-store";
import { quoted } from "@/domain/numbers/token";
import {
  bulkOf,
  type Collection,
  EMPTY_FOLDER,
  type FolderContents,
} from "@/domain/records/folder-contents";
import { type Folder, folderSchema } from "@/domain/records/index-records";
import { claimName, namesOf } from "@/domain/records/names";
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/domain/records/settings";

import type { IndexReader } from "./index-reader";

/** What launch has found in storage, before a library is built from it. */
export interface StoreScan {
  readonly storage: TransactionalStore;
  readonly reader: IndexReader;
  readonly keys: readonly string[];
  /** The ids of what is deleted, though an index may still list it. */
  readonly deleted: readonly string[];
}

async function readFolderContents(
  { storage, reader, deleted }: StoreScan,
  { id, name }: Folder,
): Promise<FolderContents> {
  // The lists of a deleted folder may be gone already.
  const listsSince = deleted.includes(id) ? Infinity : 2;
  const read = <Name extends Collection>(
    collection: Name,
  ): Promise<FolderContents[Name][number][]> =>
    reader.list(indexKey(collection, id), {
      label: `list of ${collection} in ${quoted(name)}`,
      since: Math.max(listsSince, collection === "tables" ? 3 : 2),
      parse: async (json) => ({
        ...(await upgradeRecord(collection, json, (refs) =>
          storage.readBulk(refs, (parts) => parts),
        )),
        folderId: id,
      }),
    });
  return {
    tables: await read("tables"),
    samples: await read("samples"),
    matrices: await read("matrices"),
    results: await read("results"),
    histograms: await read("histograms"),
  };
}

async function readSettings({ reader }: StoreScan): Promise<Settings> {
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
export async function readCatalog(reading: StoreScan, distrust: boolean): Promise<Catalog> {
  const { reader, keys } = reading;
  const listed = await reader.list("folders", {
    label: "list of folders",
    parse: async (record) => folderSchema.parse(record),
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
    contentsByFolder:
      folders.length > 0 ? finishUpgrade(contentsByFolder) : { [all[0].id]: EMPTY_FOLDER },
    settings: await readSettings(reading),
    setAside: await reader.list("set-aside", {
      label: "list of damaged data",
      parse: async (record) => setAsideSchema.parse(record),
    }),
  };
}
