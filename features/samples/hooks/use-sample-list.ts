import { useState } from "react";

import { useHasDraft } from "@/core/drafts/use-draft";
import { addSample } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { useDecimals, useServices } from "@/core/state/services";
import { type FolderTab, useFolderTab } from "@/core/state/use-folder-tab";
import { EXAMPLE_SAMPLE } from "@/domain/tables/example-sample";
import { EMPTY_FOLDER, type FolderContents } from "@/domain/records/folder-contents";
import type { SampleRecord, TableRecord } from "@/domain/records/index-records";
import { showListFigures } from "@/domain/records/list-figures";
import { type SampleListEntry, samplesFound, underHeadings } from "@/domain/records/sample-list";
import { type Search, useSearch } from "@/shared/hooks/use-search";
import type { ManagedList } from "@/shared/hooks/use-managed-list";

import { useSampleSheets } from "./use-sample-sheets";
import { type Selection, useSelection } from "./use-selection";

export interface SampleList extends FolderTab, ManagedList<SampleRecord | TableRecord> {
  readonly figuresOf: (sample: SampleRecord) => string;
  readonly open: (sampleId: string) => void;
  readonly edit: (sampleId: string) => void;
  readonly create: () => void;
  readonly hasDraft: (subject: string) => boolean;
  readonly openSummary: () => void;
  readonly importCsv: () => void;
  readonly search: Search<SampleListEntry>;
  readonly toggleFold: (tableId: string) => void;
  readonly openTable: (tableId: string) => void;
  readonly selection: Selection;
  readonly loadExample: () => void;
}

function useEntries(
  contents: FolderContents,
): Pick<SampleList, "search" | "toggleFold" | "selection"> {
  const { tables, samples } = contents;
  const search = useSearch([...tables, ...samples], ({ name }) => name, samples.length);
  const found = samplesFound(contents, search.matches);
  // A fold holds for one query, so that a new search shows all that it finds.
  const [folds, setFolds] = useState<Readonly<Record<string, boolean>>>({});
  const foldKey = (tableId: string): string => `${tableId} ${search.query.trim()}`;
  const isOpen = (tableId: string): boolean => !folds[foldKey(tableId)];
  return {
    search: { ...search, matches: underHeadings(found, contents, isOpen) },
    toggleFold: (tableId) => setFolds({ ...folds, [foldKey(tableId)]: isOpen(tableId) }),
    selection: useSelection(found),
  };
}

export function useSampleList(): SampleList {
  const { library } = useServices();
  const stack = useStack();
  const decimals = useDecimals();
  const tab = useFolderTab("samples");
  const contents = tab.contents ?? EMPTY_FOLDER;
  const edit = (sampleId: string): void => stack.navigate("SampleEditor", { sampleId });
  const list = useSampleSheets(contents, edit);
  const open = (sampleId: string): void => stack.navigate("Analysis", { sampleId });
  return {
    ...tab,
    ...list,
    figuresOf: (sample) => showListFigures(sample, decimals),
    open,
    edit,
    hasDraft: useHasDraft(),
    create: () => stack.navigate("SampleEditor", {}),
    openSummary: () => stack.navigate("Summary"),
    importCsv: () => list.runAction(tab.pickCsv),
    ...useEntries(contents),
    openTable: (tableId) => stack.navigate("Table", { tableId }),
    loadExample: () =>
      list.runAction(() => addSample(library, tab.folder.id, EXAMPLE_SAMPLE).then(open)),
  };
}
