import { MAX_FOLDER_NAME } from "@/domain/limits";
import { EMPTY_FOLDER } from "@/domain/records/folder-contents";
import type { Folder } from "@/domain/records/index-records";
import { type NameRule, nameRule } from "@/domain/records/names";

import { keysOfFolder, newFolder } from "./catalog";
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
    const folders = plan(before);
    checkRoom(folders.length, "folders");
    const kept = Object.fromEntries(
      folders.map(({ id }) => [id, id in contentsByFolder ? contentsByFolder[id] : EMPTY_FOLDER]),
    );
    return {
      indexes: [["folders", folders]],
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
  return changeFolders(library, (folders) => {
    const rest = removeById(folders, id);
    if (rest.length === 0) {
      return [newFolder("Default", true)];
    }
    return rest.some(({ isActive }) => isActive)
      ? rest
      : [{ ...rest[0], isActive: true }, ...rest.slice(1)];
  });
}
