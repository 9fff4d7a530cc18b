import type { PropsWithChildren, ReactElement } from "react";

import { useDecimals } from "@/core/state/services";
import { type Report, showTable } from "@/domain/reports/report";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";
import { ThemedText } from "@/shared/components/themed-text";

interface SpreadCardProps extends PropsWithChildren {
  /** Null while the level is refused. */
  readonly report: Report | null;
}

export function SpreadCard({ report, children }: SpreadCardProps): ReactElement {
  const decimals = useDecimals();
  const note = report?.notes[0];
  return (
    <Card title="Variance and SD">
      {children}
      {report && <DataGrid {...showTable(report.tables[0], decimals)} />}
      {note && (
        <ThemedText variant="small" color="secondary">
          {note}
        </ThemedText>
      )}
    </Card>
  );
}
