import { z } from "zod";

import { pacer } from "@/core/pacing";
import { freshId } from "@/core/storage/bulk";
import { jobQueue } from "@/core/storage/job-queue";
import type { KeyValueStore } from "@/core/storage/key-value-store";
import { padForIos } from "@/core/storage/transactional-store";

const PREFIX = "draft:";
const LONGEST_INLINE = 2000;
/** At three bytes a character, a part stays under Android's limit for a value. */
const LONGEST_PART = 200_000;

/** The draft's text in order: short pieces as they are, and long ones by their key. */
const headSchema = z.array(z.union([z.string(), z.object({ key: z.string() })]));
type Head = z.infer<typeof headSchema>;

/** Gives a draft's JSON in pieces. A piece that has not changed is not written again. */
export type DraftPieces = () => Iterable<string>;

export const NEW_SAMPLE = "new-sample";
export const NEW_MATRIX = "new-matrix";

const headKey = (owner: string): string => PREFIX + owner;
const ownerOf = (key: string): string => key.split(":")[1];

function* cutToSize(pieces: Iterable<string>): Generator<string> {
  for (const piece of pieces) {
    for (let from = 0; from < piece.length; from += LONGEST_PART) {
      yield piece.slice(from, from + LONGEST_PART);
    }
  }
}

/** What an editor holds but has not saved. Its owner is the edited item's id, or one of NEW_…. */
export class DraftStore {
  private readonly enqueue = jobQueue();
  /** The newest state of each draft that is still to be written; null for a removal. */
  private readonly waiting = new Map<string, DraftPieces | null>();
  /** The parts of the draft that was written last, as keys by their text. */
  private parts = new Map<string, string>();

  private constructor(
    private readonly store: KeyValueStore,
    /** Every draft key that is in the store, or may be. */
    private readonly keys: Set<string>,
  ) {}

  /** Drafts of items that no longer exist are removed. */
  static async open(store: KeyValueStore, exists: (id: string) => boolean): Promise<DraftStore> {
    const keys = (await store.keys()).filter((key) => key.startsWith(PREFIX));
    const drafts = new DraftStore(store, new Set(keys));
    for (const owner of new Set(keys.map(ownerOf))) {
      if (owner !== NEW_SAMPLE && owner !== NEW_MATRIX && !exists(owner)) {
        await drafts.write(owner, null).catch(() => undefined);
      }
    }
    return drafts;
  }

  has(owner: string): boolean {
    return this.keys.has(headKey(owner));
  }

  /** Whether it takes room that a save might need. */
  isLarge(owner: string): boolean {
    return this.keysOf(owner).length > 1;
  }

  /** Resolves to the draft's JSON, parsed, or to null if there is none. */
  read(owner: string): Promise<unknown> {
    return this.enqueue(async () => {
      const head = await this.store.get(headKey(owner));
      if (head === null) {
        return null;
      }
      const pieces = headSchema
        .parse(JSON.parse(head))
        .map(async (piece) =>
          typeof piece === "string"
            ? piece
            : z.string().parse(JSON.parse((await this.store.get(piece.key)) ?? "")),
        );
      return JSON.parse((await Promise.all(pieces)).join(""));
    });
  }

  /** Null removes the draft. Of the states that come while a write is running, the last is kept. */
  write(owner: string, pieces: DraftPieces | null): Promise<void> {
    this.waiting.set(owner, pieces);
    return this.enqueue(async () => {
      const newest = this.waiting.get(owner);
      this.waiting.delete(owner);
      if (newest !== undefined) {
        await (newest ? this.replace(owner, newest) : this.removeAllBut(owner, []));
      }
    });
  }

  /** New parts go under fresh keys and the head goes last, so a kill leaves the older draft whole. */
  private async replace(owner: string, pieces: DraftPieces): Promise<void> {
    const pace = pacer();
    const head: Head = [];
    const parts = new Map<string, string>();
    for (const piece of cutToSize(pieces())) {
      if (this.waiting.get(owner) === null) {
        return;
      }
      const key = piece.length > LONGEST_INLINE && (await this.partKey(owner, piece));
      head.push(key ? { key } : piece);
      if (key) {
        parts.set(piece, key);
      }
      await pace(0);
    }
    await this.set(headKey(owner), padForIos(JSON.stringify(head)));
    this.parts = parts;
    await this.removeAllBut(owner, [headKey(owner), ...parts.values()]);
  }

  private async partKey(owner: string, piece: string): Promise<string> {
    const known = this.parts.get(piece);
    if (known && ownerOf(known) === owner && this.keys.has(known)) {
      return known;
    }
    const key = `${headKey(owner)}:${freshId()}`;
    await this.set(key, JSON.stringify(piece));
    this.parts.set(piece, key);
    return key;
  }

  private set(key: string, text: string): Promise<void> {
    this.keys.add(key);
    return this.store.set(key, text);
  }

  private keysOf(owner: string): string[] {
    return [...this.keys].filter((key) => ownerOf(key) === owner);
  }

  private async removeAllBut(owner: string, kept: readonly string[]): Promise<void> {
    const unused = this.keysOf(owner).filter((key) => !kept.includes(key));
    if (kept.length === 0) {
      this.parts = new Map();
    }
    if (unused.length > 0) {
      await this.store.remove(unused);
      unused.forEach((key) => this.keys.delete(key));
    }
  }
}
