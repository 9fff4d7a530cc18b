import type { FileGateway } from "@/core/files/file-gateway";
import type { BulkReader, Library } from "@/core/library/library";
import type { Pace } from "@/core/pacing";
import { bulkKeys, freshId, numbersIn } from "@/core/storage/bulk";
import { checksum } from "@/core/storage/checksum";
import { parseJson } from "@/core/storage/parse-json";
import { EMPTY_FOLDER } from "@/domain/records/folder-contents";
import type { BulkRef, SampleRecord } from "@/domain/records/index-records";
import { claimName } from "@/domain/records/names";
import { listFigures } from "@/domain/records/sample";

import {
  BACKUP_KIND,
  BACKUP_VERSION,
  type BackupHeader,
  type ItemLine,
  itemLines,
  itemName,
  parseContent,
} from "./backup-format";

/** Lines are gathered to about this length before they go to the file. */
const APPEND_LENGTH = 500_000;

export interface WrittenBackup {
  readonly uri: string;
  readonly createdAt: string;
  readonly itemCount: number;
  /** What could not be read, and so is missing from the file in whole or in part. */
  readonly unread: readonly string[];
}

interface Packed {
  readonly item: ItemLine;
  readonly parts: readonly string[];
  readonly isWhole: boolean;
}

interface NumberPart {
  readonly text: string;
  readonly numbers: number[];
}

/** The parts that can be read as numbers. Their stored text goes to the file as it is. */
async function numberParts(
  storage: BulkReader,
  ref: BulkRef,
  breathe: () => Promise<void>,
): Promise<NumberPart[]> {
  const parts: NumberPart[] = [];
  for (const key of bulkKeys(ref)) {
    const text = await storage.text(key).catch(() => null);
    const numbers = parseJson(text);
    if (text !== null && Array.isArray(numbers) && numbers.every(Number.isFinite)) {
      parts.push({ text: text.replace(/\n/g, " "), numbers });
    }
    await breathe();
  }
  return parts;
}

/** Of a damaged sample, the values that are left. Those lose their rows and exclusions. */
async function packSample(
  storage: BulkReader,
  sample: SampleRecord,
  breathe: () => Promise<void>,
): Promise<Packed> {
  const parts = await numberParts(storage, sample.bulk, breathe);
  const gaps = sample.gaps ? await numberParts(storage, sample.gaps, breathe) : [];
  const hasValues = parts.reduce((n, { numbers }) => n + numbers.length, 0) === sample.n;
  const isWhole = hasValues && gaps.length === (sample.gaps?.parts ?? 0);
  const remains = !hasValues && {
    ...listFigures(numbersIn(parts.map(({ numbers }) => numbers)), []),
    id: freshId(),
    name: claimName(`Part of ${sample.name}`, new Set()),
    bulk: { id: freshId(), parts: parts.length },
    excluded: [],
  };
  return {
    item: {
      type: "samples",
      record: isWhole ? sample : { ...sample, ...remains, fileId: null, gaps: null },
    },
    parts: [...parts, ...(isWhole ? gaps : [])].map(({ text }) => text),
    isWhole,
  };
}

async function pack(
  storage: BulkReader,
  item: ItemLine,
  breathe: () => Promise<void>,
): Promise<Packed> {
  if (item.type === "samples") {
    return packSample(storage, item.record, breathe);
  }
  const content = await storage.readBulk(item.record.bulk, (parts) => parseContent(item, parts));
  return { item, parts: [JSON.stringify(content)], isWhole: true };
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
  return library.inspect(async ({ folders, contentsByFolder, settings }, storage) => {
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
    const items = folders.flatMap(({ id }) => itemLines(contentsByFolder[id] ?? EMPTY_FOLDER));
    let written = 0;
    await writer.write(
      [header, ...folders.map((record) => ({ type: "folder", record }))].map((line) =>
        JSON.stringify(line),
      ),
    );
    for (const [done, item] of items.entries()) {
      const breathe = (): Promise<void> => pace(done / items.length);
      const packed = await pack(storage, item, breathe).catch(() => null);
      await writer.write(packed ? [JSON.stringify(packed.item), ...packed.parts] : [], breathe);
      written += packed ? 1 : 0;
      unread.push(...(packed?.isWhole ? [] : [itemName(item)]));
    }
    await writer.end();
    return { uri, createdAt: header.createdAt, unread, itemCount: written };
  });
}
