import { type ContentsByFolder, type FolderContents, unlessSame } from "./folder-contents";
import type { MatrixRecord, SampleRecord, TableRecord } from "./index-records";
import { claimName, listName, namesOf } from "./names";
import { sourceIdsOf, sourcesById } from "./sources";

export function tableOfSample(
  all: ContentsByFolder,
  sample: SampleRecord,
): TableRecord | undefined {
  return all[sample.folderId]?.tables.find(({ id }) => id === sample.tableId);
}

/** The imported files behind these samples or matrices, however far back they were derived. */
export function sourceFileNames(
  all: ContentsByFolder,
  sources: readonly (SampleRecord | MatrixRecord)[],
): string[] {
  const behind = new Set(sources);
  for (const sample of behind) {
    for (const source of sourceIdsOf(sample).map((id) => sourcesById(all).get(id))) {
      if (source && "tableId" in source) {
        behind.add(source);
      }
    }
  }
  const samples = [...behind].filter((source) => "tableId" in source);
  return [...new Set(samples.flatMap((sample) => tableOfSample(all, sample)?.fileName ?? []))];
}

/** In the order of its columns. */
export function samplesOfTable({ samples }: FolderContents, tableId: string): SampleRecord[] {
  return samples.filter((sample) => sample.tableId === tableId);
}

function samplesByTable(samples: readonly SampleRecord[]): Map<string, SampleRecord[]> {
  const byTable = new Map<string, SampleRecord[]>();
  for (const sample of samples) {
    if (sample.tableId !== null) {
      const own = byTable.get(sample.tableId) ?? [];
      byTable.set(sample.tableId, own);
      own.push(sample);
    }
  }
  return byTable;
}

/**
 * Makes tables and samples agree. A table has the rows of its longest sample, and goes with its
 * last one. Samples that name a table with no record, after damage or from an earlier format, get
 * one; a single sample with no blank needs none.
 */
export function withTables(contents: FolderContents): FolderContents {
  const byTable = samplesByTable(contents.samples);
  const listed = new Set(contents.tables.map(({ id }) => id));
  const names = namesOf(contents.tables);
  const unlisted = [...byTable].filter(([id]) => !listed.has(id));
  const lone = new Set(unlisted.flatMap(([, own]) => (own.length > 1 || own[0].gaps ? [] : own)));
  const made = unlisted
    .filter(([, own]) => !lone.has(own[0]))
    .map(([id, own]): TableRecord => {
      const [{ folderId, createdAt }] = own;
      const name = claimName(listName(own.map((sample) => sample.name)), names);
      return { id, folderId, createdAt, name, fileName: null, rowCount: 0, groups: [] };
    });
  const tables = [...contents.tables, ...made].flatMap((table) => {
    const own = byTable.get(table.id);
    const rowCount = Math.max(table.rowCount, ...(own ?? []).map((sample) => sample.rowCount));
    return own ? [rowCount === table.rowCount ? table : { ...table, rowCount }] : [];
  });
  const samples = contents.samples.map((one) => (lone.has(one) ? { ...one, tableId: null } : one));
  const lists = {
    tables: unlessSame(contents.tables, tables),
    samples: unlessSame(contents.samples, samples),
  };
  const isSame = lists.tables === contents.tables && lists.samples === contents.samples;
  return isSame ? contents : { ...contents, ...lists };
}
