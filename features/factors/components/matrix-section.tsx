import type { ReactElement } from "react";

import { useDecimals, useIsStale } from "@/core/state/services";
import { useReportExporter } from "@/core/state/use-export-actions";
import { matrixReport, showMatrix } from "@/domain/reports/matrix-table";
import type { StoredMatrix } from "@/features/factors/hooks/use-matrix";
import { ActionBar } from "@/shared/components/action-bar";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";

/** The whole matrix, with the variables that are left out too. */
export function MatrixSection({ record, content }: StoredMatrix): ReactElement {
  const actions = useReportExporter()(matrixReport(record, content), useIsStale(record));
  return (
    <Card title="Correlation matrix">
      <DataGrid {...showMatrix(content, useDecimals())} />
      <ActionBar actions={actions} />
    </Card>
  );
}
