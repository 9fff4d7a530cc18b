// What release 1.0.0 stored. These schemas are frozen: they import nothing that may change.
import { z } from "zod";

const bulkRef = z.object({ id: z.string(), parts: z.int().min(1) });
const time = z.iso.datetime();
const item = { id: z.string(), folderId: z.string(), bulk: bulkRef, createdAt: time };
const value = z.union([z.string(), z.number()]);

export const FORMAT_1 = {
  settings: z.object({
    defaultConfidence: z.literal([0.9, 0.95, 0.99]),
    defaultAlpha: z.literal([0.1, 0.05, 0.01]),
    decimals: z.literal([2, 3, 4, 5, 6, 7, 8]),
  }),
  folder: z.object({ id: z.string(), name: z.string(), createdAt: time, isActive: z.boolean() }),
  sample: z.object({
    ...item,
    name: z.string(),
    n: z.int(),
    mean: z.number(),
    standardError: z.number(),
    fileId: z.string().nullable(),
    gaps: bulkRef.nullable(),
    updatedAt: time,
  }),
  matrix: z.object({
    ...item,
    name: z.string(),
    k: z.int(),
    origin: z.enum(["entered", "imported", "computed"]),
    sourceSampleIds: z.array(z.string()),
    n: z.int().nullable(),
    stale: z.boolean(),
    updatedAt: time,
  }),
  result: z.object({
    ...item,
    sourceType: z.enum(["sample", "matrix"]),
    sourceId: z.string(),
    sourceName: z.string(),
    kind: z.enum(["descriptives", "intervals", "fit", "hypothesis", "factorization"]),
    title: z.string(),
    stale: z.boolean(),
  }),
  histogram: z.object({
    ...item,
    sampleId: z.string(),
    sourceName: z.string(),
    binCount: z.int(),
    stale: z.boolean(),
  }),
  report: z.object({
    title: z.string(),
    params: z.array(z.tuple([z.string(), value])).min(1),
    tables: z.array(
      z.object({
        caption: z.string(),
        columns: z.array(z.string()),
        rows: z.array(z.array(value)),
        formats: z.array(z.array(z.union([z.enum(["count", "fixed"]), z.number()]))),
      }),
    ),
    notes: z.array(z.string()),
  }),
};
