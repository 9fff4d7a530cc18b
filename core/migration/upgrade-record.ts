// The one chain of upgrades, for a launch and for a restore: format 1 to 2, and 2 to 3.
import type { z } from "zod";

import {
  parseHistogram,
  parseMatrix,
  type Parsed,
  type Parser,
  parseResult,
  parseValues,
} from "@/core/storage/content";
import { fingerprint } from "@/domain/records/fingerprint";
import {
  bulkRefsOf,
  type Collection,
  type ContentsByFolder,
  type FolderContents,
  type ItemRecord,
  mapFolders,
  mapLists,
} from "@/domain/records/folder-contents";
import {
  type BulkRef,
  histogramSchema,
  matrixSchema,
  resultSchema,
  sampleSchema,
  tableSchema,
} from "@/domain/records/index-records";
import { DEFAULT_FACTOR_SETTINGS } from "@/domain/records/result-settings";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/records/settings";
import { currentSources, fingerprintOfSources } from "@/domain/records/sources";
import { withTables } from "@/domain/records/tables";
import { factorizationProblem } from "@/domain/factors/unfactorable";
import { showLine } from "@/domain/reports/report";
import { innerGaps, rowCountOf } from "@/domain/tables/column";

import { FORMAT_1 } from "./format-1";
import { FORMAT_2 } from "./format-2";

export type ReadParts = (refs: readonly BulkRef[]) => Promise<unknown[]>;

/** Gives undefined where the bulk cannot be read. */
type Read = <Content, Record extends { bulk: BulkRef }>(
  record: Record,
  parse: Parser<Content, Record>,
) => Promise<Parsed<Content> | undefined>;

type OldCollection = keyof typeof FORMAT_2;
type Upgrades = Record<OldCollection, (old: unknown, read: Read) => Promise<object>>;

const SCHEMAS: Record<Collection, z.ZodType<ItemRecord>> = {
  tables: tableSchema,
  samples: sampleSchema,
  matrices: matrixSchema,
  results: resultSchema,
  histograms: histogramSchema,
};

/** Stands for the fingerprint of a fresh item's sources, until all of them have been read. */
const FRESH = "fresh";

const sourcesOf = ({ stale }: { stale: boolean }): object => ({
  sourceFingerprint: stale ? null : FRESH,
});

const FROM_FORMAT_1: Upgrades = {
  // A later record whose exclusions are damaged keeps them, and so is refused.
  samples: async (old) => ({ excluded: [], ...FORMAT_1.sample.loose().parse(old) }),
  matrices: async (old, read) => {
    const matrix = FORMAT_1.matrix.parse(old);
    const found = await read(matrix, parseMatrix);
    return {
      ...matrix,
      factorSettings: DEFAULT_FACTOR_SETTINGS,
      isFactorizable: !(found && factorizationProblem(found.content)),
      pairedByPosition: false,
      remarks: [],
    };
  },
  histograms: async (old) => FORMAT_1.histogram.parse(old),
  results: async (old, read) => {
    const { sourceId, sourceName, ...result } = FORMAT_1.result.parse(old);
    const report = (await read(result, parseResult))?.content;
    return {
      ...result,
      sources: [{ id: sourceId, name: sourceName }],
      settings: report?.settings ?? {},
      line: report ? showLine(report.headline, DEFAULT_SETTINGS.decimals) : "",
    };
  },
};

const FROM_FORMAT_2: Upgrades = {
  // A sample that had left its file keeps the blanks between its values, in a table of its own.
  samples: async (old, read) => {
    const { fileId, ...sample } = FORMAT_2.samples.parse(old);
    const found = await read(sample, parseValues);
    const packed = found && {
      ...found.content,
      ...(fileId === null && { gaps: innerGaps(found.content) }),
    };
    const gaps = packed?.gaps.length === 0 ? null : sample.gaps;
    return {
      ...sample,
      gaps,
      fingerprint: found?.fingerprint ?? null,
      tableId: (fileId ?? gaps) && fingerprint(fileId ?? sample.id, sample.folderId),
      rowCount: packed ? rowCountOf(packed) : sample.n,
      derived: null,
    };
  },
  matrices: async (old, read) => {
    const matrix = FORMAT_2.matrices.parse(old);
    const found = await read(matrix, parseMatrix);
    return {
      ...matrix,
      ...sourcesOf(matrix),
      fingerprint: found?.fingerprint ?? null,
      valuesFingerprint: fingerprint(found?.content.values ?? matrix.bulk.id),
    };
  },
  histograms: async (old, read) => {
    const histogram = FORMAT_2.histograms.parse(old);
    const found = await read(histogram, parseHistogram);
    return { ...histogram, ...sourcesOf(histogram), fingerprint: found?.fingerprint ?? null };
  },
  results: async (old, read) => {
    const result = FORMAT_2.results.parse(old);
    const found = await read(result, parseResult);
    return { ...result, ...sourcesOf(result), fingerprint: found?.fingerprint ?? null };
  },
};

/** A record of any format, in today's. Rejects if it is none. `finishUpgrade` must follow. */
export async function upgradeRecord<Name extends Collection>(
  collection: Name,
  json: unknown,
  readParts: ReadParts,
): Promise<FolderContents[Name][number]> {
  const schema = SCHEMAS[collection];
  const name: Collection = collection;
  if (name === "tables") {
    return schema.parse(json);
  }
  const read: Read = (record, parse) =>
    readParts(bulkRefsOf(record))
      .then((parts) => parse(parts, record))
      .catch(() => undefined);
  const inFormat2 = async (): Promise<unknown> =>
    FORMAT_2[name].safeParse(json).success ? json : FROM_FORMAT_1[name](json, read);
  return (
    schema.safeParse(json).data ?? schema.parse(await FROM_FORMAT_2[name](await inFormat2(), read))
  );
}

/** What takes all the records: fresh items learn their sources' content, and tables are made. */
export function finishUpgrade(all: ContentsByFolder): ContentsByFolder {
  const linked = (item: ItemRecord): ItemRecord => {
    if (!("sourceFingerprint" in item) || item.sourceFingerprint !== FRESH) {
      return item;
    }
    const sources = currentSources(all, item);
    return { ...item, sourceFingerprint: sources && fingerprintOfSources(sources) };
  };
  return mapFolders(all, (contents) => withTables(mapLists(contents, (list) => list.map(linked))));
}

export function upgradeSettings(old: unknown): Settings | undefined {
  const { data } = FORMAT_1.settings.safeParse(old);
  return data && { ...data, lastBackupAt: null };
}
