import type { ComponentProps, ReactElement } from "react";

import { NEW_SAMPLE } from "@/core/drafts/draft-store";
import { UNREADABLE_FOLDER } from "@/core/library/catalog";
import { showCount } from "@/domain/numbers/display";
import { EXAMPLE_CREDIT } from "@/domain/tables/example-sample";
import type { SampleListEntry } from "@/domain/records/sample-list";
import { SampleRow } from "@/features/samples/components/sample-row";
import { SelectionBar, SelectionControls } from "@/features/samples/components/selection-bar";
import { TableHeadingRow } from "@/features/samples/components/table-heading-row";
import { type SampleList, useSampleList } from "@/features/samples/hooks/use-sample-list";
import { Banner } from "@/shared/components/banner";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { ConfirmDelete } from "@/shared/components/confirm-delete";
import { TextButton } from "@/shared/components/text-button";
import { ButtonRow } from "@/shared/components/button-row";
import { DraftRow } from "@/shared/components/draft-row";
import { EmptyState } from "@/shared/components/empty-state";
import { FolderPicker } from "@/shared/components/folder-picker";
import { ItemSheet } from "@/shared/components/item-sheet";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { SearchableList } from "@/shared/components/searchable-list";
import { ThemedText } from "@/shared/components/themed-text";

interface ListProps {
  readonly list: SampleList;
}

function ListActions({ list }: ListProps): ReactElement {
  return (
    <>
      <ButtonRow>
        <PillButton grow label="New sample" onPress={list.create} />
        <PillButton grow variant="outlined" label="Import CSV" onPress={list.importCsv} />
      </ButtonRow>
      <ButtonRow>
        <PillButton grow variant="outlined" label="From a summary" onPress={list.openSummary} />
        <TextButton label="Select" onPress={() => list.selection.start([])} />
      </ButtonRow>
    </>
  );
}

function NoSamples({ list }: ListProps): ReactElement {
  return (
    <EmptyState
      icon="flask-outline"
      title="No samples yet"
      hint="Add a sample to see its mean, its confidence interval and more."
    >
      <PillButton label="New sample" icon="plus" onPress={list.create} />
      <PillButton variant="outlined" label="Import CSV" onPress={list.importCsv} />
      <PillButton variant="outlined" label="From a summary" onPress={list.openSummary} />
      <PillButton variant="outlined" label="Load the example" onPress={list.loadExample} />
      <ThemedText variant="small" color="secondary" style={{ textAlign: "center" }}>
        {EXAMPLE_CREDIT}
      </ThemedText>
    </EmptyState>
  );
}

function draftRow({ hasDraft, create }: SampleList): ReactElement | false {
  return hasDraft(NEW_SAMPLE) && <DraftRow title="Unsaved sample" onPress={create} />;
}

function headerOf(
  list: SampleList,
  hasList: boolean,
): Pick<ComponentProps<typeof Page>, "subtitle" | "action" | "toolbar"> {
  const { selection } = list;
  return hasList && selection.ids
    ? {
        subtitle: `${showCount(selection.ids.length)} selected`,
        action: <SelectionControls selection={selection} />,
        toolbar: <SelectionBar selection={selection} />,
      }
    : {
        action: <FolderPicker name={list.folder.name} onPress={list.openFolders} />,
        toolbar: hasList && <ListActions list={list} />,
      };
}

export function SamplesScreen(): ReactElement {
  const list = useSampleList();
  const { selection } = list;
  const samples = list.contents?.samples ?? null;
  const hasList = samples !== null && samples.length > 0;
  const row = (entry: SampleListEntry): ReactElement =>
    "table" in entry ? (
      <TableHeadingRow heading={entry} list={list} />
    ) : (
      <SampleRow sample={entry} list={list} />
    );
  const draft = draftRow(list);
  return (
    <Page title="Samples" problem={list.problem} hasList={hasList} {...headerOf(list, hasList)}>
      {samples === null && <Banner tone="bad" text={UNREADABLE_FOLDER} />}
      {samples?.length === 0 && (
        <>
          {draft}
          <NoSamples list={list} />
        </>
      )}
      {hasList && (
        <SearchableList label="Search samples" search={list.search} header={draft} row={row} />
      )}
      {list.managed && <ItemSheet item={list.managed} onClose={list.stopManaging} />}
      {selection.deletion && (
        <BottomSheet title={selection.deletion.title} onClose={selection.stopAsking}>
          <ConfirmDelete {...selection.deletion} onDone={selection.stopAsking} />
        </BottomSheet>
      )}
    </Page>
  );
}
