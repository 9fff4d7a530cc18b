import { type ContentsByFolder, type ItemRecord, mapFolders, mapLists } from "./folder-contents";
import { withCurrentNames } from "./sources";
import { withTables } from "./tables";

/**
 * A table takes its samples with it, and a sample its histograms. Results stay, under the last
 * names of their sources.
 */
export function withoutItems(all: ContentsByFolder, ids: readonly string[]): ContentsByFolder {
  const gone = new Set<string | null>(ids);
  Object.values(all).forEach((contents) =>
    contents?.samples.forEach(({ id, tableId }) => gone.has(tableId) && gone.add(id)),
  );
  const kept = (item: ItemRecord): ItemRecord[] => {
    if (gone.has(item.id) || ("sampleId" in item && gone.has(item.sampleId))) {
      return [];
    }
    return "groups" in item && item.groups.some(({ id }) => gone.has(id))
      ? [{ ...item, groups: item.groups.filter(({ id }) => !gone.has(id)) }]
      : [withCurrentNames(all, item)];
  };
  return mapFolders(all, (contents) =>
    withTables(mapLists(contents, (list) => list.flatMap(kept))),
  );
}
