import type { PropsWithChildren, ReactElement } from "react";

import { useDecimals } from "@/core/state/services";
import { showTable, type Table } from "@/domain/reports/report";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";

interface SpreadCardProps extends PropsWithChildren {
  readonly tables: readonly Table[];
}

export function SpreadCard({ tables, children }: SpreadCardProps): ReactElement {
  const decimals = useDecimals();
  return (
    <Card title="Variance and SD">
      {children}
      {tables.map((table) => (
        <DataGrid key={table.caption} {...showTable(table, decimals)} />
      ))}
    </Card>
  );
}
