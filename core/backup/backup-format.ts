import { z } from "zod";

import { COLLECTIONS } from "@/domain/records/folder-contents";
import { bulkRefSchema, folderSchema } from "@/domain/records/index-records";
import { settingsSchema } from "@/domain/records/settings";

export const BACKUP_KIND = "factor-stats-backup";
export const BACKUP_VERSION = 2;

export const headerSchema = z.object({
  kind: z.literal(BACKUP_KIND),
  version: z.literal([1, BACKUP_VERSION]),
  createdAt: z.iso.datetime(),
  settings: settingsSchema,
});

/** Enough of an item, in any version, to tell how many lines follow it. */
const itemSchema = z.looseObject({
  bulk: bulkRefSchema.optional(),
  gaps: bulkRefSchema.nullish(),
  groups: z.array(z.looseObject({ bulk: bulkRefSchema })).optional(),
});

/** A line that describes something. An item's is followed by a line for each part of its bulk. */
export const lineSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("folder"), record: folderSchema }),
  z.object({ type: z.enum(COLLECTIONS), record: itemSchema }),
  z.object({ type: z.literal("end"), checksum: z.int() }),
]);

export type BackupHeader = z.infer<typeof headerSchema>;
export type ItemLine = Exclude<z.infer<typeof lineSchema>, { type: "folder" | "end" }>;
