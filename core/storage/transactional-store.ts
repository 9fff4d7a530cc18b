import { z } from "zod";

import type { Pace } from "@/core/pacing";
import type { BulkRef } from "@/domain/records/index-records";
import { Refusal } from "@/domain/refusal";

import { type Bulk, bulkKeys, isBulkKey, textBulk } from "./bulk";
import { COPY_PREFIX, copyText } from "./index-copy";
import type { KeyValueStore } from "./key-value-store";
import { parseJson } from "./parse-json";

/** Some Android phones write a larger value but cannot read it back. */
const MAX_VALUE_BYTES = 1_000_000;
/** iOS moves a value of this length or less into its manifest, and can lose it on the way. */
const IOS_MANIFEST_LENGTH = 1024;
const JOURNAL = "journal";
const journalSchema = z.array(z.tuple([z.string(), z.string()]));

export const UNREADABLE = "Some stored data could not be read. It has been left as it is.";
const NOT_WRITTEN =
  "Could not save: the device’s storage may be full. Nothing was changed. Free some space and try again.";
const HALF_DELETED =
  "Could not finish: its data is deleted, but storage is too full to update the list. Delete it again once you have freed some space.";

export function padForIos(json: string): string {
  return json.padEnd(IOS_MANIFEST_LENGTH + 1);
}

/** A key and its text; null removes the key. */
export type Write = readonly [key: string, text: string | null];

export interface Change {
  readonly bulk?: readonly Bulk[];
  /** Written in this order, each with its copy. */
  readonly indexes: readonly (readonly [key: string, content: unknown])[];
  /** Keys that nothing points at once the change is made. */
  readonly obsolete?: readonly string[];
  /** If it fails for lack of room, the obsolete bulk goes first and it is tried again. */
  readonly isDeletion?: boolean;
  /** Even a kill leaves all its indexes or none. That takes room for a third copy of them. */
  readonly isAtomic?: boolean;
  readonly onProgress?: Pace;
}

/** The copy comes first: it is the one that the next launch believes. */
export function indexWrites(key: string, content: unknown): [copy: Write, index: Write] {
  const json = JSON.stringify(content);
  return [
    [COPY_PREFIX + key, copyText(json)],
    [key, json],
  ];
}

/** Reads and changes that span several keys. The caller queues its calls. */
export class TransactionalStore {
  /** Each index as it was last read or committed. */
  private readonly known = new Map<string, string | null>();
  /** What must be written, in this order, before the store holds what the app shows. */
  private owed: Write[] = [];
  /** False while the store is too full to leave format 1, which has no copies. */
  private keepsCopies = true;

  constructor(private readonly store: KeyValueStore) {}

  keys(): Promise<readonly string[]> {
    return reading(() => this.store.keys());
  }

  /** Takes up an atomic change that was cut off after its point of no return. */
  async resume(): Promise<void> {
    const journal = await reading(() => this.store.get(JOURNAL));
    if (journal === null) {
      return;
    }
    const { data: staged = [] } = journalSchema.safeParse(parseJson(journal));
    const writes = staged.map(async ([key, from]): Promise<Write> => [key, await this.text(from)]);
    const found = (await Promise.all(writes)).filter(([, text]) => text !== null);
    this.owe([...found, [JOURNAL, null]]);
  }

  /** An index or its copy, as it will be once all that is owed has been written. */
  async readIndex(key: string): Promise<string | null> {
    if (!this.known.has(key)) {
      this.known.set(key, await this.text(key));
    }
    return this.known.get(key) ?? null;
  }

  readBulk<T>(ref: BulkRef, check: (parts: unknown[]) => T): Promise<T> {
    return reading(async () => {
      const texts = await Promise.all(bulkKeys(ref).map((key) => this.store.get(key)));
      return check(texts.map((text) => JSON.parse(text ?? "null")));
    });
  }

  text(key: string): Promise<string | null> {
    return reading(() => this.store.get(key));
  }

  /** Makes these writes a debt, which `settle` or the next change pays. */
  owe(writes: readonly Write[]): void {
    for (const [key, text] of writes.map((write) => this.padded(write))) {
      this.owed.push([key, text]);
      this.known.set(key, text);
    }
  }

  /** Makes these writes. If they do not fit, it takes them back and goes on without copies. */
  async migrate(writes: readonly Write[]): Promise<void> {
    const undo: Write[] = [];
    const padded = writes.map((write) => this.padded(write));
    this.keepsCopies = await succeeds(this.writeAll(padded, undo));
    if (this.keepsCopies) {
      padded.forEach(([key, text]) => this.known.set(key, text));
    } else {
      await this.rollBack(undo, []);
    }
  }

