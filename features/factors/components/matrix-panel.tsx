import { type ReactElement, useState } from "react";

import { useDecimals } from "@/core/state/workbench";
import type { Correlations } from "@/domain/records/matrix";
import { showMatrix } from "@/domain/reports/matrix-table";
import { DataGrid } from "@/shared/components/data-grid";
import { Panel } from "@/shared/components/panel";
import { PillButton } from "@/shared/components/pill-button";

/** A larger one has hundreds of cells, and is drawn only when asked for. */
const SHOWN_UP_TO = 8;

export function MatrixPanel({ matrix }: { readonly matrix: Correlations }): ReactElement {
  const decimals = useDecimals();
  const [asked, setAsked] = useState(false);
  const large = matrix.varNames.length > SHOWN_UP_TO;
  return (
    <Panel title="Correlation matrix">
      {large && (
        <PillButton
          look="outlined"
          label={asked ? "Hide the matrix" : "Show the matrix"}
          onPress={() => setAsked(!asked)}
        />
      )}
      {(asked || !large) && <DataGrid {...showMatrix(matrix, decimals)} />}
    </Panel>
  );
}
