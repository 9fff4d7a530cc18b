import { moveItem } from "@/core/library/folders";
import { moveConsequence } from "@/domain/records/consequences";
import type {
  Folder,
  MatrixRecord,
  SampleRecord,
  TableRecord,
} from "@/domain/records/index-records";

import { useServices } from "./services";

interface MoveOffer {
  readonly folders: readonly Folder[];
  readonly consequence: string;
  readonly to: (folderId: string) => Promise<void>;
}

/** There is no offer without another folder that can be read. */
export function useMoveOffer(): (
  item: SampleRecord | TableRecord | MatrixRecord,
) => MoveOffer | undefined {
  const { library } = useServices();
  return (item) => {
    const { folders: all, contentsByFolder } = library.catalog.getState();
    const contents = contentsByFolder[item.folderId];
    const folders = all.filter(({ id }) => id !== item.folderId && contentsByFolder[id]);
    return contents && folders.length > 0
      ? {
          folders,
          consequence: moveConsequence(contents, item),
          to: (folderId) => moveItem(library, item, folderId),
        }
      : undefined;
  };
}
