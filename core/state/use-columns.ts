import { useEffect, useRef, useState } from "react";

import { loadColumns } from "@/core/library/columns";
import type { Library } from "@/core/library/library";
import { pacer } from "@/core/pacing";
import { messageForUser } from "@/domain/refusal";
import { sameValues } from "@/domain/same-values";
import type { Columns } from "@/domain/tables/alignment";
import type { SampleColumn } from "@/domain/tables/column";
import type { GroupColumn } from "@/domain/tables/groups";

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

/** By id. Null is a column that could not be read; one that is absent is still being read. */
export type EachColumn = ReadonlyMap<string, SampleColumn | GroupColumn | null>;

async function loadAlone(
  library: Library,
  id: string,
  old: SampleColumn | GroupColumn | null | undefined,
): Promise<SampleColumn | GroupColumn | null> {
  const earlier = {
    samples: old && "cells" in old ? [old] : [],
    groups: old && "codes" in old ? [old] : [],
  };
  const found = await loadColumns(library, [id], { earlier }).catch(() => null);
  return found && (found.samples[0] ?? found.groups[0]);
}

/** For showing columns, not for analysing them: one that fails stops no other, and earlier ones are kept. */
export function useEachColumn(ids: readonly string[]): EachColumn {
  const { library } = useServices();
  const all = useContentsByFolder();
  const key = ids.join(" ");
  const [columns, setColumns] = useState<EachColumn>(new Map());
  const last = useRef(columns);

  useEffect(() => {
    let isCurrent = true;
    const pace = pacer();
    const found = new Map(last.current);
    const readAll = async (wanted: readonly string[]): Promise<void> => {
      for (const id of wanted) {
        await pace(0);
        found.set(id, await loadAlone(library, id, found.get(id)));
        if (!isCurrent) {
          return;
        }
      }
      if (wanted.some((id) => found.get(id) !== last.current.get(id))) {
        setColumns((last.current = found));
      }
    };
    void readAll(key.split(" ").filter(Boolean));
    return () => {
      isCurrent = false;
    };
  }, [library, key, all]);

  return columns;
}
