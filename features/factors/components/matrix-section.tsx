import type { ComponentProps, ReactElement } from "react";

import { useDecimals, useIsStale } from "@/core/state/services";
import { useReportExporter } from "@/core/state/use-export-actions";
import { matrixReport, showMatrix } from "@/domain/factors/matrix-table";
import type { StoredMatrix } from "@/features/factors/hooks/use-matrix";
import { ActionBar } from "@/shared/components/action-bar";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";

import { MatrixMap } from "./matrix-map";

/** The whole matrix, with the variables that are left out too. */
export function MatrixSection({
  record,
  content,
  study,
}: ComponentProps<typeof MatrixMap>): ReactElement {
  return (
    <>
      <Card>
        <MatrixMap record={record} content={content} study={study} />
      </Card>
      <BelowTheFold>
        <Card title="Correlation matrix">
          <DataGrid {...showMatrix(content, useDecimals())} />
        </Card>
      </BelowTheFold>
    </>
  );
}

export function MatrixBar({ record, content }: StoredMatrix): ReactElement {
  const actions = useReportExporter()(matrixReport(record, content), useIsStale(record));
  return <ActionBar actions={actions} />;
}
