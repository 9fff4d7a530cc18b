import { createStore, type StoreApi } from "zustand/vanilla";

import { type OpenStore, openStore } from "@/core/launch/open-store";
import { type BulkReader, type Parser, readContent } from "@/core/storage/content";
import { jobQueue } from "@/core/storage/job-queue";
import type { KeyValueStore } from "@/core/storage/key-value-store";
import type { Change, TransactionalStore } from "@/core/storage/transactional-store";
import { MAX_ITEMS } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import {
  COLLECTIONS,
  type ContentRecord,
  type FolderContents,
} from "@/domain/records/folder-contents";
import type { NameRule } from "@/domain/records/names";
import { withTables } from "@/domain/records/tables";
import { Refusal } from "@/domain/refusal";

import { type Catalog, differences, UNREADABLE_FOLDER, withoutIds } from "./catalog";

/** The library at one moment. Nothing changes it while a job holds this. */
export interface Snapshot {
  readonly catalog: Catalog;
  readonly storage: BulkReader;
}

type NewBulk = Pick<Change, "bulk" | "onProgress">;

export interface CatalogChange extends NewBulk {
  readonly next: Catalog;
}

export interface ContentsChange extends NewBulk {
  readonly contents: FolderContents;
}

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

  /** Reads queue too, so that no change removes the bulk from under them. */
  inspect<T>(job: (snapshot: Snapshot) => Promise<T>): Promise<T> {
    return this.enqueue(() => job({ catalog: this.catalog.getState(), storage: this.storage }));
  }

  read<Content, Record extends ContentRecord>(
    record: Record,
    parse: Parser<Content, Record>,
  ): Promise<Content> {
    return this.inspect(({ storage }) => readContent(storage, record, parse));
  }

  /** Writes the lists that `plan` replaced, and removes the bulk that they no longer point at. */
  change(plan: (snapshot: Snapshot) => CatalogChange | Promise<CatalogChange>): Promise<void> {
    return this.advance(async (snapshot) => {
      const { next, ...rest } = await plan(snapshot);
      await this.storage.commit({ ...rest, ...differences(snapshot.catalog, next) });
      return next;
    });
  }

  changeContents(
    folderId: string,
    plan: (
      contents: FolderContents,
      snapshot: Snapshot,
    ) => ContentsChange | Promise<ContentsChange>,
  ): Promise<void> {
    return this.change(async (snapshot) => {
      const { contents, ...rest } = await plan(contentsOf(snapshot.catalog, folderId), snapshot);
      return { ...rest, next: withContents(snapshot.catalog, folderId, contents) };
    });
  }

  /** Deletes folders, items or group columns. It works in a store that is full. */
  delete(ids: readonly string[]): Promise<void> {
    return this.changeWithoutRoom(ids, (catalog) => withoutIds(catalog, ids));
  }

  /** For a choice that the user needs in order to make room. A full store keeps it in memory. */
  changeWithoutRoom(
    deleted: readonly string[],
    plan: (catalog: Catalog) => Catalog,
  ): Promise<void> {
    return this.advance(async ({ catalog }) => {
      const next = plan(catalog);
      await this.storage.commitDeletion(deleted, differences(catalog, next));
      return next;
    });
  }

  private advance(job: (snapshot: Snapshot) => Promise<Catalog>): Promise<void> {
    return this.inspect(async (snapshot) => {
      if (this.refusal) {
        throw new Refusal(this.refusal);
      }
      this.catalog.setState(await job(snapshot));
    });
  }
}

export function contentsOf({ contentsByFolder }: Catalog, folderId: string): FolderContents {
  const contents = contentsByFolder[folderId];
  if (!contents) {
    throw new Refusal(contents === null ? UNREADABLE_FOLDER : "That folder has been deleted.");
  }
  return contents;
}

/** Throws a Refusal if the folder has no room for them. */
export function withContents(
  catalog: Catalog,
  folderId: string,
  contents: FolderContents,
): Catalog {
  const before = contentsOf(catalog, folderId);
  for (const name of COLLECTIONS) {
    checkRoom(contents[name].length, before[name].length, `${name} in a folder`);
  }
  const contentsByFolder = { ...catalog.contentsByFolder, [folderId]: withTables(contents) };
  return { ...catalog, contentsByFolder };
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
