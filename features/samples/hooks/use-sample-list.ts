import { useState } from "react";

import { addSample, deleteSample, renameSample } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { useCsvPick } from "@/core/state/use-csv-pick";
import { useActiveShelf, useDecimals, useWorkbench } from "@/core/state/workbench";
import { showCount, showFigure } from "@/domain/numbers/display";
import type { SampleEntry } from "@/domain/records/entries";
import { EXAMPLE_SAMPLE } from "@/domain/records/example";
import { nameRule } from "@/domain/records/names";
import type { ItemStep, ManagedItem } from "@/shared/components/item-sheet";
import { useAttempt } from "@/shared/hooks/use-attempt";

import { type Selection, useSelection } from "./use-selection";

export interface SampleList {
  readonly folderName: string;
  /** Null when the folder could not be read. */
  readonly samples: readonly SampleEntry[] | null;
  readonly figuresOf: (sample: SampleEntry) => string;
  readonly managed: ManagedItem | null;
  readonly problem: string | null;
  readonly manage: (sample: SampleEntry, step: ItemStep) => void;
  readonly stopManaging: () => void;
  readonly open: (sampleId: string) => void;
  readonly create: () => void;
  readonly importCsv: () => void;
  readonly selection: Selection;
  readonly loadExample: () => void;
  readonly openFolders: () => void;
}

export function useSampleList(): SampleList {
  const { library } = useWorkbench();
  const stack = useStack();
  const decimals = useDecimals();
  const { folder, shelf } = useActiveShelf();
  const [managed, setManaged] = useState<ManagedItem | null>(null);
  const { attempt, problem } = useAttempt();
  const pick = useCsvPick("samples");
  const samples = shelf?.samples ?? null;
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
    importCsv: () => attempt(pick),
    selection: useSelection(samples ?? []),
    loadExample: () => attempt(() => addSample(library, folder.id, EXAMPLE_SAMPLE).then(open)),
    openFolders: () => stack.navigate("Tabs", { screen: "Folders" }),
  };
}
