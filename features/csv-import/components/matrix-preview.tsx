import { type ReactElement, useMemo } from "react";

import type { PickedFile } from "@/core/files/file-gateway";
import { useDecimals } from "@/core/state/services";
import { counted, showCount } from "@/domain/numbers/display";
import { factorizationProblem } from "@/domain/factors/unfactorable";
import { showMatrix } from "@/domain/factors/matrix-table";
import { useMatrixImport } from "@/features/csv-import/hooks/use-matrix-import";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";

import { ImportFooter } from "./import-footer";
import { ReadingCard } from "./reading-card";

interface MatrixPreviewProps {
  readonly file: PickedFile;
}

export function MatrixPreview({ file }: MatrixPreviewProps): ReactElement {
  const { csvImport, matrix, busy, problem, run } = useMatrixImport(file);
  const decimals = useDecimals();
  const table = useMemo(() => matrix && showMatrix(matrix, decimals), [matrix, decimals]);
  const warning = useMemo(() => matrix && factorizationProblem(matrix), [matrix]);
  const n = csvImport.sheet?.n;
  const footer = csvImport.problem === undefined && (
    <ImportFooter csvImport={csvImport} problem={problem}>
      <PillButton label="Import matrix" disabled={busy || !matrix} onPress={run} />
    </ImportFooter>
  );
  return (
    <Page title="Import a matrix" subtitle={file.name} footer={footer}>
      <Banner tone="caution" text={warning && `${warning} You can import it and correct it.`} />
      {table && (
        <Card>
          <DataGrid
            {...table}
            caption={counted(table.rows.length, "variable") + (n ? ` · n = ${showCount(n)}` : "")}
          />
        </Card>
      )}
      {(csvImport.sheet ?? csvImport.problem) !== undefined && (
        <ReadingCard csvImport={csvImport} />
      )}
    </Page>
  );
}
