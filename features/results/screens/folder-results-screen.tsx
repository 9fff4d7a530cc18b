import type { ReactElement } from "react";

import { UNREADABLE_FOLDER } from "@/core/library/catalog";
import type { ScreenProps } from "@/core/navigation";
import { useFolderResults } from "@/features/results/hooks/use-folder-results";
import { EmptyState } from "@/shared/components/empty-state";
import { LoadingPage } from "@/shared/components/loading-page";
import { Page } from "@/shared/components/page";
import { SearchableList } from "@/shared/components/searchable-list";
import { SavedListRow } from "@/shared/components/saved-list";

export function FolderResultsScreen({
  route: {
    params: { folderId },
  },
}: ScreenProps<"FolderResults">): ReactElement {
  const { folderName, readable, search, open } = useFolderResults(folderId);
  if (!readable) {
    return <LoadingPage title="Saved results" problem={UNREADABLE_FOLDER} />;
  }
  return (
    <Page title="Saved results" subtitle={folderName} hasList>
      <SearchableList
        label="Search saved results"
        search={search}
        row={(row) => <SavedListRow row={row} onOpen={open} />}
        empty={
          <EmptyState
            icon="content-save-outline"
            title="Nothing saved yet"
            hint="Tap Save result in any analysis to keep it here."
          />
        }
      />
    </Page>
  );
}
