import { useState } from "react";

import type { KeptDraft } from "@/core/drafts/use-draft";
import { addSample, editSample } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { useActiveFolder, useServices } from "@/core/state/services";
import type { SampleRecord } from "@/domain/records/index-records";
import { addsValues } from "@/domain/records/sample-edit";
import { allIds, allValues, type SampleInput } from "@/domain/sample-input/sample-input";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

export interface SavedSample {
  readonly record: SampleRecord;
  readonly content: readonly number[];
}

/** Whether saving would end the row alignment with other samples of the same file. */
function leavesItsFile(
  original: SavedSample | null,
  input: SampleInput,
  samples: readonly SampleRecord[],
): boolean {
  const { id, n = 0, fileId = null } = original?.record ?? {};
  return (
    fileId !== null &&
    addsValues({ n }, allIds(input)) &&
    samples.some((other) => other.fileId === fileId && other.id !== id)
  );
}

export interface SampleSaving {
  readonly busy: boolean;
  readonly problem: string | null;
  /** Set while Save waits for the user to accept that the rows will no longer line up. */
  readonly rowWarning: { readonly accept: () => void; readonly dismiss: () => void } | null;
  readonly submit: (name: string) => void;
}

export function useSampleSaving(
  original: SavedSample | null,
  input: SampleInput,
  draft: KeptDraft,
): SampleSaving {
  const { library } = useServices();
  const stack = useStack();
  const { folder, contents } = useActiveFolder();
  const { runAction, busy, problem } = useAsyncAction();
  const [waitingName, setWaitingName] = useState<string | null>(null);
  const store = async (name: string): Promise<void> => {
    setWaitingName(null);
    const sample = { name, values: allValues(input), ids: allIds(input) };
    const sampleId = await draft.save(() =>
      original
        ? editSample(library, original.record, sample).then(() => original.record.id)
        : addSample(library, folder.id, sample),
    );
    // This replaces the editor if the analysis is not already beneath it.
    stack.popTo("Analysis", { sampleId });
  };
  const save = (name: string): void => void (draft.isClosed() || runAction(() => store(name)));
  return {
    busy,
    problem,
    submit: (name) =>
      leavesItsFile(original, input, contents?.samples ?? []) ? setWaitingName(name) : save(name),
    rowWarning:
      waitingName === null
        ? null
        : { accept: () => save(waitingName), dismiss: () => setWaitingName(null) },
  };
}
