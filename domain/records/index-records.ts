import { z } from "zod";

import { factorSettingsSchema, resultKindSchema, resultSettingsSchema } from "./result-settings";

/** Ids become parts of keys. */
const id = z.string().regex(/^[\w-]{1,40}$/);
/** Points at data too large for an index. New data always gets a new id. */
const bulkRef = z.object({ id, parts: z.int().min(1).max(1000) });
const time = z.iso.datetime();
const item = { id, folderId: id, bulk: bulkRef, createdAt: time };
/** Of a saved item's content, so that it is not saved twice. Items of release 1.1.0 and before have none. */
const digest = z.string().optional();

export const folderSchema = z.object({
  id,
  name: z.string(),
  createdAt: time,
  isActive: z.boolean(),
});

export const sampleSchema = z.object({
  ...item,
  name: z.string(),
  /** Of all its values. */
  n: z.int(),
  /** Of those that are not excluded. */
  mean: z.number(),
  standardError: z.number(),
  /** The places of the values that no analysis uses, from 0, in order. */
  excluded: z.array(z.int().min(0)),
  /** Shared by the samples of one import, until their values are edited. */
  fileId: z.string().nullable(),
  /** The file's rows that this sample skipped, as `Gaps`. */
  gaps: bulkRef.nullable(),
  updatedAt: time,
});

export const matrixSchema = z.object({
  ...item,
  name: z.string(),
  k: z.int(),
  origin: z.enum(["entered", "imported", "computed"]),
  sourceSampleIds: z.array(z.string()),
  /** The number of rows correlated, where it is known. */
  n: z.int().nullable(),
  stale: z.boolean(),
  factorSettings: factorSettingsSchema,
  isFactorizable: z.boolean(),
  /** Its samples share no file whose rows could be matched. */
  pairedByPosition: z.boolean(),
  /** How its rows were chosen, where every report must say so. */
  remarks: z.array(z.string()),
  updatedAt: time,
});

export const resultSchema = z.object({
  ...item,
  /** A source's name may be an old one: show it through `withCurrentNames`. */
  sources: z
    .array(z.object({ type: z.enum(["sample", "matrix"]), id: z.string(), name: z.string() }))
    .max(2),
  kind: resultKindSchema,
  title: z.string(),
  settings: resultSettingsSchema,
  /** Its settings and main figure, for its row in a list. */
  line: z.string(),
  digest,
  stale: z.boolean(),
});

export const histogramSchema = z.object({
  ...item,
  /** Null if the sample was lost to damage. */
  sampleId: z.string().nullable(),
  sourceName: z.string(),
  binCount: z.int(),
  digest,
  stale: z.boolean(),
});

export type BulkRef = z.infer<typeof bulkRef>;
export type Folder = z.infer<typeof folderSchema>;
export type SampleRecord = z.infer<typeof sampleSchema>;
export type MatrixRecord = z.infer<typeof matrixSchema>;
export type ResultRecord = z.infer<typeof resultSchema>;
export type HistogramRecord = z.infer<typeof histogramSchema>;
