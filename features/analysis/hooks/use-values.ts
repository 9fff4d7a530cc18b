import { useCallback } from "react";

import { setExcluded } from "@/core/library/samples";
import { useServices } from "@/core/state/services";
import { useChoice } from "@/core/state/use-choice";
import { usePaced } from "@/core/state/use-paced";
import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

const PLACES_A_STEP = 10_000;

export interface ValuesView {
  readonly isSorted: boolean;
  readonly setSorted: (sorted: boolean) => void;
  /** The place among all values of the list's row. Null while they are being sorted. */
  readonly placeAt: ((row: number) => number) | null;
  readonly toggle: (place: number) => void;
  readonly problem: string | null;
}

/** The places of the values from least to greatest. A sort with a comparator would hold the thread. */
function* sortedPlaces(values: readonly number[]): Generator<number, Uint32Array> {
  const sorted = Float64Array.from(values).sort();
  const [places, ties] = [new Uint32Array(values.length), new Uint32Array(values.length)];
  for (let place = 0; place < values.length; place++) {
    if (place % PLACES_A_STEP === 0) {
      yield place / values.length;
    }
    let low = 0;
    let high = values.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (sorted[middle] < values[place]) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    places[low + ties[low]++] = place;
  }
  return places;
}

export function useValues({ record, cells: allValues, excluded }: LoadedSample): ValuesView {
  const { library } = useServices();
  const [isSorted, setSorted] = useChoice(record.id, "sorted", false);
  const { runAction, problem } = useAsyncAction();
  const sort = useCallback(() => sortedPlaces(isSorted ? allValues : []), [isSorted, allValues]);
  const { value: places } = usePaced(sort, 30);
  return {
    isSorted,
    setSorted,
    placeAt: isSorted ? (places ? (row) => places[row] : null) : (row) => row,
    toggle: (place) =>
      runAction(() =>
        setExcluded(library, record, {
          rows: [place],
          excluded: !excluded.includes(place),
        }),
      ),
    problem,
  };
}
