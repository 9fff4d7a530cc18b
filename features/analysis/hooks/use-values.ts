import { useCallback } from "react";

import { setExcluded } from "@/core/library/samples";
import { useServices } from "@/core/state/services";
import { useChoice } from "@/core/state/use-choice";
import { usePaced } from "@/core/state/use-paced";
import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

const ROWS_A_STEP = 10_000;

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

/** The rows of the values from least to greatest. A sort with a comparator would hold the thread. */
function* sortedRows(cells: readonly number[]): Generator<number, Uint32Array> {
  const sorted = Float64Array.from(cells.filter((cell) => cell === cell)).sort();
  const [rows, ties] = [new Uint32Array(sorted.length), new Uint32Array(sorted.length)];
  for (let row = 0; row < cells.length; row++) {
    if (row % ROWS_A_STEP === 0) {
      yield row / cells.length;
    }
    if (cells[row] !== cells[row]) {
      continue;
    }
    let low = 0;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (sorted[middle] < cells[row]) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    rows[low + ties[low]++] = row;
  }
  return rows;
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
