// A backup's item has a twin on this device if one there holds the same, and has either the same
// origin, in any folder, or the same name in the folder that the backup's would join.
import { freshId } from "@/core/storage/bulk";
import {
  allItems,
  contentLineage,
  type ContentRecord,
  contentRecordsOf,
  type ContentsByFolder,
} from "@/domain/records/folder-contents";
import { lineageOf } from "@/domain/records/index-records";
import { sourceIdsOf } from "@/domain/records/sources";
import { sameValues } from "@/domain/same-values";

interface Placed {
  readonly record: ContentRecord;
  /** On this device. */
  readonly folderId: string;
  readonly tableId: string | null;
}

export interface Twins {
  /** The id that each of the backup's items and group columns has, or gets, on this device. */
  readonly idOf: (id: string) => string;
  /** The backup's ids of those that are already here. */
  readonly present: ReadonlySet<string>;
}

function placedIn(all: ContentsByFolder, homeOf: (folderId: string) => string): Placed[] {
  return allItems(all).flatMap((item) => {
    const tableId = "groups" in item ? item.id : "tableId" in item ? item.tableId : null;
    return contentRecordsOf(item).map((record) => ({
      record,
      folderId: homeOf(item.folderId),
      tableId,
    }));
  });
}

function grouped(all: readonly Placed[], keysOf: (one: Placed) => string[]): Map<string, Placed[]> {
  const byKey = new Map<string, Placed[]>();
  for (const one of all) {
    for (const key of keysOf(one)) {
      byKey
        .set(key, byKey.get(key) ?? [])
        .get(key)
        ?.push(one);
    }
  }
  return byKey;
}

/** A saved item has no name, and goes by its content. */
function searchKeys({ record, folderId }: Placed): string[] {
  const name = "name" in record ? record.name : record.fingerprint;
  return [record.id, lineageOf(record.bulk), `${folderId} ${name}`];
}

/** Saved items never change, though a backup may hold one in a later form. */
function holdsSame(a: ContentRecord, b: ContentRecord): boolean {
  const byLineage = a.fingerprint === null || b.fingerprint === null || !("name" in a);
  const besides = (record: ContentRecord): string =>
    JSON.stringify(["excluded" in record && record.excluded, "k" in record && record.n]);
  return (
    besides(a) === besides(b) &&
    ((a.fingerprint !== null && a.fingerprint === b.fingerprint) ||
      (byLineage && contentLineage(a) === contentLineage(b)))
  );
}

class TwinFinder implements Twins {
  readonly present = new Set<string>();
  private readonly ids = new Map<string, string>();
  private readonly claimed = new Set<Placed>();
  /** Two tables never become one, which would pair their rows. */
  private readonly claimedTables = new Set<string>();
  private readonly byKey: Map<string, Placed[]>;
  private readonly taken: Set<string>;

  constructor(here: ContentsByFolder) {
    const placed = placedIn(here, (id) => id);
    this.byKey = grouped(placed, searchKeys);
    this.taken = new Set(
      [...allItems(here), ...placed.map(({ record }) => record)].map(({ id }) => id),
    );
  }

  /** A source that the backup lacks keeps its id: its fingerprint will tell if it is the same. */
  readonly idOf = (id: string): string => this.ids.get(id) ?? id;

  /** A table is here only if one table holds the twins of all its columns. */
  joinTable(id: string, columns: readonly Placed[], tableId: string): boolean {
    const twins = new Set<Placed | undefined>();
    for (const column of columns) {
      twins.add(this.candidates(column).find((one) => one.tableId === tableId && !twins.has(one)));
    }
    if (twins.has(undefined) || this.claimedTables.has(tableId)) {
      return false;
    }
    this.claimedTables.add(tableId);
    this.ids.set(id, tableId);
    this.present.add(id);
    [...twins].forEach((twin, i) => this.settle(columns[i], twin));
    return true;
  }

  matchTable(id: string, columns: readonly Placed[]): void {
    const tableIds = this.candidates(columns[0]).flatMap(({ tableId }) => tableId ?? []);
    if (tableIds.some((tableId) => this.joinTable(id, columns, tableId))) {
      return;
    }
    // What the device has of the old table must not depend on a column of the copy.
    const ids = [id, ...columns.map(({ record }) => record.id)];
    if (ids.some((one) => this.taken.has(one))) {
      ids.forEach((one) => this.ids.set(one, freshId()));
    }
  }

  /** Its sources must have been matched before it. */
  matchItem(item: Placed): void {
    const sourceIds = (one: Placed): readonly string[] => sourceIdsOf(one.record);
    const wanted = sourceIds(item).map(this.idOf);
    const twin = this.candidates(item).find(
      (one) =>
        one.tableId === null && ("excluded" in one.record || sameValues(sourceIds(one), wanted)),
    );
    this.settle(item, twin);
  }

  private candidates(item: Placed): Placed[] {
    return searchKeys(item)
      .flatMap((key) => this.byKey.get(key) ?? [])
      .filter((one) => !this.claimed.has(one) && holdsSame(one.record, item.record));
  }

  private settle({ record: { id } }: Placed, twin: Placed | undefined): void {
    this.ids.set(id, twin?.record.id ?? (this.taken.has(id) ? freshId() : id));
    if (twin) {
      this.claimed.add(twin);
      this.present.add(id);
    }
  }
}

const stageOf = ({ record }: Placed): number => ("excluded" in record ? 0 : "k" in record ? 1 : 2);

export function findTwins(
  here: ContentsByFolder,
  backedUp: ContentsByFolder,
  homeOf: (folderId: string) => string,
): Twins {
  const finder = new TwinFinder(here);
  const byTable = grouped(placedIn(backedUp, homeOf), ({ tableId }) => [tableId ?? ""]);
  const columnsOf = (id: string): Placed[] => byTable.get(id) ?? [];
  // A table that is still itself comes first, and then the widest: a narrow one fits many.
  allItems(backedUp)
    .flatMap((item) => ("groups" in item ? item.id : []))
    .filter((id) => !finder.joinTable(id, columnsOf(id), id))
    .sort((a, b) => columnsOf(b).length - columnsOf(a).length)
    .forEach((id) => finder.matchTable(id, columnsOf(id)));
  for (const item of (byTable.get("") ?? []).sort((a, b) => stageOf(a) - stageOf(b))) {
    finder.matchItem(item);
  }
  return finder;
}
