import { useMemo, useState } from "react";

import { importSamples } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { pacer } from "@/core/pacing";
import { useActiveFolder, useServices } from "@/core/state/services";
import type { PreviewedFile } from "@/core/state/session";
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
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { type CsvImport, useCsvImport } from "./use-csv-import";

export interface SampleImport {
  readonly csvImport: CsvImport<SampleSheet>;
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
  const { library } = useServices();
  const stack = useStack();
  const { folder, contents } = useActiveFolder();
  const csvImport = useCsvImport(bytes, readSamples);
  const [ticks, setTicks] = useState(new Map<CsvColumn, boolean>());
  const [stored, setStored] = useState(0);
  const { runAction, busy, problem } = useAsyncAction();
  const columns = useMemo(() => csvImport.sheet?.columns ?? [], [csvImport.sheet]);
  const figures = useMemo(() => columns.map(figuresOf), [columns]);
  const [taken] = useState(() => namesOf(contents?.samples ?? []));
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
    csvImport,
    rows,
    chosenCount: chosen.length,
    tickAll: (ticked) => setTicks(new Map(columns.map((column) => [column, ticked]))),
    stored: busy ? stored : null,
    problem,
    run: () =>
      runAction(async () => {
        await importSamples(library, folder.id, { columns: chosen, onProgress: pacer(setStored) });
        if (stack.isFocused()) {
          stack.goBack();
        }
        onImported?.();
      }),
  };
}
