import { readCorrelations } from "@/core/library/matrices";
import { type Stored, useStored } from "@/core/state/use-stored";
import { useActiveShelf } from "@/core/state/workbench";
import type { MatrixEntry } from "@/domain/records/entries";
import type { Correlations } from "@/domain/records/matrix";

export interface StoredMatrix {
  readonly entry: MatrixEntry;
  readonly content: Correlations;
}

export function useMatrix(id: string | undefined): Stored<MatrixEntry, Correlations> {
  const { shelf } = useActiveShelf();
  return useStored(
    shelf?.matrices.find((matrix) => matrix.id === id),
    readCorrelations,
  );
}
