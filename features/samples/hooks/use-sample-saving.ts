import type { KeptDraft } from "@/core/drafts/use-draft";
import { activeFolder } from "@/core/library/catalog";
import { loadColumns } from "@/core/library/columns";
import { addSample, editSample } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { useCatalog, useServices } from "@/core/state/services";
import { columnAfterEdit } from "@/domain/tables/sample-edit";
import { allIds, allValues, type SampleInput } from "@/domain/sample-input/sample-input";
import type { Column, SampleColumn } from "@/domain/tables/column";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

export interface SampleSaving {
  readonly busy: boolean;
  readonly problem: string | null;
  readonly submit: (name: string) => void;
}

export function useSampleSaving(
  { original, newId }: { readonly original: SampleColumn | null; readonly newId?: string },
  input: SampleInput,
  draft: KeptDraft,
): SampleSaving {
  const { library } = useServices();
  const stack = useStack();
  const folder = useCatalog(activeFolder);
  const { runAction, busy, problem } = useAsyncAction();
  const store = async (name: string): Promise<void> => {
    const values = allValues(input);
    const change = (old: Column): Column => columnAfterEdit(old, values, allIds(input));
    const sampleId = await draft.save(() =>
      original
        ? editSample(library, original.record, { name, change }).then(() => original.record.id)
        : addSample(library, folder.id, { id: newId, name, values }),
    );
    // Read now, the analysis opens on its figures. If the reading fails, it says so itself.
    await loadColumns(library, [sampleId]).catch(() => undefined);
    // This replaces the editor if the analysis is not already beneath it.
    stack.popTo("Analysis", { sampleId });
  };
  return {
    busy,
    problem,
    submit: (name) => void (draft.isClosed() || runAction(() => store(name))),
  };
}
