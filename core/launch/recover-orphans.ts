import { type Catalog, newFolder } from "@/core/library/catalog";
import { matrixRecord, newItem, resultRecord, sampleRecord } from "@/core/library/new-records";
import { parseStoredReport } from "@/core/migration/upgrade-report";
import { numbersIn } from "@/core/storage/bulk";
import { MAX_ITEMS } from "@/domain/limits";
import { counted } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import { fingerprint } from "@/domain/records/fingerprint";
import { bulkOf, EMPTY_FOLDER, type FolderContents } from "@/domain/records/folder-contents";
import type { BulkRef } from "@/domain/records/index-records";
import { correlationsSchema } from "@/domain/records/matrix";
import { claimName, namesOf } from "@/domain/records/names";
import { savedHistogramSchema } from "@/domain/records/saved-histogram";
import { DEFAULT_SETTINGS } from "@/domain/records/settings";

import type { StoreScan } from "./read-catalog";

const RECOVERED = "Recovered";

interface Orphan {
  readonly ref: BulkRef;
  readonly keys: readonly string[];
}

function groupByBulk(keys: readonly string[]): Orphan[] {
  const byId = new Map<string, string[]>();
  for (const key of keys) {
    const id = key.split(":")[1];
    byId.set(id, [...(byId.get(id) ?? []), key]);
  }
  return [...byId].map(([id, own]) => ({ ref: { id, parts: own.length }, keys: own }));
}

/** A sample's blank rows are stored as a list of numbers too. */
function couldBeGaps(numbers: readonly number[]): boolean {
  const least = (i: number): number =>
    i % 2 === 1 ? 1 : i === 0 ? 0 : numbers[i - 2] + numbers[i - 1] + 1;
  return numbers.length % 2 === 0 && numbers.every((x, i) => Number.isInteger(x) && x >= least(i));
}

/** Adds the item that this bulk must have belonged to, told by its shape. Throws if none did. */
function withRecovered(
  contents: FolderContents,
  parts: unknown[],
  { item, name }: { item: ReturnType<typeof newItem>; name: string | undefined },
): FolderContents {
  const { samples, matrices, results, histograms } = contents;
  const named = (kind: string, siblings: FolderContents["samples" | "matrices"]): string =>
    claimName(name ?? `${RECOVERED} ${kind}`, namesOf(siblings));
  if (Array.isArray(parts[0])) {
    const values = numbersIn(parts);
    const sample = sampleRecord(item, {
      name: named(couldBeGaps(values) ? "sample or row numbers" : "sample", samples),
      values,
    });
    return { ...contents, samples: [...samples, sample] };
  }
  const stored = { fingerprint: fingerprint(parts[0]), sourceFingerprint: null };
  const matrix = correlationsSchema.safeParse(parts[0]).data;
  if (matrix) {
    const record = matrixRecord(item, { ...matrix, name: named("matrix", matrices) });
    return { ...contents, matrices: [...matrices, { ...record, fingerprint: stored.fingerprint }] };
  }
  const binCount = savedHistogramSchema.safeParse(parts[0]).data?.counts.length;
  if (binCount !== undefined) {
    const record = { ...item, ...stored, sampleId: null, sourceName: RECOVERED, binCount };
    return { ...contents, histograms: [...histograms, record] };
  }
  const result = resultRecord(item, parseStoredReport(parts[0]), DEFAULT_SETTINGS.decimals);
  return { ...contents, results: [...results, { ...result, ...stored }] };
}

async function recoverIntoFolder(
  { storage, reader }: StoreScan,
  catalog: Catalog,
  orphans: readonly Orphan[],
): Promise<Catalog> {
  const folder = newFolder(claimName(RECOVERED, namesOf(catalog.folders)), false);
  const unread: string[] = [];
  let contents = EMPTY_FOLDER;
  for (const { ref, keys: own } of orphans) {
    const found = { item: newItem(folder.id, ref), name: reader.names.get(ref.id) };
    contents = await storage
      .readBulk([ref], (parts) => withRecovered(contents, parts, found))
      .catch(() => (unread.push(...own), contents));
  }
  const count = bulkOf(contents).length;
  const setAside = [
    ...catalog.setAside,
    ...(unread.length > 0 ? [{ label: "Data that belongs to no item", keys: unread }] : []),
  ];
  if (count === 0) {
    return { ...catalog, setAside };
  }
  reader.notes.push(
    `The folder ${quoted(folder.name)} has ${counted(count, "item")} that no list held.`,
  );
  return {
    ...catalog,
    setAside,
    folders: [...catalog.folders, folder],
    contentsByFolder: { ...catalog.contentsByFolder, [folder.id]: contents },
  };
}

/**
 * Gives bulk that no record points at a record again, in a folder of its own. What cannot be read
 * as an item is set aside. Nothing is deleted.
 */
export async function recoverOrphans(
  reading: StoreScan,
  catalog: Catalog,
  keys: readonly string[],
): Promise<Catalog> {
  const orphans = groupByBulk(keys);
  let recovered = catalog;
  for (let from = 0; from < orphans.length; from += MAX_ITEMS) {
    recovered = await recoverIntoFolder(reading, recovered, orphans.slice(from, from + MAX_ITEMS));
  }
  return recovered;
}
