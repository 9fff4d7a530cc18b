import { z } from "zod";

import type { OpenFile } from "@/core/files/file-gateway";
import type { Library } from "@/core/library/library";
import { finishUpgrade, upgradeRecord } from "@/core/migration/upgrade-record";
import type { Pace } from "@/core/pacing";
import { checksum } from "@/core/storage/checksum";
import { checkedContent, parseAny, parseValues } from "@/core/storage/content";
import { parseJson } from "@/core/storage/parse-json";
import { MAX_FILE_BYTES } from "@/domain/limits";
import {
  allItems,
  bulkRefsOf,
  type Collection,
  type ContentRecord,
  contentRecordsOf,
  type ContentsByFolder,
  type FolderContents,
  type ItemRecord,
} from "@/domain/records/folder-contents";
import type { BulkRef, Folder } from "@/domain/records/index-records";
import { listFigures } from "@/domain/tables/sample";
import { messageForUser, Refusal } from "@/domain/refusal";

import {
  BACKUP_KIND,
  BACKUP_VERSION,
  type BackupHeader,
  headerSchema,
  type ItemLine,
  lineSchema,
} from "./backup-format";
import { type ByteRange, FileLines } from "./file-lines";
import { findMends } from "./mends";

const FOREIGN = "This file is not a backup of this app. Nothing was changed.";
const NEWER = "This backup was made by a newer version of this app. Update the app to restore it.";
const TRUNCATED =
  "This backup is incomplete: its end is missing. Copy the file again. Nothing was changed.";
const DAMAGED = "This backup is damaged, so nothing was restored.";

interface BackupBody {
  readonly folders: readonly Folder[];
  readonly contentsByFolder: ContentsByFolder;
  /** Where the parts of each bulk lie in the file, by its id. */
  readonly ranges: ReadonlyMap<string, readonly ByteRange[]>;
}

/** A backup that has been checked from end to end, in today's format. Its bulk stays in the file. */
export interface Backup extends BackupHeader, BackupBody {
  readonly file: OpenFile;
  /** The backup's record that holds the content of a damaged one on this device, by that one's id. */
  readonly mends: ReadonlyMap<string, ContentRecord>;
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

/** Throws unless the app could have stored this. */
function checkContent(record: ContentRecord, parts: unknown[]): void {
  if (!("excluded" in record)) {
    return void checkedContent(parts, record, parseAny);
  }
  const { excluded, n } = record;
  const { values, gaps } = checkedContent(parts, record, parseValues);
  listFigures(values, excluded);
  const inOrder = excluded.every((place, i) => place < n && place > (excluded[i - 1] ?? -1));
  if (!inOrder || !gaps.every((x) => Number.isInteger(x) && x >= 0 && x <= MAX_FILE_BYTES)) {
    throw new RangeError("Not a sample's exclusions or gaps.");
  }
}

async function readItem(
  next: NextLine,
  { type, record }: ItemLine,
  ranges: Map<string, ByteRange[]>,
): Promise<ItemRecord> {
  const parts = new Map<string, unknown[]>();
  const refs = [record.bulk, record.gaps, ...(record.groups ?? []).map(({ bulk }) => bulk)];
  for (const ref of refs.filter((one) => !!one)) {
    const lines: Awaited<ReturnType<NextLine>>[] = [];
    while (lines.length < ref.parts) {
      lines.push(await next());
    }
    parts.set(
      ref.id,
      lines.map(({ json }) => json),
    );
    ranges.set(
      ref.id,
      lines.map(({ offset, length }) => ({ offset, length })),
    );
  }
  const partsOf = (wanted: readonly BulkRef[]): unknown[] =>
    wanted.flatMap(({ id }) => parts.get(id));
  const item = await upgradeRecord(type, record, async (wanted) => partsOf(wanted));
  contentRecordsOf(item).forEach((one) => checkContent(one, partsOf(bulkRefsOf(one))));
  return item;
}

async function readBody(next: NextLine): Promise<BackupBody> {
  const folders: Folder[] = [];
  const lists: Record<string, Record<Collection, ItemRecord[]>> = {};
  const ranges = new Map<string, ByteRange[]>();
  let read = await next();
  let line = lineSchema.parse(read.json);
  while (line.type !== "end") {
    if (line.type === "folder") {
      folders.push(line.record);
      lists[line.record.id] = {
        tables: [],
        samples: [],
        matrices: [],
        results: [],
        histograms: [],
      };
    } else {
      const item = await readItem(next, line, ranges);
      lists[item.folderId][line.type].push(item);
    }
    read = await next();
    line = lineSchema.parse(read.json);
  }
  const contentsByFolder = finishUpgrade(lists as Record<string, FolderContents>);
  const ids = [...folders, ...allItems(contentsByFolder)].map(({ id }) => id);
  if (line.checksum !== read.sum || new Set(ids).size < ids.length || folders.length === 0) {
    throw new RangeError("Lines are changed, missing or repeated.");
  }
  return { folders, contentsByFolder, ranges };
}

/** Checks the whole file, and finds what it can mend on this device. Changes nothing. */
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
  return library.inspect(async (snapshot) => {
    const first = (await lines.next())?.text ?? "";
    running = checksum(first.trim());
    if (first.includes(BACKUP_KIND) && parseJson(first) === undefined) {
      throw new Refusal(lines.share >= 1 ? TRUNCATED : DAMAGED);
    }
    try {
      const header = checkHeader(parseJson(first));
      const body = await readBody(next);
      if (((await lines.next())?.text.trim() ?? "") !== "") {
        throw new RangeError("There is more after the end.");
      }
      const mends = await findMends(snapshot, body.contentsByFolder, pace);
      return { ...header, file, ...body, mends };
    } catch (cause) {
      const isVerdict = [FOREIGN, NEWER, TRUNCATED].includes(messageForUser(cause));
      throw isVerdict ? cause : new Refusal(DAMAGED, { cause });
    }
  });
}
