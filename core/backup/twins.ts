import type { Catalog } from "@/core/library/catalog";
import type { BulkReader } from "@/core/library/library";
import { freshId, numbersIn } from "@/core/storage/bulk";
import type { ItemRecord } from "@/domain/records/folder-contents";
import type { BulkRef, Folder } from "@/domain/records/index-records";
import { sameValues } from "@/domain/same-values";

import { type ItemLine, parseContent } from "./backup-format";

/** The item on this device that is the same as a backup's. */
export interface Twin {
  readonly id: string;
  /** Its own data can no longer be read. */
  readonly isDamaged: boolean;
}

export type FindTwin = (item: ItemLine, content: object) => Promise<Twin | null>;

/** Restored bulk keeps its first id before a hyphen, so that a second restore knows it. */
function lineage({ id }: BulkRef): string {
  return id.split("-")[0];
}

export function restoredRef(ref: BulkRef): BulkRef {
  return { id: `${lineage(ref)}-${freshId()}`, parts: ref.parts };
}

/** The folder on this device that a backup's folder joins: the same one, or one of its name. */
export function homeOf(folder: Folder, here: readonly Folder[]): Folder | undefined {
  return here.find(({ id }) => id === folder.id) ?? here.find(({ name }) => name === folder.name);
}

function sameContent(a: object, b: object): boolean {
  return Array.isArray(a) && Array.isArray(b)
    ? sameValues(a, b)
    : JSON.stringify(a) === JSON.stringify(b);
}

/** An item's twin has the same content, and either the same origin or the same name. */
export function twinFinder(
  catalog: Catalog,
  storage: BulkReader,
  backupFolders: readonly Folder[],
): FindTwin {
  const claimed = new Set<string>();
  return async (item, content) => {
    const { type, record } = item;
    const folder = backupFolders.find(({ id }) => id === record.folderId);
    const home = folder && homeOf(folder, catalog.folders);
    const sameOrigin = (other: ItemRecord): boolean => lineage(other.bulk) === lineage(record.bulk);
    const sameName = (other: ItemRecord): boolean =>
      "name" in other && "name" in record && other.name === record.name;
    const siblings: readonly ItemRecord[] = catalog.contentsByFolder[home?.id ?? ""]?.[type] ?? [];
    const candidates = [
      ...siblings.filter(sameOrigin),
      ...siblings.filter((other) => sameName(other) && !sameOrigin(other)),
    ];
    for (const other of candidates.filter(({ id }) => !claimed.has(id))) {
      const stored = await readWhole(storage, { type, record: other } as ItemLine);
      if (stored ? sameContent(stored, content) : sameOrigin(other)) {
        claimed.add(other.id);
        return { id: other.id, isDamaged: stored === null };
      }
    }
    return null;
  };
}

async function readWhole(storage: BulkReader, item: ItemLine): Promise<object | null> {
  try {
    if (item.type === "samples" && item.record.gaps) {
      await storage.readBulk(item.record.gaps, numbersIn);
    }
    return await storage.readBulk(item.record.bulk, (parts) => parseContent(item, parts));
  } catch {
    return null;
  }
}
