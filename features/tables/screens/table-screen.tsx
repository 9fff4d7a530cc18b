import { type ReactElement, useCallback, useMemo, useState } from "react";
import { ActivityIndicator, View } from "react-native";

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
import { WindowedGrid } from "@/shared/components/windowed-grid/windowed-grid";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";
import { CONTROL_HEIGHT, layout } from "@/shared/theme/sizes";

interface TableProps {
  readonly table: TableRecord;
}

function ExportBar({
  table,
  columns,
}: TableProps & { readonly columns: readonly TableColumn[] }): ReactElement {
  const actions = useTableExport(table, {
    samples: columns.flatMap(({ content }) => (content && "cells" in content ? [content] : [])),
    groups: columns.flatMap(({ content }) => (content && "codes" in content ? [content] : [])),
  });
  return columns.some(({ content }) => content === undefined) ? (
    <View style={[layout.centred, { minHeight: CONTROL_HEIGHT }]}>
      <ActivityIndicator aria-label="Loading" />
    </View>
  ) : (
    <ActionBar actions={actions} />
  );
}

function damageIn(columns: readonly TableColumn[]): string | null {
  const damaged = columns.filter(({ content }) => content === null);
  const subject =
    damaged.length === 1 ? `“${damaged[0].record.name}”` : `${damaged.length} columns`;
  return damaged.length > 0 ? `${subject} could not be read, and will not be exported.` : null;
}

function TablePage({ table }: TableProps): ReactElement {
  const stack = useStack();
  const columns = useHeldWhileHidden(useTableColumns(table));
  /** A cell, or with no row a group column's heading. */
  const [open, setOpen] = useState<{ id: string; row?: number }>();
  const headings = useMemo(() => columns.map(columnHeading), [columns]);
  const cellAt = useCallback((row: number, c: number) => tableCell(columns[c], row), [columns]);
  const openCell = useCallback(
    (row: number, c: number) => setOpen({ id: columns[c].record.id, row }),
    [columns],
  );
  const openHeading = (c: number): void => {
    const { record } = columns[c];
    return "n" in record
      ? stack.navigate("Analysis", { sampleId: record.id })
      : setOpen({ id: record.id });
  };
  const column = columns.find(({ record }) => record.id === open?.id);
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
      footer={<ExportBar table={table} columns={columns} />}
    >
      {columns[0]?.content !== undefined && (
        <WindowedGrid
          label="Table"
          headings={headings}
          rowCount={table.rowCount}
          rowHeading={rowNumber}
          cellAt={cellAt}
          onPressHeading={openHeading}
          onPressCell={openCell}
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
