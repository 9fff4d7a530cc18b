import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm } from "react-hook-form";
import { z } from "zod";

import { setCell, setExcluded } from "@/core/library/samples";
import { useServices } from "@/core/state/services";
import { numberField } from "@/domain/numbers/number-field";
import { exactText } from "@/domain/numbers/token";
import type { SampleColumn } from "@/domain/tables/column";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

/** An empty field is a blank. */
const cellSchema = z.object({
  value: z
    .string()
    .transform((text) => (text.trim() === "" ? null : text))
    .pipe(numberField().nullable()),
});

export interface CellForm {
  readonly control: Control<{ value: string }, unknown, { value: number | null }>;
  readonly isBlank: boolean;
  readonly isExcluded: boolean;
  /** Another number is being typed. */
  readonly isChanged: boolean;
  readonly save: () => void;
  /** Empties the field, and stores nothing. */
  readonly clear: () => void;
  readonly toggleExclusion: () => void;
  readonly problem: string | null;
}

export function useCellForm(column: SampleColumn, row: number, onDone: () => void): CellForm {
  const { library } = useServices();
  const { runAction, problem } = useAsyncAction();
  const isBlank = Number.isNaN(column.cells[row]);
  const isExcluded = column.excluded.includes(row);
  const { control, handleSubmit, formState, setValue } = useForm({
    defaultValues: { value: isBlank ? "" : exactText(column.cells[row]) },
    resolver: zodResolver(cellSchema),
  });
  const store = (value: number): Promise<void> =>
    runAction(() => setCell(library, column.record, { row, value }).then(onDone));
  return {
    control,
    isBlank,
    isExcluded,
    isChanged: formState.isDirty,
    save: () => handleSubmit(({ value }) => store(value ?? NaN))(),
    clear: () => setValue("value", "", { shouldDirty: true, shouldValidate: true }),
    toggleExclusion: () =>
      runAction(() =>
        setExcluded(library, column.record, { rows: [row], excluded: !isExcluded }).then(onDone),
      ),
    problem,
  };
}
