import type { ReactElement } from "react";

import { UNREADABLE_FOLDER } from "@/core/library/catalog";
import type { ScreenProps } from "@/core/navigation";
import { useSavedRows } from "@/core/state/use-saved-rows";
import { useCatalog } from "@/core/state/services";
import { EmptyState } from "@/shared/components/empty-state";
import { ListRow } from "@/shared/components/list-row";
import { Page } from "@/shared/components/page";
import { RowList } from "@/shared/components/row-list";
import { LoadingPage } from "@/shared/components/loading-page";

export function FolderResultsScreen({
  route: {
    params: { folderId },
  },
}: ScreenProps<"FolderResults">): ReactElement {
  const { folders, contentsByFolder } = useCatalog((catalog) => catalog);
  const rows = useSavedRows(folderId);
  if (!contentsByFolder[folderId]) {
    return <LoadingPage title="Saved results" problem={UNREADABLE_FOLDER} />;
  }
  return (
    <Page title="Saved results" subtitle={folders.find(({ id }) => id === folderId)?.name} hasList>
      <RowList
        items={rows}
        row={(row) => <ListRow rail="secondAccent" {...row} />}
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
