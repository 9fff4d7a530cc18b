import type { ReactElement } from "react";

import { UNREADABLE_FOLDER } from "@/core/library/catalog";
import { type ScreenProps, useOpenSaved } from "@/core/navigation";
import { useCatalog } from "@/core/state/services";
import { savedRows } from "@/domain/reports/saved-rows";
import { EmptyState } from "@/shared/components/empty-state";
import { LoadingPage } from "@/shared/components/loading-page";
import { Page } from "@/shared/components/page";
import { RowList } from "@/shared/components/row-list";
import { SavedListRow } from "@/shared/components/saved-list";

export function FolderResultsScreen({
  route: {
    params: { folderId },
  },
}: ScreenProps<"FolderResults">): ReactElement {
  const { folders, contentsByFolder } = useCatalog((catalog) => catalog);
  const open = useOpenSaved();
  if (!contentsByFolder[folderId]) {
    return <LoadingPage title="Saved results" problem={UNREADABLE_FOLDER} />;
  }
  return (
    <Page title="Saved results" subtitle={folders.find(({ id }) => id === folderId)?.name} hasList>
      <RowList
        items={savedRows(contentsByFolder[folderId])}
        row={(row) => <SavedListRow row={row} onOpen={open} />}
        empty={
          <EmptyState
            icon="content-save-outline"
            title="Nothing saved yet"
            hint="Tap Save result under any table to keep it here."
          />
        }
      />
    </Page>
  );
}
