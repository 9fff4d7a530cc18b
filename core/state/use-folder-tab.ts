import { type StackParams, useStack } from "@/core/navigation";
import type { FolderContents } from "@/domain/records/folder-contents";
import type { Folder } from "@/domain/records/index-records";

import { useActiveFolder, useServices } from "./services";

/** What the Samples and Factors tabs have in common. */
export interface FolderTab {
  readonly folder: Folder;
  /** Null when the folder could not be read. */
  readonly contents: FolderContents | null;
  readonly openFolders: () => void;
  /** Asks for a file and opens its preview. Cancelling does nothing. */
  readonly pickCsv: () => Promise<void>;
}

export function useFolderTab(target: StackParams["CsvPreview"]["target"]): FolderTab {
  const { files, session } = useServices();
  const stack = useStack();
  return {
    ...useActiveFolder(),
    openFolders: () => stack.navigate("Tabs", { screen: "Folders" }),
    pickCsv: async () => {
      const pickedFile = await files.pick();
      if (pickedFile) {
        session.setState({ pickedFile });
        stack.navigate("CsvPreview", { target });
      }
    },
  };
}
