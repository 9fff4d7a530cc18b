import { useCallback } from "react";

import { setExcluded } from "@/core/library/samples";
import { useServices } from "@/core/state/services";
import { useChoice } from "@/core/state/use-choice";
import { usePaced } from "@/core/state/use-paced";
import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { sortedRows } from "@/domain/analysis/sorted-rows";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

export interface ValuesView {
  readonly isSorted: boolean;
  readonly setSorted: (sorted: boolean) => void;
  /** The sorted list has no blanks. */
  readonly count: number;
  /** The sample's row at this index of the list. Null while the values are being sorted. */
  readonly rowAt: ((index: number) => number) | null;
  readonly toggle: (row: number) => void;
  readonly problem: string | null;
}

export function useValues({ record, cells, excluded }: LoadedSample): ValuesView {
  const { library } = useServices();
  const [isSorted, setSorted] = useChoice(record.id, "sorted", false);
  const { runAction, problem } = useAsyncAction();
  const sort = useCallback(() => sortedRows(isSorted ? cells : []), [isSorted, cells]);
  const { value: rows } = usePaced(sort, 30);
  return {
    isSorted,
    setSorted,
    count: isSorted ? (rows?.length ?? 0) : cells.length,
    rowAt: isSorted ? (rows ? (index) => rows[index] : null) : (index) => index,
    toggle: (row) =>
      runAction(() =>
        setExcluded(library, record, { rows: [row], excluded: !excluded.includes(row) }),
      ),
    problem,
  };
}
