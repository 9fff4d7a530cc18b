import { z } from "zod";

import type { OpenFile } from "@/core/files/file-gateway";
import type { Library } from "@/core/library/library";
import type { Pace } from "@/core/pacing";
import { numbersIn } from "@/core/storage/bulk";
import { checksum } from "@/core/storage/checksum";
import { parseJson } from "@/core/storage/parse-json";
import { MAX_FILE_BYTES } from "@/domain/limits";
import type { BulkRef, Folder, SampleRecord } from "@/domain/records/index-records";
import { listFigures } from "@/domain/records/sample";
import { messageForUser, Refusal } from "@/domain/refusal";

import {
  BACKUP_KIND,
  BACKUP_VERSION,
  type BackupHeader,
  headerSchema,
  type ItemLine,
  lineSchema,
  parseContent,
} from "./backup-format";
import { type ByteRange, FileLines } from "./file-lines";
import { type FindTwin, type Twin, twinFinder } from "./twins";

const FOREIGN = "This file is not a backup of this app. Nothing was changed.";
const NEWER = "This backup was made by a newer version of this app. Update the app to restore it.";
const TRUNCATED =
  "This backup is incomplete: its end is missing. Copy the file again. Nothing was changed.";
const DAMAGED = "This backup is damaged, so nothing was restored.";

export interface BackupItem {
  readonly item: ItemLine;
  readonly parts: readonly ByteRange[];
  readonly gapParts: readonly ByteRange[];
  readonly twin: Twin | null;
}

/** A backup that has been checked from end to end. Its bulk stays in the file. */
export interface Backup extends BackupHeader {
  readonly file: OpenFile;
  readonly folders: readonly Folder[];
  readonly items: readonly BackupItem[];
}

/** `sum` is the checksum of all the lines before this one. */
type NextLine = () => Promise<ByteRange & { readonly json: unknown; readonly sum: number }>;

function checkHeader(json: unknown): BackupHeader {
  const { data } = z.object({ kind: z.literal(BACKUP_KIND), version: z.number() }).safeParse(json);
  if (!data || data.version > BACKUP_VERSION) {
    throw new Refusal(data ? NEWER : FOREIGN);
  }
  return headerSchema.parse(json);
}

async function readParts(
  next: NextLine,
  ref: BulkRef | null,
): Promise<{ ranges: ByteRange[]; parts: unknown[] }> {
  const ranges: ByteRange[] = [];
  const parts: unknown[] = [];
  while (parts.length < (ref?.parts ?? 0)) {
    const { json, offset, length } = await next();
    ranges.push({ offset, length });
    parts.push(json);
  }
  return { ranges, parts };
}

/** Throws unless the app could have stored this sample. */
function checkSample({ excluded, n }: SampleRecord, values: number[], gaps: unknown[]): void {
  listFigures(values, excluded);
  const inOrder = excluded.every((place, i) => place < n && place > (excluded[i - 1] ?? -1));
  if (
    !inOrder ||
    !numbersIn(gaps).every((x) => Number.isInteger(x) && x >= 0 && x <= MAX_FILE_BYTES)
  ) {
    throw new RangeError("Not a sample's exclusions or gaps.");
  }
}

async function readItem(next: NextLine, item: ItemLine, findTwin: FindTwin): Promise<BackupItem> {
  const own = await readParts(next, item.record.bulk);
  const gaps = await readParts(next, item.type === "samples" ? item.record.gaps : null);
  const content = parseContent(item, own.parts);
  if (item.type === "samples") {
    checkSample(item.record, content as number[], gaps.parts);
  }
  return { item, parts: own.ranges, gapParts: gaps.ranges, twin: await findTwin(item, content) };
}

async function readBody(
  next: NextLine,
  finderFor: (folders: readonly Folder[]) => FindTwin,
): Promise<Pick<Backup, "folders" | "items">> {
  const folders: Folder[] = [];
  const items: BackupItem[] = [];
  const findTwin = finderFor(folders);
  let read = await next();
  let line = lineSchema.parse(read.json);
  while (line.type !== "end") {
    if (line.type === "folder") {
      folders.push(line.record);
    } else {
      items.push(await readItem(next, line, findTwin));
    }
    read = await next();
    line = lineSchema.parse(read.json);
  }
  const folderIds = new Set(folders.map(({ id }) => id));
  const ids = new Set([...folderIds, ...items.map(({ item }) => item.record.id)]);
  const isWhole =
    line.checksum === read.sum && ids.size === folders.length + items.length && folders.length > 0;
  if (!isWhole || items.some(({ item }) => !folderIds.has(item.record.folderId))) {
    throw new RangeError("Lines are changed, missing or repeated.");
  }
  return { folders, items };
}

/** Checks the whole file, and finds which of its items this device already has. Changes nothing. */
export function readBackup(library: Library, file: OpenFile, pace: Pace): Promise<Backup> {
  const lines = new FileLines(file);
  let running = checksum("");
  const next: NextLine = async () => {
    await pace(lines.share);
    const line = await lines.next();
    const json = parseJson(line?.text ?? null);
    if (!line || (json === undefined && lines.share >= 1)) {
      throw new Refusal(TRUNCATED);
    }
    const sum = running;
    running = checksum(line.text.trim(), sum);
    return { ...line, json, sum };
  };
  return library.inspect(async (catalog, storage) => {
    const first = (await lines.next())?.text ?? "";
    running = checksum(first.trim());
    if (first.includes(BACKUP_KIND) && parseJson(first) === undefined) {
      throw new Refusal(lines.share >= 1 ? TRUNCATED : DAMAGED);
    }
    try {
      const header = checkHeader(parseJson(first));
      const body = await readBody(next, (folders) => twinFinder(catalog, storage, folders));
      if (((await lines.next())?.text.trim() ?? "") !== "") {
        throw new RangeError("There is more after the end.");
      }
      return { ...header, file, ...body };
    } catch (cause) {
      const isVerdict = [FOREIGN, NEWER, TRUNCATED].includes(messageForUser(cause));
      throw isVerdict ? cause : new Refusal(DAMAGED, { cause });
    }
  });
}
