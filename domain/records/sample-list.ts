import type { FolderContents } from "./folder-contents";
import type { SampleRecord, TableRecord } from "./index-records";

export interface TableHeading {
  readonly id: string;
  readonly table: TableRecord;
  /** Those of its samples that are listed, folded away or not. */
  readonly sampleIds: readonly string[];
  /** All its samples, listed or not. */
  readonly sampleCount: number;
  readonly isOpen: boolean;
}

export type SampleListEntry = SampleRecord | TableHeading;

/** The samples that a search found, and all those of a table that it found only by its own name. */
export function samplesFound(
  { samples }: FolderContents,
  matches: readonly (SampleRecord | TableRecord)[],
): SampleRecord[] {
  const found = new Set<string | null>(matches.map(({ id }) => id));
  matches.forEach((match) => "tableId" in match && found.delete(match.tableId));
  return samples.filter(({ id, tableId }) => found.has(id) || found.has(tableId));
}

/** One flat list, in which a table's heading stands where its first sample would. */
export function underHeadings(
  listed: readonly SampleRecord[],
  { samples, tables }: FolderContents,
  isOpen: (tableId: string) => boolean,
): SampleListEntry[] {
  const tablesById = new Map<string | null, TableRecord>(tables.map((table) => [table.id, table]));
  const sections = new Map<string, SampleRecord[]>();
  const counts = new Map<string | null, number>();
  samples.forEach(({ tableId }) => counts.set(tableId, (counts.get(tableId) ?? 0) + 1));
  for (const sample of listed) {
    const id = tablesById.get(sample.tableId)?.id ?? sample.id;
    const section = sections.get(id) ?? [];
    sections.set(id, section);
    section.push(sample);
  }
  return [...sections].flatMap(([id, section]): SampleListEntry[] => {
    const table = tablesById.get(id);
    if (!table) {
      return section;
    }
    const sampleIds = section.map((one) => one.id);
    const heading = { id, table, sampleIds, sampleCount: counts.get(id) ?? 0, isOpen: isOpen(id) };
    return heading.isOpen ? [heading, ...section] : [heading];
  });
}
