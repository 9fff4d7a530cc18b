import type { ReactElement } from "react";

import { UNREADABLE_FOLDER } from "@/core/library/catalog";
import type { ScreenProps } from "@/core/navigation";
import { useSavedRows } from "@/core/state/use-saved-rows";
import { useCatalog } from "@/core/state/workbench";
import { BlankSlate } from "@/shared/components/blank-slate";
import { ListRow } from "@/shared/components/list-row";
import { Page } from "@/shared/components/page";
import { RowList } from "@/shared/components/row-list";
import { WaitingPage } from "@/shared/components/waiting-page";

export function FolderResultsScreen({
  route: {
    params: { folderId },
  },
}: ScreenProps<"FolderResults">): ReactElement {
  const { folders, shelves } = useCatalog((catalog) => catalog);
  const rows = useSavedRows(folderId);
  if (!shelves[folderId]) return <WaitingPage title="Saved results" problem={UNREADABLE_FOLDER} />;
  return (
    <Page title="Saved results" subtitle={folders.find(({ id }) => id === folderId)?.name} hasList>
      <RowList
        items={rows}
        row={(row) => <ListRow rail="second" {...row} />}
        empty={
          <BlankSlate
            icon="content-save-outline"
            title="Nothing saved yet"
            hint="Tap Save result under any table to keep it here."
          />
        }
      />
    </Page>
  );
}
