import { z } from "zod";

import { parseStoredReport } from "@/core/migration/upgrade-report";
import { numbersIn } from "@/core/storage/bulk";
import {
  type Collection,
  COLLECTIONS,
  type FolderContents,
} from "@/domain/records/folder-contents";
import {
  folderSchema,
  histogramSchema,
  matrixSchema,
  resultSchema,
  sampleSchema,
} from "@/domain/records/index-records";
import { correlationsSchema } from "@/domain/records/matrix";
import { savedHistogramSchema } from "@/domain/records/saved-histogram";
import { settingsSchema } from "@/domain/records/settings";

export const BACKUP_KIND = "factor-stats-backup";
export const BACKUP_VERSION = 1;

export const headerSchema = z.object({
  kind: z.literal(BACKUP_KIND),
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  settings: settingsSchema,
});

/** A line that describes something. An item's is followed by a line for each part of its bulk. */
export const lineSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("folder"), record: folderSchema }),
  z.object({ type: z.literal("samples"), record: sampleSchema }),
  z.object({ type: z.literal("matrices"), record: matrixSchema }),
  z.object({ type: z.literal("results"), record: resultSchema }),
  z.object({ type: z.literal("histograms"), record: histogramSchema }),
  z.object({ type: z.literal("end"), checksum: z.int() }),
]);

export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupLine = z.infer<typeof lineSchema>;
export type ItemLine = Extract<BackupLine, { type: Collection }>;

/** Sources come before what derives from them. */
const BACKUP_ORDER = [...COLLECTIONS].reverse();

export function itemLines(contents: FolderContents): ItemLine[] {
  return BACKUP_ORDER.flatMap((type) =>
    contents[type].map((record) => ({ type, record }) as ItemLine),
  );
}

/** The item's content, checked. Throws if these parts are not it. */
export function parseContent(item: ItemLine, parts: readonly unknown[]): object {
  switch (item.type) {
    case "samples":
      return numbersIn(parts, item.record.n);
    case "matrices":
      return correlationsSchema.parse(parts[0]);
    case "results":
      return parseStoredReport(parts[0]);
    case "histograms":
      return savedHistogramSchema.parse(parts[0]);
  }
}

export function itemName(item: ItemLine): string {
  if (item.type === "histograms") {
    return `Histogram of ${item.record.sourceName}`;
  }
  return item.type === "results" ? item.record.title : item.record.name;
}
