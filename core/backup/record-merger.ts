import type { Catalog } from "@/core/library/catalog";
import { type Bulk, freshId } from "@/core/storage/bulk";
import {
  type Collection,
  COLLECTIONS,
  EMPTY_FOLDER,
  type FolderContents,
  type ItemRecord,
  withoutLostSources,
  withStaleDependants,
} from "@/domain/records/folder-contents";
import type { BulkRef } from "@/domain/records/index-records";
import { claimName } from "@/domain/records/names";
import { sameValues } from "@/domain/same-values";

import { type ItemLine, itemLines } from "./backup-format";
import { type ByteRange, readRange } from "./file-lines";
import type { Backup, BackupItem } from "./read-backup";
import { restoredRef } from "./twins";

/** Turns a backup's items into records of this device, and gathers the bulk to be written. */
export class RecordMerger {
  readonly bulk: Bulk[] = [];
  /** The id that each of the backup's items has on this device. */
  private readonly ids = new Map<string, string>();

  constructor(
    private readonly backup: Backup,
    catalog: Catalog,
  ) {
    const all = Object.values(catalog.contentsByFolder).flatMap((contents) =>
      itemLines(contents ?? EMPTY_FOLDER),
    );
    const taken = new Set(all.map(({ record }) => record.id));
    for (const { item, twin } of backup.items) {
      const { id } = item.record;
      this.ids.set(id, twin?.id ?? (taken.has(id) ? freshId() : id));
    }
    // A source that the backup lacks must not be mistaken for one on this device.
    taken.forEach((id) => this.ids.has(id) || this.ids.set(id, freshId()));
  }

  merge(contents: FolderContents, items: readonly BackupItem[], folderId: string): FolderContents {
    const lists = COLLECTIONS.map((type) => {
      const own = items.filter(({ item }) => item.type === type);
      return [type, this.mergeList(contents[type], own, folderId)];
    });
    const merged = Object.fromEntries(lists) as FolderContents;
    // A twin with other exclusions gives other results than the backup's sample did.
    const outdated = items.flatMap(({ item, twin }) => {
      const here = twin && contents.samples.find(({ id }) => id === twin.id);
      return here && item.type === "samples" && !sameValues(here.excluded, item.record.excluded)
        ? here.id
        : [];
    });
    const marked = withoutLostSources(outdated.reduce(withStaleDependants, merged));
    const withOwnMarks = (type: Collection): ItemRecord[] =>
      marked[type].map((record, i) => (i < contents[type].length ? merged[type][i] : record));
    return Object.fromEntries(
      COLLECTIONS.map((type) => [type, withOwnMarks(type)]),
    ) as unknown as FolderContents;
  }

  private mergeList(
    here: readonly ItemRecord[],
    items: readonly BackupItem[],
    folderId: string,
  ): ItemRecord[] {
    const damaged = new Map(
      items.flatMap((one) => (one.twin?.isDamaged ? [[one.twin.id, one] as const] : [])),
    );
    const names = new Set(here.flatMap((record) => ("name" in record ? record.name : [])));
    const kept = here.map((record) => {
      const mend = damaged.get(record.id);
      return mend ? { ...record, ...this.copyBulk(mend) } : record;
    });
    const added = items
      .filter(({ twin }) => twin === null)
      .map((one) => {
        const { record } = one.item;
        const name = "name" in record &&
          names.has(record.name) && { name: claimName(record.name, names) };
        names.add("name" in record ? record.name : "");
        return {
          ...record,
          ...name,
          ...this.links(one.item),
          ...this.copyBulk(one),
          id: this.idOf(record.id),
          folderId,
        };
      });
    return [...kept, ...added];
  }

  private idOf(id: string): string {
    return this.ids.get(id) ?? id;
  }

  private links({ type, record }: ItemLine): object {
    switch (type) {
      case "matrices":
        return { sourceSampleIds: record.sourceSampleIds.map((id) => this.idOf(id)) };
      case "results":
        return {
          sources: record.sources.map((source) => ({ ...source, id: this.idOf(source.id) })),
        };
      case "histograms":
        return { sampleId: record.sampleId && this.idOf(record.sampleId) };
      case "samples":
        return {};
    }
  }

  private copyBulk({ item, parts, gapParts }: BackupItem): {
    bulk: BulkRef;
    gaps?: BulkRef | null;
  } {
    const copy = (from: BulkRef, ranges: readonly ByteRange[]): BulkRef => {
      const ref = restoredRef(from);
      this.bulk.push({ ref, part: (index) => readRange(this.backup.file, ranges[index]) });
      return ref;
    };
    const bulk = copy(item.record.bulk, parts);
    return item.type === "samples"
      ? { bulk, gaps: item.record.gaps && copy(item.record.gaps, gapParts) }
      : { bulk };
  }
}
