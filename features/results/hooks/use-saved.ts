import { useMemo } from "react";

import { useContentsByFolder } from "@/core/state/services";
import { EMPTY_FOLDER, type FolderContents, mapLists } from "@/domain/records/folder-contents";
import { withCurrentNames } from "@/domain/records/sources";

/** A folder whose results and histograms name their sources as they are called now. */
export function useSaved(folderId: string): FolderContents {
  const all = useContentsByFolder();
  return useMemo(
    () =>
      mapLists(all[folderId] ?? EMPTY_FOLDER, (list) =>
        list.map((item) => withCurrentNames(all, item)),
      ),
    [all, folderId],
  );
}
