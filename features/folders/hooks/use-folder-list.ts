import { useState } from "react";

import { activeFolder } from "@/core/library/catalog";
import {
  activateFolder,
  addFolder,
  deleteFolder,
  folderNameRule,
  renameFolder,
} from "@/core/library/folders";
import { useStack } from "@/core/navigation";
import { useCatalog, useWorkbench } from "@/core/state/workbench";
import { counted } from "@/domain/numbers/display";
import type { Folder } from "@/domain/records/entries";
import type { NameRule } from "@/domain/records/names";
import type { Shelf } from "@/domain/records/shelf";
import type { ItemStep, ManagedItem } from "@/shared/components/item-sheet";
import { useAttempt } from "@/shared/hooks/use-attempt";

export interface FolderList {
  readonly folders: readonly Folder[];
  readonly contentsOf: (folder: Folder) => string;
  readonly problem: string | null;
  readonly activate: (folder: Folder) => void;
  readonly managed: ManagedItem | null;
  readonly manage: (folder: Folder, step: ItemStep) => void;
  readonly stopManaging: () => void;
  readonly creating: boolean;
  readonly setCreating: (creating: boolean) => void;
  readonly newNameRule: NameRule;
  readonly create: (name: string) => Promise<void>;
  readonly openResults: () => void;
  readonly openSettings: () => void;
}

function contents(shelf: Shelf | null): string {
  if (!shelf) return "contents that could not be read";
  return [
    counted(shelf.samples.length, "sample"),
    counted(shelf.matrices.length, "matrix", "matrices"),
    counted(shelf.results.length, "result"),
    counted(shelf.histograms.length, "histogram"),
  ]
    .map((part) => part.replace(" ", "\u00a0"))
    .join(", ");
}

export function useFolderList(): FolderList {
  const { library } = useWorkbench();
  const stack = useStack();
  const catalog = useCatalog((all) => all);
  const { folders, shelves } = catalog;
  const openResults = (folderId: string): void => stack.navigate("FolderResults", { folderId });
  const [managed, setManaged] = useState<ManagedItem | null>(null);
  const [creating, setCreating] = useState(false);
  const { attempt, problem } = useAttempt();
  return {
    folders,
    contentsOf: ({ id }) => contents(shelves[id]),
    problem,
    activate: ({ id }) => attempt(() => activateFolder(library, id)),
    managed,
    manage: ({ id, name }, step) =>
      setManaged({
        name,
        step,
        nameRule: folderNameRule(folders, id),
        consequence: `Everything in it is deleted too: ${contents(shelves[id])}.`,
        extra: { label: "Saved results", run: () => openResults(id) },
        rename: (newName) => renameFolder(library, id, newName),
        remove: () => deleteFolder(library, id),
      }),
    stopManaging: () => setManaged(null),
    creating,
    setCreating,
    newNameRule: folderNameRule(folders),
    create: (name) => addFolder(library, name),
    openResults: () => openResults(activeFolder(catalog).id),
    openSettings: () => stack.navigate("Settings"),
  };
}
