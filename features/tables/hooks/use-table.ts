import { useMemo } from "react";

import { useActiveFolder, useContentsByFolder } from "@/core/state/services";
import { useEachColumn } from "@/core/state/use-columns";
import type { TableRecord } from "@/domain/records/index-records";
import { isStale } from "@/domain/records/sources";
import { samplesOfTable } from "@/domain/records/tables";
import type { TableColumn } from "@/features/tables/table-cells";
import type { IndexRange } from "@/shared/components/windowed-grid/grid-window";

export function useTableRecord(tableId: string): TableRecord | undefined {
  return useActiveFolder().contents?.tables.find(({ id }) => id === tableId);
}

/** Its group columns, and then its samples. Only those that the grid draws are read. */
export function useTableColumns(table: TableRecord, drawn: IndexRange): readonly TableColumn[] {
  const all = useContentsByFolder();
  const records = useMemo(() => {
    const contents = all[table.folderId];
    return [...table.groups, ...(contents ? samplesOfTable(contents, table.id) : [])];
  }, [all, table]);
  const read = useEachColumn(records.slice(drawn.first, drawn.end).map(({ id }) => id));
  return useMemo(
    () =>
      records.map((record, place) => {
        const content = read.get(record.id);
        const isDrawn = place >= drawn.first && place < drawn.end;
        // One that is out of view is not read again, so it may be outdated.
        const isOutdated = !isDrawn && content && content.record !== record;
        return { record, content: isOutdated ? undefined : content, isStale: isStale(all, record) };
      }),
    [all, records, read, drawn],
  );
}
