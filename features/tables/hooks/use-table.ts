import { useMemo } from "react";

import { useActiveFolder, useContentsByFolder } from "@/core/state/services";
import { useEachColumn } from "@/core/state/use-columns";
import type { TableRecord } from "@/domain/records/index-records";
import { isStale } from "@/domain/records/sources";
import { samplesOfTable } from "@/domain/records/tables";
import type { TableColumn } from "@/features/tables/table-cells";

export function useTableRecord(tableId: string): TableRecord | undefined {
  return useActiveFolder().contents?.tables.find(({ id }) => id === tableId);
}

/** Its group columns, and then its samples. */
export function useTableColumns(table: TableRecord): readonly TableColumn[] {
  const all = useContentsByFolder();
  const records = useMemo(() => {
    const contents = all[table.folderId];
    return [...table.groups, ...(contents ? samplesOfTable(contents, table.id) : [])];
  }, [all, table]);
  const read = useEachColumn(records.map(({ id }) => id));
  return useMemo(
    () =>
      records.map((record) => ({
        record,
        content: read.get(record.id),
        isStale: isStale(all, record),
      })),
    [all, records, read],
  );
}
