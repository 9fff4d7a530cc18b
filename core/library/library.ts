import { createStore, type StoreApi } from "zustand/vanilla";

import { MAX_ITEMS } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import type { BulkRef, ResultRecord } from "@/domain/records/index-records";
import type { NameRule } from "@/domain/records/names";
import {
  bulkOf,
  type Collection,
  COLLECTIONS,
  type FolderContents,
} from "@/domain/records/folder-contents";
import { Refusal } from "@/domain/refusal";

import { type Bulk, bulkKeys, freshId } from "@/core/storage/bulk";
import { jobQueue } from "@/core/storage/job-queue";
import type { KeyValueStore } from "@/core/storage/key-value-store";
import { type Change, TransactionalStore } from "@/core/storage/transactional-store";
import { type Catalog, indexKey, readCatalog, UNREADABLE_FOLDER } from "./catalog";

interface CatalogChange extends Change {
  readonly next: Partial<Catalog>;
}

export interface ContentsChange extends Pick<Change, "bulk" | "onProgress"> {
  readonly contents: FolderContents;
  readonly order?: readonly Collection[];
}

/** The user's saved data. Changes run one at a time, and show in `catalog` once they are stored. */
export class Library {
  private readonly enqueue = jobQueue();

  private constructor(
    private readonly storage: TransactionalStore,
    readonly catalog: StoreApi<Catalog>,
  ) {}

  static async open(store: KeyValueStore): Promise<Library> {
    const storage = new TransactionalStore(store);
    const catalog = await readCatalog(storage);
    return new Library(
      storage,
      createStore(() => catalog),
    );
  }

  /** Reads queue too, so that no change removes the bulk from under them. */
  read<T>(ref: BulkRef, check: (parts: unknown[]) => T): Promise<T> {
    return this.enqueue(() => this.storage.readBulk(ref, check));
  }

  change(plan: (catalog: Catalog) => CatalogChange): Promise<void> {
    return this.enqueue(async () => {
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
      const { contents, order = COLLECTIONS, bulk, onProgress } = plan(before);
      const changed = order.filter((collection) => contents[collection] !== before[collection]);
      for (const collection of changed) {
        checkRoom(contents[collection].length, `${collection} in a folder`);
      }
      const live = new Set(bulkOf(contents).map(({ id }) => id));
      return {
        bulk,
        onProgress,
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

export function checkRoom(count: number, what: string): void {
  if (count > MAX_ITEMS) {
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

export function updateById<T extends { id: string }>(
  items: readonly T[],
  id: string,
  update: (item: T) => T,
): T[] {
  if (!items.some((item) => item.id === id)) {
    throw new Refusal("That item has been deleted.");
  }
  return items.map((item) => (item.id === id ? update(item) : item));
}

export function removeById<T extends { id: string }>(items: readonly T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}

/** The fields that every item in a folder starts with. */
export function newItem(
  folderId: string,
  bulk: Bulk,
): Pick<ResultRecord, "id" | "folderId" | "bulk" | "createdAt"> {
  return { id: freshId(), folderId, bulk: bulk.ref, createdAt: new Date().toISOString() };
}
