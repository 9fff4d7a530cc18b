import { type ReactElement, useMemo } from "react";

import type { PickedFile } from "@/core/files/file-gateway";
import { addMatrix } from "@/core/library/matrices";
import { useStack } from "@/core/navigation";
import { useActiveShelf, useDecimals, useWorkbench } from "@/core/state/workbench";
import type { CsvOptions } from "@/domain/csv/options";
import { type MatrixSheet, readMatrix } from "@/domain/csv/read-matrix";
import { showMatrix } from "@/domain/reports/matrix-table";
import { Banner } from "@/shared/components/banner";
import { DataGrid } from "@/shared/components/data-grid";
import { Page } from "@/shared/components/page";
import { Panel } from "@/shared/components/panel";
import { PillButton } from "@/shared/components/pill-button";
import { useAttempt } from "@/shared/hooks/use-attempt";

import { useIntake } from "../hooks/use-intake";
import { ReadingPanel } from "./reading-panel";

function* matrixSteps(bytes: Uint8Array, options: CsvOptions): Generator<number, MatrixSheet> {
  yield 0;
  return readMatrix(bytes, options);
}

export function MatrixPreview({ file }: { readonly file: PickedFile }): ReactElement {
  const { library } = useWorkbench();
  const stack = useStack();
  const decimals = useDecimals();
  const { folder } = useActiveShelf();
  const { attempt, busy, problem } = useAttempt();
  const intake = useIntake(file.bytes, matrixSteps);
  const { sheet } = intake;
  const table = useMemo(() => sheet && showMatrix(sheet, decimals), [sheet, decimals]);
  const store = async (matrix: MatrixSheet): Promise<void> => {
    const name = file.name.replace(/\.\w+$/, "").trim() || "Matrix";
    stack.replace("Factorization", {
      matrixId: await addMatrix(library, folder.id, { ...matrix, name }, { origin: "imported" }),
    });
  };
  const footer = sheet && (
    <>
      <Banner tone="bad" text={problem} />
      <PillButton
        label="Import matrix"
        disabled={busy}
        onPress={() => attempt(() => store(sheet))}
      />
    </>
  );
  return (
    <Page title="Import a matrix" subtitle={file.name} footer={footer}>
      <ReadingPanel intake={intake} />
      {table && (
        <Panel>
          <DataGrid {...table} />
        </Panel>
      )}
    </Page>
  );
}
