import { type ReactElement, useMemo } from "react";

import type { PickedFile } from "@/core/files/file-gateway";
import { addMatrix } from "@/core/library/matrices";
import { useStack } from "@/core/navigation";
import { useActiveFolder, useDecimals, useServices } from "@/core/state/services";
import type { CsvOptions } from "@/domain/csv/options";
import { type MatrixSheet, readMatrix } from "@/domain/csv/read-matrix";
import { showMatrix } from "@/domain/reports/matrix-table";
import { useCsvImport } from "@/features/csv-import/hooks/use-csv-import";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { ReadingCard } from "./reading-card";

function* matrixSteps(bytes: Uint8Array, options: CsvOptions): Generator<number, MatrixSheet> {
  yield 0;
  return readMatrix(bytes, options);
}

interface MatrixPreviewProps {
  readonly file: PickedFile;
}

export function MatrixPreview({ file }: MatrixPreviewProps): ReactElement {
  const { library } = useServices();
  const stack = useStack();
  const decimals = useDecimals();
  const { folder } = useActiveFolder();
  const { runAction, busy, problem } = useAsyncAction();
  const csvImport = useCsvImport(file.bytes, matrixSteps);
  const { sheet } = csvImport;
  const table = useMemo(() => sheet && showMatrix(sheet, decimals), [sheet, decimals]);
  const store = async (matrix: MatrixSheet): Promise<void> => {
    const name = file.name.replace(/\.\w+$/, "").trim() || "Matrix";
    stack.replace("Factorization", {
      matrixId: await addMatrix(library, folder.id, {
        ...matrix,
        name,
        source: { origin: "imported" },
      }),
    });
  };
  const footer = sheet && (
    <>
      <Banner tone="bad" text={problem} />
      <PillButton
        label="Import matrix"
        disabled={busy}
        onPress={() => runAction(() => store(sheet))}
      />
    </>
  );
  return (
    <Page title="Import a matrix" subtitle={file.name} footer={footer}>
      <ReadingCard csvImport={csvImport} />
      {table && (
        <Card>
          <DataGrid {...table} />
        </Card>
      )}
    </Page>
  );
}
