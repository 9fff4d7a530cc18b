import { useMemo, useState } from "react";

import { type Pair, pairPages } from "@/domain/records/matrix-form";

export interface PairCursor {
  readonly pages: readonly Pair[][];
  readonly page: number;
  /** A new object for each move of the focus. */
  readonly focused: { readonly cell: Pair } | null;
  readonly goTo: (cell: Pair | undefined, how?: { readonly resumes: true }) => void;
  /** Moves on from this cell, or with null from the size to the first cell. */
  readonly next: (cell: Pair | null) => void;
}

/** The focus moves within the key's own event, so that the next key goes to the next cell. */
export function usePairCursor(k: number): PairCursor {
  const pages = useMemo(() => pairPages(k), [k]);
  const [last, setLast] = useState<PairCursor["focused"]>(null);
  return useMemo(() => {
    // A cell of another size is in no page, so a new size leaves the focus where it is.
    const page = pages.findIndex((pairs) => last && pairs.includes(last.cell));
    const goTo: PairCursor["goTo"] = (cell, how) => cell && setLast({ cell, ...how });
    return {
      pages,
      page: Math.max(0, page),
      focused: page < 0 ? null : last,
      goTo,
      next: (cell) =>
        goTo(pages.flat().find(([i, j]) => !cell || i > cell[0] || (i === cell[0] && j > cell[1]))),
    };
  }, [pages, last]);
}
