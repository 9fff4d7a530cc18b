import type { Pace } from "@/core/pacing";
import { type BulkReader, parseGroups, parseValues, readContent } from "@/core/storage/content";
import { quoted } from "@/domain/numbers/token";
import type { ContentsByFolder } from "@/domain/records/folder-contents";
import type {
  BulkRef,
  GroupColumnRecord,
  SampleRecord,
  TableRecord,
} from "@/domain/records/index-records";
import { sourcesById } from "@/domain/records/sources";
import { tableOfSample } from "@/domain/records/tables";
import { Refusal } from "@/domain/refusal";
import type { Columns } from "@/domain/tables/alignment";
import {
  type PackedValues,
  type SampleColumn,
  sampleColumn,
  unpackCells,
} from "@/domain/tables/column";
import { type GroupColumn, withRowCount } from "@/domain/tables/groups";

import type { Library, Snapshot } from "./library";

export interface ColumnLoading {
  readonly pace?: Pace;
  /** An earlier reading. What is unchanged in it is not read again. */
  readonly earlier?: Columns;
}

export function columnRecord(all: ContentsByFolder, id: string): SampleRecord | GroupColumnRecord {
  const record = sourcesById(all).get(id);
  if (!record || "k" in record) {
    throw new Refusal("That item has been deleted.");
  }
  return record;
}

export function tableOfGroups(all: ContentsByFolder, groupsId: string): TableRecord | undefined {
  return Object.values(all)
    .flatMap((contents) => contents?.tables ?? [])
    .find(({ groups }) => groups.some(({ id }) => id === groupsId));
}

/** The screens of one sample lie on each other, and share one reading of it. */
let lastRead: { bulk: BulkRef; packed: PackedValues } | undefined;

/** The sample's values, if they were the last to be read. */
export function packedAtHand({ bulk }: SampleRecord): PackedValues | undefined {
  return lastRead?.bulk === bulk ? lastRead.packed : undefined;
}

export async function readPacked(storage: BulkReader, record: SampleRecord): Promise<PackedValues> {
  const packed = packedAtHand(record) ?? (await readContent(storage, record, parseValues));
  lastRead = { bulk: record.bulk, packed };
  return packed;
}

export async function readSampleColumn(
  { catalog, storage }: Snapshot,
  record: SampleRecord,
  earlier?: SampleColumn,
): Promise<SampleColumn> {
  const rowCount = tableOfSample(catalog.contentsByFolder, record)?.rowCount ?? record.n;
  if (earlier?.record.bulk.id === record.bulk.id && earlier.cells.length === rowCount) {
    return earlier.record === record ? earlier : sampleColumn(record, earlier.cells);
  }
  return sampleColumn(record, unpackCells(await readPacked(storage, record), rowCount));
}

export async function readGroupColumn(
  { catalog, storage }: Snapshot,
  record: GroupColumnRecord,
  earlier?: GroupColumn,
): Promise<GroupColumn> {
  const rowCount = tableOfGroups(catalog.contentsByFolder, record.id)?.rowCount ?? 0;
  if (earlier?.record === record && earlier.codes.length === rowCount) {
    return earlier;
  }
  return { record, ...withRowCount(await readContent(storage, record, parseGroups), rowCount) };
}

/** Samples and group columns by their ids, each with all the rows of its table. */
export async function readColumns(
  snapshot: Snapshot,
  ids: readonly string[],
  { pace, earlier }: ColumnLoading = {},
): Promise<Columns> {
  const samples: SampleColumn[] = [];
  const groups: GroupColumn[] = [];
  const oldSamples = new Map(earlier?.samples.map((column) => [column.record.id, column]));
  const oldGroups = new Map(earlier?.groups.map((column) => [column.record.id, column]));
  for (const [done, id] of ids.entries()) {
    const record = columnRecord(snapshot.catalog.contentsByFolder, id);
    await pace?.(done / ids.length);
    try {
      if ("n" in record) {
        samples.push(await readSampleColumn(snapshot, record, oldSamples.get(id)));
      } else {
        groups.push(await readGroupColumn(snapshot, record, oldGroups.get(id)));
      }
    } catch (cause) {
      throw new Refusal(`${quoted(record.name)} could not be read. It has been left as it is.`, {
        cause,
      });
    }
  }
  return { samples, groups };
}

/** The one way in which an analysis of several columns gets them. */
export function loadColumns(
  library: Library,
  ids: readonly string[],
  loading?: ColumnLoading,
): Promise<Columns> {
  return library.inspect((snapshot) => readColumns(snapshot, ids, loading));
}
