// What each kind of bulk holds, and the check that it still does.
import { z } from "zod";

import { parseStoredReport } from "@/core/migration/upgrade-report";
import { MAX_GROUPS } from "@/domain/limits";
import { fingerprint } from "@/domain/records/fingerprint";
import { bulkRefsOf, type ContentRecord } from "@/domain/records/folder-contents";
import type { SampleRecord } from "@/domain/records/index-records";
import { correlationsSchema } from "@/domain/records/matrix";
import { fingerprintOfValues } from "@/domain/tables/sample";
import { savedHistogramSchema } from "@/domain/records/saved-histogram";
import type { PackedValues } from "@/domain/tables/column";
import { fingerprintOfGroups, type Groups, NO_GROUP } from "@/domain/tables/groups";

import { numbersIn } from "./bulk";
import type { TransactionalStore } from "./transactional-store";

export type BulkReader = Pick<TransactionalStore, "readBulk" | "text">;

export interface Parsed<Content> {
  readonly content: Content;
  readonly fingerprint: string;
}

/** Throws if the parts are not of this kind. */
export type Parser<Content, Record = unknown> = (
  parts: unknown[],
  record: Record,
) => Parsed<Content>;

export const parseValues: Parser<PackedValues, Pick<SampleRecord, "bulk" | "n">> = (
  parts,
  { bulk, n },
) => {
  const content = {
    values: numbersIn(parts.slice(0, bulk.parts), n),
    gaps: numbersIn(parts.slice(bulk.parts)),
  };
  return { content, fingerprint: fingerprintOfValues(content) };
};

const labelsSchema = z.object({ labels: z.array(z.string()).max(MAX_GROUPS) });

export const parseGroups: Parser<Groups> = ([head, ...rest]) => {
  const content = { ...labelsSchema.parse(head), codes: numbersIn(rest) };
  if (content.codes.some((code) => code !== NO_GROUP && content.labels[code] === undefined)) {
    throw new RangeError("A code has no label.");
  }
  return { content, fingerprint: fingerprintOfGroups(content) };
};

/** The fingerprint is of what was stored, whatever a later release makes of it. */
function jsonParser<Content>(parse: (json: unknown) => Content): Parser<Content> {
  return ([json]) => ({ content: parse(json), fingerprint: fingerprint(json) });
}

export const parseMatrix = jsonParser((json) => correlationsSchema.parse(json));
export const parseResult = jsonParser(parseStoredReport);
export const parseHistogram = jsonParser((json) => savedHistogramSchema.parse(json));

export const parseAny: Parser<object, ContentRecord> = (parts, record) => {
  if ("excluded" in record) {
    return parseValues(parts, record);
  }
  if ("k" in record) {
    return parseMatrix(parts, record);
  }
  if ("kind" in record) {
    return parseResult(parts, record);
  }
  return "binCount" in record ? parseHistogram(parts, record) : parseGroups(parts, record);
};

/** Throws unless these parts are what the record was stored with. */
export function checkedContent<Content, Record extends ContentRecord>(
  parts: unknown[],
  record: Record,
  parse: Parser<Content, Record>,
): Content {
  const found = parse(parts, record);
  if (record.fingerprint !== null && record.fingerprint !== found.fingerprint) {
    throw new RangeError("The content has changed since it was stored.");
  }
  return found.content;
}

export function readContent<Content, Record extends ContentRecord>(
  storage: BulkReader,
  record: Record,
  parse: Parser<Content, Record>,
): Promise<Content> {
  return storage.readBulk(bulkRefsOf(record), (parts) => checkedContent(parts, record, parse));
}
