import { useMemo } from "react";

import { useCatalog } from "@/core/state/services";
import {
  EMPTY_FOLDER,
  type FolderContents,
  withCurrentNames,
} from "@/domain/records/folder-contents";

/** A folder whose results and histograms name their sources as they are called now. */
export function useSaved(folderId: string): FolderContents {
  const contents = useCatalog(({ contentsByFolder }) => contentsByFolder[folderId]);
  return useMemo(() => withCurrentNames(contents ?? EMPTY_FOLDER), [contents]);
}
