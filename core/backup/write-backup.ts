import type { FileGateway } from "@/core/files/file-gateway";
import type { Library } from "@/core/library/library";
import { changeSettings } from "@/core/library/settings";
import type { Pace } from "@/core/pacing";
import { checksum } from "@/core/storage/checksum";
import { succeeds } from "@/core/storage/transactional-store";
import { COLLECTIONS, type ItemRecord } from "@/domain/records/folder-contents";

import { BACKUP_KIND, BACKUP_VERSION, type BackupHeader } from "./backup-format";
import { packItem } from "./pack-item";

/** Lines are gathered to about this length before they go to the file. */
const APPEND_LENGTH = 500_000;

export interface WrittenBackup {
  readonly uri: string;
  readonly createdAt: string;
  readonly itemCount: number;
  /** What could not be read, and so is missing from the file in whole or in part. */
  readonly unread: readonly string[];
}

interface LineWriter {
  readonly write: (lines: readonly string[], breathe?: () => Promise<void>) => Promise<void>;
  readonly end: () => Promise<void>;
}

function lineWriter(files: FileGateway, uri: string): LineWriter {
  let pending = "";
  let sum = checksum("");
  return {
    write: async (lines, breathe) => {
      for (const line of lines) {
        sum = checksum(line.trim(), sum);
        pending += `${line}\n`;
        if (pending.length >= APPEND_LENGTH) {
          await files.append(uri, pending);
          pending = "";
        }
        await breathe?.();
      }
    },
    end: () => files.append(uri, `${pending}${JSON.stringify({ type: "end", checksum: sum })}\n`),
  };
}

function fileName(time: Date): string {
  const day = [time.getFullYear(), time.getMonth() + 1, time.getDate()];
  return `Factor Stats backup ${day.map((part) => String(part).padStart(2, "0")).join("-")}.jsonl`;
}

/** Writes everything that can be read to one temporary file, an item at a time. */
export function writeBackup(
  library: Library,
  files: FileGateway,
  pace: Pace,
): Promise<WrittenBackup> {
  return library.inspect(async ({ catalog: { folders, contentsByFolder, settings }, storage }) => {
    const now = new Date();
    const header: BackupHeader = {
      kind: BACKUP_KIND,
      version: BACKUP_VERSION,
      createdAt: now.toISOString(),
      settings,
    };
    const uri = await files.write(fileName(now), "");
    const writer = lineWriter(files, uri);
    const unread = folders.flatMap(({ id, name }) => (contentsByFolder[id] ? [] : name));
    const items = folders.flatMap(({ id }) =>
      COLLECTIONS.flatMap((type) =>
        (contentsByFolder[id]?.[type] ?? []).map((item: ItemRecord) => ({ type, item })),
      ),
    );
    let written = 0;
    await writer.write(
      [header, ...folders.map((record) => ({ type: "folder", record }))].map((line) =>
        JSON.stringify(line),
      ),
    );
    for (const [done, { type, item }] of items.entries()) {
      const breathe = (): Promise<void> => pace(done / items.length);
      const { record, parts, lost } = await packItem(storage, item, breathe);
      await writer.write(record ? [JSON.stringify({ type, record }), ...parts] : [], breathe);
      written += record && type !== "tables" ? 1 : 0;
      unread.push(...lost);
    }
    await writer.end();
    return { uri, createdAt: header.createdAt, unread, itemCount: written };
  });
}

/** False, and no error, if it cannot: a store that is too full for the date most needs its backup. */
export function noteBackupDate(library: Library, { createdAt }: WrittenBackup): Promise<boolean> {
  return succeeds(changeSettings(library, { lastBackupAt: createdAt }));
}
