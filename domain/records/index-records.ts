import { z } from "zod";

/** Points at data too large for an index. New data always gets a new id. */
const bulkRef = z.object({ id: z.string(), parts: z.int().min(1) });
const time = z.iso.datetime();
const item = { id: z.string(), folderId: z.string(), bulk: bulkRef, createdAt: time };

export const folderSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: time,
  isActive: z.boolean(),
});

export const sampleSchema = z.object({
  ...item,
  name: z.string(),
  n: z.int(),
  mean: z.number(),
  standardError: z.number(),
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
  updatedAt: time,
});

export const resultKindSchema = z.enum([
  "descriptives",
  "intervals",
  "fit",
  "hypothesis",
  "factorization",
]);

export const resultSchema = z.object({
  ...item,
  sourceType: z.enum(["sample", "matrix"]),
  sourceId: z.string(),
  sourceName: z.string(),
  kind: resultKindSchema,
  title: z.string(),
  stale: z.boolean(),
});

export const histogramSchema = z.object({
  ...item,
  sampleId: z.string(),
  sourceName: z.string(),
  binCount: z.int(),
  stale: z.boolean(),
});

export type BulkRef = z.infer<typeof bulkRef>;
export type Folder = z.infer<typeof folderSchema>;
export type SampleRecord = z.infer<typeof sampleSchema>;
export type MatrixRecord = z.infer<typeof matrixSchema>;
export type ResultKind = z.infer<typeof resultKindSchema>;
export type ResultRecord = z.infer<typeof resultSchema>;
export type HistogramRecord = z.infer<typeof histogramSchema>;
