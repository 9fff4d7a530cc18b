import { type ReactElement, useCallback, useMemo, useState } from "react";

import { type ScreenProps, useStack } from "@/core/navigation";
import { useTableExport } from "@/core/state/use-export-actions";
import { counted } from "@/domain/numbers/display";
import type { TableRecord } from "@/domain/records/index-records";
import { CellSheet } from "@/features/tables/components/cell-sheet";
import { GroupsSheet } from "@/features/tables/components/groups-sheet";
import { useTableColumns, useTableRecord } from "@/features/tables/hooks/use-table";
import {
  columnHeading,
  rowNumber,
  tableCell,
  type TableColumn,
} from "@/features/tables/table-cells";
import { ActionBar } from "@/shared/components/action-bar";
import { LoadingPage } from "@/shared/components/loading-page";
import { Page } from "@/shared/components/page";
import { ThemedText } from "@/shared/components/themed-text";
import type { GridCell } from "@/shared/components/windowed-grid/grid-cell";
import type { IndexRange } from "@/shared/components/windowed-grid/grid-window";
import { WindowedGrid } from "@/shared/components/windowed-grid/windowed-grid";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";

interface TableProps {
  readonly table: TableRecord;
}

/** As many as a phone shows, until the grid has said. */
const FIRST_COLUMNS = { first: 0, end: 6 };

function damageIn(columns: readonly TableColumn[]): string | null {
  const damaged = columns.filter(({ content }) => content === null);
  const subject =
    damaged.length === 1 ? `“${damaged[0].record.name}”` : `${damaged.length} columns`;
  return damaged.length > 0 ? `${subject} could not be read, and will not be exported.` : null;
}

function TablePage({ table }: TableProps): ReactElement {
  const stack = useStack();
  const [drawn, setDrawn] = useState(FIRST_COLUMNS);
  const onDrawColumns = useCallback(
    ({ first, end }: IndexRange) =>
      setDrawn((old) => (first >= old.first && end <= old.end ? old : { first, end })),
    [],
  );
  const columns = useHeldWhileHidden(useTableColumns(table, drawn));
  const readable = columns.flatMap(({ record, content }) => (content === null ? [] : record.id));
  const actions = useTableExport(table, readable);
  /** A cell, or with no row a group column's heading. */
  const [open, setOpen] = useState<{ place: number; row?: number }>();
  const headings = useMemo(() => columns.map(columnHeading), [columns]);
  const cellAt = (row: number, c: number): GridCell => tableCell(columns[c], row);
  const openCell = useCallback((row: number, place: number) => setOpen({ place, row }), []);
  const openHeading = (c: number): void => {
    const { record } = columns[c];
    return "n" in record
      ? stack.navigate("Analysis", { sampleId: record.id })
      : setOpen({ place: c });
  };
  const column = open && columns.at(open.place);
  const close = (): void => setOpen(undefined);
  const origin = table.fileName && (
    <ThemedText variant="small" color="secondary" numberOfLines={1}>
      {`From ${table.fileName}`}
    </ThemedText>
  );
  return (
    <Page
      hasList
      title={table.name}
      subtitle={`${counted(table.rowCount, "row")} · ${counted(columns.length, "column")}`}
      problem={damageIn(columns)}
      toolbar={origin}
      footer={<ActionBar actions={actions} />}
    >
      {columns.some(({ content }) => content !== undefined) && (
        <WindowedGrid
          label="Table"
          headings={headings}
          rowCount={table.rowCount}
          rowHeading={rowNumber}
          cellAt={cellAt}
          onPressHeading={openHeading}
          onPressCell={openCell}
          onDrawColumns={onDrawColumns}
        />
      )}
      {column &&
        (open?.row === undefined ? (
          <GroupsSheet table={table} column={column} onClose={close} />
        ) : (
          <CellSheet table={table} column={column} row={open.row} onClose={close} />
        ))}
    </Page>
  );
}

export function TableScreen({ route: { params } }: ScreenProps<"Table">): ReactElement {
  const table = useTableRecord(params.tableId);
  return table ? (
    <TablePage table={table} />
  ) : (
    <LoadingPage title="Table" problem="This item has been deleted." />
  );
}
