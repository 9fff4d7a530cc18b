import { useState } from "react";

import { deleteMatrix, renameMatrix } from "@/core/library/matrices";
import { useStack } from "@/core/navigation";
import { useCsvPick } from "@/core/state/use-csv-pick";
import { useActiveFolder, useServices } from "@/core/state/services";
import { MIN_VARIABLES } from "@/domain/limits";
import type { MatrixRecord } from "@/domain/records/index-records";
import { nameRule } from "@/domain/records/names";
import type { ItemStep, ManagedItem } from "@/shared/components/item-sheet";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

export interface MatrixList {
  readonly folderName: string;
  /** Null when the folder could not be read. */
  readonly matrices: readonly MatrixRecord[] | null;
  readonly managed: ManagedItem | null;
  readonly problem: string | null;
  readonly manage: (matrix: MatrixRecord, step: ItemStep) => void;
  readonly stopManaging: () => void;
  readonly open: (matrixId: string) => void;
  readonly create: () => void;
  readonly importCsv: () => void;
  readonly pickSamples: () => void;
  readonly openFolders: () => void;
}

export function useMatrixList(): MatrixList {
  const { library, session } = useServices();
  const stack = useStack();
  const { folder, contents } = useActiveFolder();
  const [managed, setManaged] = useState<ManagedItem | null>(null);
  const { runAction, problem } = useAsyncAction();
  const pick = useCsvPick("matrix");
  const matrices = contents?.matrices ?? null;
  return {
    folderName: folder.name,
    matrices,
    managed,
    problem,
    manage: (matrix, step) =>
      setManaged({
        name: matrix.name,
        step,
        nameRule: nameRule(matrices ?? [], matrix.id),
        consequence: "Its saved results stay, marked as stale.",
        extra: {
          label: "Edit matrix",
          run: () => stack.navigate("MatrixEditor", { matrixId: matrix.id }),
        },
        rename: (name) => renameMatrix(library, matrix, name),
        remove: () => deleteMatrix(library, matrix),
      }),
    stopManaging: () => setManaged(null),
    open: (matrixId) => stack.navigate("Factorization", { matrixId }),
    create: () => stack.navigate("MatrixEditor", {}),
    importCsv: () => runAction(pick),
    pickSamples: () =>
      runAction(async () => {
        if ((contents?.samples.length ?? 0) < MIN_VARIABLES) {
          throw new Error("Add at least 2 samples on the Samples tab first.");
        }
        session.setState({ selection: [] });
        stack.navigate("Tabs", { screen: "Samples" });
      }),
    openFolders: () => stack.navigate("Tabs", { screen: "Folders" }),
  };
}
