import type { ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import { FactorizationPage } from "@/features/factors/components/factorization-page";
import { useMatrix } from "@/features/factors/hooks/use-matrix";
import { LoadingPage } from "@/shared/components/loading-page";

export function FactorizationScreen({
  route: { params },
}: ScreenProps<"Factorization">): ReactElement {
  const matrix = useMatrix(params.matrixId);
  return matrix.ready ? (
    <FactorizationPage matrix={matrix} />
  ) : (
    <LoadingPage title="Matrix" problem={matrix.problem} />
  );
}
