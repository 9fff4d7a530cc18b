import { useHasDraft } from "@/core/drafts/use-draft";
import { addSample, renameSample } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { useDecimals, useServices } from "@/core/state/services";
import { type FolderTab, useFolderTab } from "@/core/state/use-folder-tab";
import { showCount, showFigure } from "@/domain/numbers/display";
import { EXAMPLE_SAMPLE } from "@/domain/records/example";
import type { SampleRecord } from "@/domain/records/index-records";
import { listedMean } from "@/domain/records/listed-mean";
import { nameRule } from "@/domain/records/names";
import { type Search, useSearch } from "@/shared/hooks/use-search";
import { type ManagedList, useManagedList } from "@/shared/hooks/use-managed-list";

import { type Selection, useSelection } from "./use-selection";

export interface SampleList extends FolderTab, ManagedList<SampleRecord> {
  readonly figuresOf: (sample: SampleRecord) => string;
  readonly open: (sampleId: string) => void;
  readonly edit: (sampleId: string) => void;
  readonly create: () => void;
  readonly hasDraft: (subject: string) => boolean;
  readonly openSummary: () => void;
  readonly importCsv: () => void;
  readonly search: Search<SampleRecord>;
  readonly selection: Selection;
  readonly loadExample: () => void;
}

export function useSampleList(): SampleList {
  const { library } = useServices();
  const stack = useStack();
  const decimals = useDecimals();
  const tab = useFolderTab("samples");
  const samples = tab.contents?.samples ?? [];
  const edit = (sampleId: string): void => stack.navigate("SampleEditor", { sampleId });
  const list = useManagedList((sample: SampleRecord) => ({
    nameRule: nameRule(samples, sample.id),
    consequence:
      "Its values and saved histograms are deleted. Its saved results stay, marked as stale.",
    extra: { label: "Edit values", run: () => edit(sample.id) },
    rename: (name) => renameSample(library, sample, name),
    remove: () => library.delete([sample.id]),
  }));
  const search = useSearch(samples, ({ name }) => name);
  const open = (sampleId: string): void => stack.navigate("Analysis", { sampleId });
  return {
    ...tab,
    ...list,
    figuresOf: (sample) => {
      const { n, excluded, standardError } = sample;
      const mean = showFigure(listedMean(sample), decimals, standardError);
      return (
        `n ${showCount(n - excluded.length)} · mean ${mean}` +
        (excluded.length > 0 ? ` · ${showCount(excluded.length)} excluded` : "")
      );
    },
    open,
    edit,
    hasDraft: useHasDraft(),
    create: () => stack.navigate("SampleEditor", {}),
    openSummary: () => stack.navigate("Summary"),
    importCsv: () => list.runAction(tab.pickCsv),
    search,
    selection: useSelection(search.matches),
    loadExample: () =>
      list.runAction(() => addSample(library, tab.folder.id, EXAMPLE_SAMPLE).then(open)),
  };
}
