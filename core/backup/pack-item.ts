import { newItem, sampleRecord } from "@/core/library/new-records";
import { bulkKeys, freshId, numbersIn } from "@/core/storage/bulk";
import { type BulkReader, checkedContent, parseAny } from "@/core/storage/content";
import { parseJson } from "@/core/storage/parse-json";
import {
  bulkRefsOf,
  type ContentRecord,
  contentRecordsOf,
  type ItemRecord,
} from "@/domain/records/folder-contents";
import type { SampleRecord } from "@/domain/records/index-records";
import { claimName } from "@/domain/records/names";

export interface PackedItem {
  /** Null if nothing of it can be read. */
  readonly record: ItemRecord | null;
  /** The stored texts, as they are. */
  readonly parts: readonly string[];
  /** The names of what is damaged. */
  readonly lost: readonly string[];
}

interface Part {
  readonly text: string;
  readonly json: unknown;
}

function nameOf(record: ContentRecord): string {
  if ("sourceName" in record) {
    return `Histogram of ${record.sourceName}`;
  }
  return "title" in record ? record.title : record.name;
}

function isIntact(record: ContentRecord, parts: readonly Part[]): boolean {
  try {
    return !!checkedContent(
      parts.map(({ json }) => json),
      record,
      parseAny,
    );
  } catch {
    return false;
  }
}

/** The values that are left of a damaged sample, as a sample of their own, with no rows. */
function remainsOf(sample: SampleRecord, all: readonly Part[]): Omit<PackedItem, "lost"> {
  const parts = all
    .slice(0, sample.bulk.parts)
    .filter(({ json }) => Array.isArray(json) && json.every(Number.isFinite));
  const values = numbersIn(parts.map(({ json }) => json));
  const name = `${values.length < sample.n ? "Part of" : "Unchecked copy of"} ${sample.name}`;
  const item = newItem(sample.folderId, { id: freshId(), parts: parts.length });
  try {
    const record = sampleRecord(item, { name: claimName(name, new Set()), values });
    return { record, parts: parts.map(({ text }) => text) };
  } catch {
    return { record: null, parts: [] };
  }
}

/** A table goes without a group column that is damaged. */
export async function packItem(
  storage: BulkReader,
  item: ItemRecord,
  breathe: () => Promise<void>,
): Promise<PackedItem> {
  const read: { record: ContentRecord; parts: Part[]; isWhole: boolean }[] = [];
  for (const record of contentRecordsOf(item)) {
    const parts: Part[] = [];
    for (const key of bulkRefsOf(record).flatMap(bulkKeys)) {
      const text = await storage.text(key).catch(() => null);
      parts.push({ text: (text ?? "").replace(/[\r\n]/g, " "), json: parseJson(text) });
      await breathe();
    }
    read.push({ record, parts, isWhole: isIntact(record, parts) });
  }
  const whole = read.filter(({ isWhole }) => isWhole);
  const lost = read.filter(({ isWhole }) => !isWhole).map(({ record }) => nameOf(record));
  const parts = whole.flatMap((one) => one.parts.map(({ text }) => text));
  if ("groups" in item) {
    const groups = item.groups.filter((_, i) => read[i].isWhole);
    return { record: { ...item, groups }, parts, lost };
  }
  if (lost.length > 0 && "excluded" in item) {
    return { ...remainsOf(item, read[0].parts), lost };
  }
  return { record: lost.length > 0 ? null : item, parts, lost };
}
