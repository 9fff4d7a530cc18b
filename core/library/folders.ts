import { MAX_FOLDER_NAME } from "@/domain/limits";
import type { Folder } from "@/domain/records/index-records";
import { afterMove } from "@/domain/records/move-items";
import { type NameRule, nameRule } from "@/domain/records/names";

import { newFolder, withFolders } from "./catalog";
import {
  checkedName,
  checkRoom,
  contentsOf,
  type Library,
  updateById,
  withContents,
} from "./library";

export function folderNameRule(folders: readonly Folder[], ownId?: string): NameRule {
  return nameRule(folders, ownId, MAX_FOLDER_NAME);
}

export function addFolder(library: Library, name: string): Promise<void> {
  return library.change(({ catalog }) => {
    const { folders } = catalog;
    checkRoom(folders.length + 1, folders.length, "folders");
    const added = newFolder(checkedName(folderNameRule(folders), name), false);
    return { next: withFolders(catalog, [...folders, added]) };
  });
}

export function renameFolder(library: Library, id: string, name: string): Promise<void> {
  return library.change(({ catalog }) => {
    const folders = updateById(catalog.folders, id, (folder) => ({
      ...folder,
      name: checkedName(folderNameRule(catalog.folders, id), name),
    }));
    return { next: { ...catalog, folders } };
  });
}

export function activateFolder(library: Library, id: string): Promise<void> {
  return library.changeWithoutRoom([], (catalog) => {
    const inactive = catalog.folders.map((folder) => ({ ...folder, isActive: false }));
    const folders = updateById(inactive, id, (folder) => ({ ...folder, isActive: true }));
    return { ...catalog, folders };
  });
}

/** Moves a sample, table or matrix, with what depends on it. */
export function moveItem(
  library: Library,
  item: { readonly id: string; readonly folderId: string },
  folderId: string,
): Promise<void> {
  return library.change(({ catalog }) => {
    if (folderId === item.folderId) {
      return { next: catalog };
    }
    const before = { from: contentsOf(catalog, item.folderId), to: contentsOf(catalog, folderId) };
    const { from, to } = afterMove(before, item.id, folderId);
    return { next: withContents(withContents(catalog, item.folderId, from), folderId, to) };
  });
}
