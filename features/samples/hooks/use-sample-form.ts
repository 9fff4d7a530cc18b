import { useCallback, useMemo, useRef, useState } from "react";
import type { Control } from "react-hook-form";

import { addSample, editSample } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { useActiveShelf, useWorkbench } from "@/core/state/workbench";
import {
  changeRow,
  chooseCommas,
  entryOf,
  type EntryTally,
  tallyOf,
  typeInBox,
  type ValueEntry,
} from "@/domain/numbers/value-entry";
import type { CommaReading } from "@/domain/numbers/value-text";
import type { SampleEntry } from "@/domain/records/entries";
import { nameRule } from "@/domain/records/names";
import { useNameForm } from "@/shared/forms/use-name-form";
import { useAttempt } from "@/shared/hooks/use-attempt";

export interface SampleForm {
  readonly control: Control<{ name: string }>;
  readonly entry: ValueEntry;
  readonly tally: EntryTally;
  readonly unsaved: boolean;
  readonly busy: boolean;
  readonly problem: string | null;
  readonly hasSaved: () => boolean;
  readonly type: (text: string) => void;
  readonly paste: () => void;
  readonly choose: (reading: CommaReading) => void;
  readonly change: (row: number, text: string | null) => void;
  readonly clear: () => void;
  readonly save: (onBadName: () => void) => void;
}

export interface Original {
  readonly entry: SampleEntry;
  readonly content: readonly number[];
}

export function useSampleForm(original: Original | null): SampleForm {
  const { library, clipboard } = useWorkbench();
  const stack = useStack();
  const { folder, shelf } = useActiveShelf();
  const sample = original?.entry;
  const { control, handleSubmit, formState } = useNameForm(
    sample?.name ?? "",
    nameRule(shelf?.samples ?? [], sample?.id),
  );
  const [first] = useState(() => entryOf(original?.content ?? []));
  const [entry, setEntry] = useState(first);
  const tally = useMemo(() => tallyOf(entry), [entry]);
  const { attempt, busy, problem } = useAttempt();
  const saved = useRef(false);

  const store = async (name: string): Promise<void> => {
    const draft = { name, values: entry.values };
    const sampleId = sample
      ? await editSample(library, sample, draft).then(() => sample.id)
      : await addSample(library, folder.id, draft);
    saved.current = true;
    // This replaces the editor if the analysis is not already beneath it.
    stack.popTo("Analysis", { sampleId });
  };

  return {
    control,
    entry,
    tally,
    unsaved:
      formState.isDirty ||
      (entry !== first && (sample !== undefined || entry.box !== "" || entry.listed > 0)),
    busy,
    problem,
    hasSaved: () => saved.current,
    type: useCallback((text) => setEntry((last) => typeInBox(last, text)), []),
    paste: () =>
      attempt(async () => {
        const text = await clipboard.read();
        if (text.trim() === "") throw new Error("The clipboard holds no text.");
        setEntry((last) => typeInBox(last, last.box === "" ? text : `${last.box}\n${text}`));
      }),
    choose: (reading) => setEntry((last) => chooseCommas(last, reading)),
    change: useCallback((row, text) => setEntry((last) => changeRow(last, row, text)), []),
    clear: () => setEntry(entryOf([])),
    save: (onBadName) => handleSubmit(({ name }) => attempt(() => store(name)), onBadName)(),
  };
}
