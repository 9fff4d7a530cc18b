import { z } from "zod";

import type { Pace } from "@/core/pacing";
import type { BulkRef } from "@/domain/records/index-records";
import { Refusal } from "@/domain/refusal";

import { type Bulk, bulkKeys } from "./bulk";
import { COPY_PREFIX, copyText } from "./index-copy";
import type { KeyValueStore } from "./key-value-store";
import { parseJson } from "./parse-json";
import { DELETED, inWriteOrder, JOURNAL, UNFINISHED } from "./write-order";

/** Some Android phones write a larger value but cannot read it back. */
const MAX_VALUE_BYTES = 1_000_000;
/** iOS moves a value of this length or less into its manifest, and can lose it on the way. */
const IOS_MANIFEST_LENGTH = 1024;
const journalSchema = z.array(z.tuple([z.string(), z.string()]));

export const UNREADABLE = "Some stored data could not be read. It has been left as it is.";
const NOT_WRITTEN =
  "Could not save: the device’s storage may be full. Nothing was changed. Free some space and try again.";
const UNSURE =
  "The device’s storage failed at the last step, so this may or may not have been saved. Try again.";
const HALF_DELETED =
  "Could not finish deleting: the device’s storage may be full. Free some space and delete it again.";

export function padForIos(json: string): string {
  return json.padEnd(IOS_MANIFEST_LENGTH + 1);
}

/** A key and its text; null removes the key. */
export type Write = readonly [key: string, text: string | null];
export type Index = readonly [key: string, content: unknown];

export interface Change {
  readonly bulk?: readonly Bulk[];
  readonly indexes: readonly Index[];
  /** Keys that nothing points at once the change is made. */
  readonly obsolete: readonly string[];
  readonly onProgress?: Pace;
}

export function indexWrites([key, content]: Index): [copy: Write, index: Write] {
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
  /** What must be written before the store holds what the app shows. */
  private readonly owed = new Map<string, string | null>();
  /** What the key DELETED holds. */
  private deleted: readonly string[] = [];
  /** The removal of UNFINISHED failed, but may have happened. */
  private isUnsure = false;

  constructor(private readonly store: KeyValueStore) {}

  keys(): Promise<readonly string[]> {
    return reading(() => this.store.keys());
  }

  /** Takes up what was cut off. Resolves to the deleted ids that an index may still list. */
  async resume(keys: readonly string[]): Promise<readonly string[]> {
    const read = async (key: string): Promise<unknown> =>
      keys.includes(key) ? parseJson(await this.text(key)) : undefined;
    const { data: staged = [] } = journalSchema.safeParse(await read(JOURNAL));
    const writes = staged.map(async ([key, from]): Promise<Write> => [key, await this.text(from)]);
    this.owe((await Promise.all(writes)).filter(([, text]) => text !== null));
    this.deleted = z.array(z.string()).safeParse(await read(DELETED)).data ?? [];
    const marks = [JOURNAL, UNFINISHED, DELETED].filter((key) => keys.includes(key));
    this.owe(marks.map((key) => [key, null]));
    return this.deleted;
  }

  /** An index or its copy, as it will be once all that is owed has been written. */
  async readIndex(key: string): Promise<string | null> {
    if (!this.known.has(key)) {
      this.known.set(key, await this.text(key));
    }
    return this.known.get(key) ?? null;
  }

  /** `check` gets the parts of all the refs, in order. */
  readBulk<T>(refs: readonly BulkRef[], check: (parts: unknown[]) => T): Promise<T> {
    return reading(async () => {
      const texts = await Promise.all(refs.flatMap(bulkKeys).map((key) => this.store.get(key)));
      return check(texts.map((text) => JSON.parse(text ?? "null")));
    });
  }

  text(key: string): Promise<string | null> {
    return reading(() => this.store.get(key));
  }

  /** Makes these writes a debt, which `settle` or the next change pays. */
  owe(writes: readonly Write[]): void {
    for (const [key, text] of writes.map((write) => this.padded(write))) {
      this.owed.set(key, text);
      this.known.set(key, text);
    }
  }

  async settle(): Promise<void> {
    if (this.isUnsure) {
      await this.store.set(UNFINISHED, "1");
      this.isUnsure = false;
    }
    for (const key of inWriteOrder(this.owed.keys())) {
      const text = this.owed.get(key) ?? null;
      await (text === null ? this.store.remove([key]) : this.store.set(key, text));
      this.owed.delete(key);
    }
    this.deleted = [];
  }

  /** Whatever cannot be removed now is an orphan, and is swept at the next launch. */
  async discard(keys: readonly string[]): Promise<boolean> {
    for (const key of keys) {
      this.known.delete(key);
      this.owed.delete(key);
    }
    return keys.length > 0 && succeeds(this.store.remove(keys));
  }

  /** Stores all of a change or none, however many indexes it spans, and even through a kill. */
  async commit(change: Change): Promise<void> {
    const { bulk = [], indexes, obsolete, onProgress } = change;
    const pairs = indexes.map(indexWrites);
    const copies = pairs.map(([[key, text]]) => this.padded([key, withinSize(text ?? "")]));
    try {
      await this.settle();
      await this.writeBulk(bulk, onProgress);
      await this.writeCopies(copies);
    } catch (cause) {
      throw await this.takeBack(bulk, cause);
    }
    await this.finish(
      pairs.map(([, index]) => index),
      obsolete,
    );
  }

  /**
   * Deletes with no room to spare: the one write that must succeed is the list of ids, which is
   * shorter than the keys that go. With no ids it makes a change that a kill may lose.
   */
  async commitDeletion(ids: readonly string[], { indexes, obsolete }: Change): Promise<void> {
    if (ids.length > 0) {
      const deleted = [...this.deleted, ...ids];
      const note = (): Promise<void> => this.store.set(DELETED, JSON.stringify(deleted));
      this.owe([[DELETED, null]]);
      await note()
        .catch(() => this.discard(obsolete).then(note))
        .catch((cause: unknown) => Promise.reject(new Refusal(HALF_DELETED, { cause })));
      this.deleted = deleted;
    }
    await this.finish(indexes.flatMap(indexWrites), obsolete);
  }

  /** Removing the mark is the point of no return. Until then the old copies are owed. */
  private async writeCopies(copies: readonly Write[]): Promise<void> {
    this.owed.set(UNFINISHED, null);
    await this.store.set(UNFINISHED, "1");
    for (const [key, text] of copies) {
      // The rejected key is put back too: iOS keeps a rejected value in memory.
      this.owed.set(key, this.known.get(key) ?? null);
      await this.store.set(key, text ?? "");
    }
    this.isUnsure = true;
    await this.store.remove([UNFINISHED]);
    this.isUnsure = false;
    this.owed.clear();
    copies.forEach(([key, text]) => this.known.set(key, text));
  }

  /** Resolves to the error that the user should see. */
  private async takeBack(bulk: readonly Bulk[], cause: unknown): Promise<Refusal> {
    await succeeds(this.settle());
    if (this.isUnsure) {
      return new Refusal(UNSURE, { cause });
    }
    await this.discard(bulk.flatMap(({ ref }) => bulkKeys(ref)));
    return cause instanceof Refusal ? cause : new Refusal(NOT_WRITTEN, { cause });
  }

  private async finish(writes: readonly Write[], obsolete: readonly string[]): Promise<void> {
    this.owe(writes);
    await this.discard(obsolete);
    await succeeds(this.settle());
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
