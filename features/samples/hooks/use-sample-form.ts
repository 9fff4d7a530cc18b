import { useMemo, useState } from "react";
import { type Control, useWatch } from "react-hook-form";

import { type KeptDraft, type RestoredDraft, useKeptDraft } from "@/core/drafts/use-draft";
import { useStack } from "@/core/navigation";
import { useActiveFolder, useDecimals, useServices } from "@/core/state/services";
import { freshId } from "@/core/storage/bulk";
import { nameRule, nextNumberedName } from "@/domain/records/names";
import { type InputStatus, inputStatus, showRunningMean } from "@/domain/sample-input/input-status";
import { firstEndBlank } from "@/domain/sample-input/rows";
import { sampleDraftPieces, type UnsavedSample } from "@/domain/sample-input/sample-draft";
import {
  hasChanged,
  inputOf,
  inputOfSample,
  type SampleInput,
} from "@/domain/sample-input/sample-input";
import { listedTally, type Tally } from "@/domain/sample-input/tally";
import type { SampleColumn } from "@/domain/tables/column";
import { useNameForm } from "@/shared/forms/use-name-form";

import { type RowFocus, useRowFocus } from "./use-row-focus";
import { type InputActions, useSampleInput } from "./use-sample-input";
import { type SampleSaving, useSampleSaving } from "./use-sample-saving";

export interface SampleForm extends Omit<SampleSaving, "submit"> {
  readonly control: Control<{ name: string }>;
  readonly input: SampleInput;
  readonly status: InputStatus;
  readonly runningMean: string;
  readonly actions: InputActions;
  readonly focus: RowFocus;
  /** The share of a paste that has been read, while that goes on. */
  readonly progress: number | null;
  /** About the draft: that it was restored, or cannot be kept. */
  readonly note: string | null;
  readonly draft: KeptDraft;
  readonly unsaved: boolean;
  readonly importColumns: () => void;
  readonly save: () => void;
}

export interface SampleFormSource {
  readonly original: SampleColumn | null;
  readonly restored: RestoredDraft<UnsavedSample>;
}

function useSampleName({ original, restored }: SampleFormSource): {
  form: ReturnType<typeof useNameForm>;
  changedName: string | null;
} {
  const samples = useActiveFolder().contents?.samples ?? [];
  const [first] = useState(() => original?.record.name ?? nextNumberedName("Sample", samples));
  const form = useNameForm(restored.content?.name ?? first, nameRule(samples, original?.record.id));
  const name = useWatch({ control: form.control, name: "name" });
  return { form, changedName: name === first ? null : name };
}

/** A key in the box must not go over the listed rows again. */
function useListedTally({ rows, ids }: SampleInput, original: SampleColumn | null): Tally {
  return useMemo(() => listedTally(rows, ids, original), [rows, ids, original]);
}

function useSampleDraft(
  { original, restored }: SampleFormSource,
  { name, input, focusedId, newId }: Omit<UnsavedSample, "bulkId">,
  unsaved: boolean,
): KeptDraft {
  const bulkId = original?.record.bulk.id ?? null;
  return useKeptDraft(
    restored,
    useMemo(
      () => (unsaved ? () => sampleDraftPieces({ name, input, focusedId, bulkId, newId }) : null),
      [unsaved, name, input, focusedId, bulkId, newId],
    ),
  );
}

export function useSampleForm(source: SampleFormSource): SampleForm {
  const { original, restored } = source;
  const { session } = useServices();
  const stack = useStack();
  const { form, changedName } = useSampleName(source);
  const [first] = useState(
    () => restored.content?.input ?? (original ? inputOfSample(original) : inputOf([])),
  );
  const [newId] = useState(() => (original ? undefined : (restored.content?.newId ?? freshId())));
  const focus = useRowFocus(
    restored.content ? restored.content.focusedId : firstEndBlank(first.rows),
  );
  const { focusedId } = focus;
  const { input, progress, actions } = useSampleInput(first, focus.moves);
  const status = inputStatus(input, useListedTally(input, original), focusedId);
  const unsaved = changedName !== null || hasChanged(input, original);
  const draft = useSampleDraft(source, { name: changedName, input, focusedId, newId }, unsaved);
  const { submit, ...saving } = useSampleSaving({ original, newId }, input, draft);
  const onImported = (): void => {
    actions.discardOpenText();
    if (!original && input.rows.length === 0) {
      draft.discard();
      stack.popTo("Tabs", { screen: "Samples" });
    }
  };

  return {
    control: form.control,
    input,
    status,
    runningMean: showRunningMean(status.tally, useDecimals()),
    actions,
    focus,
    progress,
    note: draft.problem ?? (input === first ? restored.note : null),
    draft,
    unsaved,
    ...saving,
    importColumns: () => {
      const bytes = new TextEncoder().encode(input.open.text);
      session.setState({ pickedFile: { name: "Pasted columns", bytes, onImported } });
      stack.navigate("CsvPreview", { target: "samples" });
    },
    save: () => form.handleSubmit(({ name }) => submit(name), focus.moves.showName)(),
  };
}
