import { readCorrelations } from "@/core/library/matrices";
import { useActiveFolder } from "@/core/state/services";
import { type Stored, useStored } from "@/core/state/use-stored";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";

export interface StoredMatrix {
  readonly record: MatrixRecord;
  readonly content: Correlations;
}

export function useMatrix(id: string | undefined): Stored<MatrixRecord, Correlations> {
  const { contents } = useActiveFolder();
  return useStored(
    contents?.matrices.find((matrix) => matrix.id === id),
    readCorrelations,
  );
}
