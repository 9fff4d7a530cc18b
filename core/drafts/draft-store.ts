import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { pacer } from "@/core/pacing";
import { freshId } from "@/core/storage/bulk";
import { jobQueue } from "@/core/storage/job-queue";
import type { KeyValueStore } from "@/core/storage/key-value-store";
import { padForIos, succeeds } from "@/core/storage/transactional-store";
import { fingerprint } from "@/domain/records/fingerprint";
import { sameValues } from "@/domain/same-values";

const PREFIX = "draft:";
const LONGEST_INLINE = 2000;
/** At three bytes a character, a part stays under Android's limit for a value. */
const LONGEST_PART = 200_000;

const partSchema = z.object({ key: z.string(), fingerprint: z.string().optional() });
type Part = z.infer<typeof partSchema>;

/**
 * The draft's text in order: short pieces as they are, and long ones by their key. Last comes the
 * checksum of those entries. Drafts from before format 3 have no checksum and no fingerprints.
 */
const headSchema = z.array(z.union([z.string(), partSchema, z.object({ checksum: z.string() })]));

function checkUnchanged(content: unknown, expected: string | undefined): void {
  if (expected !== undefined && fingerprint(content) !== expected) {
    throw new RangeError("The draft has changed since it was stored.");
  }
}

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
  /** The parts of the draft that was written last, by their text. */
  private parts = new Map<string, Part>();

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

  /** Runs a save. A large draft may have taken the room that it needs, and gives way for a second try. */
  async makingRoom<T>(
    { owner, pieces }: { readonly owner: string; readonly pieces: DraftPieces | null },
    save: () => Promise<T>,
  ): Promise<T> {
    try {
      return await save();
    } catch (error) {
      if (this.keysOf(owner).length <= 1) {
        throw error;
      }
    }
    await succeeds(this.write(owner, null));
    return save().catch(async (error: unknown) => {
      await succeeds(this.write(owner, pieces));
      throw error;
    });
  }

  /** Resolves to the draft's JSON, parsed, or to null if there is none. Rejects if it is damaged. */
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
      const entries = headSchema.parse(JSON.parse(head));
      const pace = pacer();
      const pieces: string[] = [];
      for (const entry of entries) {
        if (typeof entry === "string") {
          pieces.push(entry);
        } else if ("key" in entry) {
          pieces.push(await this.readPart(entry));
        } else {
          checkUnchanged(entries.slice(0, -1), entry.checksum);
        }
        await pace(0);
      }
      return pieces;
    });
  }

  private async readPart(part: Part): Promise<string> {
    const piece = z.string().parse(JSON.parse((await this.store.get(part.key)) ?? ""));
    checkUnchanged(piece, part.fingerprint);
    return piece;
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
    const head: (string | Part)[] = [];
    const parts = new Map<string, Part>();
    for (const piece of cutToSize(pieces())) {
      if (this.waiting.get(owner) === null) {
        return;
      }
      const part = piece.length > LONGEST_INLINE && (await this.storedPart(owner, piece));
      head.push(part || piece);
      if (part) {
        parts.set(piece, part);
      }
      await pace(0);
    }
    const checked = [...head, { checksum: fingerprint(head) }];
    await this.set(headKey(owner), padForIos(JSON.stringify(checked)));
    this.parts = parts;
    await this.removeAllBut(owner, [headKey(owner), ...[...parts.values()].map(({ key }) => key)]);
  }

  private async storedPart(owner: string, piece: string): Promise<Part> {
    const known = this.parts.get(piece);
    if (known && ownerOf(known.key) === owner && this.keys.has(known.key)) {
      return known;
    }
    const part = { key: `${headKey(owner)}:${freshId()}`, fingerprint: fingerprint(piece) };
    await this.set(part.key, JSON.stringify(piece));
    this.parts.set(piece, part);
    return part;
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