  async settle(): Promise<void> {
    while (this.owed.length > 0) {
      const [key, text] = this.owed[0];
      await (text === null ? this.store.remove([key]) : this.store.set(key, text));
      this.owed.shift();
    }
  }

  /** Whatever cannot be removed now is an orphan, and is swept at the next launch. */
  async discard(keys: readonly string[]): Promise<boolean> {
    keys.forEach((key) => this.known.delete(key));
    return keys.length > 0 && succeeds(this.store.remove(keys));
  }

  /** Writes the bulk, then the indexes, then removes what is obsolete. A failure is undone. */
  async commit(change: Change): Promise<void> {
    const { obsolete = [], isDeletion } = change;
    try {
      await this.write(change);
    } catch (error) {
      if (!isDeletion || !(await this.discard(obsolete.filter(isBulkKey)))) {
        throw error;
      }
      await this.write(change).catch((cause: unknown) => {
        throw new Refusal(HALF_DELETED, { cause });
      });
    }
    // Until all indexes are written, one of them may point at the obsolete bulk.
    if (this.owed.length === 0) {
      await this.discard(obsolete);
    }
  }

  private async write({ bulk = [], indexes, isAtomic, onProgress }: Change): Promise<void> {
    const writes = indexes
      .flatMap(([key, content]) => indexWrites(key, content).slice(this.keepsCopies ? 0 : 1))
      .map(([key, text]) => this.padded([key, withinSize(text ?? "")]));
    const staged = isAtomic ? writes.map(([, text]) => textBulk(text ?? "")) : [];
    const fresh = [...bulk, ...staged];
    const undo: Write[] = [];
    try {
      await this.settle();
      await this.writeBulk(fresh, onProgress);
      const journal = staged.map(({ ref }, i) => [writes[i][0], bulkKeys(ref)[0]]);
      await this.writeAll(isAtomic ? [[JOURNAL, JSON.stringify(journal)]] : writes, undo);
    } catch (cause) {
      await this.rollBack(undo, fresh);
      throw cause instanceof Refusal ? cause : new Refusal(NOT_WRITTEN, { cause });
    }
    writes.forEach(([key, text]) => this.known.set(key, text));
    if (isAtomic) {
      const stagedKeys = staged.flatMap(({ ref }) => bulkKeys(ref));
      this.owe([...writes, ...[JOURNAL, ...stagedKeys].map((key): Write => [key, null])]);
      await succeeds(this.settle());
    }
  }

  private async writeAll(writes: readonly Write[], undo: Write[]): Promise<void> {
    for (const [key, text] of writes) {
      // The rejected key is put back too: iOS keeps a rejected value in memory.
      undo.unshift([key, this.known.get(key) ?? null]);
      await this.store.set(key, text ?? "");
    }
  }

  private async rollBack(undo: readonly Write[], fresh: readonly Bulk[]): Promise<void> {
    this.owed.push(...undo);
    // Until the old indexes are back, one of them may point at the new bulk.
    if ((await succeeds(this.settle())) || undo.length === 0) {
      await this.discard(fresh.flatMap(({ ref }) => bulkKeys(ref)));
    }
  }

  private async writeBulk(bulk: readonly Bulk[], onProgress: Change["onProgress"]): Promise<void> {
    const parts = bulk.flatMap(({ ref, part }) =>
      bulkKeys(ref).map((key, index) => ({ key, text: () => part(index) })),
    );
    for (const [done, { key, text }] of parts.entries()) {
      await onProgress?.(done / parts.length);
      await this.store.set(key, withinSize(await text()));
    }
  }

  private padded([key, text]: Write): Write {
    const wasLong = (this.known.get(key)?.length ?? 0) > IOS_MANIFEST_LENGTH;
    return [key, text !== null && wasLong ? padForIos(text) : text];
  }
}

export function succeeds(job: Promise<unknown>): Promise<boolean> {
  return job.then(
    () => true,
    () => false,
  );
}

async function reading<T>(read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (cause) {
    throw new Refusal(UNREADABLE, { cause });
  }
}

function withinSize(text: string): string {
  // Only a long text beyond ASCII needs to be measured in bytes.
  const isSmall = text.length * 3 <= MAX_VALUE_BYTES;
  const bytes =
    isSmall || !/[^ -~]/.test(text) ? text.length : new TextEncoder().encode(text).length;
  if (bytes <= MAX_VALUE_BYTES) {
    return text;
  }
  throw new Refusal("Could not save: this folder’s list is full. Use another folder.");
}
