import { useEffect, useRef, useState } from "react";

import { loadColumns } from "@/core/library/columns";
import { pacer } from "@/core/pacing";
import { messageForUser } from "@/domain/refusal";
import { sameValues } from "@/domain/same-values";
import type { Columns } from "@/domain/tables/alignment";

import { useContentsByFolder, useServices } from "./services";

/** With neither, the columns are still being read. */
export interface LoadedColumns {
  readonly columns?: Columns;
  readonly problem?: string;
}

function isSame(a: Columns, b: Columns): boolean {
  return sameValues(a.samples, b.samples) && sameValues(a.groups, b.groups);
}

/**
 * Samples and group columns by their ids. After a change the last reading stays until the next is
 * ready, so take each column's record from the column.
 */
export function useColumns(ids: readonly string[]): LoadedColumns {
  const { library } = useServices();
  const all = useContentsByFolder();
  const key = ids.join(" ");
  const [reading, setReading] = useState<LoadedColumns & { key: string }>();
  const last = useRef<Columns>(undefined);

  useEffect(() => {
    const running = new AbortController();
    const loading = { pace: pacer(undefined, running.signal), earlier: last.current };
    loadColumns(library, key.split(" ").filter(Boolean), loading).then(
      (found) => {
        const columns = (last.current =
          last.current && isSame(last.current, found) ? last.current : found);
        setReading((old) => (old?.columns === columns && old.key === key ? old : { key, columns }));
      },
      (error: unknown) =>
        running.signal.aborted || setReading({ key, problem: messageForUser(error) }),
    );
    return () => running.abort();
  }, [library, key, all]);

  return reading?.key === key ? reading : {};
}
