import { z } from "zod";

import { correlationMethodSchema, USUAL_CORRELATION } from "./correlation-method";
import { recipeSchema } from "./recipe";
import { factorSettingsSchema, resultKindSchema, resultSettingsSchema } from "./result-settings";

/** Ids become parts of keys. */
const id = z.string().regex(/^[\w-]{1,40}$/);
/** Points at data too large for an index. New data always gets a new id. */
export const bulkRefSchema = z.object({ id, parts: z.int().min(1).max(1000) });
const time = z.iso.datetime();
const item = { id, folderId: id, createdAt: time };
const content = {
  bulk: bulkRefSchema,
  /** Of what the bulk holds. Null if that could not be read when the store was migrated. */
  fingerprint: z.string().nullable(),
};
/** Of its sources as they were used. Null if that is not known: it is then stale. */
const sourceFingerprint = z.string().nullable();
/** Of a saved item's content, so that it is not saved twice. Items of release 1.1.0 and before have none. */
const digest = z.string().optional();
/** A saved item's n and choices, in words, to tell it from its like. Those items have none either. */
const facts = z.array(z.string()).optional();

export const folderSchema = z.object({
  id,
  name: z.string(),
  createdAt: time,
  isActive: z.boolean(),
});

const groupColumnSchema = z.object({ id, name: z.string(), ...content });

/** Its numeric columns are the samples that name it. */
export const tableSchema = z.object({
  ...item,
  name: z.string(),
  fileName: z.string().nullable(),
  rowCount: z.int().min(0),
  groups: z.array(groupColumnSchema),
});

export const sampleSchema = z.object({
  ...item,
  ...content,
  name: z.string(),
  /** Of all its values. */
  n: z.int(),
  /** Of those that are not excluded. */
  mean: z.number(),
  standardError: z.number(),
  /** The places among its values of those that no analysis uses, from 0, in order. */
  excluded: z.array(z.int().min(0)),
  tableId: id.nullable(),
  /** Its blank rows, as `Gaps`. */
  gaps: bulkRefSchema.nullable(),
  /** Its values and gaps together. Its table may have more rows. */
  rowCount: z.int(),
  derived: z
    .object({
      recipe: recipeSchema,
      sourceFingerprint,
      /** The values of its sources that it lacks because they were excluded. */
      excludedCount: z.int(),
    })
    .nullable(),
  updatedAt: time,
});

export const matrixSchema = z.object({
  ...item,
  ...content,
  name: z.string(),
  k: z.int(),
  /** Of its correlations without their names: renaming a variable outdates nothing. */
  valuesFingerprint: z.string(),
  origin: z.enum(["entered", "imported", "computed"]),
  sourceSampleIds: z.array(z.string()),
  sourceFingerprint,
  /** The number of rows correlated, where it is known. */
  n: z.int().nullable(),
  factorSettings: factorSettingsSchema,
  isFactorizable: z.boolean(),
  /** How it is computed from its samples. */
  correlation: correlationMethodSchema.default(USUAL_CORRELATION),
  /** Every sample had few whole-number answers, which polychoric correlations suit. */
  hasFewAnswers: z.boolean().default(false),
  /** Its samples were not paired by the rows of one table. */
  pairedByPosition: z.boolean(),
  /** How its rows were chosen, where every report must say so. */
  remarks: z.array(z.string()),
  updatedAt: time,
});

export const resultSchema = z.object({
  ...item,
  ...content,
  /** A source's name may be an old one: show it through `withCurrentNames`. */
  sources: z.array(z.object({ id: z.string(), name: z.string() })),
  sourceFingerprint,
  kind: resultKindSchema,
  title: z.string(),
  settings: resultSettingsSchema,
  /** Its settings and main figure, for its row in a list. */
  line: z.string(),
  digest,
  facts,
});

export const histogramSchema = z.object({
  ...item,
  ...content,
  /** Null if the sample was lost to damage. */
  sampleId: z.string().nullable(),
  sourceName: z.string(),
  sourceFingerprint,
  binCount: z.int(),
  digest,
  facts,
});

export type BulkRef = z.infer<typeof bulkRefSchema>;
export type Folder = z.infer<typeof folderSchema>;
export type GroupColumnRecord = z.infer<typeof groupColumnSchema>;
export type TableRecord = z.infer<typeof tableSchema>;
export type SampleRecord = z.infer<typeof sampleSchema>;
export type MatrixRecord = z.infer<typeof matrixSchema>;
export type ResultRecord = z.infer<typeof resultSchema>;
export type HistogramRecord = z.infer<typeof histogramSchema>;

/** Restored bulk keeps its first id before a hyphen. Bulk of one lineage has one content. */
export function lineageOf(ref: BulkRef): string {
  return ref.id.split("-")[0];
}
