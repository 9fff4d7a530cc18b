import { z } from "zod";

import { COPY_PREFIX, openCopy } from "@/core/storage/index-copy";
import { parseJson } from "@/core/storage/parse-json";
import { type TransactionalStore, UNREADABLE } from "@/core/storage/transactional-store";
import { quoted } from "@/domain/numbers/token";
import { Refusal } from "@/domain/refusal";

const hintSchema = z.object({
  name: z.string().optional().catch(undefined),
  title: z.string().optional().catch(undefined),
  bulk: z.object({ id: z.string() }).optional().catch(undefined),
});

interface ReadingMode {
  /** Null for an empty store. */
  readonly format: number | null;
  /** A change was cut off, so the copies may hold a part of it. */
  readonly isUnfinished: boolean;
  /** A failed read is taken for a missing key. */
  readonly salvage: boolean;
}

interface ListSpec<T> {
  /** Such as: the list of samples in “Default”. */
  readonly label: string;
  readonly parse: (record: unknown) => Promise<T>;
  /** The first format in which it exists even while it is empty. */
  readonly since?: number;
}

/** Reads indexes at launch, each from its copy or from itself, and notes what is damaged. */
export class IndexReader {
  /** Set once an index had to be read without an intact copy, and so may be outdated. */
  isInDoubt = false;
  /** The highest format of any intact copy. */
  newestFormat = 0;
  /** Indexes that could not be read at all. */
  readonly failed = new Set<string>();
  readonly notes: string[] = [];
  /** The text of what could not be understood, which is to be kept. */
  readonly damaged: { label: string; text: string }[] = [];
  /** The names in damaged records, by the id of their bulk. */
  readonly names = new Map<string, string>();

  constructor(
    private readonly storage: TransactionalStore,
    private readonly mode: ReadingMode,
  ) {}

  /** Null if it is missing. Rejects if a read failed and the other key cannot stand in. */
  async text(key: string): Promise<string | null> {
    const [copied, own] = await Promise.all([
      this.isFrom(2) ? this.read(COPY_PREFIX + key) : null,
      this.read(key),
    ]);
    const copy = openCopy(copied ?? "");
    this.newestFormat = Math.max(this.newestFormat, copy?.format ?? 0);
    if (this.mode.isUnfinished && own && parseJson(own) !== undefined) {
      return own;
    }
    return copy ? copy.json : this.withoutCopy(key, { copied, own });
  }

  private withoutCopy(
    key: string,
    { copied, own }: Record<"copied" | "own", string | null | undefined>,
  ): string | null {
    if (own === undefined || (copied === undefined && parseJson(own) === undefined)) {
      this.failed.add(key);
      throw new Refusal(UNREADABLE);
    }
    this.isInDoubt = true;
    return own ?? copied ?? null;
  }

  private isFrom(format: number): boolean {
    return (this.mode.format ?? 0) >= format;
  }

  /** The records that can be understood. The others are set aside. */
  async list<T>(key: string, { label, parse, since = 2 }: ListSpec<T>): Promise<T[]> {
    const wasInDoubt = this.isInDoubt;
    const text = await this.text(key);
    const json = parseJson(text);
    if (!Array.isArray(json)) {
      if (text !== null) {
        this.setAside(`The ${label}`, text);
      } else if (this.isFrom(since)) {
        this.notes.push(`The ${label} was missing.`);
      } else {
        this.isInDoubt = wasInDoubt;
      }
      return [];
    }
    const records: T[] = [];
    for (const record of json) {
      await parse(record).then(
        (parsed) => records.push(parsed),
        () => this.setAsideRecord(label, record),
      );
    }
    return records;
  }

  /** Undefined if the read failed. */
  private read(key: string): Promise<string | null | undefined> {
    return this.storage.readIndex(key).catch(() => (this.mode.salvage ? null : undefined));
  }

  private setAside(label: string, text: string): void {
    this.isInDoubt = true;
    this.damaged.push({ label, text });
    this.notes.push(`${label} was damaged, and has been set aside.`);
  }

  private setAsideRecord(list: string, record: unknown): void {
    const { data } = hintSchema.safeParse(record);
    const name = data?.name ?? data?.title;
    if (name && data?.bulk) {
      this.names.set(data.bulk.id, name);
    }
    this.setAside(`${name ? quoted(name) : "A record"} in the ${list}`, JSON.stringify(record));
  }
}
