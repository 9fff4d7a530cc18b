import type { FolderContents } from "@/domain/records/folder-contents";
import type { GroupColumnRecord, SampleRecord } from "@/domain/records/index-records";
import { type SampleColumn } from "@/domain/tables/column";
import { groupsOfCodes } from "@/domain/tables/groups";

/** What a sample can be grouped by: a group column, or a sample of whole-number codes. */
export type Grouping = GroupColumnRecord | SampleRecord;

const usedCount = ({ n, excluded }: SampleRecord): number => n - excluded.length;

/** Whole numbers have a whole sum, which rules out most measurements without reading them. */
function hasWholeSum(record: SampleRecord): boolean {
  const sum = record.mean * usedCount(record);
  return Math.abs(sum - Math.round(sum)) <= 1e-9 + 1e-13 * Math.abs(sum);
}

/** The other columns of the sample's table that are worth reading for codes. */
export function possibleCodeColumns(
  { samples }: FolderContents,
  sample: SampleRecord,
): SampleRecord[] {
  return samples.filter(
    (other) =>
      sample.tableId !== null &&
      other.tableId === sample.tableId &&
      other.id !== sample.id &&
      !other.derived &&
      hasWholeSum(other),
  );
}

/** Null unless it holds codes. Codes repeat, as row numbers and most short measurements do not. */
export function codeCount(column: SampleColumn): number | null {
  const count = groupsOfCodes(column)?.labels.length;
  return count && 2 * count <= usedCount(column.record) ? count : null;
}
