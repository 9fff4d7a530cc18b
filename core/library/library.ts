import { createStore, type StoreApi } from "zustand/vanilla";

import { type OpenStore, openStore } from "@/core/launch/open-store";
import { bulkKeys } from "@/core/storage/bulk";
import { jobQueue } from "@/core/storage/job-queue";
import type { KeyValueStore } from "@/core/storage/key-value-store";
import type { Change, TransactionalStore } from "@/core/storage/transactional-store";
import { MAX_ITEMS } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import { bulkOf, COLLECTIONS, type FolderContents } from "@/domain/records/folder-contents";
import type { BulkRef } from "@/domain/records/index-records";
import type { NameRule } from "@/domain/records/names";
import { Refusal } from "@/domain/refusal";

import { type Catalog, indexKey, UNREADABLE_FOLDER } from "./catalog";

export interface CatalogChange extends Change {
  readonly next: Partial<Catalog>;
}

export interface ContentsChange extends Pick<Change, "bulk" | "onProgress" | "isDeletion"> {
  readonly contents: FolderContents;
}

export type BulkReader = Pick<TransactionalStore, "readBulk" | "text">;

/** The user's saved data. Changes run one at a time, and show in `catalog` once they are stored. */
export class Library {
  private readonly enqueue = jobQueue();

  readonly catalog: StoreApi<Catalog>;
  /** What the user should know of damage that was found at launch. */
  readonly notes: readonly string[];
  private readonly storage: TransactionalStore;
  /** Why nothing may be changed, if that is so. */
  readonly refusal: string | null;

  private constructor({ storage, catalog, notes, refusal }: OpenStore) {
    this.storage = storage;
    this.catalog = createStore(() => catalog);
    this.notes = notes;
    this.refusal = refusal;
  }

  static async open(store: KeyValueStore): Promise<Library> {
    return new Library(await openStore(store, false));
  }

  /** What can be read of a store that does not open. Nothing is written until it is changed. */
  static async salvage(store: KeyValueStore): Promise<Library> {
    return new Library(await openStore(store, true));
  }

  /** A long read, during which nothing changes. */
  inspect<T>(job: (catalog: Catalog, storage: BulkReader) => Promise<T>): Promise<T> {
    return this.enqueue(() => job(this.catalog.getState(), this.storage));
  }

  /** Reads queue too, so that no change removes the bulk from under them. */
  read<T>(ref: BulkRef, check: (parts: unknown[]) => T): Promise<T> {
    return this.enqueue(() => this.storage.readBulk(ref, check));
  }

  change(plan: (catalog: Catalog) => CatalogChange): Promise<void> {
    return this.enqueue(async () => {
      if (this.refusal) {
        throw new Refusal(this.refusal);
      }
      const change = plan(this.catalog.getState());
      await this.storage.commit(change);
      this.catalog.setState(change.next);
    });
  }

  /** Writes the lists that `plan` replaced, and removes the bulk that they no longer point at. */
  changeContents(
    folderId: string,
    plan: (contents: FolderContents) => ContentsChange,
  ): Promise<void> {
    return this.change(({ contentsByFolder }) => {
      const before = contentsByFolder[folderId];
      if (!before) {
        throw new Refusal(before === null ? UNREADABLE_FOLDER : "That folder has been deleted.");
      }
      const { contents, ...rest } = plan(before);
      const changed = COLLECTIONS.filter(
        (collection) => contents[collection] !== before[collection],
      );
      for (const collection of changed) {
        checkRoom(
          contents[collection].length,
          before[collection].length,
          `${collection} in a folder`,
        );
      }
      const live = new Set(bulkOf(contents).map(({ id }) => id));
      return {
        ...rest,
        indexes: changed.map((collection) => [
          indexKey(collection, folderId),
          contents[collection],
        ]),
        obsolete: bulkOf(before)
          .filter(({ id }) => !live.has(id))
          .flatMap(bulkKeys),
        next: { contentsByFolder: { ...contentsByFolder, [folderId]: contents } },
      };
    });
  }
}

export function checkRoom(count: number, before: number, what: string): void {
  // Recovery can leave a list over the limit, and it must be possible to shrink it.
  if (count > MAX_ITEMS && count > before) {
    throw new Refusal(`The limit is ${showCount(MAX_ITEMS)} ${what}. Delete some first.`);
  }
}

export function checkedName(rule: NameRule, name: string): string {
  const checked = rule.safeParse(name);
  if (!checked.success) {
    throw new Refusal(checked.error.issues[0].message);
  }
  return checked.data;
}

export function findById<T extends { id: string }>(items: readonly T[], id: string): T {
  const found = items.find((item) => item.id === id);
  if (!found) {
    throw new Refusal("That item has been deleted.");
  }
  return found;
}

export function updateById<T extends { id: string }>(
  items: readonly T[],
  id: string,
  update: (item: T) => T,
): T[] {
  const found = findById(items, id);
  return items.map((item) => (item === found ? update(item) : item));
}

export function removeById<T extends { id: string }>(items: readonly T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}
