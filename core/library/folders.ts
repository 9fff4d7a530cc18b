import { MAX_FOLDER_NAME } from "@/domain/limits";
import { EMPTY_FOLDER } from "@/domain/records/folder-contents";
import type { Folder } from "@/domain/records/index-records";
import { type NameRule, nameRule } from "@/domain/records/names";

import { folderIndexes, keysOfFolder, newFolder, withActiveFolder } from "./catalog";
import { checkedName, checkRoom, type Library, removeById, updateById } from "./library";

export function folderNameRule(folders: readonly Folder[], ownId?: string): NameRule {
  return nameRule(folders, ownId, MAX_FOLDER_NAME);
}

/** One write of the folder list. A folder that leaves the list takes its keys with it. */
function changeFolders(
  library: Library,
  plan: (folders: readonly Folder[]) => Folder[],
): Promise<void> {
  return library.change(({ folders: before, contentsByFolder }) => {
    const folders = withActiveFolder(plan(before));
    checkRoom(folders.length, before.length, "folders");
    const kept = Object.fromEntries(
      folders.map(({ id }) => [id, id in contentsByFolder ? contentsByFolder[id] : EMPTY_FOLDER]),
    );
    return {
      indexes: [
        ...folders.flatMap(({ id }) =>
          id in contentsByFolder ? [] : folderIndexes(id, EMPTY_FOLDER),
        ),
        ["folders", folders],
      ],
      isDeletion: before.some(({ id }) => !(id in kept)),
      obsolete: before.flatMap(({ id }) =>
        id in kept ? [] : keysOfFolder(id, contentsByFolder[id]),
      ),
      next: { folders, contentsByFolder: kept },
    };
  });
}

export function addFolder(library: Library, name: string): Promise<void> {
  return changeFolders(library, (folders) => [
    ...folders,
    newFolder(checkedName(folderNameRule(folders), name), false),
  ]);
}

export function renameFolder(library: Library, id: string, name: string): Promise<void> {
  return changeFolders(library, (folders) =>
    updateById(folders, id, (folder) => ({
      ...folder,
      name: checkedName(folderNameRule(folders, id), name),
    })),
  );
}

export function activateFolder(library: Library, id: string): Promise<void> {
  return changeFolders(library, (folders) => {
    const inactive = folders.map((folder) => ({ ...folder, isActive: false }));
    return updateById(inactive, id, (folder) => ({ ...folder, isActive: true }));
  });
}

export function deleteFolder(library: Library, id: string): Promise<void> {
  return changeFolders(library, (folders) => removeById(folders, id));
}
