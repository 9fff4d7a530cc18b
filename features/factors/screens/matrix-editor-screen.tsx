import type { ReactElement } from "react";

import { NEW_MATRIX } from "@/core/drafts/draft-store";
import { useRestoredDraft } from "@/core/drafts/use-draft";
import type { ScreenProps } from "@/core/navigation";
import { useFirstReading } from "@/core/state/use-stored";
import { readMatrixDraft } from "@/domain/records/matrix-form";
import { MatrixEditor } from "@/features/factors/components/matrix-editor";
import { useMatrix } from "@/features/factors/hooks/use-matrix";
import { LoadingPage } from "@/shared/components/loading-page";

export function MatrixEditorScreen({
  route: { params },
}: ScreenProps<"MatrixEditor">): ReactElement {
  const matrix = useFirstReading(useMatrix(params.matrixId));
  const restored = useRestoredDraft(params.matrixId ?? NEW_MATRIX, readMatrixDraft);
  if (params.matrixId !== undefined && !matrix.ready) {
    return <LoadingPage title="Edit matrix" problem={matrix.problem} />;
  }
  if (!restored) {
    return <LoadingPage title={matrix.ready ? "Edit matrix" : "New matrix"} problem={null} />;
  }
  return <MatrixEditor original={matrix.ready ? matrix : null} restored={restored} />;
}
