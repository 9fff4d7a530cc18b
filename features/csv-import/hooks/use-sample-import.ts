import { useState } from "react";

import { withoutEnding } from "@/core/files/file-name";
import { importTable } from "@/core/library/tables";
import { useStack } from "@/core/navigation";
import { pacer } from "@/core/pacing";
import { useActiveFolder, useServices } from "@/core/state/services";
import type { PreviewedFile } from "@/core/state/session";
import {
  type CsvColumn,
  type CsvGroupColumn,
  isTickedAtFirst,
  readSamples,
  type SampleSheet,
} from "@/domain/csv/read-samples";
import { columnRemark, groupsRemark } from "@/domain/csv/5-columns/remarks";
import { showRange } from "@/domain/numbers/display";
import { namesOf } from "@/domain/records/names";
import { type CodeSwitch, codeSwitches } from "@/features/csv-import/missing-codes";
import type { RowProps } from "@/shared/components/list-row";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { type CsvImport, useCsvImport } from "./use-csv-import";

const EXAMPLES = 3;

export interface ColumnRow extends RowProps {
  readonly id: string;
  /** Lists its other skipped cells; null if there are none. */
  readonly showSkipped: (() => void) | null;
  readonly codes: readonly CodeSwitch[];
}

export interface SampleImport {
  readonly csvImport: CsvImport<SampleSheet>;
  readonly rows: readonly ColumnRow[];
  readonly chosenCount: number;
  readonly tickAll: (ticked: boolean) => void;
  /** The share stored, while the import runs. */
  readonly stored: number | null;
  readonly problem: string | null;
  readonly run: () => void;
}

export function useSampleImport({
  name: fileName,
  bytes,
  onImported,
}: PreviewedFile): SampleImport {
  const { library } = useServices();
  const stack = useStack();
  const { folder, contents } = useActiveFolder();
  const csvImport = useCsvImport(bytes, readSamples);
  const [ticks, setTicks] = useState<Partial<Record<string, boolean>>>({});
  const [expanded, setExpanded] = useState<readonly string[]>([]);
  const [stored, setStored] = useState(0);
  const { runAction, busy, problem } = useAsyncAction();
  const [taken] = useState(() => namesOf(contents?.samples ?? []));
  const columns = csvImport.sheet?.columns ?? [];
  const isTicked = (column: CsvColumn): boolean =>
    !column.problem && (ticks[column.id] ?? isTickedAtFirst(column));
  const chosen = columns.filter(isTicked);
  const groups = csvImport.sheet?.groups ?? [];
  const isKept = ({ id, doubt }: CsvGroupColumn): boolean => ticks[id] ?? doubt === null;
  const rowOfGroups = (column: CsvGroupColumn): ColumnRow => ({
    id: column.id,
    title: column.name,
    detail: groupsRemark(column),
    ticked: isKept(column),
    onPress: () => setTicks({ ...ticks, [column.id]: !isKept(column) }),
    showSkipped: null,
    codes: [],
  });
  const rowOfColumn = (column: CsvColumn): ColumnRow => {
    const { id, name, values, min, max } = column;
    const isExpanded = expanded.includes(id);
    const inUse = taken.has(name) && "The name is in use, so it gets a number.";
    const hasMore = !column.problem && !isExpanded && column.skippedCount > EXAMPLES;
    return {
      id,
      title: name,
      figures: column.problem ? undefined : showRange({ n: values.length, min, max }),
      detail: [columnRemark(column, isExpanded ? Infinity : EXAMPLES), inUse]
        .filter(Boolean)
        .join(" "),
      ticked: isTicked(column),
      disabled: column.problem !== null,
      onPress: () => setTicks({ ...ticks, [id]: !isTicked(column) }),
      showSkipped: hasMore ? () => setExpanded([...expanded, id]) : null,
      codes: codeSwitches(column, csvImport.options),
    };
  };
  const rows = [...columns.map(rowOfColumn), ...groups.map(rowOfGroups)];
  return {
    csvImport,
    rows,
    chosenCount: chosen.length,
    tickAll: (ticked) =>
      setTicks(Object.fromEntries([...columns, ...groups].map(({ id }) => [id, ticked]))),
    stored: busy ? stored : null,
    problem,
    run: () =>
      runAction(async () => {
        await importTable(library, folder.id, {
          name: withoutEnding(fileName),
          fileName: onImported ? null : fileName,
          samples: chosen,
          groups: groups.filter(isKept),
          onProgress: pacer(setStored),
        });
        if (stack.isFocused()) {
          stack.goBack();
        }
        onImported?.();
      }),
  };
}
