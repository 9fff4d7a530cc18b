import { z } from "zod";

import { type Catalog, folderIndexes, folderOfKey, keysInUse } from "@/core/library/catalog";
import { bulkKeys, freshId, isBulkKey } from "@/core/storage/bulk";
import { COPY_PREFIX, FORMAT_VERSION, openCopy } from "@/core/storage/index-copy";
import type { KeyValueStore } from "@/core/storage/key-value-store";
import { parseJson } from "@/core/storage/parse-json";
import {
  indexWrites,
  succeeds,
  TransactionalStore,
  type Write,
} from "@/core/storage/transactional-store";
import { withoutLostSources } from "@/domain/records/folder-contents";
import { Refusal } from "@/domain/refusal";

import { IndexReader, NEWER_FORMAT } from "./index-reader";
import { readCatalog, type Reading } from "./read-catalog";
import { recoverOrphans } from "./recover-orphans";

/** While this key is there, bulk that no index points at is recovered, never swept. */
const RECOVERY_MARK = "recovery";

export interface OpenStore {
  readonly storage: TransactionalStore;
  readonly catalog: Catalog;
  /** What the user should know of damage that was found. */
  readonly notes: readonly string[];
  /** Set if nothing may be written. */
  readonly refusal: string | null;
}

/** The copy of the folder list says it too, in case the key is lost. Null for an empty store. */
async function storedFormat(
  storage: TransactionalStore,
  keys: readonly string[],
): Promise<number | null> {
  const read = (key: string): Promise<string | null> => storage.readIndex(key).catch(() => null);
  const stated = z
    .int()
    .min(1)
    .safeParse(parseJson(await read("format"))).data;
  const copied = openCopy((await read(`${COPY_PREFIX}folders`)) ?? "")?.format;
  if (stated !== undefined && stated >= (copied ?? 0)) {
    return stated;
  }
  const isOurs = (key: string): boolean =>
    key === "folders" || isBulkKey(key) || !!folderOfKey(key);
  return copied ?? (keys.some(isOurs) ? 1 : null);
}

/** The writes that make the store hold this catalog. The old keys change only after the format. */
async function repairs(
  storage: TransactionalStore,
  { folders, contentsByFolder, settings, setAside }: Catalog,
  isLeftAlone: (key: string) => boolean,
): Promise<Write[]> {
  const indexes: [string, unknown][] = [
    ...folders.flatMap(({ id }) => {
      const contents = contentsByFolder[id];
      return contents ? folderIndexes(id, contents) : [];
    }),
    ["settings", settings],
    ["set-aside", setAside],
    ["folders", folders],
  ];
  const pairs = indexes.flatMap(([key, content]) =>
    isLeftAlone(key) ? [] : [indexWrites(key, content)],
  );
  const wanted: Write[] = [
    ...pairs.map(([copy]) => copy),
    ["format", String(FORMAT_VERSION)],
    ...pairs.map(([, index]) => index),
  ];
  const found = await Promise.all(wanted.map(([key]) => storage.readIndex(key).catch(() => null)));
  return wanted.filter(([, text], i) => found[i]?.trimEnd() !== text);
}

/** Keeps the damaged texts under keys of their own, and makes what lost its source stale. */
function withDamageKept({ storage, reader }: Reading, catalog: Catalog): Catalog {
  const setAside = reader.damaged.map(({ label, text }) => {
    const [key] = bulkKeys({ id: freshId(), parts: 1 });
    storage.owe([[key, text]]);
    return { label, keys: [key] };
  });
  const folders = Object.entries(catalog.contentsByFolder).map(
    ([id, contents]) => [id, contents && withoutLostSources(contents)] as const,
  );
  return {
    ...catalog,
    contentsByFolder: Object.fromEntries(folders),
    setAside: [...catalog.setAside, ...setAside],
  };
}

function orphansOf(catalog: Catalog, keys: readonly string[]): string[] {
  const inUse = keysInUse(catalog);
  return keys.filter((key) => (isBulkKey(key) || folderOfKey(key)) && !inUse.has(key));
}

interface Opening {
  readonly reader: IndexReader;
  readonly keys: readonly string[];
  readonly catalog: Catalog;
  /** An index may have lost records, so an orphan may be the user's data. */
  readonly inDoubt: boolean;
  readonly isMarked: boolean;
  readonly format: number | null;
}

async function readStore(storage: TransactionalStore, salvage: boolean): Promise<Opening> {
  const tolerate = <T>(job: Promise<T>, instead: T): Promise<T> =>
    salvage ? job.catch(() => instead) : job;
  await tolerate(storage.resume(), undefined);
  const keys = await tolerate(storage.keys(), []);
  const format = await storedFormat(storage, keys);
  if (isNewer(format) && !salvage) {
    throw new Refusal(NEWER_FORMAT);
  }
  const reader = new IndexReader(storage, { hasCopies: format !== null && format > 1, salvage });
  const isMarked = salvage || keys.includes(RECOVERY_MARK);
  const catalog = await readCatalog({ storage, reader, keys }, isMarked);
  const inDoubt = isMarked || (format !== null && reader.isInDoubt);
  return { reader, keys, catalog, inDoubt, isMarked, format };
}

function isNewer(format: number | null): boolean {
  return format !== null && format > FORMAT_VERSION;
}

function isWhole({ contentsByFolder }: Catalog): boolean {
  return !Object.values(contentsByFolder).includes(null);
}

/** Orphans can be told only once every folder has been read. Until then the mark stays. */
async function recover(reading: Reading, found: Catalog): Promise<Catalog> {
  reading.storage.owe([[RECOVERY_MARK, "true"]]);
  const catalog = withDamageKept(reading, found);
  return isWhole(catalog)
    ? recoverOrphans(reading, catalog, orphansOf(catalog, reading.keys).filter(isBulkKey))
    : catalog;
}

/** Format 1 with nothing to recover needs no repair, so a full store can stay in it for now. */
function isSoundFormat1({ format, isMarked, reader, catalog, keys }: Opening): boolean {
  return (
    format === 1 &&
    !isMarked &&
    reader.notes.length === 0 &&
    isWhole(catalog) &&
    !orphansOf(catalog, keys).some(isBulkKey)
  );
}

/**
 * Reads the store, migrates and repairs it. If that cannot be written, the app still opens, and the
 * writes are owed. To `salvage` is to read what can be read and write nothing yet.
 */
export async function openStore(store: KeyValueStore, salvage: boolean): Promise<OpenStore> {
  const storage = new TransactionalStore(store);
  const opening = await readStore(storage, salvage);
  const { reader, keys, catalog: found, inDoubt, format } = opening;
  if (isSoundFormat1(opening)) {
    await storage.migrate(await repairs(storage, found, (key) => reader.failed.has(key)));
    return { storage, catalog: found, notes: [], refusal: null };
  }
  const catalog = inDoubt ? await recover({ storage, reader, keys }, found) : found;
  storage.owe(
    await repairs(
      storage,
      catalog,
      (key) => reader.failed.has(key) || (!inDoubt && reader.intact.has(key)),
    ),
  );
  if (!salvage && (await succeeds(storage.settle())) && isWhole(catalog)) {
    await storage.discard([...orphansOf(catalog, keys), ...(inDoubt ? [RECOVERY_MARK] : [])]);
  }
  return { storage, catalog, notes: reader.notes, refusal: isNewer(format) ? NEWER_FORMAT : null };
}
