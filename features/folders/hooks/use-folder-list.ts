import { useState } from "react";

import { activeFolder } from "@/core/library/catalog";
import { activateFolder, addFolder, folderNameRule, renameFolder } from "@/core/library/folders";
import { useStack } from "@/core/navigation";
import { useCatalog, useServices } from "@/core/state/services";
import { type FolderContents, showItemCounts } from "@/domain/records/folder-contents";
import type { Folder } from "@/domain/records/index-records";
import type { NameRule } from "@/domain/records/names";
import { type ManagedList, useManagedList } from "@/shared/hooks/use-managed-list";

export interface FolderList extends ManagedList<Folder> {
  readonly folders: readonly Folder[];
  readonly contentsOf: (folder: Folder) => string;
  readonly activate: (folder: Folder) => void;
  readonly creating: boolean;
  readonly setCreating: (creating: boolean) => void;
  readonly newNameRule: NameRule;
  readonly create: (name: string) => Promise<void>;
  readonly openResults: () => void;
  readonly openSettings: () => void;
}

function describeContents(contents: FolderContents | null): string {
  return contents ? showItemCounts([contents]) : "contents that could not be read";
}

export function useFolderList(): FolderList {
  const { library } = useServices();
  const stack = useStack();
  const catalog = useCatalog((all) => all);
  const { folders, contentsByFolder } = catalog;
  const openResults = (folderId: string): void => stack.navigate("FolderResults", { folderId });
  const [creating, setCreating] = useState(false);
  const list = useManagedList(({ id }: Folder) => ({
    nameRule: folderNameRule(folders, id),
    consequence: `Everything in it is deleted too: ${describeContents(contentsByFolder[id])}.`,
    extra: { label: "Saved results", run: () => openResults(id) },
    rename: (newName) => renameFolder(library, id, newName),
    remove: () => library.delete([id]),
  }));
  return {
    folders,
    contentsOf: ({ id }) => describeContents(contentsByFolder[id]),
    ...list,
    activate: ({ id }) => list.runAction(() => activateFolder(library, id)),
    creating,
    setCreating,
    newNameRule: folderNameRule(folders),
    create: (name) => addFolder(library, name),
    openResults: () => openResults(activeFolder(catalog).id),
    openSettings: () => stack.navigate("Settings"),
  };
}
