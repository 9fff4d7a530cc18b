import type { ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import { useFirstReading } from "@/core/state/use-stored";
import { WaitingPage } from "@/shared/components/waiting-page";

import { MatrixEditor } from "../components/matrix-editor";
import { useMatrix } from "../hooks/use-matrix";

export function MatrixEditorScreen({
  route: { params },
}: ScreenProps<"MatrixEditor">): ReactElement {
  const matrix = useFirstReading(useMatrix(params.matrixId));
  if (matrix.ready || params.matrixId === undefined)
    return <MatrixEditor original={matrix.ready ? matrix : null} />;
  return <WaitingPage title="Edit matrix" problem={matrix.problem} />;
}
