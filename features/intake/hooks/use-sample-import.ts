import { useMemo, useState } from "react";

import { importSamples } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { pacer } from "@/core/pacing";
import type { PreviewedFile } from "@/core/state/session";
import { useActiveShelf, useWorkbench } from "@/core/state/workbench";
import {
  type CsvColumn,
  isTickedAtFirst,
  readSamples,
  type SampleSheet,
} from "@/domain/csv/read-samples";
import { columnRemark } from "@/domain/csv/remarks";
import { showRange } from "@/domain/numbers/display";
import { namesOf } from "@/domain/records/names";
import { extentOf } from "@/math";
import type { RowProps } from "@/shared/components/list-row";
import { useAttempt } from "@/shared/hooks/use-attempt";

import { type Intake, useIntake } from "./use-intake";

export interface SampleImport {
  readonly intake: Intake<SampleSheet>;
  readonly rows: readonly (RowProps & { readonly id: string })[];
  readonly chosenCount: number;
  readonly tickAll: (ticked: boolean) => void;
  /** The share stored, while the import runs. */
  readonly stored: number | null;
  readonly problem: string | null;
  readonly run: () => void;
}

function figuresOf({ values, problem }: CsvColumn): string | undefined {
  return problem ? undefined : showRange({ n: values.length, ...extentOf(values) });
}

export function useSampleImport({ bytes, onImported }: PreviewedFile): SampleImport {
  const { library } = useWorkbench();
  const stack = useStack();
  const { folder, shelf } = useActiveShelf();
  const intake = useIntake(bytes, readSamples);
  const [ticks, setTicks] = useState(new Map<CsvColumn, boolean>());
  const [stored, setStored] = useState(0);
  const { attempt, busy, problem } = useAttempt();
  const columns = useMemo(() => intake.sheet?.columns ?? [], [intake.sheet]);
  const figures = useMemo(() => columns.map(figuresOf), [columns]);
  const [taken] = useState(() => namesOf(shelf?.samples ?? []));
  const isTicked = (column: CsvColumn): boolean =>
    !column.problem && (ticks.get(column) ?? isTickedAtFirst(column));
  const chosen = columns.filter(isTicked);
  const rows = columns.map((column, i) => ({
    id: column.name,
    title: column.name,
    figures: figures[i],
    detail: [
      columnRemark(column),
      taken.has(column.name) && "The name is in use, so it gets a number.",
    ]
      .filter(Boolean)
      .join(" "),
    ticked: isTicked(column),
    disabled: column.problem !== null,
    onPress: () => setTicks(new Map(ticks).set(column, !isTicked(column))),
  }));
  return {
    intake,
    rows,
    chosenCount: chosen.length,
    tickAll: (ticked) => setTicks(new Map(columns.map((column) => [column, ticked]))),
    stored: busy ? stored : null,
    problem,
    run: () =>
      attempt(async () => {
        await importSamples(library, folder.id, chosen, pacer(setStored));
        if (stack.isFocused()) stack.goBack();
        onImported?.();
      }),
  };
}
