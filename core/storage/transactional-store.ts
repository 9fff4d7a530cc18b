import type { BulkRef } from "@/domain/records/index-records";
import { Refusal } from "@/domain/refusal";

import { type Bulk, bulkKeys } from "./bulk";
import type { KeyValueStore } from "./key-value-store";

/** Some Android phones write a larger value but cannot read it back. */
const MAX_VALUE_BYTES = 1_000_000;

const UNREADABLE = "Some stored data could not be read. It has been left as it is.";
const NOT_WRITTEN =
  "Could not save: the device’s storage may be full. Nothing was changed. Free some space and try again.";
const CHANGED_ELSEWHERE =
  "Could not save: the stored data was changed outside this window. Reopen the app.";

/** iOS moves a value of 1,024 characters or fewer into its manifest, and can lose it on the way. */
export function padForIos(json: string): string {
  return json.padEnd(1025);
}

export interface Change {
  readonly bulk?: readonly Bulk[];
  /** Written in this order. */
  readonly indexes: readonly (readonly [key: string, content: unknown])[];
  /** Keys that nothing points at once the change is made. */
  readonly obsolete?: readonly string[];
  readonly onProgress?: (share: number) => Promise<void>;
}

type Check<T> = (content: unknown) => T;

/** Reads checked JSON, and makes changes that span several keys. The caller queues its calls. */
export class TransactionalStore {
  /** Each index as it was last read or committed. */
  private readonly known = new Map<string, string | null>();
  /** Indexes that a failed change may have touched, oldest first. */
  private readonly unsettled: string[] = [];

  constructor(private readonly store: KeyValueStore) {}

  keys(): Promise<readonly string[]> {
    return reading(() => this.store.keys());
  }

  readIndex<T>(key: string, check: Check<T>): Promise<T | null> {
    return reading(async () => {
      const text = await this.store.get(key);
      const content = text === null ? null : check(JSON.parse(text));
      this.known.set(key, text);
      return content;
    });
  }

  readBulk<T>(ref: BulkRef, check: (parts: unknown[]) => T): Promise<T> {
    return reading(async () => {
      const texts = await Promise.all(bulkKeys(ref).map((key) => this.store.get(key)));
      return check(texts.map((text) => JSON.parse(text ?? "null")));
    });
  }

  /** Whatever cannot be removed now is an orphan, and is swept at the next launch. */
  async discard(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) {
      await this.store.remove(keys).catch(() => undefined);
    }
  }

  /** Writes the bulk, then the indexes, then removes what is obsolete. A failure is undone. */
  async commit({ bulk = [], indexes, obsolete = [], onProgress }: Change): Promise<void> {
    const texts = indexes.map(([key, content]) => [key, padForIos(JSON.stringify(content))]);
    try {
      await this.settle();
      await this.writeBulk(bulk, onProgress);
      for (const [key, text] of texts) {
        await this.writeIndex(key, text);
      }
    } catch (cause) {
      // Until the old indexes are back, one of them may point at the new bulk.
      await this.settle().then(
        () => this.discard(bulk.flatMap(({ ref }) => bulkKeys(ref))),
        () => undefined,
      );
      throw cause instanceof Refusal ? cause : new Refusal(NOT_WRITTEN, { cause });
    }
    this.unsettled.length = 0;
    for (const [key, text] of texts) {
      this.known.set(key, text);
    }
    await this.discard(obsolete);
  }

  private async writeBulk(bulk: readonly Bulk[], onProgress: Change["onProgress"]): Promise<void> {
    for (const [done, { ref, part }] of bulk.entries()) {
      for (const [index, key] of bulkKeys(ref).entries()) {
        await onProgress?.((done + index / ref.parts) / bulk.length);
        await this.store.set(key, withinSize(part(index)));
      }
    }
  }

  private async writeIndex(key: string, text: string): Promise<void> {
    withinSize(text);
    if ((await this.store.get(key)) !== (this.known.get(key) ?? null)) {
      throw new Refusal(CHANGED_ELSEWHERE);
    }
    this.unsettled.push(key);
    await this.store.set(key, text);
  }

  /** Restores indexes newest first, the rejected one too: iOS keeps a rejected value in memory. */
  private async settle(): Promise<void> {
    while (this.unsettled.length > 0) {
      const key = this.unsettled[this.unsettled.length - 1];
      const text = this.known.get(key) ?? null;
      await (text === null ? this.store.remove([key]) : this.store.set(key, text));
      this.unsettled.pop();
    }
  }
}

async function reading<T>(read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (cause) {
    throw new Refusal(UNREADABLE, { cause });
  }
}

function withinSize(text: string): string {
  if (new TextEncoder().encode(text).length <= MAX_VALUE_BYTES) {
    return text;
  }
  throw new Refusal("Could not save: this folder’s list is full. Use another folder.");
}
