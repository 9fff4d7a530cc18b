import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { pacer } from "@/core/pacing";
import { freshId } from "@/core/storage/bulk";
import { jobQueue } from "@/core/storage/job-queue";
import type { KeyValueStore } from "@/core/storage/key-value-store";
import { padForIos, succeeds } from "@/core/storage/transactional-store";
import { sameValues } from "@/domain/same-values";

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
const NEW_ITEMS = [NEW_SAMPLE, NEW_MATRIX];

const headKey = (owner: string): string => PREFIX + owner;
const ownerOf = (key: string): string => key.split(":")[1];
const inFolder = (kind: string, folderId: string): string => `${kind}@${folderId}`;
/** The id of the folder or item without which the draft has no use. */
const holderOf = (owner: string): string => owner.slice(owner.indexOf("@") + 1);

function* cutToSize(pieces: Iterable<string>): Generator<string> {
  for (const piece of pieces) {
    for (let from = 0; from < piece.length; from += LONGEST_PART) {
      yield piece.slice(from, from + LONGEST_PART);
    }
  }
}

/** What editors hold but have not saved: a draft for each item, and for each folder's new ones. */
export class DraftStore {
  /** The owners that have a draft. */
  readonly owners: StoreApi<readonly string[]> = createStore<readonly string[]>(() => []);
  private readonly enqueue = jobQueue();
  /** The newest state of each draft that is still to be written; null for a removal. */
  private readonly waiting = new Map<string, DraftPieces | null>();
  /** The parts of the draft that was written last, as keys by their text. */
  private parts = new Map<string, string>();

  private constructor(
    private readonly store: KeyValueStore,
    /** Every draft key that is in the store, or may be. */
    private readonly keys: Set<string>,
    private readonly exists: (id: string) => boolean,
  ) {
    this.publishOwners();
  }

  /** `exists` tells whether a folder or an item has this id. */
  static async open(store: KeyValueStore, exists: (id: string) => boolean): Promise<DraftStore> {
    const keys = (await store.keys()).filter((key) => key.startsWith(PREFIX));
    const drafts = new DraftStore(store, new Set(keys), exists);
    await drafts.removeOrphans();
    return drafts;
  }

  /** Removes the drafts of folders and items that no longer exist. */
  async removeOrphans(): Promise<void> {
    for (const owner of new Set([...this.keys].map(ownerOf))) {
      if (!NEW_ITEMS.includes(owner) && !this.exists(holderOf(owner))) {
        await succeeds(this.write(owner, null));
      }
    }
  }

  /** Version 1.1 kept one new sample and one new matrix for all folders. They go to this one. */
  async moveSharedTo(folderId: string): Promise<void> {
    for (const shared of NEW_ITEMS) {
      const owner = inFolder(shared, folderId);
      const pieces = this.has(shared) && (await this.readPieces(shared).catch(() => null));
      if (pieces) {
        const unwanted = (await succeeds(this.write(owner, () => pieces))) ? shared : owner;
        await succeeds(this.write(unwanted, null));
      }
    }
  }

  /**
   * `subject` is an item's id, or one of NEW_…. Until a shared draft has moved, every folder opens
   * it, so none has a draft of its own for the move to overwrite.
   */
  ownerIn(folderId: string, subject: string): string {
    return NEW_ITEMS.includes(subject) && !this.has(subject)
      ? inFolder(subject, folderId)
      : subject;
  }

  has(owner: string): boolean {
    return this.keys.has(headKey(owner));
  }

  /** Whether it takes room that a save might need. */
  isLarge(owner: string): boolean {
    return this.keysOf(owner).length > 1;
  }

  /** Resolves to the draft's JSON, parsed, or to null if there is none. */
  async read(owner: string): Promise<unknown> {
    const pieces = await this.readPieces(owner);
    return pieces && JSON.parse(pieces.join(""));
  }

  private readPieces(owner: string): Promise<string[] | null> {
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
      return Promise.all(pieces);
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
        this.publishOwners();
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

  private publishOwners(): void {
    const owners = [...new Set([...this.keys].map(ownerOf))].filter((owner) => this.has(owner));
    if (!sameValues(owners.sort(), this.owners.getState())) {
      this.owners.setState(owners, true);
    }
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
