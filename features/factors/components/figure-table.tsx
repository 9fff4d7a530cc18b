import type { ReactElement } from "react";

import { useDecimals } from "@/core/state/services";
import { showTable, type Table } from "@/domain/reports/report";
import { DataGrid } from "@/shared/components/data-grid";
import { Fold } from "@/shared/components/fold";

interface FigureTableProps {
  readonly table: Table;
  /** Behind its caption, until it is asked for. */
  readonly folded?: boolean;
}

export function FigureTable({ table, folded }: FigureTableProps): ReactElement {
  const shown = showTable(table, useDecimals());
  return folded ? (
    <Fold title={table.caption}>
      <DataGrid {...shown} caption="" />
    </Fold>
  ) : (
    <DataGrid {...shown} />
  );
}
