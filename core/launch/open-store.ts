import { z } from "zod";

import {
  type Catalog,
  folderOfKey,
  indexesOf,
  keysInUse,
  withoutIds,
} from "@/core/library/catalog";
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
import { FORMAT_KEY, RECOVERY_MARK, UNFINISHED } from "@/core/storage/write-order";
import { Refusal } from "@/domain/refusal";

import { IndexReader, NEWER_FORMAT } from "./index-reader";
import { readCatalog, type Reading } from "./read-catalog";
import { recoverOrphans } from "./recover-orphans";

export interface OpenStore {
  readonly storage: TransactionalStore;
  readonly catalog: Catalog;
  /** What the user should know of damage that was found. */
  readonly notes: readonly string[];
  /** Set if nothing may be written. */
  readonly refusal: string | null;
}

/**
 * The copies have a checksum and the format key has none, so they come first: that of the folder
 * list, which a migration writes last, unless another is newer than this app. Null for an empty store.
 */
async function storedFormat(
  storage: TransactionalStore,
  keys: readonly string[],
): Promise<number | null> {
  const read = (key: string): Promise<string | null> => storage.readIndex(key).catch(() => null);
  const formatOf = async (key: string): Promise<number | undefined> =>
    openCopy((await read(key)) ?? "")?.format;
  const copies = await Promise.all(
    [`${COPY_PREFIX}folders`, `${COPY_PREFIX}settings`].map(formatOf),
  );
  const stated = z
    .int()
    .min(1)
    .safeParse(parseJson(await read(FORMAT_KEY))).data;
  const isOurs = (key: string): boolean =>
    key === "folders" || isBulkKey(key) || !!folderOfKey(key);
  return copies.find(isNewer) ?? copies[0] ?? stated ?? copies[1] ?? (keys.some(isOurs) ? 1 : null);
}

function isNewer(format: number | null | undefined): boolean {
  return (format ?? 0) > FORMAT_VERSION;
}

/** The writes that make the store hold this catalog. What could not be read is left alone. */
async function repairs({ storage, reader }: Reading, catalog: Catalog): Promise<Write[]> {
  const wanted: Write[] = [
    ...indexesOf(catalog).flatMap((index) =>
      reader.failed.has(index[0]) ? [] : indexWrites(index),
    ),
    [FORMAT_KEY, String(FORMAT_VERSION)],
  ];
  const found = await Promise.all(wanted.map(([key]) => storage.readIndex(key).catch(() => null)));
  return wanted.filter(([, text], i) => found[i]?.trimEnd() !== text);
}

/** Keeps the damaged texts under keys of their own. */
function withDamageKept({ storage, reader }: Reading, catalog: Catalog): Catalog {
  const setAside = reader.damaged.map(({ label, text }) => {
    const [key] = bulkKeys({ id: freshId(), parts: 1 });
    storage.owe([[key, text]]);
    return { label, keys: [key] };
  });
  return { ...catalog, setAside: [...catalog.setAside, ...setAside] };
}

function orphansOf(catalog: Catalog, keys: readonly string[]): string[] {
  const inUse = keysInUse(catalog);
  return keys.filter((key) => (isBulkKey(key) || folderOfKey(key)) && !inUse.has(key));
}

interface Opening extends Reading {
  readonly catalog: Catalog;
  readonly deleted: readonly string[];
  /** An index may have lost records, so an orphan may be the user's data. */
  readonly inDoubt: boolean;
  readonly format: number | null;
}

async function readStore(storage: TransactionalStore, salvage: boolean): Promise<Opening> {
  const tolerate = <T>(job: Promise<readonly T[]>): Promise<readonly T[]> =>
    salvage ? job.catch(() => []) : job;
  const keys = await tolerate(storage.keys());
  const deleted = await tolerate(storage.resume(keys));
  const format = await storedFormat(storage, keys);
  if (isNewer(format) && !salvage) {
    throw new Refusal(NEWER_FORMAT);
  }
  const isUnfinished = keys.includes(UNFINISHED);
  const reader = new IndexReader(storage, { format, isUnfinished, salvage });
  const isMarked = salvage || keys.includes(RECOVERY_MARK);
  const catalog = await readCatalog({ storage, reader, keys }, isMarked);
  const inDoubt = isMarked || (format !== null && reader.isInDoubt);
  return { storage, reader, keys, catalog, deleted, inDoubt, format };
}

function isWhole({ contentsByFolder }: Catalog): boolean {
  return !Object.values(contentsByFolder).includes(null);
}

/** Orphans can be told only once every folder has been read. Until then the mark stays. */
async function recover(opening: Opening): Promise<Catalog> {
  opening.storage.owe([[RECOVERY_MARK, "true"]]);
  const catalog = withDamageKept(opening, opening.catalog);
  return isWhole(catalog)
    ? recoverOrphans(opening, catalog, orphansOf(catalog, opening.keys).filter(isBulkKey))
    : catalog;
}

/**
 * Reads the store, migrates and repairs it. If that cannot be written, the app still opens, and the
 * writes are owed. To `salvage` is to read what can be read and write nothing yet.
 */
export async function openStore(store: KeyValueStore, salvage: boolean): Promise<OpenStore> {
  const opening = await readStore(new TransactionalStore(store), salvage);
  const { storage, reader, keys, deleted, inDoubt, format } = opening;
  const found = inDoubt ? await recover(opening) : opening.catalog;
  const catalog = deleted.length > 0 ? withoutIds(found, deleted) : found;
  storage.owe(await repairs(opening, catalog));
  if (!salvage && (await succeeds(storage.settle())) && isWhole(catalog)) {
    await storage.discard([...orphansOf(catalog, keys), ...(inDoubt ? [RECOVERY_MARK] : [])]);
  }
  return { storage, catalog, notes: reader.notes, refusal: isNewer(format) ? NEWER_FORMAT : null };
}
