import {
  contentRecordsOf,
  type FolderContents,
  type ItemRecord,
  itemsOf,
  mapLists,
} from "./folder-contents";
import { claimName } from "./names";
import { sourceIdsOf } from "./sources";

/** The item and all in its folder that depends on it. A table's sample moves only with its table. */
export function itemsThatMove(contents: FolderContents, id: string): Set<ItemRecord> {
  const tableId = contents.samples.find((sample) => sample.id === id)?.tableId;
  const ids = new Set([tableId ?? id]);
  const moving = new Set<ItemRecord>();
  const follows = (item: ItemRecord): boolean =>
    "tableId" in item && item.tableId !== null
      ? ids.has(item.tableId)
      : ids.has(item.id) || sourceIdsOf(item).some((source) => ids.has(source));
  for (let count = -1; count < moving.size;) {
    count = moving.size;
    for (const item of itemsOf(contents).filter(follows)) {
      moving.add(item);
      contentRecordsOf(item).forEach((record) => ids.add(record.id));
    }
  }
  return moving;
}

/** `added` as items of this folder. A name that is in use there gets a number. */
export function placedBeside(
  here: readonly ItemRecord[],
  added: readonly ItemRecord[],
  folderId: string,
): ItemRecord[] {
  const namesIn = (items: readonly ItemRecord[]): string[] =>
    items.flatMap((item) => ("name" in item ? item.name : []));
  const inUse = new Set(namesIn(here));
  const taken = new Set([...inUse, ...namesIn(added)]);
  return added.map((item) => {
    if (!("name" in item)) {
      return { ...item, folderId };
    }
    const name = inUse.has(item.name) ? claimName(item.name, taken) : item.name;
    inUse.add(name);
    return { ...item, folderId, name };
  });
}

/** Both folders after the move. */
export function afterMove(
  { from, to }: Record<"from" | "to", FolderContents>,
  id: string,
  folderId: string,
): Record<"from" | "to", FolderContents> {
  const moving = itemsThatMove(from, id);
  return {
    from: mapLists(from, (list) => list.filter((item) => !moving.has(item))),
    to: mapLists(to, (list, collection) => {
      const added = (from[collection] as readonly ItemRecord[]).filter((item) => moving.has(item));
      return [...placedBeside(list, added, folderId), ...list];
    }),
  };
}
