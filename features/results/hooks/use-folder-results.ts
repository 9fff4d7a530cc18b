import { useMemo } from "react";

import { useOpenSaved } from "@/core/navigation";
import { useCatalog } from "@/core/state/services";
import { type SavedRow, savedRows } from "@/domain/records/saved-rows";
import { type Search, useSearch } from "@/shared/hooks/use-search";

export interface FolderResults {
  readonly folderName: string | undefined;
  readonly readable: boolean;
  readonly search: Search<SavedRow>;
  readonly open: (row: SavedRow) => void;
}

export function useFolderResults(folderId: string): FolderResults {
  const { folders, contentsByFolder } = useCatalog((catalog) => catalog);
  const contents = contentsByFolder[folderId];
  const rows = useMemo(() => savedRows(contentsByFolder, folderId), [contentsByFolder, folderId]);
  return {
    folderName: folders.find(({ id }) => id === folderId)?.name,
    readable: Boolean(contents),
    search: useSearch(rows, ({ title, figures, detail }) => [title, figures, detail].join(" ")),
    open: useOpenSaved(),
  };
}
