import type { PickedFile } from "@/core/files/file-gateway";
import { withoutEnding } from "@/core/files/file-name";
import { addMatrix } from "@/core/library/matrices";
import { useStack } from "@/core/navigation";
import { useActiveFolder, useServices } from "@/core/state/services";
import { type MatrixSheet, readMatrix } from "@/domain/csv/read-matrix";
import type { Correlations } from "@/domain/records/matrix";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { type CsvImport, useCsvImport } from "./use-csv-import";

export interface MatrixImport {
  readonly csvImport: CsvImport<MatrixSheet>;
  /** The matrix as it would be stored; null while there is none. */
  readonly matrix: Correlations | null;
  readonly busy: boolean;
  readonly problem: string | null;
  readonly run: () => void;
}

export function useMatrixImport(file: PickedFile): MatrixImport {
  const { library } = useServices();
  const stack = useStack();
  const { folder } = useActiveFolder();
  const { runAction, busy, problem } = useAsyncAction();
  const csvImport = useCsvImport(file.bytes, readMatrix);
  const { matrix = null, n = null } = csvImport.sheet ?? {};
  const store = async (correlations: Correlations): Promise<void> => {
    const name = withoutEnding(file.name).trim() || "Matrix";
    const source = { origin: "imported", n } as const;
    const matrixId = await addMatrix(library, folder.id, { ...correlations, name, source });
    if (stack.isFocused()) {
      stack.replace("Factorization", { matrixId });
    }
  };
  return {
    csvImport,
    matrix,
    busy,
    problem: problem ?? (csvImport.isSettled ? (csvImport.sheet?.problem ?? null) : null),
    run: () => matrix && runAction(() => store(matrix)),
  };
}
