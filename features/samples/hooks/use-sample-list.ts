import { useState } from "react";

import { addSample, deleteSample, renameSample } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { useCsvPick } from "@/core/state/use-csv-pick";
import { useActiveFolder, useDecimals, useServices } from "@/core/state/services";
import { showCount, showFigure } from "@/domain/numbers/display";
import type { SampleRecord } from "@/domain/records/index-records";
import { EXAMPLE_SAMPLE } from "@/domain/records/example";
import { nameRule } from "@/domain/records/names";
import type { ItemStep, ManagedItem } from "@/shared/components/item-sheet";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { type Selection, useSelection } from "./use-selection";

export interface SampleList {
  readonly folderName: string;
  /** Null when the folder could not be read. */
  readonly samples: readonly SampleRecord[] | null;
  readonly figuresOf: (sample: SampleRecord) => string;
  readonly managed: ManagedItem | null;
  readonly problem: string | null;
  readonly manage: (sample: SampleRecord, step: ItemStep) => void;
  readonly stopManaging: () => void;
  readonly open: (sampleId: string) => void;
  readonly create: () => void;
  readonly importCsv: () => void;
  readonly selection: Selection;
  readonly loadExample: () => void;
  readonly openFolders: () => void;
}

export function useSampleList(): SampleList {
  const { library } = useServices();
  const stack = useStack();
  const decimals = useDecimals();
  const { folder, contents } = useActiveFolder();
  const [managed, setManaged] = useState<ManagedItem | null>(null);
  const { runAction, problem } = useAsyncAction();
  const pick = useCsvPick("samples");
  const samples = contents?.samples ?? null;
  const open = (sampleId: string): void => stack.navigate("Analysis", { sampleId });
  return {
    folderName: folder.name,
    samples,
    figuresOf: ({ n, mean, standardError }) =>
      `n ${showCount(n)} · mean ${showFigure(mean, decimals, standardError)}`,
    managed,
    problem,
    manage: (sample, step) =>
      setManaged({
        name: sample.name,
        step,
        nameRule: nameRule(samples ?? [], sample.id),
        consequence:
          "Its values and saved histograms are deleted. Its saved results stay, marked as stale.",
        extra: {
          label: "Edit values",
          run: () => stack.navigate("SampleEditor", { sampleId: sample.id }),
        },
        rename: (name) => renameSample(library, sample, name),
        remove: () => deleteSample(library, sample),
      }),
    stopManaging: () => setManaged(null),
    open,
    create: () => stack.navigate("SampleEditor", {}),
    importCsv: () => runAction(pick),
    selection: useSelection(samples ?? []),
    loadExample: () => runAction(() => addSample(library, folder.id, EXAMPLE_SAMPLE).then(open)),
    openFolders: () => stack.navigate("Tabs", { screen: "Folders" }),
  };
}
