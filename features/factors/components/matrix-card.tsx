import { type ReactElement, useState } from "react";

import { useDecimals } from "@/core/state/services";
import type { Correlations } from "@/domain/records/matrix";
import { showMatrix } from "@/domain/factors/matrix-table";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";
import { PillButton } from "@/shared/components/pill-button";

/** A larger one has hundreds of cells, and is drawn only when asked for. */
const SHOWN_UP_TO = 8;

interface MatrixCardProps {
  readonly matrix: Correlations;
}

export function MatrixCard({ matrix }: MatrixCardProps): ReactElement {
  const decimals = useDecimals();
  const [asked, setAsked] = useState(false);
  const large = matrix.varNames.length > SHOWN_UP_TO;
  return (
    <Card title="Correlation matrix">
      {large && (
        <PillButton
          variant="outlined"
          label={asked ? "Hide the matrix" : "Show the matrix"}
          onPress={() => setAsked(!asked)}
        />
      )}
      {(asked || !large) && <DataGrid {...showMatrix(matrix, decimals)} />}
    </Card>
  );
}
