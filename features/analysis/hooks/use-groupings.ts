import { useEffect, useState } from "react";

import { findCodeColumns } from "@/core/library/code-columns";
import { pacer } from "@/core/pacing";
import { useContentsByFolder, useServices } from "@/core/state/services";
import { type Grouping, possibleCodeColumns } from "@/domain/groups/groupings";
import type { SampleRecord } from "@/domain/records/index-records";
import { tableOfSample } from "@/domain/records/tables";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";

/**
 * What the sample can be grouped by, group columns first. Codes are looked for between frames:
 * with "any", only until there is one grouping. Null while none has been found yet.
 */
export function useGroupings(sample: SampleRecord, wanted: "any" | "all"): Grouping[] | null {
  const { library } = useServices();
  const all = useHeldWhileHidden(useContentsByFolder());
  const contents = all[sample.folderId];
  const columns = tableOfSample(all, sample)?.groups ?? [];
  const most = wanted === "all" ? Infinity : Number(columns.length === 0);
  const [codeIds, setCodeIds] = useState<readonly string[] | null>(null);

  useEffect(() => {
    if (!contents || sample.tableId === null || most === 0) {
      return;
    }
    const running = new AbortController();
    const search = { most, pace: pacer(undefined, running.signal) };
    const timer = setTimeout(() =>
      findCodeColumns(library, possibleCodeColumns(contents, sample), search).then(
        (ids) => running.signal.aborted || setCodeIds(ids),
        () => undefined,
      ),
    );
    return () => {
      clearTimeout(timer);
      running.abort();
    };
  }, [library, contents, sample, most]);

  const codes = (codeIds ?? []).flatMap(
    (id) => contents?.samples.find((one) => one.id === id) ?? [],
  );
  return columns.length === 0 && codeIds === null ? null : [...columns, ...codes];
}
