import { z } from "zod";

import {
  type Catalog,
  differences,
  folderOfKey,
  indexesOf,
  keysInUse,
  withoutIds,
} from "@/core/library/catalog";
import { bulkKeys, freshId, isBulkKey } from "@/core/storage/bulk";
import { COPY_PREFIX, FORMAT_VERSION, openCopy } from "@/core/storage/index-copy";
import type { KeyValueStore } from "@/core/storage/key-value-store";
import { parseJson } from "@/core/storage/parse-json";
import { isSameJson } from "@/core/storage/same-json";
import {
  indexWrites,
  succeeds,
  TransactionalStore,
  type Write,
} from "@/core/storage/transactional-store";
import { FORMAT_KEY, RECOVERY_MARK, UNFINISHED } from "@/core/storage/write-order";
import { Refusal } from "@/domain/refusal";

import { IndexReader } from "./index-reader";
import { readCatalog, type StoreScan } from "./read-catalog";
import { recoverOrphans } from "./recover-orphans";

const NEWER_FORMAT =
  "Your data was saved by a newer version of this app. It has been left as it is. Update the app to open it.";

export interface OpenStore {
  readonly storage: TransactionalStore;
  readonly catalog: Catalog;
  /** What the user should know of damage that was found. */
  readonly notes: readonly string[];
  /** Set if nothing may be written. */
  readonly refusal: string | null;
}

function textOf(storage: TransactionalStore, key: string): Promise<string | null> {
  return storage.readIndex(key).catch(() => null);
}

/** The copy of the folder list has a checksum and the format key has none. Null for an empty store. */
async function storedFormat(
  storage: TransactionalStore,
  keys: readonly string[],
): Promise<number | null> {
  const copied = openCopy((await textOf(storage, `${COPY_PREFIX}folders`)) ?? "")?.format;
  const stated = z
    .int()
    .min(1)
    .safeParse(parseJson(await textOf(storage, FORMAT_KEY))).data;
  const isOurs = (key: string): boolean =>
    key === "folders" || isBulkKey(key) || !!folderOfKey(key);
  return copied ?? stated ?? (keys.some(isOurs) ? 1 : null);
}

/** The writes that make the store hold this catalog. What could not be read is left alone. */
async function repairs({ storage, reader }: StoreScan, catalog: Catalog): Promise<Write[]> {
  const wanted: Write[] = [[FORMAT_KEY, String(FORMAT_VERSION)]];
  for (const [key, content] of indexesOf(catalog).filter(([one]) => !reader.failed.has(one))) {
    // A schema puts fields in its own order, which is no reason to write them again.
    const stored = parseJson(await textOf(storage, key));
    wanted.push(...indexWrites([key, isSameJson(stored, content) ? stored : content]));
  }
  const found = await Promise.all(wanted.map(([key]) => textOf(storage, key)));
  return wanted.filter(([, text], i) => found[i]?.trimEnd() !== text);
}

/** Keeps the damaged texts under keys of their own. */
function withDamageKept({ storage, reader }: StoreScan, catalog: Catalog): Catalog {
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

interface Opening extends StoreScan {
  readonly catalog: Catalog;
  /** An index may have lost records, so an orphan may be the user's data. */
  readonly inDoubt: boolean;
  readonly isNewer: boolean;
}

async function readStore(storage: TransactionalStore, salvage: boolean): Promise<Opening> {
  const tolerate = <T>(job: Promise<readonly T[]>): Promise<readonly T[]> =>
    salvage ? job.catch(() => []) : job;
  const keys = await tolerate(storage.keys());
  const deleted = await tolerate(storage.resume(keys));
  const format = await storedFormat(storage, keys);
  const isUnfinished = keys.includes(UNFINISHED);
  const reader = new IndexReader(storage, { format, isUnfinished, salvage });
  const reading = { storage, reader, keys, deleted };
  // Format 1 has no copies to vouch for its indexes.
  const distrust = salvage || format === 1 || keys.includes(RECOVERY_MARK);
  const catalog = await readCatalog(reading, distrust);
  const inDoubt = distrust || (format !== null && reader.isInDoubt);
  const isNewer = Math.max(format ?? 0, reader.newestFormat) > FORMAT_VERSION;
  return { ...reading, catalog, inDoubt, isNewer };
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
  const { storage, reader, keys, deleted, inDoubt, isNewer } = opening;
  if (isNewer && !salvage) {
    throw new Refusal(NEWER_FORMAT);
  }
  const found = inDoubt ? await recover(opening) : opening.catalog;
  const catalog = deleted.length > 0 ? withoutIds(found, deleted) : found;
  storage.owe(await repairs(opening, catalog));
  if (!salvage) {
    // A deletion that was cut off frees its room first, as the repairs may need it.
    await storage.discard(deleted.length > 0 ? differences(found, catalog).obsolete : []);
    if ((await succeeds(storage.settle())) && isWhole(catalog)) {
      await storage.discard([...orphansOf(catalog, keys), ...(inDoubt ? [RECOVERY_MARK] : [])]);
    }
  }
  return { storage, catalog, notes: reader.notes, refusal: isNewer ? NEWER_FORMAT : null };
}
