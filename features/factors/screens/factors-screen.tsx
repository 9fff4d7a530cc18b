import type { ReactElement } from "react";

import { NEW_MATRIX } from "@/core/drafts/draft-store";
import { UNREADABLE_FOLDER } from "@/core/library/catalog";
import { useContentsByFolder } from "@/core/state/services";
import { showTime } from "@/domain/numbers/display";
import { EXAMPLE_TABLE_CREDIT } from "@/domain/tables/example-table";
import type { ContentsByFolder } from "@/domain/records/folder-contents";
import type { MatrixRecord } from "@/domain/records/index-records";
import { isStale } from "@/domain/records/sources";
import { matrixFacts } from "@/domain/factors/matrix-table";
import { useMatrixList } from "@/features/factors/hooks/use-matrix-list";
import { Banner } from "@/shared/components/banner";
import { ButtonRow } from "@/shared/components/button-row";
import { DraftRow } from "@/shared/components/draft-row";
import { EmptyState } from "@/shared/components/empty-state";
import { FolderPicker } from "@/shared/components/folder-picker";
import { ItemSheet } from "@/shared/components/item-sheet";
import type { RowProps } from "@/shared/components/list-row";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { SearchableList } from "@/shared/components/searchable-list";
import { SwipeRow } from "@/shared/components/swipe-row";
import { ThemedText } from "@/shared/components/themed-text";

function badgeOf(all: ContentsByFolder, matrix: MatrixRecord): RowProps["badge"] {
  if (isStale(all, matrix)) {
    return { text: "Stale", tone: "caution" };
  }
  return !matrix.isFactorizable && { text: "Cannot be factorized", tone: "bad" };
}

export function FactorsScreen(): ReactElement {
  const list = useMatrixList();
  const all = useContentsByFolder();
  const matrices = list.contents?.matrices ?? null;
  const hasList = matrices !== null && matrices.length > 0;
  const create = <PillButton label="New matrix" onPress={list.create} />;
  const otherWays = (
    <>
      <PillButton grow variant="outlined" label="Import CSV" onPress={list.importCsv} />
      <PillButton grow variant="outlined" label="From samples" onPress={list.pickSamples} />
    </>
  );
  const draft = list.hasDraft(NEW_MATRIX) && (
    <DraftRow title="Unsaved matrix" onPress={list.create} />
  );
  return (
    <Page
      title="Factors"
      problem={list.problem}
      hasList={hasList}
      action={<FolderPicker name={list.folder.name} onPress={list.openFolders} />}
    >
      {matrices === null && <Banner tone="bad" text={UNREADABLE_FOLDER} />}
      {matrices?.length === 0 && draft}
      {matrices?.length === 0 && (
        <EmptyState
          icon="view-grid-outline"
          title="No matrices yet"
          hint="Add a correlation matrix to extract its components or factors."
        >
          {create}
          {otherWays}
          <PillButton variant="outlined" label="Load the example" onPress={list.loadExample} />
          <ThemedText variant="small" color="secondary" style={{ textAlign: "center" }}>
            {EXAMPLE_TABLE_CREDIT}
          </ThemedText>
        </EmptyState>
      )}
      {hasList && (
        <SearchableList
          label="Search matrices"
          search={list.search}
          header={
            <>
              {create}
              <ButtonRow>{otherWays}</ButtonRow>
              {draft}
            </>
          }
          row={(matrix) => (
            <SwipeRow
              title={matrix.name}
              detail={`${matrixFacts(matrix)}\n${showTime(matrix.updatedAt)}`}
              rail="secondAccent"
              badge={badgeOf(all, matrix)}
              onPress={() => list.open(matrix.id)}
              onResume={list.hasDraft(matrix.id) && (() => list.edit(matrix.id))}
              onManage={(step) => list.manage(matrix, step)}
            />
          )}
        />
      )}
      {list.managed && <ItemSheet item={list.managed} onClose={list.stopManaging} />}
    </Page>
  );
}
